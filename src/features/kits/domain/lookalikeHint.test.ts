import { getLookalikeHint } from "./lookalikeHint";

test.each([
  { text: "A0B222222X", typedText: "AOB222222X", expectedHint: /letter O be the number 0/ },
  { text: "AOB222222L", typedText: "A0B222222L", expectedHint: /number 0 .* be the letter O/ },
  { text: "A1B222222Y", typedText: "aib2-22222 y", expectedHint: /letter I be the number 1/ },
  { text: "AIB222222F", typedText: "A1B222222F", expectedHint: /number 1 .* be the letter I/ },
])("the hint for $typedText in place of $text names the character", (testCase) => {
  expect(getLookalikeHint(testCase.typedText)).toMatch(testCase.expectedHint);
});

test("a confused check digit is named", () => {
  expect(getLookalikeHint("444444444O")).toMatch(/letter O be the number 0/);
});

test("a character that is confused twice is named", () => {
  expect(getLookalikeHint("AOBO22222V")).toMatch(/letter O be the number 0/);
});

test("a code that no one replacement corrects gets the general hint", () => {
  expect(getLookalikeHint("AOBI22222W")).toMatch(/looks like/);
});

test("a code without a lookalike character gets no hint", () => {
  expect(getLookalikeHint("7KQ2M9XA4B")).toBeNull();
});

test("an incomplete code gets no hint", () => {
  expect(getLookalikeHint("AOB")).toBeNull();
});
