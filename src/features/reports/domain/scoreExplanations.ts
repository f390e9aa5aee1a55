import type { ScoreKey } from "./report";

export interface ScoreExplanation {
  meaning: string;
  advice: string;
  /** What the score cannot tell, and when to see a doctor. */
  caution: string;
}

/** The advice is the same for every user, so this follows it. */
export const ADVICE_NOTICE =
  "This is general advice. Your allergies and your food guide come first.";

/** No text here diagnoses, gives a dose, calls a food safe or suggests an allergen. */
export const SCORE_EXPLANATIONS: Record<ScoreKey, ScoreExplanation> = {
  microbiome_age: {
    meaning:
      "The mix of microbes in the gut shifts through life. The lab estimates which age your sample most resembles, and we compare that with your age when you took it. Only the distance counts, so a younger result is not a better one.",
    advice:
      "No diet is proven to change this number. Varied plant foods, regular activity and enough sleep are good for you whatever it says.",
    caution:
      "Estimates like this are often out by several years. It is not your biological age, and says nothing about how long you will live.",
  },
  microbiome_diversity: {
    meaning:
      "This score reflects how many kinds of microbes were in your sample and how evenly they share the space. A varied, plant-rich diet is linked with higher diversity.",
    advice:
      "Aim for variety through the week: different vegetables, fruits, beans and whole grains feed different microbes. Add fibre gradually, as a sudden rise can cause wind.",
    caution:
      "Diversity differs widely between healthy people. It can dip for a while after antibiotics, a stomach bug or loose stools.",
  },
  antibiotic_damage: {
    meaning:
      "Antibiotics reduce some helpful bacteria along with harmful ones. This score shows how closely your sample resembles those taken after a course. Illness and other medicines can leave a similar pattern.",
    advice:
      "Much of the microbiome usually recovers by itself over weeks to months. Fibre-rich foods feed the bacteria that are returning.",
    caution:
      "Never skip or stop a prescribed antibiotic because of this score. See your doctor about severe or lasting diarrhoea during or after a course.",
  },
  metabolic_score: {
    meaning:
      "Some groups of microbes are found more often in people with healthy weight, blood sugar and blood fats. This score shows how closely your sample follows that pattern. Research has found links, which do not show that one causes the other.",
    advice:
      "Meals built on vegetables, beans and whole grains, together with regular activity, are linked with this pattern.",
    caution:
      "It does not measure your metabolic rate, blood sugar or cholesterol. Your doctor can check blood sugar and cholesterol with a blood test.",
  },
  carbohydrate_metabolism: {
    meaning:
      "You cannot digest fibre and some starches yourself. Gut microbes ferment them into short-chain fatty acids, which nourish the lining of the bowel. This score estimates how well your microbes are equipped for that.",
    advice:
      "Whole grains, beans, lentils and fruit give these microbes something to work on. Build up slowly and drink enough water.",
    caution:
      "It does not show how your blood sugar responds to a meal, and is no reason to cut out carbohydrates.",
  },
  protein_metabolism: {
    meaning:
      "Most protein is absorbed before it reaches the large bowel, where microbes break down the rest. This score estimates how favourable that mix of microbes is, as some by-products are more helpful than others.",
    advice:
      "Eating protein together with fibre, and getting some of it from plants, is linked with a more favourable balance.",
    caution:
      "It does not show how much protein you need or absorb. If you have kidney or liver disease, ask your doctor before changing how much you eat.",
  },
  fat_metabolism: {
    meaning:
      "Your body digests fat with the help of bile, and gut microbes change bile as it passes. This score estimates how favourable your mix of those microbes is. The kind of fat you eat affects which of them thrive.",
    advice:
      "Unsaturated fats, such as those in plant oils, are linked with a more favourable mix than a diet high in saturated fat.",
    caution:
      "It does not measure body fat or cholesterol. See your doctor if your stools are often pale, greasy or hard to flush.",
  },
  vitamin_synthesis: {
    meaning:
      "Some gut bacteria can make vitamin K and several B vitamins. This score estimates how common they were in your sample. Microbes use much of what they make, so food remains your main source.",
    advice: "A varied diet with leafy greens and beans supplies vitamins and feeds these bacteria.",
    caution:
      "It does not measure the vitamins in your body, so it cannot show a deficiency or a need for supplements.",
  },
  lactose_sensitivity: {
    meaning:
      "Lactose is the sugar in milk. Whatever your own enzymes leave undigested is fermented by gut microbes, and some do that with less wind and discomfort than others. Despite its name, a higher score means better tolerance.",
    advice:
      "Go by how you feel. If milk gives you no trouble, this score alone is no reason to give it up. If it upsets you, note when it happens and tell your doctor.",
    caution:
      "This is not a test for lactose intolerance or milk allergy. If you have a milk allergy, keep avoiding milk whatever the score.",
  },
  gluten_sensitivity: {
    meaning:
      "Gluten is a protein in wheat, barley and rye. This score compares your microbes with patterns seen in people who do and do not report discomfort after eating it. Despite its name, a higher score means better tolerance.",
    advice:
      "If bread or pasta seems to upset you, note your symptoms and see your doctor before you change your diet. Do not stop eating gluten before a coeliac test, because the test can then miss the disease.",
    caution:
      "This score cannot detect or rule out coeliac disease or wheat allergy. If you have either, keep to your doctor’s advice whatever the score.",
  },
  sugar_index: {
    meaning:
      "This score shows how closely your microbes resemble those of people who eat a lot of added sugar and little fibre. It is an indirect sign, and may not match what you really eat.",
    advice:
      "Sugary drinks and sweets are the simplest place to cut back. Whole fruit brings fibre along with its sweetness.",
    caution: "It does not measure your blood sugar, and is not a test for diabetes.",
  },
  processed_food_index: {
    meaning:
      "This score shows how closely your microbes resemble those of people who eat a lot of highly processed food, which tends to be low in fibre. It is an indirect sign, and may not match what you really eat.",
    advice:
      "Try swapping one ready meal or packaged snack at a time for something simpler. Frozen vegetables and tinned beans count.",
    caution:
      "It cannot tell which foods or additives you have eaten, or whether any has harmed you.",
  },
  bowel_motility: {
    meaning:
      "Different microbes thrive when food passes through the gut quickly or slowly. This score shows how closely your sample resembles those of people with regular, comfortable bowel movements.",
    advice: "Fibre, enough to drink and daily movement all help to keep bowel habits regular.",
    caution:
      "It does not measure how your bowel moves. Whatever the score, see your doctor about blood in your stool, black stool, unexplained weight loss or a change in bowel habit that lasts.",
  },
  autoimmunity_index: {
    meaning:
      "Gut microbes and the immune system influence each other. This score shows how closely your sample resembles patterns reported in studies of autoimmune conditions. Many healthy people have the same patterns, and the research is at an early stage.",
    advice:
      "No food is proven to prevent or treat autoimmune disease through the microbiome. Keep taking any medicine that you are prescribed.",
    caution:
      "A high number does not mean that you have an autoimmune condition or will get one, and a low number does not rule one out. Talk to your doctor about any symptom that worries you.",
  },
  sleep_quality: {
    meaning:
      "Gut microbes follow a daily rhythm, and some are found more often in people who sleep well. This score shows how closely your sample follows that pattern. It is not known which way the link runs.",
    advice:
      "Regular times for meals and bed, daylight in the morning, and less caffeine and alcohol late in the day all support sleep.",
    caution:
      "It does not measure your sleep. See your doctor if poor sleep or daytime tiredness lasts for weeks.",
  },
};
