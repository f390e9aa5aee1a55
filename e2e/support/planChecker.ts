import type { Schemas } from "@/shared/api/types";

type Ingredient = Schemas["Ingredient"];

export interface TestProfile {
  dietType: Schemas["DietType"];
  allergies: Schemas["Allergen"][];
  excludedFoods: string[];
  foodScores: Schemas["FoodScore"][];
}

interface Meal {
  mealType: string;
  recipeId: number;
}

function normalizeName(name: string): string {
  return name
    .toLowerCase()
    .normalize("NFD")
    .replace(/[^a-z]/g, "");
}

/**
 * Checks plans against the raw API data and shares no code with the app. It needs no phrase
 * matching, because each ingredient of a starter recipe is a name or alias of the reference.
 */
export function createPlanChecker(index: Schemas["RecipeIndex"], ingredients: Ingredient[]) {
  const entriesByName = new Map(
    ingredients.flatMap((entry) =>
      [entry.name, ...entry.aliases].map((name) => [normalizeName(name), entry] as const),
    ),
  );
  const findEntry = (name: string) => entriesByName.get(normalizeName(name));
  const recipesById = new Map(index.recipes.map((recipe) => [recipe.id, recipe]));
  const getRecipe = (meal: Meal) => recipesById.get(meal.recipeId)!;
  const listNames = (meal: Meal) =>
    getRecipe(meal).ingredientIndexes.map((nameIndex) => index.ingredientNames[nameIndex]!);
  const listBaseEntries = (entry: Ingredient) => entry.baseFoods.map((name) => findEntry(name)!);

  function isAvoided(entry: Ingredient, profile: TestProfile): boolean {
    const food = profile.foodScores.find(
      ({ name }) => name.toLowerCase() === entry.name.toLowerCase(),
    );
    if (food) return food.score < 4;
    return listBaseEntries(entry).some((baseEntry) => isAvoided(baseEntry, profile));
  }

  function isExcluded(entry: Ingredient, profile: TestProfile): boolean {
    return (
      profile.excludedFoods.includes(entry.name) ||
      listBaseEntries(entry).some((baseEntry) => isExcluded(baseEntry, profile))
    );
  }

  function findViolation(name: string, profile: TestProfile): string | undefined {
    const entry = findEntry(name);
    if (!entry) return "unrecognized";
    if (profile.allergies.some((allergen) => entry.allergens.includes(allergen))) return "allergen";
    if (!entry.diets.includes(profile.dietType)) return "outside the diet";
    if (isExcluded(entry, profile)) return "excluded";
    return isAvoided(entry, profile) ? "avoided" : undefined;
  }

  return {
    listViolations(meals: Meal[], profile: TestProfile): string[] {
      const mainIds = meals.flatMap((meal) => (meal.mealType === "breakfast" ? [] : meal.recipeId));
      const repeatedIds = mainIds.filter((id, mealIndex) => mainIds.indexOf(id) !== mealIndex);
      return [
        ...repeatedIds.map((id) => `recipe ${id} is repeated`),
        ...meals.flatMap(listNames).flatMap((name) => {
          const violation = findViolation(name, profile);
          return violation ? `${name} is ${violation}` : [];
        }),
      ];
    },
    countPlants: (meals: Meal[]): number =>
      new Set(meals.flatMap(listNames).flatMap((name) => findEntry(name)?.plantSpecies ?? [])).size,
  };
}
