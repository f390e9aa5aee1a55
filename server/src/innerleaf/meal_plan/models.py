from sqlalchemy import ForeignKey, SmallInteger
from sqlalchemy.orm import Mapped, mapped_column

from innerleaf.meal_plan.schemas import MealType
from innerleaf.synced_records.models import SyncedRecord


class PlannedMealRecord(SyncedRecord):
    __tablename__ = "planned_meals"

    meal_type: Mapped[MealType] = mapped_column(primary_key=True)
    recipe_id: Mapped[int | None] = mapped_column(ForeignKey("recipes.id"))
    servings: Mapped[int | None] = mapped_column(SmallInteger)
    cooked: Mapped[bool | None]
