import type { ScoreKey } from "./report";

export type ScoreDirection = "higherIsBetter" | "higherIsWorse" | "closerToAgeIsBetter";

export const SCORE_TOPICS = ["Gut balance", "Metabolism", "Diet and tolerance", "Body"] as const;

export interface ScoreDefinition {
  name: string;
  summary: string;
  direction: ScoreDirection;
  /** Replaces the direction's usual wording where the score's name suggests the opposite. */
  directionText?: string;
  topic: (typeof SCORE_TOPICS)[number];
}

/** In display order. */
export const SCORE_DEFINITIONS: Record<ScoreKey, ScoreDefinition> = {
  microbiome_age: {
    name: "Microbiome Age",
    summary: "The age group that your microbes resemble.",
    direction: "closerToAgeIsBetter",
    topic: "Gut balance",
  },
  microbiome_diversity: {
    name: "Microbiome Diversity",
    summary: "How many kinds of microbes you host.",
    direction: "higherIsBetter",
    topic: "Gut balance",
  },
  antibiotic_damage: {
    name: "Antibiotic Damage",
    summary: "Patterns often seen after antibiotics.",
    direction: "higherIsWorse",
    topic: "Gut balance",
  },
  metabolic_score: {
    name: "Metabolic Score",
    summary: "Microbes linked with a healthy metabolism.",
    direction: "higherIsBetter",
    topic: "Metabolism",
  },
  carbohydrate_metabolism: {
    name: "Carbohydrate Metabolism",
    summary: "Microbes that break down fibre and starch.",
    direction: "higherIsBetter",
    topic: "Metabolism",
  },
  protein_metabolism: {
    name: "Protein Metabolism",
    summary: "How your microbes may handle protein.",
    direction: "higherIsBetter",
    topic: "Metabolism",
  },
  fat_metabolism: {
    name: "Fat Metabolism",
    summary: "How your microbes may handle fat.",
    direction: "higherIsBetter",
    topic: "Metabolism",
  },
  vitamin_synthesis: {
    name: "Vitamin Synthesis",
    summary: "Microbes that can make B and K vitamins.",
    direction: "higherIsBetter",
    topic: "Metabolism",
  },
  lactose_sensitivity: {
    name: "Lactose Sensitivity",
    summary: "How you may handle milk sugar.",
    direction: "higherIsBetter",
    directionText: "Higher means better tolerance.",
    topic: "Diet and tolerance",
  },
  gluten_sensitivity: {
    name: "Gluten Sensitivity",
    summary: "How you may handle gluten.",
    direction: "higherIsBetter",
    directionText: "Higher means better tolerance.",
    topic: "Diet and tolerance",
  },
  sugar_index: {
    name: "Sugar Index",
    summary: "Signs of a sugar-rich diet.",
    direction: "higherIsWorse",
    topic: "Diet and tolerance",
  },
  processed_food_index: {
    name: "Processed Food Index",
    summary: "Signs of a highly processed diet.",
    direction: "higherIsWorse",
    topic: "Diet and tolerance",
  },
  bowel_motility: {
    name: "Bowel Motility",
    summary: "Microbes linked with regular bowel habits.",
    direction: "higherIsBetter",
    topic: "Body",
  },
  autoimmunity_index: {
    name: "Autoimmunity Index",
    summary: "Patterns studied in immune conditions.",
    direction: "higherIsWorse",
    topic: "Body",
  },
  sleep_quality: {
    name: "Sleep Quality",
    summary: "Microbes linked with sleeping well.",
    direction: "higherIsBetter",
    topic: "Body",
  },
};

export const SCORE_KEYS = Object.keys(SCORE_DEFINITIONS) as ScoreKey[];

export function isScoreKey(text: string): text is ScoreKey {
  return SCORE_KEYS.some((key) => key === text);
}
