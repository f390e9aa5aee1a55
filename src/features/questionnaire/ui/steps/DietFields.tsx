import type { ReactNode } from "react";

import { DIET_LABELS } from "@/features/foods/domain/labels";

import type { StepFieldsProps } from "./stepFieldsProps";
import { PickerField } from "../components/PickerField";

export function DietFields({ values, errors, onEdit }: StepFieldsProps): ReactNode {
  return (
    <PickerField
      label="Diet"
      hint="An omnivore eats everything. A pescatarian eats fish but no meat."
      labelsByValue={DIET_LABELS}
      value={values.dietType}
      error={errors.dietType}
      onChange={(dietType) => onEdit({ dietType })}
    />
  );
}
