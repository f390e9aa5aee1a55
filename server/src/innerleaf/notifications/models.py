from datetime import datetime

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from innerleaf.account.models import OwnerId
from innerleaf.database import Base


class PendingNotification(Base):
    """A report-ready message that the relay has not accepted yet."""

    __tablename__ = "pending_notifications"

    report_id: Mapped[str] = mapped_column(
        ForeignKey("reports.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[OwnerId]
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    next_attempt_at: Mapped[datetime] = mapped_column(server_default=func.now(), index=True)
