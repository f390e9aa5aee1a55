"""Reads the cases that the app's tests also run."""

import json
from pathlib import Path

FIXTURE_DIRECTORY = Path(__file__).parents[2] / "fixtures"


def read_fixture(name: str):
    return json.loads((FIXTURE_DIRECTORY / f"{name}.json").read_text(encoding="utf-8"))
