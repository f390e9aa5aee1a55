from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field

from innerleaf.schemas import ApiModel, ShortText, TrimmedText

MAX_TEXT_LENGTH = 80
MAX_CHANGE_COUNT = 500
MAX_ITEM_COUNT = 2000
MAX_SOURCE_COUNT = 200


class Quantity(ApiModel):
    amount: float | None = Field(
        gt=0, le=1e9, description="Null if the source needs the item but states no amount."
    )
    unit: ShortText | None


QuantitiesBySource = Annotated[
    dict[ShortText, Annotated[list[Quantity], Field(max_length=20)]], Field(fail_fast=True)
]


class ShoppingItem(ApiModel):
    id: str
    text: str
    food_id: str | None
    category: str
    checked: bool
    quantities: dict[str, list[Quantity]] = Field(
        description="The amounts that each source, such as a recipe, needs: one for each unit."
    )
    alias_ids: list[str] = Field(description="The ids of the duplicates merged into this item.")
    created_at: datetime


class ShoppingChange(ApiModel):
    id: ShortText
    text: TrimmedText = Field(
        description=f"A change whose text is not 1 to {MAX_TEXT_LENGTH} characters is rejected."
    )
    food_id: ShortText | None
    category: ShortText
    checked: bool
    deleted: bool
    updated_at: AwareDatetime = Field(description="The time of the edit on the device's clock.")
    quantities: QuantitiesBySource | None = Field(
        None,
        description="Replaces the amounts of the sources that it names and keeps the others. "
        "An empty list removes a source.",
    )


class ShoppingSyncRequest(ApiModel):
    sent_at: AwareDatetime = Field(description="The time of sending on the device's clock.")
    device_id: UUID | None = Field(
        None, description="Changes with one deviceId apply in the order sent, whatever their times."
    )
    changes: list[ShoppingChange] = Field(max_length=MAX_CHANGE_COUNT)


class RejectionReason(StrEnum):
    INVALID_TEXT = "invalid_text"
    TOO_MANY_ITEMS = "too_many_items"
    TOO_MANY_SOURCES = "too_many_sources"


REJECTION_MESSAGES = {
    RejectionReason.INVALID_TEXT: f"text must have 1 to {MAX_TEXT_LENGTH} characters.",
    RejectionReason.TOO_MANY_ITEMS: f"A list holds at most {MAX_ITEM_COUNT} items.",
    RejectionReason.TOO_MANY_SOURCES: f"quantities holds at most {MAX_SOURCE_COUNT} sources.",
}


class RejectedChange(ApiModel):
    id: str
    reason: RejectionReason
    message: str


class ShoppingSyncResult(ApiModel):
    items: list[ShoppingItem] = Field(description="The whole list after the changes.")
    merged_ids: dict[str, str] = Field(
        description="Maps each id in the request that was merged to the id of the remaining item."
    )
    rejected_changes: list[RejectedChange]
