import { useMemo } from "react";

import { combineLoadables, type Loadable } from "@/shared/api/loadable";
import { useRecords } from "@/shared/sync/useRecordCollection";
import { useToday } from "@/shared/useToday";

import { buildJournalSummary, type JournalSummary } from "../domain/journalSummary";
import type { Journal } from "../domain/trends";
import { checkInCollection, plantEntryCollection } from "../infrastructure/journalCollections";

export function useJournal(): Loadable<Journal> {
  const checkInQuery = useRecords(checkInCollection);
  const plantQuery = useRecords(plantEntryCollection);
  const checkIns = checkInQuery.data;
  const plantEntries = plantQuery.data;
  const journal = useMemo(
    () => checkIns && plantEntries && { checkIns, plantEntries },
    [checkIns, plantEntries],
  );
  return combineLoadables(journal, [checkInQuery, plantQuery]);
}

/** The last twelve weeks in words, or null if nothing was logged in them. */
export function useJournalSummary(): Loadable<JournalSummary | null> {
  const journal = useJournal();
  const today = useToday();
  const summary = useMemo(
    () => journal.data && buildJournalSummary(journal.data, today),
    [journal.data, today],
  );
  return { ...journal, data: summary };
}
