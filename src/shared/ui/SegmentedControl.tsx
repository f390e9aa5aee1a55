import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Text } from "./Text";

interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly { value: Value; label: string; detail?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View role="tablist" aria-label={label} className="flex-row rounded-tile bg-border p-1">
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Pressable
            key={segment.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(segment.value)}
            hitSlop={{ top: 4, bottom: 4 }}
            className={`min-h-10 shrink grow items-center justify-center rounded-xl px-2 py-1 active:opacity-70 ${isSelected ? "bg-surface" : ""}`}
          >
            <Text
              weight={isSelected ? "semibold" : "regular"}
              color={isSelected ? "text" : "textMuted"}
              maxFontSizeMultiplier={1.4}
              className="text-center"
            >
              {segment.label}
            </Text>
            {segment.detail !== undefined && (
              <Text variant="caption" color="textMuted">
                {segment.detail}
              </Text>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}
