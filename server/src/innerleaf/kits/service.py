from datetime import UTC, date, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from innerleaf.account.service import lock_user
from innerleaf.attempt_limits import AttemptLimit, release_attempt, reserve_attempt
from innerleaf.kits.errors import (
    CollectionDateOutOfRangeError,
    KitAlreadyReceivedError,
    KitLinkedToAnotherUserError,
    KitNotFoundError,
    QuestionnaireNotSubmittedError,
    SentDateOutOfRangeError,
)
from innerleaf.kits.models import Kit, KitStatus
from innerleaf.kits.schemas import KitLinkRequest, KitSentRequest, LinkedKit
from innerleaf.questionnaires.models import Questionnaire
from innerleaf.reports.models import Report
from innerleaf.settings import Settings

MAX_SAMPLE_AGE = timedelta(days=14)
LINK_FAILURE_LIMIT = AttemptLimit("link_failure", 10)

SELECT_LINKED_KITS = (
    select(
        *Kit.__table__.columns,
        Questionnaire.submitted_at.is_not(None).label("questionnaire_submitted"),
        Report.id.label("report_id"),
    )
    .select_from(Kit)
    .outerjoin(Questionnaire)
    .outerjoin(Report, Report.kit_code == Kit.code)
    .where(Kit.user_id == bindparam("user_id"))
    .order_by(Kit.linked_at.desc())
)


async def list_kits(session: AsyncSession, user_id: UUID) -> list[LinkedKit]:
    rows = await session.execute(SELECT_LINKED_KITS, {"user_id": user_id})
    return [LinkedKit.model_validate(row) for row in rows]


async def get_linked_kit(session: AsyncSession, user_id: UUID, code: str) -> LinkedKit:
    await session.flush()
    rows = await session.execute(SELECT_LINKED_KITS.where(Kit.code == code), {"user_id": user_id})
    row = rows.one_or_none()
    if row is None:
        raise KitNotFoundError
    return LinkedKit.model_validate(row)


async def lock_own_kit(session: AsyncSession, user_id: UUID, code: str) -> Kit:
    kit = await session.scalar(
        select(Kit).where(Kit.code == code, Kit.user_id == user_id).with_for_update()
    )
    if kit is None:
        raise KitNotFoundError
    return kit


def get_local_date(time_zone: str) -> date:
    return datetime.now(ZoneInfo(time_zone)).date()


def validate_collection_date(request: KitLinkRequest) -> None:
    today = get_local_date(request.time_zone)
    earliest_date = today - MAX_SAMPLE_AGE
    if not earliest_date <= request.collected_on <= today:
        raise CollectionDateOutOfRangeError(
            "collectedOn", f"must be between {earliest_date} and {today}"
        )


async def link_kit(
    session: AsyncSession, settings: Settings, user_id: UUID, request: KitLinkRequest
) -> None:
    # A rejected date counts as a failure too, because that error reveals that the code exists.
    attempt_id = await reserve_attempt(session, settings, LINK_FAILURE_LIMIT, str(user_id))
    # The lock keeps the account from being deleted before the kit refers to it.
    await lock_user(session, user_id)
    kit = await session.get(Kit, request.code, with_for_update=True)
    if kit is None or kit.is_retired:
        raise KitNotFoundError
    if kit.user_id not in {None, user_id} or kit.sample_owner_id not in {None, user_id}:
        raise KitLinkedToAnotherUserError
    if kit.user_id is None:
        validate_collection_date(request)
        kit.user_id = user_id
        kit.linked_at = datetime.now(UTC)
        kit.collected_on = request.collected_on
        kit.advance_status(KitStatus.LINKED)
    await release_attempt(session, attempt_id)


async def mark_kit_sent(
    session: AsyncSession, user_id: UUID, code: str, request: KitSentRequest
) -> None:
    kit = await lock_own_kit(session, user_id, code)
    if kit.has_reached(KitStatus.SENT):
        return
    if kit.status != KitStatus.QUESTIONNAIRE_DONE:
        raise QuestionnaireNotSubmittedError
    today = get_local_date(request.time_zone)
    if kit.collected_on is None or not kit.collected_on <= request.sent_on <= today:
        raise SentDateOutOfRangeError("sentOn", f"must be between {kit.collected_on} and {today}")
    kit.sent_on = request.sent_on
    kit.sample_owner_id = user_id
    kit.advance_status(KitStatus.SENT)


async def delete_kit_link(session: AsyncSession, user_id: UUID, code: str) -> None:
    kit = await lock_own_kit(session, user_id, code)
    if kit.has_reached(KitStatus.RECEIVED):
        raise KitAlreadyReceivedError
    await session.execute(delete(Questionnaire).where(Questionnaire.kit_code == code))
    kit.user_id = kit.status = kit.linked_at = kit.collected_on = kit.sent_on = None
