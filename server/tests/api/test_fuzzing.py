"""Schemathesis over every operation. FUZZ_EXAMPLES and FUZZ_SEED give a longer or different run."""

import os

import hypothesis
import pytest
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from innerleaf.main import create_app
from tests.api.operations import OPENAPI_PATH, OPERATIONS
from tests.factories import create_linked_kit, get_utc_date
from tests.reports.builders import build_report

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
SCHEMES_BY_OPERATION = {
    f"{operation.method} {operation.path}": operation.security_scheme for operation in OPERATIONS
}

fuzz_settings = hypothesis.settings(
    max_examples=int(os.environ.get("FUZZ_EXAMPLES", 10)),
    deadline=None,
    database=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)


def load_schema(mode):
    config = schemathesis.Config.from_dict(
        {
            "seed": int(os.environ.get("FUZZ_SEED", 1)),
            "generation": {"mode": mode, "with-security-parameters": False},
            "phases": {"coverage": {"unexpected-methods": []}},
        }
    )
    return schemathesis.openapi.from_path(OPENAPI_PATH, config=config)


any_requests = load_schema("all")
valid_requests = load_schema("positive")


@pytest.fixture(scope="module")
def app(settings):
    """Schemathesis runs the lifespan on its own event loop, so it cannot share `client.app`."""
    return create_app(settings)


@pytest.fixture
def validate_case(app, headers_by_scheme):
    def call_and_validate(case):
        headers = headers_by_scheme[SCHEMES_BY_OPERATION[case.operation.label]]
        case.call_and_validate(
            app=app, base_url="http://testserver", headers=headers, checks=CHECKS
        )

    return call_and_validate


@pytest.fixture
def accepted_values(client, user, recipe_id):
    """Values for the fields whose rules the schema cannot express, such as the check digit."""
    code = create_linked_kit(client, user)
    return {
        **dict.fromkeys(["code", "kitCode"], code),
        **dict.fromkeys(["recipe_id", "recipeId"], recipe_id),
        **dict.fromkeys(["date", "collectedOn", "sentOn", "receivedOn"], get_utc_date()),
        **{name: build_report(code)[name] for name in ("issuedAt", "scores")},
        "kitCodes": [code],
        "report_id": "report-1",
        "timeZone": "UTC",
    }


def replace_fields(value, replacements):
    if isinstance(value, list):
        return [replace_fields(item, replacements) for item in value]
    if isinstance(value, dict):
        return {
            name: replacements.get(name, replace_fields(item, replacements))
            for name, item in value.items()
        }
    return value


@any_requests.parametrize()
@fuzz_settings
def test_any_request_gets_a_documented_response(case, validate_case):
    validate_case(case)


@valid_requests.parametrize()
@fuzz_settings
def test_a_request_for_existing_records_gets_a_documented_response(
    case, validate_case, accepted_values
):
    case.path_parameters = replace_fields(dict(case.path_parameters), accepted_values)
    case.body = replace_fields(case.body, accepted_values)

    validate_case(case)
