import { appendDistinct, mergeDistinct } from "./arrays";
import { contradictsClaims, type DietaryClaim } from "./dietaryClaims";
import { findIgnoredSpan, type ParsedText } from "./ingredientParser";
import type { IngredientReference } from "./ingredientReference";
import { getLength, isOverlapping, PhraseIndex, type PhraseMatch, type Span } from "./phraseIndex";
import type { FoodScore, Ingredient } from "./types";
import { SEPARATOR, splitWords } from "./words";

type FoodsByIngredient = Map<Ingredient, readonly FoodScore[]>;

/** "Beans, green" and "Pepper (black)" are also "green beans" and "black pepper". */
function listWordOrders(name: string): (readonly string[])[] {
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

function linkFood(
  foodsByIngredient: FoodsByIngredient,
  ingredient: Ingredient,
  food: FoodScore,
): void {
  foodsByIngredient.set(ingredient, appendDistinct(foodsByIngredient.get(ingredient) ?? [], food));
}

/** The foods of one report, linked to the reference entries that they name. */
export class LabFoods {
  private readonly foodsByNamedIngredient: FoodsByIngredient = new Map();
  private readonly foodsByAliasedIngredient: FoodsByIngredient = new Map();
  /** The names and aliases that the reference lacks. */
  private readonly labPhrases = new PhraseIndex<readonly FoodScore[]>();

  constructor(
    foodScores: FoodScore[],
    private readonly reference: IngredientReference,
  ) {
    for (const food of foodScores) {
      this.addName(food, food.name, this.foodsByNamedIngredient);
      for (const alias of food.aliases) this.addName(food, alias, this.foodsByAliasedIngredient);
    }
  }

  private addName(food: FoodScore, name: string, foodsByIngredient: FoodsByIngredient): void {
    const exactIngredient = this.reference.findExactIngredient(name);
    if (exactIngredient) return linkFood(foodsByIngredient, exactIngredient, food);
    for (const words of listWordOrders(name)) {
      const ingredient = this.reference.phrases.get(words);
      if (ingredient) linkFood(foodsByIngredient, ingredient, food);
      else this.labPhrases.set(words, appendDistinct(this.labPhrases.get(words) ?? [], food));
    }
  }

  /** The lab food that `name` itself is, as opposed to one that it is made from. */
  findFood(name: string): FoodScore | undefined {
    const ingredient = this.reference.findIngredient(name);
    return (
      ingredient
        ? this.foodsByNamedIngredient.get(ingredient)
        : this.labPhrases.get(splitWords(name))
    )?.[0];
  }

  /** The lab's own phrases in a text, unless a reference phrase is as long or crosses one. */
  findLabPhrases({
    words,
    mentions,
    ignoredSpans,
  }: ParsedText): PhraseMatch<readonly FoodScore[]>[] {
    return this.labPhrases.findLongest(
      words,
      (match) =>
        !findIgnoredSpan(words, match) &&
        [...mentions, ...ignoredSpans].every(
          (span) => !isOverlapping(span, match) || isInside(span, match),
        ),
    );
  }

  /** The distinct lab foods that a text names or is made from. */
  matchFoods(
    parsedText: ParsedText,
    labPhrases = this.findLabPhrases(parsedText),
  ): readonly FoodScore[] {
    let foods: readonly FoodScore[] = [];
    for (const mention of parsedText.mentions) {
      if (isInsideAny(mention, labPhrases)) continue;
      foods = mergeDistinct(foods, this.resolveFoods(mention.ingredient, mention.claims));
    }
    for (const phrase of labPhrases) foods = mergeDistinct(foods, phrase.value);
    return foods;
  }

  /** A lab name outranks a lab alias, and both outrank base foods. "Vegan pesto" skips Parmesan. */
  private resolveFoods(ingredient: Ingredient, claims: DietaryClaim[]): readonly FoodScore[] {
    const ownFoods =
      this.foodsByNamedIngredient.get(ingredient) ?? this.foodsByAliasedIngredient.get(ingredient);
    if (ownFoods && !contradictsClaims(ingredient, claims)) return ownFoods;
    let foods: readonly FoodScore[] = [];
    for (const base of this.reference.listBaseFoods(ingredient)) {
      foods = mergeDistinct(foods, this.resolveFoods(base, claims));
    }
    return foods;
  }
}
