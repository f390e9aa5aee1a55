"""Arranges kits through the real API. Each function raises if the API rejects a request."""

from datetime import UTC, datetime, timedelta

from dev.sample_accounts import SAMPLE_ANSWERS, generate_kit_code
from dev.sample_reports import build_sample_report


def get_utc_date(days_ago: int = 0) -> str:
    return (datetime.now(UTC).date() - timedelta(days=days_ago)).isoformat()


def build_lab_headers(client) -> dict[str, str]:
    return {"Authorization": f"Bearer {client.app.state.settings.lab_api_key.get_secret_value()}"}


def build_answers(**overrides) -> dict:
    return SAMPLE_ANSWERS.model_dump(mode="json") | overrides


def register_kit(client) -> str:
    """Return the code of a new, unlinked kit."""
    code = generate_kit_code()
    client.post(
        "/v1/lab/kits", json={"kitCodes": [code]}, headers=build_lab_headers(client)
    ).raise_for_status()
    return code


def create_linked_kit(client, user, collected_days_ago: int = 0) -> str:
    code = register_kit(client)
    body = {"code": code, "collectedOn": get_utc_date(collected_days_ago), "timeZone": "UTC"}
    client.post("/v1/kits", json=body, headers=user.headers).raise_for_status()
    return code


def create_answered_kit(client, user, collected_days_ago: int = 0, **answers) -> str:
    """`answers` overrides build_answers, in the API's camelCase."""
    code = create_linked_kit(client, user, collected_days_ago)
    client.post(
        f"/v1/kits/{code}/questionnaire/submit",
        json={"answers": build_answers(**answers)},
        headers=user.headers,
    ).raise_for_status()
    return code


def create_sent_kit(client, user, **answers) -> str:
    code = create_answered_kit(client, user, **answers)
    body = {"sentOn": get_utc_date(), "timeZone": "UTC"}
    client.post(f"/v1/kits/{code}/sent", json=body, headers=user.headers).raise_for_status()
    return code


def update_lab_status(client, code: str, status: str, **fields) -> dict:
    """Return the kit as the lab sees it."""
    body = {"status": status, **fields}
    response = client.put(
        f"/v1/lab/kits/{code}/status", json=body, headers=build_lab_headers(client)
    )
    return response.raise_for_status().json()


def publish_sample_report(client, code: str) -> str:
    """Return the report's id."""
    report_id = f"report-{code}"
    body = build_sample_report(code, datetime.now(UTC)).model_dump(mode="json")
    client.put(
        f"/v1/lab/reports/{report_id}", json=body, headers=build_lab_headers(client)
    ).raise_for_status()
    return report_id


def register_push_token(client, user, token: str = "device-token", platform: str = "ios") -> None:
    body = {"token": token, "platform": platform}
    client.put("/v1/me/push-token", json=body, headers=user.headers).raise_for_status()
