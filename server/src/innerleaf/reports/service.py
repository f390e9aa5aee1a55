from typing import Any
from uuid import UUID

from sqlalchemy import Integer, Select, Text, bindparam, cast, extract, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from innerleaf.account.models import User
from innerleaf.errors import NotFoundError
from innerleaf.kits.models import Kit
from innerleaf.questionnaires.models import Questionnaire
from innerleaf.reports.models import Report
from innerleaf.reports.schemas import ReportSummary
from innerleaf.reports.scoring import ScoreKey, derive_age_band

AGE_AT_SAMPLING = func.coalesce(
    Questionnaire.answers["age"].as_integer(),
    cast(extract("year", Kit.collected_on), Integer) - User.birth_year,
)

SELECT_REPORT_SUMMARIES = (
    select(
        Report.id,
        Report.kit_code,
        Report.issued_at,
        Report.model_version,
        Report.scores,
        Report.similar_profiles,
        Kit.collected_on,
        AGE_AT_SAMPLING.label("age_at_sampling"),
    )
    .join(Kit, Kit.code == Report.kit_code)
    .join(User, User.id == Report.user_id)
    .outerjoin(
        Questionnaire,
        (Questionnaire.kit_code == Report.kit_code) & Questionnaire.submitted_at.is_not(None),
    )
    .where(Report.user_id == bindparam("user_id"))
    .order_by(Report.issued_at.desc(), Report.id)
)


def build_document_query(column: InstrumentedAttribute[Any]) -> Select[str]:
    return select(cast(column, Text)).where(
        Report.id == bindparam("report_id"), Report.user_id == bindparam("user_id")
    )


SELECT_FOOD_SCORES = build_document_query(Report.food_scores)
SELECT_SUPPLEMENTS = build_document_query(Report.supplements)


async def list_reports(session: AsyncSession, user_id: UUID) -> list[ReportSummary]:
    rows = await session.execute(SELECT_REPORT_SUMMARIES, {"user_id": user_id})
    reports = [ReportSummary.model_validate(row) for row in rows]
    # The age can arrive after the report, with a late questionnaire, so this band is not stored.
    for report in reports:
        for score in report.scores:
            if score.key == ScoreKey.MICROBIOME_AGE and report.age_at_sampling is not None:
                score.band = derive_age_band(score.value, report.age_at_sampling)
    return reports


async def get_document_json(
    session: AsyncSession, query: Select[str], user_id: UUID, report_id: str
) -> str:
    """Return a report's list as JSON text; ingest stored it in the response's form."""
    document_json = await session.scalar(query, {"user_id": user_id, "report_id": report_id})
    if document_json is None:
        raise NotFoundError("No report with this id was found.")
    return document_json
