"""Builds and sends the sync requests of the journal and the meal plan."""

from datetime import UTC, datetime, timedelta

NOW = datetime.now(UTC)


def get_date(days_ago=0):
    return (NOW.date() - timedelta(days=days_ago)).isoformat()


def build_change(record, *, edit_age=timedelta(0), clock_skew=timedelta(0), deleted=False):
    return record | {"deleted": deleted, "updatedAt": (NOW + clock_skew - edit_age).isoformat()}


class RecordClient:
    def __init__(self, client, user, path):
        self._client, self._headers, self._path = client, user.headers, path

    def list_records(self):
        return self._client.get(self._path, headers=self._headers).raise_for_status().json()

    def post_changes(self, *changes, clock_skew=timedelta(0), device_id=None):
        body = {"sentAt": (NOW + clock_skew).isoformat(), "deviceId": device_id, "changes": changes}
        return self._client.post(f"{self._path}/sync", json=body, headers=self._headers)

    def save_records(self, *records):
        return self.post_changes(*map(build_change, records))
