import type { ReactNode } from "react";
import { View } from "react-native";

import { Chip } from "@/shared/ui/Chip";

import { RED_FLAGS, type RedFlag } from "../../domain/checkIn";
import { RED_FLAG_LABELS } from "../../domain/journalText";

interface RedFlagPickerProps {
  value: RedFlag[];
  onChange: (redFlags: RedFlag[]) => void;
}

export function RedFlagPicker({ value: redFlags, onChange }: RedFlagPickerProps): ReactNode {
  function toggleRedFlag(redFlag: RedFlag): void {
    onChange(
      redFlags.includes(redFlag)
        ? redFlags.filter((otherFlag) => otherFlag !== redFlag)
        : [...redFlags, redFlag],
    );
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {RED_FLAGS.map((redFlag) => (
        <Chip
          key={redFlag}
          label={RED_FLAG_LABELS[redFlag]}
          isSelected={redFlags.includes(redFlag)}
          onPress={() => toggleRedFlag(redFlag)}
        />
      ))}
    </View>
  );
}
