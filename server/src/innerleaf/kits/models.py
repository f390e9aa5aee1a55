from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, false, func
from sqlalchemy.orm import Mapped, mapped_column

from innerleaf.database import Base


class KitStatus(StrEnum):
    """In progress order. A report can follow a failure, when the lab reruns the sample."""

    LINKED = "linked"
    QUESTIONNAIRE_DONE = "questionnaire_done"
    SENT = "sent"
    RECEIVED = "received"
    ANALYSING = "analysing"
    FAILED = "failed"
    REPORT_READY = "report_ready"


class Kit(Base):
    __tablename__ = "kits"
    __mapper_args__ = {"eager_defaults": True}  # noqa: RUF012

    code: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    # Whose sample a sent kit holds. It outlives the link, so that nobody else can link the kit.
    sample_owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    is_retired: Mapped[bool] = mapped_column(server_default=false())
    status: Mapped[KitStatus | None]
    linked_at: Mapped[datetime | None]
    collected_on: Mapped[date | None]
    sent_on: Mapped[date | None]
    received_on: Mapped[date | None]
    failure_reason: Mapped[str | None]
    updated_at: Mapped[datetime] = mapped_column(server_default=func.now(), onupdate=func.now())

    def has_reached(self, status: KitStatus) -> bool:
        order = list(KitStatus)
        return self.status is not None and order.index(self.status) >= order.index(status)

    def advance_status(self, status: KitStatus) -> None:
        """Move to `status`, unless the kit is already there or further."""
        if not self.has_reached(status):
            self.status = status
