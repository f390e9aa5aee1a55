import type { ReactNode } from "react";
import { View } from "react-native";

import { formatCount } from "@/shared/format/text";
import { Text } from "@/shared/ui/Text";

import type { RecipeResults } from "../../application/useRecipeResults";
import { formatHiddenCauses } from "../../domain/recipeWarnings";

interface ResultSummaryProps {
  results: RecipeResults;
  isSearching: boolean;
}

export function ResultSummary({ results, isSearching }: ResultSummaryProps): ReactNode {
  const { catalog, filter, listedRecipes, hiddenCount, hiddenCountsByCause, suitableCount } =
    results;
  const { hasReport } = catalog.guide;
  const listedHiddenCount = filter.isShowingAll ? hiddenCount : 0;
  const uncheckedCount = listedRecipes.length - listedHiddenCount - suitableCount;
  const suitableText =
    suitableCount === 0 ? "None suit you" : formatCount(suitableCount, "suits you", "suit you");
  const countText = hasReport ? suitableText : formatCount(listedRecipes.length, "recipe");
  const sortText = filter.searchResult ? "closest titles first" : "highest score first";
  // The first recipe can hold an allergen once the hidden ones are listed.
  const orderText = listedHiddenCount > 0 ? sortText : "best match first";
  const hiddenText = filter.isShowingAll
    ? `${formatCount(hiddenCount, "recipe")} shown with a warning`
    : `${formatCount(hiddenCount, "recipe")} hidden`;
  return (
    <View accessible aria-live="polite" className="gap-0.5">
      <Text color="textMuted">
        <Text weight="medium">{isSearching ? "Searching…" : countText}</Text>
        {hasReport && !isSearching && ` · ${orderText}`}
      </Text>
      {hiddenCount > 0 && (
        <Text variant="caption" color="textMuted">
          {hiddenText} {formatHiddenCauses(hiddenCountsByCause)}
        </Text>
      )}
      {uncheckedCount > 0 && (
        <Text variant="caption" color="textMuted">
          {formatCount(uncheckedCount, "recipe")} could not be checked for your diet and allergies
        </Text>
      )}
    </View>
  );
}
