import { type ReactNode, useState } from "react";
import { Keyboard, Pressable } from "react-native";

import { countDaysBetween, formatDate } from "@/shared/format/dates";
import { useServices } from "@/shared/services/services";
import { useToday } from "@/shared/useToday";

import { Field, type FieldProps } from "./Field";
import { Icon } from "./Icon";
import { Text } from "./Text";

interface DateFieldProps extends FieldProps {
  value: string;
  minimumDate: string;
  maximumDate: string;
  onChange: (date: string) => void;
}

function formatRecentDate(date: string, today: string): string {
  const daysAgo = countDaysBetween(date, today);
  if (daysAgo === 0) return `Today, ${formatDate(date)}`;
  if (daysAgo === 1) return `Yesterday, ${formatDate(date)}`;
  return formatDate(date);
}

/** Shows an ISO date, and opens the device's date picker. */
export function DateField({
  value,
  minimumDate,
  maximumDate,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactNode {
  const { DatePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const valueText = formatRecentDate(value, useToday());
  return (
    <Field {...fieldProps}>
      <Pressable
        role="button"
        aria-label={`${fieldProps.label} ${valueText}`}
        aria-expanded={isOpen}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(!isOpen);
        }}
        className={`min-h-14 flex-row items-center gap-2.5 rounded-tile border bg-surface px-4 py-2 active:opacity-70 ${fieldProps.error ? "border-low" : "border-outline/50"}`}
      >
        <Icon name="calendar-outline" color="accent" />
        <Text variant="subheading" weight="regular" className="flex-1">
          {valueText}
        </Text>
        <Icon name={isOpen ? "chevron-up" : "chevron-down"} size={18} />
      </Pressable>
      {isOpen && (
        <DatePicker
          value={value}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onSelect={(date) => {
            setIsOpen(false);
            onChange(date);
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
