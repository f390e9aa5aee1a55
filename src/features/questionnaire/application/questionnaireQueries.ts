import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import { type AccountScope, useAccountScope, useApi } from "@/shared/account/accountScope";
import { hasErrorCode } from "@/shared/api/apiError";
import { readData } from "@/shared/api/client";
import type { Schemas } from "@/shared/api/types";

import { createDraftStorage } from "../infrastructure/draftStorage";

export type Questionnaire = Schemas["KitQuestionnaire"];
export type Submission = UseMutationResult<Questionnaire, Error, Schemas["Answers"]>;

/** Submitting changes the kit's status, the profile's diet and a report's age band. */
const RESOURCES_CHANGED_BY_SUBMITTING = ["kits", "profile", "reports"];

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

export function useSaveDraft(
  code: string,
): UseMutationResult<Questionnaire, Error, Schemas["DraftAnswers"]> {
  const { api, queryClient } = useAccountScope();
  return useMutation({
    // Mutations of one scope run in order, so an earlier draft cannot overwrite a later one.
    scope: { id: `questionnaire-draft.${code}` },
    mutationFn: (answers) =>
      readData(
        api.PUT("/v1/kits/{code}/questionnaire", { params: { path: { code } }, body: { answers } }),
      ),
    onSuccess(savedDraft) {
      queryClient.setQueryData<Questionnaire>(getQuestionnaireKey(code), (cached) =>
        cached?.submitted ? cached : savedDraft,
      );
    },
  });
}

export function useSubmitQuestionnaire(code: string): Submission {
  const { api, queryClient, storage } = useAccountScope();

  async function applySubmission(): Promise<void> {
    await createDraftStorage(storage, code).remove();
    await Promise.all(
      RESOURCES_CHANGED_BY_SUBMITTING.map((resource) =>
        queryClient.invalidateQueries({ queryKey: [resource] }),
      ),
    );
  }

  return useMutation({
    mutationFn: (answers) =>
      readData(
        api.POST("/v1/kits/{code}/questionnaire/submit", {
          params: { path: { code } },
          body: { answers },
        }),
      ),
    async onSuccess(questionnaire) {
      queryClient.setQueryData(getQuestionnaireKey(code), questionnaire);
      await applySubmission();
    },
    async onError(error) {
      // Another device has submitted its answers first.
      if (hasErrorCode(error, "questionnaire_locked")) await applySubmission();
    },
  });
}

/** Erases a kit's answers from the device, after its link is deleted. */
export async function eraseStoredAnswers(
  { queryClient, storage }: AccountScope,
  code: string,
): Promise<void> {
  const queryKey = getQuestionnaireKey(code);
  // Removing the query would leave its stored copy, so this overwrites it.
  queryClient.setQueryData<Questionnaire>(queryKey, {
    kitCode: code,
    answers: {},
    submitted: false,
    submittedAt: null,
    updatedAt: null,
  });
  await queryClient.invalidateQueries({ queryKey, refetchType: "none" });
  await createDraftStorage(storage, code).remove();
}
