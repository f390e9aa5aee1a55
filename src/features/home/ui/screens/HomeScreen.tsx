import { useQueryClient } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { JournalTiles } from "@/features/journal/ui/components/JournalTiles";
import { useKits } from "@/features/kits/application/kitQueries";
import { TodaysMeals } from "@/features/meal-plan/ui/components/TodaysMeals";
import { DailySuggestions } from "@/features/recipes/ui/components/DailySuggestions";
import { ConnectionBanner } from "@/shared/sync/ConnectionBanner";
import { ErrorState } from "@/shared/ui/EmptyState";
import { ScrollScreen } from "@/shared/ui/Screen";
import { SkeletonCards } from "@/shared/ui/Skeleton";

import { HomeHeader } from "../components/HomeHeader";
import { HowItWorks } from "../components/HowItWorks";
import { KitOverview } from "../components/KitOverview";

export function HomeScreen(): ReactNode {
  const queryClient = useQueryClient();
  const kits = useKits();
  const refresh = (): Promise<void> => queryClient.refetchQueries({ type: "active" });

  if (kits.isLoadingError) {
    return (
      <ScrollScreen header={<HomeHeader />} onRefresh={refresh}>
        <ErrorState error={kits.error} onRetry={refresh} />
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen
      header={<HomeHeader />}
      hero={<KitOverview kits={kits.data} />}
      onRefresh={refresh}
    >
      <ConnectionBanner />
      {kits.isPending && <SkeletonCards count={2} />}
      {kits.data?.length ? (
        <>
          <JournalTiles />
          <TodaysMeals />
        </>
      ) : null}
      {kits.data?.every((kit) => kit.reportId === null) && <HowItWorks />}
      <DailySuggestions />
    </ScrollScreen>
  );
}
