import { z } from "zod";

import type { FoodGuide } from "@/features/foods/domain/foodGuide";

import { describeText } from "./additions";
import { buildSourceRemoval, UNMEASURED_QUANTITY, USER_SOURCE } from "./quantities";
import {
  cleanText,
  getTextKey,
  type ItemEdit,
  MAX_TEXT_LENGTH,
  type ShoppingItem,
} from "./shoppingItem";

export const itemTextSchema = z
  .string()
  .transform(cleanText)
  .refine((text) => text !== "", "Type what you need.")
  .refine(
    (text) => Array.from(text).length <= MAX_TEXT_LENGTH,
    `Keep it to ${MAX_TEXT_LENGTH} characters or fewer.`,
  );

export const itemFormSchema = z.object({
  text: itemTextSchema,
  category: z.string(),
  keepsAmounts: z.boolean(),
});

export function buildFormEdit(
  item: ShoppingItem,
  { text, category, keepsAmounts }: z.infer<typeof itemFormSchema>,
  guide: FoodGuide | undefined,
): Partial<ItemEdit> {
  const isRenamed = getTextKey(text) !== getTextKey(item.text);
  const recipeSources = Object.keys(item.quantities).filter((source) => source !== USER_SOURCE);
  const quantities = buildSourceRemoval(keepsAmounts ? [] : recipeSources);
  if (isRenamed) quantities[USER_SOURCE] = [UNMEASURED_QUANTITY];
  return {
    text,
    category,
    foodId: isRenamed ? describeText(text, guide).foodId : item.foodId,
    quantities,
  };
}
