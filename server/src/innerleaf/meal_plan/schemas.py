from datetime import date
from enum import StrEnum
from typing import Annotated

from pydantic import Field

from innerleaf.recipes.schemas import MAX_RECIPE_ID
from innerleaf.schemas import ApiModel
from innerleaf.synced_records.schemas import RecordChange, SyncRequest

MAX_SERVINGS = 12


class MealType(StrEnum):
    BREAKFAST = "breakfast"
    LUNCH = "lunch"
    DINNER = "dinner"


class PlannedMeal(ApiModel):
    """Identified by `date` and `mealType`."""

    date: date
    meal_type: MealType
    recipe_id: Annotated[int, Field(ge=1, le=MAX_RECIPE_ID)]
    servings: Annotated[int, Field(ge=1, le=MAX_SERVINGS)]
    cooked: bool


class PlannedMealChange(RecordChange, PlannedMeal):
    pass


class MealPlanSyncRequest(SyncRequest[PlannedMealChange]):
    pass
