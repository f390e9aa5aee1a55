import { QueryObserver } from "@tanstack/react-query";
import { setImmediate } from "node:timers/promises";

import {
  buildShoppingItemsQuery,
  readShoppingList,
} from "@/features/shopping/application/shoppingQueries";
import type { ShoppingChange } from "@/features/shopping/domain/shoppingItem";
import { shoppingChannel } from "@/features/shopping/infrastructure/shoppingChannel";
import { type AccountScope, openAccountScope } from "@/shared/account/accountScope";
import type { Services } from "@/shared/services/services";

import { createFakeServices } from "../../fakes/fakeServices";

/** Runs pending promises and zero-delay timers under Jest's fake timers. */
export async function waitUntilIdle() {
  for (let round = 0; round < 3; round++) {
    await setImmediate();
    jest.advanceTimersByTime(0);
  }
  await setImmediate();
}

/** The app's real queue, cache and storage for the shopping list, with no screen. */
export class SimulatedDevice {
  private scope!: AccountScope;

  constructor(
    readonly name: string,
    private readonly fetch: Services["fetch"],
  ) {}

  async start() {
    const config = { apiUrl: "https://api.example.org", websiteUrl: "https://example.org" };
    // The device's name stands in for the user id, which keeps the devices' storage apart.
    this.scope = await openAccountScope(
      { ...createFakeServices(), config, fetch: this.fetch },
      this.name,
      { getToken: () => "token", onUnauthorized: () => {} },
      [shoppingChannel],
    );
    const query = { ...buildShoppingItemsQuery(this.scope.api), retry: false };
    new QueryObserver(this.scope.queryClient, query).subscribe(() => {});
  }

  stop() {
    this.scope.close();
  }

  readItems() {
    return readShoppingList(this.scope);
  }

  countPendingChanges() {
    return this.scope.syncQueue.store.getState().entries.length;
  }

  enqueueChange(change: ShoppingChange) {
    return this.scope.syncQueue.enqueue(shoppingChannel, [change]);
  }

  /** What the app does on reconnecting. */
  reconnect() {
    void this.scope.syncQueue.flush();
    void this.scope.queryClient.invalidateQueries();
  }
}
