"""Sample accounts, one for each state that a user can be in."""

import secrets
from datetime import UTC, datetime, timedelta
from enum import StrEnum

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.sample_journal import add_sample_journal
from dev.sample_reports import build_sample_report
from innerleaf.account.models import User
from innerleaf.auth.hashing import hash_secret
from innerleaf.diet import Allergen
from innerleaf.kits.codes import ALPHABET, compute_check_digit
from innerleaf.kits.models import Kit, KitStatus
from innerleaf.lab import service as lab
from innerleaf.lab.schemas import KitStatusUpdate
from innerleaf.questionnaires.schemas import Answers, DraftAnswers
from innerleaf.questionnaires.service import save_draft, submit_questionnaire

SAMPLE_PASSWORD = "innerleaf-sample"
UNLINKED_KIT_CODES = ["7KQ2M9XA4P", "SAMPLE001D", "SAMPLE002E", "SAMPLE003F"]
SAMPLE_ANSWERS = Answers.model_validate(
    {
        "age": 34,
        "sex": "female",
        "heightCm": 168,
        "weightKg": 64.5,
        "dietType": "omnivore",
        "recentAntibiotics": "no",
        "symptoms": ["bloating", "constipation"],
        "sleepHours": 7,
        "allergies": [],
    }
)


class SampleState(StrEnum):
    NEW = "new"
    HALF_DONE = "half-done"
    READY_TO_SEND = "ready-to-send"
    IN_TRANSIT = "in-transit"
    OVERDUE = "overdue"
    FAILED = "failed"
    ONE_REPORT = "one-report"
    THREE_REPORTS = "three-reports"


def generate_kit_code() -> str:
    payload = "".join(secrets.choice(ALPHABET) for _ in range(9))
    return payload + compute_check_digit(payload)


def get_sample_email(state: SampleState) -> str:
    return f"{state}@example.org"


async def add_linked_kit(session: AsyncSession, user: User, days_ago: int) -> Kit:
    """Write the row directly, because the API accepts no sample older than 14 days."""
    linked_at = datetime.now(UTC) - timedelta(days=days_ago)
    kit = Kit(
        code=generate_kit_code(),
        user_id=user.id,
        status=KitStatus.LINKED,
        linked_at=linked_at,
        collected_on=linked_at.astimezone().date(),
    )
    session.add(kit)
    await session.flush()
    return kit


async def add_sent_kit(
    session: AsyncSession, user: User, days_ago: int, answers: Answers = SAMPLE_ANSWERS
) -> Kit:
    kit = await add_linked_kit(session, user, days_ago)
    await submit_questionnaire(session, user.id, kit.code, answers)
    kit.status, kit.sent_on, kit.sample_owner_id = KitStatus.SENT, kit.collected_on, user.id
    await session.flush()
    return kit


async def add_report(
    session: AsyncSession, user: User, report_index: int, answers: Answers = SAMPLE_ANSWERS
) -> None:
    days_ago = 5 + 182 * report_index
    issued_at = datetime.now(UTC) - timedelta(days=days_ago)
    kit = await add_sent_kit(session, user, days_ago + 26, answers)
    received_on = issued_at.date() - timedelta(days=23)
    await lab.update_kit_status(
        session, kit.code, KitStatusUpdate(status="received", received_on=received_on)
    )
    report = build_sample_report(kit.code, issued_at, report_index)
    await lab.publish_report(session, f"report-{kit.code}", report)


async def create_sample_account(session: AsyncSession, state: SampleState, email: str) -> User:
    user = User(
        email=email,
        display_name=None if state == SampleState.NEW else "Maya",
        password_hash=await hash_secret(SAMPLE_PASSWORD),
        advisory_ack_at=datetime.now(UTC),
    )
    session.add(user)
    await session.flush()
    match state:
        case SampleState.HALF_DONE:
            kit = await add_linked_kit(session, user, days_ago=1)
            draft = SAMPLE_ANSWERS.model_dump(include={"age", "sex", "height_cm", "weight_kg"})
            await save_draft(session, user.id, kit.code, DraftAnswers.model_validate(draft))
        case SampleState.READY_TO_SEND:
            kit = await add_linked_kit(session, user, days_ago=1)
            await submit_questionnaire(session, user.id, kit.code, SAMPLE_ANSWERS)
        case SampleState.IN_TRANSIT:
            await add_sent_kit(session, user, days_ago=2)
        case SampleState.OVERDUE:
            await add_sent_kit(session, user, days_ago=29)
        case SampleState.FAILED:
            kit = await add_sent_kit(session, user, days_ago=12)
            reason = "The sample held too little DNA to analyse."
            received_on = datetime.now(UTC).date() - timedelta(days=9)
            update = KitStatusUpdate(
                status="failed", received_on=received_on, failure_reason=reason
            )
            await lab.update_kit_status(session, kit.code, update)
        case SampleState.ONE_REPORT:
            await add_report(session, user, report_index=0)
        case SampleState.THREE_REPORTS:
            answers = SAMPLE_ANSWERS.model_copy(
                update={"allergies": [Allergen.MILK, Allergen.SESAME], "excluded_foods": ["kiwi"]}
            )
            for report_index in (2, 1, 0):
                await add_report(session, user, report_index, answers)
            add_sample_journal(session, user.id)
    return user


async def load_sample_data(session: AsyncSession) -> None:
    """Create whichever sample kits and accounts are missing."""
    await lab.register_kits(session, UNLINKED_KIT_CODES)
    for state in SampleState:
        email = get_sample_email(state)
        if await session.scalar(select(User.id).where(User.email == email)) is None:
            await create_sample_account(session, state, email)
