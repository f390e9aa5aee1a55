from datetime import UTC, datetime, timedelta

import jwt
import pytest

from innerleaf.auth import sessions
from tests.auth.helpers import get_profile_status
from tests.polling import wait_until


def refresh_session(client, user):
    token = client.post("/v1/auth/session/refresh", headers=user.headers).json()["token"]
    return {"Authorization": f"Bearer {token}"}


def get_days_until_expiry(headers):
    token = headers["Authorization"].removeprefix("Bearer ")
    expiry = jwt.decode(token, options={"verify_signature": False})["exp"]
    return round((datetime.fromtimestamp(expiry, UTC) - datetime.now(UTC)) / timedelta(days=1))


@pytest.fixture
def registered_push_token(user, execute_sql):
    execute_sql(
        "UPDATE users SET push_token = 'device', push_session_id = (SELECT id FROM auth_sessions)"
    )


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer not-a-token"}])
def test_request_without_a_valid_token_is_unauthorized(client, headers):
    assert client.get("/v1/me", headers=headers).json()["errorCode"] == "unauthorized"


def test_lab_key_is_not_a_user_token(client, lab_headers):
    assert get_profile_status(client, lab_headers) == 401


def test_token_lasts_sixty_days(user):
    assert get_days_until_expiry(user.headers) == 60


def test_expired_token_is_unauthorized(client, sign_in, monkeypatch):
    monkeypatch.setattr(sessions, "SESSION_LIFETIME", timedelta(seconds=-1))

    assert get_profile_status(client, sign_in().headers) == 401


def test_token_that_expires_after_its_first_use_is_unauthorized(
    client, sign_in, execute_sql, monkeypatch
):
    monkeypatch.setattr(sessions, "SESSION_LIFETIME", timedelta(seconds=4))
    user = sign_in()
    execute_sql("UPDATE auth_sessions SET expires_at = now() + interval '1 day'")
    assert get_profile_status(client, user.headers) == 200

    wait_until(lambda: get_profile_status(client, user.headers) == 401)


def test_refresh_extends_the_session_to_sixty_days(client, user, execute_sql):
    execute_sql("UPDATE auth_sessions SET expires_at = now() + interval '1 day'")

    renewed_headers = refresh_session(client, user)
    execute_sql("UPDATE auth_sessions SET expires_at = expires_at - interval '59 days'")

    assert get_profile_status(client, renewed_headers) == 200


def test_previous_token_stays_valid_after_a_refresh(client, user):
    refresh_session(client, user)

    assert get_profile_status(client, user.headers) == 200


def test_sign_out_revokes_every_token_of_the_session(client, user):
    renewed_headers = refresh_session(client, user)

    client.delete("/v1/auth/session", headers=user.headers)

    assert get_profile_status(client, user.headers) == 401
    assert get_profile_status(client, renewed_headers) == 401


def test_sign_out_leaves_other_devices_signed_in(client, user, sign_in):
    second_device = sign_in(user.email)

    client.delete("/v1/auth/session", headers=user.headers)

    assert get_profile_status(client, second_device.headers) == 200


@pytest.mark.usefixtures("registered_push_token")
def test_sign_out_clears_the_sessions_push_token(client, user, execute_sql):
    client.delete("/v1/auth/session", headers=user.headers)

    assert execute_sql("SELECT push_token FROM users") == [(None,)]


@pytest.mark.usefixtures("registered_push_token")
def test_sign_out_keeps_another_devices_push_token(client, user, sign_in, execute_sql):
    client.delete("/v1/auth/session", headers=sign_in(user.email).headers)

    assert execute_sql("SELECT push_token FROM users") == [("device",)]
