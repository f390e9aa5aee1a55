import { z } from "zod";

/** The weekly count that research associates with a more diverse microbiome. */
export const WEEKLY_PLANT_TARGET = 30;

export const plantEntrySchema = z.object({
  date: z.string(),
  name: z.string(),
  source: z.enum(["picker", "breakfast", "lunch", "dinner"]),
  species: z.string(),
});

export type PlantEntry = z.infer<typeof plantEntrySchema>;

/** A food and the species that it comes from. Broccoli and kale share one. */
export type Plant = Pick<PlantEntry, "name" | "species">;

export function countSpecies(plants: Plant[]): number {
  return new Set(plants.map((plant) => plant.species)).size;
}
