import {
  checkInCollection,
  plantEntryCollection,
} from "@/features/journal/infrastructure/journalCollections";
import { mealCollection } from "@/features/meal-plan/infrastructure/mealCollection";
import { favouritesChannel } from "@/features/recipes/infrastructure/favouritesChannel";
import { shoppingChannel } from "@/features/shopping/infrastructure/shoppingChannel";
import type { SyncChannel } from "@/shared/sync/syncChannel";

/** Every kind of offline edit, so that the queue can replay one whose screen is not open. */
export const SYNC_CHANNELS: SyncChannel<unknown>[] = [
  checkInCollection,
  plantEntryCollection,
  mealCollection,
  favouritesChannel,
  shoppingChannel,
];
