import { createFoodGuide } from "@/features/foods/domain/foodGuide";
import { buildFoodScores, INGREDIENTS } from "@dev/testing/foodFixtures";
import { ANSWERS } from "@dev/testing/kitFixtures";
import { buildReport, buildScores } from "@dev/testing/reportFixtures";

import { buildReportDocument, type ReportSources } from "./reportDocument";

const guide = createFoodGuide(buildFoodScores(), INGREDIENTS, {
  allergies: ["milk", "peanuts"],
  excludedFoods: [],
  dietType: null,
});
const questionnaire = {
  kitCode: "7KQ2M9XA4P",
  answers: ANSWERS,
  submitted: true,
  submittedAt: null,
  updatedAt: null,
};

function readSection(titleStart: string, sources: Partial<ReportSources>) {
  const { sections } = buildReportDocument({ report: buildReport(), ...sources });
  const { note, rows } = sections.find(({ title }) => title.startsWith(titleStart))!;
  return { note, rows: rows.map(({ cells }) => cells) };
}

test("a score has its value, band, direction and change", () => {
  const previousReport = buildReport({ scores: buildScores({ sugar_index: [65, "moderate"] }) });

  expect(readSection("Scores", { previousReport }).rows).toContainEqual([
    "Sugar Index",
    "80 of 100",
    "Low (worse)",
    "Higher is worse.",
    "Was 65, up 15",
  ]);
});

test("a change of the lab's model is stated", () => {
  const previousReport = buildReport({ modelVersion: "1.8" });

  expect(readSection("Scores", { previousReport }).note).toContain("from version 1.8 to 2.1");
});

test("submitted answers give the context", () => {
  expect(readSection("Questionnaire", { questionnaire }).rows.flat()).toEqual(
    expect.arrayContaining(["Female", "168 cm, 64.5 kg", "Omnivore", "Bloating"]),
  );
});

test("answers that were never submitted are left out", () => {
  const section = readSection("Questionnaire", {
    questionnaire: { ...questionnaire, submitted: false },
  });

  expect(section).toEqual({ note: "Not submitted.", rows: [] });
});

test("the leading foods pair the highest scores with the lowest", () => {
  expect(readSection("Leading foods", { guide }).rows[0]).toEqual([
    "Lentils",
    "9.6",
    "Garlic",
    "2.4",
  ]);
});

test("an allergen is not among the foods to eat", () => {
  expect(readSection("Leading foods", { guide }).rows.flat()).not.toContain("Peanut");
});

test("a supplement that names an allergen has a warning", () => {
  const supplements = [
    {
      reportId: "report-1",
      type: "probiotic" as const,
      name: "Milk cultures",
      reason: "Adds bacteria.",
    },
  ];

  expect(readSection("Supplements", { guide, supplements }).rows).toEqual([
    ["Milk cultures", "Probiotic", "Warning: Contains milk. Adds bacteria."],
  ]);
});

test.each(["Questionnaire", "Leading foods", "Supplements"])(
  "%s says so when its data is missing",
  (title) => {
    expect(readSection(title, {}).note).toMatch(/could not be loaded/);
  },
);
