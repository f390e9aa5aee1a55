import subprocess
import sys
from datetime import UTC, datetime

import pytest

from dev.sample_reports import build_sample_report
from tests.factories import create_sent_kit, register_push_token
from tests.polling import wait_until


@pytest.fixture
def publish_report(client, user, api, lab_headers):
    """Publishes a report for a new kit through the API process, and returns the kit's code."""
    register_push_token(client, user, user.id)

    def publish():
        code = create_sent_kit(client, user)
        body = build_sample_report(code, datetime.now(UTC)).model_dump(mode="json")
        api.put(f"/v1/lab/reports/{code}", json=body, headers=lab_headers).raise_for_status()
        return code

    return publish


def wait_for_notified_codes(relay, user):
    notifications = wait_until(lambda: relay.post(f"/devices/{user.id}/collect").json())
    return [notification["data"]["body"]["kitCode"] for notification in notifications]


def test_a_report_published_while_the_worker_is_down_is_notified_when_it_starts(
    user, relay, publish_report, start_worker
):
    code = publish_report()

    # No sweep runs within the test, so only the enqueued task can deliver.
    start_worker(sweep_seconds=3600)

    assert wait_for_notified_codes(relay, user) == [code]


def test_a_report_published_while_redis_is_down_is_stored(user, api, redis_server, publish_report):
    with redis_server.simulate_outage():
        code = publish_report()

        reports = api.get("/v1/reports", headers=user.headers).json()

    assert [report["kitCode"] for report in reports] == [code]


def test_a_running_worker_notifies_a_report_from_a_redis_outage(
    user, relay, redis_server, publish_report, start_worker
):
    start_worker(sweep_seconds=1)
    publish_report()
    wait_for_notified_codes(relay, user)

    with redis_server.simulate_outage():
        code = publish_report()

    assert wait_for_notified_codes(relay, user) == [code]


def test_api_start_up_does_not_import_celery():
    script = "import sys, innerleaf.main; print(sorted({'celery', 'kombu'} & set(sys.modules)))"

    assert subprocess.check_output([sys.executable, "-c", script], text=True) == "[]\n"
