import { type ReactNode, useMemo, useState } from "react";
import { View } from "react-native";

import { capitalize, formatList } from "@/shared/format/text";
import { Banner } from "@/shared/ui/Banner";
import { Button } from "@/shared/ui/Button";
import { Chip } from "@/shared/ui/Chip";
import { TextField } from "@/shared/ui/TextField";

import { FoodIllustration } from "./FoodIllustration";
import { useIngredients } from "../../application/foodQueries";
import { isKnownExcludedFood } from "../../domain/excludedFoodFinder";
import {
  addExcludedFoods,
  MAX_EXCLUDED_FOOD_COUNT,
  MAX_EXCLUDED_FOOD_LENGTH,
} from "../../domain/excludedFoods";
import { createFoodSearch } from "../../domain/foodSearch";
import { getIngredientReference } from "../../domain/ingredientReference";

const MAX_SUGGESTION_COUNT = 4;

interface ExcludedFoodsFieldProps {
  value: string[];
  onChange: (excludedFoods: string[]) => void;
}

export function ExcludedFoodsField({ value, onChange }: ExcludedFoodsFieldProps): ReactNode {
  const { data: ingredients } = useIngredients();
  const reference = useMemo(() => getIngredientReference(ingredients ?? []), [ingredients]);
  const searchIngredients = useMemo(() => createFoodSearch(ingredients ?? []), [ingredients]);
  // Typed text is part of `value` at once, so Continue or Save cannot drop an allergy.
  const [draft, setDraft] = useState({ text: "", names: [] as string[] });
  const addedNames = value.filter((name) => !draft.names.includes(name));
  const unknownNames = ingredients
    ? addedNames.filter((name) => !isKnownExcludedFood(name, reference))
    : [];
  const isFull = addedNames.length >= MAX_EXCLUDED_FOOD_COUNT;

  function getNamesWith(text: string): string[] {
    return addExcludedFoods(addedNames, text, reference).slice(0, MAX_EXCLUDED_FOOD_COUNT);
  }

  function changeText(text: string): void {
    const names = getNamesWith(text);
    setDraft({ text, names: names.filter((name) => !addedNames.includes(name)) });
    onChange(names);
  }

  function addFoods(text: string): void {
    setDraft({ text: "", names: [] });
    onChange(getNamesWith(text));
  }

  return (
    <View className="gap-3">
      <TextField
        label="Other foods you can’t eat"
        placeholder="For example, kiwi"
        hint={isFull ? `You can list up to ${MAX_EXCLUDED_FOOD_COUNT} foods.` : undefined}
        value={draft.text}
        editable={!isFull}
        maxLength={MAX_EXCLUDED_FOOD_LENGTH}
        autoCapitalize="none"
        returnKeyType="done"
        onChangeText={changeText}
        onSubmitEditing={() => addFoods(draft.text)}
        trailing={
          draft.text ? (
            <Button label="Add" variant="link" isCompact onPress={() => addFoods(draft.text)} />
          ) : null
        }
      />
      <View className="flex-row flex-wrap gap-2">
        {searchIngredients(draft.text)
          .slice(0, MAX_SUGGESTION_COUNT)
          .map((ingredient) => (
            <Chip
              key={ingredient.name}
              role="button"
              label={capitalize(ingredient.name)}
              accessibilityLabel={`Add ${ingredient.name}`}
              leading={<FoodIllustration ingredient={ingredient} size={20} hasTile={false} />}
              trailingIcon="add"
              onPress={() => addFoods(ingredient.name)}
            />
          ))}
        {addedNames.map((name) => (
          <Chip
            key={`excluded-${name}`}
            role="button"
            isSelected
            label={capitalize(name)}
            accessibilityLabel={`Remove ${name}`}
            trailingIcon="close"
            onPress={() => onChange(value.filter((other) => other !== name))}
          />
        ))}
      </View>
      {unknownNames.length > 0 && (
        <Banner
          tone="moderate"
          message={`We don’t know ${formatList(unknownNames.map((name) => `“${name}”`))}, so we can only look for those exact words. Check the spelling.`}
          isAlert
        />
      )}
    </View>
  );
}
