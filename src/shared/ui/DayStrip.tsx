import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { formatDayAndDate } from "@/shared/format/dates";

import { Text } from "./Text";

export interface StripDay {
  date: string;
  /** Draws a dot under the day. Screen readers read the text, such as "checked in". */
  note?: string;
  isDisabled?: boolean;
}

interface DayStripProps {
  days: StripDay[];
  selectedDate: string;
  onSelect: (date: string) => void;
}

/** A row of days on the header gradient. */
export function DayStrip({ days, selectedDate, onSelect }: DayStripProps): ReactNode {
  return (
    <View role="tablist" aria-label="Days" className="-mx-1.5 flex-row">
      {days.map(({ date, note, isDisabled = false }) => {
        const isSelected = date === selectedDate;
        const color = isSelected ? "text" : "onHeader";
        const dotClass = isSelected ? "bg-accent" : "bg-on-header";
        return (
          <Pressable
            key={date}
            role="tab"
            aria-selected={isSelected}
            aria-label={note ? `${formatDayAndDate(date)}, ${note}` : formatDayAndDate(date)}
            disabled={isDisabled}
            onPress={() => onSelect(date)}
            className={`flex-1 items-center rounded-tile pb-1.5 pt-2.5 active:opacity-70 ${isSelected ? "bg-surface" : ""} ${isDisabled ? "opacity-40" : ""}`}
          >
            <Text variant="caption" color={color} maxFontSizeMultiplier={1.3}>
              {format(parseISO(date), "EEE")}
            </Text>
            <Text variant="subheading" weight="semibold" color={color} maxFontSizeMultiplier={1.3}>
              {format(parseISO(date), "d")}
            </Text>
            <View className={`h-1.5 w-1.5 rounded-full ${note ? dotClass : ""}`} />
          </Pressable>
        );
      })}
    </View>
  );
}
