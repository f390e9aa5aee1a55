import { countDaysBetween, formatDate } from "@/shared/format/dates";
import { formatCount } from "@/shared/format/text";

import { getExpectedDate, isOverdue } from "./expectedDate";
import type { Kit } from "./kit";

export interface KitSummary {
  caption: string;
  headline: string;
  detail: string;
}

function formatDaysAgo(date: string, today: string): string {
  const dayCount = countDaysBetween(date, today);
  // Negative after a move to a time zone that is behind the one in which the date was recorded.
  return dayCount <= 0 ? "today" : `${formatCount(dayCount, "day")} ago`;
}

function describeLatestDate({ sentOn, receivedOn, collectedOn }: Kit, today: string): string {
  if (sentOn) return `Sent ${formatDaysAgo(sentOn, today)}`;
  if (receivedOn) return `Received ${formatDaysAgo(receivedOn, today)}`;
  return `Collected ${formatDaysAgo(collectedOn, today)}`;
}

/** The three lines on the card of a kit that has no report. */
export function summarizeKit(kit: Kit, today: string): KitSummary {
  const detail = describeLatestDate(kit, today);
  if (kit.status === "failed") {
    return { caption: "We couldn’t analyse it", headline: "See what to do next", detail };
  }
  const expectedDate = getExpectedDate(kit);
  if (expectedDate === null) {
    const headline = kit.questionnaireSubmitted ? "Post your sample" : "Answer the questionnaire";
    return { caption: "Next step", headline, detail };
  }
  if (isOverdue(kit, today)) {
    const caption = `Expected ${formatDate(expectedDate)}`;
    return { caption, headline: "Taking longer than usual", detail };
  }
  return { caption: "Results expected", headline: formatDate(expectedDate), detail };
}
