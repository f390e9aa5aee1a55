"""The conflict rules of every synced record, shown on check-ins."""

from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import uuid4

from tests.journal.builders import build_check_in
from tests.record_sync import build_change

HOUR = timedelta(hours=1)
DAY = timedelta(days=1)
FIRST = build_check_in(comfort=1)
SECOND = build_check_in(comfort=5)


def test_later_edit_replaces_earlier_edit(check_ins):
    check_ins.post_changes(build_change(FIRST, edit_age=HOUR))

    assert check_ins.post_changes(build_change(SECOND)).json() == [SECOND]


def test_earlier_edit_that_arrives_later_loses(check_ins):
    check_ins.post_changes(build_change(SECOND))

    assert check_ins.post_changes(build_change(FIRST, edit_age=HOUR)).json() == [SECOND]


def test_earlier_edit_does_not_restore_deleted_record(check_ins):
    check_ins.post_changes(build_change(FIRST, deleted=True))

    assert check_ins.post_changes(build_change(SECOND, edit_age=HOUR)).json() == []


def test_later_edit_restores_deleted_record(check_ins):
    check_ins.post_changes(build_change(FIRST, edit_age=HOUR, deleted=True))

    assert check_ins.post_changes(build_change(SECOND)).json() == [SECOND]


def test_earlier_edit_from_fast_clock_loses(check_ins):
    check_ins.post_changes(build_change(FIRST, edit_age=HOUR, clock_skew=DAY), clock_skew=DAY)

    assert check_ins.post_changes(build_change(SECOND)).json() == [SECOND]


def test_later_edit_from_slow_clock_wins(check_ins):
    check_ins.post_changes(build_change(FIRST, edit_age=HOUR))

    response = check_ins.post_changes(build_change(SECOND, clock_skew=-DAY), clock_skew=-DAY)

    assert response.json() == [SECOND]


def test_replay_does_not_overwrite_later_edit(check_ins):
    check_ins.post_changes(build_change(FIRST))
    check_ins.post_changes(build_change(SECOND))

    assert check_ins.post_changes(build_change(FIRST)).json() == [SECOND]


def test_last_change_of_record_in_request_wins(check_ins):
    assert check_ins.save_records(FIRST, SECOND).json() == [SECOND]


def test_edits_of_one_device_apply_in_order_sent(check_ins):
    device_id = str(uuid4())
    check_ins.post_changes(build_change(FIRST), device_id=device_id)

    response = check_ins.post_changes(build_change(SECOND, edit_age=HOUR), device_id=device_id)

    assert response.json() == [SECOND]


def test_timed_out_request_that_arrives_after_its_retry_changes_nothing(check_ins):
    device_id = str(uuid4())
    first_change = build_change(FIRST)
    check_ins.post_changes(first_change, build_change(SECOND), device_id=device_id)

    assert check_ins.post_changes(first_change, device_id=device_id).json() == [SECOND]


def test_concurrent_first_edits_of_one_record_all_succeed(check_ins):
    records = [build_check_in(comfort=comfort) for comfort in range(1, 6)]

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(check_ins.save_records, records))

    assert [response.status_code for response in responses] == [200] * 5
