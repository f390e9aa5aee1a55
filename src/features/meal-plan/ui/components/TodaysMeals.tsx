import saladIllustration from "@lobehub/fluent-emoji-3d/assets/1f957.webp";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { useRecords } from "@/shared/sync/useRecordCollection";
import { ErrorBanner } from "@/shared/ui/Banner";
import { RowCard } from "@/shared/ui/Card";
import { IllustrationTile } from "@/shared/ui/Illustration";
import { Row } from "@/shared/ui/Row";
import { SectionHeading } from "@/shared/ui/SectionHeading";
import { SkeletonCards } from "@/shared/ui/Skeleton";
import { useToday } from "@/shared/useToday";

import { CookedCheckbox } from "./CookedCheckbox";
import { MealRow } from "./MealRow";
import { useWeek } from "../../application/useWeek";
import { useWeekActions } from "../../application/useWeekActions";
import type { Week } from "../../domain/week";
import { mealCollection } from "../../infrastructure/mealCollection";

function openWeek(): void {
  router.push("/week");
}

function MealChecklist({ week, date }: { week: Week; date: string }): ReactNode {
  const { toggleCooked } = useWeekActions(week);
  return (
    <RowCard>
      {week.meals
        .filter((meal) => meal.date === date)
        .map((meal) => (
          <MealRow
            key={meal.mealType}
            meal={meal}
            catalog={week.catalog}
            onPress={() => router.push(`/recipe/${meal.recipeId}`)}
            trailing={<CookedCheckbox meal={meal} onToggle={toggleCooked} />}
          />
        ))}
    </RowCard>
  );
}

function MealSection({ date }: { date: string }): ReactNode {
  const { data: week, error, refetch } = useWeek();
  return (
    <>
      <SectionHeading title="Today’s meals" action={{ label: "My week", onPress: openWeek }} />
      {week && <MealChecklist week={week} date={date} />}
      {!week && !error && <SkeletonCards count={1} />}
      <ErrorBanner error={error} onRetry={refetch} />
    </>
  );
}

/** For Home. It loads the catalog only on a day that has meals. */
export function TodaysMeals(): ReactNode {
  const { data: meals, error } = useRecords(mealCollection);
  const today = useToday();
  if (!meals && !error) return <SkeletonCards count={1} />;
  if (meals?.some((meal) => meal.date === today)) return <MealSection date={today} />;
  const hasLaterMeals = meals?.some((meal) => meal.date > today);
  return (
    <RowCard>
      <Row
        title="My week"
        subtitle={hasLaterMeals ? "Nothing is planned for today" : "Plan seven days of meals"}
        leading={<IllustrationTile source={saladIllustration} />}
        onPress={openWeek}
      />
    </RowCard>
  );
}
