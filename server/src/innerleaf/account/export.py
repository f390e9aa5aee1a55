"""The data export. It follows the foreign keys to `users`, so it includes any new table."""

from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import Column, Table, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from innerleaf.account.models import User
from innerleaf.account.schemas import AccountExport, Profile
from innerleaf.account.service import get_user
from innerleaf.auth.models import AuthSession
from innerleaf.database import Base

CREDENTIAL_TABLE_NAMES = {AuthSession.__tablename__}


def find_owner_columns(table: Table) -> list[Column[Any]]:
    return [key.parent for key in table.foreign_keys if key.column.table is User.__table__]


async def select_owned_rows(
    session: AsyncSession, table: Table, user_id: UUID
) -> list[dict[str, Any]]:
    owner_columns = find_owner_columns(table)
    exported_columns = [
        column.label(to_camel(column.name)) for column in table.c if column not in owner_columns
    ]
    rows = await session.execute(
        select(*exported_columns)
        .where(or_(*(column == user_id for column in owner_columns)))
        .order_by(*table.primary_key)
    )
    return [dict(row) for row in rows.mappings()]


async def export_account(session: AsyncSession, user_id: UUID) -> AccountExport:
    profile = Profile.model_validate(await get_user(session, user_id))
    records = {
        to_camel(table.name): await select_owned_rows(session, table, user_id)
        for table in Base.metadata.sorted_tables
        if find_owner_columns(table) and table.name not in CREDENTIAL_TABLE_NAMES
    }
    return AccountExport(exported_at=datetime.now(UTC), profile=profile, records=records)
