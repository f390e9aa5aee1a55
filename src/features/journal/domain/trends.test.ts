import { buildCheckIn, buildPlantEntry } from "@dev/testing/journalFixtures";

import { type CheckIn, listRecentRedFlags } from "./checkIn";
import { buildJournalSummary } from "./journalSummary";
import { computeTrends } from "./trends";

const TODAY = "2027-01-13";

function computeCheckInTrends(checkIns: CheckIn[]) {
  return computeTrends({ checkIns, plantEntries: [] }, TODAY, 4);
}

test("a week's comfort is the mean of its check-ins, and null without any", () => {
  const { weeks } = computeCheckInTrends([
    buildCheckIn("2026-12-21", { comfort: 1 }),
    buildCheckIn("2027-01-11", { comfort: 2 }),
    buildCheckIn("2027-01-12", { comfort: 5 }),
  ]);

  expect(weeks.map((week) => week.meanComfort)).toEqual([1, null, null, 3.5]);
});

test("a check-in before the period is left out", () => {
  expect(computeCheckInTrends([buildCheckIn("2026-12-20")]).checkInCount).toBe(0);
});

test("stool types are grouped as hard, typical, loose and none", () => {
  const checkIns = [1, 2, 3, 5, 6, null].map((stoolType, index) =>
    buildCheckIn(`2027-01-0${index + 1}`, { stoolType }),
  );

  expect(computeCheckInTrends(checkIns).stoolDayCounts).toEqual({
    hard: 2,
    typical: 2,
    loose: 1,
    none: 1,
  });
});

test("symptoms are listed with the most frequent first", () => {
  const { symptoms } = computeCheckInTrends([
    buildCheckIn("2027-01-10", { symptoms: [{ symptom: "bloating", severity: 1 }] }),
    buildCheckIn("2027-01-11", { symptoms: [{ symptom: "nausea", severity: 3 }] }),
    buildCheckIn("2027-01-12", { symptoms: [{ symptom: "nausea", severity: 2 }] }),
  ]);

  expect(symptoms).toEqual([
    { symptom: "nausea", dayCount: 2, severeDayCount: 1 },
    { symptom: "bloating", dayCount: 1, severeDayCount: 0 },
  ]);
});

test("two foods of one species count as one plant", () => {
  const broccoli = buildPlantEntry("2027-01-11", "broccoli");
  const plantEntries = [broccoli, { ...broccoli, name: "kale" }, buildPlantEntry(TODAY, "onion")];

  expect(computeTrends({ checkIns: [], plantEntries }, TODAY, 4).meanPlantCount).toBe(2);
});

test("a red flag stays recent for two weeks", () => {
  const checkIns = [
    buildCheckIn("2026-12-30", { redFlags: ["black_stool"] }),
    buildCheckIn("2026-12-31", { redFlags: ["weight_loss"] }),
  ];

  expect(listRecentRedFlags(checkIns, TODAY)).toEqual(["weight_loss"]);
});

test("an empty journal has no summary", () => {
  expect(buildJournalSummary({ checkIns: [], plantEntries: [] }, TODAY)).toBeNull();
});

test("the summary lists red flags first", () => {
  const checkIns = [buildCheckIn("2026-11-02", { redFlags: ["blood_in_stool"] })];

  expect(buildJournalSummary({ checkIns, plantEntries: [] }, TODAY)?.rows[0]).toEqual({
    label: "Blood in your stool",
    value: "1 day, last on 2 November 2026",
  });
});
