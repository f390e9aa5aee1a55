from typing import Annotated

from fastapi import APIRouter, Query

from innerleaf.account import deletion, export, service
from innerleaf.account.errors import ReportDeletionUnconfirmedError
from innerleaf.account.schemas import AccountExport, Profile, ProfileUpdate
from innerleaf.auth.dependencies import CurrentUserId
from innerleaf.database import Session
from innerleaf.errors import describe_errors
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


@router.get("/export")
async def export_account(session: Session, user_id: CurrentUserId) -> AccountExport:
    return await export.export_account(session, user_id)


@router.delete("", status_code=204, responses=describe_errors(ReportDeletionUnconfirmedError))
async def delete_account(
    session: Session,
    user_id: CurrentUserId,
    publisher: Publisher,
    delete_reports: Annotated[bool, Query(alias="deleteReports")] = False,
) -> None:
    """Delete every record of the user, retire the kits that were sent and free the others."""
    await deletion.delete_account(session, user_id, delete_reports=delete_reports)
    publisher.publish_change(user_id, Resource.SESSION)
