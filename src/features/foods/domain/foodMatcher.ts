import { PhraseIndex, selectLongestMatches } from "./phraseIndex";
import type { FoodScore, Ingredient } from "./types";
import { splitWords } from "./words";

export function createFoodMatcher(
  foodScores: FoodScore[],
  ingredients: Ingredient[],
): (ingredientName: string) => FoodScore[] {
  const ingredientsByName = new Map(ingredients.map((entry) => [entry.name, entry]));
  const labIndex = new PhraseIndex<FoodScore>();
  for (const food of foodScores) {
    for (const name of [...food.aliases, food.name]) labIndex.set(name, food);
  }
  function resolveFoods(ingredient: Ingredient): FoodScore[] {
    const food = [ingredient.name, ...ingredient.aliases]
      .map((name) => labIndex.get(splitWords(name)))
      .find(Boolean);
    if (food) return [food];
    return ingredient.baseFoods.flatMap((name) => {
      const base = ingredientsByName.get(name);
      return base ? resolveFoods(base) : [];
    });
  }
  const index = new PhraseIndex<FoodScore[]>();
  for (const ingredient of ingredients) {
    const foods = resolveFoods(ingredient);
    for (const name of [ingredient.name, ...ingredient.aliases]) index.set(name, foods);
  }
  for (const food of foodScores) {
    for (const name of [...food.aliases, food.name]) index.set(name, [food]);
  }
  return (ingredientName) => [
    ...new Set(
      selectLongestMatches(index.findAll(splitWords(ingredientName))).flatMap(({ value }) => value),
    ),
  ];
}
