import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { formatCount } from "@/shared/format/text";
import { Card, Divider } from "@/shared/ui/Card";
import { Text } from "@/shared/ui/Text";

import { MicrobiomeAge } from "./MicrobiomeAge";
import { type Band, BANDS, countScoresInBand, getScore, type Report } from "../../domain/report";
import {
  BAND_NAMES,
  describeAgeDifference,
  describeScore,
  getDirectionText,
} from "../../domain/scoreDisplay";
import { openScoreDetail } from "../openScoreDetail";

function BandCount({ band, count }: { band: Band; count: number }): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={`${BAND_NAMES[band]}: ${formatCount(count, "score")}`}
      className="grow items-center"
    >
      <Text variant="heading" color={band}>
        {count}
      </Text>
      <Text variant="caption" color={band}>
        {BAND_NAMES[band]}
      </Text>
    </View>
  );
}

export function ReportOverview({ report }: { report: Report }): ReactNode {
  const score = getScore(report, "microbiome_age");
  const description = [
    describeScore(score, report.ageAtSampling),
    describeAgeDifference(score, report.ageAtSampling),
    getDirectionText(score.key),
  ].join(". ");
  return (
    <Card className="gap-3">
      <Pressable
        role="button"
        aria-label={description}
        onPress={() => openScoreDetail(score.key, report.id)}
        className="active:opacity-70"
      >
        <MicrobiomeAge report={report} label="Microbiome Age" />
      </Pressable>
      <Divider />
      <View className="flex-row gap-2">
        {BANDS.map((band) => (
          <BandCount key={band} band={band} count={countScoresInBand(report, band)} />
        ))}
      </View>
    </Card>
  );
}
