import contentIllustration from "@lobehub/fluent-emoji-3d/assets/1f60a.webp";
import neutralIllustration from "@lobehub/fluent-emoji-3d/assets/1f610.webp";
import painIllustration from "@lobehub/fluent-emoji-3d/assets/1f623.webp";
import frownIllustration from "@lobehub/fluent-emoji-3d/assets/1f641.webp";
import smileIllustration from "@lobehub/fluent-emoji-3d/assets/1f642.webp";

const COMFORT_ILLUSTRATIONS: Record<number, number> = {
  1: painIllustration,
  2: frownIllustration,
  3: neutralIllustration,
  4: smileIllustration,
  5: contentIllustration,
};

/** With no `comfort`, returns the face that invites a check-in. */
export function getComfortIllustration(comfort?: number): number {
  return COMFORT_ILLUSTRATIONS[comfort ?? 0] ?? smileIllustration;
}
