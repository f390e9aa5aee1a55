"""A validated recipe from any source, ready to be stored."""

from enum import StrEnum
from typing import Annotated

from pydantic import BaseModel, Field, StringConstraints

from innerleaf.recipes.schemas import Course, RecipeCredit, RecipeIngredient
from innerleaf.schemas import TrimmedText

MAX_INGREDIENT_COUNT = 200

Title = Annotated[TrimmedText, StringConstraints(min_length=1, max_length=200)]
IngredientText = Annotated[TrimmedText, StringConstraints(min_length=1, max_length=1000)]
Step = Annotated[TrimmedText, StringConstraints(min_length=1, max_length=10_000)]
TotalMinutes = Annotated[int, Field(ge=1, le=1_000_000)]
Servings = Annotated[int, Field(ge=1, le=10_000)]


class DishType(StrEnum):
    SOUP = "soup"
    STEW = "stew"
    CURRY = "curry"
    SALAD = "salad"
    NOODLES = "noodles"
    PASTA = "pasta"
    RICE = "rice"
    GRAINS = "grains"
    PORRIDGE = "porridge"
    EGGS = "eggs"
    PANCAKES = "pancakes"
    BREAD = "bread"
    FLATBREAD = "flatbread"
    SANDWICH = "sandwich"
    WRAP = "wrap"
    TACO = "taco"
    PIZZA = "pizza"
    PIE = "pie"
    DUMPLINGS = "dumplings"
    FRITTERS = "fritters"
    STIR_FRY = "stir_fry"
    BAKE = "bake"
    VEGETABLES = "vegetables"
    BEANS = "beans"
    SKEWERS = "skewers"
    POULTRY = "poultry"
    MEAT = "meat"
    FISH = "fish"
    SEAFOOD = "seafood"
    SUSHI = "sushi"
    DIP = "dip"
    PICKLE = "pickle"
    CAKE = "cake"
    BISCUITS = "biscuits"
    PUDDING = "pudding"
    FRUIT = "fruit"
    DRINK = "drink"


class RecipeDraft(BaseModel):
    source_key: str
    title: str
    cuisine: list[str]
    course: Course | None
    dish_type: DishType | None
    total_minutes: int | None
    servings: int | None
    ingredients: list[RecipeIngredient]
    steps: list[str]
    credit: RecipeCredit | None = None
    generated_image_path: str
    imported_photo_path: str | None = None
