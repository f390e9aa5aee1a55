"""The recipe index and the search engine, built once per catalog revision in each API process."""

import asyncio
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from sqlalchemy import RowMapping, cast, func, select
from sqlalchemy.dialects.postgresql import JSONB, JSONPATH
from sqlalchemy.ext.asyncio import AsyncSession

from innerleaf.cached_responses import CachedJson
from innerleaf.catalog.reference import get_reference
from innerleaf.database import SESSION_TIMEOUT_SECONDS, Database, Session
from innerleaf.recipes.index import build_recipe_index
from innerleaf.recipes.models import CatalogRevision, Recipe
from innerleaf.recipes.search.engine import SearchEngine
from innerleaf.recipes.service import SUMMARY_COLUMNS

SELECT_REVISION = select(CatalogRevision.__table__.columns.revision)
SELECT_ROWS = select(
    *SUMMARY_COLUMNS,
    Recipe.dish_type,
    Recipe.archived,
    func.jsonb_path_query_array(Recipe.ingredients, cast("$[*].name", JSONPATH), type_=JSONB).label(
        "ingredient_names"
    ),
).order_by(Recipe.id)


@dataclass(frozen=True)
class CatalogSnapshot:
    revision: UUID | None
    index_json: CachedJson
    search_engine: SearchEngine


def build_snapshot(revision: UUID | None, rows: Sequence[RowMapping]) -> CatalogSnapshot:
    return CatalogSnapshot(
        revision=revision,
        index_json=CachedJson(build_recipe_index(rows).model_dump_json().encode()),
        search_engine=SearchEngine([row for row in rows if not row["archived"]], get_reference()),
    )


class SnapshotCache:
    def __init__(self, database: Database) -> None:
        self._database = database
        self._lock = asyncio.Lock()
        self._snapshot: CatalogSnapshot | None = None

    async def get_snapshot(self, session: AsyncSession) -> CatalogSnapshot:
        revision = await session.scalar(SELECT_REVISION)
        if self._snapshot and self._snapshot.revision == revision:
            return self._snapshot
        # The requests that wait for a build would otherwise hold every pooled connection.
        await session.close()
        # The build of a large catalog must finish even if the request that started it times out.
        return await asyncio.shield(self._refresh_snapshot())

    async def _refresh_snapshot(self) -> CatalogSnapshot:
        async with self._lock:
            async with (
                asyncio.timeout(SESSION_TIMEOUT_SECONDS),
                self._database.create_read_session() as session,
            ):
                # The revision is read first, so the rows are never older than their label.
                revision = await session.scalar(SELECT_REVISION)
                if self._snapshot and self._snapshot.revision == revision:
                    return self._snapshot
                rows = (await session.execute(SELECT_ROWS)).mappings().all()
            self._snapshot = await asyncio.to_thread(build_snapshot, revision, rows)
            return self._snapshot


async def get_current_snapshot(request: Request, session: Session) -> CatalogSnapshot:
    snapshot_cache: SnapshotCache = request.app.state.snapshot_cache
    return await snapshot_cache.get_snapshot(session)


CurrentSnapshot = Annotated[CatalogSnapshot, Depends(get_current_snapshot)]
