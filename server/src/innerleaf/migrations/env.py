"""Alembic's entry point."""

from importlib import import_module

from alembic import context
from sqlalchemy import NullPool, create_engine

from innerleaf.database import Base
from innerleaf.settings import StorageSettings

# The routers import every model, which registers its table with Base.metadata.
import_module("innerleaf.api")

database_url = context.config.attributes.get("database_url") or StorageSettings().database_url

with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
