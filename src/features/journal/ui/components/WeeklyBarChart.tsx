import type { ReactNode } from "react";
import { View } from "react-native";

import { formatDate } from "@/shared/format/dates";
import { Text } from "@/shared/ui/Text";

import { formatWeekStart } from "../../domain/journalText";

const BAR_AREA_HEIGHT = 88;
const EMPTY_BAR_HEIGHT = 4;
const AXIS_LABEL_COUNT = 4;

interface WeeklyBarChartProps {
  label: string;
  weeks: { weekStart: string; value: number | null }[];
  maxValue: number;
  formatValue: (value: number) => string;
  barClass: string;
}

export function WeeklyBarChart({
  label,
  weeks,
  maxValue,
  formatValue,
  barClass,
}: WeeklyBarChartProps): ReactNode {
  const textEquivalent = weeks.map(
    ({ weekStart, value }) =>
      `Week of ${formatDate(weekStart)}: ${value === null ? "nothing logged" : formatValue(value)}.`,
  );
  const weeksPerLabel = Math.ceil(weeks.length / AXIS_LABEL_COUNT);
  return (
    <View accessible role="img" aria-label={[`${label}.`, ...textEquivalent].join(" ")}>
      <View className="flex-row items-end" style={{ height: BAR_AREA_HEIGHT + 20 }}>
        {weeks.map(({ weekStart, value }) => (
          <View key={weekStart} className="flex-1 items-center gap-0.5">
            <Text variant="caption" weight="medium" maxFontSizeMultiplier={1}>
              {value === null ? "" : formatValue(value)}
            </Text>
            <View
              className={`w-3/5 rounded-md ${value === null ? "bg-border" : barClass}`}
              style={{
                height: Math.max(((value ?? 0) / maxValue) * BAR_AREA_HEIGHT, EMPTY_BAR_HEIGHT),
              }}
            />
          </View>
        ))}
      </View>
      <View className="mt-1.5 flex-row">
        {weeks
          .filter((_, index) => index % weeksPerLabel === 0)
          .map(({ weekStart }) => (
            <Text
              key={weekStart}
              variant="caption"
              color="textMuted"
              maxFontSizeMultiplier={1.3}
              className={`flex-1 ${weeksPerLabel === 1 ? "text-center" : "pl-1"}`}
            >
              {formatWeekStart(weekStart)}
            </Text>
          ))}
      </View>
    </View>
  );
}
