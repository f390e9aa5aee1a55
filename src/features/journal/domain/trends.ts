import { SYMPTOMS } from "@/features/questionnaire/domain/answerLabels";

import { type CheckIn, RED_FLAGS, type RedFlag, type Symptom } from "./checkIn";
import { countSpecies, type PlantEntry } from "./plantEntry";
import { listWeekStarts, selectWeek } from "./weeks";

export interface Journal {
  checkIns: CheckIn[];
  plantEntries: PlantEntry[];
}

export interface WeekTrend {
  weekStart: string;
  /** Null in a week with no check-in. */
  meanComfort: number | null;
  /** Null in a week with no plant entry, which is missing data rather than zero. */
  plantCount: number | null;
}

export interface SymptomTrend {
  symptom: Symptom;
  dayCount: number;
  severeDayCount: number;
}

export const STOOL_GROUPS = ["hard", "typical", "loose", "none"] as const;

export type StoolGroup = (typeof STOOL_GROUPS)[number];

export interface Trends {
  weeks: WeekTrend[];
  checkInCount: number;
  meanComfort: number | null;
  /** The mean over the weeks that have plant entries. */
  meanPlantCount: number | null;
  stoolDayCounts: Record<StoolGroup, number>;
  /** The most frequent first. */
  symptoms: SymptomTrend[];
  redFlags: { redFlag: RedFlag; dayCount: number; lastDate: string }[];
}

const SEVERE = 3;

function computeMean(values: number[]): number | null {
  return values.length > 0 ? values.reduce((sum, value) => sum + value) / values.length : null;
}

function getStoolGroup(stoolType: CheckIn["stoolType"]): StoolGroup {
  if (stoolType === null) return "none";
  if (stoolType <= 2) return "hard";
  return stoolType <= 5 ? "typical" : "loose";
}

function countStoolDays(checkIns: CheckIn[]): Trends["stoolDayCounts"] {
  const dayCounts = { hard: 0, typical: 0, loose: 0, none: 0 };
  for (const { stoolType } of checkIns) dayCounts[getStoolGroup(stoolType)] += 1;
  return dayCounts;
}

function countSymptomDays(checkIns: CheckIn[]): SymptomTrend[] {
  const allRatings = checkIns.flatMap((checkIn) => checkIn.symptoms);
  return SYMPTOMS.map((symptom) => {
    const ratings = allRatings.filter((rating) => rating.symptom === symptom);
    const severeDayCount = ratings.filter((rating) => rating.severity === SEVERE).length;
    return { symptom, dayCount: ratings.length, severeDayCount };
  })
    .filter(({ dayCount }) => dayCount > 0)
    .sort((first, second) => second.dayCount - first.dayCount);
}

function countRedFlagDays(checkIns: CheckIn[]): Trends["redFlags"] {
  return RED_FLAGS.flatMap((redFlag) => {
    const dates = checkIns
      .filter((checkIn) => checkIn.redFlags.includes(redFlag))
      .map((checkIn) => checkIn.date)
      .sort();
    const lastDate = dates[dates.length - 1];
    return lastDate ? [{ redFlag, dayCount: dates.length, lastDate }] : [];
  });
}

/** Covers the current week and the `weekCount - 1` weeks before it. */
export function computeTrends(journal: Journal, today: string, weekCount: number): Trends {
  const weekStarts = listWeekStarts(today, weekCount);
  const checkIns = weekStarts.flatMap((weekStart) => selectWeek(journal.checkIns, weekStart));
  const weeks = weekStarts.map((weekStart) => ({
    weekStart,
    meanComfort: computeMean(selectWeek(checkIns, weekStart).map(({ comfort }) => comfort)),
    plantCount: countSpecies(selectWeek(journal.plantEntries, weekStart)) || null,
  }));
  return {
    weeks,
    checkInCount: checkIns.length,
    meanComfort: computeMean(checkIns.map(({ comfort }) => comfort)),
    meanPlantCount: computeMean(weeks.flatMap(({ plantCount }) => plantCount ?? [])),
    stoolDayCounts: countStoolDays(checkIns),
    symptoms: countSymptomDays(checkIns),
    redFlags: countRedFlagDays(checkIns),
  };
}
