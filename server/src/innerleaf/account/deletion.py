"""Account deletion. Foreign keys to `users` cascade, so only kits and codes need statements."""

from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from innerleaf.account.errors import ReportDeletionUnconfirmedError
from innerleaf.account.models import User
from innerleaf.account.service import lock_user
from innerleaf.auth.models import VerificationCode
from innerleaf.kits.models import Kit, KitStatus
from innerleaf.reports.models import Report


async def delete_account(session: AsyncSession, user_id: UUID, *, delete_reports: bool) -> None:
    # First, because a code sign-in also locks the code before the user.
    email = select(User.email).where(User.id == user_id).scalar_subquery()
    await session.execute(delete(VerificationCode).where(VerificationCode.email == email))

    kits = await lock_user_and_kits(session, user_id)
    has_reports = await session.scalar(select(exists().where(Report.user_id == user_id)))
    if has_reports and not delete_reports:
        raise ReportDeletionUnconfirmedError
    for kit in kits:
        release_kit(kit)
    await session.flush()
    await session.execute(delete(User).where(User.id == user_id))


async def lock_user_and_kits(session: AsyncSession, user_id: UUID) -> list[Kit]:
    """Wait for the user's concurrent writes, block later ones and return the user's kits.

    Ingest locks a kit and then references its user, so the exclusive lock on the user follows
    the kit locks. The kits are then selected again, because one may have been linked meanwhile.
    """
    select_kits = (
        select(Kit)
        .where((Kit.user_id == user_id) | (Kit.sample_owner_id == user_id))
        .with_for_update()
    )
    await lock_user(session, user_id)
    await session.execute(select_kits)
    await session.execute(select(User.id).where(User.id == user_id).with_for_update())
    return list(await session.scalars(select_kits))


def release_kit(kit: Kit) -> None:
    """Retire a kit that holds the user's sample and free any other. Both lose their history."""
    kit.is_retired = kit.sample_owner_id is not None or kit.has_reached(KitStatus.SENT)
    kit.user_id = kit.sample_owner_id = kit.status = kit.failure_reason = None
    kit.linked_at = kit.collected_on = kit.sent_on = kit.received_on = None
