from contextlib import ExitStack

import pytest
from fastapi import WebSocketDisconnect
from redis import Redis

from innerleaf.events import router
from tests.factories import create_sent_kit, publish_sample_report, update_lab_status
from tests.polling import wait_until


@pytest.fixture
def open_socket(client):
    """Returns a function that opens a socket for a user and waits until it is ready."""
    wait_until(lambda: client.app.state.event_hub.is_subscribed)
    with ExitStack() as sockets:

        def open_ready_socket(user):
            socket = sockets.enter_context(client.websocket_connect("/v1/events"))
            socket.send_json({"token": user.token})
            assert socket.receive_json() == {"type": "ready"}
            return socket

        yield open_ready_socket


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        socket.receive_json()
    return disconnect.value.code


def update_profile(client, user):
    client.patch("/v1/me", json={"displayName": "Maya"}, headers=user.headers).raise_for_status()


def set_password(client, user):
    body = {"password": "a long new password"}
    client.put("/v1/me/password", json=body, headers=user.headers).raise_for_status()


def test_a_report_names_kits_and_reports(client, user, open_socket):
    code = create_sent_kit(client, user)
    socket = open_socket(user)

    publish_sample_report(client, code)

    assert [socket.receive_json(), socket.receive_json()] == [
        {"type": "changed", "resource": "kits"},
        {"type": "changed", "resource": "reports"},
    ]


def test_every_device_of_the_user_gets_the_event(client, user, sign_in, open_socket):
    sockets = [open_socket(user), open_socket(sign_in(user.email))]

    update_profile(client, user)

    assert [socket.receive_json()["resource"] for socket in sockets] == ["profile", "profile"]


def test_another_users_change_is_not_sent(client, user, other_user, open_socket):
    other_code = create_sent_kit(client, other_user)
    socket = open_socket(user)

    update_lab_status(client, other_code, "received")
    update_profile(client, user)

    assert socket.receive_json()["resource"] == "profile"


def test_an_invalid_token_closes_the_socket(client):
    with client.websocket_connect("/v1/events") as socket:
        socket.send_json({"token": "invalid"})

        assert receive_close_code(socket) == 4401


@pytest.mark.parametrize("message", [{"text": "{"}, {"text": '{"token": 1}'}, {"bytes": b"\xff"}])
def test_a_malformed_first_message_closes_the_socket(client, message):
    with client.websocket_connect("/v1/events") as socket:
        socket.send({"type": "websocket.receive", **message})

        assert receive_close_code(socket) == 1008


def test_a_client_that_sends_no_token_is_closed(client, monkeypatch):
    monkeypatch.setattr(router, "TOKEN_TIMEOUT_SECONDS", 0.05)

    with client.websocket_connect("/v1/events") as socket:
        assert receive_close_code(socket) == 1008


def test_an_idle_socket_gets_a_heartbeat(user, open_socket, monkeypatch):
    monkeypatch.setattr(router, "HEARTBEAT_INTERVAL_SECONDS", 0.05)

    assert open_socket(user).receive_json() == {"type": "heartbeat"}


def test_signing_out_closes_the_socket(client, user, open_socket):
    socket = open_socket(user)

    client.delete("/v1/auth/session", headers=user.headers).raise_for_status()

    assert receive_close_code(socket) == 4401


def test_a_password_change_closes_the_other_devices_socket(client, user, sign_in, open_socket):
    socket = open_socket(sign_in(user.email))

    set_password(client, user)

    assert receive_close_code(socket) == 4401


def test_a_password_change_keeps_its_own_socket(client, user, open_socket):
    socket = open_socket(user)

    set_password(client, user)

    assert socket.receive_json() == {"type": "changed", "resource": "profile"}


def test_account_deletion_closes_the_socket(client, user, open_socket):
    socket = open_socket(user)

    client.delete("/v1/me", headers=user.headers).raise_for_status()

    assert receive_close_code(socket) == 4401


def test_an_expired_session_gets_no_event(client, user, open_socket, execute_sql):
    code = create_sent_kit(client, user)
    socket = open_socket(user)
    execute_sql("UPDATE auth_sessions SET expires_at = now()")

    update_lab_status(client, code, "received")

    assert receive_close_code(socket) == 4401


def test_an_idle_socket_holds_no_database_connection(client, user, open_socket):
    open_socket(user)

    assert client.app.state.database.engine.pool.checkedout() == 0


def test_sockets_share_one_redis_subscription(user, other_user, open_socket, settings):
    open_socket(user)
    open_socket(other_user)

    with Redis.from_url(settings.redis_url) as redis:
        subscriber_databases = [entry["db"] for entry in redis.client_list("pubsub")]
        assert subscriber_databases.count(str(redis.client_info()["db"])) == 1
