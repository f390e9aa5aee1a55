from unittest.mock import AsyncMock

from fastapi.testclient import TestClient
from sqlalchemy import select

from innerleaf.account.models import User
from innerleaf.main import create_app


def test_a_500_carries_the_request_id(settings, monkeypatch):
    monkeypatch.setattr("innerleaf.auth.service.request_code", AsyncMock(side_effect=ValueError))

    with TestClient(create_app(settings), raise_server_exceptions=False) as client:
        response = client.post("/v1/auth/code", json={"email": "maya@example.org"})

    assert (response.status_code, response.json()["errorCode"]) == (500, "internal_error")
    assert len(response.headers["X-Request-ID"]) == 32


def test_a_413_carries_the_request_id(client):
    response = client.post("/v1/auth/code", content=b" " * 2_000_000)

    assert (response.status_code, len(response.headers["X-Request-ID"])) == (413, 32)


def test_a_statement_that_hangs_gives_503(client, user, engine, monkeypatch):
    monkeypatch.setattr("innerleaf.database.SESSION_TIMEOUT_SECONDS", 0.5)

    with engine.connect().execution_options(isolation_level="READ COMMITTED") as connection:
        connection.execute(select(User.id).with_for_update())
        response = client.patch("/v1/me", json={"displayName": "Maya"}, headers=user.headers)

    assert (response.status_code, response.json()["errorCode"]) == (503, "service_unavailable")
