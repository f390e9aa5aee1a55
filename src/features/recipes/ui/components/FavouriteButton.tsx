import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Icon } from "@/shared/ui/Icon";
import { playSelectionHaptic } from "@/shared/ui/haptics";

import { useFavouriteIds, useSetFavourite } from "../../application/favouriteQueries";
import type { RecipeSummary } from "../../domain/recipe";

interface FavouriteButtonProps {
  recipe: RecipeSummary;
  /** Draws a smaller disc in the same touch target. */
  isCompact?: boolean;
}

export function FavouriteButton({ recipe, isCompact = false }: FavouriteButtonProps): ReactNode {
  const isFavourite = useFavouriteIds().has(recipe.id);
  const setFavourite = useSetFavourite();
  return (
    <Pressable
      role="checkbox"
      aria-label={`Favourite ${recipe.title}`}
      aria-checked={isFavourite}
      onPress={() => {
        playSelectionHaptic();
        setFavourite(recipe.id, !isFavourite);
      }}
      className="h-11 w-11 items-center justify-center active:opacity-60"
    >
      <View
        className={`items-center justify-center rounded-full bg-surface ${isCompact ? "h-8 w-8" : "h-11 w-11"}`}
      >
        <Icon
          name={isFavourite ? "heart" : "heart-outline"}
          size={isCompact ? 18 : 22}
          color={isFavourite ? "lowGraphic" : "text"}
        />
      </View>
    </Pressable>
  );
}
