import type { Schemas } from "@/shared/api/types";

import type { AnswerName } from "./answers";

type DraftAnswers = Schemas["DraftAnswers"];
type Questionnaire = Schemas["KitQuestionnaire"];

export type StepId =
  "about" | "body" | "diet" | "digestion" | "antibiotics" | "sleep" | "allergies";

export interface Step {
  id: StepId;
  section: string;
  question: string;
  hint: string;
  requiredAnswers: AnswerName[];
}

export const STEPS: Step[] = [
  {
    id: "about",
    section: "About you",
    question: "First, about you",
    hint: "This helps the lab read your sample.",
    requiredAnswers: ["age", "sex"],
  },
  {
    id: "body",
    section: "Body",
    question: "Your height and weight?",
    hint: "A close guess is fine.",
    requiredAnswers: ["heightCm", "weightKg"],
  },
  {
    id: "diet",
    section: "Diet",
    question: "How do you eat?",
    hint: "Your recipes will follow this. You can change it later in Settings.",
    requiredAnswers: ["dietType"],
  },
  {
    id: "digestion",
    section: "Digestion",
    question: "Any of these lately?",
    hint: "Choose all that apply.",
    requiredAnswers: ["symptoms"],
  },
  {
    id: "antibiotics",
    section: "Antibiotics",
    question: "Any antibiotics in the last 6\u00a0months?",
    hint: "They can change your gut bacteria for a while.",
    requiredAnswers: ["recentAntibiotics"],
  },
  {
    id: "sleep",
    section: "Sleep",
    question: "How long do you sleep?",
    hint: "Think of a usual night.",
    requiredAnswers: ["sleepHours"],
  },
  {
    id: "allergies",
    section: "Allergies",
    question: "Any food allergies?",
    hint: "We’ll keep them out of your suggestions.",
    requiredAnswers: ["allergies"],
  },
];

/** The review follows the last step. */
export const REVIEW_INDEX = STEPS.length;

export function isStepComplete(step: Step, answers: DraftAnswers): boolean {
  return step.requiredAnswers.every((name) => (answers[name] ?? null) !== null);
}

/** Returns REVIEW_INDEX if every step is complete. */
export function findFirstIncompleteIndex(answers: DraftAnswers): number {
  const index = STEPS.findIndex((step) => !isStepComplete(step, answers));
  return index === -1 ? REVIEW_INDEX : index;
}

/** Answers that come from an earlier kit are confirmed from the first step. */
export function findInitialStepIndex({ answers, updatedAt }: Questionnaire): number {
  return updatedAt === null ? 0 : findFirstIncompleteIndex(answers);
}

export function describeProgress({ answers, submitted, updatedAt }: Questionnaire): string {
  if (submitted) return "Submitted";
  if (updatedAt === null) return `${STEPS.length} short steps`;
  const completeCount = STEPS.filter((step) => isStepComplete(step, answers)).length;
  if (completeCount === STEPS.length) return "Not submitted yet";
  return `${completeCount} of ${STEPS.length} steps done`;
}
