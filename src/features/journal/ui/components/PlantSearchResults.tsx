import magnifierIllustration from "@lobehub/fluent-emoji-3d/assets/1f50d.webp";
import { type ReactNode, useMemo } from "react";

import type { FoodGuide } from "@/features/foods/domain/foodGuide";
import { createFoodSearch } from "@/features/foods/domain/foodSearch";
import { EmptyState } from "@/shared/ui/EmptyState";

import { PlantChipSection } from "./PlantChips";
import type { PlantPicker } from "../../application/usePlantPicker";
import { selectPlants, selectSuitablePlants } from "../../domain/plantSuggestions";

interface PlantSearchResultsProps {
  query: string;
  guide: FoodGuide;
  picker: PlantPicker;
}

export function PlantSearchResults({ query, guide, picker }: PlantSearchResultsProps): ReactNode {
  const searchFoods = useMemo(() => createFoodSearch(guide.ingredients), [guide]);
  const matches = searchFoods(query);
  const plants = selectSuitablePlants(matches, guide);
  if (plants.length > 0) {
    return (
      <PlantChipSection section={{ title: "Matches", plants }} guide={guide} picker={picker} />
    );
  }
  return (
    <EmptyState
      illustration={magnifierIllustration}
      title="No plants to show"
      message={
        selectPlants(matches).length > 0
          ? "The matches are hidden because of your allergies or diet."
          : "Try one food at a time. Vegetables, fruit, beans, whole grains, nuts, seeds, herbs and spices all count."
      }
    />
  );
}
