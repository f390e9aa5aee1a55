import type { Schemas } from "@/shared/api/types";

export type Report = Schemas["ReportSummary"];
export type Score = Schemas["Score"];
export type ScoreKey = Schemas["ScoreKey"];
export type Band = Schemas["Band"];

export const BANDS: readonly Band[] = ["good", "moderate", "low"];

export function getScore(report: Report, key: ScoreKey): Score {
  const score = report.scores.find((candidate) => candidate.key === key);
  if (!score) throw new Error(`Report ${report.id} has no score with key ${key}.`);
  return score;
}

/** The report issued before `report`. `reports` is ordered newest first. */
export function findPreviousReport(reports: readonly Report[], report: Report): Report | undefined {
  return reports[reports.findIndex(({ id }) => id === report.id) + 1];
}

export function countScoresInBand(report: Report, band: Band): number {
  return report.scores.filter((score) => score.band === band).length;
}

export function sortSimilarProfiles(report: Report): Report["similarProfiles"] {
  return [...report.similarProfiles].sort((a, b) => b.similarityPct - a.similarityPct);
}
