from unittest.mock import AsyncMock

import pytest
from fastapi.testclient import TestClient
from limits.aio.strategies import FixedWindowRateLimiter
from redis import RedisError

from innerleaf.main import create_app
from tests.auth.helpers import (
    EMAIL,
    request_code,
    send_in_parallel,
    set_password,
    verify_code,
    verify_password,
)

WRONG_CODE = "999999"


def send_wrong_codes(client, attempt_count):
    for _ in range(attempt_count):
        verify_code(client, WRONG_CODE)


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_allows_five_wrong_attempts(client, issue_code, failure_count, expected_status):
    code = issue_code()
    send_wrong_codes(client, failure_count)

    assert verify_code(client, code).status_code == expected_status


def test_resending_does_not_reset_the_ten_hourly_failures(client, issue_code):
    issue_code()
    send_wrong_codes(client, 5)
    issue_code()
    send_wrong_codes(client, 5)

    assert verify_code(client, issue_code()).status_code == 429


def test_parallel_guesses_do_not_exceed_the_hourly_limit(client, issue_code):
    issue_code()

    status_codes = send_in_parallel(lambda: verify_code(client, WRONG_CODE), 16)

    assert status_codes == [401] * 10 + [429] * 6


def test_parallel_guesses_do_not_exceed_the_limit_per_code(client, issue_code, verified_hashes):
    issue_code()

    send_in_parallel(lambda: verify_code(client, WRONG_CODE), 10)

    assert len(verified_hashes) - verified_hashes.count(None) == 5


def test_address_gets_six_codes_an_hour(client):
    assert send_in_parallel(lambda: request_code(client), 8) == [202] * 6 + [429] * 2


def test_request_limit_is_per_address(client):
    send_in_parallel(lambda: request_code(client), 6)

    assert request_code(client, "other@example.org").status_code == 202


def test_retry_after_counts_to_the_end_of_the_hour(client):
    send_in_parallel(lambda: request_code(client), 6)

    assert 3500 < int(request_code(client).headers["Retry-After"]) <= 3600


def test_failures_expire_after_an_hour(client, execute_sql):
    send_in_parallel(lambda: verify_password(client, EMAIL), 10)
    execute_sql("UPDATE attempts SET expires_at = expires_at - interval '1 hour'")

    assert verify_password(client, EMAIL).status_code == 401


def test_ten_password_failures_block_the_correct_password(client, user):
    set_password(client, user)
    send_in_parallel(lambda: verify_password(client, user.email, "wrong"), 10)

    assert verify_password(client, user.email).status_code == 429


def test_password_failures_do_not_block_a_code_sign_in(client, user, sign_in):
    send_in_parallel(lambda: verify_password(client, user.email, "wrong"), 10)

    assert sign_in(user.email).id == user.id


def test_successful_sign_ins_are_not_failures(client, user):
    set_password(client, user)

    assert [verify_password(client, user.email).status_code for _ in range(11)] == [200] * 11


@pytest.mark.usefixtures("client")
def test_ip_limit_applies_across_addresses(settings):
    app = create_app(settings.model_copy(update={"sign_in_ip_limit": "2/hour"}))

    with TestClient(app) as client:
        responses = [request_code(client, f"user{index}@example.org") for index in range(3)]

    assert [response.status_code for response in responses] == [202, 202, 429]


def test_sign_in_stays_available_without_redis(client, issue_code, monkeypatch):
    monkeypatch.setattr(FixedWindowRateLimiter, "hit", AsyncMock(side_effect=RedisError))

    assert verify_code(client, issue_code()).status_code == 200
