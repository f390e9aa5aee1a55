import type { ReactNode } from "react";

import { OptionCard } from "./OptionCard";
import { Sheet } from "./Sheet";

interface OptionSheetProps<Value> {
  title: string;
  options: readonly { value: Value; label: string; description?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** Picks one option and closes. */
export function OptionSheet<Value extends string | number | null>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      {options.map((option) => (
        <OptionCard
          key={String(option.value)}
          role="radio"
          label={option.label}
          description={option.description}
          isSelected={option.value === value}
          onPress={() => {
            onChange(option.value);
            onClose();
          }}
        />
      ))}
    </Sheet>
  );
}
