import type { ReactNode } from "react";
import { View } from "react-native";

import { Illustration } from "@/shared/ui/Illustration";
import { Text } from "@/shared/ui/Text";

import { BandBadge } from "./BandBadge";
import { SCORE_ILLUSTRATIONS } from "./scoreIllustrations";
import { getScore, type Report } from "../../domain/report";
import {
  describeAgeDifference,
  getDirectionText,
  getDisplayValue,
} from "../../domain/scoreDisplay";

export function MicrobiomeAge({ report, label }: { report: Report; label: string }): ReactNode {
  const score = getScore(report, "microbiome_age");
  const years = getDisplayValue(score, report.ageAtSampling);
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text color="textMuted">{label}</Text>
          <View className="flex-row flex-wrap items-center gap-x-3">
            <Text variant="display">
              {years}
              <Text color="textMuted">{years === 1 ? " year" : " years"}</Text>
            </Text>
            <BandBadge score={score} />
          </View>
        </View>
        <Illustration source={SCORE_ILLUSTRATIONS.microbiome_age} size={64} />
      </View>
      <Text variant="caption" color="textMuted">
        {describeAgeDifference(score, report.ageAtSampling)}. {getDirectionText(score.key)}
      </Text>
    </View>
  );
}
