import { parseISO } from "date-fns/parseISO";
import { startOfISOWeek } from "date-fns/startOfISOWeek";
import { z } from "zod";

import { addIsoDays, toIsoDate } from "@/shared/format/dates";

/** The number of weeks that the journal shows, the current one included. */
export const JOURNAL_WEEK_COUNT = 12;

/** The Monday on or before `date`. */
export function getWeekStart(date: string): string {
  return toIsoDate(startOfISOWeek(parseISO(date)));
}

/** The Mondays of the last `weekCount` weeks, oldest first. The last is the current week's. */
export function listWeekStarts(today: string, weekCount: number): string[] {
  const currentWeekStart = getWeekStart(today);
  return Array.from({ length: weekCount }, (_, index) =>
    addIsoDays(currentWeekStart, 7 * (index + 1 - weekCount)),
  );
}

export function getFirstJournalDate(today: string): string {
  return addIsoDays(getWeekStart(today), -7 * (JOURNAL_WEEK_COUNT - 1));
}

/** The records of the week, Monday to Sunday, that contains `date`. */
export function selectWeek<Item extends { date: string }>(records: Item[], date: string): Item[] {
  const firstDate = getWeekStart(date);
  const lastDate = addIsoDays(firstDate, 6);
  return records.filter((record) => record.date >= firstDate && record.date <= lastDate);
}

/** Returns `date` if the journal can show that day, and otherwise today. */
export function resolveJournalDate(date: string | undefined, today: string): string {
  const result = z.iso.date().safeParse(date);
  const isInRange =
    result.success && result.data >= getFirstJournalDate(today) && result.data <= today;
  return isInRange ? result.data : today;
}
