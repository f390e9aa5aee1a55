import { router } from "expo-router";
import type { ReactNode } from "react";

import { useAddToShoppingList } from "@/features/shopping/application/useAddToShoppingList";
import { formatCount } from "@/shared/format/text";
import { Button } from "@/shared/ui/Button";
import { playSuccessHaptic } from "@/shared/ui/haptics";
import { showToast } from "@/shared/ui/toastStore";

import type { IngredientLine } from "../../domain/ingredientLines";

interface AddIngredientsButtonProps {
  recipeId: number;
  lines: IngredientLine[];
}

export function AddIngredientsButton({ recipeId, lines }: AddIngredientsButtonProps): ReactNode {
  const { addIngredients } = useAddToShoppingList();

  function addRecipeIngredients(): void {
    const ingredients = lines.map(({ ingredient }) => ingredient);
    const itemCount = addIngredients([{ source: `recipe-${recipeId}`, ingredients }]);
    playSuccessHaptic();
    showToast({
      message: `${formatCount(itemCount, "item")} on your list`,
      action: { label: "View list", onPress: () => router.push("/shopping") },
    });
  }

  return (
    <Button
      label="Add ingredients to shopping list"
      icon="bag-outline"
      onPress={addRecipeIngredients}
    />
  );
}
