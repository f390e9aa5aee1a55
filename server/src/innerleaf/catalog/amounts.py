"""Numbers as recipes write them: 2, 1.5, 1,5, 1,000, 1/2, 1 1/2, 1½ and "two"."""

import re
import unicodedata

_NUMBER_WORDS = {
    "half": 0.5,
    "one": 1,
    "two": 2,
    "three": 3,
    "four": 4,
    "five": 5,
    "six": 6,
    "seven": 7,
    "eight": 8,
    "nine": 9,
    "ten": 10,
    "eleven": 11,
    "twelve": 12,
}
_VULGAR_FRACTION = re.compile("[¼-¾⅐-⅞]")
_FRACTION_SLASH = "\N{FRACTION SLASH}"
_THOUSANDS = r"[1-9]\d{0,2},\d{3}"
_FRACTION = r"(?:\d{1,4}(?: and | |-))?\d{1,3}/[1-9]\d{0,2}"
_DECIMAL = r"\d{1,6}(?:[.,]\d{1,6})?|\.\d{1,6}"
_WORD = rf"(?:{'|'.join(_NUMBER_WORDS)})(?![\w-])"

NUMBER_PATTERN = rf"(?:(?:{_FRACTION}|{_THOUSANDS}|{_DECIMAL})(?!\d)|{_WORD})"


def expand_fractions(text: str) -> str:
    """Rewrite "1½" as "1 1/2", the form that `NUMBER_PATTERN` matches."""
    spaced_text = re.sub(rf"(?<=\d)(?={_VULGAR_FRACTION.pattern})", " ", text)
    expanded_text = _VULGAR_FRACTION.sub(
        lambda match: unicodedata.normalize("NFKD", match[0]), spaced_text
    )
    return expanded_text.replace(_FRACTION_SLASH, "/")


def parse_number(text: str) -> float:
    """Return the value of `text`, which must match `NUMBER_PATTERN`."""
    if text.casefold() in _NUMBER_WORDS:
        return float(_NUMBER_WORDS[text.casefold()])
    if "/" in text:
        *whole_part, numerator, denominator = map(int, re.findall(r"\d+", text))
        return round(sum(whole_part) + numerator / denominator, 4)
    if re.fullmatch(_THOUSANDS, text):
        return float(text.replace(",", ""))
    return float(text.replace(",", "."))
