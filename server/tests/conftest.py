"""Runs the real app against PostgreSQL, Redis and a local SMTP server."""

import os
from dataclasses import dataclass
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from redis import Redis
from sqlalchemy import create_engine, event, text

from dev.databases import prepare_database
from dev.environment import build_environment
from dev.fake_mail import FakeMailServer
from innerleaf.database import Base
from innerleaf.main import create_app
from innerleaf.settings import Settings
from tests.account.builders import AccountBuilder
from tests.catalog.builders import build_recipe, format_recipe_file, run_catalog_command

os.environ.update(build_environment("pytest"))


@dataclass
class SignedInUser:
    id: str
    email: str
    headers: dict[str, str]

    @property
    def token(self) -> str:
        return self.headers["Authorization"].removeprefix("Bearer ")


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    settings = Settings(media_dir=tmp_path_factory.mktemp("media"))
    prepare_database(settings.database_url, recreate=True)
    return settings


@pytest.fixture(scope="session")
def engine(settings):
    """A synchronous autocommit engine, to arrange and inspect rows."""
    engine = create_engine(settings.database_url, isolation_level="AUTOCOMMIT")
    yield engine
    engine.dispose()


@pytest.fixture(scope="session")
def mail_server(settings):
    server = FakeMailServer(settings.smtp_port)
    server.controller.start()
    yield server
    server.controller.stop()


@pytest.fixture(scope="session")
def running_client(settings, mail_server):
    with TestClient(create_app(settings)) as client:
        yield client


@pytest.fixture
def client(running_client, engine, settings):
    """The API, with empty tables and an empty Redis database."""
    with engine.connect() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())
    with Redis.from_url(settings.redis_url) as redis:
        redis.flushdb()
    return running_client


@pytest.fixture
def execute_sql(engine):
    def execute(statement, **parameters):
        with engine.connect() as connection:
            result = connection.execute(text(statement), parameters)
            return result.all() if result.returns_rows else None

    return execute


@pytest.fixture
def sql_statements(client):
    """The SQL statements that the app has executed. Clear it before the request under test."""
    statements = []

    def record_statement(statement, **_):
        statements.append(statement)

    app_engine = client.app.state.database.engine.sync_engine
    event.listen(app_engine, "before_cursor_execute", record_statement, named=True)
    yield statements
    event.remove(app_engine, "before_cursor_execute", record_statement)


@pytest.fixture
def sign_in(client, mail_server):
    def sign_in_with_code(email=None):
        email = email or f"{uuid4().hex}@example.org"
        client.post("/v1/auth/code", json={"email": email}).raise_for_status()
        body = {"email": email, "verificationCode": mail_server.codes_by_email[email]}
        result = client.post("/v1/auth/code/verify", json=body).raise_for_status().json()
        headers = {"Authorization": f"Bearer {result['token']}"}
        return SignedInUser(id=result["user"]["id"], email=email, headers=headers)

    return sign_in_with_code


@pytest.fixture
def user(sign_in):
    return sign_in()


@pytest.fixture
def other_user(sign_in):
    return sign_in()


@pytest.fixture
def lab_headers(settings):
    return {"Authorization": f"Bearer {settings.lab_api_key.get_secret_value()}"}


@pytest.fixture
def admin_headers(settings):
    return {"Authorization": f"Bearer {settings.admin_api_key.get_secret_value()}"}


@pytest.fixture
def account(client, lab_headers, user):
    return AccountBuilder(client, lab_headers, user)


@pytest.fixture
def recipe_id(client, settings, tmp_path, execute_sql):
    (tmp_path / "sample.toml").write_text(format_recipe_file([build_recipe()]))
    run_catalog_command(settings, "load", "--directory", tmp_path)
    return execute_sql("SELECT id FROM recipes")[0].id
