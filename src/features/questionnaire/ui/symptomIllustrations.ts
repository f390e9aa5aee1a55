import balloonIllustration from "@lobehub/fluent-emoji-3d/assets/1f388.webp";
import turtleIllustration from "@lobehub/fluent-emoji-3d/assets/1f422.webp";
import dropletIllustration from "@lobehub/fluent-emoji-3d/assets/1f4a7.webp";
import windIllustration from "@lobehub/fluent-emoji-3d/assets/1f4a8.webp";
import fireIllustration from "@lobehub/fluent-emoji-3d/assets/1f525.webp";
import nauseaIllustration from "@lobehub/fluent-emoji-3d/assets/1f922.webp";
import lightningIllustration from "@lobehub/fluent-emoji-3d/assets/26a1.webp";

import type { Schemas } from "@/shared/api/types";

export const SYMPTOM_ILLUSTRATIONS: Record<Schemas["Symptom"], number> = {
  bloating: balloonIllustration,
  gas: windIllustration,
  abdominal_pain: lightningIllustration,
  constipation: turtleIllustration,
  diarrhoea: dropletIllustration,
  heartburn: fireIllustration,
  nausea: nauseaIllustration,
};
