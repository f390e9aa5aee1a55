from fastapi import APIRouter, Response

from innerleaf.auth.dependencies import CurrentUserId
from innerleaf.database import Session
from innerleaf.errors import NotFoundError, describe_errors
from innerleaf.reports import service
from innerleaf.reports.schemas import FoodScore, ReportId, ReportSummary, SupplementSuggestion

router = APIRouter(prefix="/reports", tags=["reports"])


@router.get("")
async def list_reports(session: Session, user_id: CurrentUserId) -> list[ReportSummary]:
    """The user's reports, newest first."""
    return await service.list_reports(session, user_id)


@router.get(
    "/{report_id}/foods", response_model=list[FoodScore], responses=describe_errors(NotFoundError)
)
async def list_food_scores(
    report_id: ReportId, session: Session, user_id: CurrentUserId
) -> Response:
    body = await service.get_document_json(session, service.SELECT_FOOD_SCORES, user_id, report_id)
    return Response(body, media_type="application/json")


@router.get(
    "/{report_id}/supplements",
    response_model=list[SupplementSuggestion],
    responses=describe_errors(NotFoundError),
)
async def list_supplements(
    report_id: ReportId, session: Session, user_id: CurrentUserId
) -> Response:
    body = await service.get_document_json(session, service.SELECT_SUPPLEMENTS, user_id, report_id)
    return Response(body, media_type="application/json")
