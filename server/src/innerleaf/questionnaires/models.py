from datetime import datetime
from typing import Any

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from innerleaf.account.models import OwnerId
from innerleaf.database import Base


class Questionnaire(Base):
    __tablename__ = "questionnaires"

    kit_code: Mapped[str] = mapped_column(ForeignKey("kits.code"), primary_key=True)
    user_id: Mapped[OwnerId] = mapped_column(index=True)
    answers: Mapped[dict[str, Any]] = mapped_column(JSONB)
    updated_at: Mapped[datetime]
    submitted_at: Mapped[datetime | None]
