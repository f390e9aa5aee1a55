import memoIllustration from "@lobehub/fluent-emoji-3d/assets/1f4dd.webp";
import parcelIllustration from "@lobehub/fluent-emoji-3d/assets/1f4e6.webp";
import testTubeIllustration from "@lobehub/fluent-emoji-3d/assets/1f9ea.webp";
import hourglassIllustration from "@lobehub/fluent-emoji-3d/assets/23f3.webp";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { PushActiveNote } from "@/features/notifications/ui/components/PushActiveNote";
import { countDaysBetween } from "@/shared/format/dates";
import { formatCount } from "@/shared/format/text";
import { Badge } from "@/shared/ui/Badge";
import { Button } from "@/shared/ui/Button";
import { Card } from "@/shared/ui/Card";
import { IllustrationTile } from "@/shared/ui/Illustration";
import { Ring } from "@/shared/ui/Ring";
import { Text } from "@/shared/ui/Text";
import { useToday } from "@/shared/useToday";

import { KitStatusBadge } from "./KitStatusBadge";
import { getExpectedDate, isOverdue, TURNAROUND_DAYS } from "../../domain/expectedDate";
import type { Kit } from "../../domain/kit";
import { summarizeKit } from "../../domain/kitSummary";

function selectIllustration(kit: Kit, today: string): number {
  if (kit.status === "failed") return testTubeIllustration;
  if (isOverdue(kit, today)) return hourglassIllustration;
  return kit.questionnaireSubmitted ? parcelIllustration : memoIllustration;
}

function CountdownRing({ daysLeft }: { daysLeft: number }): ReactNode {
  return (
    <Ring
      size={88}
      fraction={1 - daysLeft / TURNAROUND_DAYS}
      value={String(daysLeft)}
      caption={daysLeft === 1 ? "day left" : "days left"}
      label={`${formatCount(daysLeft, "day")} left`}
    />
  );
}

function CardHeader({ kit }: { kit: Kit }): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2">
      <Text color="textMuted">Kit {kit.code}</Text>
      <KitStatusBadge status={kit.status} />
    </View>
  );
}

function ReportReadyCard({ kit }: { kit: Kit }): ReactNode {
  return (
    <Card className="grow justify-between gap-2">
      <CardHeader kit={kit} />
      <Text variant="heading">Your results are in</Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="View report"
          isCompact
          className="grow"
          onPress={() =>
            router.navigate({ pathname: "/report", params: { reportId: kit.reportId } })
          }
        />
        <Button
          label="Kit details"
          variant="secondary"
          isCompact
          onPress={() => router.push(`/kits/${kit.code}`)}
        />
      </View>
    </Card>
  );
}

export function KitCard({ kit }: { kit: Kit }): ReactNode {
  const today = useToday();
  if (kit.status === "report_ready") return <ReportReadyCard kit={kit} />;

  const { caption, headline, detail } = summarizeKit(kit, today);
  const expectedDate = getExpectedDate(kit);
  const isCountingDown = expectedDate !== null && !isOverdue(kit, today);
  return (
    <Card className="grow gap-2" onPress={() => router.push(`/kits/${kit.code}`)}>
      <CardHeader kit={kit} />
      <View className="grow flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
          <Text variant={isCountingDown ? "title" : "heading"}>{headline}</Text>
          <Text color="textMuted">{detail}</Text>
        </View>
        {isCountingDown ? (
          <CountdownRing daysLeft={countDaysBetween(today, expectedDate)} />
        ) : (
          <IllustrationTile source={selectIllustration(kit, today)} size={64} isRound />
        )}
      </View>
      {expectedDate !== null && <PushActiveNote />}
      {expectedDate !== null && !kit.questionnaireSubmitted && (
        <Badge label="The lab needs your questionnaire" tone="moderate" className="self-start" />
      )}
    </Card>
  );
}
