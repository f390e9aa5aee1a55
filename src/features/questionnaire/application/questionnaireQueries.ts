import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useApi } from "@/shared/account/accountScope";
import { readData } from "@/shared/api/client";
import type { Schemas } from "@/shared/api/types";

export type Questionnaire = Schemas["KitQuestionnaire"];

function getQuestionnaireKey(code: string): string[] {
  return ["kits", code, "questionnaire"];
}

export function useQuestionnaire(code: string): UseQueryResult<Questionnaire> {
  const api = useApi();
  return useQuery({
    queryKey: getQuestionnaireKey(code),
    queryFn: () =>
      readData(api.GET("/v1/kits/{code}/questionnaire", { params: { path: { code } } })),
  });
}
