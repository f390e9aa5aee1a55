import type { FoodGuide } from "@/features/foods/domain/foodGuide";
import type { FoodAssessment } from "@/features/foods/domain/types";

import type { RecipeDetail, RecipeIngredient } from "./recipe";
import { listSubstitutes, type Substitute } from "./substitutes";

/** A weight or volume carries over to a substitute. A count does not: chives have no cloves. */
const MEASURE_UNITS = ["g", "kg", "oz", "lb", "ml", "cl", "dl", "l", "fl oz", "tsp", "tbsp", "cup"];

/** Maps the name of a recipe's ingredient to the name of the substitute that the user chose. */
export type SubstituteChoices = Record<string, string>;

/** One ingredient as the user will cook it. */
export interface IngredientLine {
  /** Scaled, and replaced if a substitute applies. */
  ingredient: RecipeIngredient;
  assessment: FoodAssessment;
  /** Scaled, and never replaced. */
  originalIngredient: RecipeIngredient;
  substitutes: Substitute[];
  isSubstituted: boolean;
}

export function scaleIngredient(ingredient: RecipeIngredient, scale: number): RecipeIngredient {
  const { amount, amountMax } = ingredient;
  return {
    ...ingredient,
    amount: amount && amount * scale,
    amountMax: amountMax && amountMax * scale,
  };
}

function replaceIngredient(ingredient: RecipeIngredient, name: string): RecipeIngredient {
  const replacement = { ...ingredient, name, preparation: null };
  if (MEASURE_UNITS.includes(ingredient.unit ?? "")) return replacement;
  return { ...replacement, amount: null, amountMax: null, unit: null };
}

/** A choice that is no longer on offer, after a new report or allergy, is ignored. */
export function buildIngredientLines(
  recipe: RecipeDetail,
  guide: FoodGuide,
  choices: SubstituteChoices,
  scale: number,
): IngredientLine[] {
  return recipe.ingredients.map((recipeIngredient) => {
    const originalIngredient = scaleIngredient(recipeIngredient, scale);
    const substitutes = listSubstitutes(recipe, recipeIngredient, guide);
    const substitute = substitutes.find(({ name }) => name === choices[recipeIngredient.name]);
    const ingredient = substitute
      ? replaceIngredient(originalIngredient, substitute.name)
      : originalIngredient;
    return {
      ingredient,
      assessment: guide.assessText(ingredient.name),
      originalIngredient,
      substitutes,
      isSubstituted: substitute !== undefined,
    };
  });
}
