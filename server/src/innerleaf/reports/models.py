from datetime import datetime
from typing import Any

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSON
from sqlalchemy.orm import Mapped, mapped_column

from innerleaf.account.models import OwnerId
from innerleaf.database import Base


class Report(Base):
    """A report is written and read whole, so its lists are JSON documents in one row."""

    __tablename__ = "reports"

    id: Mapped[str] = mapped_column(primary_key=True)
    kit_code: Mapped[str] = mapped_column(ForeignKey("kits.code"), unique=True)
    user_id: Mapped[OwnerId] = mapped_column(index=True)
    issued_at: Mapped[datetime]
    model_version: Mapped[str]
    scores: Mapped[list[dict[str, Any]]] = mapped_column(JSON)
    similar_profiles: Mapped[list[dict[str, Any]]] = mapped_column(JSON)
    food_scores: Mapped[list[dict[str, Any]]] = mapped_column(JSON)
    supplements: Mapped[list[dict[str, Any]]] = mapped_column(JSON)
