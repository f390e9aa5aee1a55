import { buildProfileFormSchema } from "./profileForm";
import accountLimits from "../../../../fixtures/account-limits.json";

const CURRENT_YEAR = 2027;

function parseForm(values: { displayName?: string; birthYear?: string }) {
  return buildProfileFormSchema(CURRENT_YEAR).safeParse({
    displayName: "",
    birthYear: "",
    ...values,
  });
}

test("blank inputs clear their fields", () => {
  expect(parseForm({ displayName: " " }).data).toEqual({ displayName: null, birthYear: null });
});

test.each(accountLimits.displayNames)("name limits: $description", ({ text, isValid }) => {
  expect(parseForm({ displayName: text }).success).toBe(isValid);
});

test.each(accountLimits.ages)("birth year limits: age $age", ({ age, isValid }) => {
  expect(parseForm({ birthYear: `${CURRENT_YEAR - age}` }).success).toBe(isValid);
});

test.each(["90", "12/03/1990", "2e03"])("birth year %j gets a message with the range", (text) => {
  expect(parseForm({ birthYear: text }).error?.issues[0].message).toBe(
    "Enter a four-digit year from 1907 to 2026.",
  );
});
