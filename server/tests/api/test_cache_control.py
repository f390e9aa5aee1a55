from tests.api.operations import OPERATIONS

PROTECTED_READS = [
    operation for operation in OPERATIONS if operation.method == "GET" and operation.security_scheme
]
CATALOG_OPERATION_IDS = {"list_ingredients", "get_recipe_index"}


def test_only_the_catalog_may_be_stored_and_only_privately(
    client, headers_by_scheme, path_parameters
):
    responses = {
        operation.id: client.get(
            operation.path.format(**path_parameters),
            headers=headers_by_scheme[operation.security_scheme],
        ).raise_for_status()
        for operation in PROTECTED_READS
    }

    policies = {name: response.headers["Cache-Control"] for name, response in responses.items()}

    assert policies == {
        **dict.fromkeys(responses, "no-store"),
        **dict.fromkeys(CATALOG_OPERATION_IDS, "private, no-cache"),
    }


def test_a_new_token_is_not_stored(client, user):
    response = client.post("/v1/auth/session/refresh", headers=user.headers).raise_for_status()

    assert response.headers["Cache-Control"] == "no-store"
