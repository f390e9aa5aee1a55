from tests.api.operations import OPERATIONS, parametrize_operations
from tests.factories import build_answers, get_utc_date

USER_OPERATIONS = [
    operation for operation in OPERATIONS if operation.security_scheme == "UserToken"
]
ID_OPERATIONS = [operation for operation in USER_OPERATIONS if "{" in operation.path]
# Every user sees the same recipes.
OWNED_ID_OPERATIONS = [
    operation for operation in ID_OPERATIONS if "{recipe_id}" not in operation.path
]
LIST_PATHS = [
    operation.path
    for operation in USER_OPERATIONS
    if operation.method == "GET" and "{" not in operation.path and operation.id != "export_account"
]
VALID_BODIES = {
    "mark_kit_sent": {"sentOn": get_utc_date(), "timeZone": "UTC"},
    "save_draft": {"answers": {"age": 50}},
    "submit_questionnaire": {"answers": build_answers(age=50)},
}


def send_request(client, user, operation, path_parameters):
    path = operation.path.format(**path_parameters)
    body = VALID_BODIES.get(operation.id)
    return client.request(operation.method, path, json=body, headers=user.headers)


def read_json(client, user, path):
    return client.get(path, headers=user.headers).raise_for_status().json()


def export_records(client, user):
    return read_json(client, user, "/v1/me/export")["records"]


def read_all_records(client, user):
    return [export_records(client, user), *(read_json(client, user, path) for path in LIST_PATHS)]


@parametrize_operations(OWNED_ID_OPERATIONS)
def test_another_users_id_is_not_found(client, other_user, path_parameters, operation):
    assert send_request(client, other_user, operation, path_parameters).status_code == 404


@parametrize_operations(ID_OPERATIONS)
def test_a_second_user_changes_none_of_the_owners_records(
    client, user, other_user, path_parameters, recipe_id, operation
):
    client.put(f"/v1/favourites/{recipe_id}", headers=user.headers).raise_for_status()
    expected_records = export_records(client, user)

    send_request(client, other_user, operation, path_parameters)

    assert export_records(client, user) == expected_records


def test_a_users_records_appear_in_no_response_to_another_user(
    client, account, other_user, recipe_id
):
    expected_records = read_all_records(client, other_user)

    account.populate_every_table(recipe_id)

    assert read_all_records(client, other_user) == expected_records
