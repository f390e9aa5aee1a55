import { buildFoodScore } from "@dev/testing/foodFixtures";
import { readRealIngredients } from "@dev/testing/realIngredients";

import { createFoodGuide } from "./foodGuide";
import type { Allergen, DietaryRestrictions, DietType, FoodScore } from "./types";

const INGREDIENTS = readRealIngredients();

function buildGuide(
  restrictions: Partial<DietaryRestrictions> = {},
  foodScores: FoodScore[] | null = null,
) {
  return createFoodGuide(foodScores, INGREDIENTS, {
    allergies: [],
    excludedFoods: [],
    dietType: null,
    ...restrictions,
  });
}

const unrestrictedGuide = buildGuide();

describe("allergens", () => {
  test.each<[string, Allergen[]]>([
    ["semolina", ["gluten", "wheat"]],
    ["tahini", ["sesame"]],
    ["buttermilk", ["milk"]],
    ["soy sauce", ["gluten", "soy", "wheat"]],
    ["nutmeg", []],
    ["coconut", []],
    ["buckwheat", []],
    ["gluten-free pasta", []],
    ["gluten-free spaghetti", []],
    ["gluten-free hoisin sauce", ["sesame", "soy"]],
    ["gluten-free flour or plain flour", ["gluten", "wheat"]],
    ["lactose-free milk", ["milk"]],
    ["vegetarian Parmesan", ["milk"]],
    ["peanut-free", []],
    ["nut-free pesto", ["eggs", "milk"]],
    ["free-range eggs", ["eggs"]],
    ["soy or fish sauce", ["fish", "gluten", "soy", "wheat"]],
    ["oyster or button mushrooms", ["molluscs"]],
    ["vital gluten", ["gluten"]],
    ["soya lecithin", ["soy"]],
    ["2 tbsp (30 ml) oil, plus sesame oil to finish", ["sesame"]],
  ])("%j has %j", (text, expectedAllergens) => {
    expect([...unrestrictedGuide.assessText(text).allergens].sort()).toEqual(expectedAllergens);
  });

  test("only the user's allergens conflict", () => {
    const guide = buildGuide({ allergies: ["tree_nuts", "fish"] });
    expect(guide.assessText("pesto").allergyConflicts).toEqual(["tree nuts"]);
  });

  test("an allergy outranks a high score", () => {
    const guide = buildGuide({ allergies: ["sesame"] }, [buildFoodScore("tahini", 9.5)]);
    expect(guide.assessText("tahini").isSuitable).toBe(false);
  });

  test("a lab phrase does not hide the allergens of its words", () => {
    const guide = buildGuide({ allergies: ["tree_nuts"] }, [buildFoodScore("almond croissant", 9)]);
    expect(guide.assessText("almond croissant").allergyConflicts).toEqual(["tree nuts"]);
  });

  test("a lab alias has the allergens of its food", () => {
    const guide = buildGuide({}, [buildFoodScore("prawn", 8, { aliases: ["gambas"] })]);
    expect(guide.assessText("gambas").allergens).toEqual(["crustaceans"]);
  });

  test("a lab food has the allergens of its aliases", () => {
    const food = buildFoodScore("arachis", 8, { aliases: ["peanuts"] });
    expect(buildGuide({}, [food]).assessFood(food).allergens).toEqual(["peanuts"]);
  });
});

describe("excluded foods", () => {
  test.each([
    ["kiwi", "2 kiwis, peeled"],
    ["Eggplants", "aubergine"],
    ["garlic", "garlic powder"],
    ["garlic", "vegan pesto"],
    ["corn", "cornflour"],
    ["cashews", "mixed nuts"],
    ["raw tomatoes", "ketchup"],
    ["oats", "gluten-free oats"],
    ["milk", "Cheddar"],
    ["shellfish", "fish sauce and prawns"],
    ["egg white", "mayonnaise"],
    ["berries", "strawberry jam"],
    ["beans", "tofu"],
    ["citrus", "lime juice"],
    ["cloudberry", "50 g cloudberries"],
    ["powder", "garlic powder"],
    ["zest", "grapefruit, with the zest"],
  ])("%j is found in %j", (excludedFood, text) => {
    const guide = buildGuide({ excludedFoods: [excludedFood] });
    expect(guide.assessText(text).allergyConflicts).toEqual([excludedFood.toLowerCase()]);
  });

  test.each([
    ["egg", "eggplant"],
    ["milk", "coconut milk"],
    ["potato", "sweet potato"],
    ["cloves", "3 cloves garlic"],
    ["cloudberry", "cloudberry-free jam"],
    ["custard apple", "apple"],
  ])("%j is not found in %j", (excludedFood, text) => {
    expect(buildGuide({ excludedFoods: [excludedFood] }).assessText(text).allergyConflicts).toEqual(
      [],
    );
  });

  test("each of several foods in one entry is found", () => {
    const guide = buildGuide({ excludedFoods: ["kiwi, mango and cloudberry"] });
    expect(guide.assessText("mango chutney").allergyConflicts).toEqual(["mango"]);
  });

  test("a product that the lab scores well still holds its base foods", () => {
    const kimchi = buildFoodScore("kimchi", 9);
    expect(
      buildGuide({ excludedFoods: ["garlic"] }, [kimchi]).assessFood(kimchi).allergyConflicts,
    ).toEqual(["garlic"]);
  });
});

