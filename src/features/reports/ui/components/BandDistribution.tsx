import type { ReactNode } from "react";
import { View } from "react-native";

import { TONES, usePalette } from "@/shared/theme/theme";
import { Text } from "@/shared/ui/Text";

import { BANDS, countScoresInBand, type Report } from "../../domain/report";

/** A bar with one segment for each score, grouped by band, and each band's count below it. */
export function BandDistribution({ report }: { report: Report }): ReactNode {
  const palette = usePalette();
  const sortedScores = BANDS.flatMap((band) =>
    report.scores.filter((score) => score.band === band),
  );
  return (
    <View className="gap-1.5">
      <View aria-hidden className="h-2 flex-row gap-[3px]">
        {sortedScores.map(({ key, band }) => (
          <View
            key={key}
            className="flex-1 rounded-full"
            style={{ backgroundColor: palette[TONES[band].graphic] }}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        {BANDS.map((band) => (
          <Text key={band} variant="caption" weight="medium" color={band}>
            {countScoresInBand(report, band)} {band}
          </Text>
        ))}
      </View>
    </View>
  );
}
