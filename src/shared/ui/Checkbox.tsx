import type { ReactNode } from "react";
import { Pressable } from "react-native";

import { CheckMark } from "./CheckMark";
import { Text } from "./Text";
import { playSelectionHaptic } from "./haptics";

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactNode {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => {
        playSelectionHaptic();
        onChange(!isChecked);
      }}
      className="min-h-11 flex-row items-center gap-3 active:opacity-60"
    >
      <CheckMark isChecked={isChecked} />
      <Text variant="subheading" className="flex-1">
        {label}
      </Text>
    </Pressable>
  );
}
