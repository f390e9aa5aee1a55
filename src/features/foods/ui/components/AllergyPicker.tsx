import type { ReactNode } from "react";
import { View } from "react-native";

import { Chip } from "@/shared/ui/Chip";
import { playSelectionHaptic } from "@/shared/ui/haptics";

import { ExcludedFoodsField } from "./ExcludedFoodsField";
import { ALLERGEN_LABELS, ALLERGENS } from "../../domain/labels";
import type { Allergen, DietaryRestrictions } from "../../domain/types";

export type AllergySelection = Pick<DietaryRestrictions, "allergies" | "excludedFoods">;

interface AllergyPickerProps {
  value: AllergySelection;
  onChange: (value: AllergySelection) => void;
}

export function AllergyPicker({ value, onChange }: AllergyPickerProps): ReactNode {
  const { allergies, excludedFoods } = value;

  function toggleAllergen(allergen: Allergen): void {
    playSelectionHaptic();
    onChange({
      excludedFoods,
      allergies: allergies.includes(allergen)
        ? allergies.filter((other) => other !== allergen)
        : [...allergies, allergen],
    });
  }

  return (
    <View className="gap-5">
      <View role="group" aria-label="Allergens" className="flex-row flex-wrap gap-2">
        {ALLERGENS.map((allergen) => (
          <Chip
            key={allergen}
            label={ALLERGEN_LABELS[allergen]}
            isSelected={allergies.includes(allergen)}
            trailingIcon={allergies.includes(allergen) ? "checkmark" : undefined}
            onPress={() => toggleAllergen(allergen)}
          />
        ))}
      </View>
      <ExcludedFoodsField
        value={excludedFoods}
        onChange={(names) => onChange({ allergies, excludedFoods: names })}
      />
    </View>
  );
}
