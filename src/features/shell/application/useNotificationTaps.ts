import { router } from "expo-router";
import { useEffect } from "react";

import { REPORTS_KEY } from "@/features/reports/application/reportQueries";
import { useAccountScope } from "@/shared/account/accountScope";
import { readData } from "@/shared/api/client";
import { getErrorMessage } from "@/shared/api/errorMessages";
import type { Schemas } from "@/shared/api/types";
import { useServices } from "@/shared/services/services";
import { showToast } from "@/shared/ui/toastStore";

function showReport(reports: Schemas["ReportSummary"][], kitCode: string): void {
  const report = reports.find((candidate) => candidate.kitCode === kitCode);
  if (!report) return showToast({ message: "That report isn’t in this account." });
  const href = { pathname: "/report", params: { reportId: report.id } };
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}

/** Opens the report that a tapped notification names, if it belongs to the signed-in user. */
export function useNotificationTaps(): void {
  const { pushGateway } = useServices();
  const { api, queryClient } = useAccountScope();

  useEffect(() => {
    let isCancelled = false;

    async function openReport(kitCode: string): Promise<void> {
      try {
        // The cached list predates the notification, so the server is asked directly.
        const reports = await readData(api.GET("/v1/reports"));
        if (isCancelled) return;
        queryClient.setQueryData(REPORTS_KEY, reports);
        showReport(reports, kitCode);
      } catch (error) {
        if (isCancelled) return;
        const action = { label: "Retry", onPress: () => void openReport(kitCode) };
        showToast({ message: getErrorMessage(error), action });
      }
    }

    const unsubscribe = pushGateway.onOpen((kitCode) => void openReport(kitCode));
    return () => {
      isCancelled = true;
      unsubscribe();
    };
  }, [pushGateway, api, queryClient]);
}
