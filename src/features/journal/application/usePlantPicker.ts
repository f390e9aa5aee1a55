import { capitalize } from "@/shared/format/text";
import { useRecordEditor, useRecords } from "@/shared/sync/useRecordCollection";
import { playSelectionHaptic } from "@/shared/ui/haptics";
import { showToast } from "@/shared/ui/toastStore";

import type { Plant, PlantEntry } from "../domain/plantEntry";
import { getWeekStart, selectWeek } from "../domain/weeks";
import { plantEntryCollection } from "../infrastructure/journalCollections";

export interface PlantPicker {
  /** The distinct foods logged in the week, in alphabetical order. */
  weekPlants: Plant[];
  earlierEntries: PlantEntry[];
  isLogged(plant: Plant): boolean;
  /** Logs the plant, or removes it from the whole week. */
  togglePlant(plant: Plant): void;
}

/** Edits the week that contains `date`. It works offline with an empty cache. */
export function usePlantPicker(date: string): PlantPicker {
  const entries = useRecords(plantEntryCollection).data ?? [];
  const { saveRecords, deleteRecords } = useRecordEditor(plantEntryCollection);
  const weekStart = getWeekStart(date);
  const weekEntries = selectWeek(entries, date);
  const weekEntriesByName = new Map(weekEntries.map((entry) => [entry.name, entry]));

  function addPlant({ name, species }: Plant): void {
    saveRecords([{ date, name, species, source: "picker" }]);
    const sameSpeciesEntry = weekEntries.find((entry) => entry.species === species);
    if (sameSpeciesEntry) {
      showToast({
        message: `${capitalize(name)} and ${sameSpeciesEntry.name} come from the same plant, so they count as one.`,
      });
    }
  }

  return {
    weekPlants: [...weekEntriesByName.values()].sort((first, second) =>
      first.name.localeCompare(second.name),
    ),
    earlierEntries: entries.filter((entry) => entry.date < weekStart),
    isLogged: ({ name }) => weekEntriesByName.has(name),
    togglePlant(plant) {
      playSelectionHaptic();
      if (!weekEntriesByName.has(plant.name)) return addPlant(plant);
      deleteRecords(weekEntries.filter((entry) => entry.name === plant.name));
    },
  };
}
