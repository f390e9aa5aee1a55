import { router } from "expo-router";
import { type ReactNode, useMemo } from "react";

import { useReports } from "@/features/reports/application/reportQueries";
import { ErrorBanner } from "@/shared/ui/Banner";
import { SectionHeading } from "@/shared/ui/SectionHeading";
import { useToday } from "@/shared/useToday";

import { RecipeGrid, RecipeGridSkeleton } from "./RecipeGrid";
import { useRankedCatalog } from "../../application/useRankedCatalog";
import { selectDailySuggestions, SUGGESTION_COUNT } from "../../domain/dailySuggestions";

function SuggestionSection(): ReactNode {
  const { data: catalog, error, refetch } = useRankedCatalog();
  const today = useToday();
  const suggestions = useMemo(
    () => catalog && selectDailySuggestions(catalog, today),
    [catalog, today],
  );
  if (suggestions?.length === 0) return null;
  return (
    <>
      <SectionHeading
        title="Good for you today"
        action={{ label: "All recipes", onPress: () => router.navigate("/recipes") }}
      />
      {catalog && suggestions && (
        <RecipeGrid recipes={suggestions} dietType={catalog.guide.restrictions.dietType} />
      )}
      {!catalog && !error && <RecipeGridSkeleton count={SUGGESTION_COUNT} />}
      <ErrorBanner error={error} onRetry={refetch} />
    </>
  );
}

/** Without a report there are no scores, so it shows nothing and does not load the catalog. */
export function DailySuggestions(): ReactNode {
  return useReports().data?.length ? <SuggestionSection /> : null;
}
