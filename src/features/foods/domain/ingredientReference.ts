import { PhraseIndex } from "./phraseIndex";
import type { Ingredient } from "./types";
import { splitWords } from "./words";

/** The ingredient reference, indexed by name and alias. */
export class IngredientReference {
  readonly phrases = new PhraseIndex<Ingredient>();
  private readonly ingredientsByName = new Map<string, Ingredient>();

  constructor(ingredients: Ingredient[]) {
    for (const ingredient of ingredients) {
      this.ingredientsByName.set(ingredient.name, ingredient);
      this.phrases.set(splitWords(ingredient.name), ingredient);
      for (const alias of ingredient.aliases) this.phrases.set(splitWords(alias), ingredient);
    }
  }

  /** The entry whose name or alias is the whole of `name`. */
  findIngredient(name: string): Ingredient | undefined {
    return this.ingredientsByName.get(name) ?? this.phrases.get(splitWords(name));
  }

  listBaseFoods(ingredient: Ingredient): Ingredient[] {
    return ingredient.baseFoods
      .map((name) => this.ingredientsByName.get(name))
      .filter((base) => base !== undefined);
  }

  /** Tests the entry itself and its base foods at every depth: spaghetti, pasta, wheat. */
  hasComponent(ingredient: Ingredient, isMatch: (component: Ingredient) => boolean): boolean {
    if (isMatch(ingredient)) return true;
    for (const name of ingredient.baseFoods) {
      const base = this.ingredientsByName.get(name);
      if (base && this.hasComponent(base, isMatch)) return true;
    }
    return false;
  }
}

// Keyed by the cached response, so an entry is released with the account's query cache.
const referencesByResponse = new WeakMap<Ingredient[], IngredientReference>();

/** Indexes `ingredients` once, however many reports and screens use them. */
export function getIngredientReference(ingredients: Ingredient[]): IngredientReference {
  const reference = referencesByResponse.get(ingredients) ?? new IngredientReference(ingredients);
  referencesByResponse.set(ingredients, reference);
  return reference;
}
