"""Builds a PostgreSQL tsquery in which each food also matches by its other names."""

from itertools import product

from innerleaf.catalog.reference import IngredientReference

MAX_PHRASE_LENGTH = 4

# British and American words that are not ingredient names, and so are not in the reference.
_WORD_PAIRS = [
    ("barbecue", "bbq"),
    ("biscuit", "cookie"),
    ("biscuits", "cookies"),
    ("doughnut", "donut"),
    ("doughnuts", "donuts"),
    ("kebab", "kabob"),
    ("lasagne", "lasagna"),
    ("omelette", "omelet"),
    ("porridge", "oatmeal"),
    ("savoury", "savory"),
    ("soya", "soy"),
]
WORD_SYNONYMS = dict(_WORD_PAIRS) | {american: british for british, american in _WORD_PAIRS}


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
        ingredient_names = [phrase for phrase in phrases if _list_names(phrase, reference)]
        if ingredient_names:
            return word_count, ingredient_names
    return 1, spellings_by_index[0]


def _list_synonyms(phrase: str, reference: IngredientReference) -> list[str]:
    names = {phrase, WORD_SYNONYMS.get(phrase, phrase), *_list_names(phrase, reference)}
    # "cooked chickpeas" is omitted beside "chickpeas", whose matches already include it.
    return [
        name for name in names if not any(f" {other} " in f" {name} " for other in names - {name})
    ]


def _list_names(phrase: str, reference: IngredientReference) -> list[str]:
    entry = reference.find_entry(phrase) or reference.find_entry(f"{phrase}s")
    return entry.normalized_names if entry else []
