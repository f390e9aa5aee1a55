"""Text normalisation shared by name lookup, recipe identity and search."""

import re
import unicodedata

# Letters that NFKD does not decompose, and apostrophes, which do not end a word.
_REPLACEMENTS = str.maketrans(
    {
        "æ": "ae",
        "œ": "oe",
        "ø": "o",
        "ł": "l",
        "đ": "d",
        "ð": "d",
        "þ": "th",
        "\N{LATIN SMALL LETTER DOTLESS I}": "i",
        "'": None,
        "\N{RIGHT SINGLE QUOTATION MARK}": None,
    }
)
_COMBINING_MARKS = re.compile("[\u0300-\u036f]")
_WORD = re.compile(r"[^\W_]+")


def split_words(text: str) -> list[str]:
    """Return the words of `text` in lower case, without accents or punctuation."""
    decomposed_text = unicodedata.normalize("NFKD", text).casefold()
    return _WORD.findall(_COMBINING_MARKS.sub("", decomposed_text).translate(_REPLACEMENTS))


def normalize_text(text: str) -> str:
    return " ".join(split_words(text))
