import pytest

from innerleaf.shopping.schemas import MAX_CHANGE_COUNT, MAX_ITEM_COUNT, MAX_SOURCE_COUNT
from tests.shopping.devices import Device


def build_additions(device, indexes):
    return [device.build_change(f"id-{index}", f"Item {index}") for index in indexes]


def list_rejections(result):
    return [(change["id"], change["reason"]) for change in result["rejectedChanges"]]


@pytest.fixture
def full_list(phone):
    for start in range(0, MAX_ITEM_COUNT, MAX_CHANGE_COUNT):
        phone.sync_changes(*build_additions(phone, range(start, start + MAX_CHANGE_COUNT)))


def test_sync_result_equals_the_list(phone):
    result = phone.sync_changes(*build_additions(phone, range(12)))

    assert result["items"] == phone.list_items()


def test_list_needs_a_token(client):
    assert client.get("/v1/shopping-items").status_code == 401


def test_another_user_cannot_reach_an_item_by_its_id(client, phone, other_user):
    phone.sync_edit("a", "Milk")

    result = Device(client, other_user.headers).sync_edit("a", "Milk", deleted=True)

    assert result["items"] == []
    assert phone.get_ticks_by_text() == {"Milk": False}


@pytest.mark.parametrize("text", ["", "   ", "x" * 81])
def test_change_with_invalid_text_is_rejected_and_the_others_apply(phone, text):
    result = phone.sync_changes(phone.build_change("a", text), phone.build_change("b", "Milk"))

    assert list_rejections(result) == [("a", "invalid_text")]
    assert phone.get_ticks_by_text() == {"Milk": False}


@pytest.mark.parametrize("text", ["🥦" * 80, "'); DROP TABLE users; --", '{"a": "\\"}'])
def test_text_is_stored_as_written(phone, text):
    phone.sync_edit("a", text)

    assert phone.get_ticks_by_text() == {text: False}


@pytest.mark.parametrize(
    "overrides",
    [
        {"text": "a\x00b"},
        {"updatedAt": "2027-01-10T10:00:00"},
        {"quantities": {"a\x00": []}},
        {"quantities": {"recipe-1": [{"amount": -1, "unit": None}]}},
    ],
)
def test_malformed_change_gets_422(phone, overrides):
    assert phone.post_changes(phone.build_change("a", "Milk") | overrides).status_code == 422


def test_batch_over_the_limit_gets_422_that_names_it(phone):
    response = phone.post_changes(*build_additions(phone, range(MAX_CHANGE_COUNT + 1)))

    assert response.status_code == 422
    assert "500" in response.text


def test_change_with_too_many_sources_is_rejected(phone):
    amounts = [{"amount": 1, "unit": None}]
    quantities = {f"recipe-{index}": amounts for index in range(MAX_SOURCE_COUNT)}
    phone.sync_edit("a", "Salt", quantities=quantities)

    result = phone.sync_edit("b", "Salt", quantities={"another": amounts})

    assert list_rejections(result) == [("b", "too_many_sources")]


@pytest.mark.usefixtures("full_list")
def test_full_list_rejects_only_a_new_item(phone):
    result = phone.sync_changes(
        phone.build_change("new", "Milk"),
        phone.build_change("duplicate", "item 1"),
        phone.build_change("id-2", "Item 2", checked=True),
    )

    assert list_rejections(result) == [("new", "too_many_items")]


@pytest.mark.usefixtures("full_list")
def test_deleting_from_a_full_list_allows_an_addition(phone):
    result = phone.sync_changes(
        phone.build_change("id-0", "Item 0", deleted=True), phone.build_change("new", "Milk")
    )

    assert result["rejectedChanges"] == []


@pytest.mark.usefixtures("full_list")
def test_replay_repeats_a_rejection_although_the_list_is_no_longer_full(phone):
    changes = [phone.build_change("new", "Milk"), phone.build_change("id-0", "Item", deleted=True)]
    phone.sync_changes(*changes)

    assert list_rejections(phone.sync_changes(*changes)) == [("new", "too_many_items")]


def test_fifty_changes_take_at_most_six_statements(phone, sql_statements):
    phone.sync_changes(*build_additions(phone, range(100)))
    ticks = [change | {"checked": True} for change in build_additions(phone, range(20))]
    merging_renames = [phone.build_change(f"id-{index}", "Item 0") for index in range(20, 30)]
    sql_statements.clear()

    phone.sync_changes(*ticks, *merging_renames, *build_additions(phone, range(100, 120)))

    assert len(sql_statements) <= 6


def test_reading_the_list_takes_two_statements(phone, sql_statements):
    phone.sync_changes(*build_additions(phone, range(100)))
    sql_statements.clear()

    phone.list_items()

    assert len(sql_statements) == 2
