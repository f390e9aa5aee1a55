from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from innerleaf.errors import InvalidFieldError
from innerleaf.journal.models import CheckInRecord, PlantEntryRecord
from innerleaf.journal.schemas import CheckIn, PlantEntry, PlantEntrySyncRequest
from innerleaf.synced_records.service import apply_changes, list_records

# The app's longest trend is 12 weeks, and one more covers every time zone.
HISTORY_DAYS = 13 * 7
MAX_PLANT_ENTRIES_PER_DAY = 500


async def list_check_ins(session: AsyncSession, user_id: UUID) -> list[CheckIn]:
    return await list_records(session, CheckInRecord, CheckIn, user_id, HISTORY_DAYS)


async def list_plant_entries(session: AsyncSession, user_id: UUID) -> list[PlantEntry]:
    return await list_records(session, PlantEntryRecord, PlantEntry, user_id, HISTORY_DAYS)


async def apply_plant_changes(
    session: AsyncSession, user_id: UUID, request: PlantEntrySyncRequest
) -> None:
    """Tombstones count towards the daily limit, because they take storage too."""
    await apply_changes(session, PlantEntryRecord, user_id, request)
    exceeded_date = await session.scalar(
        select(PlantEntryRecord.date)
        .where(
            PlantEntryRecord.user_id == user_id,
            PlantEntryRecord.date.in_({change.date for change in request.changes}),
        )
        .group_by(PlantEntryRecord.date)
        .having(func.count() > MAX_PLANT_ENTRIES_PER_DAY)
        .limit(1)
    )
    if exceeded_date is not None:
        raise InvalidFieldError(
            "changes", f"{exceeded_date} exceeds {MAX_PLANT_ENTRIES_PER_DAY} plant entries."
        )
