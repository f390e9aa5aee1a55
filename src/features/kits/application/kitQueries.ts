import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import { eraseStoredAnswers } from "@/features/questionnaire/application/questionnaireQueries";
import { useAccountScope, useApi } from "@/shared/account/accountScope";
import { hasErrorCode } from "@/shared/api/apiError";
import { readData } from "@/shared/api/client";
import { getTimeZone } from "@/shared/format/dates";

import type { Kit } from "../domain/kit";

export const KITS_KEY = ["kits"];

/** Most recently linked first. */
export function useKits(): UseQueryResult<Kit[]> {
  const api = useApi();
  return useQuery({ queryKey: KITS_KEY, queryFn: () => readData(api.GET("/v1/kits")) });
}

/** Shows a change at once. The refetch replaces any request that started before the change. */
function updateCachedKits(queryClient: QueryClient, update: (kits: Kit[]) => Kit[]): void {
  queryClient.setQueryData<Kit[]>(KITS_KEY, (kits) => kits && update(kits));
  void queryClient.invalidateQueries({ queryKey: KITS_KEY, exact: true });
}

export function useLinkKit(): UseMutationResult<Kit, Error, Pick<Kit, "code" | "collectedOn">> {
  const { api, queryClient } = useAccountScope();
  return useMutation({
    mutationFn: (link) =>
      readData(api.POST("/v1/kits", { body: { ...link, timeZone: getTimeZone() } })),
    onSuccess: (linkedKit) =>
      updateCachedKits(queryClient, (kits) => [
        linkedKit,
        ...kits.filter((kit) => kit.code !== linkedKit.code),
      ]),
  });
}

export function useMarkKitSent(code: string): UseMutationResult<Kit, Error, string> {
  const { api, queryClient } = useAccountScope();
  return useMutation({
    mutationFn: (sentOn) =>
      readData(
        api.POST("/v1/kits/{code}/sent", {
          params: { path: { code } },
          body: { sentOn, timeZone: getTimeZone() },
        }),
      ),
    onSuccess: (sentKit) =>
      updateCachedKits(queryClient, (kits) =>
        kits.map((kit) => (kit.code === code ? sentKit : kit)),
      ),
  });
}

/** `onDeleted` runs even though the deletion unmounts whatever shows the kit. */
export function useDeleteKitLink(
  code: string,
  onDeleted: () => void,
): UseMutationResult<void, Error, void> {
  const scope = useAccountScope();
  return useMutation({
    async mutationFn() {
      try {
        await scope.api.DELETE("/v1/kits/{code}", { params: { path: { code } } });
      } catch (error) {
        // The link is already gone, for example after an attempt whose response was lost.
        if (!hasErrorCode(error, "kit_not_found")) throw error;
      }
    },
    async onSuccess() {
      onDeleted();
      updateCachedKits(scope.queryClient, (kits) => kits.filter((kit) => kit.code !== code));
      await eraseStoredAnswers(scope, code);
    },
  });
}
