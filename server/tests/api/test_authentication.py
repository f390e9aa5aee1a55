import pytest

from tests.api.operations import OPERATIONS, parametrize_operations

SECURITY_SCHEMES = ["UserToken", "LabKey", "AdminKey"]
PROTECTED_OPERATIONS = [operation for operation in OPERATIONS if operation.security_scheme]
WELL_FORMED_PARAMETERS = {"code": "7KQ2M9XA4P", "report_id": "report-1", "recipe_id": 1}


def get_status(client, operation, headers):
    path = operation.path.format(**WELL_FORMED_PARAMETERS)
    return client.request(operation.method, path, headers=headers).status_code


def test_only_sign_in_media_and_health_are_public():
    assert {operation.id for operation in OPERATIONS if not operation.security_scheme} == {
        "request_code",
        "sign_in_with_code",
        "sign_in_with_password",
        "get_media_file",
        "check_liveness",
        "check_readiness",
    }


@pytest.mark.parametrize(
    ("path_prefix", "scheme"), [("/v1/lab/", "LabKey"), ("/v1/admin/", "AdminKey")]
)
def test_a_key_protects_exactly_the_routes_under_its_prefix(path_prefix, scheme):
    assert [operation for operation in OPERATIONS if operation.security_scheme == scheme] == [
        operation for operation in OPERATIONS if operation.path.startswith(path_prefix)
    ]


@parametrize_operations(PROTECTED_OPERATIONS)
def test_a_missing_token_is_refused(running_client, operation):
    assert get_status(running_client, operation, headers={}) == 401


@parametrize_operations(PROTECTED_OPERATIONS)
def test_the_tokens_of_other_roles_are_refused(client, headers_by_scheme, operation):
    other_schemes = [scheme for scheme in SECURITY_SCHEMES if scheme != operation.security_scheme]

    statuses = [get_status(client, operation, headers_by_scheme[name]) for name in other_schemes]

    assert statuses == [401, 401]
