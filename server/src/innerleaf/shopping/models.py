from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY, JSON, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from innerleaf.account.models import OwnerId
from innerleaf.database import Base


class ShoppingItemRecord(Base):
    """A live item or a tombstone. `ItemState` describes the columns."""

    __tablename__ = "shopping_items"
    __table_args__ = (
        Index("ix_shopping_items_live", "user_id", postgresql_where=text("NOT deleted")),
        Index("ix_shopping_items_aliased", "user_id", postgresql_where=text("alias_ids <> '{}'")),
    )

    user_id: Mapped[OwnerId] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    text: Mapped[str]
    food_id: Mapped[str | None]
    category: Mapped[str]
    checked: Mapped[bool]
    deleted: Mapped[bool]
    created_at: Mapped[datetime]
    edited_at: Mapped[datetime]
    device_id: Mapped[UUID | None]
    quantities: Mapped[dict[str, Any]] = mapped_column(JSONB)
    alias_ids: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # JSONB would lose the order of the keys.
    receipts: Mapped[dict[str, Any]] = mapped_column(JSON)
