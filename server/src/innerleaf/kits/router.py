from fastapi import APIRouter

from innerleaf.auth.dependencies import CurrentUserId
from innerleaf.database import Session
from innerleaf.errors import RateLimitedError, describe_errors
from innerleaf.events.publisher import Publisher, Resource
from innerleaf.kits import service
from innerleaf.kits.codes import KitCode
from innerleaf.kits.errors import (
    CollectionDateOutOfRangeError,
    KitAlreadyReceivedError,
    KitLinkedToAnotherUserError,
    KitNotFoundError,
    QuestionnaireNotSubmittedError,
    SentDateOutOfRangeError,
)
from innerleaf.kits.schemas import KitLinkRequest, KitSentRequest, LinkedKit
from innerleaf.settings import AppSettings

router = APIRouter(prefix="/kits", tags=["kits"])


@router.get("")
async def list_kits(session: Session, user_id: CurrentUserId) -> list[LinkedKit]:
    """The user's kits, most recently linked first."""
    return await service.list_kits(session, user_id)


@router.post(
    "",
    responses=describe_errors(
        KitNotFoundError,
        KitLinkedToAnotherUserError,
        CollectionDateOutOfRangeError,
        RateLimitedError,
    ),
)
async def link_kit(
    request: KitLinkRequest,
    session: Session,
    settings: AppSettings,
    user_id: CurrentUserId,
    publisher: Publisher,
) -> LinkedKit:
    await service.link_kit(session, settings, user_id, request)
    publisher.publish_change(user_id, Resource.KITS)
    return await service.get_linked_kit(session, user_id, request.code)


@router.post(
    "/{code}/sent",
    responses=describe_errors(
        KitNotFoundError, QuestionnaireNotSubmittedError, SentDateOutOfRangeError
    ),
)
async def mark_kit_sent(
    code: KitCode,
    request: KitSentRequest,
    session: Session,
    user_id: CurrentUserId,
    publisher: Publisher,
) -> LinkedKit:
    await service.mark_kit_sent(session, user_id, code, request)
    publisher.publish_change(user_id, Resource.KITS)
    return await service.get_linked_kit(session, user_id, code)


@router.delete(
    "/{code}",
    status_code=204,
    responses=describe_errors(KitNotFoundError, KitAlreadyReceivedError),
)
async def delete_kit_link(
    code: KitCode, session: Session, user_id: CurrentUserId, publisher: Publisher
) -> None:
    await service.delete_kit_link(session, user_id, code)
    publisher.publish_change(user_id, Resource.KITS)
