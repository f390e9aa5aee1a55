"""Converts a schema.org Recipe node to a draft."""

import hashlib
import re
from typing import Annotated

from pydantic import BaseModel, Field, StringConstraints, ValidationError

from innerleaf.catalog.drafts import (
    MAX_INGREDIENT_COUNT,
    IngredientText,
    RecipeDraft,
    Servings,
    Step,
    Title,
    TotalMinutes,
)
from innerleaf.catalog.errors import CatalogError, describe_validation_error
from innerleaf.catalog.image_selection import select_image
from innerleaf.catalog.jsonld.classification import (
    COURSES_BY_KEYWORD,
    DISH_TYPES_BY_KEYWORD,
    find_label,
)
from innerleaf.catalog.jsonld.lists import parse_ingredients, read_ingredient_lines, read_steps
from innerleaf.catalog.jsonld.values import (
    Node,
    read_first_integer,
    read_minutes,
    read_text,
    read_texts,
    read_url,
)
from innerleaf.catalog.reference import IngredientReference, ReferenceEntry
from innerleaf.recipes.schemas import RecipeCredit, RecipeIngredient
from innerleaf.schemas import ShortText, TrimmedText

CreditText = Annotated[TrimmedText, StringConstraints(max_length=2000)]

_WEB_URL = re.compile(r"https?://", re.IGNORECASE)


class ImportedRecipe(BaseModel):
    """The aliases are the schema.org names, so that errors use the names in the file."""

    title: Title = Field(alias="name")
    ingredient_lines: list[IngredientText] = Field(
        alias="recipeIngredient", min_length=1, max_length=MAX_INGREDIENT_COUNT
    )
    steps: list[Step] = Field(alias="recipeInstructions", max_length=500)
    cuisines: list[ShortText] = Field(alias="recipeCuisine", max_length=20)
    servings: Servings | None = Field(alias="recipeYield")
    total_minutes: TotalMinutes | None = Field(alias="totalTime")
    identifier: CreditText | None
    author: CreditText | None
    url: CreditText | None
    licence: CreditText | None = Field(alias="license")


def build_draft(node: Node, reference: IngredientReference) -> RecipeDraft:
    recipe = _read_recipe(node)
    ingredients = parse_ingredients(recipe.ingredient_lines)
    category = " ".join(read_texts(node.get("recipeCategory")))
    dish_type = find_label(DISH_TYPES_BY_KEYWORD, f"{category} {recipe.title}")
    image = select_image(recipe.title, dish_type, _find_entries(ingredients, reference))
    has_credit = recipe.author or recipe.url or recipe.licence
    credit = RecipeCredit(author=recipe.author, url=recipe.url, licence=recipe.licence)
    identity = recipe.identifier or recipe.url or f"{recipe.title}\n{recipe.author}"
    return RecipeDraft(
        source_key=hashlib.sha256(identity.encode()).hexdigest(),
        title=recipe.title,
        cuisine=recipe.cuisines,
        course=find_label(COURSES_BY_KEYWORD, category),
        dish_type=dish_type,
        total_minutes=recipe.total_minutes,
        servings=recipe.servings,
        ingredients=ingredients,
        steps=recipe.steps,
        credit=credit if has_credit else None,
        generated_image_path=image.media_path,
    )


def _read_recipe(node: Node) -> ImportedRecipe:
    ingredients = node.get("recipeIngredient") or node.get("ingredients")
    identifier = read_text(node.get("identifier"), ("@value", "value"))
    properties = {
        "name": read_text(node.get("name")) or "",
        "recipeIngredient": read_ingredient_lines(ingredients),
        "recipeInstructions": read_steps(node.get("recipeInstructions")),
        "recipeCuisine": _read_cuisines(node.get("recipeCuisine")),
        "recipeYield": read_first_integer(node.get("recipeYield")),
        "totalTime": _read_total_minutes(node),
        # A relative @id such as "#recipe" is the same on every page of a site.
        "identifier": identifier or _read_web_url(node.get("@id")),
        "author": ", ".join(read_texts(node.get("author"))) or None,
        "url": _read_web_url(node.get("url") or node.get("mainEntityOfPage")),
        "license": read_url(node.get("license")) or read_text(node.get("license")),
    }
    try:
        return ImportedRecipe.model_validate(properties)
    except ValidationError as error:
        raise CatalogError(describe_validation_error(error)) from error


def _read_cuisines(value: object) -> list[str]:
    names = [name.strip() for text in read_texts(value) for name in text.split(",")]
    return list(dict.fromkeys(name.title() if name.islower() else name for name in names if name))


def _read_total_minutes(node: Node) -> int | None:
    stage_minutes = [read_minutes(node.get(name)) or 0 for name in ("prepTime", "cookTime")]
    return read_minutes(node.get("totalTime")) or sum(stage_minutes) or None


def _read_web_url(value: object) -> str | None:
    url = read_url(value)
    return url if url and _WEB_URL.match(url) else None


def _find_entries(
    ingredients: list[RecipeIngredient], reference: IngredientReference
) -> list[ReferenceEntry]:
    """Look up the text before any comma or bracket. Only the generated image depends on this."""
    names = [re.split("[,(]", ingredient.name)[0] for ingredient in ingredients]
    return list(filter(None, map(reference.find_entry, names)))
