import type { ReactNode } from "react";
import { View } from "react-native";

import { addIsoDays, listDates } from "@/shared/format/dates";
import { DayStrip } from "@/shared/ui/DayStrip";
import { IconButton } from "@/shared/ui/IconButton";
import { Text } from "@/shared/ui/Text";
import { TitleBar } from "@/shared/ui/TitleBar";
import { useToday } from "@/shared/useToday";

import type { CheckIn } from "../../domain/checkIn";
import { describeWeek } from "../../domain/journalText";
import { getFirstJournalDate, getWeekStart } from "../../domain/weeks";

interface JournalHeaderProps {
  checkIns: CheckIn[];
  selectedDate: string;
  onSelectDate: (date: string) => void;
}

export function JournalHeader({
  checkIns,
  selectedDate,
  onSelectDate,
}: JournalHeaderProps): ReactNode {
  const today = useToday();
  const weekStart = getWeekStart(selectedDate);
  const days = listDates(weekStart, 7).map((date) => ({
    date,
    note: checkIns.some((checkIn) => checkIn.date === date) ? "checked in" : undefined,
    isDisabled: date > today,
  }));
  return (
    <>
      <TitleBar
        title="Journal"
        detail={
          <Text variant="caption" color="onHeader" maxFontSizeMultiplier={1.4}>
            {describeWeek(selectedDate, today)}
          </Text>
        }
        actions={
          <View className="flex-row gap-2">
            <IconButton
              icon="arrow-back"
              label="Previous week"
              variant="header"
              isDisabled={weekStart <= getFirstJournalDate(today)}
              onPress={() => onSelectDate(addIsoDays(selectedDate, -7))}
            />
            <IconButton
              icon="arrow-forward"
              label="Next week"
              variant="header"
              isDisabled={weekStart >= getWeekStart(today)}
              onPress={() => onSelectDate(addIsoDays(selectedDate, 7))}
            />
          </View>
        }
      />
      <DayStrip days={days} selectedDate={selectedDate} onSelect={onSelectDate} />
    </>
  );
}
