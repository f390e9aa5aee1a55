from fastapi import APIRouter

from innerleaf.auth.dependencies import CurrentUserId
from innerleaf.database import Session
from innerleaf.errors import describe_errors
from innerleaf.events.publisher import Publisher, Resource
from innerleaf.kits.codes import KitCode
from innerleaf.kits.errors import KitNotFoundError
from innerleaf.questionnaires import service
from innerleaf.questionnaires.schemas import DraftRequest, KitQuestionnaire, SubmitRequest
from innerleaf.questionnaires.service import QuestionnaireLockedError

router = APIRouter(
    prefix="/kits/{code}/questionnaire",
    tags=["questionnaires"],
    responses=describe_errors(KitNotFoundError),
)


@router.get("", response_model_exclude_unset=True)
async def get_questionnaire(
    code: KitCode, session: Session, user_id: CurrentUserId
) -> KitQuestionnaire:
    return await service.get_questionnaire(session, user_id, code)


@router.put(
    "", response_model_exclude_unset=True, responses=describe_errors(QuestionnaireLockedError)
)
async def save_draft(
    code: KitCode, request: DraftRequest, session: Session, user_id: CurrentUserId
) -> KitQuestionnaire:
    return await service.save_draft(session, user_id, code, request.answers)


@router.post("/submit", responses=describe_errors(QuestionnaireLockedError))
async def submit_questionnaire(
    code: KitCode,
    request: SubmitRequest,
    session: Session,
    user_id: CurrentUserId,
    publisher: Publisher,
) -> KitQuestionnaire:
    """Lock the answers, set the profile's diet and add to its allergies."""
    questionnaire = await service.submit_questionnaire(session, user_id, code, request.answers)
    publisher.publish_change(user_id, Resource.KITS, Resource.PROFILE, Resource.REPORTS)
    return questionnaire
