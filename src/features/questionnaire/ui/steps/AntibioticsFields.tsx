import type { ReactNode } from "react";
import { View } from "react-native";

import { FieldError } from "@/shared/ui/Field";
import { OptionCard } from "@/shared/ui/OptionCard";

import type { StepFieldsProps } from "./stepFieldsProps";
import { ANTIBIOTIC_USE_LABELS } from "../../domain/answerLabels";

export function AntibioticsFields({ values, errors, onEdit }: StepFieldsProps): ReactNode {
  return (
    <View className="gap-2.5">
      {errors.recentAntibiotics ? <FieldError message={errors.recentAntibiotics} /> : null}
      {Object.entries(ANTIBIOTIC_USE_LABELS).map(([recentAntibiotics, label]) => (
        <OptionCard
          key={recentAntibiotics}
          role="radio"
          label={label}
          isSelected={values.recentAntibiotics === recentAntibiotics}
          onPress={() => onEdit({ recentAntibiotics })}
        />
      ))}
    </View>
  );
}
