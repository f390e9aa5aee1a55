import { toFollowingWord } from "./words";

export interface Span {
  start: number;
  /** The index after the last word. */
  end: number;
}

export interface PhraseMatch<Value> extends Span {
  value: Value;
}

interface TrieNode<Value> {
  /** Set if a phrase ends at this word. */
  value: Value | undefined;
  children: Map<string, TrieNode<Value>> | undefined;
}

/** Maps phrases, given as the result of splitWords, to values, and finds them in a text. */
export class PhraseIndex<Value> {
  private readonly root: TrieNode<Value> = { value: undefined, children: undefined };

  set(words: string[], value: Value): void {
    if (words.length === 0) return;
    let node = this.root;
    for (const word of words) {
      const key = node === this.root ? word : toFollowingWord(word);
      node.children ??= new Map();
      let child = node.children.get(key);
      if (!child) {
        child = { value: undefined, children: undefined };
        node.children.set(key, child);
      }
      node = child;
    }
    node.value = value;
  }

  get(words: string[]): Value | undefined {
    let node = this.root.children?.get(words[0] ?? "");
    for (let index = 1; node && index < words.length; index++) {
      node = node.children?.get(toFollowingWord(words[index]!));
    }
    return node?.value;
  }

  /** Every occurrence of every phrase, overlapping ones included. */
  findAll(words: string[]): PhraseMatch<Value>[] {
    const matches: PhraseMatch<Value>[] = [];
    for (let start = 0; start < words.length; start++) {
      let node = this.root.children?.get(words[start]!);
      for (let end = start + 1; node; end++) {
        if (node.value !== undefined) matches.push({ value: node.value, start, end });
        node = node.children?.get(toFollowingWord(words[end] ?? ""));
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

export function overlapsAny(span: Span, others: Span[]): boolean {
  for (const other of others) {
    if (isOverlapping(span, other)) return true;
  }
  return false;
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
    if (!overlapsAny(candidate, selected)) selected.push(candidate);
  }
  return selected.sort((first, second) => first.start - second.start);
}
