from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Text, func, update
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from innerleaf.database import Base
from innerleaf.diet import DietType

# The cascade makes account deletion remove the row.
OwnerId = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]


class PushPlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    auth_subject: Mapped[UUID] = mapped_column(unique=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    display_name: Mapped[str | None]
    birth_year: Mapped[int | None]
    diet_type: Mapped[DietType | None]
    allergies: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    excluded_foods: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    advisory_ack_at: Mapped[datetime | None]
    notify_results: Mapped[bool] = mapped_column(default=True)
    push_token: Mapped[str | None] = mapped_column(unique=True)
    push_platform: Mapped[PushPlatform | None]
    # The sign-in that registered push_token. Revoking it also clears the token.
    push_session_id: Mapped[UUID | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None


CLEAR_PUSH_TOKEN = update(User).values(push_token=None, push_platform=None, push_session_id=None)
