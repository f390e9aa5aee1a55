import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { FoodScoreBadge } from "@/features/foods/ui/components/FoodScoreBadge";
import type { RankedCatalog } from "@/features/recipes/domain/rankedCatalog";
import { formatDuration } from "@/features/recipes/domain/recipeText";
import { listRecipeWarnings } from "@/features/recipes/domain/recipeWarnings";
import { RecipeImage } from "@/features/recipes/ui/components/RecipeImage";
import { RecipeWarningBadges } from "@/features/recipes/ui/components/RecipeWarnings";
import { capitalize } from "@/shared/format/text";
import { Badge } from "@/shared/ui/Badge";
import { Text } from "@/shared/ui/Text";
import { useIsNarrow } from "@/shared/ui/useIsNarrow";

import type { PlannedMeal } from "../../domain/plannedMeal";
import { findRecipe, getMealTitle } from "../../domain/week";

interface MealRowProps {
  meal: PlannedMeal;
  catalog: RankedCatalog;
  onPress: () => void;
  /** A control of its own, beside the pressable part. */
  trailing: ReactNode;
}

export function MealRow({ meal, catalog, onPress, trailing }: MealRowProps): ReactNode {
  const isNarrow = useIsNarrow();
  const rankedRecipe = findRecipe(catalog, meal);
  const score = rankedRecipe?.assessment.score ?? null;
  const totalMinutes = rankedRecipe?.recipe.totalMinutes;
  const warnings = rankedRecipe
    ? listRecipeWarnings(rankedRecipe.assessment, catalog.guide.restrictions.dietType)
    : [];
  const scoreBadge = score !== null && warnings.length === 0 && <FoodScoreBadge score={score} />;
  return (
    <View className="-mr-2 flex-row items-center">
      <Pressable
        role="button"
        onPress={() => onPress()}
        className="flex-1 flex-row items-center gap-3 py-3 active:opacity-60"
      >
        {rankedRecipe && (
          <RecipeImage imageUrl={rankedRecipe.recipe.imageUrl} className="h-14 w-14 rounded-tile" />
        )}
        <View className="flex-1 gap-0.5">
          <Text variant="caption" color="textMuted">
            {capitalize(meal.mealType)}
            {totalMinutes ? ` · ${formatDuration(totalMinutes)}` : ""}
          </Text>
          <Text weight="medium">{getMealTitle(catalog, meal)}</Text>
          {isNarrow && <View className="flex-row">{scoreBadge}</View>}
          <RecipeWarningBadges warnings={warnings} />
          {!rankedRecipe && (
            <Badge
              label="Not checked. Pull down to refresh."
              tone="moderate"
              className="self-start"
            />
          )}
        </View>
        {!isNarrow && scoreBadge}
      </Pressable>
      {trailing}
    </View>
  );
}
