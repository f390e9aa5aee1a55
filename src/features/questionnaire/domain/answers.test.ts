import { ANSWERS } from "@dev/testing/kitFixtures";

import { type AnswerName, answersSchema, findAnswerErrors, toDraftAnswers } from "./answers";
import { toFormValues } from "./formValues";
import limitCases from "../../../../fixtures/questionnaire-limits.json";

const emptyValues = toFormValues({});

test.each(limitCases.valid)("$field accepts $value", ({ field, value }) => {
  const values = toFormValues({ [field]: value });

  expect(toDraftAnswers(values)[field as AnswerName]).toEqual(value);
});

test.each(limitCases.invalid)("$field rejects $value with a message", ({ field, value }) => {
  const values = toFormValues({ [field]: value });

  expect(findAnswerErrors(values, [field as AnswerName])).toEqual({ [field]: expect.any(String) });
});

test("answers are unchanged by a round trip through the form", () => {
  expect(answersSchema.parse(toFormValues(ANSWERS))).toEqual(ANSWERS);
});

test.each(["72,5", "72.5", " 72.50 "])("%j is 72.5 kg", (weightKg) => {
  expect(toDraftAnswers({ ...emptyValues, weightKg }).weightKg).toBe(72.5);
});

test.each(["", " ", "7:30", "7-8", "1e1", "0x7", "7,5,1"])(
  "%j is not a number of hours",
  (text) => {
    expect(toDraftAnswers({ ...emptyValues, sleepHours: text })).not.toHaveProperty("sleepHours");
  },
);

test("a height in metres gets a message that names centimetres", () => {
  const errors = findAnswerErrors({ ...emptyValues, heightCm: "1,72" }, ["heightCm"]);

  expect(errors.heightCm).toContain("centimetres");
});

test("an imperial weight's message gives its limits in pounds", () => {
  const errors = findAnswerErrors({ ...emptyValues, unitSystem: "imperial" }, ["weightKg"]);

  expect(errors.weightKg).toContain("pounds");
});
