from typing import Any

from sqlalchemy import SmallInteger, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from innerleaf.journal.schemas import PlantSource
from innerleaf.synced_records.models import SyncedRecord


class CheckInRecord(SyncedRecord):
    __tablename__ = "check_ins"

    stool_type: Mapped[int | None] = mapped_column(SmallInteger)
    comfort: Mapped[int | None] = mapped_column(SmallInteger)
    symptoms: Mapped[list[dict[str, Any]] | None] = mapped_column(JSONB(none_as_null=True))
    red_flags: Mapped[list[str] | None] = mapped_column(ARRAY(Text))


class PlantEntryRecord(SyncedRecord):
    __tablename__ = "plant_entries"

    # The key holds a digest so that a tombstone does not need the name.
    name_digest: Mapped[str] = mapped_column(primary_key=True)
    source: Mapped[PlantSource] = mapped_column(primary_key=True)
    name: Mapped[str | None]
    species: Mapped[str | None]
