import type { ReactNode } from "react";
import { View } from "react-native";

import { FieldError } from "@/shared/ui/Field";
import { SegmentedControl } from "@/shared/ui/SegmentedControl";

import type { StepFieldsProps } from "./stepFieldsProps";
import {
  convertHeightToImperial,
  convertHeightToMetric,
  convertWeightToImperial,
  convertWeightToMetric,
} from "../../domain/measurements";
import { NumberField } from "../components/NumberField";

const UNIT_SYSTEMS = [
  { value: "metric", label: "cm and kg" },
  { value: "imperial", label: "ft and lb" },
] as const;

function MetricFields({ values, errors, onEdit }: StepFieldsProps): ReactNode {
  return (
    <>
      <NumberField
        label="Height"
        unit="cm"
        value={values.heightCm}
        error={errors.heightCm}
        onChangeText={(heightCm) => onEdit({ heightCm, ...convertHeightToImperial(heightCm) })}
      />
      <NumberField
        label="Weight"
        unit="kg"
        value={values.weightKg}
        error={errors.weightKg}
        onChangeText={(weightKg) =>
          onEdit({ weightKg, weightPounds: convertWeightToImperial(weightKg) })
        }
      />
    </>
  );
}

function ImperialFields({ values, errors, onEdit }: StepFieldsProps): ReactNode {
  function editHeight(heightFeet: string, heightInches: string): void {
    onEdit({ heightFeet, heightInches, heightCm: convertHeightToMetric(heightFeet, heightInches) });
  }

  return (
    <>
      <View className="gap-1.5">
        <View className="flex-row items-end gap-3">
          <View className="flex-1">
            <NumberField
              label="Height"
              aria-label="Height, feet"
              unit="ft"
              inputMode="numeric"
              value={values.heightFeet}
              onChangeText={(heightFeet) => editHeight(heightFeet, values.heightInches)}
            />
          </View>
          <View className="flex-1">
            <NumberField
              label="and inches"
              aria-label="Height, inches"
              unit="in"
              value={values.heightInches}
              onChangeText={(heightInches) => editHeight(values.heightFeet, heightInches)}
            />
          </View>
        </View>
        {errors.heightCm ? <FieldError message={errors.heightCm} /> : null}
      </View>
      <NumberField
        label="Weight"
        unit="lb"
        value={values.weightPounds}
        error={errors.weightKg}
        onChangeText={(weightPounds) =>
          onEdit({ weightPounds, weightKg: convertWeightToMetric(weightPounds) })
        }
      />
    </>
  );
}

export function BodyFields(props: StepFieldsProps): ReactNode {
  const { values, onEdit } = props;
  return (
    <>
      <SegmentedControl
        label="Units"
        segments={UNIT_SYSTEMS}
        value={values.unitSystem}
        onChange={(unitSystem) => onEdit({ unitSystem })}
      />
      {values.unitSystem === "metric" ? <MetricFields {...props} /> : <ImperialFields {...props} />}
    </>
  );
}
