from datetime import UTC, datetime

import pytest

from tests.factories import build_answers, create_linked_kit, create_sent_kit
from tests.reports.builders import build_scores, put_report, read_json, read_score

# The lab's band differs from the band for every age that these tests use.
SCORES = build_scores("microbiome_age", value=36, band="moderate")


@pytest.fixture
def unanswered_kit_code(client, user):
    return create_linked_kit(client, user)


def set_current_age(client, user, age):
    body = {"birthYear": datetime.now(UTC).year - age}
    client.patch("/v1/me", json=body, headers=user.headers).raise_for_status()


def read_age_and_band(client, user):
    age_at_sampling = read_json(client, user, "reports")[0]["ageAtSampling"]
    return age_at_sampling, read_score(client, user, "microbiome_age")["band"]


def test_the_questionnaire_age_outranks_the_birth_year(client, user, kit_code):
    put_report(client, kit_code, scores=SCORES)

    set_current_age(client, user, 60)

    assert read_age_and_band(client, user) == (34, "good")


def test_a_later_questionnaire_does_not_change_an_earlier_report(client, user, kit_code):
    put_report(client, kit_code, scores=SCORES)

    create_sent_kit(client, user, age=60)

    assert read_age_and_band(client, user) == (34, "good")


def test_the_birth_year_gives_the_age_in_the_year_of_collection(
    client, user, unanswered_kit_code, execute_sql
):
    put_report(client, unanswered_kit_code, scores=SCORES)
    set_current_age(client, user, 46)

    execute_sql("UPDATE kits SET collected_on = collected_on - interval '10 years'")

    assert read_age_and_band(client, user) == (36, "good")


def test_the_lab_band_stands_while_the_age_is_unknown(client, user, unanswered_kit_code):
    put_report(client, unanswered_kit_code, scores=SCORES)

    assert read_age_and_band(client, user) == (None, "moderate")


def test_a_draft_age_is_not_used(client, user, unanswered_kit_code):
    client.put(
        f"/v1/kits/{unanswered_kit_code}/questionnaire",
        json={"answers": {"age": 60}},
        headers=user.headers,
    ).raise_for_status()

    put_report(client, unanswered_kit_code, scores=SCORES)

    assert read_age_and_band(client, user) == (None, "moderate")


def test_a_late_questionnaire_replaces_the_lab_band(client, user, unanswered_kit_code):
    put_report(client, unanswered_kit_code, scores=SCORES)

    client.post(
        f"/v1/kits/{unanswered_kit_code}/questionnaire/submit",
        json={"answers": build_answers(age=60)},
        headers=user.headers,
    ).raise_for_status()

    assert read_age_and_band(client, user) == (60, "low")
