from uuid import uuid4

from sqlalchemy import bindparam, func, literal, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from innerleaf.errors import NotFoundError
from innerleaf.media.storage import MEDIA_URL_PREFIX
from innerleaf.recipes.models import CatalogRevision, Recipe
from innerleaf.recipes.schemas import RecipeDetail

COLUMNS = Recipe.__table__.columns
IMAGE_PATH = func.coalesce(
    COLUMNS.uploaded_photo_path, COLUMNS.imported_photo_path, COLUMNS.generated_image_path
)
SUMMARY_COLUMNS = (
    COLUMNS.id,
    COLUMNS.title,
    (literal(MEDIA_URL_PREFIX) + IMAGE_PATH).label("image_url"),
    COLUMNS.cuisine,
    COLUMNS.course,
    COLUMNS.total_minutes,
)
DETAIL_COLUMNS = (
    *SUMMARY_COLUMNS,
    COLUMNS.servings,
    COLUMNS.ingredients,
    COLUMNS.steps,
    COLUMNS.credit,
)

SELECT_DETAIL = select(*DETAIL_COLUMNS).where(COLUMNS.id == bindparam("recipe_id"))


class RecipeNotFoundError(NotFoundError):
    def __init__(self, recipe_id: int) -> None:
        super().__init__(f"No recipe has the id {recipe_id}.")


async def get_recipe(session: AsyncSession, recipe_id: int) -> RecipeDetail:
    row = (await session.execute(SELECT_DETAIL, {"recipe_id": recipe_id})).first()
    if row is None:
        raise RecipeNotFoundError(recipe_id)
    return RecipeDetail.model_validate(row._asdict())


async def check_recipe_exists(session: AsyncSession, recipe_id: int) -> None:
    if await session.scalar(select(Recipe.id).where(Recipe.id == recipe_id)) is None:
        raise RecipeNotFoundError(recipe_id)


async def start_catalog_revision(session: AsyncSession) -> None:
    """Call before changing recipes. The row lock makes concurrent changes run in turn."""
    revision = uuid4()
    await session.execute(
        insert(CatalogRevision)
        .values(id=1, revision=revision)
        .on_conflict_do_update(index_elements=["id"], set_={"revision": revision})
    )


async def set_uploaded_photo(session: AsyncSession, recipe_id: int, photo_path: str) -> None:
    await start_catalog_revision(session)
    await session.execute(
        update(Recipe).where(Recipe.id == recipe_id).values(uploaded_photo_path=photo_path)
    )
