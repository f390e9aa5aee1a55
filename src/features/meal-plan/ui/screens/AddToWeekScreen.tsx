import plateIllustration from "@lobehub/fluent-emoji-3d/assets/1f37d-fe0f.webp";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { listRecipeWarnings } from "@/features/recipes/domain/recipeWarnings";
import { EmptyState } from "@/shared/ui/EmptyState";
import { QueryState } from "@/shared/ui/QueryState";
import { ScrollScreen } from "@/shared/ui/Screen";
import { navigateBack, TitleBar } from "@/shared/ui/TitleBar";

import { useWeek } from "../../application/useWeek";
import { parseServings } from "../../domain/plannedMeal";
import { hasAllergyRisk } from "../../domain/week";
import { AddToWeekForm } from "../components/AddToWeekForm";

export function AddToWeekScreen(): ReactNode {
  const { recipeId, servings } = useLocalSearchParams<{ recipeId?: string; servings?: string }>();
  const weekQuery = useWeek();
  const week = weekQuery.data;
  const rankedRecipe = week?.catalog.recipesById.get(Number(recipeId));
  if (week && rankedRecipe && !hasAllergyRisk(rankedRecipe.assessment)) {
    return (
      <AddToWeekForm
        week={week}
        rankedRecipe={rankedRecipe}
        initialServings={parseServings(servings) ?? week.usualServings}
      />
    );
  }

  const [allergyWarning] = rankedRecipe ? listRecipeWarnings(rankedRecipe.assessment, null) : [];
  return (
    <ScrollScreen header={<TitleBar title="Add to my week" />} onRefresh={weekQuery.refetch}>
      <QueryState query={weekQuery}>
        {() => (
          <EmptyState
            illustration={plateIllustration}
            title="This recipe can’t go in your week"
            message={
              allergyWarning
                ? `${allergyWarning.message}.`
                : "We couldn’t find it. Pull down to refresh, or choose another."
            }
            action={{ label: "Go back", onPress: navigateBack }}
          />
        )}
      </QueryState>
    </ScrollScreen>
  );
}
