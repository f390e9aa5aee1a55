"""Hourly attempt limits per address or user. PostgreSQL holds them, so they survive Redis."""

import hmac
import math
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from innerleaf.database import Base
from innerleaf.errors import RateLimitedError
from innerleaf.settings import Settings

ATTEMPT_WINDOW = timedelta(hours=1)


class Attempt(Base):
    __tablename__ = "attempts"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    # A keyed hash, so that the row holds no address or user id and can outlive the account.
    subject_hash: Mapped[str] = mapped_column(index=True)
    expires_at: Mapped[datetime]


@dataclass(frozen=True)
class AttemptLimit:
    name: str
    max_attempts: int


async def reserve_attempt(
    session: AsyncSession, settings: Settings, limit: AttemptLimit, subject: str
) -> UUID:
    """Count an attempt by `subject` and commit, or raise RateLimitedError.

    Counting before the outcome is known keeps parallel requests within the limit.
    """
    subject_hash = hmac.new(
        settings.jwt_secret.get_secret_value().encode(),
        f"{limit.name}:{subject}".encode(),
        "sha256",
    ).hexdigest()
    await session.execute(
        select(func.pg_advisory_xact_lock(func.hashtextextended(subject_hash, 0)))
    )
    now = datetime.now(UTC)
    blocked_until = await session.scalar(
        select(Attempt.expires_at)
        .where(Attempt.subject_hash == subject_hash, Attempt.expires_at > now)
        .order_by(Attempt.expires_at.desc())
        .offset(limit.max_attempts - 1)
        .limit(1)
    )
    if blocked_until is not None:
        raise RateLimitedError(math.ceil((blocked_until - now).total_seconds()))
    attempt = Attempt(id=uuid4(), subject_hash=subject_hash, expires_at=now + ATTEMPT_WINDOW)
    session.add(attempt)
    await session.commit()
    return attempt.id


async def release_attempt(session: AsyncSession, attempt_id: UUID) -> None:
    """Stop counting a reserved attempt against its limit."""
    await session.execute(delete(Attempt).where(Attempt.id == attempt_id))
