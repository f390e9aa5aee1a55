import { formatCount } from "@/shared/format/text";

import { getScore, type Report, type ScoreKey } from "./report";
import { SCORE_DEFINITIONS } from "./scoreDefinitions";
import { getDisplayValue } from "./scoreDisplay";

/** Results vary between samples, so a smaller difference is not reported as a change. */
const MIN_CHANGE_POINTS = 10;
const MIN_CHANGE_YEARS = 4;

export const SMALL_CHANGE_NOTICE = `Results vary between samples, so a difference of under ${MIN_CHANGE_POINTS} points or ${MIN_CHANGE_YEARS} years counts as about the same.`;

/** "unrated" is Microbiome Age when the age at either sampling is unknown. */
export type Trend = "better" | "worse" | "same" | "unrated";

export interface ScoreChange {
  key: ScoreKey;
  previousValue: number;
  currentValue: number;
  trend: Trend;
  description: string;
}

type Assessment = Pick<ScoreChange, "trend" | "description">;

const NO_CHANGE: Assessment = { trend: "same", description: "About the same" };

function assessPointsChange(key: ScoreKey, difference: number): Assessment {
  if (Math.abs(difference) < MIN_CHANGE_POINTS) return NO_CHANGE;
  const isHigher = difference > 0;
  const isHigherBetter = SCORE_DEFINITIONS[key].direction === "higherIsBetter";
  return {
    trend: isHigher === isHigherBetter ? "better" : "worse",
    description: `${isHigher ? "Up" : "Down"} ${Math.abs(difference)}`,
  };
}

function getAgeDistance(report: Report): number | null {
  const { ageAtSampling } = report;
  if (ageAtSampling === null) return null;
  const microbiomeAge = getDisplayValue(getScore(report, "microbiome_age"), ageAtSampling);
  return Math.abs(microbiomeAge - ageAtSampling);
}

function assessAgeChange(previous: Report, current: Report): Assessment {
  const previousDistance = getAgeDistance(previous);
  const currentDistance = getAgeDistance(current);
  if (previousDistance === null || currentDistance === null) {
    return { trend: "unrated", description: "Age at sampling unknown" };
  }
  const years = Number(Math.abs(currentDistance - previousDistance).toFixed(1));
  if (years < MIN_CHANGE_YEARS) {
    return { trend: "same", description: "About as close to your age" };
  }
  return currentDistance < previousDistance
    ? { trend: "better", description: `${formatCount(years, "year")} closer to your age` }
    : { trend: "worse", description: `${formatCount(years, "year")} further from your age` };
}

/** Compares displayed values, so that the difference agrees with the two numbers beside it. */
export function compareScore(key: ScoreKey, previous: Report, current: Report): ScoreChange {
  const previousValue = getDisplayValue(getScore(previous, key), previous.ageAtSampling);
  const currentValue = getDisplayValue(getScore(current, key), current.ageAtSampling);
  const assessment =
    key === "microbiome_age"
      ? assessAgeChange(previous, current)
      : assessPointsChange(key, currentValue - previousValue);
  return { key, previousValue, currentValue, ...assessment };
}
