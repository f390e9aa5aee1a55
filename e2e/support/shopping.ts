import { randomUUID } from "node:crypto";

import type { ShoppingChange } from "@/features/shopping/domain/shoppingItem";
import { type ApiClient, readData } from "@/shared/api/client";

export function syncItems(api: ApiClient, items: (Partial<ShoppingChange> & { text: string })[]) {
  const now = new Date().toISOString();
  const defaults = { foodId: null, category: "Other", checked: false, deleted: false };
  const changes = items.map((item) => ({ id: randomUUID(), updatedAt: now, ...defaults, ...item }));
  return readData(api.POST("/v1/shopping-items/sync", { body: { sentAt: now, changes } }));
}

export async function readTicksByText(api: ApiClient) {
  const items = await readData(api.GET("/v1/shopping-items"));
  return Object.fromEntries(items.map(({ text, checked }) => [text, checked]));
}
