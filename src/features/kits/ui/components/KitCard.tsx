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
import { Card } from "@/shared/ui/Card";
import { IllustrationTile } from "@/shared/ui/Illustration";
import { Ring } from "@/shared/ui/Ring";
import { Text } from "@/shared/ui/Text";
import { useToday } from "@/shared/useToday";

import { KitCardHeader } from "./KitCardHeader";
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

/** The card of a kit that has no report. */
export function KitCard({ kit }: { kit: Kit }): ReactNode {
  const today = useToday();
  const { caption, headline, detail } = summarizeKit(kit, today);
  const expectedDate = getExpectedDate(kit);
  const isCountingDown = expectedDate !== null && !isOverdue(kit, today);
  return (
    <Card className="grow gap-2" onPress={() => router.push(`/kits/${kit.code}`)}>
      <KitCardHeader kit={kit} />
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
