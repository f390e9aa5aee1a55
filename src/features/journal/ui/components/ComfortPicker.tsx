import type { ReactNode } from "react";
import { View } from "react-native";

import { Illustration } from "@/shared/ui/Illustration";

import { ScaleOption } from "./ScaleOption";
import { getComfortIllustration } from "./comfortIllustrations";
import { COMFORT_LABELS } from "../../domain/journalText";

interface ComfortPickerProps {
  value: number | undefined;
  onChange: (comfort: number) => void;
}

export function ComfortPicker({ value, onChange }: ComfortPickerProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Overall comfort" className="flex-row gap-1.5">
      {Object.entries(COMFORT_LABELS).map(([comfort, label]) => (
        <ScaleOption
          key={comfort}
          label={label}
          isSelected={Number(comfort) === value}
          onPress={() => onChange(Number(comfort))}
        >
          <Illustration source={getComfortIllustration(Number(comfort))} size={32} />
        </ScaleOption>
      ))}
    </View>
  );
}
