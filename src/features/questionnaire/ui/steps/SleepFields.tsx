import type { ReactNode } from "react";

import type { StepFieldsProps } from "./stepFieldsProps";
import { NumberField } from "../components/NumberField";

export function SleepFields({ values, errors, onEdit }: StepFieldsProps): ReactNode {
  return (
    <NumberField
      label="Sleep each night"
      unit="hours"
      hint="Seven and a half hours is 7.5."
      value={values.sleepHours}
      error={errors.sleepHours}
      onChangeText={(sleepHours) => onEdit({ sleepHours })}
    />
  );
}
