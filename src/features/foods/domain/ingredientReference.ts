import { memoize } from "./memoize";
import { PhraseIndex } from "./phraseIndex";
import type { Ingredient } from "./types";
import { splitWords } from "./words";

function indexPhrases(ingredientsByName: Map<string, Ingredient>): PhraseIndex<Ingredient> {
  const phrases = new PhraseIndex<Ingredient>();
  ingredientsByName.forEach((ingredient, name) => phrases.set(splitWords(name), ingredient));
  return phrases;
}

/** The ingredient reference, indexed by name and alias. */
export class IngredientReference {
  private readonly ingredientsByLowerCaseName = new Map<string, Ingredient>();
  private phraseIndex: PhraseIndex<Ingredient> | undefined;

  constructor(ingredients: Ingredient[]) {
    for (const ingredient of ingredients) {
      this.ingredientsByLowerCaseName.set(ingredient.name.toLowerCase(), ingredient);
      for (const alias of ingredient.aliases) {
        this.ingredientsByLowerCaseName.set(alias.toLowerCase(), ingredient);
      }
    }
  }

  /** Built at the first use, because a text that is exactly a name or an alias does not need it. */
  get phrases(): PhraseIndex<Ingredient> {
    return (this.phraseIndex ??= indexPhrases(this.ingredientsByLowerCaseName));
  }

  /** The entry that has `name` as its name or an alias, ignoring only case. */
  findExactIngredient(name: string): Ingredient | undefined {
    return this.ingredientsByLowerCaseName.get(name.toLowerCase());
  }

  /** The entry whose name or alias is the whole of `name`, in any spelling. */
  findIngredient(name: string): Ingredient | undefined {
    return this.findExactIngredient(name) ?? this.phrases.get(splitWords(name));
  }

  readonly listBaseFoods = memoize(({ baseFoods }: Ingredient): readonly Ingredient[] =>
    baseFoods.map((name) => this.findExactIngredient(name)).filter((base) => base !== undefined),
  );

  /** Tests the entry itself and its base foods at every depth: spaghetti, pasta, wheat. */
  hasComponent(ingredient: Ingredient, isMatch: (component: Ingredient) => boolean): boolean {
    if (isMatch(ingredient)) return true;
    for (const base of this.listBaseFoods(ingredient)) {
      if (this.hasComponent(base, isMatch)) return true;
    }
    return false;
  }
}

/** Indexes `ingredients` once, and releases the index with the account's query cache. */
export const getIngredientReference = memoize(
  (ingredients: Ingredient[]) => new IngredientReference(ingredients),
  new WeakMap<Ingredient[], IngredientReference>(),
);
