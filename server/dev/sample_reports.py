"""Builds plausible, invented lab reports from the ingredient reference."""

import random
import tomllib
from datetime import datetime
from functools import cache
from pathlib import Path
from typing import Any

from innerleaf.catalog.reference import get_reference
from innerleaf.catalog.text import split_words
from innerleaf.lab.schemas import LabReport
from innerleaf.reports.scoring import ScoreKey

SAMPLE_FOODS_PATH = Path(__file__).with_name("sample_foods.toml")
SCORE_RANGE_BY_GROUP = {"eat": (7.0, 8.7), "moderate": (4.2, 6.9), "avoid": (1.0, 3.9)}
FIXED_FOOD_SCORES = {
    "garlic": 2.4,
    "sugar": 3.1,
    "milk": 3.4,
    "bacon": 1.8,
    "chives": 8.3,
    "onion": 6.4,
    "tomato": 7.8,
    "lemon": 7.6,
    "lentils": 9.6,
    "blueberry": 9.4,
    "broccoli": 9.1,
    "kiwi": 8.9,
    "avocado": 8.8,
    "olive oil": 8.4,
    "rapeseed oil": 6.6,
    "black pepper": 7.0,
}
LATEST_SCORES = {
    ScoreKey.MICROBIOME_AGE: 36,
    ScoreKey.MICROBIOME_DIVERSITY: 74,
    ScoreKey.METABOLIC_SCORE: 71,
    ScoreKey.CARBOHYDRATE_METABOLISM: 58,
    ScoreKey.PROTEIN_METABOLISM: 77,
    ScoreKey.FAT_METABOLISM: 63,
    ScoreKey.VITAMIN_SYNTHESIS: 82,
    ScoreKey.LACTOSE_SENSITIVITY: 31,
    ScoreKey.GLUTEN_SENSITIVITY: 72,
    ScoreKey.SUGAR_INDEX: 80,
    ScoreKey.PROCESSED_FOOD_INDEX: 47,
    ScoreKey.BOWEL_MOTILITY: 55,
    ScoreKey.ANTIBIOTIC_DAMAGE: 18,
    ScoreKey.AUTOIMMUNITY_INDEX: 26,
    ScoreKey.SLEEP_QUALITY: 66,
}
SIMILARITY_BY_CONDITION = {
    "Irritable bowel syndrome": 34,
    "Type 2 diabetes": 21,
    "Fatty liver disease": 12,
}
SUPPLEMENTS = [
    ("prebiotic", "Psyllium husk", "A soluble fibre, suggested for your Bowel Motility score."),
    ("prebiotic", "Wheat bran", "Feeds fibre-degrading bacteria, which were few in your sample."),
    ("prebiotic", "Partially hydrolysed guar gum", "A gentle fibre that feeds butyrate producers."),
    ("probiotic", "Bifidobacterium longum", "Your sample held few bifidobacteria."),
    ("probiotic", "Milk kefir cultures", "Adds lactic acid bacteria that break down lactose."),
]


@cache
def build_food_scores(report_index: int) -> list[dict[str, Any]]:
    names_by_group = tomllib.loads(SAMPLE_FOODS_PATH.read_text(encoding="utf-8"))
    entries_by_name = {entry.name: entry for entry in get_reference().entries}
    return [
        {
            "foodId": "-".join(split_words(name)),
            "name": name[0].upper() + name[1:],
            "category": entries_by_name[name].category,
            "score": compute_food_score(name, group, report_index),
            "aliases": entries_by_name[name].aliases[:3],
        }
        for group, names in names_by_group.items()
        for name in names
    ]


def compute_food_score(name: str, group: str, report_index: int) -> float:
    """An older report's score drifts from the newest, so some foods change group."""
    if name in FIXED_FOOD_SCORES:
        return FIXED_FOOD_SCORES[name]
    score = random.Random(name).uniform(*SCORE_RANGE_BY_GROUP[group])
    drift = random.Random(f"{name}:{report_index}").gauss(0, 0.5) if report_index else 0
    return round(min(max(score + drift, 0.5), 9.5), 1)


def build_score_value(key: ScoreKey, report_index: int) -> int:
    if key == ScoreKey.MICROBIOME_AGE:
        return LATEST_SCORES[key] + 3 * report_index
    change_per_report = random.Random(key).randint(-5, 16)
    return min(max(LATEST_SCORES[key] - change_per_report * report_index, 5), 95)


def build_sample_report(kit_code: str, issued_at: datetime, report_index: int = 0) -> LabReport:
    """report_index counts back from a person's newest report, which is 0."""
    return LabReport.model_validate(
        {
            "kitCode": kit_code,
            "issuedAt": issued_at,
            "modelVersion": "sample-2.1" if report_index < 2 else "sample-1.8",
            "scores": [
                {"key": key, "value": build_score_value(key, report_index), "band": "moderate"}
                for key in ScoreKey
            ],
            "similarProfiles": [
                {"condition": condition, "similarityPct": similarity + 4 * report_index}
                for condition, similarity in SIMILARITY_BY_CONDITION.items()
            ],
            "foodScores": build_food_scores(report_index),
            "supplements": [
                {"type": supplement_type, "name": name, "reason": reason}
                for supplement_type, name, reason in SUPPLEMENTS
            ],
        }
    )
