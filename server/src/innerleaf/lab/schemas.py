from collections import Counter
from datetime import UTC, date, datetime, timedelta
from typing import Annotated, Literal, Self

from pydantic import (
    AwareDatetime,
    Field,
    StrictFloat,
    StringConstraints,
    ValidationInfo,
    field_validator,
    model_validator,
)

from innerleaf.account.schemas import MAX_AGE
from innerleaf.kits.codes import KitCode
from innerleaf.kits.models import KitStatus
from innerleaf.questionnaires.schemas import Answers
from innerleaf.reports.schemas import LabText, SimilarProfile, SupplementType
from innerleaf.reports.scoring import Band, ScoreKey
from innerleaf.schemas import ApiModel, FailFastList, ShortText, TrimmedText

MAX_KIT_CODES = 10_000
MAX_FOOD_SCORES = 5_000
MAX_POINTS = 100
EARLIEST_DATE = date(2000, 1, 1)

LabParagraph = Annotated[TrimmedText, StringConstraints(min_length=1, max_length=2000)]


def validate_past_date(value: date) -> None:
    # One day of margin covers a lab in a time zone ahead of UTC.
    latest_date = datetime.now(UTC).date() + timedelta(days=1)
    if not EARLIEST_DATE <= value <= latest_date:
        raise ValueError(f"must be between {EARLIEST_DATE} and {latest_date}")


class KitRegistration(ApiModel):
    kit_codes: list[KitCode] = Field(min_length=1, max_length=MAX_KIT_CODES)


class KitRegistrationResult(ApiModel):
    created_count: int


class LabKit(ApiModel):
    """A kit as the lab sees it, with no identity."""

    code: str
    status: KitStatus | None
    collected_on: date | None
    sent_on: date | None
    received_on: date | None
    failure_reason: str | None
    is_linked: bool
    answers: Answers | None


class KitStatusUpdate(ApiModel):
    status: Literal["received", "analysing", "failed"]
    received_on: date | None = None
    failure_reason: LabParagraph | None = None

    @field_validator("received_on")
    @classmethod
    def validate_received_on(cls, received_on: date | None) -> date | None:
        if received_on is not None:
            validate_past_date(received_on)
        return received_on

    @model_validator(mode="after")
    def require_failure_reason(self) -> Self:
        if self.status == "failed" and self.failure_reason is None:
            raise ValueError("failureReason is required when status is failed")
        return self


class LabScore(ApiModel):
    key: ScoreKey
    value: StrictFloat = Field(ge=0)
    band: Band | None = Field(
        default=None,
        description="Required for microbiome_age, where it applies while the user's age is "
        "unknown. Ignored for the other scores.",
    )

    @field_validator("value")
    @classmethod
    def validate_maximum(cls, value: float, info: ValidationInfo) -> float:
        maximum = MAX_AGE if info.data.get("key") == ScoreKey.MICROBIOME_AGE else MAX_POINTS
        if value > maximum:
            raise ValueError(f"must be at most {maximum}")
        return value

    @model_validator(mode="after")
    def require_age_band(self) -> Self:
        if self.key == ScoreKey.MICROBIOME_AGE and self.band is None:
            raise ValueError("band is required when key is microbiome_age")
        return self


class LabFoodScore(ApiModel):
    food_id: ShortText
    name: LabText
    category: ShortText
    score: StrictFloat = Field(ge=0, le=10)
    aliases: FailFastList[LabText] = Field(default_factory=list, max_length=100)


class LabSupplement(ApiModel):
    type: SupplementType
    name: LabText
    reason: LabParagraph


class LabReport(ApiModel):
    kit_code: KitCode
    issued_at: AwareDatetime
    model_version: ShortText
    scores: FailFastList[LabScore]
    similar_profiles: list[SimilarProfile] = Field(max_length=100)
    food_scores: list[LabFoodScore] = Field(max_length=MAX_FOOD_SCORES)
    supplements: list[LabSupplement] = Field(max_length=100)

    @field_validator("issued_at")
    @classmethod
    def validate_issued_at(cls, issued_at: datetime) -> datetime:
        validate_past_date(issued_at.date())
        return issued_at

    @field_validator("scores")
    @classmethod
    def require_each_score_once(cls, scores: list[LabScore]) -> list[LabScore]:
        key_counts = Counter(score.key for score in scores)
        for key in ScoreKey:
            if key_counts[key] != 1:
                raise ValueError(f"{key} must occur once, but occurs {key_counts[key]} times")
        return scores

    @field_validator("food_scores")
    @classmethod
    def require_unique_food_ids(cls, food_scores: list[LabFoodScore]) -> list[LabFoodScore]:
        for food_id, count in Counter(food.food_id for food in food_scores).items():
            if count > 1:
                raise ValueError(f"foodId {food_id!r} occurs {count} times")
        return food_scores
