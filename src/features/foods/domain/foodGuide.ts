import { createFoodAssessor, hasAllergies } from "./foodAssessor";
import { type ParsedText, parseIngredientText } from "./ingredientParser";
import { IngredientReference } from "./ingredientReference";
import { LabFoods } from "./labFoods";
import type { DietaryRestrictions, FoodAssessment, FoodScore, Ingredient } from "./types";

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

function memoize<Key>(assess: (key: Key) => FoodAssessment): (key: Key) => FoodAssessment {
  const assessments = new Map<Key, FoodAssessment>();
  return (key) => {
    let assessment = assessments.get(key);
    if (!assessment) {
      assessment = assess(key);
      assessments.set(key, assessment);
    }
    return assessment;
  };
}

/** `foodScores` is null for a user without a report. */
export function createFoodGuide(
  foodScores: FoodScore[] | null,
  ingredients: Ingredient[],
  restrictions: DietaryRestrictions,
): FoodGuide {
  const reference = new IngredientReference(ingredients);
  const labFoods = new LabFoods(foodScores ?? [], reference);
  const assess = createFoodAssessor(restrictions, reference);

  /** A lab food can have an allergen that only one of its aliases shows. */
  function parseKnownAliases(food: FoodScore): ParsedText[] {
    return food.aliases
      .filter((alias) => reference.findIngredient(alias))
      .map((alias) => parseIngredientText(alias, reference));
  }

  function assessText(text: string): FoodAssessment {
    const parsedText = parseIngredientText(text, reference);
    const labPhrases = labFoods.findLabPhrases(parsedText);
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
    hasReport: foodScores !== null,
    foodScores: foodScores ?? [],
    ingredients,
    restrictions,
    hasAllergies: hasAllergies(restrictions),
    assessText: memoize(assessText),
    assessFood: memoize(assessFood),
    findIngredient: (name) => reference.findIngredient(name),
    findFood: (name) => labFoods.findFood(name),
  };
}
