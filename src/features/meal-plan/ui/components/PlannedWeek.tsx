import { type ReactNode, useState } from "react";

import { countSpecies } from "@/features/journal/domain/plantEntry";
import { PlantCountCard } from "@/features/journal/ui/components/PlantCountCard";
import { formatDayAndDate } from "@/shared/format/dates";
import { ConnectionBanner } from "@/shared/sync/ConnectionBanner";
import { ErrorBanner } from "@/shared/ui/Banner";
import { Button } from "@/shared/ui/Button";
import { DayStrip } from "@/shared/ui/DayStrip";
import { IconButton } from "@/shared/ui/IconButton";
import { ScrollScreen } from "@/shared/ui/Screen";
import { SectionHeading } from "@/shared/ui/SectionHeading";
import { TitleBar } from "@/shared/ui/TitleBar";
import { useToday } from "@/shared/useToday";

import { DayMeals } from "./DayMeals";
import { NewPlants } from "./NewPlants";
import { WeekNotices } from "./WeekNotices";
import { WeekOptionsSheet } from "./WeekOptionsSheet";
import { useAddWeekToList, usePrefetchRecipes } from "../../application/useAddWeekToList";
import { listMealPlants, type Week } from "../../domain/week";
import { listMealsToBuy } from "../../domain/weekIngredients";

interface PlannedWeekProps {
  week: Week;
  onRefresh: () => Promise<unknown>;
}

export function PlannedWeek({ week, onRefresh }: PlannedWeekProps): ReactNode {
  const today = useToday();
  const addToList = useAddWeekToList(week);
  const [selectedDate, setSelectedDate] = useState(today);
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  usePrefetchRecipes(week);
  const date = week.dates.includes(selectedDate) ? selectedDate : today;
  const days = week.dates.map((day) => ({
    date: day,
    note: week.unsuitableMeals.some((meal) => meal.date === day) ? "has a warning" : undefined,
  }));

  const header = (
    <>
      <TitleBar
        title="My week"
        actions={
          <IconButton
            icon="ellipsis-horizontal"
            label="Week options"
            variant="header"
            onPress={() => setAreOptionsOpen(true)}
          />
        }
      />
      <DayStrip days={days} selectedDate={date} onSelect={setSelectedDate} />
    </>
  );
  const footer = (
    <>
      <ErrorBanner error={addToList.error} />
      <Button
        label="Add this week to my list"
        icon="bag-handle-outline"
        isDisabled={listMealsToBuy(week).length === 0}
        isBusy={addToList.isPending}
        onPress={addToList.mutate}
      />
    </>
  );

  return (
    <ScrollScreen header={header} footer={footer} onRefresh={onRefresh}>
      <ConnectionBanner />
      <WeekNotices week={week} />
      <PlantCountCard
        plantCount={countSpecies(listMealPlants(week.catalog, week.meals))}
        description={
          week.catalog.guide.hasReport
            ? "Planned around your food guide, diet and allergies."
            : "Planned around your diet and allergies."
        }
      />
      <SectionHeading title={date === today ? "Today" : formatDayAndDate(date)} />
      <DayMeals week={week} date={date} />
      <NewPlants week={week} date={date} />
      {areOptionsOpen && <WeekOptionsSheet week={week} onClose={() => setAreOptionsOpen(false)} />}
    </ScrollScreen>
  );
}
