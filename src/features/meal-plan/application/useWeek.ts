import { useMemo } from "react";

import { useRankedCatalog } from "@/features/recipes/application/useRankedCatalog";
import { combineLoadables, type Loadable } from "@/shared/api/loadable";
import { useRecords } from "@/shared/sync/useRecordCollection";
import { useToday } from "@/shared/useToday";

import { buildWeek, type Week } from "../domain/week";
import { mealCollection } from "../infrastructure/mealCollection";

export function useWeek(): Loadable<Week> {
  const meals = useRecords(mealCollection);
  const catalog = useRankedCatalog();
  const today = useToday();
  const week = useMemo(
    () => meals.data && catalog.data && buildWeek(meals.data, catalog.data, today),
    [meals.data, catalog.data, today],
  );
  return combineLoadables(week, [meals, catalog]);
}
