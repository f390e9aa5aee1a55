import smileIllustration from "@lobehub/fluent-emoji-3d/assets/1f642.webp";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { Schemas } from "@/shared/api/types";
import { FieldError } from "@/shared/ui/Field";
import { Illustration } from "@/shared/ui/Illustration";
import { OptionCard } from "@/shared/ui/OptionCard";

import type { StepFieldsProps } from "./stepFieldsProps";
import { SYMPTOM_LABELS, SYMPTOMS } from "../../domain/answerLabels";
import { SYMPTOM_ILLUSTRATIONS } from "../symptomIllustrations";

export function DigestionFields({ values, errors, onEdit }: StepFieldsProps): ReactNode {
  const selectedSymptoms = values.symptoms ?? [];
  const isNoneSelected = values.symptoms?.length === 0;

  function toggleSymptom(symptom: Schemas["Symptom"]): void {
    const symptoms = selectedSymptoms.includes(symptom)
      ? selectedSymptoms.filter((other) => other !== symptom)
      : [...selectedSymptoms, symptom];
    onEdit({ symptoms: symptoms.length > 0 ? symptoms : null });
  }

  return (
    <View className="gap-2.5">
      {errors.symptoms ? <FieldError message={errors.symptoms} /> : null}
      {SYMPTOMS.map((symptom) => (
        <OptionCard
          key={symptom}
          role="checkbox"
          label={SYMPTOM_LABELS[symptom]}
          leading={<Illustration source={SYMPTOM_ILLUSTRATIONS[symptom]} />}
          isSelected={selectedSymptoms.includes(symptom)}
          onPress={() => toggleSymptom(symptom)}
        />
      ))}
      <OptionCard
        role="checkbox"
        label="None of these"
        leading={<Illustration source={smileIllustration} />}
        isSelected={isNoneSelected}
        onPress={() => onEdit({ symptoms: isNoneSelected ? null : [] })}
      />
    </View>
  );
}
