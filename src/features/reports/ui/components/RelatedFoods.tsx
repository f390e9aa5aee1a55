import { router } from "expo-router";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { FoodIllustration } from "@/features/foods/ui/components/FoodIllustration";
import { Text } from "@/shared/ui/Text";
import { useTextRelativeWidth } from "@/shared/ui/useTextRelativeWidth";

import { TitledCard } from "./TitledCard";
import { useNewestFoodGuide } from "../../application/useNewestFoodGuide";
import { selectRelatedFoods } from "../../domain/leadingFoods";
import type { ScoreKey } from "../../domain/report";

const FOOD_COUNT = 4;
const MIN_WIDTH_FOR_ONE_ROW = 360;

/** Shows nothing until the food guide has loaded, or if no food fits the score. */
export function RelatedFoods({ scoreKey }: { scoreKey: ScoreKey }): ReactNode {
  const guide = useNewestFoodGuide().data;
  const widthClass = useTextRelativeWidth() < MIN_WIDTH_FOR_ONE_ROW ? "w-1/2" : "w-1/4";
  if (!guide) return null;
  const foods = selectRelatedFoods(guide, scoreKey, FOOD_COUNT);
  if (foods.length === 0) return null;
  return (
    <TitledCard title="From your Eat often list">
      <View className="flex-row flex-wrap gap-y-3">
        {foods.map(({ foodId, name, category }) => (
          <Pressable
            key={foodId}
            role="button"
            onPress={() => router.push({ pathname: "/food/[id]", params: { id: foodId } })}
            className={`items-center gap-1.5 px-0.5 active:opacity-60 ${widthClass}`}
          >
            <FoodIllustration
              ingredient={guide.findIngredient(name)}
              category={category}
              size={56}
            />
            <Text variant="caption" className="text-center">
              {name}
            </Text>
          </Pressable>
        ))}
      </View>
    </TitledCard>
  );
}
