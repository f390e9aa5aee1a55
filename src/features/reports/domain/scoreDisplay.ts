import { formatCount } from "@/shared/format/text";

import type { Band, Score, ScoreKey } from "./report";
import { SCORE_DEFINITIONS, type ScoreDirection } from "./scoreDefinitions";

export const BAND_NAMES: Record<Band, string> = { good: "Good", moderate: "Moderate", low: "Low" };

const DIRECTION_TEXTS: Record<ScoreDirection, string> = {
  higherIsBetter: "Higher is better.",
  higherIsWorse: "Higher is worse.",
  closerToAgeIsBetter: "Closer to your age is better.",
};

/**
 * The value to show, rounded so that it stays in its band: points down to a whole number, and
 * years to a tenth, away from the age that they are compared with.
 */
export function getDisplayValue(score: Score, ageAtSampling: number | null): number {
  if (score.unit === "points") return Math.floor(score.value);
  const round = ageAtSampling !== null && score.value > ageAtSampling ? Math.ceil : Math.floor;
  return round(score.value * 10) / 10;
}

export function getBandLabel({ key, band }: Score): string {
  const isInverted = SCORE_DEFINITIONS[key].direction === "higherIsWorse";
  return isInverted && band === "low" ? "Low (worse)" : BAND_NAMES[band];
}

export function getDirectionText(key: ScoreKey): string {
  const { direction, directionText } = SCORE_DEFINITIONS[key];
  return directionText ?? DIRECTION_TEXTS[direction];
}

/** "74 of 100" or "36 years". */
export function formatScore(score: Score, ageAtSampling: number | null): string {
  const value = getDisplayValue(score, ageAtSampling);
  return score.unit === "years" ? formatCount(value, "year") : `${value} of 100`;
}

export function describeAgeDifference(score: Score, ageAtSampling: number | null): string {
  if (ageAtSampling === null) return "The lab’s rating, as we don’t know your age";
  const difference = getDisplayValue(score, ageAtSampling) - ageAtSampling;
  if (difference === 0) return `The same as your age at sampling, ${ageAtSampling}`;
  const years = formatCount(Math.abs(difference), "year");
  return `${years} ${difference > 0 ? "above" : "below"} your age at sampling, ${ageAtSampling}`;
}

/** "Sugar Index, 80 of 100, Low (worse)". */
export function describeScore(score: Score, ageAtSampling: number | null): string {
  const { name } = SCORE_DEFINITIONS[score.key];
  return `${name}, ${formatScore(score, ageAtSampling)}, ${getBandLabel(score)}`;
}
