import json
from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.environment import REPOSITORY_ROOT

CASES = json.loads((REPOSITORY_ROOT / "fixtures/shopping-duplicates.json").read_text("utf-8"))
ONE_LEMON = [{"amount": 1, "unit": None}]


def select_fields(items, expected_items):
    return [
        {name: item[name] for name in expected}
        for item, expected in zip(items, expected_items, strict=True)
    ]


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_changes_in_one_batch(phone, case):
    phone.sync_changes(*(phone.build_change(**change) for change in case["changes"]))

    assert select_fields(phone.list_items(), case["expected"]) == case["expected"]


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_changes_in_separate_requests(phone, case):
    for change in case["changes"]:
        phone.sync_edit(**change)

    assert select_fields(phone.list_items(), case["expected"]) == case["expected"]


def test_result_names_the_item_that_a_duplicate_merged_into(phone, tablet):
    phone.sync_edit("a", "Limes")

    assert tablet.sync_edit("b", " limes ")["mergedIds"] == {"b": "a"}


@pytest.mark.parametrize("item_id", ["a", "b"])
def test_tick_under_either_id_reaches_the_row_of_two_offline_devices(phone, tablet, item_id):
    phone.sync_edit("a", "Limes", minutes_ago=5)
    tablet.sync_edit("b", " limes ", minutes_ago=9)

    tablet.sync_edit(item_id, "Limes", checked=True)

    assert phone.get_ticks_by_text() == {"Limes": True}


def test_earlier_addition_does_not_untick_a_later_tick(phone, tablet):
    phone.sync_edit("a", "Milk", checked=True)

    tablet.sync_edit("b", "Milk", minutes_ago=5)

    assert phone.get_ticks_by_text() == {"Milk": True}


def test_earlier_edit_under_a_merged_id_does_not_restore_a_deleted_item(phone, tablet):
    phone.sync_edit("a", "Limes", minutes_ago=9)
    tablet.sync_edit("b", "Limes", minutes_ago=8)
    phone.sync_edit("a", "Limes", deleted=True)

    tablet.sync_edit("b", "Limes", checked=True, minutes_ago=5)

    assert phone.list_items() == []


def test_amount_from_an_earlier_edit_survives_a_later_tick(phone, tablet):
    phone.sync_edit("a", "Lemon", checked=True, quantities={"recipe-1": ONE_LEMON})

    tablet.sync_edit("a", "Lemon", minutes_ago=5, quantities={"recipe-2": ONE_LEMON})

    assert phone.list_items()[0]["quantities"] == {"recipe-1": ONE_LEMON, "recipe-2": ONE_LEMON}


def test_concurrent_additions_make_one_row(phone):
    with ThreadPoolExecutor(8) as executor:
        list(executor.map(lambda index: phone.sync_edit(f"id-{index}", "Limes"), range(8)))

    assert len(phone.list_items()) == 1
