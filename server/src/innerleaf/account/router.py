from fastapi import APIRouter

from innerleaf.account import service
from innerleaf.account.schemas import Profile, ProfileUpdate
from innerleaf.auth.dependencies import CurrentUserId
from innerleaf.database import Session
from innerleaf.events.publisher import Publisher, Resource

router = APIRouter(prefix="/me", tags=["account"])


@router.get("")
async def get_profile(session: Session, user_id: CurrentUserId) -> Profile:
    return Profile.model_validate(await service.get_user(session, user_id))


@router.patch("")
async def update_profile(
    changes: ProfileUpdate, session: Session, user_id: CurrentUserId, publisher: Publisher
) -> Profile:
    user = await service.update_profile(session, user_id, changes)
    publisher.publish_change(user_id, Resource.PROFILE)
    return Profile.model_validate(user)
