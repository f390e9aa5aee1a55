import type { FoodGuide } from "@/features/foods/domain/foodGuide";
import { FOOD_CATEGORIES } from "@/features/foods/domain/labels";
import type { Ingredient } from "@/features/foods/domain/types";

import type { Plant, PlantEntry } from "./plantEntry";

export interface PlantSection {
  title: string;
  plants: Plant[];
}

/** The distinct plants among `ingredients`. */
export function selectPlants(ingredients: Ingredient[]): Plant[] {
  return [...new Set(ingredients)].flatMap(({ name, plantSpecies }) =>
    plantSpecies ? [{ name, species: plantSpecies }] : [],
  );
}

/** Leaves out allergens, excluded foods and anything outside the diet. */
export function selectSuitablePlants(ingredients: Ingredient[], guide: FoodGuide): Plant[] {
  return selectPlants(ingredients).filter(({ name }) => guide.assessText(name).isSuitable);
}

/** The logged foods, the most often logged first. */
function listLoggedIngredients(entries: PlantEntry[], guide: FoodGuide): Ingredient[] {
  const countsByName = new Map<string, number>();
  for (const { name } of entries) countsByName.set(name, (countsByName.get(name) ?? 0) + 1);
  return [...countsByName]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .flatMap(([name]) => guide.findIngredient(name) ?? []);
}

/** Varieties such as red onion are left to the search, so that each section stays short. */
export function listPlantSections(guide: FoodGuide, earlierEntries: PlantEntry[]): PlantSection[] {
  const isVariety = ({ baseFoods, plantSpecies }: Ingredient): boolean =>
    baseFoods.some((name) => guide.findIngredient(name)?.plantSpecies === plantSpecies);
  const baseIngredients = guide.ingredients.filter((ingredient) => !isVariety(ingredient));
  const sections = [
    { title: "Your usual plants", ingredients: listLoggedIngredients(earlierEntries, guide) },
    ...FOOD_CATEGORIES.map((category) => ({
      title: category,
      ingredients: baseIngredients.filter((ingredient) => ingredient.category === category),
    })),
  ];
  return sections
    .map(({ title, ingredients }) => ({ title, plants: selectSuitablePlants(ingredients, guide) }))
    .filter(({ plants }) => plants.length > 0);
}
