import { router } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/shared/ui/Button";
import { Sheet } from "@/shared/ui/Sheet";
import { useToday } from "@/shared/useToday";

import { ServingsRow } from "./ServingsRow";
import { useWeekActions } from "../../application/useWeekActions";
import type { PlannedMeal } from "../../domain/plannedMeal";
import { getMealTitle, type Week } from "../../domain/week";

interface MealSheetProps {
  week: Week;
  meal: PlannedMeal;
  onClose: () => void;
}

export function MealSheet({ week, meal, onClose }: MealSheetProps): ReactNode {
  const actions = useWeekActions(week);
  const isToday = meal.date === useToday();
  const closeAndRun = (action: () => void) => () => {
    onClose();
    action();
  };
  return (
    <Sheet title={getMealTitle(week.catalog, meal)} onClose={onClose}>
      <ServingsRow
        value={meal.servings}
        onChange={(servings) => actions.setServings([meal], servings)}
      />
      <Button
        label="View recipe"
        icon="book-outline"
        onPress={closeAndRun(() => router.push(`/recipe/${meal.recipeId}`))}
      />
      {isToday && (
        <Button
          label={meal.cooked ? "Mark as not cooked" : "Mark as cooked"}
          icon={meal.cooked ? "arrow-undo-outline" : "checkmark-circle-outline"}
          variant="secondary"
          onPress={closeAndRun(() => actions.toggleCooked(meal))}
        />
      )}
      {!meal.cooked && (
        <Button
          label="Remove from my week"
          icon="trash-outline"
          variant="dangerLink"
          onPress={closeAndRun(() => actions.removeMeals([meal]))}
        />
      )}
    </Sheet>
  );
}
