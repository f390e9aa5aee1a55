"""Sends the report-ready message through gorush, which must run with `core.sync: true`."""

from typing import Any

import httpx2
from pydantic import BaseModel, ValidationError

from innerleaf.account.models import PushPlatform
from innerleaf.settings import WorkerSettings

RELAY_TIMEOUT_SECONDS = 15
GORUSH_PLATFORM_IOS = 1
GORUSH_PLATFORM_ANDROID = 2
# The app creates a channel with this id before it registers.
ANDROID_CHANNEL_ID = "results"
# A device that receives the message twice, after a lost relay response, shows it once.
COLLAPSE_ID_PREFIX = "report-ready-"
# gorush passes on the error text of APNs and FCM. BadDeviceToken is not listed, because a relay
# that is set to the wrong APNs environment reports it for every valid token.
UNREGISTERED_TOKEN_ERRORS = (
    "Unregistered",
    "ExpiredToken",
    "NotRegistered",
    "Requested entity was not found",
)


class RelayError(Exception):
    """The relay did not deliver the message, and a later attempt may succeed."""


class UnregisteredTokenError(Exception):
    """The token no longer identifies an installation of the app."""


class RelayLogEntry(BaseModel):
    error: str


class RelayResponse(BaseModel):
    counts: int
    logs: list[RelayLogEntry]


def build_notification(
    token: str, platform: PushPlatform, kit_code: str, ios_bundle_id: str
) -> dict[str, Any]:
    notification = {
        "tokens": [token],
        "title": "Your results are in",
        "message": "Your Innerleaf report is ready to read.",
        "priority": "high",
        "sound": "default",
        # expo-notifications reads a remote notification's data from the `body` key.
        "data": {"body": {"kitCode": kit_code}},
    }
    collapse_id = COLLAPSE_ID_PREFIX + kit_code
    if platform == PushPlatform.IOS:
        # On Android, `topic` would broadcast the message to an FCM topic.
        return {
            **notification,
            "platform": GORUSH_PLATFORM_IOS,
            "topic": ios_bundle_id,
            "push_type": "alert",
            "collapse_id": collapse_id,
        }
    return {
        **notification,
        "platform": GORUSH_PLATFORM_ANDROID,
        "android": {"notification": {"channel_id": ANDROID_CHANNEL_ID, "tag": collapse_id}},
    }


def send_report_ready(
    settings: WorkerSettings, token: str, platform: PushPlatform, kit_code: str
) -> None:
    """Raise UnregisteredTokenError, or RelayError with a message that omits the token."""
    notification = build_notification(token, platform, kit_code, settings.ios_bundle_id)
    try:
        response = httpx2.post(
            f"{settings.push_relay_url.rstrip('/')}/api/push",
            json={"notifications": [notification]},
            timeout=RELAY_TIMEOUT_SECONDS,
        )
        result = RelayResponse.model_validate_json(response.raise_for_status().content)
    except (httpx2.HTTPError, ValidationError) as error:
        raise RelayError(f"POST /api/push failed with {type(error).__name__}.") from error

    # gorush responds with 200 even when delivery fails, and lists only failures in `logs`.
    if result.counts == 0:
        raise RelayError(f"The relay has the platform {platform} disabled.")
    if result.logs:
        error_text = result.logs[0].error
        if any(text in error_text for text in UNREGISTERED_TOKEN_ERRORS):
            raise UnregisteredTokenError
        raise RelayError(error_text.replace(token, "<token>"))
