import type { ReactNode } from "react";
import { View } from "react-native";

import type { DietType } from "@/features/foods/domain/types";
import { Card } from "@/shared/ui/Card";
import { Skeleton, SkeletonBlock } from "@/shared/ui/Skeleton";
import { useHasLargeText } from "@/shared/ui/useHasLargeText";

import { RecipeCard } from "./RecipeCard";
import type { RankedRecipe } from "../../domain/rankedCatalog";

export function useColumnCount(): 1 | 2 {
  return useHasLargeText() ? 1 : 2;
}

function useCellWidthClass(): string {
  return useColumnCount() === 2 ? "w-1/2" : "w-full";
}

interface RecipeGridProps {
  recipes: RankedRecipe[];
  dietType: DietType | null;
}

/** Keyed by index, so that FlashList can recycle the cards of a row. */
export function RecipeCells({ recipes, dietType }: RecipeGridProps): ReactNode {
  const widthClass = useCellWidthClass();
  return (
    <View className="flex-row flex-wrap">
      {recipes.map((rankedRecipe, index) => (
        <View key={index} className={`p-1.5 ${widthClass}`}>
          <RecipeCard rankedRecipe={rankedRecipe} dietType={dietType} />
        </View>
      ))}
    </View>
  );
}

/** For a few recipes inside a scrolling screen. */
export function RecipeGrid(props: RecipeGridProps): ReactNode {
  return (
    <View className="-m-1.5">
      <RecipeCells {...props} />
    </View>
  );
}

export function RecipeGridSkeleton({ count }: { count: number }): ReactNode {
  const widthClass = useCellWidthClass();
  return (
    <Skeleton className="-m-1.5 flex-row flex-wrap">
      {Array.from({ length: count }, (_, index) => (
        <View key={index} className={`p-1.5 ${widthClass}`}>
          <Card hasPadding={false}>
            <SkeletonBlock className="aspect-[4/3] rounded-t-card" />
            <View className="gap-2.5 p-3 pb-5">
              <SkeletonBlock className="h-3.5 rounded-full" />
              <SkeletonBlock className="h-3 w-3/5 rounded-full" />
            </View>
          </Card>
        </View>
      ))}
    </Skeleton>
  );
}
