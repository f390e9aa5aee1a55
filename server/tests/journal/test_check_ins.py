import pytest

from tests.journal.builders import build_check_in
from tests.record_sync import RecordClient, build_change, get_date


def test_saved_check_ins_are_listed_oldest_first(check_ins):
    today, yesterday = build_check_in(), build_check_in(date=get_date(1), stoolType=None)

    check_ins.save_records(today, yesterday)

    assert check_ins.list_records() == [yesterday, today]


def test_list_covers_thirteen_weeks(check_ins):
    check_ins.save_records(build_check_in(date=get_date(90)), build_check_in(date=get_date(92)))

    assert [check_in["date"] for check_in in check_ins.list_records()] == [get_date(90)]


def test_repeated_symptom_keeps_its_last_severity(check_ins):
    symptoms = [{"symptom": "gas", "severity": 1}, {"symptom": "gas", "severity": 3}]

    response = check_ins.save_records(build_check_in(symptoms=symptoms))

    assert response.json()[0]["symptoms"] == [{"symptom": "gas", "severity": 3}]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("stoolType", 8),
        ("comfort", 0),
        ("symptoms", [{"symptom": "gas", "severity": 4}]),
        ("redFlags", ["fever"]),
        ("date", get_date(400)),
        ("date", "9999-12-31"),
    ],
)
def test_invalid_value_is_rejected_by_field_name(check_ins, field, value):
    response = check_ins.save_records(build_check_in(**{field: value}))

    assert response.status_code == 422
    assert field in response.json()["fieldErrors"][0]["field"]


def test_more_than_500_changes_are_rejected(check_ins):
    response = check_ins.save_records(*[build_check_in()] * 501)

    assert response.status_code == 422
    assert "500" in response.text


def test_same_date_of_two_users_is_two_records(client, check_ins, other_user):
    other_check_ins = RecordClient(client, other_user, "/v1/journal/check-ins")
    check_ins.save_records(build_check_in(comfort=1))

    other_check_ins.save_records(build_check_in(comfort=5))

    assert check_ins.list_records() == [build_check_in(comfort=1)]


def test_deletion_erases_content(check_ins, execute_sql):
    check_ins.save_records(build_check_in())

    check_ins.post_changes(build_change(build_check_in(), deleted=True))

    assert execute_sql(
        "SELECT num_nonnulls(stool_type, comfort, symptoms, red_flags) FROM check_ins"
    ) == [(0,)]


def test_check_ins_are_deleted_with_account(check_ins, execute_sql):
    check_ins.save_records(build_check_in()).raise_for_status()

    execute_sql("DELETE FROM users")

    assert execute_sql("SELECT * FROM check_ins") == []
