"""Reads the catalog's TOML files, each of which holds one array of tables."""

import tomllib
from pathlib import Path
from typing import Any

from innerleaf.catalog.errors import CatalogError

DATA_DIRECTORY = Path(__file__).parent / "data"


def list_toml_files(directory: Path) -> list[Path]:
    paths = sorted(directory.glob("*.toml"))
    if not paths:
        raise CatalogError(f"{directory}: the directory holds no .toml file")
    return paths


def read_tables(path: Path, table_name: str) -> list[dict[str, Any]]:
    try:
        document = tomllib.loads(path.read_text(encoding="utf-8-sig"))
    except (tomllib.TOMLDecodeError, UnicodeDecodeError) as error:
        raise CatalogError(f"{path.name}: {error}") from error
    tables = document.get(table_name)
    is_table_array = isinstance(tables, list) and all(isinstance(table, dict) for table in tables)
    if not is_table_array or len(document) > 1:
        raise CatalogError(f"{path.name}: expected [[{table_name}]] tables and nothing else")
    return list(document[table_name])
