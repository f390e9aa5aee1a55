import { z } from "zod";

import { ALLERGENS, DIET_TYPES } from "@/features/foods/domain/labels";
import type { Schemas } from "@/shared/api/types";

import { SYMPTOMS } from "./answerLabels";
import type { FormValues } from "./formValues";
import { parseDecimal } from "./measurements";

export type AnswerName = keyof Schemas["Answers"];
export type AnswerErrors = Partial<Record<AnswerName, string>>;

/** Validates FormValues and converts them to the API's answers. */
export const answersSchema = z.object({
  age: z.string().transform(parseDecimal).pipe(z.int().min(1).max(120)),
  sex: z.enum(["female", "male", "other"]),
  heightCm: z.string().transform(parseDecimal).pipe(z.number().min(100).max(230)),
  weightKg: z.string().transform(parseDecimal).pipe(z.number().min(30).max(300)),
  dietType: z.enum(DIET_TYPES),
  symptoms: z.array(z.enum(SYMPTOMS)),
  recentAntibiotics: z.enum(["yes", "no", "unknown"]),
  sleepHours: z.string().transform(parseDecimal).pipe(z.number().min(0).max(24)),
  allergies: z.array(z.enum(ALLERGENS)),
  excludedFoods: z.array(z.string()),
});

const ANSWER_NAMES = answersSchema.keyof().options;

const METRIC_MESSAGES: AnswerErrors = {
  age: "Enter your age in whole years, from 1 to 120.",
  sex: "Choose one to continue.",
  heightCm: "Enter your height in centimetres, from 100 to 230.",
  weightKg: "Enter your weight in kilograms, from 30 to 300.",
  dietType: "Choose the closest one to continue.",
  symptoms: "Choose at least one, or “None of these”.",
  recentAntibiotics: "Choose one to continue.",
  sleepHours: "Enter a number of hours from 0 to 24, such as 7.5.",
  allergies: "Choose your allergies, or “I have no allergies”.",
};

const ERROR_MESSAGES: Record<FormValues["unitSystem"], AnswerErrors> = {
  metric: METRIC_MESSAGES,
  imperial: {
    ...METRIC_MESSAGES,
    heightCm: "Enter whole feet and up to 11 inches, from 3 ft 4 in to 7 ft 6 in.",
    weightKg: "Enter your weight in pounds, from 67 to 661.",
  },
};

/** The valid answers, which are all that the server accepts in a draft. */
export function toDraftAnswers(values: FormValues): Schemas["DraftAnswers"] {
  return Object.fromEntries(
    ANSWER_NAMES.flatMap((name) => {
      const result = answersSchema.shape[name].safeParse(values[name]);
      return result.success ? [[name, result.data]] : [];
    }),
  );
}

export function findAnswerErrors(values: FormValues, names: readonly AnswerName[]): AnswerErrors {
  const validAnswers = toDraftAnswers(values);
  const invalidNames = names.filter((name) => validAnswers[name] === undefined);
  return Object.fromEntries(
    invalidNames.map((name) => [name, ERROR_MESSAGES[values.unitSystem][name]]),
  );
}
