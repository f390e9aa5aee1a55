import type { FoodGuide } from "@/features/foods/domain/foodGuide";
import { createFoodSearch } from "@/features/foods/domain/foodSearch";
import { capitalize } from "@/shared/format/text";

const MAX_SUGGESTION_COUNT = 6;

/** Completes food names, leaving out the user's allergies and foods outside their diet. */
export function createNameSuggester(guide: FoodGuide): (query: string) => string[] {
  const labOnlyFoods = guide.foodScores.filter((food) => !guide.findIngredient(food.name));
  const searchFoods = createFoodSearch([...guide.ingredients, ...labOnlyFoods]);
  return (query) => {
    const names: string[] = [];
    for (const { name } of searchFoods(query)) {
      const { allergyConflicts, isOutsideDiet, isUnchecked } = guide.assessText(name);
      if (allergyConflicts.length > 0 || isOutsideDiet || isUnchecked) continue;
      names.push(capitalize(name));
      if (names.length === MAX_SUGGESTION_COUNT) break;
    }
    return names;
  };
}
