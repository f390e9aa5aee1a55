import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

import { SYMPTOM_LABELS } from "@/features/questionnaire/domain/answerLabels";
import { formatCount, formatList, truncateToTenths } from "@/shared/format/text";

import { type CheckIn, MAX_COMFORT, type RedFlag, type SymptomRating } from "./checkIn";
import type { StoolGroup, SymptomTrend } from "./trends";
import { getWeekStart } from "./weeks";

export const COMFORT_LABELS: Record<number, string> = {
  1: "Awful",
  2: "Poor",
  3: "Okay",
  4: "Good",
  5: "Great",
};

export const SEVERITY_LABELS: Record<number, string> = { 1: "Mild", 2: "Moderate", 3: "Severe" };

const STOOL_DESCRIPTIONS: Record<number, string> = {
  1: "separate hard lumps",
  2: "lumpy and sausage-shaped",
  3: "sausage-shaped, with cracks",
  4: "smooth and soft",
  5: "soft blobs with clear edges",
  6: "mushy, with ragged edges",
  7: "watery, with no solid pieces",
};

export const STOOL_GROUP_LABELS: Record<StoolGroup, string> = {
  hard: "Hard (types 1–2)",
  typical: "Typical (types 3–5)",
  loose: "Loose (types 6–7)",
  none: "No stool",
};

export const RED_FLAG_LABELS: Record<RedFlag, string> = {
  blood_in_stool: "Blood in your stool",
  black_stool: "Black stool",
  weight_loss: "Unexplained weight loss",
};

export const PLANT_RESEARCH_NOTE =
  "In one large study, people who ate more than 30 different plants a week tended to have more varied gut bacteria. That is an association, not a rule, and any number is a fine start.";

export function describeStool(stoolType: CheckIn["stoolType"]): string {
  return stoolType === null ? "No stool" : `Type ${stoolType}: ${STOOL_DESCRIPTIONS[stoolType]}`;
}

export function describeRating({ symptom, severity }: SymptomRating): string {
  return `${SYMPTOM_LABELS[symptom]}, ${SEVERITY_LABELS[severity]?.toLowerCase()}`;
}

export function formatComfort(meanComfort: number): string {
  return `${truncateToTenths(meanComfort).toFixed(1)} of ${MAX_COMFORT}`;
}

export function formatSymptomDays({ dayCount, severeDayCount }: SymptomTrend): string {
  const days = formatCount(dayCount, "day");
  return severeDayCount > 0 ? `${days}, ${severeDayCount} severe` : days;
}

export function buildDoctorPrompt(redFlags: RedFlag[]): string {
  const signs = formatList(redFlags.map((redFlag) => RED_FLAG_LABELS[redFlag].toLowerCase()));
  const prompt = `You noted ${signs}. Please see a doctor soon, and don’t wait for a test result.`;
  const canBeBleeding = redFlags.some((redFlag) => redFlag !== "weight_loss");
  return canBeBleeding
    ? `${prompt} Get urgent help if your stool is black or dark red, the bleeding is heavy, or you feel faint.`
    : prompt;
}

/** "28 Dec", which fits the header and a chart's axis. */
export function formatWeekStart(weekStart: string): string {
  return format(parseISO(weekStart), "d MMM");
}

export function describeWeek(date: string, today: string): string {
  const weekStart = getWeekStart(date);
  return weekStart === getWeekStart(today) ? "This week" : `Week of ${formatWeekStart(weekStart)}`;
}
