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

  set(words: readonly string[], value: Value): void {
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

  get(words: readonly string[]): Value | undefined {
    let node = this.root.children?.get(words[0] ?? "");
    for (let index = 1; node && index < words.length; index++) {
      node = node.children?.get(toFollowingWord(words[index]!));
    }
    return node?.value;
  }

  /** Every occurrence of every phrase, overlapping ones included. */
  findAll(words: readonly string[]): PhraseMatch<Value>[] {
    const matches: PhraseMatch<Value>[] = [];
    const firstNodes = this.root.children;
    if (!firstNodes) return matches;
    for (let start = 0; start < words.length; start++) {
      let node = firstNodes.get(words[start]!);
      for (let end = start + 1; node; end++) {
        if (node.value !== undefined) matches.push({ value: node.value, start, end });
        node = end < words.length ? node.children?.get(toFollowingWord(words[end]!)) : undefined;
      }
    }
    return matches;
  }

  /**
   * The phrases that do not overlap, chosen longest first, in the order of the text. Of two equally
   * long ones the later wins, because "brown rice vinegar" is a rice vinegar.
   */
  findLongest(
    words: readonly string[],
    isEligible?: (span: Span) => boolean,
  ): PhraseMatch<Value>[] {
    return this.findLongestBetween(words, 0, words.length, isEligible);
  }

  private findLongestBetween(
    words: readonly string[],
    rangeStart: number,
    rangeEnd: number,
    isEligible: ((span: Span) => boolean) | undefined,
  ): PhraseMatch<Value>[] {
    const firstNodes = this.root.children;
    if (!firstNodes || rangeStart === rangeEnd) return [];
    let longest: PhraseMatch<Value> | undefined;
    // The words outside these bounds are in no phrase, so they are not searched again.
    let firstStart = rangeEnd;
    let lastEnd = rangeStart;
    for (let start = rangeStart; start < rangeEnd; start++) {
      let node = firstNodes.get(words[start]!);
      for (let end = start + 1; node; end++) {
        const { value } = node;
        if (value !== undefined && (isEligible?.({ start, end }) ?? true)) {
          if (start < firstStart) firstStart = start;
          if (end > lastEnd) lastEnd = end;
          if (!longest || end - start >= getLength(longest)) longest = { value, start, end };
        }
        node = end < rangeEnd ? node.children?.get(toFollowingWord(words[end]!)) : undefined;
      }
    }
    if (!longest) return [];
    if (getLength(longest) === lastEnd - firstStart) return [longest];
    const before = this.findLongestBetween(words, firstStart, longest.start, isEligible);
    const after = this.findLongestBetween(words, longest.end, lastEnd, isEligible);
    return [...before, longest, ...after];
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
