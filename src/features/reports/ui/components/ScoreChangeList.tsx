import { Fragment, type ReactNode } from "react";

import { RowCard } from "@/shared/ui/Card";
import { IllustrationTile } from "@/shared/ui/Illustration";
import { Row } from "@/shared/ui/Row";
import { SectionHeading } from "@/shared/ui/SectionHeading";

import { SCORE_ILLUSTRATIONS } from "./scoreIllustrations";
import type { Report } from "../../domain/report";
import { compareScore, type ScoreChange, type Trend } from "../../domain/scoreChanges";
import { SCORE_DEFINITIONS, SCORE_KEYS } from "../../domain/scoreDefinitions";
import { openScoreDetail } from "../openScoreDetail";

const TREND_TITLES: [Trend, string][] = [
  ["better", "Moved the better way"],
  ["worse", "Moved the worse way"],
  ["same", "About the same"],
  ["unrated", "Not compared"],
];

function ScoreChangeRow({
  change,
  reportId,
}: {
  change: ScoreChange;
  reportId: string;
}): ReactNode {
  const { key, previousValue, currentValue, trend, description } = change;
  const values = `From ${previousValue} to ${currentValue}`;
  const needsDescription = trend !== "same" || key === "microbiome_age";
  return (
    <Row
      title={SCORE_DEFINITIONS[key].name}
      subtitle={needsDescription ? `${values} · ${description}` : values}
      leading={<IllustrationTile source={SCORE_ILLUSTRATIONS[key]} size={44} />}
      onPress={() => openScoreDetail(key, reportId)}
    />
  );
}

export function ScoreChangeList({
  previousReport,
  report,
}: {
  previousReport: Report;
  report: Report;
}): ReactNode {
  const changes = SCORE_KEYS.map((key) => compareScore(key, previousReport, report));
  return TREND_TITLES.map(([trend, title]) => {
    const trendChanges = changes.filter((change) => change.trend === trend);
    if (trendChanges.length === 0) return null;
    return (
      <Fragment key={trend}>
        <SectionHeading title={title} />
        <RowCard>
          {trendChanges.map((change) => (
            <ScoreChangeRow key={change.key} change={change} reportId={report.id} />
          ))}
        </RowCard>
      </Fragment>
    );
  });
}
