from fastapi import APIRouter

from innerleaf.auth.dependencies import CurrentPrincipal
from innerleaf.database import Session
from innerleaf.events.publisher import Publisher, Resource
from innerleaf.notifications import service
from innerleaf.notifications.schemas import PushRegistration

router = APIRouter(prefix="/me/push-token", tags=["notifications"])


@router.put("", status_code=204)
async def save_push_token(
    registration: PushRegistration,
    principal: CurrentPrincipal,
    session: Session,
    publisher: Publisher,
) -> None:
    """Store the device's token, and remove it from any other user who had it."""
    for user_id in await service.save_push_token(session, principal, registration):
        publisher.publish_change(user_id, Resource.PROFILE)


@router.delete("", status_code=204)
async def delete_push_token(
    principal: CurrentPrincipal, session: Session, publisher: Publisher
) -> None:
    """Remove the token if this sign-in registered it. Another device's token stays."""
    for user_id in await service.delete_push_token(session, principal):
        publisher.publish_change(user_id, Resource.PROFILE)
