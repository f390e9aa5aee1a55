import type { ReactNode } from "react";
import { View } from "react-native";

import { formatList } from "@/shared/format/text";
import { Banner } from "@/shared/ui/Banner";
import { Text } from "@/shared/ui/Text";

import type { IngredientLine } from "../../domain/ingredientLines";

interface StepListProps {
  steps: string[];
  lines: IngredientLine[];
  isScaled: boolean;
}

/** The steps are shown as written, with a note of what the user has changed. */
export function StepList({ steps, lines, isScaled }: StepListProps): ReactNode {
  if (steps.length === 0) return <Text color="textMuted">This recipe came without steps.</Text>;

  const swaps = lines
    .filter(({ isSubstituted }) => isSubstituted)
    .map((line) => `${line.ingredient.name} in place of ${line.originalIngredient.name}`);
  return (
    <View className="gap-4 pb-2 pt-1">
      {swaps.length > 0 && (
        <Banner icon="swap-horizontal" message={`Use ${formatList([...new Set(swaps)])}.`} />
      )}
      {isScaled && <Banner message="Amounts and times in the steps are for the original recipe." />}
      {steps.map((step, index) => (
        <View key={index} accessible className="flex-row items-start gap-3">
          <View className="min-h-7 min-w-7 items-center justify-center rounded-full bg-accent-surface px-1">
            <Text weight="semibold" color="accent">
              {index + 1}
            </Text>
          </View>
          <Text variant="subheading" weight="regular" className="flex-1 pt-0.5">
            {step}
          </Text>
        </View>
      ))}
    </View>
  );
}
