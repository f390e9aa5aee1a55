from typing import Annotated

from fastapi import APIRouter, Depends, Query, Request, Response

from innerleaf.auth.dependencies import get_principal
from innerleaf.cached_responses import NOT_MODIFIED_RESPONSES
from innerleaf.database import Session
from innerleaf.errors import NotFoundError, describe_errors
from innerleaf.recipes import service
from innerleaf.recipes.index import IndexCache
from innerleaf.recipes.schemas import RecipeDetail, RecipeId, RecipeIndex, RecipeSearchResult
from innerleaf.recipes.search import search_recipe_ids
from innerleaf.schemas import WITHOUT_NUL

SearchText = Annotated[str, Query(max_length=200, pattern=WITHOUT_NUL)]

router = APIRouter(prefix="/recipes", tags=["recipes"], dependencies=[Depends(get_principal)])


@router.get("/index", response_model=RecipeIndex, responses=NOT_MODIFIED_RESPONSES)
async def get_recipe_index(request: Request, session: Session, index_cache: IndexCache) -> Response:
    """The whole catalog, with what the app needs to score, filter and list it."""
    index_json = await index_cache.get_index_json(session)
    return index_json.build_response(request)


@router.get("/search")
async def search_recipes(
    session: Session, query: SearchText = "", cuisine: SearchText = ""
) -> RecipeSearchResult:
    """An empty `query` or `cuisine` does not filter."""
    return RecipeSearchResult(recipe_ids=await search_recipe_ids(session, query, cuisine or None))


@router.get("/{recipe_id}", responses=describe_errors(NotFoundError))
async def get_recipe(recipe_id: RecipeId, session: Session) -> RecipeDetail:
    """An archived recipe is served too."""
    return await service.get_recipe(session, recipe_id)
