import { ALLERGEN_LABELS, DIET_LABELS } from "@/features/foods/domain/labels";
import type { JournalSummary } from "@/features/journal/domain/journalSummary";
import {
  ANTIBIOTIC_USE_LABELS,
  SEX_LABELS,
  SYMPTOM_LABELS,
} from "@/features/questionnaire/domain/answerLabels";
import type { Schemas } from "@/shared/api/types";
import { formatFullDate } from "@/shared/format/dates";
import { capitalize, formatCount } from "@/shared/format/text";

import { buildNoteSection, buildUnavailableSection, type PdfSection } from "./pdfSection";
import type { Report } from "../report";

const LABEL_VALUE_COLUMNS = [{ widthPct: 28 }, { widthPct: 72 }];
const TWO_PAIR_COLUMNS = [{ widthPct: 20 }, { widthPct: 36 }, { widthPct: 24 }, { widthPct: 20 }];
const UNKNOWN = "Not given";

function formatAnswer<Value>(
  value: Value | null | undefined,
  format: (value: Value) => string,
): string {
  return value === null || value === undefined ? UNKNOWN : format(value);
}

function formatNames(names: string[]): string {
  return names.map(capitalize).join(", ") || "None reported";
}

function formatAllergies({ allergies, excludedFoods }: Schemas["Profile"]): string {
  return formatNames([...allergies.map((allergen) => ALLERGEN_LABELS[allergen]), ...excludedFoods]);
}

export function buildPersonSection(
  report: Report,
  profile: Schemas["Profile"] | undefined,
): PdfSection {
  const name = profile?.displayName ?? profile?.email ?? UNKNOWN;
  const allergies = profile ? formatAllergies(profile) : "Not available";
  const rows = [
    ["Name", name, "Sample collected", formatFullDate(report.collectedOn)],
    [
      "Age at sampling",
      formatAnswer(report.ageAtSampling, String),
      "Report issued",
      formatFullDate(report.issuedAt),
    ],
    ["Current allergies and excluded foods", allergies, "Lab model", report.modelVersion],
  ];
  return {
    title: "Person and sample",
    columns: TWO_PAIR_COLUMNS,
    rows: rows.map((cells) => ({ cells })),
  };
}

export function buildQuestionnaireSection(
  questionnaire: Schemas["KitQuestionnaire"] | undefined,
): PdfSection {
  const title = "Questionnaire for this sample (self-reported)";
  if (!questionnaire) return buildUnavailableSection(title);
  // Until it is submitted, `answers` is a draft or a copy of an earlier kit's answers.
  if (!questionnaire.submitted) return buildNoteSection(title, "Not submitted.");

  const { answers } = questionnaire;
  const sex = formatAnswer(answers.sex, (value) => SEX_LABELS[value]);
  const height = formatAnswer(answers.heightCm, (value) => `${Math.round(value)} cm`);
  const weight = formatAnswer(answers.weightKg, (value) => `${Number(value.toFixed(1))} kg`);
  const diet = formatAnswer(answers.dietType, (value) => DIET_LABELS[value]);
  const sleep = formatAnswer(
    answers.sleepHours,
    (value) => `${formatCount(value, "hour")} a night`,
  );
  const antibiotics = formatAnswer(
    answers.recentAntibiotics,
    (value) => ANTIBIOTIC_USE_LABELS[value],
  );
  const symptoms = formatAnswer(answers.symptoms, (values) =>
    formatNames(values.map((value) => SYMPTOM_LABELS[value])),
  );
  const rows = [
    ["Sex", sex, "Diet", diet],
    ["Height and weight", `${height}, ${weight}`, "Sleep", sleep],
    ["Symptoms", symptoms, "Antibiotics in 6 months", antibiotics],
  ];
  return { title, columns: TWO_PAIR_COLUMNS, rows: rows.map((cells) => ({ cells })) };
}

export function buildJournalSection({ period, rows }: JournalSummary): PdfSection {
  return {
    title: "Journal (self-reported)",
    note: period,
    columns: LABEL_VALUE_COLUMNS,
    rows: rows.map(({ label, value }) => ({ cells: [label, value] })),
  };
}
