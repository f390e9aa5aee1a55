from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Text, cast, func, select
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncSession

from innerleaf.kits.errors import KitNotFoundError
from innerleaf.kits.models import Kit, KitStatus
from innerleaf.lab.errors import KitNotLinkedError, KitRetiredError, ReportConflictError
from innerleaf.lab.schemas import KitStatusUpdate, LabKit, LabReport, LabScore
from innerleaf.notifications.service import add_pending_notification
from innerleaf.questionnaires.models import Questionnaire
from innerleaf.reports.models import Report
from innerleaf.reports.schemas import Score
from innerleaf.reports.scoring import ScoreUnit, derive_food_group, derive_points_band, get_unit


async def register_kits(session: AsyncSession, kit_codes: list[str]) -> int:
    """Return how many of kit_codes were new."""
    # Sorted, so that overlapping batches take their row locks in the same order.
    codes = select(func.unnest(cast(sorted(kit_codes), ARRAY(Text))))
    created_codes = await session.scalars(
        insert(Kit).from_select(["code"], codes).on_conflict_do_nothing().returning(Kit.code)
    )
    return len(created_codes.all())


async def get_active_kit(session: AsyncSession, code: str, *, for_update: bool = False) -> Kit:
    kit = await session.get(Kit, code, with_for_update=for_update)
    if kit is None:
        raise KitNotFoundError
    if kit.is_retired:
        raise KitRetiredError
    return kit


async def describe_kit(session: AsyncSession, kit: Kit) -> LabKit:
    answers = await session.scalar(
        select(Questionnaire.answers).where(
            Questionnaire.kit_code == kit.code, Questionnaire.submitted_at.is_not(None)
        )
    )
    return LabKit.model_validate(
        {**vars(kit), "is_linked": kit.user_id is not None, "answers": answers}
    )


async def update_kit_status(session: AsyncSession, code: str, update: KitStatusUpdate) -> Kit:
    kit = await get_active_kit(session, code, for_update=True)
    requested_status = KitStatus(update.status)
    kit.advance_status(requested_status)
    if kit.status == requested_status == KitStatus.FAILED:
        kit.failure_reason = update.failure_reason
    kit.received_on = update.received_on or kit.received_on
    # A kit can fail without arriving, for example when it is lost in the post.
    if kit.received_on is None and kit.status in {KitStatus.RECEIVED, KitStatus.ANALYSING}:
        kit.received_on = datetime.now(UTC).date()
    return kit


def build_score(score: LabScore) -> Score:
    unit = get_unit(score.key)
    band = score.band if unit == ScoreUnit.YEARS else derive_points_band(score.key, score.value)
    assert band is not None, "LabScore requires band for microbiome_age."
    return Score(key=score.key, value=score.value, unit=unit, band=band)


def build_report_columns(report_id: str, report: LabReport) -> dict[str, Any]:
    return {
        "issued_at": report.issued_at,
        "model_version": report.model_version,
        "scores": [build_score(score).model_dump() for score in report.scores],
        "similar_profiles": [profile.model_dump() for profile in report.similar_profiles],
        "food_scores": [
            {**food.model_dump(), "reportId": report_id, "group": derive_food_group(food.score)}
            for food in report.food_scores
        ],
        "supplements": [
            {**supplement.model_dump(), "reportId": report_id} for supplement in report.supplements
        ],
    }


async def publish_report(session: AsyncSession, report_id: str, report: LabReport) -> UUID:
    """Store or replace the report, and return its owner's id."""
    kit = await get_active_kit(session, report.kit_code, for_update=True)
    if kit.user_id is None:
        raise KitNotLinkedError
    existing_id = await session.scalar(select(Report.id).where(Report.kit_code == kit.code))
    if existing_id not in {None, report_id}:
        raise ReportConflictError(f"kitCode already has the report {existing_id!r}.")

    columns = build_report_columns(report_id, report)
    statement = insert(Report).values(
        id=report_id, kit_code=kit.code, user_id=kit.user_id, **columns
    )
    stored_id = await session.scalar(
        statement.on_conflict_do_update(
            index_elements=[Report.id],
            set_={name: statement.excluded[name] for name in columns},
            where=Report.kit_code == kit.code,
        ).returning(Report.id)
    )
    if stored_id is None:
        raise ReportConflictError(f"Report {report_id!r} belongs to another kit.")
    kit.advance_status(KitStatus.REPORT_READY)
    kit.failure_reason = None
    if existing_id is None:
        await add_pending_notification(session, kit.user_id, report_id)
    return kit.user_id
