"""Orders offline edits from devices whose clocks disagree."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from hashlib import blake2b
from uuid import UUID

from pydantic import BaseModel

# Keeps the result within datetime's range, whatever a device sends.
MAX_EDIT_AGE = timedelta(days=3650)


def correct_edit_time(updated_at: datetime, sent_at: datetime, received_at: datetime) -> datetime:
    """Convert `updated_at` from the device's clock to the server's.

    `updated_at` and `sent_at` come from one clock, so their difference is the edit's age however
    wrong that clock is. The result is never after `received_at`. It is late by the request's
    transit time, so a replay of the same edit gives a slightly different result.
    """
    edit_age = min(max(sent_at - updated_at, timedelta(0)), MAX_EDIT_AGE)
    return received_at - edit_age


def compute_fingerprint(change: BaseModel) -> str:
    """Identify a change by its content and device time, which a replay repeats exactly."""
    return blake2b(change.model_dump_json().encode(), digest_size=8).hexdigest()


@dataclass(frozen=True)
class EditStamp:
    edited_at: datetime
    device_id: UUID | None

    def supersedes(self, stored: "EditStamp") -> bool:
        """Return whether this newly received edit replaces the `stored` one.

        A device sends its edits in order, so its own earlier edit always loses. Comparing their
        times would drop a quick second edit whenever the first request was the slower one.
        """
        is_same_device = self.device_id is not None and self.device_id == stored.device_id
        return is_same_device or self.edited_at >= stored.edited_at
