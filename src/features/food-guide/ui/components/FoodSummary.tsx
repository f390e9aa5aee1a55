import type { ReactNode } from "react";
import { View } from "react-native";

import {
  ALLERGEN_LABELS,
  FOOD_GROUP_LABELS,
  formatFoodScore,
  type FoodWarning,
} from "@/features/foods/domain/labels";
import type { FoodGroup } from "@/features/foods/domain/types";
import { FoodIllustration } from "@/features/foods/ui/components/FoodIllustration";
import { getScoreStyle } from "@/features/foods/ui/components/FoodScoreBadge";
import { FOOD_WARNING_STYLES } from "@/features/foods/ui/components/FoodWarningBadges";
import { capitalize, formatList } from "@/shared/format/text";
import { Badge } from "@/shared/ui/Badge";
import { Banner } from "@/shared/ui/Banner";
import { Card, Divider } from "@/shared/ui/Card";
import { Ring } from "@/shared/ui/Ring";
import { Text } from "@/shared/ui/Text";
import { useIsNarrow } from "@/shared/ui/useIsNarrow";

import type { FoodEntry } from "../../domain/foodEntries";

const GROUP_MEANINGS: Record<FoodGroup, string> = {
  eat: "The lab rates it a good match for your gut bacteria.",
  moderate: "The lab rates it a fair match for your gut bacteria.",
  avoid: "The lab rates it a poor match for your gut bacteria. This is not an allergy test.",
};
const WARNING_ADVICE: Record<FoodWarning["kind"], string> = {
  allergy: "You told us you can’t eat that, so it is listed under Avoid whatever its score.",
  unchecked: "We don’t know what goes into it, so read the label.",
  diet: "We never suggest foods outside your diet.",
};

function describeAllergens({ allergens, isUnrecognized }: FoodEntry["assessment"]): string {
  if (allergens.length === 0)
    return isUnrecognized ? "Not known." : "Usually has none of the major allergens.";
  const names = allergens.map((allergen) => ALLERGEN_LABELS[allergen].toLowerCase());
  return `${capitalize(formatList(names))}${isUnrecognized ? ", and perhaps others" : ""}.`;
}

export function FoodSummary({ entry }: { entry: FoodEntry }): ReactNode {
  const { food, category, ingredient, assessment, group, warnings } = entry;
  const score = formatFoodScore(food.score);
  const isNarrow = useIsNarrow();
  const hasAllergyConflict = assessment.allergyConflicts.length > 0;
  const scoreStyle = getScoreStyle(group, warnings.length > 0);
  return (
    <>
      {warnings.map(({ kind, label }) => (
        <Banner
          key={kind}
          message={`${label}. ${WARNING_ADVICE[kind]}`}
          {...FOOD_WARNING_STYLES[kind]}
        />
      ))}
      <Card className="gap-3">
        <View className="flex-row items-center gap-3">
          {!isNarrow && <FoodIllustration ingredient={ingredient} category={category} size={72} />}
          <View className="flex-1 items-start gap-1.5">
            <Badge label={FOOD_GROUP_LABELS[group]} {...scoreStyle} />
            <Text color="textMuted">{category}</Text>
          </View>
          <Ring
            fraction={food.score / 10}
            value={score}
            caption="of 10"
            label={`Score ${score} out of 10`}
            tone={scoreStyle.tone}
          />
        </View>
        {!hasAllergyConflict && <Text>{GROUP_MEANINGS[group]}</Text>}
        <Divider />
        <View>
          <Text weight="medium">Allergens</Text>
          <Text color="textMuted">{`${describeAllergens(assessment)} Products vary, so check the label.`}</Text>
        </View>
      </Card>
    </>
  );
}
