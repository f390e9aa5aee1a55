import type { Schemas } from "@/shared/api/types";

/** The weekly count that research associates with a more diverse microbiome. */
export const WEEKLY_PLANT_TARGET = 30;

export type PlantEntry = Schemas["PlantEntry"];

/** A food and the species that it comes from. Broccoli and kale share one. */
export type Plant = Pick<PlantEntry, "name" | "species">;

export function countSpecies(plants: Plant[]): number {
  return new Set(plants.map((plant) => plant.species)).size;
}
