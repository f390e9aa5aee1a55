import { type ReactNode, useState } from "react";

import { AllergyPicker, type AllergySelection } from "@/features/foods/ui/components/AllergyPicker";
import { FieldError } from "@/shared/ui/Field";
import { OptionCard } from "@/shared/ui/OptionCard";

import type { StepFieldsProps } from "./stepFieldsProps";

export function AllergyFields({ values, errors, onEdit }: StepFieldsProps): ReactNode {
  // A new key remounts the picker, which clears the text in its input.
  const [pickerKey, setPickerKey] = useState(0);
  const isNoneSelected = values.allergies?.length === 0 && values.excludedFoods.length === 0;

  function editSelection({ allergies, excludedFoods }: AllergySelection): void {
    const isEmpty = allergies.length === 0 && excludedFoods.length === 0;
    onEdit({ allergies: isEmpty ? null : allergies, excludedFoods });
  }

  return (
    <>
      {errors.allergies ? <FieldError message={errors.allergies} /> : null}
      <OptionCard
        role="checkbox"
        label="I have no allergies"
        isSelected={isNoneSelected}
        onPress={() => {
          onEdit({ allergies: isNoneSelected ? null : [], excludedFoods: [] });
          setPickerKey(pickerKey + 1);
        }}
      />
      <AllergyPicker
        key={pickerKey}
        value={{ allergies: values.allergies ?? [], excludedFoods: values.excludedFoods }}
        onChange={editSelection}
      />
    </>
  );
}
