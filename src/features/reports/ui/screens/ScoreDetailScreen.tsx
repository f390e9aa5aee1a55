import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { formatFullDate } from "@/shared/format/dates";
import { ConnectionBanner } from "@/shared/sync/ConnectionBanner";
import { QueryState } from "@/shared/ui/QueryState";
import { ScrollScreen } from "@/shared/ui/Screen";
import { Text } from "@/shared/ui/Text";
import { TitleBar } from "@/shared/ui/TitleBar";

import { type ReportSelection, useSelectedReport } from "../../application/useSelectedReport";
import type { ScoreKey } from "../../domain/report";
import { isScoreKey, SCORE_DEFINITIONS } from "../../domain/scoreDefinitions";
import { ADVICE_NOTICE, SCORE_EXPLANATIONS } from "../../domain/scoreExplanations";
import { HeroSkeleton } from "../components/HeroSkeleton";
import { NoReportState } from "../components/NoReportState";
import { RelatedFoods } from "../components/RelatedFoods";
import { ScoreHistoryCard } from "../components/ScoreHistoryCard";
import { ScoreOverview } from "../components/ScoreOverview";
import { TitledCard } from "../components/TitledCard";

function ScoreContent({
  scoreKey,
  report,
  reports,
}: ReportSelection & { scoreKey: ScoreKey }): ReactNode {
  const { meaning, advice, caution } = SCORE_EXPLANATIONS[scoreKey];
  return (
    <>
      <ConnectionBanner />
      {reports.length > 1 && (
        <ScoreHistoryCard scoreKey={scoreKey} reports={reports} selectedReportId={report.id} />
      )}
      <TitledCard title="What it means">
        <Text color="textMuted">{meaning}</Text>
      </TitledCard>
      <TitledCard title="What you can do">
        <Text color="textMuted">{advice}</Text>
        <Text variant="caption" color="textMuted">
          {ADVICE_NOTICE}
        </Text>
      </TitledCard>
      <RelatedFoods scoreKey={scoreKey} />
      <TitledCard title="Keep in mind">
        <Text color="textMuted">{caution}</Text>
      </TitledCard>
    </>
  );
}

export function ScoreDetailScreen(): ReactNode {
  const { key, reportId } = useLocalSearchParams<{ key: string; reportId?: string }>();
  const query = useSelectedReport(reportId);
  if (!isScoreKey(key)) return <Redirect href="/report" />;

  const selection = query.data;
  const isLoading = selection === undefined && !query.error;
  const reportDate = selection && (
    <Text variant="caption" color="onHeader" maxFontSizeMultiplier={1.4}>
      {formatFullDate(selection.report.issuedAt)}
    </Text>
  );
  return (
    <ScrollScreen
      header={<TitleBar title={SCORE_DEFINITIONS[key].name} detail={reportDate} />}
      hero={
        selection ? <ScoreOverview scoreKey={key} {...selection} /> : isLoading && <HeroSkeleton />
      }
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {(data) => (data ? <ScoreContent scoreKey={key} {...data} /> : <NoReportState />)}
      </QueryState>
    </ScrollScreen>
  );
}
