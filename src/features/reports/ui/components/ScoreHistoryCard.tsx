import type { ReactNode } from "react";
import { View } from "react-native";

import { formatFullDate } from "@/shared/format/dates";
import { Text } from "@/shared/ui/Text";

import { BandBadge } from "./BandBadge";
import { HistoryChart } from "./HistoryChart";
import { TitledCard } from "./TitledCard";
import { getScore, type Report, type ScoreKey } from "../../domain/report";
import { SMALL_CHANGE_NOTICE } from "../../domain/scoreChanges";
import { getDisplayValue } from "../../domain/scoreDisplay";
import { buildScoreHistory } from "../../domain/scoreHistory";

interface ScoreHistoryCardProps {
  scoreKey: ScoreKey;
  reports: Report[];
  selectedReportId: string;
}

function HistoryRow({ report, scoreKey }: { report: Report; scoreKey: ScoreKey }): ReactNode {
  const score = getScore(report, scoreKey);
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <Text color="textMuted" className="grow">
        {formatFullDate(report.issuedAt)}
      </Text>
      <BandBadge score={score} />
      <Text weight="semibold" className="min-w-7 text-right">
        {getDisplayValue(score, report.ageAtSampling)}
      </Text>
    </View>
  );
}

export function ScoreHistoryCard({
  scoreKey,
  reports,
  selectedReportId,
}: ScoreHistoryCardProps): ReactNode {
  const history = buildScoreHistory(reports, scoreKey);
  const values = history.points.map(
    ({ report, value }) => `${value} on ${formatFullDate(report.issuedAt)}`,
  );
  const hasModelChange = new Set(reports.map(({ modelVersion }) => modelVersion)).size > 1;
  return (
    <TitledCard title="Your history">
      <HistoryChart
        history={history}
        selectedReportId={selectedReportId}
        label={`History chart: ${values.join(", ")}`}
      />
      {reports.map((report) => (
        <HistoryRow key={report.id} report={report} scoreKey={scoreKey} />
      ))}
      <Text variant="caption" color="textMuted">
        {SMALL_CHANGE_NOTICE}
        {hasModelChange && " The lab’s model changed during this time, which can also move scores."}
      </Text>
    </TitledCard>
  );
}
