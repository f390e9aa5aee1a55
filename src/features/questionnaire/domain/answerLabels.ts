import type { Schemas } from "@/shared/api/types";

export const SEX_LABELS: Record<Schemas["Sex"], string> = {
  female: "Female",
  male: "Male",
  other: "Other",
};

export const ANTIBIOTIC_USE_LABELS: Record<Schemas["AntibioticUse"], string> = {
  yes: "Yes",
  no: "No",
  unknown: "Not sure",
};

export const SYMPTOM_LABELS: Record<Schemas["Symptom"], string> = {
  bloating: "Bloating",
  gas: "Wind",
  abdominal_pain: "Stomach pain",
  constipation: "Constipation",
  diarrhoea: "Diarrhoea",
  heartburn: "Heartburn",
  nausea: "Nausea",
};

export const SYMPTOMS = Object.keys(SYMPTOM_LABELS) as Schemas["Symptom"][];
