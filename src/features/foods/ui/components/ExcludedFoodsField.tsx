import { type ReactNode, useMemo, useState } from "react";
import { View } from "react-native";

import { capitalize } from "@/shared/format/text";
import { Button } from "@/shared/ui/Button";
import { Chip } from "@/shared/ui/Chip";
import { TextField } from "@/shared/ui/TextField";

import { FoodIllustration } from "./FoodIllustration";
import { useIngredients } from "../../application/foodQueries";
import { createFoodSearch } from "../../domain/foodSearch";

const MAX_SUGGESTION_COUNT = 4;

interface ExcludedFoodsFieldProps {
  value: string[];
  onChange: (excludedFoods: string[]) => void;
}

export function ExcludedFoodsField({ value, onChange }: ExcludedFoodsFieldProps): ReactNode {
  const { data: ingredients } = useIngredients();
  const searchIngredients = useMemo(() => createFoodSearch(ingredients ?? []), [ingredients]);
  const [text, setText] = useState("");

  function addFood(name: string): void {
    if (name.trim() && !value.includes(name.trim())) onChange([...value, name.trim()]);
    setText("");
  }

  return (
    <View className="gap-2">
      <TextField
        label="Other foods you can’t eat"
        placeholder="For example, kiwi"
        value={text}
        maxLength={80}
        onChangeText={setText}
        onSubmitEditing={() => addFood(text)}
        trailing={<Button label="Add" variant="link" isCompact onPress={() => addFood(text)} />}
      />
      <View className="flex-row flex-wrap gap-2">
        {searchIngredients(text)
          .slice(0, MAX_SUGGESTION_COUNT)
          .map((ingredient) => (
            <Chip
              key={ingredient.name}
              role="button"
              label={capitalize(ingredient.name)}
              accessibilityLabel={`Add ${ingredient.name}`}
              leading={<FoodIllustration ingredient={ingredient} size={20} hasTile={false} />}
              onPress={() => addFood(ingredient.name)}
            />
          ))}
        {value.map((name) => (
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
    </View>
  );
}
