"""Splits an ingredient line into amount, unit, name and preparation.

Only numbers, units and connecting words are consumed. Every other word stays in `description`,
so a misread line cannot hide a food from the app's allergen check.
"""

import re
from collections.abc import Iterable
from dataclasses import dataclass

from innerleaf.catalog.amounts import NUMBER_PATTERN, expand_fractions, parse_number
from innerleaf.catalog.units import COUNT_UNITS, MEASURE_UNITS, get_canonical_unit


@dataclass(frozen=True)
class IngredientLine:
    amount: float | None
    amount_max: float | None
    unit: str | None
    description: str

    @property
    def name(self) -> str:
        return self.description.partition(",")[0].strip()

    @property
    def preparation(self) -> str | None:
        return self.description.partition(",")[2].strip() or None


def _build_unit_pattern(spellings: Iterable[str]) -> str:
    alternatives = "|".join(map(re.escape, sorted(spellings, key=len, reverse=True)))
    return rf"(?:{alternatives})(?![\w'-])"


_MEASURE_UNIT = _build_unit_pattern(MEASURE_UNITS)
_COUNT_UNIT = _build_unit_pattern(COUNT_UNITS)
_RANGE_SEPARATOR = r"(?: ?[-\N{EN DASH}\N{EM DASH}] ?|-? (?:to|or) |-to-)"
_RANGE = rf"{NUMBER_PATTERN}(?:{_RANGE_SEPARATOR}{NUMBER_PATTERN})?"
_MEASURE = rf"{_RANGE}[ -]?{_MEASURE_UNIT}\.?"
_APPROXIMATION = r"(?:(?:about|approx\.?|approximately|around|roughly|scant) |~ ?)"
_SIZE = (
    r"(?:(?:very|big|large|medium(?:-sized?)?|small|tiny|thin|thick"
    r"|heaped|heaping|level|rounded|scant|generous|good) )"
)

_LIST_MARKER = re.compile(r"^[-*•] ")
_FRUIT_PART = re.compile(
    r"(?P<part>(?:(?:finely|freshly|grated|the) )*(?:juice|zest|rind|peel)"
    r"(?: and (?:grated )?(?:juice|zest))?) (?:of|from) (?P<fruit>.+)",
    re.IGNORECASE,
)
_AMOUNT = re.compile(
    rf"{_APPROXIMATION}?(?>(?P<minimum>{NUMBER_PATTERN})"
    rf"(?:{_RANGE_SEPARATOR}(?P<maximum>{NUMBER_PATTERN}))?)"
    # "1-inch piece of ginger" and "2% milk" start with a number that is not an amount.
    rf"(?![%/]|[.,]\d|-(?!{_MEASURE_UNIT}))(?!-(?:inch|cm))"
    r"-?(?P<dozen> dozen\b)?(?: (?:of )?an?\b| -(?= )| ea\b\.?)? ?",
    re.IGNORECASE,
)
_ARTICLE = re.compile(r"an? (?!few|little|bit|couple|lot)", re.IGNORECASE)
_ITEM_SIZE = re.compile(rf"(?:x ?)?(?P<size>\([^()]*\)|{_MEASURE}) ", re.IGNORECASE)
_UNIT = re.compile(
    rf"(?P<size>{_SIZE}*)(?:(?P<measure>{_MEASURE_UNIT})|(?P<count>{_COUNT_UNIT}))"
    r"\.?(?:\(s\))? ?",
    re.IGNORECASE,
)
_TRAILING_UNIT = re.compile(
    r"(?P<name>[^,(]*\b(?:garlic|celery|fennel|lemongrass|parsley|thyme|rosemary|mint|dill))"
    r" (?P<unit>cloves?|ribs?|stalks?|bulbs?|sprigs?)(?P<remainder>$|[ ,].*)",
    re.IGNORECASE,
)
_EQUIVALENT_MEASURES = re.compile(
    rf"(?:\((?:{_APPROXIMATION}?{_MEASURE}(?: or |[ /,;]*))*+\)|/ ?{_MEASURE}) ?", re.IGNORECASE
)
_AMOUNT_NOTE = re.compile(
    rf"(?P<note>\([^()]*\)|(?:plus |\+ ?){_MEASURE}|or (?:more|less|so)) ", re.IGNORECASE
)
_PREPOSITION = re.compile(r"^of ", re.IGNORECASE)
_NAME_START = re.compile(r"(?!or |and |to |for )\w", re.IGNORECASE)


def parse_ingredient_line(line: str) -> IngredientLine:
    text = _LIST_MARKER.sub("", " ".join(expand_fractions(line).split()))
    if fruit_part := _FRUIT_PART.fullmatch(text):
        fruit = _parse_quantity(fruit_part["fruit"])
        if fruit.amount is not None:
            description = f"{fruit.description}, {fruit_part['part'].lower()}"
            return IngredientLine(fruit.amount, fruit.amount_max, fruit.unit, description)
    return _parse_quantity(text)


def _parse_quantity(text: str) -> IngredientLine:
    amount, amount_max, remainder = _split_amount(text)
    unit, description = _split_unit(remainder, has_amount=amount is not None)
    if not description:
        return IngredientLine(None, None, None, text)
    return IngredientLine(amount, amount_max, unit, description)


def _split_amount(text: str) -> tuple[float | None, float | None, str]:
    if match := _AMOUNT.match(text):
        multiplier = 12 if match["dozen"] else 1
        amount = parse_number(match["minimum"]) * multiplier
        amount_max = parse_number(match["maximum"]) * multiplier if match["maximum"] else None
        return amount, amount_max, text[match.end() :]
    if match := _ARTICLE.match(text):
        return 1.0, None, text[match.end() :]
    return None, None, text


def _split_unit(text: str, *, has_amount: bool) -> tuple[str | None, str]:
    """Return the unit and the description, with notes on the amount moved behind the name."""
    item_size = _ITEM_SIZE.match(text) if has_amount else None
    unit = _UNIT.match(text, item_size.end() if item_size else 0)
    if unit is None:
        return _split_trailing_unit(text) if has_amount else (None, text)

    notes = [item_size["size"] if item_size else "", unit["size"]]
    remainder = text[unit.end() :]
    if unit["measure"] and (equivalents := _EQUIVALENT_MEASURES.match(remainder)):
        # An equivalent such as "(240 ml)" would be wrong once the app scales the servings.
        remainder = remainder[equivalents.end() :]
    if amount_note := _AMOUNT_NOTE.match(remainder):
        notes.append(amount_note["note"])
        remainder = remainder[amount_note.end() :]
    name = _PREPOSITION.sub("", remainder)

    # The word is the food in "4 cloves, crushed", and part of it in "pound cake".
    if not _NAME_START.match(name) or not (has_amount or name != remainder):
        return None, text

    note = ", ".join(filter(None, (note.strip("() ") for note in notes)))
    description = f"{name} ({note})" if note else name
    return get_canonical_unit(unit["measure"] or unit["count"]), description


def _split_trailing_unit(text: str) -> tuple[str | None, str]:
    """Read "garlic cloves" as "cloves garlic"."""
    if match := _TRAILING_UNIT.fullmatch(text):
        return get_canonical_unit(match["unit"]), match["name"] + match["remainder"]
    return None, text
