import { z } from "zod";

const MAX_NAME_LENGTH = 80;
const MIN_AGE = 1;
const MAX_AGE = 120;

/** Turns the typed name and year into profile fields. A blank input clears its field. */
export function buildProfileFormSchema(
  currentYear: number,
): z.ZodType<
  { displayName: string | null; birthYear: number | null },
  { displayName: string; birthYear: string }
> {
  const [earliestYear, latestYear] = [currentYear - MAX_AGE, currentYear - MIN_AGE];
  const isYearInRange = (text: string): boolean =>
    /^\d{4}$/.test(text) && Number(text) >= earliestYear && Number(text) <= latestYear;
  return z.object({
    displayName: z
      .string()
      .trim()
      .refine(
        (name) => [...name].length <= MAX_NAME_LENGTH,
        `Use at most ${MAX_NAME_LENGTH} characters.`,
      )
      .transform((name) => name || null),
    birthYear: z
      .string()
      .trim()
      .refine(
        (text) => text === "" || isYearInRange(text),
        `Enter a four-digit year from ${earliestYear} to ${latestYear}.`,
      )
      .transform((text) => (text ? Number(text) : null)),
  });
}
