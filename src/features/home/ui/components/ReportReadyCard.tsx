import { router } from "expo-router";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import type { Kit } from "@/features/kits/domain/kit";
import { KitCardHeader } from "@/features/kits/ui/components/KitCardHeader";
import { useReports } from "@/features/reports/application/reportQueries";
import { getScore, type Report } from "@/features/reports/domain/report";
import { formatScore } from "@/features/reports/domain/scoreDisplay";
import { BandDistribution } from "@/features/reports/ui/components/BandDistribution";
import { SCORE_ILLUSTRATIONS } from "@/features/reports/ui/components/scoreIllustrations";
import { formatDate } from "@/shared/format/dates";
import { Button } from "@/shared/ui/Button";
import { Card } from "@/shared/ui/Card";
import { IllustrationTile } from "@/shared/ui/Illustration";
import { Text } from "@/shared/ui/Text";

function ReportHeadline({ report }: { report: Report }): ReactNode {
  const microbiomeAge = formatScore(getScore(report, "microbiome_age"), report.ageAtSampling);
  return (
    <>
      <Text variant="caption" color="textMuted">
        Your report of
      </Text>
      <Text variant="heading">{formatDate(report.issuedAt)}</Text>
      <Text color="textMuted">Microbiome Age: {microbiomeAge.replace(" ", "\u00a0")}</Text>
    </>
  );
}

export function ReportReadyCard({ kit }: { kit: Kit }): ReactNode {
  // Undefined until the reports have loaded. The Report tab shows their loading and error states.
  const report = useReports().data?.find(({ id }) => id === kit.reportId);
  const openReport = (): void =>
    router.navigate({ pathname: "/report", params: { reportId: kit.reportId } });
  return (
    <Card className="grow gap-2">
      <KitCardHeader kit={kit} />
      <Pressable
        role="button"
        onPress={openReport}
        className="grow justify-center gap-2.5 pb-1 active:opacity-70"
      >
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            {report ? (
              <ReportHeadline report={report} />
            ) : (
              <Text variant="heading">Your results are in</Text>
            )}
          </View>
          <IllustrationTile source={SCORE_ILLUSTRATIONS.microbiome_age} size={64} isRound />
        </View>
        {report && <BandDistribution report={report} />}
      </Pressable>
      <View className="flex-row flex-wrap gap-2">
        <Button label="View report" isCompact className="grow" onPress={openReport} />
        <Button
          label="Kit details"
          variant="secondary"
          isCompact
          className="grow"
          onPress={() => router.push(`/kits/${kit.code}`)}
        />
      </View>
    </Card>
  );
}
