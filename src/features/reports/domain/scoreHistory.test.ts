import { buildReport, buildScores } from "@dev/testing/reportFixtures";

import { buildScoreHistory } from "./scoreHistory";

test("the chart holds the six newest reports, oldest first", () => {
  const reports = [8, 7, 6, 5, 4, 3, 2, 1].map((number) => buildReport({ id: `${number}` }));

  const { points } = buildScoreHistory(reports, "sugar_index");

  expect(points.map(({ report }) => report.id)).toEqual(["3", "4", "5", "6", "7", "8"]);
});

test("the good band of Microbiome Age follows the age at each sampling", () => {
  const reports = [buildReport({ ageAtSampling: 36 }), buildReport({ ageAtSampling: 34 })];

  const { points } = buildScoreHistory(reports, "microbiome_age");

  expect(points.map(({ bandRanges }) => bandRanges.find(({ band }) => band === "good"))).toEqual([
    { band: "good", min: 31, max: 37 },
    { band: "good", min: 33, max: 39 },
  ]);
});

test("the age axis spans both the Microbiome Age and the person's age", () => {
  const report = buildReport({
    ageAtSampling: 22,
    scores: buildScores({ microbiome_age: [61, "low"] }),
  });

  expect(buildScoreHistory([report], "microbiome_age")).toMatchObject({ min: 10, max: 70 });
});
