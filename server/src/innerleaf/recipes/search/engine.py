"""In-memory search over recipe titles, ingredients, cuisines, courses and dish types."""

from collections.abc import Sequence

from sqlalchemy import RowMapping

from innerleaf.catalog.reference import IngredientReference
from innerleaf.catalog.text import split_words
from innerleaf.recipes.search.phrase_index import PhraseIndex
from innerleaf.recipes.search.spelling import Vocabulary
from innerleaf.recipes.search.synonyms import WORD_SYNONYMS, build_terms


def list_labels(row: RowMapping) -> list[str]:
    return [label for label in [*row["cuisine"], row["course"], row["dish_type"]] if label]


def build_vocabulary(rows: Sequence[RowMapping], reference: IngredientReference) -> Vocabulary:
    """Imported ingredient text is left out, so that its own typos do not count as words."""
    texts = [text for row in rows for text in [row["title"], *list_labels(row)]]
    texts += [name for entry in reference.entries for name in entry.normalized_names]
    return Vocabulary(split_words(" ".join([*texts, *WORD_SYNONYMS])))


class SearchEngine:
    def __init__(self, rows: Sequence[RowMapping], reference: IngredientReference) -> None:
        self._reference = reference
        self._vocabulary = build_vocabulary(rows, reference)
        self._cuisines_by_id = {row["id"]: row["cuisine"] for row in rows}
        self._titles = PhraseIndex((row["id"], row["title"]) for row in rows)
        self._other_texts = PhraseIndex(
            (row["id"], text)
            for row in rows
            for text in [*row["ingredient_names"], *list_labels(row)]
        )

    def find_recipe_ids(self, query: str, cuisine: str) -> list[int]:
        """An empty `query` or `cuisine` does not filter."""
        recipe_ids = self._match_query(query) if query.strip() else list(self._cuisines_by_id)
        if not cuisine:
            return recipe_ids
        return [recipe_id for recipe_id in recipe_ids if cuisine in self._cuisines_by_id[recipe_id]]

    def _match_query(self, query: str) -> list[int]:
        """Every term must match. Titles with all the terms come first, then those with some."""
        words = split_words(query)
        spellings_by_index = [
            self._vocabulary.list_spellings(word, may_be_unfinished=index == len(words) - 1)
            for index, word in enumerate(words)
        ]
        terms = build_terms(spellings_by_index, self._reference)
        if not terms:
            return []
        title_ids_by_term = [self._titles.find_recipe_ids(phrases) for phrases in terms]
        matching_ids = set.intersection(
            *(
                title_ids | self._other_texts.find_recipe_ids(phrases)
                for phrases, title_ids in zip(terms, title_ids_by_term, strict=True)
            )
        )
        full_title_ids = set.intersection(*title_ids_by_term)
        any_title_ids = matching_ids & set.union(*title_ids_by_term)
        return [
            *sorted(full_title_ids),
            *sorted(any_title_ids - full_title_ids),
            *sorted(matching_ids - any_title_ids),
        ]
