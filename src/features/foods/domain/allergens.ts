import { ALLERGEN_PHRASES } from "./allergenNames";
import type { Mention, ParsedText } from "./ingredientParser";
import { overlapsAny } from "./phraseIndex";
import type { Allergen } from "./types";

function listMentionAllergens({ ingredient, claims }: Mention): Allergen[] {
  if (claims.length === 0) return ingredient.allergens;
  const absentAllergens = claims.flatMap((claim) => claim.absentAllergens);
  return ingredient.allergens.filter((allergen) => !absentAllergens.includes(allergen));
}

/** The allergens of the entries that a text names, and those that its other words name. */
export function listAllergens({
  words,
  mentions,
  ignoredSpans,
  isUnrecognized,
}: ParsedText): Allergen[] {
  const allergens: Allergen[] = [];
  for (const mention of mentions) {
    for (const allergen of listMentionAllergens(mention)) allergens.push(allergen);
  }
  if (!isUnrecognized) return allergens;
  for (const match of ALLERGEN_PHRASES.findAll(words)) {
    if (overlapsAny(match, mentions) || overlapsAny(match, ignoredSpans)) continue;
    allergens.push(...match.value);
  }
  return allergens;
}
