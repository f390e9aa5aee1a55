import pytest

from innerleaf.reports.schemas import FoodScore, SupplementSuggestion
from tests.factories import create_sent_kit
from tests.reports.builders import REPORT_ID, build_foods, put_report, read_json

FOODS_PATH = f"reports/{REPORT_ID}/foods"
SUPPLEMENTS_PATH = f"reports/{REPORT_ID}/supplements"
DOCUMENT_PATHS = [FOODS_PATH, SUPPLEMENTS_PATH]


def test_a_new_user_has_no_reports(client, user):
    assert read_json(client, user, "reports") == []


def test_reports_are_ordered_by_issue_time_and_not_by_arrival(client, user, kit_code):
    put_report(client, kit_code, "september", issuedAt="2026-09-12T09:00:00Z")
    put_report(client, create_sent_kit(client, user), "march", issuedAt="2026-03-12T09:00:00Z")
    put_report(client, create_sent_kit(client, user), "october", issuedAt="2026-10-12T09:00:00Z")

    reports = read_json(client, user, "reports")

    assert [report["id"] for report in reports] == ["october", "september", "march"]


def test_a_report_lists_its_similar_profiles(client, user, kit_code):
    profiles = [{"condition": "Type 2 diabetes", "similarityPct": 21}]

    put_report(client, kit_code, similarProfiles=profiles)

    assert read_json(client, user, "reports")[0]["similarProfiles"] == profiles


@pytest.mark.parametrize(
    ("path", "schema"), [(FOODS_PATH, FoodScore), (SUPPLEMENTS_PATH, SupplementSuggestion)]
)
def test_a_stored_document_matches_its_declared_schema(client, user, kit_code, path, schema):
    put_report(client, kit_code)

    row = read_json(client, user, path)[0]

    assert row == schema.model_validate(row).model_dump(mode="json")


def test_another_user_does_not_see_the_report(client, kit_code, other_user):
    put_report(client, kit_code).raise_for_status()

    assert read_json(client, other_user, "reports") == []


@pytest.mark.parametrize("path", DOCUMENT_PATHS)
def test_another_users_report_looks_like_an_unknown_one(client, kit_code, other_user, path):
    unknown_response = client.get(f"/v1/{path}", headers=other_user.headers)
    put_report(client, kit_code).raise_for_status()

    response = client.get(f"/v1/{path}", headers=other_user.headers)

    assert (response.status_code, response.json()) == (404, unknown_response.json())


@pytest.mark.parametrize("path", ["reports", *DOCUMENT_PATHS])
def test_the_lab_key_cannot_read_results(client, kit_code, lab_headers, path):
    put_report(client, kit_code)

    assert client.get(f"/v1/{path}", headers=lab_headers).status_code == 401


@pytest.mark.parametrize("path", ["reports", *DOCUMENT_PATHS])
def test_results_are_not_stored_by_http_caches(client, user, kit_code, path):
    put_report(client, kit_code)

    response = client.get(f"/v1/{path}", headers=user.headers)

    assert response.headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize("path", ["reports", *DOCUMENT_PATHS])
def test_a_read_takes_two_statements(client, user, kit_code, sql_statements, path):
    put_report(client, kit_code, foodScores=build_foods(450))
    put_report(client, create_sent_kit(client, user), "report-2")
    sql_statements.clear()

    read_json(client, user, path)

    assert len(sql_statements) == 2
