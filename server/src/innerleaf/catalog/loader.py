"""Makes the database's starter recipes match the recipe files."""

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from innerleaf.catalog.drafts import RecipeDraft
from innerleaf.catalog.retitles import match_retitled_keys
from innerleaf.catalog.store import RecipeWriter, StoreCounts
from innerleaf.recipes.models import Recipe, RecipeSource
from innerleaf.recipes.service import start_catalog_revision

IS_STARTER = Recipe.source == RecipeSource.STARTER


async def load_starter_recipes(session: AsyncSession, drafts: list[RecipeDraft]) -> StoreCounts:
    await start_catalog_revision(session)
    stored_keys = set(await session.scalars(select(Recipe.source_key).where(IS_STARTER)))
    removed_keys = stored_keys - {draft.source_key for draft in drafts}
    added_drafts = [draft for draft in drafts if draft.source_key not in stored_keys]
    await _rekey_retitled_recipes(session, removed_keys, added_drafts)

    writer = RecipeWriter(session, RecipeSource.STARTER)
    await writer.write_drafts(drafts)
    archived_ids = await session.scalars(
        update(Recipe)
        .where(IS_STARTER, ~Recipe.archived, Recipe.source_key.in_(removed_keys))
        .values(archived=True)
        .returning(Recipe.id)
    )
    writer.counts.archived = len(archived_ids.all())
    return writer.counts


async def _rekey_retitled_recipes(
    session: AsyncSession, removed_keys: set[str], added_drafts: list[RecipeDraft]
) -> None:
    removed_rows = await session.execute(
        select(Recipe.source_key, Recipe.ingredients, Recipe.steps).where(
            IS_STARTER, Recipe.source_key.in_(removed_keys)
        )
    )
    removed_contents = {
        row.source_key: {*(ingredient["name"] for ingredient in row.ingredients), *row.steps}
        for row in removed_rows
    }
    added_contents = {
        draft.source_key: {*(ingredient.name for ingredient in draft.ingredients), *draft.steps}
        for draft in added_drafts
    }
    for removed_key, added_key in match_retitled_keys(removed_contents, added_contents).items():
        await session.execute(
            update(Recipe)
            .where(IS_STARTER, Recipe.source_key == removed_key)
            .values(source_key=added_key)
        )
