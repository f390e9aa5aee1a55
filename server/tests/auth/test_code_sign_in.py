from datetime import UTC, datetime, timedelta

import pytest

from dev.fake_mail import FakeMailServer
from tests.auth.helpers import EMAIL, request_code, send_in_parallel, verify_code


@pytest.fixture
def reject_mail(mail_server, monkeypatch):
    async def reject_recipient(*_):
        return "451 Temporary failure"

    monkeypatch.setattr(FakeMailServer, "handle_RCPT", reject_recipient, raising=False)


def test_requesting_a_code_creates_no_account(client, execute_sql):
    request_code(client)

    assert execute_sql("SELECT id FROM users") == []


def test_first_verified_code_creates_the_account(client, issue_code):
    token = verify_code(client, issue_code()).json()["token"]

    profile = client.get("/v1/me", headers={"Authorization": f"Bearer {token}"}).json()

    assert (profile["email"], profile["hasPassword"], profile["birthYear"]) == (EMAIL, False, None)


def test_address_is_trimmed_and_compared_without_case(client, sign_in, issue_code):
    user = sign_in(EMAIL)

    response = verify_code(client, issue_code(), email="  Maya@Example.ORG ")

    assert response.json()["user"]["id"] == user.id


@pytest.mark.parametrize("typed_code", ["012345", "012 345", " 012-345\n"])
def test_code_with_a_leading_zero_verifies_as_typed_or_pasted(client, issue_code, typed_code):
    issue_code(12345)

    assert verify_code(client, typed_code).status_code == 200


@pytest.mark.parametrize(
    "email", ["", "maya", "maya@example", "a@example.org,b@example.org", "a\x00@example.org"]
)
def test_malformed_address_is_rejected(client, email):
    assert request_code(client, email).json()["fieldErrors"][0]["field"] == "email"


@pytest.mark.parametrize(
    "email", ["o'neill+gut@example.org", "zoë@example.org", "maya@bücher.example.org"]
)
def test_address_with_punctuation_or_accents_signs_in(sign_in, client, email):
    user = sign_in(email)

    assert client.get("/v1/me", headers=user.headers).json()["email"] == email


def test_wrong_code_is_rejected(client, issue_code):
    issue_code(111111)

    response = verify_code(client, "222222")

    assert response.status_code == 401
    assert response.json()["errorCode"] == "invalid_verification_code"


def test_code_is_valid_only_for_its_address(client, issue_code):
    assert verify_code(client, issue_code(), email="other@example.org").status_code == 401


def test_only_a_hash_of_the_code_is_stored(issue_code, execute_sql):
    issue_code()

    [(code_hash,)] = execute_sql("SELECT code_hash FROM verification_codes")

    assert code_hash.startswith("$argon2id$")


def test_code_verifies_once_among_parallel_requests(client, issue_code):
    code = issue_code()

    assert send_in_parallel(lambda: verify_code(client, code), 3) == [200, 401, 401]


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(9, 200), (10, 401)])
def test_code_expires_after_ten_minutes(
    client, issue_code, execute_sql, age_minutes, expected_status
):
    code = issue_code()
    execute_sql(
        "UPDATE verification_codes SET expires_at = expires_at - :age",
        age=timedelta(minutes=age_minutes),
    )

    assert verify_code(client, code).status_code == expected_status


def test_newer_code_replaces_the_older(client, issue_code):
    older_code, newer_code = issue_code(111111), issue_code(222222)

    assert verify_code(client, older_code).status_code == 401
    assert verify_code(client, newer_code).status_code == 200


def test_expired_code_is_deleted_with_its_address(client, issue_code, execute_sql):
    issue_code()
    execute_sql("UPDATE verification_codes SET expires_at = now()")

    request_code(client, "other@example.org")

    assert execute_sql("SELECT email FROM verification_codes") == [("other@example.org",)]


def test_code_request_does_not_reveal_an_account(client, user, sql_statements):
    def observe_request(email):
        sql_statements.clear()
        response = request_code(client, email)
        return response.status_code, response.content, list(sql_statements)

    assert observe_request(user.email) == observe_request("nobody@example.org")


@pytest.mark.usefixtures("reject_mail")
def test_mail_failure_is_reported(client):
    response = request_code(client)

    assert (response.status_code, response.json()["errorCode"]) == (503, "mail_unavailable")


@pytest.mark.usefixtures("reject_mail")
def test_mail_failures_do_not_count_against_the_request_limit(client):
    assert [request_code(client).status_code for _ in range(7)] == [503] * 7


def test_first_advisory_acknowledgement_is_the_one_stored(client, issue_code):
    verify_code(client, issue_code(), advisoryAckAt="2025-01-01T10:00:00Z")

    response = verify_code(client, issue_code(), advisoryAckAt="2025-06-01T10:00:00Z")

    assert response.json()["user"]["advisoryAckAt"] == "2025-01-01T10:00:00Z"


def test_advisory_time_in_the_future_becomes_the_server_time(client, issue_code):
    user = verify_code(client, issue_code(), advisoryAckAt="2999-01-01T00:00:00Z").json()["user"]

    assert datetime.fromisoformat(user["advisoryAckAt"]) <= datetime.now(UTC)


def test_logs_hold_no_address_code_or_token(client, issue_code, capsys):
    code = issue_code(987654)
    token = verify_code(client, code).json()["token"]

    logs = capsys.readouterr().out

    assert "sign_in_with_code" in logs
    assert [secret for secret in (EMAIL, code, token) if secret in logs] == []
