import {
  convertHeightToImperial,
  convertHeightToMetric,
  convertWeightToImperial,
  convertWeightToMetric,
} from "./measurements";

test.each([
  ["5", "6", "167.6"],
  ["6", "", "182.9"],
  ["5", "6,5", "168.9"],
])("%s ft %s in is %s cm", (feet, inches, expectedCm) => {
  expect(convertHeightToMetric(feet, inches)).toBe(expectedCm);
});

test.each([
  ["5.6", ""],
  ["5", "12"],
  ["", "6"],
  ["5", "six"],
])("%j ft %j in is not a height", (feet, inches) => {
  expect(convertHeightToMetric(feet, inches)).toBe("");
});

test("a height just under six feet rounds to 6 ft 0 in", () => {
  expect(convertHeightToImperial("182.5")).toEqual({ heightFeet: "6", heightInches: "0" });
});

test("160 lb is 72.6 kg", () => {
  expect(convertWeightToMetric("160")).toBe("72.6");
});

test("72,5 kg is 159.8 lb", () => {
  expect(convertWeightToImperial("72,5")).toBe("159.8");
});
