import { type ReactNode, useMemo, useState } from "react";

import type { FoodScore } from "@/features/foods/domain/types";
import { useRankedCatalog } from "@/features/recipes/application/useRankedCatalog";
import { RecipeGrid, RecipeGridSkeleton } from "@/features/recipes/ui/components/RecipeGrid";
import { formatCount } from "@/shared/format/text";
import { ErrorBanner } from "@/shared/ui/Banner";
import { Button } from "@/shared/ui/Button";
import { Text } from "@/shared/ui/Text";

import { findFoodRecipes, type FoodRecipes } from "../../domain/foodRecipes";

const PAGE_SIZE = 8;

function describeRecipes({ suitableRecipes, unsuitableCount }: FoodRecipes): string {
  const totalCount = suitableRecipes.length + unsuitableCount;
  if (totalCount === 0) return "None of our recipes uses it yet.";
  if (suitableRecipes.length === 0) {
    return `It is in ${formatCount(totalCount, "recipe")}, which we don’t suggest for you. To see them, turn on “Show all” in Recipes.`;
  }
  return `It is in ${formatCount(suitableRecipes.length, "recipe that suits", "recipes that suit")} you.`;
}

export function FoodRecipeList({ food }: { food: FoodScore }): ReactNode {
  const { data: catalog, error, refetch } = useRankedCatalog();
  const recipes = useMemo(() => catalog && findFoodRecipes(food, catalog), [catalog, food]);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  if (!catalog || !recipes) {
    return error ? (
      <ErrorBanner error={error} onRetry={refetch} />
    ) : (
      <RecipeGridSkeleton count={2} />
    );
  }
  return (
    <>
      <Text color="textMuted" className="-mt-2">
        {describeRecipes(recipes)}
      </Text>
      <RecipeGrid
        recipes={recipes.suitableRecipes.slice(0, visibleCount)}
        dietType={catalog.guide.restrictions.dietType}
      />
      {visibleCount < recipes.suitableRecipes.length && (
        <Button
          label="Show more recipes"
          variant="secondary"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
