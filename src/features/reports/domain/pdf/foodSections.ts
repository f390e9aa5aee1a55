import type { FoodGuide } from "@/features/foods/domain/foodGuide";
import { FOOD_GROUP_LABELS, formatFoodScore } from "@/features/foods/domain/labels";
import { listSupplementWarnings } from "@/features/foods/domain/supplementWarnings";
import type { FoodScore, Supplement } from "@/features/foods/domain/types";
import { capitalize } from "@/shared/format/text";

import {
  buildNoteSection,
  buildUnavailableSection,
  type PdfRow,
  type PdfSection,
} from "./pdfSection";
import { listFoodsToAvoid, listFoodsToEat } from "../leadingFoods";

const LEADING_FOOD_COUNT = 8;

function buildFoodCells(food: FoodScore | undefined): string[] {
  return food ? [food.name, formatFoodScore(food.score)] : ["", ""];
}

export function buildFoodsSection(guide: FoodGuide | undefined): PdfSection {
  const title = "Leading foods";
  if (!guide) return buildUnavailableSection(title);
  const foodsToEat = listFoodsToEat(guide);
  const foodsToAvoid = listFoodsToAvoid(guide);
  const rowCount = Math.min(Math.max(foodsToEat.length, foodsToAvoid.length), LEADING_FOOD_COUNT);
  if (rowCount === 0) return buildNoteSection(title, "There are none to list.");
  return {
    title,
    note: "The lab’s highest and lowest food scores, out of 10. Eat often leaves out foods that conflict with this person’s allergies or diet.",
    columns: [
      { title: FOOD_GROUP_LABELS.eat, widthPct: 38 },
      { title: "Score", widthPct: 12 },
      { title: FOOD_GROUP_LABELS.avoid, widthPct: 38 },
      { title: "Score", widthPct: 12 },
    ],
    rows: Array.from({ length: rowCount }, (_, index) => ({
      cells: [...buildFoodCells(foodsToEat[index]), ...buildFoodCells(foodsToAvoid[index])],
    })),
  };
}

function buildSupplementRow(supplement: Supplement, guide: FoodGuide): PdfRow {
  const { type, name, reason } = supplement;
  const warnings = listSupplementWarnings(supplement, guide).map(
    ({ label }) => `Warning: ${label}.`,
  );
  return {
    cells: [name, capitalize(type), [...warnings, reason].join(" ")],
    isBold: warnings.length > 0,
  };
}

/** Without `guide` the allergy warnings would be missing, so the section needs both. */
export function buildSupplementsSection(
  supplements: Supplement[] | undefined,
  guide: FoodGuide | undefined,
): PdfSection {
  const title = "Supplements that the lab suggests";
  if (!supplements || !guide) return buildUnavailableSection(title);
  if (supplements.length === 0) return buildNoteSection(title, "The lab suggests none.");
  return {
    title,
    note: guide.hasAllergies ? "Check each product’s label for allergens." : undefined,
    columns: [
      { title: "Supplement", widthPct: 30 },
      { title: "Type", widthPct: 12 },
      { title: "The lab’s reason", widthPct: 58 },
    ],
    rows: supplements.map((supplement) => buildSupplementRow(supplement, guide)),
  };
}
