"""An inverted index from word stems to the recipes whose texts contain them."""

from collections import defaultdict
from collections.abc import Iterable
from typing import NamedTuple

from Stemmer import Stemmer

from innerleaf.catalog.text import split_words


class Posting(NamedTuple):
    """One distinct text, as the result of `join_stems`, and the recipes that have it."""

    stemmed_text: str
    recipe_ids: list[int]


def join_stems(stems: list[str]) -> str:
    """With the outer spaces, a substring test matches whole words only."""
    return f" {' '.join(stems)} "


class PhraseIndex:
    """A phrase matches within one text, so "red onion" never spans two ingredients."""

    def __init__(self, recipe_texts: Iterable[tuple[int, str]]) -> None:
        recipe_ids_by_text = defaultdict(list)
        for recipe_id, text in recipe_texts:
            recipe_ids_by_text[text].append(recipe_id)

        self._stemmer = Stemmer("english")
        self._postings_by_stem: dict[str, list[Posting]] = {}
        self._recipe_ids_by_stem: dict[str, list[int]] = {}
        for text, recipe_ids in recipe_ids_by_text.items():
            stems = self._stemmer.stemWords(split_words(text))
            posting = Posting(join_stems(stems), recipe_ids)
            for stem in set(stems):
                self._postings_by_stem.setdefault(stem, []).append(posting)
                self._recipe_ids_by_stem.setdefault(stem, []).extend(recipe_ids)

    def find_recipe_ids(self, phrases: Iterable[str]) -> set[int]:
        """Return the recipes that contain any of `phrases`, which are normalised text."""
        stems_by_phrase = [self._stemmer.stemWords(phrase.split()) for phrase in phrases]
        single_stems = {stems[0] for stems in stems_by_phrase if len(stems) == 1}
        matching_ids: set[int] = set()
        for stem in single_stems:
            matching_ids.update(self._recipe_ids_by_stem.get(stem, []))
        for stems in stems_by_phrase:
            # "red lentils" adds nothing to "lentils".
            if single_stems.isdisjoint(stems):
                matching_ids.update(self._find_phrase(stems))
        return matching_ids

    def _find_phrase(self, stems: list[str]) -> list[int]:
        stemmed_phrase = join_stems(stems)
        postings = min((self._postings_by_stem.get(stem, []) for stem in stems), key=len)
        return [
            recipe_id
            for stemmed_text, recipe_ids in postings
            if stemmed_phrase in stemmed_text
            for recipe_id in recipe_ids
        ]
