import { emailSchema, newPasswordSchema, parseCodeInput } from "./credentials";
import accountLimits from "../../../../fixtures/account-limits.json";

test("an address is trimmed and lowercased", () => {
  expect(emailSchema.parse("  Maya@Example.ORG\n")).toBe("maya@example.org");
});

test.each(["", "maya", "maya@example", "maya @example.org"])("%j is not an address", (text) => {
  expect(emailSchema.safeParse(text).success).toBe(false);
});

test.each(accountLimits.passwords)("password limits: $description", ({ text, isValid }) => {
  expect(newPasswordSchema.safeParse(text).success).toBe(isValid);
});

test("a password is not trimmed", () => {
  expect(newPasswordSchema.parse(" correct horse ")).toBe(" correct horse ");
});

test.each([
  { edit: "a typed digit", previousCode: "01", text: "012", expectedCode: "012" },
  { edit: "a deleted digit", previousCode: "012345", text: "01234", expectedCode: "01234" },
  { edit: "a pasted code", previousCode: "", text: "012 345", expectedCode: "012345" },
  { edit: "full-width digits", previousCode: "", text: "０１２３４５", expectedCode: "012345" },
  { edit: "a paste after digits", previousCode: "98", text: "98012345", expectedCode: "012345" },
  { edit: "a digit after a full code", previousCode: "999999", text: "9999990", expectedCode: "0" },
  {
    edit: "the pasted email",
    previousCode: "",
    text: "Your Innerleaf code is 012345. It works once, for 10 minutes.",
    expectedCode: "012345",
  },
])("code input: $edit", ({ previousCode, text, expectedCode }) => {
  expect(parseCodeInput(previousCode, text)).toBe(expectedCode);
});
