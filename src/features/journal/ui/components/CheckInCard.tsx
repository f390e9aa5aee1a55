import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useRecordEditor } from "@/shared/sync/useRecordCollection";
import { Badge } from "@/shared/ui/Badge";
import { Button } from "@/shared/ui/Button";
import { Card, Divider } from "@/shared/ui/Card";
import { IconButton } from "@/shared/ui/IconButton";
import { IllustrationTile } from "@/shared/ui/Illustration";
import { Row } from "@/shared/ui/Row";
import { Text } from "@/shared/ui/Text";
import { showToast } from "@/shared/ui/toastStore";

import { StoolShape } from "./StoolShape";
import { getComfortIllustration } from "./comfortIllustrations";
import type { CheckIn } from "../../domain/checkIn";
import {
  COMFORT_LABELS,
  describeRating,
  describeStool,
  RED_FLAG_LABELS,
} from "../../domain/journalText";
import { checkInCollection } from "../../infrastructure/journalCollections";

interface CheckInCardProps {
  date: string;
  checkIn: CheckIn | undefined;
}

export function CheckInCard({ date, checkIn }: CheckInCardProps): ReactNode {
  const { saveRecords, deleteRecords } = useRecordEditor(checkInCollection);
  const openForm = (): void => router.push(`/journal/check-in?date=${date}`);
  const face = <IllustrationTile source={getComfortIllustration(checkIn?.comfort)} />;

  function deleteCheckIn(deletedCheckIn: CheckIn): void {
    deleteRecords([deletedCheckIn]);
    showToast({
      message: "Check-in deleted",
      action: { label: "Undo", onPress: () => saveRecords([deletedCheckIn]) },
    });
  }

  if (!checkIn) {
    return (
      <Card hasPadding={false} className="gap-1 px-4 pb-4 pt-1.5">
        <Row title="No check-in yet" subtitle="It takes about ten seconds." leading={face} />
        <Button label="Check in" onPress={openForm} />
      </Card>
    );
  }
  return (
    <Card hasPadding={false} className="px-4 pb-4 pt-1.5">
      <Row
        title={`Felt ${COMFORT_LABELS[checkIn.comfort]?.toLowerCase()}`}
        leading={face}
        trailing={
          <View className="-mr-2 flex-row">
            <IconButton icon="create-outline" label="Edit check-in" onPress={openForm} />
            <IconButton
              icon="trash-outline"
              label="Delete check-in"
              onPress={() => deleteCheckIn(checkIn)}
            />
          </View>
        }
      />
      <Divider />
      <View className="flex-row items-center gap-2.5 py-2.5">
        <StoolShape stoolType={checkIn.stoolType} />
        <Text className="flex-1">{describeStool(checkIn.stoolType)}</Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {checkIn.symptoms.length === 0 && <Badge label="No symptoms" tone="neutral" />}
        {checkIn.symptoms.map((rating) => (
          <Badge key={rating.symptom} label={describeRating(rating)} tone="moderate" />
        ))}
        {checkIn.redFlags.map((redFlag) => (
          <Badge key={redFlag} label={RED_FLAG_LABELS[redFlag]} tone="low" icon="medkit-outline" />
        ))}
      </View>
    </Card>
  );
}
