from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from innerleaf.clock_skew import MAX_EDIT_AGE, EditStamp, correct_edit_time

NOW = datetime(2027, 1, 10, 12, tzinfo=UTC)
MINUTE = timedelta(minutes=1)


@pytest.mark.parametrize("skew", [timedelta(days=-1), timedelta(0), timedelta(days=1)])
def test_edit_keeps_its_age_whatever_the_skew(skew):
    assert correct_edit_time(NOW + skew - MINUTE, NOW + skew, NOW) == NOW - MINUTE


def test_edit_dated_after_its_request_counts_as_made_on_arrival():
    assert correct_edit_time(NOW + MINUTE, NOW, NOW) == NOW


def test_extreme_edit_age_does_not_overflow():
    earliest, latest = datetime.min.replace(tzinfo=UTC), datetime.max.replace(tzinfo=UTC)

    assert correct_edit_time(earliest, latest, NOW) == NOW - MAX_EDIT_AGE


def test_earlier_edit_of_another_device_loses():
    assert not EditStamp(NOW - MINUTE, uuid4()).supersedes(EditStamp(NOW, uuid4()))


def test_edits_without_a_device_id_are_ordered_by_time():
    assert not EditStamp(NOW - MINUTE, None).supersedes(EditStamp(NOW, None))


def test_next_edit_of_the_same_device_wins_despite_an_earlier_time():
    device_id = uuid4()

    assert EditStamp(NOW - MINUTE, device_id).supersedes(EditStamp(NOW, device_id))
