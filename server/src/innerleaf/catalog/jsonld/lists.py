"""Reads a recipe's ingredient and instruction lists."""

import re

from innerleaf.catalog.errors import CatalogError
from innerleaf.catalog.jsonld.values import has_type, list_values, read_text, split_lines
from innerleaf.catalog.line_parser import parse_ingredient_line
from innerleaf.recipes.schemas import RecipeIngredient

_HEADING = re.compile(r"[^\d:,]{1,60}:|for the(?: [^\W\d]+){1,3}", re.IGNORECASE)
_STEP_NUMBER = re.compile(r"^(?:step )?\d{1,2}[.):] ", re.IGNORECASE)


def read_ingredient_lines(value: object) -> list[str]:
    """Raise CatalogError for an unreadable item, since dropping it could hide an allergen."""
    lines = []
    for item in list_values(value):
        if isinstance(item, str):
            lines += split_lines(item)
        elif isinstance(item, list):
            lines += read_ingredient_lines(item)
        elif isinstance(item, dict) and "itemListElement" in item:
            heading = read_text(item.get("name"))
            lines += [f"{heading.rstrip(':')}:"] if heading else []
            lines += read_ingredient_lines(item["itemListElement"])
        elif isinstance(item, dict) and (name := read_text(item, ("@value", "name", "text"))):
            parts = [read_text(item.get("value")), read_text(item.get("unitText")), name]
            lines.append(" ".join(filter(None, parts)))
        elif item is not None:
            raise CatalogError(f"recipeIngredient: {item!r:.80} is neither text nor a named node")
    return lines


def parse_ingredients(lines: list[str]) -> list[RecipeIngredient]:
    ingredients = []
    group = None
    for line_number, text in enumerate(lines, start=1):
        if _HEADING.fullmatch(text) and line_number < len(lines):
            group = text.rstrip(": ")
            continue
        line = parse_ingredient_line(text)
        ingredients.append(
            RecipeIngredient(
                # Not split at the comma: "butter, or peanut oil" names a food on both sides.
                name=line.description,
                amount=line.amount,
                amount_max=line.amount_max,
                unit=line.unit,
                preparation=None,
                group=group,
            )
        )
    return ingredients


def read_steps(value: object) -> list[str]:
    """Flatten text, HowToStep and HowToSection values. A section's name prefixes its first step."""
    steps = []
    for item in list_values(value):
        if isinstance(item, str):
            steps += [_STEP_NUMBER.sub("", line) for line in split_lines(item)]
        elif isinstance(item, list):
            steps += read_steps(item)
        elif isinstance(item, dict) and has_type(item, "HowToSection"):
            section_steps = read_steps(item.get("itemListElement") or item.get("text"))
            if section_steps and (heading := read_text(item.get("name"))):
                section_steps[0] = f"{heading.rstrip(':')}: {section_steps[0]}"
            steps += section_steps
        elif isinstance(item, dict):
            content_properties = ["text", "itemListElement", "item", "@value", "name"]
            steps += read_steps(next(filter(None, map(item.get, content_properties)), None))
    return steps
