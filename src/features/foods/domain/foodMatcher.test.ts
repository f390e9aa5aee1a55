import { buildFoodScore } from "@dev/testing/foodFixtures";
import { readRealIngredients } from "@dev/testing/realIngredients";

import { createFoodMatcher } from "./foodMatcher";
import type { FoodScore } from "./types";

const INGREDIENTS = readRealIngredients();
const LAB_NAMES = `garlic, cloves, onion, spring onion, aubergine, egg, coconut, milk, black pepper,
  bell pepper, jalapeno, butter, olive oil, wheat, peanut, sugar, salmon, beef, cheese, walnut,
  chilli, basil, Parmesan, rice, vinegar, almond, lemon, lime`.split(/,\s+/);
const matchFoods = createFoodMatcher(
  LAB_NAMES.map((name) => buildFoodScore(name, 5)),
  INGREDIENTS,
);

function getNames(foods: FoodScore[]) {
  return foods.map(({ name }) => name.toLowerCase());
}

function matchNames(labFoods: FoodScore[], text: string) {
  return getNames(createFoodMatcher(labFoods, INGREDIENTS)(text));
}

describe("phrases", () => {
  test.each([
    ["garlic cloves, minced", ["garlic"]],
    ["garlic powder", ["garlic"]],
    ["spring onions, sliced", ["spring onion"]],
    ["scallion", ["spring onion"]],
    ["eggplant", ["aubergine"]],
    ["coconut milk", ["coconut"]],
    ["black pepper", ["black pepper"]],
    ["Jalapeños", ["jalapeno"]],
    ["butter or olive oil", ["butter", "olive oil"]],
    ["SPRING-ONION!", ["spring onion"]],
    ["2 peppers, sliced", ["bell pepper"]],
    ["salt and pepper", ["black pepper"]],
    ["almonds, milk", ["almond", "milk"]],
    ["garlic, garlic powder", ["garlic"]],
    ["buttery limestone", []],
    ["", []],
  ])("%j matches %j", (text, expectedNames) => {
    expect(getNames(matchFoods(text))).toEqual(expectedNames);
  });
});

describe("cloves", () => {
  test.each([
    ["3 cloves garlic", ["garlic"]],
    ["2 whole cloves of fresh garlic", ["garlic"]],
    ["1 head garlic (about 10 cloves)", ["garlic"]],
    ["garlic and cloves", ["garlic", "cloves"]],
    ["cloves, garlic", ["cloves", "garlic"]],
    ["4 cloves", ["cloves"]],
  ])("%j matches %j", (text, expectedNames) => {
    expect(getNames(matchFoods(text))).toEqual(expectedNames);
  });
});

test("garlic cloves are not the spice even if the reference lacks both", () => {
  const labFoods = [buildFoodScore("garlic", 2), buildFoodScore("cloves", 8)];
  expect(getNames(createFoodMatcher(labFoods, [])("garlic cloves, minced"))).toEqual(["garlic"]);
});

describe("words that name a food without being one", () => {
  test.each([
    ["salmon steaks", ["salmon"]],
    ["habanero peppers", ["chilli"]],
    ["Parmigiano-Reggiano cheese", ["parmesan"]],
    ["walnut-sized piece of butter", ["butter"]],
    ["peanut-free", []],
    ["no-sugar peanut butter", ["peanut"]],
    ["sugar-free coconut milk", ["coconut"]],
    ["eggs free range", ["egg"]],
    ["vegan butter", []],
    ["vegan cheese", []],
    ["gluten-free spaghetti", []],
    ["vegan or regular butter", ["butter"]],
  ])("%j matches %j", (text, expectedNames) => {
    expect(getNames(matchFoods(text))).toEqual(expectedNames);
  });

  test("a substitute keeps the base foods that fit its claim", () => {
    expect(getNames(matchFoods("dairy-free pesto"))).toEqual(["basil", "garlic"]);
  });
});

describe("base foods", () => {
  test("resolve at every depth", () => {
    expect(matchNames([buildFoodScore("wheat", 3)], "spaghetti")).toEqual(["wheat"]);
  });

  test("stop at the nearest food that the lab scores", () => {
    const labFoods = [buildFoodScore("wheat", 3), buildFoodScore("pasta", 6)];
    expect(matchNames(labFoods, "spaghetti")).toEqual(["pasta"]);
  });
});

describe("lab names", () => {
  test.each([
    ["Blueberries", "blueberry"],
    ["Chickpea", "chickpeas"],
    ["Eggplant", "aubergines"],
    ["Peppers", "red bell pepper"],
    ["Beans, green", "green beans"],
    ["Pepper (black)", "ground black pepper"],
    ["Sea buckthorn", "100 g sea buckthorn, rinsed"],
    ["Cloudberries", "cloudberry"],
  ])("the lab's %j matches %j", (labName, text) => {
    expect(matchNames([buildFoodScore(labName, 5)], text)).toEqual([labName.toLowerCase()]);
  });

  test("an alias that the reference lacks matches", () => {
    expect(matchNames([buildFoodScore("prawn", 5, { aliases: ["gambas"] })], "6 gambas")).toEqual([
      "prawn",
    ]);
  });

  test("an alias links a food to a reference entry", () => {
    const labFoods = [buildFoodScore("allium sativum", 2, { aliases: ["garlic"] })];
    expect(matchNames(labFoods, "garlic powder")).toEqual(["allium sativum"]);
  });

  test("one food's name outranks another's alias", () => {
    const labFoods = [
      buildFoodScore("onion", 2, { aliases: ["shallot"] }),
      buildFoodScore("shallot", 8),
    ];
    expect(matchNames(labFoods, "shallots")).toEqual(["shallot"]);
  });

  test("a longer lab phrase outranks the reference phrases in it", () => {
    const labFoods = [buildFoodScore("apple", 8), buildFoodScore("custard apple", 3)];
    expect(matchNames(labFoods, "1 custard apple")).toEqual(["custard apple"]);
  });

  test("a lab phrase does not split a longer reference phrase", () => {
    const labFoods = [buildFoodScore("soy", 8), buildFoodScore("soy sauce", 3)];
    expect(matchNames(labFoods, "dark soy sauce")).toEqual(["soy sauce"]);
  });
});
