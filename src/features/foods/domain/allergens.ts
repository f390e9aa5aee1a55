import { ALLERGEN_PHRASES } from "./allergenNames";
import { mergeDistinct } from "./arrays";
import type { Mention, ParsedText } from "./ingredientParser";
import { overlapsAny } from "./phraseIndex";
import type { Allergen } from "./types";

function listMentionAllergens({ ingredient, claims }: Mention): Allergen[] {
  if (claims.length === 0) return ingredient.allergens;
  const absentAllergens = claims.flatMap((claim) => claim.absentAllergens);
  return ingredient.allergens.filter((allergen) => !absentAllergens.includes(allergen));
}

/** The distinct allergens of the entries that a text names, and those that its other words name. */
export function listAllergens({
  words,
  mentions,
  ignoredSpans,
  isUnrecognized,
}: ParsedText): readonly Allergen[] {
  let allergens: readonly Allergen[] = [];
  for (const mention of mentions)
    allergens = mergeDistinct(allergens, listMentionAllergens(mention));
  if (!isUnrecognized) return allergens;
  for (const match of ALLERGEN_PHRASES.findAll(words)) {
    if (overlapsAny(match, mentions) || overlapsAny(match, ignoredSpans)) continue;
    allergens = mergeDistinct(allergens, match.value);
  }
  return allergens;
}
