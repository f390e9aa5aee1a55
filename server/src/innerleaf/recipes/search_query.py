"""Builds a PostgreSQL tsquery in which each food also matches by its other names and kinds."""

from functools import lru_cache
from itertools import product

from innerleaf.catalog.reference import IngredientReference, ReferenceEntry

MAX_PHRASE_LENGTH = 4

# Equivalent words that are not ingredient names, and so are not in the reference.
_WORD_PAIRS = [
    ("barbecue", "bbq"),
    ("biscuit", "cookie"),
    ("biscuits", "cookies"),
    ("dhal", "dal"),
    ("dahl", "dal"),
    ("doughnut", "donut"),
    ("doughnuts", "donuts"),
    ("kebab", "kabob"),
    ("lasagne", "lasagna"),
    ("omelette", "omelet"),
    ("porridge", "oatmeal"),
    ("savoury", "savory"),
    ("soya", "soy"),
    ("stir fry", "stirfry"),
]
WORD_SYNONYMS = dict(_WORD_PAIRS) | {second: first for first, second in _WORD_PAIRS}


def build_tsquery(spellings_by_index: list[list[str]], reference: IngredientReference) -> str:
    """Require every term of the query, where a term is the longest ingredient name or one word.

    `spellings_by_index` holds the accepted spellings of each query word. They come from
    `split_words`, so they contain no tsquery operator.
    """
    terms = []
    remaining_spellings = spellings_by_index
    while remaining_spellings:
        word_count, phrases = _read_term(remaining_spellings, reference)
        alternatives = {name for phrase in phrases for name in _list_synonyms(phrase, reference)}
        terms.append(" | ".join(name.replace(" ", " <-> ") for name in sorted(alternatives)))
        remaining_spellings = remaining_spellings[word_count:]
    return " & ".join(f"({term})" for term in terms)


def _read_term(
    spellings_by_index: list[list[str]], reference: IngredientReference
) -> tuple[int, list[str]]:
    """Return the word count and the spellings of the term at the start of the query."""
    for word_count in range(min(MAX_PHRASE_LENGTH, len(spellings_by_index)), 1, -1):
        phrases = map(" ".join, product(*spellings_by_index[:word_count]))
        ingredient_names = [phrase for phrase in phrases if _find_entry(phrase, reference)]
        if ingredient_names:
            return word_count, ingredient_names
    return 1, spellings_by_index[0]


@lru_cache(maxsize=4096)
def _list_synonyms(phrase: str, reference: IngredientReference) -> list[str]:
    names = {phrase, WORD_SYNONYMS.get(phrase, phrase)}
    if entry := _find_entry(phrase, reference):
        entries = [entry, *reference.list_varieties(entry)]
        names.update(name for other in entries for name in other.normalized_names)
    # "cooked chickpeas" is omitted beside "chickpeas", whose matches already include it.
    return [
        name for name in names if not any(f" {other} " in f" {name} " for other in names - {name})
    ]


def _find_entry(phrase: str, reference: IngredientReference) -> ReferenceEntry | None:
    return reference.find_entry(phrase) or reference.find_entry(f"{phrase}s")
