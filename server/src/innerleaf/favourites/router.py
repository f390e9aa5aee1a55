from fastapi import APIRouter

from innerleaf.auth.dependencies import CurrentUserId
from innerleaf.database import Session
from innerleaf.errors import NotFoundError, describe_errors
from innerleaf.events.publisher import Publisher, Resource
from innerleaf.favourites import service
from innerleaf.favourites.schemas import FavouriteRecipe
from innerleaf.recipes.schemas import RecipeId

router = APIRouter(prefix="/favourites", tags=["favourites"])


@router.get("")
async def list_favourites(session: Session, user_id: CurrentUserId) -> list[FavouriteRecipe]:
    """Newest first, each with its whole recipe so that the app can show it offline."""
    return await service.list_favourites(session, user_id)


@router.put("/{recipe_id}", status_code=204, responses=describe_errors(NotFoundError))
async def add_favourite(
    recipe_id: RecipeId, session: Session, user_id: CurrentUserId, publisher: Publisher
) -> None:
    await service.add_favourite(session, user_id, recipe_id)
    publisher.publish_change(user_id, Resource.FAVOURITES)


@router.delete("/{recipe_id}", status_code=204)
async def remove_favourite(
    recipe_id: RecipeId, session: Session, user_id: CurrentUserId, publisher: Publisher
) -> None:
    await service.remove_favourite(session, user_id, recipe_id)
    publisher.publish_change(user_id, Resource.FAVOURITES)
