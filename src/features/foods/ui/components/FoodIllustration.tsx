import chestnut from "@lobehub/fluent-emoji-3d/assets/1f330.webp";
import earOfRice from "@lobehub/fluent-emoji-3d/assets/1f33e.webp";
import herb from "@lobehub/fluent-emoji-3d/assets/1f33f.webp";
import redApple from "@lobehub/fluent-emoji-3d/assets/1f34e.webp";
import teacupWithoutHandle from "@lobehub/fluent-emoji-3d/assets/1f375.webp";
import fish from "@lobehub/fluent-emoji-3d/assets/1f41f.webp";
import shoppingTrolley from "@lobehub/fluent-emoji-3d/assets/1f6d2.webp";
import glassOfMilk from "@lobehub/fluent-emoji-3d/assets/1f95b.webp";
import broccoli from "@lobehub/fluent-emoji-3d/assets/1f966.webp";
import cutOfMeat from "@lobehub/fluent-emoji-3d/assets/1f969.webp";
import cannedFood from "@lobehub/fluent-emoji-3d/assets/1f96b.webp";
import cupcake from "@lobehub/fluent-emoji-3d/assets/1f9c1.webp";
import olive from "@lobehub/fluent-emoji-3d/assets/1fad2.webp";
import beans from "@lobehub/fluent-emoji-3d/assets/1fad8.webp";
import jar from "@lobehub/fluent-emoji-3d/assets/1fad9.webp";
import type { ReactNode } from "react";

import { Illustration, IllustrationTile } from "@/shared/ui/Illustration";

import { ILLUSTRATIONS_BY_STEM } from "./illustrationFiles";
import type { Ingredient, IngredientCategory } from "../../domain/types";

const ILLUSTRATIONS_BY_CATEGORY = new Map<string, number>([
  ["Vegetables", broccoli],
  ["Fruit", redApple],
  ["Legumes", beans],
  ["Grains", earOfRice],
  ["Nuts and seeds", chestnut],
  ["Herbs and spices", herb],
  ["Dairy and eggs", glassOfMilk],
  ["Meat", cutOfMeat],
  ["Fish and seafood", fish],
  ["Fermented foods", jar],
  ["Oils and fats", olive],
  ["Sauces and condiments", cannedFood],
  ["Baking and sweets", cupcake],
  ["Drinks", teacupWithoutHandle],
  ["Other", shoppingTrolley],
] satisfies [IngredientCategory, number][]);

/** A category that the reference lacks gets the illustration of "Other". */
export function getCategoryIllustration(category: string): number {
  return ILLUSTRATIONS_BY_CATEGORY.get(category) ?? shoppingTrolley;
}

interface FoodIllustrationProps {
  ingredient: Ingredient | undefined;
  /** Illustrates a food that the reference lacks. */
  category?: string;
  size?: number;
  hasTile?: boolean;
}

export function FoodIllustration({
  ingredient,
  category = ingredient?.category ?? "Other",
  size,
  hasTile = true,
}: FoodIllustrationProps): ReactNode {
  const source =
    (ingredient && ILLUSTRATIONS_BY_STEM[ingredient.illustration]) ??
    getCategoryIllustration(category);
  return hasTile ? (
    <IllustrationTile source={source} size={size} />
  ) : (
    <Illustration source={source} size={size} />
  );
}
