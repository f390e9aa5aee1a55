import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { View } from "react-native";

import type { FoodGuide } from "@/features/foods/domain/foodGuide";
import { FOOD_CATEGORIES } from "@/features/foods/domain/labels";
import { getCategoryIllustration } from "@/features/foods/ui/components/FoodIllustration";
import { Button } from "@/shared/ui/Button";
import { Chip } from "@/shared/ui/Chip";
import { Field } from "@/shared/ui/Field";
import { FormTextField } from "@/shared/ui/FormTextField";
import { Illustration } from "@/shared/ui/Illustration";
import { Sheet } from "@/shared/ui/Sheet";

import { useItemActions } from "../../application/useItemActions";
import { describeText } from "../../domain/additions";
import { buildFormEdit, itemFormSchema } from "../../domain/itemForm";
import { formatQuantities } from "../../domain/quantities";
import { OTHER_CATEGORY, type ShoppingItem } from "../../domain/shoppingItem";

interface EditItemSheetProps {
  item: ShoppingItem;
  guide: FoodGuide | undefined;
  onClose: () => void;
}

export function EditItemSheet({ item, guide, onClose }: EditItemSheetProps): ReactNode {
  const { updateItem, deleteItems } = useItemActions();
  const [isChoosingCategory, setIsChoosingCategory] = useState(false);
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(itemFormSchema),
    defaultValues: { text: item.text, category: item.category, keepsAmounts: true },
  });
  const [category, keepsAmounts] = useWatch({ control, name: ["category", "keepsAmounts"] });
  const amounts = formatQuantities(item.quantities);

  const saveItem = handleSubmit((values) => {
    updateItem(item.id, buildFormEdit(item, values, guide));
    onClose();
  });

  function updateCategory(text: string): void {
    const foundCategory = describeText(text, guide).category;
    if (foundCategory !== OTHER_CATEGORY) setValue("category", foundCategory);
  }

  return (
    <Sheet title="Edit item" onClose={onClose}>
      <FormTextField
        control={control}
        name="text"
        label="Item"
        returnKeyType="done"
        onChangeText={updateCategory}
        onSubmitEditing={() => void saveItem()}
      />
      <Field label="Category">
        <View className="flex-row flex-wrap gap-2">
          {(isChoosingCategory ? FOOD_CATEGORIES : [category]).map((option) => (
            <Chip
              key={option}
              role={isChoosingCategory ? "radio" : "button"}
              label={option}
              accessibilityLabel={isChoosingCategory ? option : `Change category, ${option}`}
              leading={<Illustration source={getCategoryIllustration(option)} size={18} />}
              trailingIcon={isChoosingCategory ? undefined : "chevron-down"}
              isSelected={option === category}
              onPress={() => {
                setValue("category", option);
                setIsChoosingCategory(!isChoosingCategory);
              }}
            />
          ))}
        </View>
      </Field>
      {amounts !== "" && keepsAmounts && (
        <Field label="Amount from your recipes">
          <View className="flex-row">
            <Chip
              role="button"
              label={amounts}
              accessibilityLabel={`Remove amount, ${amounts}`}
              trailingIcon="close"
              onPress={() => setValue("keepsAmounts", false)}
            />
          </View>
        </Field>
      )}
      <Button label="Save" onPress={saveItem} className="mt-2" />
      <Button
        label="Delete item"
        icon="trash-outline"
        variant="dangerLink"
        onPress={() => {
          deleteItems([item]);
          onClose();
        }}
      />
    </Sheet>
  );
}
