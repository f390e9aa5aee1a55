import type { Schemas } from "@/shared/api/types";

export type ShoppingItem = Schemas["ShoppingItem"];
export type ShoppingChange = Schemas["ShoppingChange"];
/** A change before it is given its time. */
export type ItemEdit = Omit<ShoppingChange, "updatedAt">;
export type ItemContent = Pick<ShoppingItem, "text" | "foodId" | "category">;

export const MAX_TEXT_LENGTH = 80;
export const MAX_ITEM_COUNT = 2_000;
export const OTHER_CATEGORY = "Other";

const WHITESPACE_AND_CONTROLS = /[\s\u0000-\u001f\u007f-\u009f\u200b]+/g;
const LONE_SURROGATE = /^[\ud800-\udfff]$/;

/** Returns one trimmed line that the server can store. */
export function cleanText(text: string): string {
  return Array.from(text)
    .filter((character) => !LONE_SURROGATE.test(character))
    .join("")
    .replace(WHITESPACE_AND_CONTROLS, " ")
    .trim();
}

/** Cleans `text` and cuts it to MAX_TEXT_LENGTH code points, which is how the server counts. */
export function shortenText(text: string): string {
  const characters = Array.from(cleanText(text));
  if (characters.length <= MAX_TEXT_LENGTH) return characters.join("");
  const prefix = characters.slice(0, MAX_TEXT_LENGTH - 1).join("");
  return `${prefix.trimEnd()}…`;
}

/** Equal for two texts that differ only in case, spacing or Unicode form. */
export function getTextKey(text: string): string {
  return text.normalize("NFKD").toUpperCase().trim().replace(/\s+/g, " ");
}

/** Two items are duplicates if they share a key. The server applies the same rule. */
export function getDuplicateKeys({ text, foodId }: Omit<ItemContent, "category">): string[] {
  const textKey = `text:${getTextKey(text)}`;
  return foodId ? [textKey, `food:${foodId}`] : [textKey];
}

/** An edit of `item` that keeps whatever `overrides` omits, amounts included. */
export function buildEdit(item: ShoppingItem, overrides: Partial<ItemEdit>): ItemEdit {
  const { id, text, foodId, category, checked } = item;
  return { id, text, foodId, category, checked, deleted: false, ...overrides };
}
