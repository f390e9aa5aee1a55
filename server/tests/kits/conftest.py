from datetime import datetime

import pytest

from innerleaf.kits import service
from tests.factories import get_utc_date


@pytest.fixture
def link_kit(client):
    def send_request(user, code, **fields):
        body = {"code": code, "collectedOn": get_utc_date(), "timeZone": "UTC", **fields}
        return client.post("/v1/kits", json=body, headers=user.headers)

    return send_request


@pytest.fixture
def list_kits(client):
    return lambda user: client.get("/v1/kits", headers=user.headers).raise_for_status().json()


@pytest.fixture
def freeze_time(monkeypatch):
    """Fix the time that the kit service reads."""

    def set_time(timestamp):
        class FrozenDatetime(datetime):
            @classmethod
            def now(cls, time_zone):
                return datetime.fromisoformat(timestamp).astimezone(time_zone)

        monkeypatch.setattr(service, "datetime", FrozenDatetime)

    return set_time
