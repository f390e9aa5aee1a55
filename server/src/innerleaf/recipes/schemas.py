from enum import StrEnum
from typing import Annotated

from fastapi import Path
from pydantic import Field

from innerleaf.schemas import ApiModel

MAX_RECIPE_ID = 2**31 - 1

RecipeId = Annotated[int, Path(ge=1, le=MAX_RECIPE_ID)]
ImageUrl = Annotated[
    str, Field(description='A path on the API host, such as "/v1/media/…". It needs no token.')
]


class Course(StrEnum):
    BREAKFAST = "breakfast"
    MAIN = "main"
    SIDE = "side"
    SNACK = "snack"
    DESSERT = "dessert"
    DRINK = "drink"


class RecipeIngredient(ApiModel):
    name: str = Field(
        description="In a starter recipe, a name or alias of the ingredient reference. "
        "In an imported recipe, all the text after the amount and unit."
    )
    amount: float | None
    amount_max: float | None = Field(description="The upper end of a range such as 2 to 3.")
    unit: str | None = Field(description='Singular or abbreviated, such as "g" or "clove".')
    preparation: str | None = Field(description="Names no food. Null in an imported recipe.")
    group: str | None = Field(description="The heading that the ingredient is listed under.")


class RecipeCredit(ApiModel):
    author: str | None
    url: str | None = Field(description="An http or https URL.")
    licence: str | None = Field(description="A licence's name or URL.")


class RecipeSummary(ApiModel):
    id: int
    title: str
    image_url: ImageUrl
    cuisine: list[str]
    course: Course | None
    total_minutes: int | None


class RecipeDetail(RecipeSummary):
    servings: int | None
    ingredients: list[RecipeIngredient]
    steps: list[str]
    credit: RecipeCredit | None


class RecipeIndexEntry(RecipeSummary):
    ingredient_indexes: list[int] = Field(
        description="Distinct indexes into `ingredientNames`, in the recipe's order."
    )


class RecipeIndex(ApiModel):
    ingredient_names: list[str] = Field(description="Each distinct ingredient `name`, lower-cased.")
    recipes: list[RecipeIndexEntry]
    archived_recipes: list[RecipeIndexEntry] = Field(
        description="Removed from the catalog, but a favourite or meal plan can still name them."
    )


class RecipeSearchResult(ApiModel):
    recipe_ids: list[int] = Field(description="Every match, with title matches first.")
    title_match_count: int = Field(
        description="How many of them have the whole query in the title."
    )


class RecipeImage(ApiModel):
    image_url: ImageUrl
