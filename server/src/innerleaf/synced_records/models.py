import datetime
from uuid import UUID

from sqlalchemy import Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from innerleaf.account.models import OwnerId
from innerleaf.database import Base


class SyncedRecord(Base):
    """A user's record of one calendar date, which the app edits offline.

    The primary key is natural, so two offline phones that edit the same record reach one row.
    A subclass's other columns are nullable, because a tombstone holds NULL in each.
    """

    __abstract__ = True

    user_id: Mapped[OwnerId] = mapped_column(primary_key=True, sort_order=-1)
    date: Mapped[datetime.date] = mapped_column(primary_key=True, sort_order=-1)
    # A tombstone keeps an earlier edit that arrives later from restoring the record.
    deleted: Mapped[bool]
    edited_at: Mapped[datetime.datetime]
    device_id: Mapped[UUID | None]
    # The fingerprints of the latest changes received, oldest first, to recognise a replay.
    fingerprints: Mapped[list[str]] = mapped_column(ARRAY(Text))
