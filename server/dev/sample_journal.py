"""Twelve weeks of journal entries for a sample account, improving slowly."""

from datetime import UTC, date, datetime, timedelta
from random import Random
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from innerleaf.catalog.reference import get_reference
from innerleaf.journal.models import CheckInRecord, PlantEntryRecord
from innerleaf.journal.schemas import PlantSource, compute_name_digest
from innerleaf.questionnaires.schemas import Symptom

DAY_COUNT = 12 * 7
RANDOM_SEED = 7
CHECK_IN_PROBABILITY = 0.85
SYMPTOM_PROBABILITIES = {Symptom.BLOATING: 0.7, Symptom.GAS: 0.4, Symptom.CONSTIPATION: 0.3}
PLANT_NAMES = [
    *("apple", "banana", "blueberry", "lemon", "orange", "pear", "raspberry", "avocado"),
    *("broccoli", "carrot", "courgette", "cucumber", "leek", "lettuce", "mushroom", "onion"),
    *("peas", "potato", "spinach", "sweet potato", "tomato", "beetroot", "aubergine", "rocket"),
    *("lentils", "chickpeas", "black beans", "tofu", "oats", "brown rice", "quinoa", "bulgur"),
    *("walnut", "almond", "flaxseed", "chia seeds", "basil", "ginger", "parsley", "cinnamon"),
]


def build_check_in(random: Random, day: date, progress: float) -> CheckInRecord:
    return CheckInRecord(
        date=day,
        stool_type=min(max(round(random.gauss(2.6 + 1.4 * progress, 1)), 1), 7),
        comfort=min(max(round(random.gauss(2.5 + 1.6 * progress, 0.7)), 1), 5),
        symptoms=[
            {"symptom": symptom, "severity": random.randint(1, 3 if progress < 0.5 else 2)}
            for symptom, probability in SYMPTOM_PROBABILITIES.items()
            if random.random() < probability * (1 - 0.7 * progress)
        ],
        red_flags=[],
    )


def build_plant_entries(random: Random, day: date, progress: float) -> list[PlantEntryRecord]:
    species_by_name = {entry.name: entry.plant for entry in get_reference().entries}
    return [
        PlantEntryRecord(
            date=day,
            name_digest=compute_name_digest(name),
            source=PlantSource.PICKER,
            name=name,
            species=species_by_name[name],
        )
        for name in random.sample(PLANT_NAMES, round(2 + 5 * progress))
    ]


def add_sample_journal(session: AsyncSession, user_id: UUID) -> None:
    """Leave today empty, so that the account can try the check-in."""
    random = Random(RANDOM_SEED)
    now = datetime.now(UTC)
    records: list[CheckInRecord | PlantEntryRecord] = []
    for days_ago in range(1, DAY_COUNT):
        day = now.astimezone().date() - timedelta(days=days_ago)
        progress = 1 - days_ago / DAY_COUNT
        records += build_plant_entries(random, day, progress)
        if random.random() < CHECK_IN_PROBABILITY:
            records.append(build_check_in(random, day, progress))
    for record in records:
        record.user_id, record.edited_at = user_id, now
        record.deleted, record.fingerprints = False, []
    session.add_all(records)
