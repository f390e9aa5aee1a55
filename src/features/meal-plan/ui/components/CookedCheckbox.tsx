import type { ReactNode } from "react";
import { Pressable } from "react-native";

import { CheckMark } from "@/shared/ui/CheckMark";

import type { PlannedMeal } from "../../domain/plannedMeal";

interface CookedCheckboxProps {
  meal: PlannedMeal;
  onToggle: (meal: PlannedMeal) => void;
}

export function CookedCheckbox({ meal, onToggle }: CookedCheckboxProps): ReactNode {
  return (
    <Pressable
      role="checkbox"
      aria-label={`Cooked ${meal.mealType}`}
      aria-checked={meal.cooked}
      onPress={() => onToggle(meal)}
      className="h-11 w-11 items-center justify-center active:opacity-60"
    >
      <CheckMark isChecked={meal.cooked} isRound />
    </Pressable>
  );
}
