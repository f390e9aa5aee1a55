import heartIllustration from "@lobehub/fluent-emoji-3d/assets/1f49a.webp";
import magnifierIllustration from "@lobehub/fluent-emoji-3d/assets/1f50d.webp";
import potIllustration from "@lobehub/fluent-emoji-3d/assets/1f958.webp";
import type { ReactNode } from "react";

import { formatCount } from "@/shared/format/text";
import { EmptyState } from "@/shared/ui/EmptyState";

import type { RecipeCriteria, RecipeResults } from "../../application/useRecipeResults";
import { filterRecipes } from "../../domain/recipeFilter";
import { formatHiddenCauses } from "../../domain/recipeWarnings";

interface NoRecipesStateProps {
  results: RecipeResults;
  onChange: (changes: Partial<RecipeCriteria>) => void;
  onRefresh: () => void;
}

/** Says which filter emptied the list, and offers to lift it. */
export function NoRecipesState({
  results: { catalog, filter, hiddenCount, hiddenCountsByCause },
  onChange,
  onRefresh,
}: NoRecipesStateProps): ReactNode {
  if (hiddenCount > 0) {
    return (
      <EmptyState
        illustration={potIllustration}
        title={`${formatCount(hiddenCount, "recipe is", "recipes are")} hidden`}
        message={`We hid every match ${formatHiddenCauses(hiddenCountsByCause)}.`}
        action={{ label: "Show hidden recipes", onPress: () => onChange({ isShowingAll: true }) }}
      />
    );
  }

  if (filter.favouriteIds?.size === 0) {
    return (
      <EmptyState
        illustration={heartIllustration}
        title="No favourites yet"
        message="Tap the heart on a recipe to keep it here, even offline."
        action={{ label: "Browse recipes", onPress: () => onChange({ isFavouritesOnly: false }) }}
      />
    );
  }

  const searchOnlyFilter = { ...filter, cuisine: null, favouriteIds: null, isShowingAll: true };
  const matchCount = filterRecipes(catalog, searchOnlyFilter).listedRecipes.length;
  if (matchCount > 0) {
    return (
      <EmptyState
        illustration={magnifierIllustration}
        title="Nothing with these filters"
        message={`Your filters hide ${formatCount(matchCount, "recipe")}.`}
        action={{
          label: "Clear filters",
          onPress: () => onChange({ cuisine: null, isFavouritesOnly: false }),
        }}
      />
    );
  }

  if (filter.searchResult) {
    return (
      <EmptyState
        illustration={magnifierIllustration}
        title="No recipes found"
        message="Try fewer words, or the name of an ingredient."
        action={{ label: "Clear search", onPress: () => onChange({ searchText: "" }) }}
      />
    );
  }

  return (
    <EmptyState
      illustration={potIllustration}
      title="No recipes yet"
      message="Recipes will appear here once they are published."
      action={{ label: "Check again", onPress: onRefresh }}
    />
  );
}

export function SearchUnavailableState({ onClear }: { onClear: () => void }): ReactNode {
  return (
    <EmptyState
      illustration={magnifierIllustration}
      title="Search needs a connection"
      message="You can still browse recipes and open your favourites."
      action={{ label: "Clear search", onPress: onClear }}
    />
  );
}
