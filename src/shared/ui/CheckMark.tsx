import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "./Icon";

/** The mark only. The pressable around it carries the role and state. */
export function CheckMark({
  isChecked,
  isRound = false,
}: {
  isChecked: boolean;
  isRound?: boolean;
}): ReactNode {
  return (
    <View
      className={`h-[26px] w-[26px] items-center justify-center border-2 ${isRound ? "rounded-full" : "rounded-lg"} ${isChecked ? "border-primary bg-primary" : "border-outline"}`}
    >
      {isChecked && <Icon name="checkmark-sharp" size={17} color="onPrimary" />}
    </View>
  );
}
