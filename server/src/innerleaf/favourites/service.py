from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from innerleaf.account.service import lock_user
from innerleaf.favourites.models import Favourite
from innerleaf.favourites.schemas import FavouriteRecipe
from innerleaf.recipes.models import Recipe
from innerleaf.recipes.schemas import RecipeDetail
from innerleaf.recipes.service import DETAIL_COLUMNS, check_recipe_exists

SELECT_FAVOURITES = (
    select(Favourite.added_at, *DETAIL_COLUMNS)
    .join_from(Favourite, Recipe)
    .where(Favourite.user_id == bindparam("user_id"))
    .order_by(Favourite.added_at.desc(), Recipe.id)
)


async def list_favourites(session: AsyncSession, user_id: UUID) -> list[FavouriteRecipe]:
    rows = await session.execute(SELECT_FAVOURITES, {"user_id": user_id})
    return [
        FavouriteRecipe(
            recipe_id=row.id, added_at=row.added_at, recipe=RecipeDetail.model_validate(row)
        )
        for row in rows
    ]


async def add_favourite(session: AsyncSession, user_id: UUID, recipe_id: int) -> None:
    # The lock keeps a concurrent account deletion from violating the foreign key.
    await lock_user(session, user_id)
    await check_recipe_exists(session, recipe_id)
    await session.execute(
        insert(Favourite).values(user_id=user_id, recipe_id=recipe_id).on_conflict_do_nothing()
    )


async def remove_favourite(session: AsyncSession, user_id: UUID, recipe_id: int) -> None:
    await session.execute(
        delete(Favourite).where(Favourite.user_id == user_id, Favourite.recipe_id == recipe_id)
    )
