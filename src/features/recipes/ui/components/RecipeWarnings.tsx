import type { ReactNode } from "react";

import { FOOD_WARNING_STYLES } from "@/features/foods/ui/components/FoodWarningBadges";
import { Badge } from "@/shared/ui/Badge";
import { Banner } from "@/shared/ui/Banner";

import type { RecipeWarning } from "../../domain/recipeWarnings";

const WARNING_STYLES = { ...FOOD_WARNING_STYLES, avoid: FOOD_WARNING_STYLES.allergy };

export function RecipeWarningBadges({ warnings }: { warnings: RecipeWarning[] }): ReactNode {
  return warnings.map(({ kind, label }) => (
    <Badge key={kind} label={label} className="self-start" {...WARNING_STYLES[kind]} />
  ));
}

export function RecipeWarningBanners({ warnings }: { warnings: RecipeWarning[] }): ReactNode {
  return warnings.map(({ kind, message }) => (
    <Banner key={kind} message={message} {...WARNING_STYLES[kind]} />
  ));
}
