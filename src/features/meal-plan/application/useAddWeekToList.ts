import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { subDays } from "date-fns";
import { router } from "expo-router";
import { useEffect } from "react";

import { buildRecipeQuery } from "@/features/recipes/application/recipeQueries";
import { useAddToShoppingList } from "@/features/shopping/application/useAddToShoppingList";
import { formatAdditionSummary } from "@/features/shopping/domain/additionSummary";
import { useAccountScope } from "@/shared/account/accountScope";
import { formatCount } from "@/shared/format/text";
import { playSuccessHaptic } from "@/shared/ui/haptics";
import { showToast } from "@/shared/ui/toastStore";

import type { Week } from "../domain/week";
import { buildWeekSource, listMealsToBuy } from "../domain/weekIngredients";

// A tick on an older item is from the previous week's shopping.
const KEEP_TICKS_DAYS = 5;

/** Fetches each planned recipe ahead, so that it opens and goes on the list offline too. */
export function usePrefetchRecipes({ meals }: Week): void {
  const { api, queryClient } = useAccountScope();
  useEffect(() => {
    for (const { recipeId } of meals) {
      void queryClient.prefetchQuery({ ...buildRecipeQuery(api, recipeId), staleTime: Infinity });
    }
  }, [api, queryClient, meals]);
}

export function useAddWeekToList(week: Week): UseMutationResult<void, Error, void> {
  const { api, queryClient } = useAccountScope();
  const { addIngredients } = useAddToShoppingList();
  return useMutation({
    async mutationFn() {
      const meals = listMealsToBuy(week);
      const portions = await Promise.all(
        meals.map(async ({ recipeId, servings }) => ({
          recipe: await queryClient.ensureQueryData(buildRecipeQuery(api, recipeId)),
          servings,
        })),
      );
      const summary = addIngredients(
        [buildWeekSource(portions)],
        subDays(new Date(), KEEP_TICKS_DAYS),
      );
      const skippedCount = week.meals.filter((meal) => !meal.cooked).length - meals.length;
      const skippedNote =
        skippedCount > 0 ? `. ${formatCount(skippedCount, "meal")} with a warning left out.` : "";
      playSuccessHaptic();
      showToast({
        message: `${formatAdditionSummary(summary)}${skippedNote}`,
        action: { label: "View list", onPress: () => router.push("/shopping") },
      });
    },
  });
}
