from concurrent.futures import ThreadPoolExecutor

from dev.sample_accounts import generate_kit_code
from tests.factories import (
    create_linked_kit,
    create_sent_kit,
    get_utc_date,
    register_kit,
    update_lab_status,
)
from tests.reports.builders import (
    REPORT_ID,
    SAMPLE_REPORT_PATH,
    build_food,
    build_foods,
    build_report,
    build_scores,
    put_report,
    read_json,
    read_score,
)


def test_the_documented_sample_file_is_accepted_unchanged(client, user, lab_headers):
    sample_code = "7KQ2M9XA4P"
    client.post("/v1/lab/kits", json={"kitCodes": [sample_code]}, headers=lab_headers)
    link = {"code": sample_code, "collectedOn": get_utc_date(), "timeZone": "UTC"}
    client.post("/v1/kits", json=link, headers=user.headers)

    response = client.put(
        f"/v1/lab/reports/{REPORT_ID}",
        content=SAMPLE_REPORT_PATH.read_bytes(),
        headers={**lab_headers, "Content-Type": "application/json"},
    )

    assert response.status_code == 204
    assert len(read_json(client, user, "reports")[0]["scores"]) == 15


def test_a_report_makes_its_kit_ready(client, user, kit_code):
    put_report(client, kit_code)

    [kit] = read_json(client, user, "kits")
    assert (kit["status"], kit["reportId"]) == ("report_ready", REPORT_ID)


def test_a_report_is_accepted_for_a_kit_that_was_never_marked_as_sent(client, user):
    assert put_report(client, create_linked_kit(client, user)).status_code == 204


def test_the_band_is_derived_whatever_the_lab_sent(client, user, kit_code):
    put_report(client, kit_code, scores=build_scores("sugar_index", value=80, band="good"))

    assert read_score(client, user, "sugar_index") == {
        "key": "sugar_index",
        "value": 80,
        "unit": "points",
        "band": "low",
    }


def test_the_food_group_is_derived_whatever_the_lab_sent(client, user, kit_code):
    put_report(client, kit_code, foodScores=[build_food(score=6.96, group="eat")])

    [food] = read_json(client, user, f"reports/{REPORT_ID}/foods")
    assert (food["score"], food["group"]) == (6.96, "moderate")


def test_an_unknown_kit_gives_404(client):
    response = put_report(client, generate_kit_code())

    assert (response.status_code, response.json()["errorCode"]) == (404, "kit_not_found")


def test_an_unlinked_kit_gives_409(client):
    response = put_report(client, register_kit(client))

    assert (response.status_code, response.json()["errorCode"]) == (409, "kit_not_linked")


def test_the_kit_of_a_deleted_account_gives_410(client, user, kit_code):
    client.delete("/v1/me", headers=user.headers).raise_for_status()

    response = put_report(client, kit_code)

    assert (response.status_code, response.json()["errorCode"]) == (410, "kit_retired")


def test_the_same_id_replaces_the_report(client, user, kit_code):
    put_report(client, kit_code)

    put_report(client, kit_code, modelVersion="2.2", foodScores=[build_food()], supplements=[])

    assert [report["modelVersion"] for report in read_json(client, user, "reports")] == ["2.2"]
    assert len(read_json(client, user, f"reports/{REPORT_ID}/foods")) == 1
    assert read_json(client, user, f"reports/{REPORT_ID}/supplements") == []


def test_the_same_id_with_another_kit_gives_409(client, kit_code, other_user):
    put_report(client, kit_code)

    response = put_report(client, create_sent_kit(client, other_user))

    assert (response.status_code, response.json()["errorCode"]) == (409, "report_conflict")


def test_an_id_conflict_changes_neither_user(client, user, kit_code, other_user):
    put_report(client, kit_code, modelVersion="first")

    put_report(client, create_sent_kit(client, other_user), modelVersion="second")

    assert read_json(client, user, "reports")[0]["modelVersion"] == "first"
    assert read_json(client, other_user, "reports") == []
    assert read_json(client, other_user, "kits")[0]["status"] == "sent"


def test_a_second_id_for_one_kit_gives_409(client, kit_code):
    put_report(client, kit_code, "report-1")

    response = put_report(client, kit_code, "report-2")

    assert (response.status_code, response.json()["errorCode"]) == (409, "report_conflict")


def test_of_concurrent_reports_for_one_kit_only_one_is_accepted(client, kit_code):
    with ThreadPoolExecutor(4) as executor:
        responses = executor.map(lambda id_: put_report(client, kit_code, id_), "abcd")

    assert sorted(response.status_code for response in responses) == [204, 409, 409, 409]


def test_of_concurrent_reports_with_one_id_only_one_is_accepted(client, user):
    kit_codes = [create_sent_kit(client, user) for _ in range(4)]

    with ThreadPoolExecutor(4) as executor:
        responses = executor.map(lambda code: put_report(client, code), kit_codes)

    assert sorted(response.status_code for response in responses) == [204, 409, 409, 409]


def test_a_report_for_a_failed_kit_is_a_successful_rerun(client, user, kit_code):
    update_lab_status(client, kit_code, "failed", failureReason="Too little DNA.")

    put_report(client, kit_code)

    [kit] = read_json(client, user, "kits")
    assert (kit["status"], kit["failureReason"]) == ("report_ready", None)


def test_a_user_token_cannot_publish_a_report(client, user, kit_code):
    response = client.put(
        f"/v1/lab/reports/{REPORT_ID}", json=build_report(kit_code), headers=user.headers
    )

    assert response.status_code == 401


def test_lab_text_is_stored_as_text(client, user, kit_code):
    name = "<b>Jalapeño</b> 🌶'); DROP TABLE reports; -- \\u0000 %s"

    put_report(client, kit_code, foodScores=[build_food(name=name)])

    assert read_json(client, user, f"reports/{REPORT_ID}/foods")[0]["name"] == name


def test_ingesting_450_foods_takes_at_most_12_statements(client, kit_code, sql_statements):
    sql_statements.clear()

    put_report(client, kit_code, foodScores=build_foods(450)).raise_for_status()

    assert 0 < len(sql_statements) <= 12
