import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useApi } from "@/shared/account/accountScope";
import { readData } from "@/shared/api/client";
import type { Schemas } from "@/shared/api/types";

export const REPORTS_KEY = ["reports"];

/** Newest first. */
export function useReports(): UseQueryResult<Schemas["ReportSummary"][]> {
  const api = useApi();
  return useQuery({ queryKey: REPORTS_KEY, queryFn: () => readData(api.GET("/v1/reports")) });
}
