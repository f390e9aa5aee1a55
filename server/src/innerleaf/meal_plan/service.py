from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from innerleaf.meal_plan.models import PlannedMealRecord
from innerleaf.meal_plan.schemas import MealPlanSyncRequest, PlannedMeal
from innerleaf.recipes.models import Recipe
from innerleaf.recipes.service import RecipeNotFoundError
from innerleaf.synced_records.service import apply_changes, list_records

# The planner reads recent meals so that it does not repeat them.
HISTORY_DAYS = 14


async def list_planned_meals(session: AsyncSession, user_id: UUID) -> list[PlannedMeal]:
    return await list_records(session, PlannedMealRecord, PlannedMeal, user_id, HISTORY_DAYS)


async def apply_meal_changes(
    session: AsyncSession, user_id: UUID, request: MealPlanSyncRequest
) -> None:
    recipe_ids = {change.recipe_id for change in request.changes}
    known_ids = await session.scalars(select(Recipe.id).where(Recipe.id.in_(recipe_ids)))
    if unknown_ids := recipe_ids - set(known_ids):
        raise RecipeNotFoundError(min(unknown_ids))
    await apply_changes(session, PlannedMealRecord, user_id, request)
