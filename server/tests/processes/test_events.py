import json
from contextlib import contextmanager

import pytest
from websockets import ConnectionClosed
from websockets.sync.client import connect

from tests.polling import wait_until

RECEIVE_TIMEOUT_SECONDS = 30
PROFILE_CHANGED = {"type": "changed", "resource": "profile"}


def receive_json(socket):
    return json.loads(socket.recv(RECEIVE_TIMEOUT_SECONDS))


@contextmanager
def open_socket(api, user):
    with connect(f"ws://127.0.0.1:{api.base_url.port}/v1/events", proxy=None) as socket:
        socket.send(json.dumps({"token": user.token}))
        assert receive_json(socket) == {"type": "ready"}
        yield socket


def accepts_sockets(api, user):
    try:
        with open_socket(api, user):
            return True
    except ConnectionClosed:
        return False


def update_profile(api, user):
    api.patch("/v1/me", json={"displayName": "Maya"}, headers=user.headers).raise_for_status()


@pytest.fixture(autouse=True)
def wait_for_subscription(api, user):
    wait_until(lambda: accepts_sockets(api, user))


def test_a_change_in_one_process_reaches_a_socket_in_another(api, second_api, user):
    with open_socket(api, user) as socket:
        update_profile(second_api, user)

        assert receive_json(socket) == PROFILE_CHANGED


def test_a_redis_outage_tells_the_client_to_reconnect(api, user, redis_server):
    with (
        open_socket(api, user) as socket,
        redis_server.simulate_outage(),
        pytest.raises(ConnectionClosed) as closure,
    ):
        receive_json(socket)

    assert closure.value.rcvd.code == 1013


def test_events_resume_after_a_redis_outage(api, user, redis_server):
    update_profile(api, user)
    with redis_server.simulate_outage():
        wait_until(lambda: not accepts_sockets(api, user))
    wait_until(lambda: accepts_sockets(api, user))

    with open_socket(api, user) as socket:
        update_profile(api, user)

        assert receive_json(socket) == PROFILE_CHANGED
