"""Finds the recipe nodes in a JSON-LD or JSON Lines file."""

import json
import re
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path

from innerleaf.catalog.errors import CatalogError
from innerleaf.catalog.jsonld.values import Node, has_type, list_values

JSON_LINES_SUFFIXES = {".jsonl", ".ndjson"}
CONTAINER_PROPERTIES = ["@graph", "mainEntity", "itemListElement", "item"]
LINKED_PROPERTIES = ["author", "image", "license"]

# An object that fills its line and is followed by another cannot start one JSON document.
_ADJACENT_OBJECTS = re.compile(r"\s*\{.*\}[ \t]*\n\s*\{")


@dataclass(frozen=True)
class RecipeRecord:
    location: str
    node: Node


@dataclass(frozen=True)
class RecordProblem:
    location: str
    cause: str


def read_records(path: Path) -> list[RecipeRecord | RecordProblem]:
    """Raise CatalogError if the file as a whole is unreadable."""
    try:
        text = path.read_text(encoding="utf-8-sig")
    except UnicodeDecodeError as error:
        raise CatalogError(f"{path.name}: the file is not UTF-8: {error}") from error
    has_json_lines_suffix = path.suffix.lower() in JSON_LINES_SUFFIXES
    is_json_lines = _ADJACENT_OBJECTS.match(text) or (
        has_json_lines_suffix and not text.startswith("[\n")
    )
    records = list(_read_lines(text) if is_json_lines else _read_document(text, path))
    if not records:
        raise CatalogError(f"{path.name}: the file holds no schema.org Recipe")
    return records


def _read_document(text: str, path: Path) -> Iterator[RecipeRecord | RecordProblem]:
    try:
        document = json.loads(text)
    except (ValueError, RecursionError) as error:
        raise CatalogError(f"{path.name}: invalid JSON: {error}") from error
    for number, value in enumerate(list_values(document), start=1):
        yield from _read_value(value, f"item {number}")


def _read_lines(text: str) -> Iterator[RecipeRecord | RecordProblem]:
    # str.splitlines would also split at U+2028, which a JSON string may contain.
    for number, line in enumerate(text.split("\n"), start=1):
        if not line.strip():
            continue
        try:
            value = json.loads(line)
        except (ValueError, RecursionError) as error:
            yield RecordProblem(f"line {number}", f"invalid JSON: {error}")
        else:
            yield from _read_value(value, f"line {number}")


def _read_value(value: object, location: str) -> Iterator[RecipeRecord | RecordProblem]:
    nodes = list(_list_nodes(value))
    nodes_by_id = {node["@id"]: node for node in nodes if isinstance(node.get("@id"), str)}
    recipe_nodes = [node for node in nodes if has_type(node, "Recipe")]
    if not recipe_nodes:
        yield RecordProblem(location, 'no node has "@type": "Recipe"')
    for number, node in enumerate(recipe_nodes, start=1):
        recipe_location = f"{location}, recipe {number}" if len(recipe_nodes) > 1 else location
        yield RecipeRecord(recipe_location, _resolve_links(node, nodes_by_id))


def _list_nodes(value: object) -> Iterator[Node]:
    for node in list_values(value):
        if isinstance(node, dict):
            yield node
            for property_name in CONTAINER_PROPERTIES:
                yield from _list_nodes(node.get(property_name))


def _resolve_links(node: Node, nodes_by_id: dict[str, Node]) -> Node:
    """Replace each `{"@id": …}` with the node of the same document that it names."""
    return node | {
        property_name: [
            nodes_by_id.get(str(value.get("@id")), value) if isinstance(value, dict) else value
            for value in list_values(node.get(property_name))
        ]
        for property_name in LINKED_PROPERTIES
    }
