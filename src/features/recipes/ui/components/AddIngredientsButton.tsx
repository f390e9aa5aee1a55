import { router } from "expo-router";
import type { ReactNode } from "react";

import { useAddToShoppingList } from "@/features/shopping/application/useAddToShoppingList";
import { formatAdditionSummary } from "@/features/shopping/domain/additionSummary";
import { Button } from "@/shared/ui/Button";
import { playSuccessHaptic } from "@/shared/ui/haptics";
import { showToast } from "@/shared/ui/toastStore";
import { useHasLargeText } from "@/shared/ui/useHasLargeText";

import type { IngredientLine } from "../../domain/ingredientLines";

interface AddIngredientsButtonProps {
  recipeId: number;
  lines: IngredientLine[];
}

export function AddIngredientsButton({ recipeId, lines }: AddIngredientsButtonProps): ReactNode {
  const { addIngredients } = useAddToShoppingList();
  const hasLargeText = useHasLargeText();

  function addRecipeIngredients(): void {
    const ingredients = lines.map(({ ingredient }) => ingredient);
    const summary = addIngredients([{ source: `recipe-${recipeId}`, ingredients }]);
    playSuccessHaptic();
    showToast({
      message: formatAdditionSummary(summary),
      action: { label: "View list", onPress: () => router.push("/shopping") },
    });
  }

  return (
    <Button
      label={hasLargeText ? "Add to list" : "Add ingredients to shopping list"}
      icon="bag-outline"
      onPress={addRecipeIngredients}
    />
  );
}
