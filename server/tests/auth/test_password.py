import unicodedata

import pytest

from innerleaf.auth import service
from tests.account.limits import ACCOUNT_LIMITS
from tests.auth.helpers import PASSWORD, get_profile_status, set_password, verify_password


def test_password_signs_in_to_its_account(client, user):
    set_password(client, user)

    assert verify_password(client, f" {user.email.upper()} ").json()["user"]["id"] == user.id


@pytest.mark.parametrize("case", ACCOUNT_LIMITS["passwords"], ids=lambda case: case["description"])
def test_password_length_limits(client, user, case):
    response = set_password(client, user, case["text"])

    assert response.status_code == (204 if case["isValid"] else 422)


def test_password_is_not_trimmed(client, user):
    set_password(client, user, f" {PASSWORD} ")

    assert verify_password(client, user.email, PASSWORD).status_code == 401


def test_composed_and_decomposed_accents_are_the_same_password(client, user):
    set_password(client, user, unicodedata.normalize("NFC", "crème brûlée"))

    response = verify_password(client, user.email, unicodedata.normalize("NFD", "crème brûlée"))

    assert response.status_code == 200


def test_changed_password_replaces_the_previous(client, user):
    set_password(client, user)
    set_password(client, user, "another long password")

    assert verify_password(client, user.email).status_code == 401


def test_password_change_revokes_only_the_users_other_tokens(client, user, other_user, sign_in):
    second_device = sign_in(user.email)

    set_password(client, user)

    assert get_profile_status(client, second_device.headers) == 401
    assert get_profile_status(client, user.headers) == 200
    assert get_profile_status(client, other_user.headers) == 200


def test_token_revoked_during_hashing_cannot_set_a_password(client, user, execute_sql, monkeypatch):
    async def revoke_while_hashing(_):
        execute_sql("DELETE FROM auth_sessions")
        return "hash"

    monkeypatch.setattr(service, "hash_secret", revoke_while_hashing)

    assert set_password(client, user).status_code == 401


def test_failure_does_not_reveal_an_account(client, user, other_user):
    set_password(client, user)
    emails = [user.email, other_user.email, "nobody@example.org"]

    responses = [verify_password(client, email, "wrong") for email in emails]

    assert len({(response.status_code, response.content) for response in responses}) == 1


def test_unknown_address_is_verified_against_the_dummy_hash(client, verified_hashes):
    verify_password(client, "nobody@example.org")

    assert verified_hashes == [None]
