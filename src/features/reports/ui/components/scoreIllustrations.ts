import crescentMoon from "@lobehub/fluent-emoji-3d/assets/1f319.webp";
import earOfRice from "@lobehub/fluent-emoji-3d/assets/1f33e.webp";
import herb from "@lobehub/fluent-emoji-3d/assets/1f33f.webp";
import tangerine from "@lobehub/fluent-emoji-3d/assets/1f34a.webp";
import bread from "@lobehub/fluent-emoji-3d/assets/1f35e.webp";
import chips from "@lobehub/fluent-emoji-3d/assets/1f35f.webp";
import sweet from "@lobehub/fluent-emoji-3d/assets/1f36c.webp";
import pill from "@lobehub/fluent-emoji-3d/assets/1f48a.webp";
import droplet from "@lobehub/fluent-emoji-3d/assets/1f4a7.webp";
import fire from "@lobehub/fluent-emoji-3d/assets/1f525.webp";
import shield from "@lobehub/fluent-emoji-3d/assets/1f6e1-fe0f.webp";
import avocado from "@lobehub/fluent-emoji-3d/assets/1f951.webp";
import glassOfMilk from "@lobehub/fluent-emoji-3d/assets/1f95b.webp";
import microbe from "@lobehub/fluent-emoji-3d/assets/1f9a0.webp";
import beans from "@lobehub/fluent-emoji-3d/assets/1fad8.webp";

import type { ScoreKey } from "../../domain/report";

export const SCORE_ILLUSTRATIONS: Record<ScoreKey, number> = {
  microbiome_age: microbe,
  microbiome_diversity: herb,
  antibiotic_damage: pill,
  metabolic_score: fire,
  carbohydrate_metabolism: bread,
  protein_metabolism: beans,
  fat_metabolism: avocado,
  vitamin_synthesis: tangerine,
  lactose_sensitivity: glassOfMilk,
  gluten_sensitivity: earOfRice,
  sugar_index: sweet,
  processed_food_index: chips,
  bowel_motility: droplet,
  autoimmunity_index: shield,
  sleep_quality: crescentMoon,
};
