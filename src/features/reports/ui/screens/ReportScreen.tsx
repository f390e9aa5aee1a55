import { useQueryClient } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { KITS_KEY } from "@/features/kits/application/kitQueries";
import { ConnectionBanner } from "@/shared/sync/ConnectionBanner";
import { QueryState } from "@/shared/ui/QueryState";
import { ScrollScreen } from "@/shared/ui/Screen";
import { TitleBar } from "@/shared/ui/TitleBar";

import { REPORTS_KEY } from "../../application/reportQueries";
import { useSelectedReport } from "../../application/useSelectedReport";
import { ExportPdfButton } from "../components/ExportPdfButton";
import { HeroSkeleton } from "../components/HeroSkeleton";
import { NoReportState } from "../components/NoReportState";
import { ReportContent } from "../components/ReportContent";
import { ReportOverview } from "../components/ReportOverview";
import { ReportPicker } from "../components/ReportPicker";

export function ReportScreen(): ReactNode {
  const { reportId } = useLocalSearchParams<{ reportId?: string }>();
  const queryClient = useQueryClient();
  const query = useSelectedReport(reportId);
  const selection = query.data;
  const isLoading = selection === undefined && !query.error;
  const refreshReports = (): Promise<unknown> =>
    Promise.all(
      [REPORTS_KEY, KITS_KEY].map((queryKey) => queryClient.invalidateQueries({ queryKey })),
    );

  return (
    <ScrollScreen
      // The key returns the scroll position to the top when another report is selected.
      key={selection?.report.id}
      header={
        <TitleBar
          title="Your report"
          isTab
          detail={selection && <ReportPicker {...selection} />}
          actions={selection && <ExportPdfButton {...selection} />}
        />
      }
      hero={
        selection ? <ReportOverview report={selection.report} /> : isLoading && <HeroSkeleton />
      }
      onRefresh={refreshReports}
    >
      {selection !== undefined && <ConnectionBanner />}
      <QueryState query={query}>
        {(data) => (data ? <ReportContent {...data} /> : <NoReportState />)}
      </QueryState>
    </ScrollScreen>
  );
}
