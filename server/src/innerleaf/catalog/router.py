from functools import cache

from fastapi import APIRouter, Depends, Request, Response
from pydantic import TypeAdapter

from innerleaf.auth.dependencies import get_principal
from innerleaf.cached_responses import NOT_MODIFIED_RESPONSES, CachedJson
from innerleaf.catalog.illustrations import CATEGORY_EMOJI, get_illustration_stem
from innerleaf.catalog.reference import ReferenceEntry, get_reference
from innerleaf.catalog.schemas import Ingredient

router = APIRouter(tags=["ingredients"], dependencies=[Depends(get_principal)])


def build_ingredient(entry: ReferenceEntry) -> Ingredient:
    return Ingredient(
        name=entry.name,
        aliases=entry.aliases,
        category=entry.category,
        allergens=entry.allergens,
        diets=entry.suitable_diets,
        base_foods=entry.base_foods,
        plant_species=entry.plant,
        illustration=get_illustration_stem(entry.illustration or CATEGORY_EMOJI[entry.category]),
        substitutes=entry.substitutes,
    )


@cache
def get_ingredients_json() -> CachedJson:
    ingredients = [build_ingredient(entry) for entry in get_reference().entries]
    return CachedJson(TypeAdapter(list[Ingredient]).dump_json(ingredients))


@router.get("/ingredients", response_model=list[Ingredient], responses=NOT_MODIFIED_RESPONSES)
async def list_ingredients(request: Request) -> Response:
    """The ingredient reference."""
    return get_ingredients_json().build_response(request)
