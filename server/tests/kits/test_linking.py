from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.factories import (
    create_linked_kit,
    create_sent_kit,
    get_utc_date,
    register_kit,
    update_lab_status,
)

UNKNOWN_CODE = "0000000000"
AUCKLAND_MORNING = "2027-01-10T09:00:00+13:00"


def test_linking_returns_the_linked_kit(client, user, link_kit):
    code = register_kit(client)

    kit = link_kit(user, code, collectedOn=get_utc_date(days_ago=2)).json()

    assert (kit["code"], kit["status"]) == (code, "linked")
    assert kit["collectedOn"] == get_utc_date(days_ago=2)


def test_case_spaces_and_hyphens_are_ignored(client, user, link_kit):
    code = register_kit(client)

    response = link_kit(user, f"{code[:4]}-{code[4:8]} {code[8:]}".lower())

    assert response.json()["code"] == code


def test_an_unknown_code_is_not_found(user, link_kit):
    response = link_kit(user, UNKNOWN_CODE)

    assert (response.status_code, response.json()["errorCode"]) == (404, "kit_not_found")


def test_another_users_kit_is_a_conflict(client, user, other_user, link_kit):
    response = link_kit(user, create_linked_kit(client, other_user))

    assert response.status_code == 409
    assert response.json()["errorCode"] == "kit_linked_to_another_user"


def test_linking_an_own_kit_again_changes_nothing(client, user, link_kit, list_kits):
    code = create_sent_kit(client, user)
    kits_before = list_kits(user)

    response = link_kit(user, code, collectedOn=get_utc_date(days_ago=40))

    assert response.status_code == 200
    assert list_kits(user) == kits_before


def test_one_of_two_simultaneous_links_is_a_conflict(client, user, other_user, link_kit):
    code = register_kit(client)

    with ThreadPoolExecutor() as executor:
        responses = executor.map(link_kit, [user, other_user], [code, code])

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_a_kit_that_reached_the_lab_unlinked_keeps_its_status(client, user, link_kit):
    code = register_kit(client)
    update_lab_status(client, code, "analysing")

    assert link_kit(user, code).json()["status"] == "analysing"


def test_the_list_is_newest_first(client, user, list_kits):
    first_code, second_code = create_linked_kit(client, user), create_linked_kit(client, user)

    assert [kit["code"] for kit in list_kits(user)] == [second_code, first_code]


@pytest.mark.parametrize("collected_on", ["2027-01-10", "2026-12-27"], ids=["today", "14 days ago"])
def test_a_collection_date_is_accepted_in_the_users_time_zone(
    client, user, link_kit, freeze_time, collected_on
):
    freeze_time(AUCKLAND_MORNING)

    response = link_kit(
        user, register_kit(client), collectedOn=collected_on, timeZone="Pacific/Auckland"
    )

    assert response.json()["collectedOn"] == collected_on


@pytest.mark.parametrize(
    "collected_on", ["2027-01-11", "2026-12-26"], ids=["tomorrow", "15 days ago"]
)
def test_a_collection_date_is_rejected_in_the_users_time_zone(
    client, user, link_kit, freeze_time, collected_on
):
    freeze_time(AUCKLAND_MORNING)

    response = link_kit(
        user, register_kit(client), collectedOn=collected_on, timeZone="Pacific/Auckland"
    )

    assert response.status_code == 422
    assert response.json()["errorCode"] == "collection_date_out_of_range"


@pytest.mark.parametrize(
    ("field", "value"),
    [("code", "7KQ2M9XA4B"), ("collectedOn", "2027-02-30"), ("timeZone", "Mars/Olympus")],
)
def test_an_invalid_field_is_named(client, user, field, value):
    body = {"code": UNKNOWN_CODE, "collectedOn": get_utc_date(), "timeZone": "UTC", field: value}

    response = client.post("/v1/kits", json=body, headers=user.headers)

    assert response.status_code == 422
    assert response.json()["fieldErrors"][0]["field"] == field


def test_ten_failures_block_even_a_valid_code(client, user, link_kit):
    failures = [link_kit(user, UNKNOWN_CODE).status_code for _ in range(10)]

    response = link_kit(user, register_kit(client))

    assert failures == [404] * 10
    assert response.status_code == 429
    assert 0 < int(response.headers["Retry-After"]) <= 3600


def test_parallel_failures_do_not_exceed_the_limit(user, link_kit):
    with ThreadPoolExecutor(14) as executor:
        responses = executor.map(link_kit, [user] * 14, [UNKNOWN_CODE] * 14)

    assert sorted(response.status_code for response in responses) == [404] * 10 + [429] * 4


def test_successful_links_do_not_count_against_the_limit(client, user, link_kit):
    status_codes = [link_kit(user, register_kit(client)).status_code for _ in range(11)]

    assert status_codes == [200] * 11


def test_the_failure_limit_is_per_user(client, user, other_user, link_kit):
    for _ in range(10):
        link_kit(other_user, UNKNOWN_CODE)

    assert link_kit(user, register_kit(client)).status_code == 200


def test_failures_expire(client, user, link_kit, execute_sql):
    for _ in range(10):
        link_kit(user, UNKNOWN_CODE)
    execute_sql("UPDATE attempts SET expires_at = expires_at - interval '1 hour'")

    assert link_kit(user, register_kit(client)).status_code == 200
