"""Completes and corrects search words against the catalog's vocabulary."""

from collections import Counter
from collections.abc import Iterable

from rapidfuzz import process
from rapidfuzz.distance import OSA

# A shorter word is more often the start of a longer one, so it is completed even if it is known.
MIN_WORD_LENGTH = 3
MAX_COMPLETION_COUNT = 20
MIN_LENGTH_FOR_ONE_EDIT = 4
MIN_LENGTH_FOR_TWO_EDITS = 7


def find_nearest_word(word: str, candidates: list[str], max_edit_count: int) -> str | None:
    """The earliest of equally near `candidates` wins. Two swapped letters are one edit."""
    match = process.extractOne(word, candidates, scorer=OSA.distance, score_cutoff=max_edit_count)
    return match[0] if match else None


class Vocabulary:
    """Each list of words is ordered by frequency, highest first."""

    def __init__(self, words: Iterable[str]) -> None:
        self._word_counts = Counter(words)
        self._words = [word for word, _ in self._word_counts.most_common()]
        self._words_by_initial: dict[str, list[str]] = {}
        for word in self._words:
            self._words_by_initial.setdefault(word[0], []).append(word)

    def list_spellings(self, words: list[str]) -> list[list[str]]:
        """Return each word with, if the vocabulary lacks it, the words that it may stand for."""
        alternatives_by_word = {
            word: self._list_alternatives(word, may_be_unfinished=word == words[-1])
            for word in set(words)
            if len(word) < MIN_WORD_LENGTH or word not in self._word_counts
        }
        return [[word, *alternatives_by_word.get(word, [])] for word in words]

    def list_completions(self, prefix: str) -> list[str]:
        candidates = self._words_by_initial.get(prefix[0], [])
        return [word for word in candidates if word.startswith(prefix)]

    def _list_alternatives(self, word: str, *, may_be_unfinished: bool) -> list[str]:
        if may_be_unfinished and (completions := self.list_completions(word)):
            return completions[:MAX_COMPLETION_COUNT]
        correction = self._find_correction(word)
        return [correction] if correction else []

    def _find_correction(self, word: str) -> str | None:
        """Most typos are one edit that keeps the initial, so those few words are tried first."""
        if len(word) < MIN_LENGTH_FOR_ONE_EDIT:
            return None
        if correction := find_nearest_word(word, self._words_by_initial.get(word[0], []), 1):
            return correction
        max_edit_count = 2 if len(word) >= MIN_LENGTH_FOR_TWO_EDITS else 1
        return find_nearest_word(word, self._words, max_edit_count)
