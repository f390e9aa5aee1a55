import type { CheckIn } from "@/features/journal/domain/checkIn";
import type { PlantEntry } from "@/features/journal/domain/plantEntry";

import { INGREDIENTS } from "./foodFixtures";

export function buildCheckIn(date: string, overrides: Partial<CheckIn> = {}): CheckIn {
  return { date, stoolType: 4, comfort: 3, symptoms: [], redFlags: [], ...overrides };
}

/** `name` is a plant of INGREDIENTS. */
export function buildPlantEntry(date: string, name: string): PlantEntry {
  const species = INGREDIENTS.find((ingredient) => ingredient.name === name)!.plantSpecies!;
  return { date, name, species, source: "picker" };
}
