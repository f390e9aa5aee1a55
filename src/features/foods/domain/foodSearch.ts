import { SEPARATOR, splitWords } from "./words";

interface NamedFood {
  name: string;
  aliases: string[];
}

const ALIAS_DISTANCE = 1.5;
// These end compound words, so that "berries" finds blueberries while "rice" does not find liquorice.
const COMPOUND_HEADS = new Set(splitWords("berry corn currant fish fruit melon milk nut pea seed"));

function splitSearchWords(text: string): string[] {
  return splitWords(text).filter((word) => word !== SEPARATOR);
}

function isWordMatch(queryWord: string, word: string): boolean {
  return (
    word.startsWith(queryWord) ||
    // The stem of "soy" is "soi", but "soya" keeps its "y".
    word.startsWith(queryWord.replace(/i$/, "y")) ||
    (COMPOUND_HEADS.has(queryWord) && word.endsWith(queryWord))
  );
}

function getDistance(queryWords: readonly string[], nameWords: readonly string[]): number {
  const isMatch = queryWords.every((queryWord) =>
    nameWords.some((word) => isWordMatch(queryWord, word)),
  );
  if (!isMatch) return Infinity;
  const name = nameWords.join(" ");
  const query = queryWords.join(" ");
  if (name === query) return 0;
  return name.startsWith(query) ? 1 : 2;
}

/**
 * Indexes reference entries or lab foods for search as you type. Each word of a query has to start
 * a word of one name or alias. The closest names come first.
 */
export function createFoodSearch<Food extends NamedFood>(foods: Food[]): (query: string) => Food[] {
  const entries = foods.map((food) => ({
    food,
    names: [food.name, ...food.aliases].map(splitSearchWords),
  }));

  return (query) => {
    const queryWords = splitSearchWords(query);
    if (queryWords.length === 0) return [];
    return entries
      .map(({ food, names }) => ({
        food,
        distance: Math.min(
          ...names.map(
            (words, index) => getDistance(queryWords, words) + (index > 0 ? ALIAS_DISTANCE : 0),
          ),
        ),
      }))
      .filter(({ distance }) => distance < Infinity)
      .sort((first, second) => first.distance - second.distance)
      .map(({ food }) => food);
  };
}
