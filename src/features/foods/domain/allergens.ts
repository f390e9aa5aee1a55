import { ALLERGEN_PHRASES } from "./allergenNames";
import { mergeDistinct } from "./arrays";
import { listRemainingAllergens } from "./dietaryClaims";
import type { ParsedText } from "./ingredientParser";
import { overlapsAny } from "./phraseIndex";
import type { Allergen } from "./types";

/** The distinct allergens of the entries that a text names, and those that its other words name. */
export function listAllergens({
  words,
  mentions,
  ignoredSpans,
  isUnrecognized,
}: ParsedText): readonly Allergen[] {
  let allergens: readonly Allergen[] = [];
  for (const { ingredient, claims } of mentions) {
    allergens = mergeDistinct(allergens, listRemainingAllergens(ingredient, claims));
  }
  if (!isUnrecognized) return allergens;
  for (const match of ALLERGEN_PHRASES.findAll(words)) {
    if (overlapsAny(match, mentions) || overlapsAny(match, ignoredSpans)) continue;
    allergens = mergeDistinct(allergens, match.value);
  }
  return allergens;
}
