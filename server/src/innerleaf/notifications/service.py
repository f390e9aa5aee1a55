from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, insert, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from innerleaf.account.models import CLEAR_PUSH_TOKEN, User
from innerleaf.account.service import get_user
from innerleaf.auth.sessions import Principal
from innerleaf.notifications.models import PendingNotification
from innerleaf.notifications.schemas import PushRegistration


async def save_push_token(
    session: AsyncSession, principal: Principal, registration: PushRegistration
) -> Sequence[UUID]:
    """Return the ids of the users whose token changed."""
    # Serializes concurrent registrations of one token, which would violate its unique constraint.
    await session.execute(
        select(func.pg_advisory_xact_lock(func.hashtextextended(registration.token, 0)))
    )
    previous_owner_ids = await session.scalars(
        CLEAR_PUSH_TOKEN.where(
            User.push_token == registration.token, User.id != principal.user_id
        ).returning(User.id)
    )
    user = await get_user(session, principal.user_id, for_update=True)
    is_unchanged = user.push_token == registration.token
    user.push_token = registration.token
    user.push_platform = registration.platform
    user.push_session_id = principal.session_id
    return [] if is_unchanged else [user.id, *previous_owner_ids]


async def delete_push_token(session: AsyncSession, principal: Principal) -> Sequence[UUID]:
    """Return the ids of the users whose token changed."""
    user_ids = await session.scalars(
        CLEAR_PUSH_TOKEN.where(
            User.id == principal.user_id, User.push_session_id == principal.session_id
        ).returning(User.id)
    )
    return user_ids.all()


async def add_pending_notification(session: AsyncSession, user_id: UUID, report_id: str) -> None:
    """Record the notification in the caller's transaction, if the user has a push token."""
    recipient = select(literal(report_id), User.id).where(
        User.id == user_id, User.push_token.is_not(None)
    )
    await session.execute(
        insert(PendingNotification).from_select(["report_id", "user_id"], recipient)
    )
