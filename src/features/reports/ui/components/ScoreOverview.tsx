import { format } from "date-fns/format";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/shared/ui/Card";
import { Ring } from "@/shared/ui/Ring";
import { Text } from "@/shared/ui/Text";

import { BandBadge } from "./BandBadge";
import { MicrobiomeAge } from "./MicrobiomeAge";
import { BAND_RULES, MAX_POINTS } from "../../domain/bandRanges";
import { getScore, type Report, type ScoreKey } from "../../domain/report";
import { compareScore } from "../../domain/scoreChanges";
import { SCORE_DEFINITIONS } from "../../domain/scoreDefinitions";
import { describeScore, getDirectionText, getDisplayValue } from "../../domain/scoreDisplay";

interface ScoreOverviewProps {
  scoreKey: ScoreKey;
  report: Report;
  previousReport: Report | undefined;
}

function describeChange(key: ScoreKey, previousReport: Report, report: Report): string {
  const { trend, description } = compareScore(key, previousReport, report);
  const month = format(new Date(previousReport.issuedAt), "MMMM yyyy");
  return `${description} ${trend === "same" ? "as in" : "since"} ${month}`;
}

export function ScoreOverview({ scoreKey, report, previousReport }: ScoreOverviewProps): ReactNode {
  const score = getScore(report, scoreKey);
  const { direction, summary } = SCORE_DEFINITIONS[scoreKey];
  if (score.unit === "years") {
    return (
      <Card className="gap-1">
        <MicrobiomeAge report={report} label="The lab’s estimate" />
        <Text variant="caption" color="textMuted">
          {BAND_RULES[direction]}
        </Text>
      </Card>
    );
  }
  return (
    <Card className="flex-row flex-wrap items-center gap-4">
      <Ring
        size={104}
        fraction={score.value / MAX_POINTS}
        value={`${getDisplayValue(score, report.ageAtSampling)}`}
        caption={`of ${MAX_POINTS}`}
        label={describeScore(score, report.ageAtSampling)}
        tone={score.band}
      />
      <View className="grow basis-32 items-start gap-1.5">
        <BandBadge score={score} />
        <Text variant="subheading">
          {previousReport ? describeChange(scoreKey, previousReport, report) : summary}
        </Text>
        <Text variant="caption" color="textMuted">
          {getDirectionText(scoreKey)} {BAND_RULES[direction]}
        </Text>
      </View>
    </Card>
  );
}
