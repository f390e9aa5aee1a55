import json
from pathlib import Path

from tests.factories import build_lab_headers

SAMPLE_REPORT_PATH = Path(__file__).parents[3] / "docs" / "sample-report.json"
REPORT_ID = "report-1"


def build_report(kit_code: str, **overrides) -> dict:
    """The documented sample report. `overrides` replaces its top-level fields."""
    sample_report = json.loads(SAMPLE_REPORT_PATH.read_text(encoding="utf-8"))
    return {**sample_report, "kitCode": kit_code, **overrides}


def build_scores(key: str, /, **overrides) -> list[dict]:
    """The sample's scores, with `overrides` applied to the score with `key`."""
    scores = build_report("")["scores"]
    return [{**score, **overrides} if score["key"] == key else score for score in scores]


def build_food(**overrides) -> dict:
    return {"foodId": "leek", "name": "Leek", "category": "Vegetables", "score": 8, **overrides}


def build_foods(count: int) -> list[dict]:
    return [build_food(foodId=f"food-{index}") for index in range(count)]


def put_report(client, kit_code: str, report_id: str = REPORT_ID, **overrides):
    """Uses json.dumps, which unlike the client's encoder can write NaN and lone surrogates."""
    return client.put(
        f"/v1/lab/reports/{report_id}",
        content=json.dumps(build_report(kit_code, **overrides)),
        headers={**build_lab_headers(client), "Content-Type": "application/json"},
    )


def read_json(client, user, path: str):
    return client.get(f"/v1/{path}", headers=user.headers).raise_for_status().json()


def read_score(client, user, key: str) -> dict:
    """The score with `key` in the user's newest report."""
    scores = read_json(client, user, "reports")[0]["scores"]
    return next(score for score in scores if score["key"] == key)
