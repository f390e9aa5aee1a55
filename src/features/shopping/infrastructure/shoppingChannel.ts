import { z } from "zod";

import { readData } from "@/shared/api/client";
import type { Schemas } from "@/shared/api/types";
import { formatCount } from "@/shared/format/text";
import { cacheSyncResult } from "@/shared/sync/cacheSyncResult";
import type { SyncChannel } from "@/shared/sync/syncChannel";
import { showToast } from "@/shared/ui/toastStore";

import { MAX_ITEM_COUNT, type ShoppingChange } from "../domain/shoppingItem";

export const SHOPPING_ITEMS_KEY = ["shopping-items"];

const quantitySchema = z.object({ amount: z.number().nullable(), unit: z.string().nullable() });
const changeSchema = z.object({
  id: z.string(),
  text: z.string(),
  foodId: z.string().nullable(),
  category: z.string(),
  checked: z.boolean(),
  deleted: z.boolean(),
  updatedAt: z.iso.datetime(),
  quantities: z.record(z.string(), z.array(quantitySchema)).nullish(),
});

function describeRejections(
  rejections: Schemas["RejectedChange"][],
  changes: ShoppingChange[],
): string {
  const rejectedIds = new Set(rejections.map(({ id }) => id));
  const text = changes.find(({ id }) => rejectedIds.has(id))?.text;
  const subject = rejectedIds.size === 1 ? `“${text}”` : formatCount(rejectedIds.size, "item");
  return rejections.some(({ reason }) => reason === "too_many_items")
    ? `${subject} couldn’t be added. Your list is full at ${formatCount(MAX_ITEM_COUNT, "item")}.`
    : `${subject} couldn’t be saved to your shopping list.`;
}

export const shoppingChannel: SyncChannel<ShoppingChange> = {
  name: "shopping-items",
  changeSchema,
  maxBatchSize: 500,
  sendChanges: (changes, { api, queryClient, deviceId }) =>
    cacheSyncResult(queryClient, SHOPPING_ITEMS_KEY, async () => {
      const body = { sentAt: new Date().toISOString(), deviceId, changes };
      const { items, rejectedChanges } = await readData(
        api.POST("/v1/shopping-items/sync", { body }),
      );
      if (rejectedChanges.length > 0) {
        showToast({ message: describeRejections(rejectedChanges, changes) });
      }
      return items;
    }),
};
