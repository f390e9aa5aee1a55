from datetime import UTC, datetime

import pytest

from tests.account.limits import ACCOUNT_LIMITS


@pytest.fixture
def update_profile(client, user):
    return lambda **changes: client.patch("/v1/me", json=changes, headers=user.headers)


def test_update_keeps_omitted_fields(client, user, update_profile):
    update_profile(allergies=["milk"], notifyResults=False)
    update_profile(displayName="Maya")

    profile = client.get("/v1/me", headers=user.headers).json()

    assert (profile["allergies"], profile["notifyResults"]) == (["milk"], False)


def test_null_clears_an_optional_field(update_profile):
    update_profile(displayName="Maya")

    assert update_profile(displayName=None).json()["displayName"] is None


@pytest.mark.parametrize("field", ["allergies", "excludedFoods", "notifyResults"])
def test_null_is_rejected_for_a_required_field(update_profile, field):
    assert update_profile(**{field: None}).json()["fieldErrors"][0]["field"] == field


@pytest.mark.parametrize(
    "case", ACCOUNT_LIMITS["displayNames"], ids=lambda case: case["description"]
)
def test_display_name_length_limit(update_profile, case):
    assert update_profile(displayName=case["text"]).status_code == (200 if case["isValid"] else 422)


@pytest.mark.parametrize("case", ACCOUNT_LIMITS["ages"], ids=lambda case: case["age"])
def test_birth_year_limits(update_profile, case):
    response = update_profile(birthYear=datetime.now(UTC).year - case["age"])

    assert response.status_code == (200 if case["isValid"] else 422)


def test_excluded_foods_are_trimmed_and_deduplicated(update_profile):
    assert update_profile(excludedFoods=["Kiwi", " kiwi "]).json()["excludedFoods"] == ["kiwi"]


def test_update_cannot_change_the_address(user, update_profile):
    assert update_profile(email="other@example.org").json()["email"] == user.email


def test_update_cannot_change_the_first_advisory_acknowledgement(update_profile):
    update_profile(advisoryAckAt="2025-01-01T10:00:00Z")

    assert update_profile(advisoryAckAt=None).json()["advisoryAckAt"] == "2025-01-01T10:00:00Z"
