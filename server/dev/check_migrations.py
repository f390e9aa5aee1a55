"""Fails if migrating an empty database does not give the schema that the models declare."""

from alembic import command

from dev.databases import prepare_database
from dev.environment import build_environment
from innerleaf.migrations import build_alembic_config

if __name__ == "__main__":
    database_url = build_environment("drift")["DATABASE_URL"]
    prepare_database(database_url, recreate=True)
    command.check(build_alembic_config(database_url))
