import { splitWords } from "./words";

export interface PhraseMatch<Value> {
  value: Value;
  start: number;
  /** The index after the last word. */
  end: number;
}

/** Maps phrases to values, and finds those phrases in a text. */
export class PhraseIndex<Value> {
  private readonly valuesByKey = new Map<string, Value>();
  private maxWordCount = 0;

  set(phrase: string, value: Value): void {
    const words = splitWords(phrase);
    if (words.length === 0) return;
    this.valuesByKey.set(words.join(" "), value);
    this.maxWordCount = Math.max(this.maxWordCount, words.length);
  }

  get(words: string[]): Value | undefined {
    return this.valuesByKey.get(words.join(" "));
  }

  findAll(words: string[]): PhraseMatch<Value>[] {
    const matches: PhraseMatch<Value>[] = [];
    for (let start = 0; start < words.length; start++) {
      const maxEnd = Math.min(words.length, start + this.maxWordCount);
      for (let end = start + 1; end <= maxEnd; end++) {
        const value = this.get(words.slice(start, end));
        if (value !== undefined) matches.push({ value, start, end });
      }
    }
    return matches;
  }
}

/**
 * Selects matches that do not overlap, longest first, and returns them in the order of the text.
 * Of two equally long ones the later wins, because "brown rice vinegar" is a rice vinegar.
 */
export function selectLongestMatches<Match extends PhraseMatch<unknown>>(
  matches: Match[],
): Match[] {
  const candidates = [...matches].sort(
    (first, second) =>
      second.end - second.start - (first.end - first.start) || second.start - first.start,
  );
  const selected: Match[] = [];
  for (const candidate of candidates) {
    if (selected.every(({ start, end }) => end <= candidate.start || start >= candidate.end)) {
      selected.push(candidate);
    }
  }
  return selected.sort((first, second) => first.start - second.start);
}
