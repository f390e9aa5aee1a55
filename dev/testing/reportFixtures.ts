import type { Schemas } from "@/shared/api/types";

import type { FakeAccount } from "../fake-server/state";

type Report = Schemas["ReportSummary"];
type Score = Schemas["Score"];
type ScoreResults = Record<Score["key"], [value: number, band: Score["band"]]>;

const SCORE_RESULTS: ScoreResults = {
  microbiome_age: [36, "good"],
  microbiome_diversity: [74, "good"],
  metabolic_score: [71, "good"],
  carbohydrate_metabolism: [58, "moderate"],
  protein_metabolism: [77, "good"],
  fat_metabolism: [63, "moderate"],
  vitamin_synthesis: [82, "good"],
  lactose_sensitivity: [31, "low"],
  gluten_sensitivity: [72, "good"],
  sugar_index: [80, "low"],
  processed_food_index: [47, "moderate"],
  bowel_motility: [55, "moderate"],
  antibiotic_damage: [18, "good"],
  autoimmunity_index: [26, "good"],
  sleep_quality: [66, "moderate"],
};

/** All 15 scores. The server derives bands, so an override states its band too. */
export function buildScores(overrides: Partial<ScoreResults> = {}): Score[] {
  return Object.entries({ ...SCORE_RESULTS, ...overrides }).map(([key, [value, band]]) => ({
    key: key as Score["key"],
    value,
    unit: key === "microbiome_age" ? "years" : "points",
    band,
  }));
}

export function buildReport(overrides: Partial<Report> = {}): Report {
  return {
    id: "report-1",
    kitCode: "7KQ2M9XA4P",
    issuedAt: "2026-09-12T12:00:00Z",
    collectedOn: "2026-08-15",
    modelVersion: "2.1",
    ageAtSampling: 34,
    scores: buildScores(),
    similarProfiles: [
      { condition: "Irritable bowel syndrome", similarityPct: 34 },
      { condition: "Type 2 diabetes", similarityPct: 21 },
    ],
    ...overrides,
  };
}

interface ReportContent extends Partial<Report> {
  foodScores?: Omit<Schemas["FoodScore"], "reportId">[];
  supplements?: Omit<Schemas["SupplementSuggestion"], "reportId">[];
}

/** Adds a report to the account as its newest, with the given foods and supplements. */
export function addReport(
  account: FakeAccount,
  { foodScores = [], supplements = [], ...overrides }: ReportContent = {},
): Report {
  const report = buildReport({ id: `report-${account.reports.length + 1}`, ...overrides });
  account.reports.unshift(report);
  account.foodScores.push(...foodScores.map((food) => ({ ...food, reportId: report.id })));
  account.supplements.push(...supplements.map((entry) => ({ ...entry, reportId: report.id })));
  return report;
}
