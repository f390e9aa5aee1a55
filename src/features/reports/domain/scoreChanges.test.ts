import { buildReport, buildScores } from "@dev/testing/reportFixtures";

import type { ScoreKey } from "./report";
import { compareScore } from "./scoreChanges";

function buildReportWithScore(key: ScoreKey, value: number, ageAtSampling: number | null = 34) {
  return buildReport({ ageAtSampling, scores: buildScores({ [key]: [value, "moderate"] }) });
}

test.each([
  ["microbiome_diversity", 58, 74, "better", "Up 16"],
  ["microbiome_diversity", 60, 50, "worse", "Down 10"],
  ["sugar_index", 60, 80, "worse", "Up 20"],
  ["sugar_index", 80, 60, "better", "Down 20"],
  ["lactose_sensitivity", 31, 55, "better", "Up 24"],
  ["microbiome_diversity", 65, 74, "same", "About the same"],
  ["sugar_index", 70, 69, "same", "About the same"],
  ["microbiome_age", 43, 36, "better", "7 years closer to your age"],
  ["microbiome_age", 34, 28, "worse", "6 years further from your age"],
  ["microbiome_age", 39, 29, "same", "About as close to your age"],
] as const)("%s from %d to %d is %s", (key, previousValue, currentValue, trend, description) => {
  const change = compareScore(
    key,
    buildReportWithScore(key, previousValue),
    buildReportWithScore(key, currentValue),
  );

  expect(change).toMatchObject({ trend, description });
});

test("a Microbiome Age that rises with the person's age is the same", () => {
  const previous = buildReportWithScore("microbiome_age", 36, 34);
  const current = buildReportWithScore("microbiome_age", 42, 40);

  expect(compareScore("microbiome_age", previous, current).trend).toBe("same");
});

test("Microbiome Age is not rated while an age at sampling is unknown", () => {
  const previous = buildReportWithScore("microbiome_age", 60, null);

  expect(compareScore("microbiome_age", previous, buildReport()).trend).toBe("unrated");
});
