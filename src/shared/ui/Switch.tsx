import type { ReactNode } from "react";
import { Switch as NativeSwitch } from "react-native";

import { lightPalette, usePalette } from "@/shared/theme/theme";

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Switch({ label, isOn, onChange }: SwitchProps): ReactNode {
  const { primary, outline } = usePalette();
  return (
    <NativeSwitch
      aria-label={label}
      value={isOn}
      onValueChange={onChange}
      trackColor={{ true: primary, false: outline }}
      thumbColor={lightPalette.surface}
      ios_backgroundColor={outline}
    />
  );
}
