"""The operations of the OpenAPI file, so that each new route is tested without being listed."""

import json
from dataclasses import dataclass

import pytest

from dev.environment import SERVER_DIRECTORY

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


@dataclass(frozen=True)
class Operation:
    id: str
    method: str
    path: str
    security_scheme: str | None
    media_type: str | None


def read_operations():
    return [
        Operation(
            id=definition["operationId"],
            method=method.upper(),
            path=path,
            security_scheme=next(iter(definition.get("security", [{}])[0]), None),
            media_type=next(iter(definition.get("requestBody", {}).get("content", {})), None),
        )
        for path, definitions in json.loads(OPENAPI_PATH.read_text())["paths"].items()
        for method, definition in definitions.items()
    ]


def parametrize_operations(operations):
    return pytest.mark.parametrize("operation", operations, ids=lambda operation: operation.id)


OPERATIONS = read_operations()
