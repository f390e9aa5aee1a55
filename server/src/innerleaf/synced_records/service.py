"""Last-write-wins sync of the tables that subclass SyncedRecord."""

from datetime import UTC, datetime, timedelta
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from innerleaf.account.service import lock_user
from innerleaf.clock_skew import EditStamp, compute_fingerprint, correct_edit_time
from innerleaf.schemas import ApiModel
from innerleaf.synced_records.models import SyncedRecord
from innerleaf.synced_records.schemas import MAX_CHANGE_COUNT, RecordChange, SyncRequest

MAX_FINGERPRINT_COUNT = 2 * MAX_CHANGE_COUNT

Schema = TypeVar("Schema", bound=ApiModel)


async def list_records(
    session: AsyncSession,
    model: type[SyncedRecord],
    schema: type[Schema],
    user_id: UUID,
    history_days: int,
) -> list[Schema]:
    """Return the live records from `history_days` ago onwards, oldest first."""
    first_date = datetime.now(UTC).date() - timedelta(days=history_days)
    rows = await session.execute(
        select(*(getattr(model, field_name) for field_name in schema.model_fields))
        .where(model.user_id == user_id, model.date >= first_date, ~model.deleted)
        .order_by(*model.__table__.primary_key)
    )
    return [schema.model_validate(row) for row in rows]


async def apply_changes(
    session: AsyncSession,
    model: type[SyncedRecord],
    user_id: UUID,
    request: SyncRequest[RecordChange],
) -> None:
    received_at = datetime.now(UTC)
    # The lock makes one user's syncs, and their account deletion, run in turn.
    await lock_user(session, user_id)
    dates = {change.date for change in request.changes}
    stored_records = await session.scalars(
        select(model).where(model.user_id == user_id, model.date.in_(dates))
    )
    key_names = [column.name for column in model.__table__.primary_key if column.name != "user_id"]
    records_by_key = {_get_key(record, key_names): record for record in stored_records}

    for change in request.changes:
        key = _get_key(change, key_names)
        edited_at = correct_edit_time(change.updated_at, request.sent_at, received_at)
        record = records_by_key.get(key) or model(
            user_id=user_id,
            edited_at=edited_at,
            fingerprints=[],
            **dict(zip(key_names, key, strict=True)),
        )
        _apply_change(record, change, EditStamp(edited_at, request.device_id), key_names)
        records_by_key[key] = record
        session.add(record)


def _get_key(source: SyncedRecord | RecordChange, key_names: list[str]) -> tuple[object, ...]:
    return tuple(getattr(source, name) for name in key_names)


def _apply_change(
    record: SyncedRecord, change: RecordChange, stamp: EditStamp, key_names: list[str]
) -> None:
    fingerprint = compute_fingerprint(change)
    if fingerprint in record.fingerprints:
        return
    record.fingerprints = [*record.fingerprints, fingerprint][-MAX_FINGERPRINT_COUNT:]
    if stamp.supersedes(EditStamp(record.edited_at, record.device_id)):
        content = change.model_dump(by_alias=False, exclude={"updated_at", "deleted", *key_names})
        for name, value in content.items():
            setattr(record, name, None if change.deleted else value)
        record.deleted = change.deleted
        record.edited_at = max(record.edited_at, stamp.edited_at)
        record.device_id = stamp.device_id
