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
        for text, recipe_ids in recipe_ids_by_text.items():
            stems = self._stemmer.stemWords(split_words(text))
            posting = Posting(join_stems(stems), recipe_ids)
            for stem in set(stems):
                self._postings_by_stem.setdefault(stem, []).append(posting)

    def find_recipe_ids(self, phrases: Iterable[str]) -> set[int]:
        """Return the recipes that contain any of `phrases`, which are normalised text."""
        matching_ids: set[int] = set()
        for phrase in phrases:
            stems = self._stemmer.stemWords(phrase.split())
            stemmed_phrase = join_stems(stems)
            postings = min((self._postings_by_stem.get(stem, []) for stem in stems), key=len)
            for stemmed_text, recipe_ids in postings:
                if stemmed_phrase in stemmed_text:
                    matching_ids.update(recipe_ids)
        return matching_ids
