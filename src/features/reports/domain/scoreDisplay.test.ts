import fc from "fast-check";

import { getBandRanges } from "./bandRanges";
import type { Band, Score } from "./report";
import { SCORE_KEYS } from "./scoreDefinitions";
import {
  describeAgeDifference,
  getBandLabel,
  getDirectionText,
  getDisplayValue,
} from "./scoreDisplay";

const buildPoints = (value: number): Score => ({
  key: "sugar_index",
  value,
  unit: "points",
  band: "low",
});
const buildAge = (value: number): Score => ({
  key: "microbiome_age",
  value,
  unit: "years",
  band: "good",
});

const locatePoints = (value: number) => [value < 40, value < 70];
const locateAge = (value: number, age: number) =>
  [3, 8].map((years) => value >= age - years && value <= age + years);

/** Thousandths, so that values just beside a threshold are generated often. */
const offsets = fc.integer({ min: -999, max: 999 }).map((thousandths) => thousandths / 1000);

test("displayed points stay in the band of the exact value", () => {
  fc.assert(
    fc.property(fc.constantFrom(40, 70), offsets, (threshold, offset) => {
      const value = threshold + offset;
      expect(locatePoints(getDisplayValue(buildPoints(value), 34))).toEqual(locatePoints(value));
    }),
  );
});

test("a displayed Microbiome Age stays in the band of the exact value", () => {
  const ages = fc.integer({ min: 10, max: 110 });
  fc.assert(
    fc.property(ages, fc.constantFrom(-8, -3, 3, 8), offsets, (age, threshold, offset) => {
      const value = age + threshold + offset;
      expect(locateAge(getDisplayValue(buildAge(value), age), age)).toEqual(locateAge(value, age));
    }),
    { numRuns: 2000 },
  );
});

test.each([
  [36, 34, "2 years above your age at sampling, 34"],
  [33, 34, "1 year below your age at sampling, 34"],
  [37.04, 34, "3.1 years above your age at sampling, 34"],
  [34, 34, "The same as your age at sampling, 34"],
  [36, null, "The lab’s rating, as we don’t know your age"],
])("a Microbiome Age of %d at age %s reads “%s”", (value, age, expectedText) => {
  expect(describeAgeDifference(buildAge(value), age)).toBe(expectedText);
});

test("exactly the four inverted scores label their low band as worse", () => {
  const keys = SCORE_KEYS.filter(
    (key) => getBandLabel({ ...buildPoints(80), key }) === "Low (worse)",
  );

  expect(keys.sort()).toEqual([
    "antibiotic_damage",
    "autoimmunity_index",
    "processed_food_index",
    "sugar_index",
  ]);
});

test.each(SCORE_KEYS)("%s says which direction is better", (key) => {
  expect(getDirectionText(key)).toMatch(/better|worse/);
});

test.each(["lactose_sensitivity", "gluten_sensitivity"] as const)(
  "%s says that higher means better tolerance",
  (key) => {
    expect(getDirectionText(key)).toBe("Higher means better tolerance.");
  },
);

test("an inverted score draws its good band first", () => {
  const expectedBands: Band[] = ["good", "moderate", "low"];

  expect(getBandRanges("sugar_index", 34).map(({ band }) => band)).toEqual(expectedBands);
});
