from datetime import timedelta

import pytest

from innerleaf.notifications.delivery import MAX_ATTEMPTS, compute_retry_delay
from tests.factories import create_sent_kit, publish_sample_report, register_push_token

EXPIRE_RETRY_DELAY = "UPDATE pending_notifications SET next_attempt_at = now()"
SELECT_PENDING = "SELECT report_id FROM pending_notifications"


@pytest.fixture
def kit_code(client, user):
    """A kit with a published report, whose owner has an iOS token."""
    register_push_token(client, user, "device-token", "ios")
    code = create_sent_kit(client, user)
    publish_sample_report(client, code)
    return code


pytestmark = pytest.mark.usefixtures("kit_code")


def test_the_ios_message_names_the_kit_and_no_result(kit_code, relay, deliver_notifications):
    deliver_notifications()

    assert relay.notifications == [
        {
            "platform": 1,
            "tokens": ["device-token"],
            "topic": "app.innerleaf",
            "title": "Your results are in",
            "message": "Your Innerleaf report is ready to read.",
            "data": {"body": {"kitCode": kit_code}},
            "priority": "high",
            "sound": "default",
            "push_type": "alert",
            "collapse_id": f"report-ready-{kit_code}",
        }
    ]


def test_the_android_message_has_a_channel_and_no_topic(client, user, relay, deliver_notifications):
    register_push_token(client, user, "android-token", "android")

    deliver_notifications()

    [notification] = relay.notifications
    assert notification["platform"] == 2
    assert notification["android"]["notification"]["channel_id"] == "results"
    assert "topic" not in notification


def test_a_repeated_task_sends_nothing(relay, deliver_notifications):
    deliver_notifications()

    deliver_notifications()

    assert len(relay.notifications) == 1


def test_a_concurrent_task_sends_nothing(relay, deliver_notifications):
    relay.on_request = deliver_notifications

    deliver_notifications()

    assert len(relay.notifications) == 1


def test_a_replaced_report_is_not_notified_again(client, kit_code, relay, deliver_notifications):
    deliver_notifications()

    publish_sample_report(client, kit_code)
    deliver_notifications()

    assert len(relay.notifications) == 1


def test_notify_results_off_sends_nothing(client, user, relay, deliver_notifications):
    client.patch("/v1/me", json={"notifyResults": False}, headers=user.headers).raise_for_status()

    deliver_notifications()

    assert relay.notifications == []


def test_a_device_that_changed_user_gets_nothing(client, other_user, relay, deliver_notifications):
    register_push_token(client, other_user, "device-token")

    deliver_notifications()

    assert relay.notifications == []


def test_a_device_with_an_expired_session_gets_nothing(execute_sql, relay, deliver_notifications):
    execute_sql("UPDATE auth_sessions SET expires_at = now()")

    deliver_notifications()

    assert relay.notifications == []


@pytest.mark.parametrize(
    "failure",
    [{"status_code": 500}, {"counts": 0}, {"error": "ServiceUnavailable"}],
    ids=["http_error", "platform_disabled", "provider_error"],
)
def test_a_failed_delivery_is_retried(failure, execute_sql, relay, deliver_notifications):
    relay.set_response(**failure)
    deliver_notifications()
    relay.set_response()
    execute_sql(EXPIRE_RETRY_DELAY)

    deliver_notifications()

    assert len(relay.notifications) == 2
    assert execute_sql(SELECT_PENDING) == []


def test_a_retry_waits_for_its_delay(relay, deliver_notifications):
    relay.set_response(status_code=500)
    deliver_notifications()

    deliver_notifications()

    assert len(relay.notifications) == 1


def test_the_retry_delay_doubles_up_to_an_hour():
    delays = [compute_retry_delay(attempt_count) for attempt_count in (1, 2, MAX_ATTEMPTS)]

    assert delays == [timedelta(seconds=30), timedelta(minutes=1), timedelta(hours=1)]


def test_retries_stop_after_the_last_attempt(execute_sql, relay, deliver_notifications):
    relay.set_response(status_code=500)
    execute_sql("UPDATE pending_notifications SET attempt_count = :count", count=MAX_ATTEMPTS - 1)

    deliver_notifications()

    assert execute_sql(SELECT_PENDING) == []


@pytest.mark.parametrize("error", ["Unregistered", "Requested entity was not found."])
def test_an_unregistered_token_is_cleared(error, client, user, relay, deliver_notifications):
    relay.set_response(error=error)

    deliver_notifications()

    assert client.get("/v1/me", headers=user.headers).json()["pushToken"] is None


def test_a_failure_is_logged_without_the_token(capsys, relay, deliver_notifications):
    relay.set_response(error='Post "https://apns.example/3/device/device-token": timeout')

    deliver_notifications()

    assert "/3/device/<token>" in capsys.readouterr().out
