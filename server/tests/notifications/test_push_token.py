from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.factories import register_push_token


def get_push_token(client, user):
    return client.get("/v1/me", headers=user.headers).json()["pushToken"]


def test_a_new_token_replaces_the_previous_one(client, user):
    register_push_token(client, user, "first")

    register_push_token(client, user, "second")

    assert get_push_token(client, user) == "second"


def test_a_token_moves_to_the_user_who_registered_it_last(client, user, other_user):
    register_push_token(client, user, "shared")

    register_push_token(client, other_user, "shared")

    assert get_push_token(client, user) is None
    assert get_push_token(client, other_user) == "shared"


def test_concurrent_registrations_leave_a_token_with_one_user(client, sign_in):
    users = [sign_in() for _ in range(4)]

    with ThreadPoolExecutor() as executor:
        list(executor.map(lambda user: register_push_token(client, user, "shared"), users))

    assert [get_push_token(client, user) for user in users].count("shared") == 1


def test_delete_removes_the_token(client, user):
    register_push_token(client, user)

    client.delete("/v1/me/push-token", headers=user.headers).raise_for_status()

    assert get_push_token(client, user) is None


def test_delete_from_another_device_keeps_the_token(client, user, sign_in):
    register_push_token(client, user, "phone")

    client.delete("/v1/me/push-token", headers=sign_in(user.email).headers).raise_for_status()

    assert get_push_token(client, user) == "phone"


def test_signing_out_removes_the_token(client, user, sign_in):
    register_push_token(client, user)

    client.delete("/v1/auth/session", headers=user.headers).raise_for_status()

    assert get_push_token(client, sign_in(user.email)) is None


@pytest.mark.parametrize("token", ["", "a\x00b", "a" * 1025], ids=["empty", "nul", "too_long"])
def test_an_invalid_token_is_rejected(client, user, token):
    body = {"token": token, "platform": "ios"}

    assert client.put("/v1/me/push-token", json=body, headers=user.headers).status_code == 422
