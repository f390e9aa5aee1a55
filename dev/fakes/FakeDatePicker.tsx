import type { ReactNode } from "react";
import { View } from "react-native";

import { addIsoDays, countDaysBetween, formatDate } from "@/shared/format/dates";
import type { DatePickerProps } from "@/shared/services/datePicker";
import { Chip } from "@/shared/ui/Chip";

const MAX_DAY_COUNT = 31;

/** Lists the latest selectable days as radio buttons. */
export function FakeDatePicker({
  value,
  minimumDate,
  maximumDate,
  onSelect,
}: DatePickerProps): ReactNode {
  const dayCount = Math.min(countDaysBetween(minimumDate, maximumDate) + 1, MAX_DAY_COUNT);
  const dates = Array.from({ length: dayCount }, (_, index) => addIsoDays(maximumDate, -index));
  return (
    <View className="flex-row flex-wrap gap-2">
      {dates.map((date) => (
        <Chip
          key={date}
          role="radio"
          label={formatDate(date)}
          isSelected={date === value}
          onPress={() => onSelect(date)}
        />
      ))}
    </View>
  );
}
