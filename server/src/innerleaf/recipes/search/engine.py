"""In-memory search over recipe titles, ingredients, cuisines, courses and dish types."""

from collections.abc import Sequence

from sqlalchemy import RowMapping

from innerleaf.catalog.reference import IngredientReference
from innerleaf.catalog.text import split_words
from innerleaf.recipes.schemas import RecipeSearchResult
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
        self._all_ids: set[int] = {row["id"] for row in rows}
        self._ids_by_cuisine: dict[str, set[int]] = {}
        for row in rows:
            for cuisine in row["cuisine"]:
                self._ids_by_cuisine.setdefault(cuisine, set()).add(row["id"])
        self._titles = PhraseIndex((row["id"], row["title"]) for row in rows)
        self._other_texts = PhraseIndex(
            (row["id"], text)
            for row in rows
            for text in [*row["ingredient_names"], *list_labels(row)]
        )

    def find_recipes(self, query: str, cuisine: str) -> RecipeSearchResult:
        """An empty `query` or `cuisine` does not filter."""
        candidate_ids = self._ids_by_cuisine.get(cuisine, set()) if cuisine else self._all_ids
        if not query.strip():
            return RecipeSearchResult(recipe_ids=sorted(candidate_ids), title_match_count=0)

        words = split_words(query)
        spellings_by_index = self._vocabulary.list_spellings(words)
        result = self._match_words(spellings_by_index, candidate_ids)
        if result.recipe_ids or not words:
            return result
        # The last word can be unfinished although it is a word, as in "smoked chick".
        spellings_by_index[-1] += self._vocabulary.list_completions(words[-1])
        return self._match_words(spellings_by_index, candidate_ids)

    def _match_words(
        self, spellings_by_index: list[list[str]], candidate_ids: set[int]
    ) -> RecipeSearchResult:
        """Titles with every term come first, then titles with some, then the other matches."""
        terms = build_terms(spellings_by_index, self._reference)
        matching_ids = candidate_ids if terms else set()
        title_ids_by_term = [self._titles.find_recipe_ids(phrases) for phrases in terms]
        for phrases, title_ids in zip(terms, title_ids_by_term, strict=True):
            matching_ids = matching_ids & (title_ids | self._other_texts.find_recipe_ids(phrases))
        full_title_ids = matching_ids.intersection(*title_ids_by_term)
        any_title_ids = matching_ids & set().union(*title_ids_by_term)
        return RecipeSearchResult(
            recipe_ids=[
                *sorted(full_title_ids),
                *sorted(any_title_ids - full_title_ids),
                *sorted(matching_ids - any_title_ids),
            ],
            title_match_count=len(full_title_ids),
        )
