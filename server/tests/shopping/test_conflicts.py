from datetime import timedelta


def test_later_edit_wins_although_it_arrived_first(phone, tablet):
    phone.sync_edit("a", "Milk", checked=True, minutes_ago=1)

    tablet.sync_edit("a", "Oat milk", minutes_ago=2)

    assert phone.get_ticks_by_text() == {"Milk": True}


def test_edit_from_before_a_delete_stays_deleted(phone, tablet):
    phone.sync_edit("a", "Milk", deleted=True, minutes_ago=5)

    tablet.sync_edit("a", "Milk", checked=True, minutes_ago=10)

    assert phone.list_items() == []


def test_edit_from_after_a_delete_restores_the_item(phone, tablet):
    phone.sync_edit("a", "Milk", deleted=True, minutes_ago=10)

    tablet.sync_edit("a", "Milk", minutes_ago=5)

    assert phone.get_ticks_by_text() == {"Milk": False}


def test_clock_a_day_ahead_loses_to_a_later_edit(phone, tablet):
    phone.clock_skew = timedelta(days=1)
    phone.sync_edit("a", "Milk", minutes_ago=2)

    tablet.sync_edit("a", "Milk", checked=True, minutes_ago=1)

    assert phone.get_ticks_by_text() == {"Milk": True}


def test_clock_a_day_behind_wins_with_a_later_edit(phone, tablet):
    phone.clock_skew = timedelta(days=-1)
    tablet.sync_edit("a", "Milk", minutes_ago=2)

    phone.sync_edit("a", "Milk", checked=True, minutes_ago=1)

    assert phone.get_ticks_by_text() == {"Milk": True}


def test_tick_made_during_a_slow_request_wins_over_that_request(phone):
    addition = phone.build_change("a", "Milk", minutes_ago=0.2)
    tick = phone.build_change("a", "Milk", checked=True, minutes_ago=0.1)
    phone.sync_changes(addition, transit_seconds=12)

    phone.sync_changes(tick)

    assert phone.get_ticks_by_text() == {"Milk": True}


def test_replayed_batch_with_another_sent_at_keeps_a_later_edit(phone, tablet):
    addition = phone.build_change("a", "Milk", minutes_ago=2)
    phone.sync_changes(addition)
    tablet.sync_edit("a", "Milk", checked=True, minutes_ago=1)

    phone.sync_changes(addition, transit_seconds=120)

    assert phone.get_ticks_by_text() == {"Milk": True}


def test_late_copy_of_a_request_keeps_the_same_devices_next_edit(phone):
    addition = phone.build_change("a", "Milk")
    phone.sync_changes(addition)
    phone.sync_edit("a", "Milk", deleted=True)

    phone.sync_changes(addition)

    assert phone.list_items() == []


def test_replayed_batch_changes_no_row(phone, execute_sql):
    changes = [
        phone.build_change("a", "Limes"),
        phone.build_change("b", "limes", checked=True),
        phone.build_change("c", "Rice", deleted=True),
    ]
    first_result = phone.sync_changes(*changes)
    expected_rows = execute_sql("SELECT * FROM shopping_items ORDER BY id")

    result = phone.sync_changes(*changes, transit_seconds=30)

    assert execute_sql("SELECT * FROM shopping_items ORDER BY id") == expected_rows
    assert result == first_result
