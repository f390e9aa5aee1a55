import { PhraseIndex } from "./phraseIndex";
import type { Allergen } from "./types";
import { splitWords } from "./words";

/** What people call an allergen, or a group of them. */
export const ALLERGENS_BY_NAME: Record<string, Allergen[]> = {
  celery: ["celery"],
  crustaceans: ["crustaceans"],
  dairy: ["milk"],
  "dairy products": ["milk"],
  eggs: ["eggs"],
  fish: ["fish"],
  gluten: ["gluten"],
  lupin: ["lupin"],
  milk: ["milk"],
  molluscs: ["molluscs"],
  mollusks: ["molluscs"],
  mustard: ["mustard"],
  nuts: ["tree_nuts", "peanuts"],
  peanuts: ["peanuts"],
  seafood: ["fish", "crustaceans", "molluscs"],
  sesame: ["sesame"],
  shellfish: ["crustaceans", "molluscs"],
  soy: ["soy"],
  soya: ["soy"],
  sulfites: ["sulphites"],
  sulphites: ["sulphites"],
  "tree nuts": ["tree_nuts"],
  wheat: ["wheat"],
};

// These show that an allergen is present, but their absence does not show that it is absent.
const ALLERGENS_BY_CONSTITUENT: Record<string, Allergen[]> = {
  albumen: ["eggs"],
  casein: ["milk"],
  colostrum: ["milk"],
  "cow’s milk": ["milk"],
  "egg white": ["eggs"],
  "egg yolk": ["eggs"],
  krill: ["crustaceans"],
  lactose: ["milk"],
  whey: ["milk"],
};

export const ALLERGEN_PHRASES = new PhraseIndex<Allergen[]>();
for (const [name, allergens] of Object.entries({
  ...ALLERGENS_BY_NAME,
  ...ALLERGENS_BY_CONSTITUENT,
})) {
  ALLERGEN_PHRASES.set(splitWords(name), allergens);
}
