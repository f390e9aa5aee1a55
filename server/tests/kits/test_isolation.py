import pytest

from tests.factories import build_answers, create_answered_kit, create_linked_kit, get_utc_date

KIT_REQUESTS = [
    ("DELETE", "", None),
    ("POST", "/sent", {"sentOn": get_utc_date(), "timeZone": "UTC"}),
    ("GET", "/questionnaire", None),
    ("PUT", "/questionnaire", {"answers": {"age": 50}}),
    ("POST", "/questionnaire/submit", {"answers": build_answers()}),
]


@pytest.mark.parametrize(("method", "path", "body"), KIT_REQUESTS)
def test_another_users_kit_is_not_found(client, user, other_user, method, path, body):
    code = create_answered_kit(client, other_user)

    response = client.request(method, f"/v1/kits/{code}{path}", json=body, headers=user.headers)

    assert (response.status_code, response.json()["errorCode"]) == (404, "kit_not_found")


@pytest.mark.parametrize(("method", "path", "body"), KIT_REQUESTS)
def test_a_request_without_a_token_is_unauthorized(client, user, method, path, body):
    code = create_linked_kit(client, user)

    assert client.request(method, f"/v1/kits/{code}{path}", json=body).status_code == 401


def test_the_list_omits_another_users_kits(client, user, other_user, list_kits):
    create_linked_kit(client, other_user)

    assert list_kits(user) == []


def test_another_users_answers_never_prefill_a_questionnaire(client, user, other_user):
    create_answered_kit(client, other_user)
    code = create_linked_kit(client, user)

    response = client.get(f"/v1/kits/{code}/questionnaire", headers=user.headers)

    assert response.json()["answers"] == {}
