from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from innerleaf.account.models import User
from innerleaf.account.schemas import ProfileUpdate
from innerleaf.errors import UnauthorizedError

USER_ID = User.__table__.columns.id
LOCK_USER = select(USER_ID).where(bindparam("user_id") == USER_ID).with_for_update(key_share=True)


async def lock_user(session: AsyncSession, user_id: UUID) -> None:
    """Like `get_user` with `for_update`, for a caller that needs no column of the user."""
    if await session.scalar(LOCK_USER, {"user_id": user_id}) is None:
        raise UnauthorizedError


async def get_user(session: AsyncSession, user_id: UUID, *, for_update: bool = False) -> User:
    """Raise UnauthorizedError if the account was deleted after the token was checked."""
    user = await session.get(
        User, user_id, with_for_update={"key_share": True} if for_update else None
    )
    if user is None:
        raise UnauthorizedError
    return user


async def update_profile(session: AsyncSession, user_id: UUID, changes: ProfileUpdate) -> User:
    user = await get_user(session, user_id, for_update=True)
    for field_name in changes.model_fields_set - {"advisory_ack_at"}:
        setattr(user, field_name, getattr(changes, field_name))
    user.advisory_ack_at = user.advisory_ack_at or changes.advisory_ack_at
    return user
