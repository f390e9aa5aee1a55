import type { ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface StepperProps {
  /** What is counted, in the plural: "servings". */
  noun: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ noun, value, min, max, onChange }: StepperProps): ReactNode {
  return (
    <View className="flex-row items-center gap-1">
      <IconButton
        icon="remove"
        label={`Fewer ${noun}`}
        variant="secondary"
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="heading" aria-live="polite" className="min-w-9 text-center">
        {value}
      </Text>
      <IconButton
        icon="add"
        label={`More ${noun}`}
        variant="secondary"
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
