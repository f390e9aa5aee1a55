import pytest

from tests.factories import create_answered_kit, create_sent_kit, update_lab_status


@pytest.fixture
def delete_link(client, user):
    return lambda code: client.delete(f"/v1/kits/{code}", headers=user.headers)


def test_deleting_a_link_removes_the_kit_from_the_list(client, user, delete_link, list_kits):
    response = delete_link(create_sent_kit(client, user))

    assert response.status_code == 204
    assert list_kits(user) == []


def test_deleting_a_link_deletes_its_answers(client, user, delete_link, execute_sql):
    delete_link(create_sent_kit(client, user))

    assert execute_sql("SELECT * FROM questionnaires") == []


def test_deleting_a_link_clears_its_status_and_dates(client, user, delete_link, execute_sql):
    delete_link(create_sent_kit(client, user))

    rows = execute_sql("SELECT status, linked_at, collected_on, sent_on FROM kits")
    assert rows == [(None, None, None, None)]


def test_an_unsent_kit_is_freed_for_another_user(client, user, other_user, delete_link, link_kit):
    code = create_answered_kit(client, user)
    delete_link(code)

    kit = link_kit(other_user, code).json()

    assert (kit["status"], kit["questionnaireSubmitted"]) == ("linked", False)


def test_a_sent_kit_is_not_freed_for_another_user(client, user, other_user, delete_link, link_kit):
    code = create_sent_kit(client, user)
    delete_link(code)

    assert link_kit(other_user, code).status_code == 409


def test_the_sender_can_link_a_sent_kit_again(client, user, delete_link, link_kit):
    code = create_sent_kit(client, user)
    delete_link(code)

    assert link_kit(user, code).status_code == 200


def test_a_sent_kit_stays_reserved_after_a_second_deletion(
    client, user, other_user, delete_link, link_kit
):
    code = create_sent_kit(client, user)
    delete_link(code)
    link_kit(user, code)
    delete_link(code)

    assert link_kit(other_user, code).status_code == 409


@pytest.mark.parametrize("status", ["received", "analysing", "failed"])
def test_a_link_cannot_be_deleted_once_the_lab_has_the_kit(client, user, delete_link, status):
    code = create_sent_kit(client, user)
    update_lab_status(client, code, status, failureReason="The tube leaked.")

    response = delete_link(code)

    assert (response.status_code, response.json()["errorCode"]) == (409, "kit_already_received")
