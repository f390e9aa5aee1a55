import { addDistinct } from "./arrays";
import { contradictsClaims, type DietaryClaim } from "./dietaryClaims";
import { findIgnoredSpan, type ParsedText } from "./ingredientParser";
import type { IngredientReference } from "./ingredientReference";
import {
  getLength,
  isOverlapping,
  PhraseIndex,
  type PhraseMatch,
  selectLongestSpans,
  type Span,
} from "./phraseIndex";
import type { FoodScore, Ingredient } from "./types";
import { SEPARATOR, splitWords } from "./words";

/** "Beans, green" and "Pepper (black)" are also "green beans" and "black pepper". */
function listWordOrders(name: string): string[][] {
  const words = splitWords(name);
  const separatorIndex = words.indexOf(SEPARATOR);
  if (separatorIndex < 0) return [words];
  const qualifier = words.slice(separatorIndex).filter((word) => word !== SEPARATOR);
  const head = words.slice(0, separatorIndex);
  return [words, [...qualifier, ...head], [...head, ...qualifier]];
}

function isInside(inner: Span, outer: Span): boolean {
  return (
    outer.start <= inner.start && inner.end <= outer.end && getLength(inner) < getLength(outer)
  );
}

function isInsideAny(inner: Span, others: Span[]): boolean {
  return others.length > 0 && others.some((outer) => isInside(inner, outer));
}

/** The foods of one report, linked to the reference entries that they name. */
export class LabFoods {
  private readonly foodsByNamedIngredient = new Map<Ingredient, FoodScore[]>();
  private readonly foodsByAliasedIngredient = new Map<Ingredient, FoodScore[]>();
  /** The names and aliases that the reference lacks. */
  private readonly labPhrases = new PhraseIndex<FoodScore[]>();

  constructor(
    foodScores: FoodScore[],
    private readonly reference: IngredientReference,
  ) {
    for (const food of foodScores) {
      this.addName(food, food.name, this.foodsByNamedIngredient);
      for (const alias of food.aliases) this.addName(food, alias, this.foodsByAliasedIngredient);
    }
  }

  private addName(
    food: FoodScore,
    name: string,
    foodsByIngredient: Map<Ingredient, FoodScore[]>,
  ): void {
    for (const words of listWordOrders(name)) {
      const ingredient = this.reference.phrases.get(words);
      if (ingredient) {
        foodsByIngredient.set(ingredient, [...(foodsByIngredient.get(ingredient) ?? []), food]);
      } else {
        this.labPhrases.set(words, [...(this.labPhrases.get(words) ?? []), food]);
      }
    }
  }

  /** The lab food that `name` itself is, as opposed to one that it is made from. */
  findFood(name: string): FoodScore | undefined {
    const words = splitWords(name);
    const ingredient = this.reference.phrases.get(words);
    return (
      ingredient ? this.foodsByNamedIngredient.get(ingredient) : this.labPhrases.get(words)
    )?.[0];
  }

  /** The lab's own phrases in a text, unless a reference phrase is as long or crosses one. */
  findLabPhrases({ words, mentions, ignoredSpans }: ParsedText): PhraseMatch<FoodScore[]>[] {
    const matches = this.labPhrases.findAll(words);
    if (matches.length === 0) return matches;
    const spans = [...mentions, ...ignoredSpans];
    return selectLongestSpans(
      matches.filter(
        (match) =>
          !findIgnoredSpan(words, match) &&
          spans.every((span) => !isOverlapping(span, match) || isInside(span, match)),
      ),
    );
  }

  /** The distinct lab foods that a text names or is made from. */
  matchFoods(parsedText: ParsedText, labPhrases = this.findLabPhrases(parsedText)): FoodScore[] {
    const foods: FoodScore[] = [];
    for (const mention of parsedText.mentions) {
      if (isInsideAny(mention, labPhrases)) continue;
      for (const food of this.resolveFoods(mention.ingredient, mention.claims))
        addDistinct(foods, food);
    }
    for (const phrase of labPhrases) {
      for (const food of phrase.value) addDistinct(foods, food);
    }
    return foods;
  }

  /** A lab name outranks a lab alias, and both outrank base foods. "Vegan pesto" skips Parmesan. */
  private resolveFoods(ingredient: Ingredient, claims: DietaryClaim[]): FoodScore[] {
    const foods =
      this.foodsByNamedIngredient.get(ingredient) ?? this.foodsByAliasedIngredient.get(ingredient);
    if (foods && !contradictsClaims(ingredient, claims)) return foods;
    return this.reference
      .listBaseFoods(ingredient)
      .flatMap((base) => this.resolveFoods(base, claims));
  }
}
