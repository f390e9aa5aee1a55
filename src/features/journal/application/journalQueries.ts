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
  const haveBothFailed = Boolean(checkInQuery.error && plantQuery.error);
  const journal = useMemo(() => {
    if (checkIns && plantEntries) return { checkIns, plantEntries };
    // Offline with an empty cache, queued changes of one kind are all that the phone has.
    if (haveBothFailed && (checkIns || plantEntries)) {
      return { checkIns: checkIns ?? [], plantEntries: plantEntries ?? [] };
    }
    return undefined;
  }, [checkIns, plantEntries, haveBothFailed]);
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
