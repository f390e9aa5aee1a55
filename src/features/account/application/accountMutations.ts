import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";

import { useSession } from "@/features/auth/application/sessionStore";
import { useAccountScope, useApi } from "@/shared/account/accountScope";
import { hasErrorCode } from "@/shared/api/apiError";
import { readData } from "@/shared/api/client";
import { toIsoDate } from "@/shared/format/dates";
import { useServices } from "@/shared/services/services";

import { PROFILE_KEY } from "./profileQueries";

export function useSetPassword(): UseMutationResult<unknown, Error, { password: string }> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => api.PUT("/v1/me/password", { body }),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: PROFILE_KEY }),
  });
}

export function useExportData(): UseMutationResult<void, Error, void> {
  const { api, syncQueue } = useAccountScope();
  const { fileSharer } = useServices();
  return useMutation({
    async mutationFn() {
      await syncQueue.flush();
      const accountExport = await readData(api.GET("/v1/me/export"));
      await fileSharer.shareTextFile({
        name: `Innerleaf data ${toIsoDate(new Date())}.json`,
        content: JSON.stringify(accountExport, null, 2),
        mimeType: "application/json",
        uti: "public.json",
      });
    },
  });
}

export function useDeleteAccount(): UseMutationResult<unknown, Error, { deleteReports: boolean }> {
  const scope = useAccountScope();
  const eraseDeletedAccount = useSession((state) => state.eraseDeletedAccount);
  return useMutation({
    mutationFn: (query) => scope.api.DELETE("/v1/me", { params: { query } }),
    onSuccess: () => eraseDeletedAccount(scope),
    async onError(error) {
      // An earlier attempt may have deleted the account and lost its response.
      if (hasErrorCode(error, "unauthorized")) await scope.eraseAllData();
    },
  });
}
