import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { formatDayAndDate } from "@/shared/format/dates";
import { useRecords } from "@/shared/sync/useRecordCollection";
import { Text } from "@/shared/ui/Text";
import { TitleBar } from "@/shared/ui/TitleBar";
import { useToday } from "@/shared/useToday";

import { resolveJournalDate } from "../../domain/weeks";
import { checkInCollection } from "../../infrastructure/journalCollections";
import { CheckInForm } from "../components/CheckInForm";

export function CheckInScreen(): ReactNode {
  const parameters = useLocalSearchParams<{ date?: string }>();
  // State keeps the date of a form that is open at midnight.
  const [date] = useState(resolveJournalDate(parameters.date, useToday()));
  // The form does not wait for the query, so it works offline with an empty cache.
  const checkIns = useRecords(checkInCollection).data;
  const detail = (
    <Text variant="caption" color="onHeader" maxFontSizeMultiplier={1.4}>
      {formatDayAndDate(date)}
    </Text>
  );
  return (
    <CheckInForm
      header={<TitleBar title="Check in" detail={detail} />}
      date={date}
      savedCheckIn={checkIns?.find((checkIn) => checkIn.date === date)}
    />
  );
}
