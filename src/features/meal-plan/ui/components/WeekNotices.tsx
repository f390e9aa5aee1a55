import { type ReactNode, useMemo } from "react";

import { formatCount } from "@/shared/format/text";
import { Banner } from "@/shared/ui/Banner";

import { useWeekActions } from "../../application/useWeekActions";
import { planSlots, type Week } from "../../domain/week";

function EmptySlotsNotice({ week }: { week: Week }): ReactNode {
  const { fillSlots } = useWeekActions(week);
  const canFillSlot = useMemo(() => planSlots(week, week.emptySlots, 0).length > 0, [week]);
  const mealCount = formatCount(week.emptySlots.length, "meal");
  if (!canFillSlot) {
    return (
      <Banner
        tone="moderate"
        message={`Too few recipes suit you to fill ${mealCount}. We leave a gap rather than bend your allergies, diet or food guide.`}
        isAlert
      />
    );
  }
  if (week.meals.length === 0) return null;
  return (
    <Banner
      message={`${mealCount} still to plan`}
      action={{ label: "Fill in", onPress: () => fillSlots(week.emptySlots) }}
    />
  );
}

export function WeekNotices({ week }: { week: Week }): ReactNode {
  const { replaceMeals } = useWeekActions(week);
  const { unsuitableMeals, emptySlots } = week;
  const subject = formatCount(unsuitableMeals.length, "meal doesn’t", "meals don’t");
  return (
    <>
      {unsuitableMeals.length > 0 && (
        <Banner
          tone="low"
          icon="warning-outline"
          message={`${subject} suit your current food guide, diet or allergies.`}
          action={{ label: "Replace", onPress: () => replaceMeals(unsuitableMeals) }}
          isAlert
        />
      )}
      {emptySlots.length > 0 && <EmptySlotsNotice week={week} />}
    </>
  );
}
