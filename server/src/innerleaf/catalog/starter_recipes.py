"""Reads and validates the starter catalog's recipe files."""

from functools import cache
from pathlib import Path
from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field, ValidationError

from innerleaf.catalog.drafts import (
    MAX_INGREDIENT_COUNT,
    DishType,
    IngredientText,
    RecipeDraft,
    Servings,
    Step,
    Title,
    TotalMinutes,
)
from innerleaf.catalog.errors import CatalogError, describe_validation_error
from innerleaf.catalog.image_selection import select_image
from innerleaf.catalog.line_parser import parse_ingredient_line
from innerleaf.catalog.reference import IngredientReference, ReferenceEntry
from innerleaf.catalog.text import normalize_text
from innerleaf.catalog.toml_files import DATA_DIRECTORY, list_toml_files, read_tables
from innerleaf.recipes.schemas import Course, RecipeIngredient
from innerleaf.schemas import ShortText

STARTER_RECIPE_DIRECTORY = DATA_DIRECTORY / "recipes"


class StarterRecipe(BaseModel):
    model_config = ConfigDict(extra="forbid")

    title: Title
    cuisines: Annotated[list[ShortText], Field(min_length=1)]
    course: Course
    dish_type: DishType
    total_minutes: TotalMinutes
    servings: Servings
    ingredients: Annotated[
        list[IngredientText], Field(min_length=4, max_length=MAX_INGREDIENT_COUNT)
    ]
    steps: Annotated[list[Step], Field(min_length=3)]


def read_starter_recipes(directory: Path, reference: IngredientReference) -> list[RecipeDraft]:
    """Raise one CatalogError with a line for each invalid recipe."""
    drafts = []
    problems = []
    file_names_by_key: dict[str, str] = {}
    for path in list_toml_files(directory):
        for number, table in enumerate(read_tables(path, "recipe"), start=1):
            location = f"{path.name}: recipe {number} {table.get('title', '')!r}"
            try:
                draft = _build_draft(StarterRecipe.model_validate(table), reference)
            except ValidationError as error:
                problems.append(f"{location}: {describe_validation_error(error)}")
            except CatalogError as error:
                problems.append(f"{location}: {error}")
            else:
                if other_file_name := file_names_by_key.get(draft.source_key):
                    problems.append(f"{location}: the title is already used in {other_file_name}")
                file_names_by_key[draft.source_key] = path.name
                drafts.append(draft)
    if problems:
        raise CatalogError("\n".join(problems))
    return drafts


def _build_draft(recipe: StarterRecipe, reference: IngredientReference) -> RecipeDraft:
    resolved_lines = [_resolve_line(line, reference) for line in recipe.ingredients]
    image = select_image(recipe.title, recipe.dish_type, [entry for _, entry in resolved_lines])
    return RecipeDraft(
        source_key=normalize_text(recipe.title),
        title=recipe.title,
        cuisine=recipe.cuisines,
        course=recipe.course,
        dish_type=recipe.dish_type,
        total_minutes=recipe.total_minutes,
        servings=recipe.servings,
        ingredients=[ingredient for ingredient, _ in resolved_lines],
        steps=recipe.steps,
        generated_image_path=image.media_path,
    )


# Most lines, such as "1 tsp salt", occur in many recipes.
@cache
def _resolve_line(
    text: str, reference: IngredientReference
) -> tuple[RecipeIngredient, ReferenceEntry]:
    line = parse_ingredient_line(text)
    entry = reference.find_entry(line.name)
    if entry is None:
        raise CatalogError(f"{line.name!r} in {text!r} is not in the ingredient reference")
    ingredient = RecipeIngredient(
        name=line.name,
        amount=line.amount,
        amount_max=line.amount_max,
        unit=line.unit,
        preparation=line.preparation,
        group=None,
    )
    return ingredient, entry
