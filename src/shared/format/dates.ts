import { format } from "date-fns/format";
import { isThisYear } from "date-fns/isThisYear";
import { parseISO } from "date-fns/parseISO";

/** The calendar date in the device's time zone, as the API writes it: "2027-01-10". */
export function toIsoDate(date: Date): string {
  return format(date, "yyyy-MM-dd");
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
