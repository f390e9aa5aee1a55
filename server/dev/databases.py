"""Creates development and test databases."""

from sqlalchemy import NullPool, create_engine, make_url, text

from innerleaf.migrations import upgrade_database


def prepare_database(database_url: str, *, recreate: bool) -> None:
    """Create the database if it is missing, or afresh if `recreate` is true, and migrate it."""
    url = make_url(database_url)
    engine = create_engine(
        url.set(database="postgres"),
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args={"connect_timeout": 5},
    )
    quoted_name = engine.dialect.identifier_preparer.quote_identifier(str(url.database))
    with engine.connect() as connection:
        if recreate:
            connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))
        exists = connection.scalar(
            text("SELECT 1 FROM pg_database WHERE datname = :name"), {"name": url.database}
        )
        if not exists:
            connection.execute(text(f"CREATE DATABASE {quoted_name}"))
    upgrade_database(database_url)
