import { SYMPTOM_LABELS } from "@/features/questionnaire/domain/answerLabels";
import { formatFullDate } from "@/shared/format/dates";
import { formatCount } from "@/shared/format/text";

import {
  formatComfort,
  formatSymptomDays,
  RED_FLAG_LABELS,
  STOOL_GROUP_LABELS,
} from "./journalText";
import { computeTrends, type Journal, STOOL_GROUPS, type Trends } from "./trends";
import { getFirstJournalDate, JOURNAL_WEEK_COUNT } from "./weeks";

export interface JournalSummaryRow {
  label: string;
  value: string;
}

/** Plain text for a doctor to read. */
export interface JournalSummary {
  /** "19 October 2026 to 10 January 2027" */
  period: string;
  /** Red flags come first. */
  rows: JournalSummaryRow[];
}

function listCheckInRows(trends: Trends): JournalSummaryRow[] {
  if (trends.meanComfort === null) return [];
  const stoolDays = STOOL_GROUPS.filter((group) => trends.stoolDayCounts[group] > 0).map(
    (group) => `${STOOL_GROUP_LABELS[group]}: ${formatCount(trends.stoolDayCounts[group], "day")}`,
  );
  const symptomDays = trends.symptoms.map(
    (trend) => `${SYMPTOM_LABELS[trend.symptom]}: ${formatSymptomDays(trend)}`,
  );
  return [
    ...trends.redFlags.map(({ redFlag, dayCount, lastDate }) => ({
      label: RED_FLAG_LABELS[redFlag],
      value: `${formatCount(dayCount, "day")}, last on ${formatFullDate(lastDate)}`,
    })),
    { label: "Check-ins", value: formatCount(trends.checkInCount, "day") },
    { label: "Overall comfort", value: `${formatComfort(trends.meanComfort)} on average` },
    { label: "Bristol stool scale", value: stoolDays.join("; ") },
    { label: "Symptoms", value: symptomDays.join("; ") || "None noted" },
  ];
}

function listPlantRows({ meanPlantCount }: Trends): JournalSummaryRow[] {
  if (meanPlantCount === null) return [];
  const value = `${Math.round(meanPlantCount)} a week on average, in the weeks logged`;
  return [{ label: "Different plants", value }];
}

/** Returns null if nothing was logged in the period. */
export function buildJournalSummary(journal: Journal, today: string): JournalSummary | null {
  const trends = computeTrends(journal, today, JOURNAL_WEEK_COUNT);
  const rows = [...listCheckInRows(trends), ...listPlantRows(trends)];
  if (rows.length === 0) return null;
  return {
    period: `${formatFullDate(getFirstJournalDate(today))} to ${formatFullDate(today)}`,
    rows,
  };
}
