import { joinWords } from "./words";

export interface Span {
  start: number;
  /** The index after the last word. */
  end: number;
}

export interface PhraseMatch<Value> extends Span {
  value: Value;
}

/** Maps phrases, given as the result of splitWords, to values, and finds them in a text. */
export class PhraseIndex<Value> {
  private readonly valuesByKey = new Map<string, Value>();
  private readonly maxLengthByFirstWord = new Map<string | undefined, number>();

  set(words: string[], value: Value): void {
    if (words.length === 0) return;
    this.valuesByKey.set(joinWords(words), value);
    if (words.length > (this.maxLengthByFirstWord.get(words[0]) ?? 0)) {
      this.maxLengthByFirstWord.set(words[0], words.length);
    }
  }

  get(words: string[]): Value | undefined {
    return this.valuesByKey.get(joinWords(words));
  }

  /** Every occurrence of every phrase, overlapping ones included. */
  findAll(words: string[]): PhraseMatch<Value>[] {
    const matches: PhraseMatch<Value>[] = [];
    for (let start = 0; start < words.length; start++) {
      const maxLength = this.maxLengthByFirstWord.get(words[start]) ?? 0;
      const maxEnd = Math.min(words.length, start + maxLength);
      for (let end = start + 1; end <= maxEnd; end++) {
        const value = this.get(words.slice(start, end));
        if (value !== undefined) matches.push({ value, start, end });
      }
    }
    return matches;
  }
}

export function getLength({ start, end }: Span): number {
  return end - start;
}

export function isOverlapping(first: Span, second: Span): boolean {
  return first.start < second.end && second.start < first.end;
}

/**
 * Selects spans that do not overlap, longest first, and returns them in the order of the text.
 * Of two equally long ones the later wins, because "brown rice vinegar" is a rice vinegar.
 */
export function selectLongestSpans<Match extends Span>(matches: Match[]): Match[] {
  if (matches.length < 2) return matches;
  const candidates = [...matches].sort(
    (first, second) => getLength(second) - getLength(first) || second.start - first.start,
  );
  const selected: Match[] = [];
  for (const candidate of candidates) {
    if (!selected.some((match) => isOverlapping(match, candidate))) selected.push(candidate);
  }
  return selected.sort((first, second) => first.start - second.start);
}
