import type { Band, ScoreKey } from "./report";
import { SCORE_DEFINITIONS, type ScoreDirection } from "./scoreDefinitions";

export const MAX_POINTS = 100;

export interface BandRange {
  band: Band;
  min: number;
  max: number;
}

export const BAND_RULES: Record<ScoreDirection, string> = {
  higherIsBetter: "70 and above is good, and under 40 is low.",
  higherIsWorse: "Under 40 is good, and 70 and above is low (worse).",
  closerToAgeIsBetter: "Within 3 years of your age is good, and within 8 is moderate.",
};

/** The ranges to draw behind a score, in ascending order. The server decides a score's band. */
export function getBandRanges(key: ScoreKey, ageAtSampling: number | null): BandRange[] {
  const { direction } = SCORE_DEFINITIONS[key];
  if (direction === "closerToAgeIsBetter") {
    return ageAtSampling === null ? [] : getAgeBandRanges(ageAtSampling);
  }
  const isInverted = direction === "higherIsWorse";
  return [
    { band: isInverted ? "good" : "low", min: 0, max: 40 },
    { band: "moderate", min: 40, max: 70 },
    { band: isInverted ? "low" : "good", min: 70, max: MAX_POINTS },
  ];
}

function getAgeBandRanges(age: number): BandRange[] {
  return [
    { band: "low", min: -Infinity, max: age - 8 },
    { band: "moderate", min: age - 8, max: age - 3 },
    { band: "good", min: age - 3, max: age + 3 },
    { band: "moderate", min: age + 3, max: age + 8 },
    { band: "low", min: age + 8, max: Infinity },
  ];
}
