import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isThisYear } from "date-fns/isThisYear";
import { parseISO } from "date-fns/parseISO";

/** The calendar date in the device's time zone, as the API writes it: "2027-01-10". */
export function toIsoDate(date: Date): string {
  return format(date, "yyyy-MM-dd");
}

export function addIsoDays(isoDate: string, dayCount: number): string {
  return toIsoDate(addDays(parseISO(isoDate), dayCount));
}

/** Negative if `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

function toDate(date: Date | string): Date {
  return typeof date === "string" ? parseISO(date) : date;
}

/** "10 January 2027" */
export function formatFullDate(date: Date | string): string {
  return format(toDate(date), "d MMMM yyyy");
}

/** "10 January", with the year if it is not this one. */
export function formatDate(date: Date | string): string {
  return isThisYear(toDate(date)) ? format(toDate(date), "d MMMM") : formatFullDate(date);
}

export function getTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** "Sunday 10 January" */
export function formatDayAndDate(date: Date | string): string {
  return format(toDate(date), "EEEE d MMMM");
}

/** `dayCount` consecutive ISO dates, starting with `firstDate`. */
export function listDates(firstDate: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) => addIsoDays(firstDate, index));
}
