from datetime import date
from enum import StrEnum
from hashlib import blake2b
from typing import Annotated

from pydantic import AfterValidator, Field

from innerleaf.account.schemas import deduplicate_names
from innerleaf.questionnaires.schemas import Symptom
from innerleaf.schemas import ApiModel, FailFastList, ShortText
from innerleaf.synced_records.schemas import RecordChange, SyncRequest


class RedFlag(StrEnum):
    BLOOD_IN_STOOL = "blood_in_stool"
    BLACK_STOOL = "black_stool"
    WEIGHT_LOSS = "weight_loss"


class PlantSource(StrEnum):
    """The plant picker, or the planned meal that was marked as cooked."""

    PICKER = "picker"
    BREAKFAST = "breakfast"
    LUNCH = "lunch"
    DINNER = "dinner"


class SymptomRating(ApiModel):
    symptom: Symptom
    severity: Annotated[int, Field(ge=1, le=3, description="1 is mild and 3 is severe.")]


def deduplicate_ratings(ratings: list[SymptomRating]) -> list[SymptomRating]:
    return list({rating.symptom: rating for rating in ratings}.values())


class CheckIn(ApiModel):
    """Identified by `date`."""

    date: date
    stool_type: Annotated[int, Field(ge=1, le=7)] | None = Field(
        description="The Bristol type, or null on a day with no stool."
    )
    comfort: Annotated[int, Field(ge=1, le=5, description="1 is the worst and 5 the best.")]
    symptoms: Annotated[FailFastList[SymptomRating], AfterValidator(deduplicate_ratings)]
    red_flags: Annotated[FailFastList[RedFlag], AfterValidator(deduplicate_names)]


def compute_name_digest(name: str) -> str:
    return blake2b(name.encode(), digest_size=16).hexdigest()


class PlantEntry(ApiModel):
    """Identified by `date`, `name` and `source`."""

    date: date
    name: ShortText
    source: PlantSource
    species: ShortText


class CheckInChange(RecordChange, CheckIn):
    pass


class PlantEntryChange(RecordChange, PlantEntry):
    @property
    def name_digest(self) -> str:
        return compute_name_digest(self.name)


class CheckInSyncRequest(SyncRequest[CheckInChange]):
    pass


class PlantEntrySyncRequest(SyncRequest[PlantEntryChange]):
    pass
