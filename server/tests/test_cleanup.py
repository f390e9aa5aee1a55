import pytest

from innerleaf.cleanup import delete_expired_rows
from tests.factories import register_push_token

EXPIRING_TABLES = ["attempts", "auth_sessions", "verification_codes"]


@pytest.fixture(autouse=True)
def create_rows(client, user):
    register_push_token(client, user, "device-token")
    client.post("/v1/auth/code", json={"email": user.email}).raise_for_status()


@pytest.mark.parametrize("table", EXPIRING_TABLES)
def test_expired_rows_are_deleted(table, engine, execute_sql):
    execute_sql(f"UPDATE {table} SET expires_at = now()")

    delete_expired_rows(engine)

    assert execute_sql(f"SELECT * FROM {table}") == []


@pytest.mark.parametrize("table", [*EXPIRING_TABLES, "users"])
def test_unexpired_rows_are_unchanged(table, engine, execute_sql):
    expected_rows = execute_sql(f"SELECT * FROM {table}")

    delete_expired_rows(engine)

    assert execute_sql(f"SELECT * FROM {table}") == expected_rows != []


def test_the_push_token_of_an_expired_session_is_cleared(engine, execute_sql):
    execute_sql("UPDATE auth_sessions SET expires_at = now()")

    delete_expired_rows(engine)

    assert execute_sql("SELECT push_token FROM users") == [(None,)]
