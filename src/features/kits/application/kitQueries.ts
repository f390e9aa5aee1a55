import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useApi } from "@/shared/account/accountScope";
import { readData } from "@/shared/api/client";
import type { Schemas } from "@/shared/api/types";

export const KITS_KEY = ["kits"];

export function useKits(): UseQueryResult<Schemas["LinkedKit"][]> {
  const api = useApi();
  return useQuery({ queryKey: KITS_KEY, queryFn: () => readData(api.GET("/v1/kits")) });
}
