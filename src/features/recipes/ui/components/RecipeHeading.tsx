import type { ReactNode } from "react";
import { View } from "react-native";

import { formatFoodScore } from "@/features/foods/domain/labels";
import { getScoreStyle } from "@/features/foods/ui/components/FoodScoreBadge";
import { capitalize, formatCount } from "@/shared/format/text";
import { Ring } from "@/shared/ui/Ring";
import { Text } from "@/shared/ui/Text";
import { useIsNarrow } from "@/shared/ui/useIsNarrow";

import type { RecipeDetail } from "../../domain/recipe";
import {
  getRecipeGroup,
  listIngredientAssessments,
  type RecipeAssessment,
} from "../../domain/recipeAssessment";
import { formatCuisineAndDuration } from "../../domain/recipeText";

const MAX_SCORE = 10;
const MAX_TITLE_LENGTH_BESIDE_RING = 30;

interface RecipeHeadingProps {
  recipe: RecipeDetail;
  /** The number that the user chose, or null if the recipe states no servings. */
  servings: number | null;
  assessment: RecipeAssessment;
  hasReport: boolean;
}

function formatCoverage(assessment: RecipeAssessment): string {
  const ingredientAssessments = listIngredientAssessments(assessment);
  const scoredCount = ingredientAssessments.filter(({ foods }) => foods.length > 0).length;
  if (scoredCount === 0) return "No score: your report has none of these ingredients";
  return `Score covers ${scoredCount} of ${formatCount(ingredientAssessments.length, "ingredient")}`;
}

export function RecipeHeading({
  recipe,
  servings,
  assessment,
  hasReport,
}: RecipeHeadingProps): ReactNode {
  const { score, hasAllergyConflict, isSuitable } = assessment;
  const facts = [formatCuisineAndDuration(recipe), servings && `serves ${servings}`]
    .filter(Boolean)
    .join(" · ");
  // A title squeezed beside the ring would push the allergy warning off the first screen.
  const isTitleAbove = useIsNarrow() || recipe.title.length > MAX_TITLE_LENGTH_BESIDE_RING;
  const title = (
    <Text variant="title" role="heading">
      {recipe.title}
    </Text>
  );
  return (
    <View className="gap-1">
      {isTitleAbove && title}
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          {!isTitleAbove && title}
          {facts ? <Text color="textMuted">{capitalize(facts)}</Text> : null}
          {hasReport && (
            <Text variant="caption" color="textMuted">
              {formatCoverage(assessment)}
            </Text>
          )}
        </View>
        {score !== null && (
          <Ring
            size={64}
            fraction={score / MAX_SCORE}
            value={formatFoodScore(score)}
            label={`Recipe score ${formatFoodScore(score)} out of ${MAX_SCORE}`}
            tone={getScoreStyle(getRecipeGroup(score, hasAllergyConflict), !isSuitable).tone}
          />
        )}
      </View>
    </View>
  );
}
