import { z } from "zod";

import { ALLERGENS } from "@/features/foods/domain/labels";
import type { Schemas } from "@/shared/api/types";

import { SYMPTOMS } from "./answerLabels";
import { convertHeightToImperial, convertWeightToImperial } from "./measurements";

/**
 * What the inputs hold, valid or not. A null list is unanswered and an empty one means "none".
 * The imperial fields mirror heightCm and weightKg, which are the ones that are validated and sent.
 */
export const formValuesSchema = z.object({
  age: z.string(),
  sex: z.string(),
  unitSystem: z.enum(["metric", "imperial"]),
  heightCm: z.string(),
  heightFeet: z.string(),
  heightInches: z.string(),
  weightKg: z.string(),
  weightPounds: z.string(),
  dietType: z.string(),
  symptoms: z.array(z.enum(SYMPTOMS)).nullable(),
  recentAntibiotics: z.string(),
  sleepHours: z.string(),
  allergies: z.array(z.enum(ALLERGENS)).nullable(),
  excludedFoods: z.array(z.string()),
});

export type FormValues = z.infer<typeof formValuesSchema>;

export function toFormValues(answers: Schemas["DraftAnswers"]): FormValues {
  const heightCm = String(answers.heightCm ?? "");
  const weightKg = String(answers.weightKg ?? "");
  return {
    age: String(answers.age ?? ""),
    sex: answers.sex ?? "",
    unitSystem: "metric",
    heightCm,
    ...convertHeightToImperial(heightCm),
    weightKg,
    weightPounds: convertWeightToImperial(weightKg),
    dietType: answers.dietType ?? "",
    symptoms: answers.symptoms ?? null,
    recentAntibiotics: answers.recentAntibiotics ?? "",
    sleepHours: String(answers.sleepHours ?? ""),
    allergies: answers.allergies ?? null,
    excludedFoods: answers.excludedFoods ?? [],
  };
}
