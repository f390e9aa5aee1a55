import { LocalList } from "@/features/shopping/domain/localList";
import { MAX_TEXT_LENGTH, type ShoppingChange } from "@/features/shopping/domain/shoppingItem";

import { defineRoute } from "../route";

function hasValidText({ text }: ShoppingChange): boolean {
  return text.trim() !== "" && Array.from(text).length <= MAX_TEXT_LENGTH;
}

/** Applies changes in the order of arrival. Only the real server resolves conflicts by time. */
export const shoppingRoutes = [
  defineRoute("get", "/v1/shopping-items", ({ getAccount }) => getAccount().shoppingItems),
  defineRoute("post", "/v1/shopping-items/sync", ({ getAccount, body: { changes } }) => {
    const account = getAccount();
    const list = new LocalList(account.shoppingItems);
    for (const change of changes.filter(hasValidText)) list.applyChange(change);
    account.shoppingItems = list.getItems();
    return {
      items: account.shoppingItems,
      mergedIds: Object.fromEntries(
        changes
          .map(({ id }) => [id, list.findItem(id)?.id ?? id])
          .filter(([id, remainingId]) => id !== remainingId),
      ),
      rejectedChanges: changes
        .filter((change) => !hasValidText(change))
        .map(({ id }) => ({ id, reason: "invalid_text" as const, message: "text is invalid." })),
    };
  }),
];
