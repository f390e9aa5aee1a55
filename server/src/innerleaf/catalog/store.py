"""Writes recipe drafts and the search vocabulary to the database."""

import hashlib
from collections import Counter
from dataclasses import dataclass
from typing import Any

from sqlalchemy import Text, bindparam, delete, func, literal_column, select, text
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from innerleaf.catalog.drafts import DishType, RecipeDraft
from innerleaf.catalog.reference import get_reference
from innerleaf.catalog.text import normalize_text, split_words
from innerleaf.recipes.models import TEXT_SEARCH_CONFIGURATION, Recipe, RecipeSource, SearchWord
from innerleaf.recipes.schemas import Course

# A shorter word is more often the start of a longer one, so it is completed and not matched.
MIN_SEARCH_WORD_LENGTH = 3

_TITLE_VECTOR = func.to_tsvector(TEXT_SEARCH_CONFIGURATION, bindparam("search_title", type_=Text))
_BODY_VECTOR = func.to_tsvector(TEXT_SEARCH_CONFIGURATION, bindparam("search_body", type_=Text))
_INSERT_RECIPE = insert(Recipe).values(
    search_vector=func.setweight(_TITLE_VECTOR, literal_column("'A'")).concat(_BODY_VECTOR)
)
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
            changed_rows.append(self._build_row(draft, content_hash))
        if changed_rows:
            connection = await self._session.connection()
            await connection.execute(UPSERT_RECIPE, changed_rows)

    def _build_row(self, draft: RecipeDraft, content_hash: str) -> dict[str, Any]:
        body_texts = [ingredient.name for ingredient in draft.ingredients]
        body_texts += [*draft.cuisine, draft.course or "", draft.dish_type or ""]
        return draft.model_dump(exclude={"dish_type"}) | {
            "source": self._source,
            "content_hash": content_hash,
            "archived": False,
            "search_title": normalize_text(draft.title),
            # The stop word keeps a phrase from matching across two ingredients.
            "search_body": normalize_text(" and ".join(body_texts)),
        }


async def rebuild_search_words(session: AsyncSession) -> None:
    """Imported ingredient text is left out, so that its own typos do not count as words."""
    reference_names = [name for entry in get_reference().entries for name in entry.normalized_names]
    word_counts = Counter(" ".join(reference_names).split())
    for title, cuisine in await session.execute(
        select(Recipe.title, Recipe.cuisine).where(~Recipe.archived)
    ):
        word_counts.update(split_words(" ".join([title, *cuisine])))
    word_counts.update(split_words(" ".join([*Course, *DishType])))
    rows = [
        {"word": word, "frequency": frequency}
        for word, frequency in word_counts.items()
        if len(word) >= MIN_SEARCH_WORD_LENGTH
    ]
    await session.execute(delete(SearchWord))
    await session.execute(insert(SearchWord), rows)
    # Without fresh statistics, the first searches after a large change scan whole tables.
    await session.execute(text("ANALYZE recipes, search_words"))
