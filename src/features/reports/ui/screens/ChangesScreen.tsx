import chartIllustration from "@lobehub/fluent-emoji-3d/assets/1f4c8.webp";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { formatFullDate } from "@/shared/format/dates";
import { ConnectionBanner } from "@/shared/sync/ConnectionBanner";
import { Banner } from "@/shared/ui/Banner";
import { EmptyState } from "@/shared/ui/EmptyState";
import { QueryState } from "@/shared/ui/QueryState";
import { ScrollScreen } from "@/shared/ui/Screen";
import { SegmentedControl } from "@/shared/ui/SegmentedControl";
import { Text } from "@/shared/ui/Text";
import { navigateBack, TitleBar } from "@/shared/ui/TitleBar";

import { type ReportSelection, useSelectedReport } from "../../application/useSelectedReport";
import { describeModelChange } from "../../domain/reportNotices";
import { SMALL_CHANGE_NOTICE } from "../../domain/scoreChanges";
import { FoodChangeList } from "../components/FoodChangeList";
import { NoReportState } from "../components/NoReportState";
import { ScoreChangeList } from "../components/ScoreChangeList";

const SEGMENTS = [
  { value: "scores", label: "Scores" },
  { value: "foods", label: "Foods" },
] as const;

function Changes({ report, previousReport }: ReportSelection): ReactNode {
  const [segment, setSegment] = useState<"scores" | "foods">("scores");
  if (!previousReport) {
    return (
      <EmptyState
        illustration={chartIllustration}
        title="Nothing to compare yet"
        message="This is your first report. A later one shows which scores and foods have moved."
        action={{ label: "Go back", onPress: navigateBack }}
      />
    );
  }
  return (
    <>
      <ConnectionBanner />
      {previousReport.modelVersion !== report.modelVersion && (
        <Banner
          tone="moderate"
          message={describeModelChange(previousReport.modelVersion, report.modelVersion)}
        />
      )}
      <SegmentedControl label="Changes" segments={SEGMENTS} value={segment} onChange={setSegment} />
      {segment === "scores" ? (
        <>
          <Text color="textMuted">{SMALL_CHANGE_NOTICE}</Text>
          <ScoreChangeList previousReport={previousReport} report={report} />
        </>
      ) : (
        <FoodChangeList previousReportId={previousReport.id} reportId={report.id} />
      )}
    </>
  );
}

export function ChangesScreen(): ReactNode {
  const { reportId } = useLocalSearchParams<{ reportId?: string }>();
  const query = useSelectedReport(reportId);
  const period = query.data?.previousReport && (
    <Text variant="caption" color="onHeader" maxFontSizeMultiplier={1.4}>
      {formatFullDate(query.data.previousReport.issuedAt)} to{" "}
      {formatFullDate(query.data.report.issuedAt)}
    </Text>
  );
  return (
    <ScrollScreen
      header={<TitleBar title="What changed" detail={period} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {(selection) => (selection ? <Changes {...selection} /> : <NoReportState />)}
      </QueryState>
    </ScrollScreen>
  );
}
