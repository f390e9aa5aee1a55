import { type ReactNode, useState } from "react";

import type { RankedRecipe } from "@/features/recipes/domain/rankedCatalog";
import { listRecipeWarnings } from "@/features/recipes/domain/recipeWarnings";
import { RecipeImage } from "@/features/recipes/ui/components/RecipeImage";
import { RecipeWarningBanners } from "@/features/recipes/ui/components/RecipeWarnings";
import { formatDayAndDate } from "@/shared/format/dates";
import { capitalize } from "@/shared/format/text";
import { ConnectionBanner } from "@/shared/sync/ConnectionBanner";
import { useRecordEditor } from "@/shared/sync/useRecordCollection";
import { Button } from "@/shared/ui/Button";
import { RowCard } from "@/shared/ui/Card";
import { DayStrip } from "@/shared/ui/DayStrip";
import { OptionCard } from "@/shared/ui/OptionCard";
import { Row } from "@/shared/ui/Row";
import { ScrollScreen } from "@/shared/ui/Screen";
import { SectionHeading } from "@/shared/ui/SectionHeading";
import { navigateBack, TitleBar } from "@/shared/ui/TitleBar";
import { playSuccessHaptic } from "@/shared/ui/haptics";
import { showToast } from "@/shared/ui/toastStore";

import { ServingsRow } from "./ServingsRow";
import { findMeal, MEAL_TYPES, type MealSlot } from "../../domain/plannedMeal";
import { getMealTitle, suggestSlot, type Week } from "../../domain/week";
import { mealCollection } from "../../infrastructure/mealCollection";

function describeSlot(week: Week, slot: MealSlot): string {
  const meal = findMeal(week.meals, slot);
  if (!meal) return "Nothing planned";
  return meal.cooked ? "Already cooked" : `Replaces ${getMealTitle(week.catalog, meal)}`;
}

interface AddToWeekFormProps {
  week: Week;
  rankedRecipe: RankedRecipe;
  initialServings: number;
}

export function AddToWeekForm({
  week,
  rankedRecipe,
  initialServings,
}: AddToWeekFormProps): ReactNode {
  const { recipe, assessment } = rankedRecipe;
  const { saveRecords } = useRecordEditor(mealCollection);
  const [slot, setSlot] = useState(() => suggestSlot(week, recipe));
  const [servings, setServings] = useState(initialServings);
  const [isAdded, setIsAdded] = useState(false);

  function addMeal(): void {
    setIsAdded(true);
    saveRecords([{ ...slot, recipeId: recipe.id, servings, cooked: false }]);
    playSuccessHaptic();
    showToast({ message: `Added for ${slot.mealType} on ${formatDayAndDate(slot.date)}` });
    navigateBack();
  }

  const header = (
    <>
      <TitleBar title="Add to my week" />
      <DayStrip
        days={week.dates.map((date) => ({ date }))}
        selectedDate={slot.date}
        onSelect={(date) => setSlot({ ...slot, date })}
      />
    </>
  );
  const footer = (
    <Button
      label="Add meal"
      isDisabled={isAdded || findMeal(week.meals, slot)?.cooked}
      onPress={addMeal}
    />
  );

  return (
    <ScrollScreen header={header} footer={footer}>
      <ConnectionBanner />
      <RecipeWarningBanners
        warnings={listRecipeWarnings(assessment, week.catalog.guide.restrictions.dietType)}
      />
      <RowCard>
        <Row
          title={recipe.title}
          leading={<RecipeImage imageUrl={recipe.imageUrl} className="h-14 w-14 rounded-tile" />}
        />
        <ServingsRow value={servings} onChange={setServings} />
      </RowCard>
      <SectionHeading title={formatDayAndDate(slot.date)} />
      {MEAL_TYPES.map((mealType) => (
        <OptionCard
          key={mealType}
          role="radio"
          label={capitalize(mealType)}
          description={describeSlot(week, { ...slot, mealType })}
          isSelected={mealType === slot.mealType}
          onPress={() => setSlot({ ...slot, mealType })}
        />
      ))}
    </ScrollScreen>
  );
}
