import { hasUnknownExcludedFood } from "./excludedFoodFinder";
import { createFoodAssessor, hasAllergies } from "./foodAssessor";
import {
  buildEntryText,
  findSoleEntry,
  type ParsedText,
  parseIngredientText,
} from "./ingredientParser";
import { getIngredientReference } from "./ingredientReference";
import { LabFoods } from "./labFoods";
import { memoize } from "./memoize";
import type { DietaryRestrictions, FoodAssessment, FoodScore, Ingredient } from "./types";

type FoodLookups = Pick<FoodGuide, "assessText" | "assessFood" | "findIngredient" | "findFood">;

/** One user's food scores, allergies and diet, applied to the ingredient reference. */
export interface FoodGuide {
  hasReport: boolean;
  /** Empty without a report. */
  foodScores: FoodScore[];
  ingredients: Ingredient[];
  restrictions: DietaryRestrictions;
  /** The user has an allergy or an excluded food. */
  hasAllergies: boolean;
  /** Assesses an ingredient name or free text. The result is memoised per text. */
  assessText(text: string): FoodAssessment;
  /** Assesses one of `foodScores`. The result is memoised per food. */
  assessFood(food: FoodScore): FoodAssessment;
  /** The reference entry whose name or alias is the whole of `name`. */
  findIngredient(name: string): Ingredient | undefined;
  /** The lab food that `name` itself is: garlic for "garlic cloves", none for "garlic powder". */
  findFood(name: string): FoodScore | undefined;
}

function createFoodLookups(
  foodScores: FoodScore[],
  ingredients: Ingredient[],
  restrictions: DietaryRestrictions,
): FoodLookups {
  const reference = getIngredientReference(ingredients);
  const labFoods = new LabFoods(foodScores, reference);
  const assess = createFoodAssessor(restrictions, reference);

  /** A lab food can have an allergen that only one of its aliases shows. */
  function parseKnownAliases(food: FoodScore): ParsedText[] {
    return food.aliases
      .filter((alias) => reference.findIngredient(alias))
      .map((alias) => parseIngredientText(alias, reference));
  }

  // Texts that name the same entry and nothing else share an assessment, unless an excluded food
  // has to be searched for in their words.
  const canShareAssessments = !hasUnknownExcludedFood(restrictions.excludedFoods, reference);
  const assessEntry = memoize((ingredient: Ingredient) => {
    const entryText = buildEntryText(ingredient, []);
    return assess(entryText, [], labFoods.matchFoods(entryText, []));
  });

  function assessText(text: string): FoodAssessment {
    const exactEntry = reference.findExactIngredient(text);
    if (canShareAssessments && exactEntry) return assessEntry(exactEntry);

    const parsedText = parseIngredientText(text, reference);
    const labPhrases = labFoods.findLabPhrases(parsedText);
    const soleEntry = labPhrases.length === 0 ? findSoleEntry(parsedText) : undefined;
    if (canShareAssessments && soleEntry) return assessEntry(soleEntry);

    const otherNames: ParsedText[] = [];
    for (const phrase of labPhrases) {
      for (const food of phrase.value) {
        otherNames.push(parseIngredientText(food.name, reference), ...parseKnownAliases(food));
      }
    }
    return assess(parsedText, otherNames, labFoods.matchFoods(parsedText, labPhrases));
  }

  function assessFood(food: FoodScore): FoodAssessment {
    return assess(parseIngredientText(food.name, reference), parseKnownAliases(food), [food]);
  }

  return {
    assessText: memoize(assessText),
    assessFood: memoize(assessFood),
    findIngredient: (name) => reference.findIngredient(name),
    findFood: (name) => labFoods.findFood(name),
  };
}

/**
 * `foodScores` is null for a user without a report. The names are indexed at the first lookup, so a
 * screen that only holds the guide does not wait for that.
 */
export function createFoodGuide(
  foodScores: FoodScore[] | null,
  ingredients: Ingredient[],
  restrictions: DietaryRestrictions,
): FoodGuide {
  let lookups: FoodLookups | undefined;
  const getLookups = (): FoodLookups =>
    (lookups ??= createFoodLookups(foodScores ?? [], ingredients, restrictions));

  return {
    hasReport: foodScores !== null,
    foodScores: foodScores ?? [],
    ingredients,
    restrictions,
    hasAllergies: hasAllergies(restrictions),
    assessText: (text) => getLookups().assessText(text),
    assessFood: (food) => getLookups().assessFood(food),
    findIngredient: (name) => getLookups().findIngredient(name),
    findFood: (name) => getLookups().findFood(name),
  };
}
