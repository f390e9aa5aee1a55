import fc from "fast-check";

import { computeCheckDigit, findKitCodeProblem, kitCodeSchema } from "./kitCode";
import cases from "../../../../fixtures/kit-codes.json";

const ALPHABET = "0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ";

const validCodes = fc
  .string({ unit: fc.constantFrom(...ALPHABET), minLength: 9, maxLength: 9 })
  .map((payload) => payload + computeCheckDigit(payload));

test.each(cases.valid)("$text is the code $code", ({ text, code }) => {
  expect(kitCodeSchema.parse(text)).toBe(code);
});

test.each(cases.invalid)("$text has a $problem problem", ({ text, problem }) => {
  expect(findKitCodeProblem(text)).toBe(problem);
});

test("case and separators are ignored", () => {
  const separators = fc.string({ unit: fc.constantFrom(" ", "-", "\t"), maxLength: 3 });

  fc.assert(
    fc.property(validCodes, separators, (code, separator) => {
      expect(kitCodeSchema.parse([...code.toLowerCase()].join(separator))).toBe(code);
    }),
  );
});

test("any single wrong character is detected", () => {
  const offsets = fc.integer({ min: 1, max: 35 });

  fc.assert(
    fc.property(validCodes, fc.nat(9), offsets, (code, index, offset) => {
      const wrongCharacter = ALPHABET[(ALPHABET.indexOf(code[index]) + offset) % 36];
      const text = code.slice(0, index) + wrongCharacter + code.slice(index + 1);

      expect(findKitCodeProblem(text)).toBe("checkDigit");
    }),
  );
});
