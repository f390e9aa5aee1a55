from datetime import UTC, datetime, timedelta
from uuid import uuid4


class Device:
    """One of a user's devices, with its own clock."""

    def __init__(self, client, headers):
        self.clock_skew = timedelta(0)
        self._client = client
        self._headers = headers
        self._id = str(uuid4())

    def read_clock(self):
        return datetime.now(UTC) + self.clock_skew

    def build_change(self, id, text, *, minutes_ago=0, **overrides):
        return {
            "id": id,
            "text": text,
            "foodId": None,
            "category": "Other",
            "checked": False,
            "deleted": False,
            "updatedAt": (self.read_clock() - timedelta(minutes=minutes_ago)).isoformat(),
            **overrides,
        }

    def post_changes(self, *changes, transit_seconds=0):
        sent_at = self.read_clock() - timedelta(seconds=transit_seconds)
        body = {"sentAt": sent_at.isoformat(), "deviceId": self._id, "changes": changes}
        return self._client.post("/v1/shopping-items/sync", json=body, headers=self._headers)

    def sync_changes(self, *changes, transit_seconds=0):
        response = self.post_changes(*changes, transit_seconds=transit_seconds)
        return response.raise_for_status().json()

    def sync_edit(self, id, text, **overrides):
        return self.sync_changes(self.build_change(id, text, **overrides))

    def list_items(self):
        response = self._client.get("/v1/shopping-items", headers=self._headers)
        return response.raise_for_status().json()

    def get_ticks_by_text(self):
        return {item["text"]: item["checked"] for item in self.list_items()}
