import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Chip } from "@/shared/ui/Chip";
import { Icon } from "@/shared/ui/Icon";

import { CuisineSheet } from "./CuisineSheet";
import type { RecipeCriteria, RecipeResults } from "../../application/useRecipeResults";

interface RecipeFilterBarProps {
  criteria: RecipeCriteria;
  results: RecipeResults | undefined;
  onChange: (changes: Partial<RecipeCriteria>) => void;
}

export function RecipeFilterBar({ criteria, results, onChange }: RecipeFilterBarProps): ReactNode {
  const { cuisine, isFavouritesOnly, isShowingAll } = criteria;
  const [isChoosingCuisine, setIsChoosingCuisine] = useState(false);
  return (
    <View className="flex-row flex-wrap gap-2">
      <Chip
        role="button"
        label={cuisine ?? "Cuisine"}
        accessibilityLabel={cuisine ? `Cuisine: ${cuisine}` : "Cuisine"}
        trailingIcon="chevron-down"
        isSelected={cuisine !== null}
        onPress={() => setIsChoosingCuisine(results !== undefined)}
      />
      <Chip
        label="Favourites"
        accessibilityLabel="Favourites only"
        leading={
          <Icon
            name={isFavouritesOnly ? "heart" : "heart-outline"}
            size={17}
            color={isFavouritesOnly ? "accent" : "text"}
          />
        }
        isSelected={isFavouritesOnly}
        onPress={() => onChange({ isFavouritesOnly: !isFavouritesOnly })}
      />
      <Chip
        label="Show all"
        isSelected={isShowingAll}
        onPress={() => onChange({ isShowingAll: !isShowingAll })}
      />
      {isChoosingCuisine && results && (
        <CuisineSheet
          results={results}
          onSelect={(selectedCuisine) => {
            onChange({ cuisine: selectedCuisine });
            setIsChoosingCuisine(false);
          }}
          onClose={() => setIsChoosingCuisine(false)}
        />
      )}
    </View>
  );
}
