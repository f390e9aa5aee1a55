import type { ReactNode } from "react";

import { Button } from "@/shared/ui/Button";
import { Sheet } from "@/shared/ui/Sheet";

import { ServingsRow } from "./ServingsRow";
import { useWeekActions } from "../../application/useWeekActions";
import type { Week } from "../../domain/week";

export function WeekOptionsSheet({
  week,
  onClose,
}: {
  week: Week;
  onClose: () => void;
}): ReactNode {
  const actions = useWeekActions(week);
  const uncookedMeals = week.meals.filter((meal) => !meal.cooked);
  return (
    <Sheet title="Week options" onClose={onClose}>
      <ServingsRow
        subtitle="For every meal"
        value={week.usualServings}
        onChange={(servings) => actions.setServings(week.meals, servings)}
      />
      <Button
        label="Choose new meals"
        icon="sync-outline"
        variant="secondary"
        isDisabled={uncookedMeals.length === 0}
        onPress={() => {
          onClose();
          actions.replaceMeals(uncookedMeals);
        }}
      />
      <Button
        label="Clear my week"
        icon="trash-outline"
        variant="dangerLink"
        isDisabled={uncookedMeals.length === 0}
        onPress={() => {
          onClose();
          actions.removeMeals(uncookedMeals);
        }}
      />
    </Sheet>
  );
}
