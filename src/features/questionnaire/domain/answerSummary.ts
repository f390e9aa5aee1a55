import { ALLERGEN_LABELS, DIET_LABELS } from "@/features/foods/domain/labels";
import type { Schemas } from "@/shared/api/types";
import { capitalize, formatCount } from "@/shared/format/text";

import { ANTIBIOTIC_USE_LABELS, SEX_LABELS, SYMPTOM_LABELS } from "./answerLabels";
import { toDraftAnswers } from "./answers";
import type { FormValues } from "./formValues";
import { isStepComplete, type Step } from "./steps";

function joinLabels(labels: string[]): string {
  return labels.length > 0 ? labels.join(", ") : "None";
}

/** One line that restates a step's answers, in the units in which they were typed. */
export function summarizeStep(step: Step, values: FormValues): string {
  const draftAnswers = toDraftAnswers(values);
  if (!isStepComplete(step, draftAnswers)) return "Not answered";
  // Each case reads only the answers of its own step, which is complete.
  const answers = draftAnswers as Required<Schemas["Answers"]>;

  switch (step.id) {
    case "about":
      return `${formatCount(answers.age, "year")} old · ${SEX_LABELS[answers.sex]}`;
    case "body":
      return values.unitSystem === "metric"
        ? `${answers.heightCm} cm · ${answers.weightKg} kg`
        : `${values.heightFeet} ft ${values.heightInches || 0} in · ${values.weightPounds} lb`;
    case "diet":
      return DIET_LABELS[answers.dietType];
    case "digestion":
      return joinLabels(answers.symptoms.map((symptom) => SYMPTOM_LABELS[symptom]));
    case "antibiotics":
      return ANTIBIOTIC_USE_LABELS[answers.recentAntibiotics];
    case "sleep":
      return `${formatCount(answers.sleepHours, "hour")} a night`;
    case "allergies":
      return joinLabels([
        ...answers.allergies.map((allergen) => ALLERGEN_LABELS[allergen]),
        ...answers.excludedFoods.map(capitalize),
      ]);
  }
}
