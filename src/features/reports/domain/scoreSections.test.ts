import { buildReport, buildScores } from "@dev/testing/reportFixtures";

import { buildScoreSections } from "./scoreSections";

test("scores in the low band come first", () => {
  expect(buildScoreSections(buildReport())[0]).toMatchObject({
    title: "Focus on these",
    scores: [{ key: "lactose_sensitivity" }, { key: "sugar_index" }],
  });
});

test("a report with no low band has no focus section", () => {
  const scores = buildScores({ lactose_sensitivity: [50, "moderate"], sugar_index: [10, "good"] });

  expect(buildScoreSections(buildReport({ scores }))[0]?.title).toBe("Gut balance");
});
