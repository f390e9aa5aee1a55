from datetime import UTC, date, datetime
from typing import Annotated, Generic, TypeVar
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field

from innerleaf.schemas import ApiModel

MAX_CHANGE_COUNT = 500
MAX_DATE_DISTANCE_DAYS = 366


def check_date_distance(value: date) -> date:
    """Bound the number of rows that one user can create."""
    if abs((value - datetime.now(UTC).date()).days) > MAX_DATE_DISTANCE_DAYS:
        raise ValueError(f"date must be within {MAX_DATE_DISTANCE_DAYS} days of today")
    return value


class RecordChange(ApiModel):
    """The whole record after an edit. A subclass adds the record's fields."""

    date: Annotated[date, AfterValidator(check_date_distance)]
    deleted: bool
    updated_at: AwareDatetime = Field(description="The time of the edit on the device's clock.")


Change_co = TypeVar("Change_co", bound=RecordChange, covariant=True)


class SyncRequest(ApiModel, Generic[Change_co]):
    sent_at: AwareDatetime = Field(description="The time of sending on the device's clock.")
    device_id: UUID | None = Field(
        None, description="Changes with one deviceId apply in the order sent, whatever their times."
    )
    changes: list[Change_co] = Field(max_length=MAX_CHANGE_COUNT)
