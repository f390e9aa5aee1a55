import type { ReactNode } from "react";

import type { StepFieldsProps } from "./stepFieldsProps";
import { SEX_LABELS } from "../../domain/answerLabels";
import { NumberField } from "../components/NumberField";
import { PickerField } from "../components/PickerField";

export function AboutFields({ values, errors, onEdit }: StepFieldsProps): ReactNode {
  return (
    <>
      <NumberField
        label="Age"
        unit="years"
        inputMode="numeric"
        value={values.age}
        error={errors.age}
        onChangeText={(age) => onEdit({ age })}
      />
      <PickerField
        label="Sex"
        labelsByValue={SEX_LABELS}
        value={values.sex}
        error={errors.sex}
        onChange={(sex) => onEdit({ sex })}
      />
    </>
  );
}
