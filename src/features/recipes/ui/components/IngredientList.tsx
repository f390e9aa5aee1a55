import { Fragment, type ReactNode } from "react";
import { View } from "react-native";

import { listFoodWarnings } from "@/features/foods/domain/labels";
import type { DietType } from "@/features/foods/domain/types";
import { FoodWarningBadges } from "@/features/foods/ui/components/FoodWarningBadges";
import { formatAmount } from "@/shared/format/amounts";
import { capitalize } from "@/shared/format/text";
import { Divider } from "@/shared/ui/Card";
import { Text } from "@/shared/ui/Text";

import { IngredientFlag } from "./IngredientFlag";
import { SubstituteControls } from "./SubstituteControls";
import type { IngredientLine } from "../../domain/ingredientLines";

interface IngredientListProps {
  lines: IngredientLine[];
  dietType: DietType | null;
  onChooseSubstitute: (ingredientName: string, substituteName: string | null) => void;
}

function IngredientRow({
  line,
  dietType,
  onChooseSubstitute,
}: Omit<IngredientListProps, "lines"> & { line: IngredientLine }): ReactNode {
  const { ingredient, originalIngredient, assessment } = line;
  return (
    <View className="flex-row gap-3 py-3">
      <IngredientFlag assessment={assessment} />
      <View className="flex-1 pt-0.5">
        <View className="flex-row items-baseline gap-3">
          <Text variant="subheading" weight="regular" className="flex-1">
            {capitalize(ingredient.name)}
            {ingredient.preparation && <Text color="textMuted">, {ingredient.preparation}</Text>}
          </Text>
          <Text color="textMuted" className="max-w-[45%] text-right">
            {formatAmount(ingredient)}
          </Text>
        </View>
        <FoodWarningBadges warnings={listFoodWarnings(assessment, dietType)} />
        <SubstituteControls
          line={line}
          onChoose={(substituteName) => onChooseSubstitute(originalIngredient.name, substituteName)}
        />
      </View>
    </View>
  );
}

export function IngredientList({ lines, ...rowProps }: IngredientListProps): ReactNode {
  return (
    <View>
      {lines.map((line, index) => {
        const { group } = line.ingredient;
        const startsGroup = group !== null && group !== lines[index - 1]?.ingredient.group;
        return (
          <Fragment key={index}>
            {startsGroup ? (
              <Text variant="subheading" weight="semibold" role="heading" className="mt-3">
                {group}
              </Text>
            ) : (
              <Divider />
            )}
            <IngredientRow line={line} {...rowProps} />
          </Fragment>
        );
      })}
    </View>
  );
}
