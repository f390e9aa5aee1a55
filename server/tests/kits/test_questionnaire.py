from datetime import UTC, datetime

import pytest

from tests.factories import build_answers, create_answered_kit, create_linked_kit, update_lab_status
from tests.shared_fixtures import read_fixture

LIMIT_CASES = read_fixture("questionnaire-limits")


@pytest.fixture
def code(client, user):
    return create_linked_kit(client, user)


@pytest.fixture
def get_questionnaire(client, user, code):
    return lambda: client.get(f"/v1/kits/{code}/questionnaire", headers=user.headers).json()


@pytest.fixture
def save_draft(client, user, code):
    return lambda **answers: client.put(
        f"/v1/kits/{code}/questionnaire", json={"answers": answers}, headers=user.headers
    )


@pytest.fixture
def submit_answers(client, user, code):
    return lambda **overrides: client.post(
        f"/v1/kits/{code}/questionnaire/submit",
        json={"answers": build_answers(**overrides)},
        headers=user.headers,
    )


@pytest.fixture
def get_profile(client, user):
    return lambda: client.get("/v1/me", headers=user.headers).json()


@pytest.fixture
def update_profile(client, user):
    return lambda **fields: client.patch("/v1/me", json=fields, headers=user.headers)


def test_a_draft_is_restored(save_draft, get_questionnaire):
    save_draft(age=34, sleepHours=0, symptoms=[])

    assert get_questionnaire()["answers"] == {"age": 34, "sleepHours": 0, "symptoms": []}


def test_a_complete_draft_does_not_advance_the_kit(user, save_draft, list_kits):
    save_draft(**build_answers())

    assert list_kits(user)[0]["status"] == "linked"


def test_submitting_advances_the_kit(user, submit_answers, list_kits):
    submit_answers()

    assert list_kits(user)[0]["status"] == "questionnaire_done"


@pytest.mark.parametrize("case", LIMIT_CASES["valid"], ids=str)
def test_a_value_within_its_limits_is_stored(submit_answers, case):
    response = submit_answers(**{case["field"]: case["value"]})

    assert response.json()["answers"][case["field"]] == case["value"]


@pytest.mark.parametrize("case", LIMIT_CASES["invalid"], ids=str)
def test_a_value_outside_its_limits_is_named(submit_answers, case):
    response = submit_answers(**{case["field"]: case["value"]})

    assert response.status_code == 422
    assert response.json()["fieldErrors"][0]["field"].startswith(f"answers.{case['field']}")


def test_a_draft_has_the_same_limits(save_draft):
    assert save_draft(heightCm=231).status_code == 422


def test_a_missing_answer_prevents_submitting(submit_answers):
    assert submit_answers(sex=None).status_code == 422


def test_a_nul_character_is_rejected(save_draft):
    assert save_draft(excludedFoods=["ki\x00wi"]).status_code == 422


def test_submitted_answers_cannot_be_changed_by_a_draft(submit_answers, save_draft):
    submit_answers()

    response = save_draft(age=50)

    assert (response.status_code, response.json()["errorCode"]) == (409, "questionnaire_locked")


def test_submitted_answers_cannot_be_changed_by_submitting(submit_answers, get_questionnaire):
    submit_answers(age=34)

    assert submit_answers(age=50).status_code == 409
    assert get_questionnaire()["answers"]["age"] == 34


def test_a_repeated_submission_succeeds(submit_answers):
    first_response = submit_answers()

    assert submit_answers().json() == first_response.json()


def test_a_late_questionnaire_does_not_move_the_kit_backwards(
    client, user, code, submit_answers, list_kits
):
    update_lab_status(client, code, "analysing")

    submit_answers()

    [kit] = list_kits(user)
    assert (kit["status"], kit["questionnaireSubmitted"]) == ("analysing", True)


def test_a_second_kit_starts_from_the_last_answers(client, user, get_questionnaire):
    create_answered_kit(client, user, weightKg=60)
    create_answered_kit(client, user, weightKg=70)

    questionnaire = get_questionnaire()

    assert questionnaire["answers"] == build_answers(weightKg=70)
    assert (questionnaire["submitted"], questionnaire["updatedAt"]) == (False, None)


def test_a_second_kit_takes_diet_and_allergies_from_the_profile(
    client, user, update_profile, get_questionnaire
):
    create_answered_kit(client, user, dietType="omnivore", allergies=["milk"])
    update_profile(dietType="vegan", allergies=["sesame"])

    assert get_questionnaire()["answers"] == build_answers(dietType="vegan", allergies=["sesame"])


def test_submitting_sets_the_profiles_diet(update_profile, submit_answers, get_profile):
    update_profile(dietType="omnivore")

    submit_answers(dietType="vegan")

    assert get_profile()["dietType"] == "vegan"


def test_submitting_adds_to_the_profiles_allergies(update_profile, submit_answers, get_profile):
    update_profile(allergies=["milk"], excludedFoods=["kiwi"])

    submit_answers(allergies=["sesame", "milk"], excludedFoods=["mango"])

    assert get_profile()["allergies"] == ["milk", "sesame"]
    assert get_profile()["excludedFoods"] == ["kiwi", "mango"]


def test_the_birth_year_is_null_until_submitting(save_draft, get_profile):
    save_draft(age=34)

    assert get_profile()["birthYear"] is None


def test_submitting_supplies_the_birth_year(submit_answers, get_profile):
    submit_answers(age=34)

    assert get_profile()["birthYear"] == datetime.now(UTC).year - 34


def test_submitting_keeps_a_known_birth_year(update_profile, submit_answers, get_profile):
    update_profile(birthYear=1980)

    submit_answers(age=34)

    assert get_profile()["birthYear"] == 1980
