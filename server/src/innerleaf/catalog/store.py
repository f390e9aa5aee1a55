"""Writes recipe drafts to the database."""

import hashlib
from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from innerleaf.catalog.drafts import RecipeDraft
from innerleaf.recipes.models import Recipe, RecipeSource

_INSERT_RECIPE = insert(Recipe)
_PRESERVED_COLUMNS = {"id", "source", "source_key", "uploaded_photo_path"}
UPSERT_RECIPE = _INSERT_RECIPE.on_conflict_do_update(
    index_elements=[Recipe.source, Recipe.source_key],
    set_={
        column.name: column
        for column in _INSERT_RECIPE.excluded
        if column.name not in _PRESERVED_COLUMNS
    },
)


@dataclass
class StoreCounts:
    added: int = 0
    updated: int = 0
    unchanged: int = 0
    archived: int = 0


class RecipeWriter:
    """Stores the drafts of one source, skipping those whose content has not changed."""

    def __init__(self, session: AsyncSession, source: RecipeSource) -> None:
        self._session = session
        self._source = source
        self.counts = StoreCounts()

    async def write_drafts(self, drafts: list[RecipeDraft]) -> None:
        stored_rows = await self._session.execute(
            select(Recipe.source_key, Recipe.content_hash, Recipe.archived).where(
                Recipe.source == self._source,
                Recipe.source_key.in_([draft.source_key for draft in drafts]),
            )
        )
        states_by_key = {row.source_key: (row.content_hash, row.archived) for row in stored_rows}
        changed_rows = []
        for draft in drafts:
            content_hash = hashlib.sha256(draft.model_dump_json().encode()).hexdigest()
            stored_state = states_by_key.get(draft.source_key)
            if stored_state == (content_hash, False):
                self.counts.unchanged += 1
                continue
            if stored_state is None:
                self.counts.added += 1
            else:
                self.counts.updated += 1
            changed_rows.append(
                draft.model_dump()
                | {"source": self._source, "content_hash": content_hash, "archived": False}
            )
        if changed_rows:
            connection = await self._session.connection()
            await connection.execute(UPSERT_RECIPE, changed_rows)
