from datetime import UTC, datetime
from typing import Annotated, Any
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field

from innerleaf.diet import Allergen, DietType
from innerleaf.schemas import ApiModel, FailFastList, ShortText

MIN_AGE = 1
MAX_AGE = 120
MAX_EXCLUDED_FOODS = 100


def validate_birth_year(birth_year: int) -> int:
    current_year = datetime.now(UTC).year
    earliest_year, latest_year = current_year - MAX_AGE, current_year - MIN_AGE
    if not earliest_year <= birth_year <= latest_year:
        raise ValueError(f"birthYear must be between {earliest_year} and {latest_year}")
    return birth_year


def deduplicate_names(names: list[str]) -> list[str]:
    return list({name.casefold(): name for name in names}.values())


def clamp_to_present(timestamp: datetime) -> datetime:
    """Replace a timestamp that only a wrong device clock explains with the server's time."""
    now = datetime.now(UTC)
    return timestamp if datetime.fromtimestamp(0, UTC) <= timestamp <= now else now


Allergies = Annotated[FailFastList[Allergen], AfterValidator(deduplicate_names)]
ExcludedFoods = Annotated[
    list[ShortText], Field(max_length=MAX_EXCLUDED_FOODS), AfterValidator(deduplicate_names)
]
DeviceTimestamp = Annotated[AwareDatetime, AfterValidator(clamp_to_present)]


class Profile(ApiModel):
    id: UUID
    auth_subject: UUID
    email: str
    display_name: str | None
    birth_year: int | None
    diet_type: DietType | None
    allergies: list[Allergen]
    excluded_foods: list[str]
    advisory_ack_at: datetime | None
    push_token: str | None
    notify_results: bool
    has_password: bool
    created_at: datetime


class ProfileUpdate(ApiModel):
    """An omitted field keeps its value."""

    display_name: ShortText | None = None
    birth_year: Annotated[int, AfterValidator(validate_birth_year)] | None = None
    diet_type: DietType | None = None
    allergies: Allergies = Field(default_factory=list)
    excluded_foods: ExcludedFoods = Field(default_factory=list)
    notify_results: bool = Field(default_factory=lambda: True)
    advisory_ack_at: DeviceTimestamp | None = None


class AccountExport(ApiModel):
    exported_at: datetime
    profile: Profile
    records: dict[str, list[dict[str, Any]]] = Field(
        description="The user's rows, keyed by table name."
    )
