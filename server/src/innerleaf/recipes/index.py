"""The compact index of the whole catalog, built once per revision in each API process."""

import asyncio
from collections import Counter
from collections.abc import Sequence
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from sqlalchemy import RowMapping, cast, func, select
from sqlalchemy.dialects.postgresql import JSONB, JSONPATH
from sqlalchemy.ext.asyncio import AsyncSession

from innerleaf.cached_responses import CachedJson
from innerleaf.recipes.models import CatalogRevision, Recipe
from innerleaf.recipes.schemas import RecipeIndex, RecipeIndexEntry
from innerleaf.recipes.service import SUMMARY_COLUMNS

SELECT_REVISION = select(CatalogRevision.revision)
SELECT_INDEX_ROWS = select(
    *SUMMARY_COLUMNS,
    Recipe.archived,
    func.jsonb_path_query_array(Recipe.ingredients, cast("$[*].name", JSONPATH), type_=JSONB).label(
        "ingredient_names"
    ),
).order_by(Recipe.id)


def list_ingredient_names(rows: Sequence[RowMapping]) -> list[str]:
    """Most used first, then alphabetical, which compresses better than the order of appearance."""
    use_counts = Counter(name for row in rows for name in row["ingredient_names"])
    return sorted(use_counts, key=lambda name: (-use_counts[name], name))


def build_index_json(rows: Sequence[RowMapping]) -> CachedJson:
    indexes_by_name = {name: index for index, name in enumerate(list_ingredient_names(rows))}
    recipes: list[RecipeIndexEntry] = []
    archived_recipes: list[RecipeIndexEntry] = []
    for row in rows:
        names = dict.fromkeys(row["ingredient_names"])
        ingredient_indexes = [indexes_by_name[name] for name in names]
        entry = RecipeIndexEntry.model_validate({**row, "ingredient_indexes": ingredient_indexes})
        (archived_recipes if row["archived"] else recipes).append(entry)
    index = RecipeIndex(
        ingredient_names=list(indexes_by_name), recipes=recipes, archived_recipes=archived_recipes
    )
    return CachedJson(index.model_dump_json().encode())


class RecipeIndexCache:
    def __init__(self) -> None:
        self._lock = asyncio.Lock()
        self._revision: UUID | None = None
        self._index_json: CachedJson | None = None

    async def get_index_json(self, session: AsyncSession) -> CachedJson:
        # The revision is read before the rows, so the rows are never older than their label.
        revision = await session.scalar(SELECT_REVISION)
        async with self._lock:
            if self._index_json is None or revision != self._revision:
                rows = (await session.execute(SELECT_INDEX_ROWS)).mappings().all()
                self._index_json = await asyncio.to_thread(build_index_json, rows)
                self._revision = revision
            return self._index_json


async def get_index_cache(request: Request) -> RecipeIndexCache:
    index_cache: RecipeIndexCache = request.app.state.recipe_index_cache
    return index_cache


IndexCache = Annotated[RecipeIndexCache, Depends(get_index_cache)]
