import { useFoodGuide } from "@/features/foods/application/useFoodGuide";
import type { FoodGuide } from "@/features/foods/domain/foodGuide";
import { combineLoadables, type Loadable } from "@/shared/api/loadable";

import { useReports } from "./reportQueries";

/** Follows the newest report. Without one, `hasReport` is false and allergies still apply. */
export function useNewestFoodGuide(): Loadable<FoodGuide> {
  const reports = useReports();
  const guide = useFoodGuide(reports.data && (reports.data[0]?.id ?? null));
  return combineLoadables(guide.data, [reports, guide]);
}
