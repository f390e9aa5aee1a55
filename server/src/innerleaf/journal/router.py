from fastapi import APIRouter

from innerleaf.auth.dependencies import CurrentUserId
from innerleaf.database import Session
from innerleaf.events.publisher import Publisher, Resource
from innerleaf.journal import service
from innerleaf.journal.models import CheckInRecord
from innerleaf.journal.schemas import CheckIn, CheckInSyncRequest, PlantEntry, PlantEntrySyncRequest
from innerleaf.synced_records.service import apply_changes

router = APIRouter(prefix="/journal", tags=["journal"])


@router.get("/check-ins")
async def list_check_ins(session: Session, user_id: CurrentUserId) -> list[CheckIn]:
    """The last 13 weeks, oldest first."""
    return await service.list_check_ins(session, user_id)


@router.post("/check-ins/sync")
async def sync_check_ins(
    request: CheckInSyncRequest, session: Session, user_id: CurrentUserId, publisher: Publisher
) -> list[CheckIn]:
    """Apply the changes, of which the later edit wins, and return the resulting list."""
    await apply_changes(session, CheckInRecord, user_id, request)
    publisher.publish_change(user_id, Resource.JOURNAL)
    return await service.list_check_ins(session, user_id)


@router.get("/plants")
async def list_plant_entries(session: Session, user_id: CurrentUserId) -> list[PlantEntry]:
    """The last 13 weeks, oldest first."""
    return await service.list_plant_entries(session, user_id)


@router.post("/plants/sync")
async def sync_plant_entries(
    request: PlantEntrySyncRequest, session: Session, user_id: CurrentUserId, publisher: Publisher
) -> list[PlantEntry]:
    """Apply the changes, of which the later edit wins, and return the resulting list."""
    await service.apply_plant_changes(session, user_id, request)
    publisher.publish_change(user_id, Resource.JOURNAL)
    return await service.list_plant_entries(session, user_id)
