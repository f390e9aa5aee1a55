import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";

import { getScoreGroup } from "@/features/foods/domain/labels";

import { compareByScore, type RankedCatalog, type RankedRecipe } from "./rankedCatalog";

export const SUGGESTION_COUNT = 4;
const POOL_SIZE = 120;
// Many imported recipes state no course.
const MEAL_COURSES = ["breakfast", "main", null];
const EPOCH = parseISO("2000-01-01");

function isSuggestible({ recipe, assessment }: RankedRecipe): boolean {
  return (
    assessment.isSuitable &&
    assessment.score !== null &&
    getScoreGroup(assessment.score) === "eat" &&
    MEAL_COURSES.includes(recipe.course)
  );
}

/** Rotates through the best-scoring suitable recipes, so none returns until all were shown. */
export function selectDailySuggestions(catalog: RankedCatalog, isoDate: string): RankedRecipe[] {
  const pool = catalog.recipes
    .filter(isSuggestible)
    .slice(0, POOL_SIZE)
    .sort((first, second) => first.idHash - second.idHash);
  const startIndex = differenceInCalendarDays(parseISO(isoDate), EPOCH) * SUGGESTION_COUNT;
  return pool
    .slice(0, SUGGESTION_COUNT)
    .map((_, offset) => pool[(startIndex + offset) % pool.length]!)
    .sort(compareByScore);
}
