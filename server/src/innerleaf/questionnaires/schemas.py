from datetime import datetime
from enum import StrEnum
from typing import Annotated

from pydantic import AfterValidator, Field

from innerleaf.account.schemas import (
    MAX_AGE,
    MIN_AGE,
    Allergies,
    ExcludedFoods,
    deduplicate_names,
)
from innerleaf.diet import DietType
from innerleaf.schemas import ApiModel, FailFastList


class Sex(StrEnum):
    FEMALE = "female"
    MALE = "male"
    OTHER = "other"


class AntibioticUse(StrEnum):
    YES = "yes"
    NO = "no"
    UNKNOWN = "unknown"


class Symptom(StrEnum):
    BLOATING = "bloating"
    GAS = "gas"
    ABDOMINAL_PAIN = "abdominal_pain"
    CONSTIPATION = "constipation"
    DIARRHOEA = "diarrhoea"
    HEARTBURN = "heartburn"
    NAUSEA = "nausea"


Age = Annotated[int, Field(ge=MIN_AGE, le=MAX_AGE)]
HeightCm = Annotated[float, Field(ge=100, le=230)]
WeightKg = Annotated[float, Field(ge=30, le=300)]
SleepHours = Annotated[float, Field(ge=0, le=24)]
Symptoms = Annotated[FailFastList[Symptom], AfterValidator(deduplicate_names)]


class DraftAnswers(ApiModel):
    age: Age | None = None
    sex: Sex | None = None
    height_cm: HeightCm | None = None
    weight_kg: WeightKg | None = None
    diet_type: DietType | None = None
    recent_antibiotics: AntibioticUse | None = None
    symptoms: Symptoms | None = None
    sleep_hours: SleepHours | None = None
    allergies: Allergies | None = None
    excluded_foods: ExcludedFoods | None = None


class Answers(ApiModel):
    age: Age
    sex: Sex
    height_cm: HeightCm
    weight_kg: WeightKg
    diet_type: DietType
    recent_antibiotics: AntibioticUse
    symptoms: Symptoms
    sleep_hours: SleepHours
    allergies: Allergies
    excluded_foods: ExcludedFoods = Field(default_factory=list)


class DraftRequest(ApiModel):
    answers: DraftAnswers


class SubmitRequest(ApiModel):
    answers: Answers


class KitQuestionnaire(ApiModel):
    kit_code: str
    answers: DraftAnswers
    submitted: bool
    submitted_at: datetime | None
    updated_at: datetime | None = Field(
        description="Null until a draft is saved; `answers` then holds the previous kit's answers."
    )
