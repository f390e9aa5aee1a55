import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/shared/ui/Card";
import { IllustrationTile } from "@/shared/ui/Illustration";
import { Skeleton, SkeletonBlock } from "@/shared/ui/Skeleton";
import { Text } from "@/shared/ui/Text";
import { useIsNarrow } from "@/shared/ui/useIsNarrow";
import { useToday } from "@/shared/useToday";

import { PlantRing } from "./PlantRing";
import { getComfortIllustration } from "./comfortIllustrations";
import { useJournal } from "../../application/journalQueries";
import { COMFORT_LABELS } from "../../domain/journalText";
import { countSpecies, WEEKLY_PLANT_TARGET } from "../../domain/plantEntry";
import { selectWeek } from "../../domain/weeks";

interface TileProps {
  title: string;
  caption: string;
  leading: ReactNode;
  href: string;
}

function Tile({ title, caption, leading, href }: TileProps): ReactNode {
  const widthClass = useIsNarrow() ? "min-w-full" : "min-w-40";
  return (
    <Card
      hasPadding={false}
      onPress={() => router.push(href)}
      className={`flex-1 flex-row items-center gap-2.5 p-3 ${widthClass}`}
    >
      {leading}
      <View className="flex-1">
        <Text weight="medium">{title}</Text>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      </View>
    </Card>
  );
}

function PlantTile({ plantCount }: { plantCount: number }): ReactNode {
  return (
    <Tile
      title="Plants"
      caption={
        plantCount > WEEKLY_PLANT_TARGET ? "this week" : `of ${WEEKLY_PLANT_TARGET} this week`
      }
      leading={<PlantRing plantCount={plantCount} size={54} />}
      href="/journal"
    />
  );
}

/** The plant ring and the check-in, for Home. */
export function JournalTiles(): ReactNode {
  const { data: journal, error } = useJournal();
  const today = useToday();
  if (!journal && !error) {
    return (
      <Skeleton className="flex-row gap-3">
        <SkeletonBlock className="h-20 flex-1 rounded-card" />
        <SkeletonBlock className="h-20 flex-1 rounded-card" />
      </Skeleton>
    );
  }
  const checkIn = journal?.checkIns.find(({ date }) => date === today);
  const face = <IllustrationTile source={getComfortIllustration(checkIn?.comfort)} />;
  return (
    <View className="flex-row flex-wrap gap-3">
      {journal && <PlantTile plantCount={countSpecies(selectWeek(journal.plantEntries, today))} />}
      {checkIn ? (
        <Tile
          title="Journal"
          caption={`Felt ${COMFORT_LABELS[checkIn.comfort]?.toLowerCase()} today`}
          leading={face}
          href="/journal"
        />
      ) : (
        <Tile
          title="Check in"
          caption="How is your gut today?"
          leading={face}
          href="/journal/check-in"
        />
      )}
    </View>
  );
}
