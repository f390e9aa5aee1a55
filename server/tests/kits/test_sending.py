import pytest

from tests.factories import create_answered_kit, create_linked_kit, get_utc_date, update_lab_status


@pytest.fixture
def mark_sent(client, user):
    def send_request(code, sent_on, time_zone="UTC"):
        body = {"sentOn": sent_on, "timeZone": time_zone}
        return client.post(f"/v1/kits/{code}/sent", json=body, headers=user.headers)

    return send_request


@pytest.mark.parametrize("days_ago", [0, 3], ids=["today", "collection date"])
def test_marking_as_sent_records_the_date(client, user, mark_sent, days_ago):
    code = create_answered_kit(client, user, collected_days_ago=3)

    kit = mark_sent(code, get_utc_date(days_ago)).json()

    assert (kit["status"], kit["sentOn"]) == ("sent", get_utc_date(days_ago))


@pytest.mark.parametrize("days_ago", [-1, 4], ids=["tomorrow", "before collection"])
def test_a_sent_date_out_of_range_is_rejected(client, user, mark_sent, days_ago):
    code = create_answered_kit(client, user, collected_days_ago=3)

    response = mark_sent(code, get_utc_date(days_ago))

    assert (response.status_code, response.json()["errorCode"]) == (422, "sent_date_out_of_range")


def test_today_is_the_date_in_the_users_time_zone(client, user, mark_sent, freeze_time):
    code = create_answered_kit(client, user)
    freeze_time(f"{get_utc_date()}T21:00:00Z")

    response = mark_sent(code, get_utc_date(days_ago=-1), "Pacific/Auckland")

    assert response.status_code == 200


def test_the_questionnaire_must_be_submitted_first(client, user, mark_sent):
    response = mark_sent(create_linked_kit(client, user), get_utc_date())

    assert response.status_code == 409
    assert response.json()["errorCode"] == "questionnaire_not_submitted"


def test_marking_as_sent_again_keeps_the_first_date(client, user, mark_sent):
    code = create_answered_kit(client, user, collected_days_ago=3)
    mark_sent(code, get_utc_date(days_ago=2))

    assert mark_sent(code, get_utc_date()).json()["sentOn"] == get_utc_date(days_ago=2)


def test_marking_a_received_kit_as_sent_does_not_move_it_backwards(client, user, mark_sent):
    code = create_answered_kit(client, user)
    update_lab_status(client, code, "received")

    assert mark_sent(code, get_utc_date()).json()["status"] == "received"
