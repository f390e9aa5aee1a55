from datetime import date, datetime
from enum import StrEnum
from typing import Annotated

from pydantic import Field, StrictInt, StringConstraints

from innerleaf.reports.scoring import Band, FoodGroup, ScoreKey, ScoreUnit
from innerleaf.schemas import ApiModel, TrimmedText

ReportId = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9][A-Za-z0-9._:-]{0,79}$")]
LabText = Annotated[TrimmedText, StringConstraints(min_length=1, max_length=200)]


class SupplementType(StrEnum):
    PREBIOTIC = "prebiotic"
    PROBIOTIC = "probiotic"


class Score(ApiModel):
    key: ScoreKey
    value: float
    unit: ScoreUnit
    band: Band


class SimilarProfile(ApiModel):
    condition: LabText
    similarity_pct: StrictInt = Field(ge=0, le=100)


class ReportSummary(ApiModel):
    id: str
    kit_code: str
    issued_at: datetime
    collected_on: date
    model_version: str
    age_at_sampling: int | None
    scores: list[Score]
    similar_profiles: list[SimilarProfile]


class FoodScore(ApiModel):
    report_id: str
    food_id: str
    name: str
    category: str
    score: float
    group: FoodGroup
    aliases: list[str]


class SupplementSuggestion(ApiModel):
    report_id: str
    type: SupplementType
    name: str
    reason: str
