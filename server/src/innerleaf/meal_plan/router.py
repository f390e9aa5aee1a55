from fastapi import APIRouter

from innerleaf.auth.dependencies import CurrentUserId
from innerleaf.database import Session
from innerleaf.errors import NotFoundError, describe_errors
from innerleaf.events.publisher import Publisher, Resource
from innerleaf.meal_plan import service
from innerleaf.meal_plan.schemas import MealPlanSyncRequest, PlannedMeal

router = APIRouter(prefix="/meal-plan", tags=["meal-plan"])


@router.get("")
async def list_planned_meals(session: Session, user_id: CurrentUserId) -> list[PlannedMeal]:
    """The meals of the last two weeks and every later one, oldest first."""
    return await service.list_planned_meals(session, user_id)


@router.post("/sync", responses=describe_errors(NotFoundError))
async def sync_planned_meals(
    request: MealPlanSyncRequest, session: Session, user_id: CurrentUserId, publisher: Publisher
) -> list[PlannedMeal]:
    """Apply the changes, of which the later edit wins, and return the resulting list."""
    await service.apply_meal_changes(session, user_id, request)
    publisher.publish_change(user_id, Resource.MEAL_PLAN)
    return await service.list_planned_meals(session, user_id)
