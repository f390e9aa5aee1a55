import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { View } from "react-native";

import type { DietType } from "@/features/foods/domain/types";
import { FoodScoreBadge } from "@/features/foods/ui/components/FoodScoreBadge";
import { Card } from "@/shared/ui/Card";
import { Text } from "@/shared/ui/Text";

import { FavouriteButton } from "./FavouriteButton";
import { RecipeImage } from "./RecipeImage";
import { RecipeWarningBadges } from "./RecipeWarnings";
import type { RankedRecipe } from "../../domain/rankedCatalog";
import { getRecipeGroup } from "../../domain/recipeAssessment";
import { formatCuisineAndDuration } from "../../domain/recipeText";
import { listRecipeWarnings } from "../../domain/recipeWarnings";

// Enough for every starter title on a small phone. Only an imported title can be longer.
const MAX_TITLE_LINE_COUNT = 6;

interface RecipeCardProps {
  rankedRecipe: RankedRecipe;
  dietType: DietType | null;
}

/** Grows to the height of its grid row. */
export const RecipeCard = memo(function RecipeCard({
  rankedRecipe: { recipe, assessment },
  dietType,
}: RecipeCardProps): ReactNode {
  return (
    <View className="grow">
      <Card hasPadding={false} className="grow" onPress={() => router.push(`/recipe/${recipe.id}`)}>
        <RecipeImage imageUrl={recipe.imageUrl} className="aspect-[4/3] rounded-t-card" />
        <View className="grow gap-1 px-2.5 pb-3.5 pt-2.5">
          <Text weight="medium" numberOfLines={MAX_TITLE_LINE_COUNT}>
            {recipe.title}
          </Text>
          <RecipeWarningBadges warnings={listRecipeWarnings(assessment, dietType)} />
          <Text variant="caption" color="textMuted" className="mt-auto">
            {formatCuisineAndDuration(recipe)}
          </Text>
        </View>
        {assessment.score !== null && (
          <View className="absolute left-2.5 top-2.5">
            <FoodScoreBadge
              score={assessment.score}
              group={getRecipeGroup(assessment.score, assessment.hasAllergyConflict)}
              hasWarning={!assessment.isSuitable}
            />
          </View>
        )}
      </Card>
      <View className="absolute right-0.5 top-0.5">
        <FavouriteButton recipe={recipe} isCompact />
      </View>
    </View>
  );
});
