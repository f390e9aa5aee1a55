import { SEPARATOR, splitWords } from "./words";

// None of these words can add an allergen to a food. Words that can, such as "sauce", "paste",
// "breaded", "stuffed" and "marinated", are left out so that they make a text unrecognized.
const AMOUNTS = `
  g gm gr gram gramme kg kilo kilogram mg ml cl dl l litre liter millilitre milliliter oz ounce lb
  pound fl fluid c cup t tsp teaspoon teaspoonful tb tbs tbl tbsp tablespoon tablespoonful
  dessertspoon spoon spoonful pint quart qt gallon cm mm centimetre centimeter inch x percent degree
  f pinch dash splash drop drizzle squeeze knob handful fistful sprinkle sprinkling dusting grinding
  grind grating turn scoop dollop glug shot glass bunch bundle sprig stalk stick rib head bulb ear
  sheet slice piece pc chunk cube strip wedge round ring block bar slab rasher link can tin jar
  bottle carton container package packet pack pkg envelope sachet bag box tub punnet one two three
  four five six seven eight nine ten twelve dozen half quarter third eighth couple few several some
  each total about approximately approx around roughly least up more less extra additional enough
  plenty little bit amount quantity equal weight weighing volume heaping heaped level rounded scant
  generous packed loosely tightly firmly full part portion serving per person`;

const PREPARATIONS = `
  chopped chop minced sliced diced cubed cut grated shredded crushed ground cracked smashed mashed
  pureed julienned julienne slivered shaved snipped torn broken crumbled flaked halved quartered
  split pounded bruised pressed squeezed juiced zested peeled unpeeled pared cored seeded deseeded
  unseeded pitted stoned stemmed destemmed hulled husked shelled shucked podded trimmed topped tailed
  skinned boned deboned filleted gutted scaled deveined debearded butterflied tied cleaned washed
  rinsed scrubbed wiped drained undrained strained sifted sieved soaked picked patted blotted dried
  dry thawed defrosted frozen chilled cooled cold cool iced warm warmed lukewarm tepid hot heated
  boiling boiled cooked uncooked precooked parboiled blanched steamed poached simmered baked roasted
  roast toasted grilled broiled charred smoked melted softened beaten whisked whipped stirred
  separated divided removed discarded reserved kept left dissolved canned tinned jarred bottled
  salted unsalted sweetened unsweetened unflavoured unflavored bleached unbleached refined unrefined
  filtered distilled granulated powdered rendered clarified aged prepared leftover stale raw
  finely thinly thickly coarsely freshly lightly well very slightly gently evenly thoroughly just
  lengthwise lengthways crosswise diagonally diagonal horizontally vertically overnight minute hour
  day room temperature matchstick ribbon sliver dice shred segment section floret length square
  scraped scalded deribbed unblanched pasteurised pasteurized ripened partially fully briefly across`;

const DESCRIPTIONS = `
  large larger big small smaller medium tiny baby mini jumbo size sized bite thick thin long short
  wide flat fine coarse whole fresh ripe overripe unripe young old new firm soft hard tender
  lean fatty fat low reduced nonfat lowfat skim skimmed semi sodium free range organic wild natural
  pure plain regular ordinary good best high quality virgin unwaxed boneless skinless seedless light
  dark pale mild strong sharp mature sweet bitter smooth crunchy chunky runny heavy instant
  quick homemade home made store shop bought kosher sea flaky table red green yellow white black
  brown golden purple pink assorted variety kind type any other all rich live unseasoned unblemished imported
  heirloom clear intact commercial premium favourite favorite similar combination diameter`;

const PARTS = `
  leaf stem root top tip end heart core seed pit stone pod kernel skin peel rind zest juice
  flesh pulp bone shell tail fillet filet breast thigh leg wing shoulder loin shank frond
  branch twist cap flake liquid pith claw tentacle neck bottom centre center excess`;

const CONNECTIVES = `
  a an the and or of in into on off out to for from with without at as if by but not no plus then
  such like only also so it its them they their is are be you your use used using add optional
  optionally preferably ideally needed necessary desired required available possible taste garnish
  garnishing serve decoration decorating frying deep cooking baking greasing brushing drizzling
  rolling kneading dredging pan dish bowl surface work see note tip below above until both over this that
  through make yield including either after sold market supermarket specialty shaping oiling`;

const PREPARATION_WORDS = new Set([
  SEPARATOR,
  ...splitWords([AMOUNTS, PREPARATIONS, DESCRIPTIONS, PARTS, CONNECTIVES].join(" ")),
]);

/** `word` is an element of the result of splitWords. */
export function isPreparationWord(word: string): boolean {
  return PREPARATION_WORDS.has(word) || (word[0]! >= "0" && word[0]! <= "9");
}
