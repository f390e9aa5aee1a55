import DateTimePicker from "@react-native-community/datetimepicker";
import { endOfDay } from "date-fns/endOfDay";
import { parseISO } from "date-fns/parseISO";
import type { ReactNode } from "react";
import { Platform } from "react-native";

import { toIsoDate } from "@/shared/format/dates";
import { usePalette } from "@/shared/theme/theme";

import type { DatePickerProps } from "./datePicker";

/** An inline calendar on iOS and the system dialog on Android. */
export function DeviceDatePicker({
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactNode {
  const { accent } = usePalette();
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === "ios" ? "inline" : "default"}
      value={parseISO(value)}
      minimumDate={parseISO(minimumDate)}
      maximumDate={endOfDay(parseISO(maximumDate))}
      accentColor={accent}
      onChange={({ type }, date) => {
        if (type === "set" && date) onSelect(toIsoDate(date));
        else onDismiss();
      }}
    />
  );
}
