import pytest

from dev.sample_accounts import generate_kit_code
from tests.factories import (
    build_answers,
    create_answered_kit,
    create_linked_kit,
    create_sent_kit,
    get_utc_date,
    publish_sample_report,
    register_kit,
    update_lab_status,
)

FAILURE_REASON = "The tube leaked."


@pytest.fixture
def register_codes(client, lab_headers):
    return lambda codes: client.post("/v1/lab/kits", json={"kitCodes": codes}, headers=lab_headers)


@pytest.fixture
def get_lab_kit(client, lab_headers):
    return lambda code: client.get(f"/v1/lab/kits/{code}", headers=lab_headers)


@pytest.fixture
def put_status(client, lab_headers):
    return lambda code, **body: client.put(
        f"/v1/lab/kits/{code}/status", json=body, headers=lab_headers
    )


def test_a_registered_kit_has_no_status(client, get_lab_kit):
    kit = get_lab_kit(register_kit(client)).json()

    assert (kit["status"], kit["isLinked"]) == (None, False)


def test_registering_counts_only_new_codes(client, register_codes):
    new_code = generate_kit_code()

    response = register_codes([register_kit(client), new_code, new_code.lower()])

    assert response.json() == {"createdCount": 1}


def test_registering_a_linked_kit_again_changes_nothing(client, user, register_codes, list_kits):
    code = create_sent_kit(client, user)
    kits_before = list_kits(user)

    register_codes([code])

    assert list_kits(user) == kits_before


def test_a_batch_with_a_wrong_check_digit_names_its_index(register_codes):
    response = register_codes(["7KQ2M9XA4P", "7KQ2M9XA4B"])

    assert (response.status_code, response.json()["fieldErrors"][0]["field"]) == (422, "kitCodes.1")


@pytest.mark.parametrize(("code_count", "expected_status"), [(10_000, 200), (10_001, 422)])
def test_a_batch_holds_at_most_ten_thousand_codes(register_codes, code_count, expected_status):
    response = register_codes([generate_kit_code() for _ in range(code_count)])

    assert response.status_code == expected_status


def test_the_lab_sees_submitted_answers_and_no_identity(client, user, get_lab_kit):
    response = get_lab_kit(create_answered_kit(client, user))

    assert response.json()["answers"] == build_answers()
    assert user.id not in response.text
    assert user.email not in response.text


def test_the_lab_does_not_see_a_draft(client, user, get_lab_kit):
    code = create_linked_kit(client, user)
    body = {"answers": build_answers()}
    client.put(f"/v1/kits/{code}/questionnaire", json=body, headers=user.headers)

    assert get_lab_kit(code).json()["answers"] is None


def test_a_kit_that_was_never_marked_as_sent_can_be_received(client, user, list_kits):
    code = create_linked_kit(client, user, collected_days_ago=3)

    update_lab_status(client, code, "received", receivedOn=get_utc_date(days_ago=1))

    [kit] = list_kits(user)
    assert (kit["status"], kit["sentOn"]) == ("received", None)
    assert kit["receivedOn"] == get_utc_date(days_ago=1)


def test_the_received_date_defaults_to_today(client):
    kit = update_lab_status(client, register_kit(client), "analysing")

    assert kit["receivedOn"] == get_utc_date()


@pytest.mark.parametrize("status", ["received", "analysing", "failed"])
def test_a_repeated_update_changes_nothing(client, user, list_kits, status):
    code = create_sent_kit(client, user)
    update_lab_status(client, code, status, failureReason=FAILURE_REASON)
    kits_before = list_kits(user)

    update_lab_status(client, code, status, failureReason=FAILURE_REASON)

    assert list_kits(user) == kits_before


@pytest.mark.parametrize("later_status", ["analysing", "failed"])
def test_a_late_update_does_not_move_the_kit_backwards(client, later_status):
    code = register_kit(client)
    update_lab_status(client, code, later_status, failureReason=FAILURE_REASON)

    assert update_lab_status(client, code, "received")["status"] == later_status


def test_a_kit_with_a_report_cannot_fail(client, user):
    code = create_sent_kit(client, user)
    publish_sample_report(client, code)

    kit = update_lab_status(client, code, "failed", failureReason=FAILURE_REASON)

    assert (kit["status"], kit["failureReason"]) == ("report_ready", None)


def test_the_user_sees_the_failure_reason(client, user, list_kits):
    update_lab_status(client, create_sent_kit(client, user), "failed", failureReason=FAILURE_REASON)

    assert list_kits(user)[0]["failureReason"] == FAILURE_REASON


@pytest.mark.parametrize(
    "body",
    [
        {"status": "failed"},
        {"status": "sent"},
        {"status": "report_ready"},
        {"status": "received", "receivedOn": "2999-01-01"},
    ],
    ids=str,
)
def test_an_invalid_update_is_rejected(client, put_status, body):
    assert put_status(register_kit(client), **body).status_code == 422


def test_an_unknown_kit_is_not_found(put_status):
    assert put_status(generate_kit_code(), status="received").status_code == 404


@pytest.mark.parametrize(
    ("method", "path"),
    [("POST", ""), ("GET", "/7KQ2M9XA4P"), ("PUT", "/7KQ2M9XA4P/status")],
)
def test_a_users_token_is_not_a_lab_key(client, user, method, path):
    response = client.request(method, f"/v1/lab/kits{path}", json={}, headers=user.headers)

    assert response.status_code == 401
