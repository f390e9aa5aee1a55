import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { capitalize } from "@/shared/format/text";
import { RowCard } from "@/shared/ui/Card";
import { Icon } from "@/shared/ui/Icon";
import { IconButton } from "@/shared/ui/IconButton";
import { Row } from "@/shared/ui/Row";

import { CookedCheckbox } from "./CookedCheckbox";
import { MealRow } from "./MealRow";
import { MealSheet } from "./MealSheet";
import { useWeekActions } from "../../application/useWeekActions";
import { findMeal, listSlots, type MealSlot } from "../../domain/plannedMeal";
import type { Week } from "../../domain/week";

function EmptySlotRow({ slot, onPress }: { slot: MealSlot; onPress: () => void }): ReactNode {
  return (
    <Row
      title={capitalize(slot.mealType)}
      subtitle="Suggest a meal"
      onPress={onPress}
      leading={
        <View className="h-14 w-14 items-center justify-center rounded-tile border border-dashed border-outline">
          <Icon name="add" size={24} color="accent" />
        </View>
      }
    />
  );
}

export function DayMeals({ week, date }: { week: Week; date: string }): ReactNode {
  const actions = useWeekActions(week);
  const [openSlot, setOpenSlot] = useState<MealSlot>();
  const openMeal = openSlot && findMeal(week.meals, openSlot);

  function renderSlot(slot: MealSlot): ReactNode {
    const meal = findMeal(week.meals, slot);
    if (!meal) {
      return (
        <EmptySlotRow key={slot.mealType} slot={slot} onPress={() => actions.fillSlots([slot])} />
      );
    }
    const control = meal.cooked ? (
      <CookedCheckbox meal={meal} onToggle={actions.toggleCooked} />
    ) : (
      <IconButton
        icon="sync-outline"
        label={`Replace ${meal.mealType}`}
        onPress={() => actions.replaceMeal(meal)}
      />
    );
    return (
      <MealRow
        key={slot.mealType}
        meal={meal}
        catalog={week.catalog}
        onPress={() => setOpenSlot(slot)}
        trailing={control}
      />
    );
  }

  return (
    <>
      <RowCard>{listSlots([date]).map(renderSlot)}</RowCard>
      {openMeal && <MealSheet week={week} meal={openMeal} onClose={() => setOpenSlot(undefined)} />}
    </>
  );
}
