import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useApi } from "@/shared/account/accountScope";
import { readData } from "@/shared/api/client";

import type { FoodScore, Ingredient, Supplement } from "../domain/types";

const INGREDIENTS_STALE_TIME_MS = 60 * 60 * 1000;

export function useIngredients(): UseQueryResult<Ingredient[]> {
  const api = useApi();
  return useQuery({
    queryKey: ["ingredients"],
    queryFn: () => readData(api.GET("/v1/ingredients")),
    staleTime: INGREDIENTS_STALE_TIME_MS,
  });
}

/** Stays pending while there is no `reportId`. */
export function useFoodScores(reportId: string | null | undefined): UseQueryResult<FoodScore[]> {
  const api = useApi();
  return useQuery({
    queryKey: ["reports", reportId ?? "none", "foods"],
    queryFn: reportId
      ? () =>
          readData(
            api.GET("/v1/reports/{report_id}/foods", { params: { path: { report_id: reportId } } }),
          )
      : skipToken,
  });
}

/** Stays pending while there is no `reportId`. */
export function useSupplements(reportId: string | null | undefined): UseQueryResult<Supplement[]> {
  const api = useApi();
  return useQuery({
    queryKey: ["reports", reportId ?? "none", "supplements"],
    queryFn: reportId
      ? () =>
          readData(
            api.GET("/v1/reports/{report_id}/supplements", {
              params: { path: { report_id: reportId } },
            }),
          )
      : skipToken,
  });
}
