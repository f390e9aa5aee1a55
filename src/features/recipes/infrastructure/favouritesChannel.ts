import { z } from "zod";

import { readData } from "@/shared/api/client";
import type { SyncChannel } from "@/shared/sync/syncChannel";

export const FAVOURITES_KEY = ["favourites"];

const changeSchema = z.object({ recipeId: z.number().int(), isFavourite: z.boolean() });

export const favouritesChannel: SyncChannel<z.infer<typeof changeSchema>> = {
  name: "favourites",
  changeSchema,
  maxBatchSize: 20,
  async sendChanges(changes, { api, queryClient }) {
    for (const { recipeId, isFavourite } of changes) {
      const options = { params: { path: { recipe_id: recipeId } } };
      if (isFavourite) await api.PUT("/v1/favourites/{recipe_id}", options);
      else await api.DELETE("/v1/favourites/{recipe_id}", options);
    }
    // The list holds each whole recipe, so fetching it makes a new favourite readable offline.
    const favourites = await readData(api.GET("/v1/favourites"));
    await queryClient.cancelQueries({ queryKey: FAVOURITES_KEY });
    queryClient.setQueryData(FAVOURITES_KEY, favourites);
  },
};
