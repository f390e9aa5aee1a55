"""The declarative base, the engine and the per-request session."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime
from enum import Enum
from typing import Annotated

import sqlalchemy
from fastapi import Depends, Request
from pydantic_core import from_json
from sqlalchemy import DateTime, MetaData, Text
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker, create_async_engine
from sqlalchemy.orm import DeclarativeBase

CONNECT_TIMEOUT_SECONDS = 5
POOL_SIZE = 10
# Bounds the wait for a connection, a lock or a hung server. It equals the app's request timeout.
SESSION_TIMEOUT_SECONDS = 15


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: Text,
        datetime: DateTime(timezone=True),
        Enum: sqlalchemy.Enum(
            Enum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


class Database:
    """One connection pool, with session factories for transactions and for autocommit reads."""

    def __init__(self, database_url: str) -> None:
        self.engine = create_async_engine(
            database_url,
            pool_size=POOL_SIZE,
            max_overflow=0,
            pool_pre_ping=True,
            # Most requests are reads, so they get the level that needs no switching.
            isolation_level="AUTOCOMMIT",
            json_deserializer=from_json,
            hide_parameters=True,
            connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        )
        self.create_read_session = async_sessionmaker(self.engine)
        self.create_session = async_sessionmaker(
            self.engine.execution_options(isolation_level="READ COMMITTED"), expire_on_commit=False
        )


@asynccontextmanager
async def open_transaction(database_url: str) -> AsyncIterator[AsyncSession]:
    """For a command, which has no application to keep the pool."""
    database = Database(database_url)
    try:
        async with database.create_session.begin() as session:
            yield session
    finally:
        await database.engine.dispose()


async def open_session(request: Request) -> AsyncIterator[AsyncSession]:
    """Yield an autocommit session for GET, and otherwise one transaction."""
    database: Database = request.app.state.database
    is_read = request.method == "GET"
    create_session = database.create_read_session if is_read else database.create_session
    async with asyncio.timeout(SESSION_TIMEOUT_SECONDS), create_session() as session:
        yield session
        if not is_read:
            await session.commit()


# scope="function" commits before the response is sent, so a failed commit is never a 2xx.
Session = Annotated[AsyncSession, Depends(open_session, scope="function")]
