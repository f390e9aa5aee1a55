import type { ReactNode } from "react";

import { ErrorState } from "@/shared/ui/EmptyState";
import { ScrollScreen } from "@/shared/ui/Screen";
import { SkeletonCards } from "@/shared/ui/Skeleton";
import { TitleBar } from "@/shared/ui/TitleBar";

import { useWeek } from "../../application/useWeek";
import { EmptyWeek } from "../components/EmptyWeek";
import { PlannedWeek } from "../components/PlannedWeek";

export function MyWeekScreen(): ReactNode {
  const { data: week, error, refetch } = useWeek();
  if (!week) {
    return (
      <ScrollScreen header={<TitleBar title="My week" />}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonCards />}
      </ScrollScreen>
    );
  }
  return week.meals.length === 0 ? (
    <EmptyWeek week={week} onRefresh={refetch} />
  ) : (
    <PlannedWeek week={week} onRefresh={refetch} />
  );
}
