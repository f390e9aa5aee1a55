import { CLAIM_PHRASES, contradictsClaims, type DietaryClaim } from "./dietaryClaims";
import { mergeGenericNouns } from "./genericNouns";
import { findImpliedClaim } from "./impliedClaims";
import type { IngredientReference } from "./ingredientReference";
import { overlapsAny, type PhraseMatch, type Span } from "./phraseIndex";
import { isPreparationWord } from "./preparationWords";
import { expandSharedHeads } from "./sharedHeads";
import type { Ingredient } from "./types";
import { getWord, SEPARATOR, splitWords } from "./words";

/** One reference entry that a text names. */
export interface Mention extends Span {
  ingredient: Ingredient;
  /** Not empty if the text names a substitute for the entry, such as "vegan cheese". */
  claims: DietaryClaim[];
}

export interface ParsedText {
  words: readonly string[];
  mentions: Mention[];
  /** Words that name a food without being an ingredient, such as "peanut-free". */
  ignoredSpans: Span[];
  isUnrecognized: boolean;
}

const FREE_CONTINUATIONS = new Set(splitWords("range run running roaming flowing of from"));
const COMPARISON_WORDS = new Set(splitWords("size sized shaped"));
const DISH_SHAPES = new Set(splitWords("bar drop ring square"));
const STANDARD_KINDS = new Set(splitWords("regular ordinary"));
const CONJUNCTIONS = new Set([SEPARATOR, ...splitWords("and or with plus")]);

/** False for "eggs free range" and "fish free of bones". */
function isAbsenceWord(words: readonly string[], index: number): boolean {
  return words[index] === "free" && !FREE_CONTINUATIONS.has(getWord(words, index + 1));
}

function hasConjunction(words: readonly string[], start: number, end: number): boolean {
  return words.slice(start, end).some((word) => CONJUNCTIONS.has(word));
}

/** In "3 cloves garlic" and "garlic, 3 cloves" the clove is a unit, not the spice. */
function isGarlicUnit(words: readonly string[], { start, end }: Span): boolean {
  const garlicIndex = words[end - 1] === "clove" ? words.indexOf("garlic") : -1;
  if (garlicIndex < 0) return false;
  if (garlicIndex >= end) return !hasConjunction(words, end, garlicIndex);
  // "garlic and cloves" and "garlic, ground cloves" name the spice.
  return garlicIndex < start && end - start === 1 && !CONJUNCTIONS.has(getWord(words, start - 1));
}

/** The span in which `match` names no ingredient: "sugar-free", "no-salt", "walnut-sized". */
export function findIgnoredSpan(words: readonly string[], match: Span): Span | undefined {
  if (isAbsenceWord(words, match.end) || COMPARISON_WORDS.has(getWord(words, match.end))) {
    return { start: match.start, end: match.end + 1 };
  }
  return getWord(words, match.start - 1) === "no" || isGarlicUnit(words, match) ? match : undefined;
}

/** The claims that are not part of a known phrase, as that in "gluten-free pasta" is. */
function findClaims(words: readonly string[], matches: Span[]): PhraseMatch<DietaryClaim>[] {
  const claims = CLAIM_PHRASES.findLongest(words);
  if (claims.length === 0) return claims;
  return claims.filter(
    (claim) =>
      (words[claim.end - 1] !== "free" || isAbsenceWord(words, claim.end - 1)) &&
      !matches.some(({ start, end }) => start <= claim.start && claim.end <= end),
  );
}

/** A claim applies to the next food only, and not across a conjunction: "vegan or real butter". */
function listStatedClaims(
  words: readonly string[],
  claimMatches: PhraseMatch<DietaryClaim>[],
  previousFoodEnd: number,
  foodStart: number,
): DietaryClaim[] {
  if (claimMatches.length === 0) return [];
  return claimMatches
    .filter((claim) => previousFoodEnd <= claim.start && claim.end <= foodStart)
    .filter((claim) => !hasConjunction(words, claim.end, foodStart))
    .map(({ value }) => value);
}

function buildMentions(
  words: readonly string[],
  matches: PhraseMatch<Ingredient>[],
  claimMatches: PhraseMatch<DietaryClaim>[],
): Mention[] {
  return matches.map((match, index) => {
    const { value: ingredient, start, end } = match;
    const previousEnd = index > 0 ? matches[index - 1]!.end : 0;
    const claims = listStatedClaims(words, claimMatches, previousEnd, start);
    const impliedClaim = findImpliedClaim(words, match, matches[index + 1]);
    if (impliedClaim) claims.push(impliedClaim);
    return { ingredient, start, end, claims: contradictsClaims(ingredient, claims) ? claims : [] };
  });
}

function isSubstitute({ claims }: Mention): boolean {
  return claims.length > 0;
}

function hasUnknownWord(words: readonly string[], mentions: Span[], ignoredSpans: Span[]): boolean {
  for (let start = 0; start < words.length; start++) {
    if (isPreparationWord(words[start]!)) continue;
    const span = { start, end: start + 1 };
    if (!overlapsAny(span, mentions) && !overlapsAny(span, ignoredSpans)) return true;
  }
  return false;
}

/** True for "onion rings" and "oat milk or regular", whose preparation words imply another food. */
function impliesAnotherFood(words: readonly string[], mentions: Span[]): boolean {
  let lastEnd = 0;
  for (const { end } of mentions) {
    if (DISH_SHAPES.has(getWord(words, end))) return true;
    lastEnd = end;
  }
  for (let index = lastEnd; index < words.length; index++) {
    if (STANDARD_KINDS.has(words[index]!)) return true;
  }
  return false;
}

function parseFreeText(words: readonly string[], reference: IngredientReference): ParsedText {
  const matches = reference.phrases.findLongest(words);
  const claims = findClaims(words, matches);
  const ignoredSpans: Span[] = claims.length > 0 ? [...claims] : [];
  for (const match of matches) {
    const span = findIgnoredSpan(words, match);
    if (span) ignoredSpans.push(span);
  }
  const foodMatches =
    ignoredSpans.length > 0
      ? matches.filter((match) => !overlapsAny(match, ignoredSpans))
      : matches;
  const singleFoods = mergeGenericNouns(words, foodMatches, reference);
  const mentions = buildMentions(words, expandSharedHeads(words, singleFoods, reference), claims);
  // Preparation words alone can name a food too: "2 whites", "jumbo shells".
  const isUnrecognized =
    mentions.length === 0 ||
    mentions.some(isSubstitute) ||
    hasUnknownWord(words, mentions, ignoredSpans) ||
    impliesAnotherFood(words, mentions);
  return { words, mentions, ignoredSpans, isUnrecognized };
}

/** The text whose `words` are nothing but a name of `ingredient`. */
export function buildEntryText(ingredient: Ingredient, words: readonly string[]): ParsedText {
  const mentions = [{ ingredient, start: 0, end: words.length, claims: [] }];
  return { words, mentions, ignoredSpans: [], isUnrecognized: false };
}

/** Finds the reference entries that an ingredient name or a line of free text names. */
export function parseIngredientText(text: string, reference: IngredientReference): ParsedText {
  const words = splitWords(text);
  const ingredient = reference.findExactIngredient(text) ?? reference.phrases.get(words);
  return ingredient ? buildEntryText(ingredient, words) : parseFreeText(words, reference);
}

/** The entry of a text that is recognized and names no other. */
export function findSoleEntry({ mentions, isUnrecognized }: ParsedText): Ingredient | undefined {
  return mentions.length === 1 && !isUnrecognized ? mentions[0]!.ingredient : undefined;
}
