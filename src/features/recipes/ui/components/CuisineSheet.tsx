import { type ReactNode, useMemo, useState } from "react";
import { View } from "react-native";

import { formatCount } from "@/shared/format/text";
import { Chip } from "@/shared/ui/Chip";
import { SearchField } from "@/shared/ui/SearchField";
import { Sheet } from "@/shared/ui/Sheet";
import { Text } from "@/shared/ui/Text";

import type { RecipeResults } from "../../application/useRecipeResults";
import { countCuisines, filterRecipes } from "../../domain/recipeFilter";

interface CuisineSheetProps {
  results: RecipeResults;
  onSelect: (cuisine: string | null) => void;
  onClose: () => void;
}

/** Offers the cuisines that have a recipe under the other filters. */
export function CuisineSheet({
  results: { catalog, filter },
  onSelect,
  onClose,
}: CuisineSheetProps): ReactNode {
  const [searchText, setSearchText] = useState("");
  const cuisines = useMemo(
    () => countCuisines(filterRecipes(catalog, { ...filter, cuisine: null }).listedRecipes),
    [catalog, filter],
  );
  const matches = cuisines.filter(({ cuisine }) =>
    cuisine.toLowerCase().includes(searchText.trim().toLowerCase()),
  );
  return (
    <Sheet title="Cuisine" onClose={onClose}>
      <SearchField label="Find a cuisine" value={searchText} onChangeText={setSearchText} />
      <View role="radiogroup" aria-label="Cuisine" className="flex-row flex-wrap gap-2">
        <Chip
          role="radio"
          label="All cuisines"
          isSelected={filter.cuisine === null}
          onPress={() => onSelect(null)}
        />
        {matches.map(({ cuisine, recipeCount }) => (
          <Chip
            key={cuisine}
            role="radio"
            label={`${cuisine} · ${recipeCount}`}
            accessibilityLabel={`${cuisine}, ${formatCount(recipeCount, "recipe")}`}
            isSelected={cuisine === filter.cuisine}
            onPress={() => onSelect(cuisine)}
          />
        ))}
      </View>
      {matches.length === 0 && (
        <Text color="textMuted">No cuisine matches among the recipes listed.</Text>
      )}
    </Sheet>
  );
}