describe("diet", () => {
  test.each<[DietType, string, boolean]>([
    ["vegan", "honey", true],
    ["vegan", "vegan butter", false],
    ["vegan", "vegan cheese", false],
    ["vegan", "butter or olive oil", true],
    ["vegetarian", "fish sauce", true],
    ["vegetarian", "gluten-free sausages", true],
    ["vegetarian", "vegetarian sausages", false],
    ["pescatarian", "salmon steaks", false],
    ["pescatarian", "chicken or vegetable stock", true],
    ["omnivore", "bacon", false],
  ])("for a %s, %j is outside the diet: %s", (dietType, text, isOutsideDiet) => {
    expect(buildGuide({ dietType }).assessText(text).isOutsideDiet).toBe(isOutsideDiet);
  });
});

describe("unrecognized text", () => {
  test.each([
    "satay chicken",
    "breaded cod",
    "apple tart",
    "sweet and sour chicken",
    "vegan cheese",
    "2 whites",
    "onion rings",
    "lemon bars",
    "oat milk (or regular)",
    "rice with 花生",
    "rice 🥜",
  ])("%j is unrecognized", (text) => {
    expect(unrestrictedGuide.assessText(text).isUnrecognized).toBe(true);
  });

  test.each([
    "1½ cups (200g) finely chopped onions",
    " spring  onion ",
    "gluten-free pasta",
    "peanut-free dark chocolate",
    "a sprinkle of salt",
  ])("%j is recognized", (text) => {
    expect(unrestrictedGuide.assessText(text).isUnrecognized).toBe(false);
  });

  test.each<Partial<DietaryRestrictions>>([
    { allergies: ["peanuts"] },
    { excludedFoods: ["kiwi"] },
    { dietType: "vegan" },
  ])("is unchecked and unsuitable for a user with %j", (restrictions) => {
    expect(buildGuide(restrictions).assessText("satay chicken")).toMatchObject({
      isUnchecked: true,
      isSuitable: false,
    });
  });

  test("is suitable for a user without allergies", () => {
    expect(unrestrictedGuide.assessText("satay chicken").isSuitable).toBe(true);
  });

  test("a lab food that the reference lacks is unchecked", () => {
    const food = buildFoodScore("protein bar", 9);
    expect(buildGuide({ allergies: ["peanuts"] }, [food]).assessFood(food).isUnchecked).toBe(true);
  });
});

describe("scores", () => {
  const butter = buildFoodScore("butter", 3);
  const garlic = buildFoodScore("garlic", 2);
  const guide = buildGuide({}, [buildFoodScore("olive oil", 9), butter, garlic]);

  test("the worse of two foods sets the flag", () => {
    expect(guide.assessText("butter or olive oil").worstFood).toBe(butter);
  });

  test("an avoid food is unsuitable", () => {
    expect(guide.assessText("garlic powder").isSuitable).toBe(false);
  });

  test("findFood finds a food under another of its names", () => {
    expect(guide.findFood("Garlic cloves")).toBe(garlic);
  });

  test("findFood does not follow base foods", () => {
    expect(guide.findFood("garlic powder")).toBeUndefined();
  });

  test("a text is assessed once", () => {
    expect(guide.assessText("garlic")).toBe(guide.assessText("garlic"));
  });
});

test("alternatives that share their last word are each completed by it", () => {
  const { ingredients } = unrestrictedGuide.assessText("peanut, corn or olive oil");
  expect(ingredients.map(({ name }) => name)).toEqual(["groundnut oil", "corn oil", "olive oil"]);
});

test("two varieties of a plant count as one species", () => {
  expect(unrestrictedGuide.assessText("red lentils and green lentils").plantSpecies).toHaveLength(
    1,
  );
});
