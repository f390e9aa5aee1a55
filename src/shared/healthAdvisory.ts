export const HEALTH_ADVISORY =
  "Innerleaf does not diagnose or treat any condition. Talk to your doctor before you change your diet or take supplements.";
