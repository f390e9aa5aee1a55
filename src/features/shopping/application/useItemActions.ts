import { useMemo } from "react";

import { useAccountScope } from "@/shared/account/accountScope";
import { formatCount } from "@/shared/format/text";
import { useEnqueue } from "@/shared/sync/useSyncQueue";
import { showToast } from "@/shared/ui/toastStore";

import { readShoppingList } from "./shoppingQueries";
import { LocalList } from "../domain/localList";
import { buildEdit, type ItemEdit, type ShoppingItem } from "../domain/shoppingItem";
import { shoppingChannel } from "../infrastructure/shoppingChannel";

export interface ItemActions {
  /** Does nothing if another device has deleted the item meanwhile. */
  updateItem(id: string, overrides: Partial<ItemEdit>): void;
  /** Offers Undo. */
  deleteItems(items: ShoppingItem[]): void;
}

/** The returned object keeps its identity, so it does not make a row render again. */
export function useItemActions(): ItemActions {
  const scope = useAccountScope();
  const enqueue = useEnqueue(shoppingChannel);
  return useMemo(() => {
    function enqueueEdits(edits: ItemEdit[]): void {
      const updatedAt = new Date().toISOString();
      enqueue(edits.map((edit) => ({ ...edit, updatedAt })));
    }
    return {
      updateItem(id, overrides) {
        const item = new LocalList(readShoppingList(scope)).findItem(id);
        if (item) enqueueEdits([buildEdit(item, overrides)]);
      },
      deleteItems(items) {
        enqueueEdits(items.map((item) => buildEdit(item, { deleted: true })));
        const restoreItems = (): void =>
          enqueueEdits(items.map((item) => buildEdit(item, { quantities: item.quantities })));
        showToast({
          message: `Removed ${items.length === 1 ? items[0]?.text : formatCount(items.length, "item")}`,
          action: { label: "Undo", onPress: restoreItems },
        });
      },
    };
  }, [scope, enqueue]);
}
