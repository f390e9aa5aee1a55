import type { ReactNode } from "react";
import { View } from "react-native";

import { SYMPTOM_LABELS, SYMPTOMS } from "@/features/questionnaire/domain/answerLabels";
import { Chip } from "@/shared/ui/Chip";
import { SegmentedControl } from "@/shared/ui/SegmentedControl";
import { Text } from "@/shared/ui/Text";

import type { Symptom, SymptomRating } from "../../domain/checkIn";
import { SEVERITY_LABELS } from "../../domain/journalText";

const SEVERITY_SEGMENTS = Object.entries(SEVERITY_LABELS).map(([severity, label]) => ({
  value: Number(severity),
  label,
}));

interface SymptomPickerProps {
  value: SymptomRating[];
  onChange: (ratings: SymptomRating[]) => void;
}

export function SymptomPicker({ value: ratings, onChange }: SymptomPickerProps): ReactNode {
  const isRated = (symptom: Symptom): boolean =>
    ratings.some((rating) => rating.symptom === symptom);

  function toggleSymptom(symptom: Symptom): void {
    onChange(
      isRated(symptom)
        ? ratings.filter((rating) => rating.symptom !== symptom)
        : [...ratings, { symptom, severity: 1 }],
    );
  }

  function setSeverity(symptom: Symptom, severity: number): void {
    onChange(
      ratings.map((rating) => (rating.symptom === symptom ? { symptom, severity } : rating)),
    );
  }

  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap gap-2">
        {SYMPTOMS.map((symptom) => (
          <Chip
            key={symptom}
            label={SYMPTOM_LABELS[symptom]}
            isSelected={isRated(symptom)}
            onPress={() => toggleSymptom(symptom)}
          />
        ))}
      </View>
      {ratings.map(({ symptom, severity }) => (
        <View key={symptom} className="gap-1">
          <Text weight="medium">{SYMPTOM_LABELS[symptom]}</Text>
          <SegmentedControl
            label={`${SYMPTOM_LABELS[symptom]} severity`}
            segments={SEVERITY_SEGMENTS}
            value={severity}
            onChange={(nextSeverity) => setSeverity(symptom, nextSeverity)}
          />
        </View>
      ))}
    </View>
  );
}
