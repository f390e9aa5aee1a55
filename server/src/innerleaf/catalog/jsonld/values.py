"""Reads schema.org property values, each of which may be text, a node or a list of either."""

import html
import re
import unicodedata
from datetime import timedelta
from typing import Any

from pydantic import TypeAdapter, ValidationError

Node = dict[str, Any]

_LINE_BREAK_TAG = re.compile(r"</?(?:br|p|li|div|ol|ul)\b[^<>]*>", re.IGNORECASE)
_INLINE_TAG = re.compile(r"</?(?:a|b|i|u|em|strong|span|sub|sup|img)\b[^<>]*>", re.IGNORECASE)
_INVISIBLE_CHARACTERS = re.compile("[\u00ad\u200b\ufeff]")
_DURATION = TypeAdapter(timedelta)


def list_values(value: object) -> list[Any]:
    if value is None:
        return []
    return value if isinstance(value, list) else [value]


def has_type(node: Node, type_name: str) -> bool:
    """Accept "Recipe", "schema:Recipe" and "https://schema.org/Recipe" alike."""
    type_names = [re.split("[:/]", str(value))[-1] for value in list_values(node.get("@type"))]
    return type_name.casefold() in (name.strip().casefold() for name in type_names)


def split_lines(text: str) -> list[str]:
    """Return the non-blank lines of `text`, without HTML markup or repeated spaces."""
    plain_text = _INLINE_TAG.sub("", _LINE_BREAK_TAG.sub("\n", html.unescape(text)))
    lines = unicodedata.normalize("NFC", _INVISIBLE_CHARACTERS.sub("", plain_text)).splitlines()
    return [" ".join(line.split()) for line in lines if line.strip()]


def read_texts(value: object, node_properties: tuple[str, ...] = ("@value", "name")) -> list[str]:
    """Return the text of each value. A node gives the first of `node_properties` that it has."""
    texts = []
    for item in list_values(value):
        if isinstance(item, dict):
            texts += read_texts([item.get(name) for name in node_properties])[:1]
        elif isinstance(item, list):
            texts += read_texts(item, node_properties)
        elif item is not None and (lines := split_lines(str(item))):
            texts.append(" ".join(lines))
    return texts


def read_text(value: object, node_properties: tuple[str, ...] = ("@value", "name")) -> str | None:
    return next(iter(read_texts(value, node_properties)), None)


def read_url(value: object) -> str | None:
    """Unlike `read_text`, keep HTML entities, since "&copy=1" is valid in a URL."""
    for item in list_values(value):
        url = item
        if isinstance(item, dict):
            url = item.get("contentUrl") or item.get("url") or item.get("@id")
        if isinstance(url, str) and url.strip():
            return url.strip()
    return None


def read_minutes(value: object) -> int | None:
    """Return the minutes of an ISO 8601 duration, or None for any other value."""
    text = (read_text(value) or "").upper()
    if not text.startswith("P"):
        return None
    try:
        return round(_DURATION.validate_python(text) / timedelta(minutes=1)) or None
    except ValidationError:
        return None


def read_first_integer(value: object) -> int | None:
    match = re.search(r"\d{1,9}", " ".join(read_texts(value, ("@value", "value", "name"))))
    return int(match[0]) or None if match else None
