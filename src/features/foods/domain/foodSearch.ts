import { SEPARATOR, splitWords } from "./words";

interface NamedFood {
  name: string;
  aliases: string[];
}

/**
 * Indexes reference entries or lab foods for search as you type. Each word of a query has to start
 * a word of one name or alias, or end one ("berry"). The closest names come first.
 */
export function createFoodSearch<Food extends NamedFood>(foods: Food[]): (query: string) => Food[] {
  const entries = foods.map((food) => ({
    food,
    names: [food.name, ...food.aliases].map(splitWords),
  }));

  return (query) => {
    const queryWords = splitWords(query).filter((word) => word !== SEPARATOR);
    if (queryWords.length === 0) return [];
    return entries
      .map(({ food, names }) => ({
        food,
        distance: Math.min(
          ...names.map((words, index) => getDistance(queryWords, words) + (index > 0 ? 0.5 : 0)),
        ),
      }))
      .filter(({ distance }) => distance < Infinity)
      .sort((first, second) => first.distance - second.distance)
      .map(({ food }) => food);
  };
}

function getDistance(queryWords: string[], nameWords: string[]): number {
  const isEveryWordFound = queryWords.every((queryWord) =>
    nameWords.some((word) => word.startsWith(queryWord) || word.endsWith(queryWord)),
  );
  if (!isEveryWordFound) return Infinity;
  const name = nameWords.join(" ");
  const query = queryWords.join(" ");
  if (name === query) return 0;
  return name.startsWith(query) ? 1 : 2;
}
