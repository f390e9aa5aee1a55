import { countSpecies } from "@/features/journal/domain/plantEntry";
import { plantEntryCollection } from "@/features/journal/infrastructure/journalCollections";
import { formatCount } from "@/shared/format/text";
import { useRecordEditor } from "@/shared/sync/useRecordCollection";
import { playSelectionHaptic, playSuccessHaptic } from "@/shared/ui/haptics";
import { showToast } from "@/shared/ui/toastStore";

import { findMeal, type MealSlot, type PlannedMeal } from "../domain/plannedMeal";
import { listMealPlants, planSlots, type Week } from "../domain/week";
import { mealCollection } from "../infrastructure/mealCollection";

export interface WeekActions {
  fillSlots(slots: MealSlot[], servings?: number): void;
  /** Keeps `meal` if no other recipe fits. */
  replaceMeal(meal: PlannedMeal): void;
  /** Removes a meal for which no recipe fits. */
  replaceMeals(meals: PlannedMeal[]): void;
  removeMeals(meals: PlannedMeal[]): void;
  setServings(meals: PlannedMeal[], servings: number): void;
  /** Also logs the meal's plants in the journal, or removes them from it. */
  toggleCooked(meal: PlannedMeal): void;
}

export function useWeekActions(week: Week): WeekActions {
  const { saveRecords: saveMeals, deleteRecords: deleteMeals } = useRecordEditor(mealCollection);
  const plantEditor = useRecordEditor(plantEntryCollection);

  function offerUndo(message: string, previousMeals: PlannedMeal[]): void {
    showToast({ message, action: { label: "Undo", onPress: () => saveMeals(previousMeals) } });
  }

  return {
    fillSlots(slots, servings) {
      const meals = planSlots(week, slots, Date.now(), servings);
      if (meals.length === 0) return showToast({ message: "No more recipes fit this week." });
      saveMeals(meals);
      playSuccessHaptic();
    },
    replaceMeal(meal) {
      const [replacement] = planSlots(week, [meal], Date.now());
      if (!replacement || replacement.recipeId === meal.recipeId) {
        return showToast({ message: "No other recipe fits this meal." });
      }
      saveMeals([replacement]);
      playSelectionHaptic();
      offerUndo("Meal replaced", [meal]);
    },
    replaceMeals(meals) {
      const replacements = planSlots(week, meals, Date.now());
      saveMeals(replacements);
      deleteMeals(meals.filter((meal) => !findMeal(replacements, meal)));
      offerUndo("Your week is updated", meals);
    },
    removeMeals(meals) {
      deleteMeals(meals);
      offerUndo(`${formatCount(meals.length, "meal")} removed`, meals);
    },
    setServings: (meals, servings) => saveMeals(meals.map((meal) => ({ ...meal, servings }))),
    toggleCooked(meal) {
      const entries = listMealPlants(week.catalog, [meal]).map((plant) => ({
        ...plant,
        date: meal.date,
        source: meal.mealType,
      }));
      saveMeals([{ ...meal, cooked: !meal.cooked }]);
      if (meal.cooked) return plantEditor.deleteRecords(entries);
      plantEditor.saveRecords(entries);
      playSuccessHaptic();
      showToast({
        message: `${formatCount(countSpecies(entries), "plant")} logged in your journal`,
      });
    },
  };
}
