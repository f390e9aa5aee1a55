from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from innerleaf.account.schemas import MAX_EXCLUDED_FOODS, deduplicate_names
from innerleaf.account.service import get_user
from innerleaf.errors import ApiError, ErrorCode, InvalidFieldError
from innerleaf.kits.models import KitStatus
from innerleaf.kits.service import get_linked_kit, lock_own_kit
from innerleaf.questionnaires.models import Questionnaire
from innerleaf.questionnaires.schemas import Answers, DraftAnswers, KitQuestionnaire


class QuestionnaireLockedError(ApiError):
    status_code = 409
    error_code = ErrorCode.QUESTIONNAIRE_LOCKED

    def __init__(self) -> None:
        super().__init__("The questionnaire is submitted and its answers cannot be changed.")


def serialize_questionnaire(questionnaire: Questionnaire) -> KitQuestionnaire:
    return KitQuestionnaire(
        kit_code=questionnaire.kit_code,
        answers=DraftAnswers.model_validate(questionnaire.answers),
        submitted=questionnaire.submitted_at is not None,
        submitted_at=questionnaire.submitted_at,
        updated_at=questionnaire.updated_at,
    )


async def build_initial_answers(session: AsyncSession, user_id: UUID) -> dict[str, Any]:
    """Return the last submitted answers, or none for a first kit.

    Diet and allergies come from the profile, because submitting older ones would undo the user's
    edits in Settings.
    """
    previous_answers = await session.scalar(
        select(Questionnaire.answers)
        .where(Questionnaire.user_id == user_id, Questionnaire.submitted_at.is_not(None))
        .order_by(Questionnaire.submitted_at.desc())
        .limit(1)
    )
    if previous_answers is None:
        return {}
    user = await get_user(session, user_id)
    return {
        **previous_answers,
        "dietType": user.diet_type,
        "allergies": user.allergies,
        "excludedFoods": user.excluded_foods,
    }


async def get_questionnaire(session: AsyncSession, user_id: UUID, code: str) -> KitQuestionnaire:
    await get_linked_kit(session, user_id, code)
    questionnaire = await session.scalar(
        select(Questionnaire).filter_by(kit_code=code, user_id=user_id)
    )
    if questionnaire is None:
        answers = await build_initial_answers(session, user_id)
        questionnaire = Questionnaire(kit_code=code, answers=answers)
    return serialize_questionnaire(questionnaire)


async def store_answers(
    session: AsyncSession, user_id: UUID, code: str, answers: DraftAnswers | Answers
) -> Questionnaire:
    """Repeating the submitted answers is accepted, so that a retried request succeeds."""
    stored_answers = answers.model_dump(mode="json", exclude_none=True)
    questionnaire = await session.get(Questionnaire, code)
    if questionnaire is None:
        questionnaire = Questionnaire(kit_code=code, user_id=user_id)
        session.add(questionnaire)
    if questionnaire.submitted_at is None:
        questionnaire.answers = stored_answers
        questionnaire.updated_at = datetime.now(UTC)
    elif questionnaire.answers != stored_answers:
        raise QuestionnaireLockedError
    return questionnaire


async def save_draft(
    session: AsyncSession, user_id: UUID, code: str, answers: DraftAnswers
) -> KitQuestionnaire:
    await lock_own_kit(session, user_id, code)
    questionnaire = await store_answers(session, user_id, code, answers)
    if questionnaire.submitted_at is not None:
        raise QuestionnaireLockedError
    return serialize_questionnaire(questionnaire)


async def submit_questionnaire(
    session: AsyncSession, user_id: UUID, code: str, answers: Answers
) -> KitQuestionnaire:
    user = await get_user(session, user_id, for_update=True)
    kit = await lock_own_kit(session, user_id, code)
    questionnaire = await store_answers(session, user_id, code, answers)
    if questionnaire.submitted_at is None:
        questionnaire.submitted_at = questionnaire.updated_at
        kit.advance_status(KitStatus.QUESTIONNAIRE_DONE)
        user.birth_year = user.birth_year or questionnaire.submitted_at.year - answers.age
        user.diet_type = answers.diet_type
        user.allergies = deduplicate_names([*user.allergies, *answers.allergies])
        user.excluded_foods = deduplicate_names([*user.excluded_foods, *answers.excluded_foods])
        if len(user.excluded_foods) > MAX_EXCLUDED_FOODS:
            raise InvalidFieldError(
                "answers.excludedFoods", f"the profile holds at most {MAX_EXCLUDED_FOODS} foods"
            )
    return serialize_questionnaire(questionnaire)
