import { router } from "expo-router";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { FoodIllustration } from "@/features/foods/ui/components/FoodIllustration";
import { FoodScoreBadge } from "@/features/foods/ui/components/FoodScoreBadge";
import { FoodWarningBadges } from "@/features/foods/ui/components/FoodWarningBadges";
import { IconButton } from "@/shared/ui/IconButton";
import { Text } from "@/shared/ui/Text";
import { useIsNarrow } from "@/shared/ui/useIsNarrow";

import type { ListedFoods } from "../../application/useListedFoods";
import type { FoodEntry } from "../../domain/foodEntries";

interface FoodRowProps {
  entry: FoodEntry;
  listedFoods: ListedFoods;
}

export function FoodRow({ entry, listedFoods }: FoodRowProps): ReactNode {
  const { food, name, category, ingredient, group, warnings } = entry;
  const isNarrow = useIsNarrow();
  const isListed = listedFoods.isListed(food);
  const scoreBadge = (
    <FoodScoreBadge score={food.score} group={group} hasWarning={warnings.length > 0} />
  );
  return (
    <View className="flex-row items-center gap-2.5">
      <Pressable
        role="button"
        onPress={() => router.push({ pathname: "/food/[id]", params: { id: food.foodId } })}
        className="flex-1 flex-row items-center gap-3 py-2.5 active:opacity-60"
      >
        <FoodIllustration ingredient={ingredient} category={category} />
        <View className="flex-1 items-start">
          <Text variant="subheading">{name}</Text>
          <Text variant="caption" color="textMuted">
            {category}
          </Text>
          {isNarrow && <View className="mt-1">{scoreBadge}</View>}
          <FoodWarningBadges warnings={warnings} />
        </View>
        {!isNarrow && scoreBadge}
      </Pressable>
      <IconButton
        icon={isListed ? "checkmark" : "add"}
        label={isListed ? `Remove ${name} from list` : `Add ${name} to list`}
        variant={isListed ? "primary" : "secondary"}
        onPress={() => listedFoods.toggleFood(food)}
      />
    </View>
  );
}
