"""Splits a query into terms, in which each food also matches by its other names and kinds."""

from itertools import product

from innerleaf.catalog.reference import IngredientReference, ReferenceEntry

MAX_PHRASE_LENGTH = 4
STOP_WORDS = {
    *("a", "an", "and", "at", "by", "for", "from", "in", "my", "of", "on", "or", "the", "to"),
    *("with", "recipe", "recipes"),
}

# Equivalent words that are not ingredient names, and so are not in the reference.
_WORD_PAIRS = [
    ("barbecue", "bbq"),
    ("biscuit", "cookie"),
    ("biscuits", "cookies"),
    ("brunch", "breakfast"),
    ("dhal", "dal"),
    ("dahl", "dal"),
    ("dinner", "main"),
    ("doughnut", "donut"),
    ("doughnuts", "donuts"),
    ("kebab", "kabob"),
    ("lasagne", "lasagna"),
    ("lunch", "main"),
    ("omelette", "omelet"),
    ("porridge", "oatmeal"),
    ("savoury", "savory"),
    ("soya", "soy"),
    ("stir fry", "stirfry"),
]
WORD_SYNONYMS = dict(_WORD_PAIRS) | {second: first for first, second in _WORD_PAIRS}


def build_terms(
    spellings_by_index: list[list[str]], reference: IngredientReference
) -> list[set[str]]:
    """Return the equivalent phrases of each term. A term is the longest known name, or one word.

    `spellings_by_index` holds the accepted spellings of each query word, the typed one first.
    """
    terms = []
    remaining_spellings = spellings_by_index
    while remaining_spellings:
        word_count, phrases = _read_term(remaining_spellings, reference)
        if phrases[0] not in STOP_WORDS or len(spellings_by_index) == 1:
            terms.append({name for phrase in phrases for name in _list_synonyms(phrase, reference)})
        remaining_spellings = remaining_spellings[word_count:]
    return terms


def _read_term(
    spellings_by_index: list[list[str]], reference: IngredientReference
) -> tuple[int, list[str]]:
    """Return the word count and the spellings of the term at the start of the query."""
    for word_count in range(min(MAX_PHRASE_LENGTH, len(spellings_by_index)), 1, -1):
        phrases = map(" ".join, product(*spellings_by_index[:word_count]))
        known_names = [
            phrase
            for phrase in phrases
            if phrase in WORD_SYNONYMS or _find_entry(phrase, reference)
        ]
        if known_names:
            return word_count, known_names
    return 1, spellings_by_index[0]


def _list_synonyms(phrase: str, reference: IngredientReference) -> list[str]:
    names = [phrase, WORD_SYNONYMS.get(phrase, phrase)]
    if entry := _find_entry(phrase, reference):
        entries = [entry, *reference.list_varieties(entry)]
        names += [name for other in entries for name in other.normalized_names]
    return names


def _find_entry(phrase: str, reference: IngredientReference) -> ReferenceEntry | None:
    return reference.find_entry(phrase) or reference.find_entry(f"{phrase}s")
