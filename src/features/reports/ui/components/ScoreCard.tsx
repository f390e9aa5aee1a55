import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { Card } from "@/shared/ui/Card";
import { IllustrationTile } from "@/shared/ui/Illustration";
import { Text } from "@/shared/ui/Text";

import { BandBadge } from "./BandBadge";
import { BandScale } from "./BandScale";
import { SCORE_ILLUSTRATIONS } from "./scoreIllustrations";
import type { Report, Score } from "../../domain/report";
import { SCORE_DEFINITIONS } from "../../domain/scoreDefinitions";
import { describeScore, getDirectionText, getDisplayValue } from "../../domain/scoreDisplay";
import { openScoreDetail } from "../openScoreDetail";

/** Above this the name needs the illustration's width, or its words would break. */
const MAX_FONT_SCALE_WITH_ILLUSTRATION = 1.15;

export function ScoreCard({ score, report }: { score: Score; report: Report }): ReactNode {
  const { name, summary } = SCORE_DEFINITIONS[score.key];
  const { fontScale } = useWindowDimensions();
  const meaning = `${summary} ${getDirectionText(score.key)}`;
  return (
    <Card
      onPress={() => openScoreDetail(score.key, report.id)}
      accessibilityLabel={`${describeScore(score, report.ageAtSampling)}. ${meaning}`}
      className="gap-2.5"
    >
      <View className="flex-row items-start gap-3">
        {fontScale <= MAX_FONT_SCALE_WITH_ILLUSTRATION && (
          <IllustrationTile source={SCORE_ILLUSTRATIONS[score.key]} size={44} />
        )}
        <View className="flex-1">
          <View className="flex-row items-center gap-2">
            <Text variant="subheading" maxFontSizeMultiplier={1.6} className="flex-1">
              {name}
            </Text>
            <Text variant="title">{getDisplayValue(score, report.ageAtSampling)}</Text>
          </View>
          <View className="flex-row flex-wrap items-start justify-end gap-x-2 gap-y-1">
            <Text variant="caption" color="textMuted" className="grow basis-36">
              {meaning}
            </Text>
            <BandBadge score={score} />
          </View>
        </View>
      </View>
      <BandScale score={score} />
    </Card>
  );
}
