import { resolveJournalDate, selectWeek } from "./weeks";

const TODAY = "2027-01-13";

test("a week runs from Monday to Sunday, across a new year too", () => {
  const records = ["2026-12-27", "2026-12-28", "2027-01-03", "2027-01-04"].map((date) => ({
    date,
  }));

  expect(selectWeek(records, "2027-01-01")).toEqual([
    { date: "2026-12-28" },
    { date: "2027-01-03" },
  ]);
});

test.each(["2026-10-26", "2027-01-12"])("the earlier day %s can be opened", (date) => {
  expect(resolveJournalDate(date, TODAY)).toBe(date);
});

test.each([undefined, "soon", "2026-11-31", "2027-01-14", "2026-10-25"])(
  "the date %s resolves to today",
  (date) => {
    expect(resolveJournalDate(date, TODAY)).toBe(TODAY);
  },
);
