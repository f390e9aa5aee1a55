from typing import Annotated

from fastapi import APIRouter, Depends, Query, Request, Response

from innerleaf.auth.dependencies import get_principal
from innerleaf.cached_responses import NOT_MODIFIED_RESPONSES
from innerleaf.database import Session
from innerleaf.errors import NotFoundError, describe_errors
from innerleaf.recipes import service
from innerleaf.recipes.schemas import RecipeDetail, RecipeId, RecipeIndex, RecipeSearchResult
from innerleaf.recipes.snapshot import CurrentSnapshot
from innerleaf.schemas import WITHOUT_NUL

SearchText = Annotated[str, Query(max_length=200, pattern=WITHOUT_NUL)]

router = APIRouter(prefix="/recipes", tags=["recipes"], dependencies=[Depends(get_principal)])


@router.get("/index", response_model=RecipeIndex, responses=NOT_MODIFIED_RESPONSES)
async def get_recipe_index(request: Request, snapshot: CurrentSnapshot) -> Response:
    """The whole catalog, with what the app needs to score, filter and list it."""
    return snapshot.index_json.build_response(request)


@router.get("/search")
async def search_recipes(
    snapshot: CurrentSnapshot, query: SearchText = "", cuisine: SearchText = ""
) -> RecipeSearchResult:
    """An empty `query` or `cuisine` does not filter."""
    return snapshot.search_engine.find_recipes(query, cuisine)


@router.get("/{recipe_id}", responses=describe_errors(NotFoundError))
async def get_recipe(recipe_id: RecipeId, session: Session) -> RecipeDetail:
    """An archived recipe is served too."""
    return await service.get_recipe(session, recipe_id)
