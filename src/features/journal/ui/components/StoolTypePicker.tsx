import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/shared/ui/Text";

import { ScaleOption } from "./ScaleOption";
import { StoolShape } from "./StoolShape";
import type { CheckIn } from "../../domain/checkIn";
import { describeStool } from "../../domain/journalText";

const OPTION_ROWS = [
  [1, 2, 3, 4],
  [5, 6, 7, null],
];

interface StoolTypePickerProps {
  value: CheckIn["stoolType"] | undefined;
  onChange: (stoolType: CheckIn["stoolType"]) => void;
}

export function StoolTypePicker({ value, onChange }: StoolTypePickerProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Stool type" className="gap-1.5">
      {OPTION_ROWS.map((stoolTypes, rowIndex) => (
        <View key={rowIndex} className="flex-row gap-1.5">
          {stoolTypes.map((stoolType) => (
            <ScaleOption
              key={String(stoolType)}
              label={stoolType === null ? "None" : `Type ${stoolType}`}
              accessibilityLabel={describeStool(stoolType)}
              isSelected={stoolType === value}
              onPress={() => onChange(stoolType)}
            >
              <StoolShape stoolType={stoolType} />
            </ScaleOption>
          ))}
        </View>
      ))}
      <Text variant="caption" color="textMuted">
        {value === undefined ? "The Bristol scale, from hard to watery" : describeStool(value)}
      </Text>
    </View>
  );
}
