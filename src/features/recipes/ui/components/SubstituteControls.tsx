import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { formatFoodScore } from "@/features/foods/domain/labels";
import { formatAmount } from "@/shared/format/amounts";
import { capitalize } from "@/shared/format/text";
import { Button } from "@/shared/ui/Button";
import { OptionSheet } from "@/shared/ui/OptionSheet";
import { Text } from "@/shared/ui/Text";
import { playSelectionHaptic } from "@/shared/ui/haptics";

import type { IngredientLine } from "../../domain/ingredientLines";

interface SubstituteControlsProps {
  line: IngredientLine;
  /** Null restores the recipe's own ingredient. */
  onChoose: (substituteName: string | null) => void;
}

export function SubstituteControls({ line, onChoose }: SubstituteControlsProps): ReactNode {
  const { ingredient, originalIngredient, substitutes, isSubstituted } = line;
  const [isChoosing, setIsChoosing] = useState(false);
  const closestSubstitute = substitutes[0];
  if (!closestSubstitute) return null;

  const originalText = `${formatAmount(originalIngredient)} ${originalIngredient.name}`.trim();
  return (
    <View>
      {isSubstituted && (
        <Text variant="caption" color="textMuted">
          In place of {originalText}
        </Text>
      )}
      <View className="-mb-3 -ml-1 -mt-1 flex-row items-start gap-2">
        {isSubstituted ? (
          <Button
            variant="link"
            isCompact
            className="shrink"
            icon="arrow-undo-outline"
            label="Undo swap"
            accessibilityLabel={`Undo swap of ${originalIngredient.name}`}
            onPress={() => onChoose(null)}
          />
        ) : (
          <Button
            variant="link"
            isCompact
            icon="swap-horizontal"
            label={`Swap for ${closestSubstitute.name}, ${formatFoodScore(closestSubstitute.score)} for you`}
            className="shrink"
            onPress={() => {
              playSelectionHaptic();
              onChoose(closestSubstitute.name);
            }}
          />
        )}
        {substitutes.length > 1 && (
          <Button
            variant="link"
            isCompact
            label="More"
            accessibilityLabel={`More swaps for ${originalIngredient.name}`}
            onPress={() => setIsChoosing(true)}
          />
        )}
      </View>
      {isChoosing && (
        <OptionSheet
          title={`Swap ${originalIngredient.name}`}
          options={substitutes.map(({ name, score }) => ({
            value: name,
            label: capitalize(name),
            description: `${formatFoodScore(score)} for you`,
          }))}
          value={ingredient.name}
          onChange={onChoose}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </View>
  );
}
