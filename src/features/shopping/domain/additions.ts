import type { FoodGuide } from "@/features/foods/domain/foodGuide";
import type { FoodScore } from "@/features/foods/domain/types";
import type { Amount } from "@/shared/format/amounts";
import { capitalize } from "@/shared/format/text";

import { LocalList } from "./localList";
import {
  addQuantity,
  buildSourceRemoval,
  type Quantity,
  UNMEASURED_QUANTITY,
  USER_SOURCE,
} from "./quantities";
import {
  type ItemContent,
  OTHER_CATEGORY,
  type ShoppingChange,
  type ShoppingItem,
  shortenText,
} from "./shoppingItem";

export interface IngredientSource {
  /** Adding a source again replaces its amounts. A recipe's is `recipe-${recipeId}`. */
  source: string;
  ingredients: (Amount & { name: string })[];
}

export interface Addition extends ItemContent {
  source: string;
  quantity: Quantity;
}

export function buildUserAddition(content: ItemContent): Addition {
  return { ...content, source: USER_SOURCE, quantity: UNMEASURED_QUANTITY };
}

/** Finds the food and category of free text. `guide` is undefined while it loads. */
export function describeText(text: string, guide: FoodGuide | undefined): ItemContent {
  const food = guide?.findFood(text);
  // In "peanut biscuits" the last food is what the shop files it under.
  const category = guide?.assessText(text).ingredients.slice(-1)[0]?.category ?? food?.category;
  return {
    text: shortenText(text),
    foodId: food?.foodId ?? null,
    category: shortenText(category ?? OTHER_CATEGORY),
  };
}

export function describeFood(food: FoodScore, guide: FoodGuide | undefined): ItemContent {
  return {
    text: shortenText(food.name),
    foodId: food.foodId,
    category: shortenText(guide?.findIngredient(food.name)?.category ?? food.category),
  };
}

/** Gives "lemons" and "lemon, juiced" the reference's name, so they merge without a report. */
function getProductName(name: string, guide: FoodGuide | undefined): string {
  const namesOneFood = guide?.assessText(name).ingredients.length === 1;
  const entry = guide?.findIngredient(namesOneFood ? name.replace(/[,(].*/, "") : name);
  return entry?.name ?? name.trim();
}

function isWater(name: string, guide: FoodGuide | undefined): boolean {
  const assessment = guide?.assessText(name);
  const isOnlyWater =
    assessment?.isUnrecognized === false &&
    assessment.ingredients.map((entry) => entry.name).join() === "water";
  return isOnlyWater || name.toLowerCase() === "water";
}

export function describeIngredients(
  sources: IngredientSource[],
  guide: FoodGuide | undefined,
): Addition[] {
  return sources.flatMap(({ source, ingredients }) =>
    ingredients.flatMap(({ name, amount, amountMax, unit }) => {
      const productName = getProductName(name, guide);
      if (isWater(productName, guide)) return [];
      const neededAmount = amountMax ?? amount;
      return {
        ...describeText(capitalize(productName), guide),
        source,
        quantity: neededAmount ? { amount: neededAmount, unit } : UNMEASURED_QUANTITY,
      };
    }),
  );
}

/** Returns one change for each distinct addition. One that is already listed is unticked. */
export function buildAdditionChanges(
  items: ShoppingItem[],
  additions: Addition[],
  createId: () => string,
  updatedAt: string,
): ShoppingChange[] {
  const list = new LocalList(items);
  const changesById = new Map<string, ShoppingChange>();
  for (const addition of additions.filter(({ text }) => text !== "")) {
    const [listedItem] = list.findDuplicates(addition);
    const id = listedItem?.id ?? createId();
    // The amounts of a ticked item have been bought.
    const quantities =
      changesById.get(id)?.quantities ??
      buildSourceRemoval(listedItem?.checked ? Object.keys(listedItem.quantities) : []);
    quantities[addition.source] = addQuantity(quantities[addition.source] ?? [], addition.quantity);
    const change = {
      id,
      text: listedItem?.text ?? addition.text,
      foodId: addition.foodId ?? listedItem?.foodId ?? null,
      category: (listedItem ?? addition).category,
      checked: false,
      deleted: false,
      quantities,
      updatedAt,
    };
    changesById.set(id, change);
    list.applyChange(change);
  }
  return [...changesById.values()];
}
