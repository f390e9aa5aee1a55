import { addIsoDays } from "@/shared/format/dates";

import type { Kit } from "./kit";

export const TURNAROUND_DAYS = 28;

/**
 * The ISO date on which results are expected, or null if the kit is not waiting for any. It counts
 * from `receivedOn` if the kit was posted without being marked as sent.
 */
export function getExpectedDate({ status, sentOn, receivedOn }: Kit): string | null {
  if (status === "failed" || status === "report_ready") return null;
  const startDate = sentOn ?? receivedOn;
  return startDate === null ? null : addIsoDays(startDate, TURNAROUND_DAYS);
}

export function isOverdue(kit: Kit, today: string): boolean {
  const expectedDate = getExpectedDate(kit);
  return expectedDate !== null && today > expectedDate;
}
