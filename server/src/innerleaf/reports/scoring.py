"""Derives score bands and food groups from values."""

from enum import StrEnum


class ScoreKey(StrEnum):
    MICROBIOME_AGE = "microbiome_age"
    MICROBIOME_DIVERSITY = "microbiome_diversity"
    METABOLIC_SCORE = "metabolic_score"
    CARBOHYDRATE_METABOLISM = "carbohydrate_metabolism"
    PROTEIN_METABOLISM = "protein_metabolism"
    FAT_METABOLISM = "fat_metabolism"
    VITAMIN_SYNTHESIS = "vitamin_synthesis"
    LACTOSE_SENSITIVITY = "lactose_sensitivity"
    GLUTEN_SENSITIVITY = "gluten_sensitivity"
    SUGAR_INDEX = "sugar_index"
    PROCESSED_FOOD_INDEX = "processed_food_index"
    BOWEL_MOTILITY = "bowel_motility"
    ANTIBIOTIC_DAMAGE = "antibiotic_damage"
    AUTOIMMUNITY_INDEX = "autoimmunity_index"
    SLEEP_QUALITY = "sleep_quality"


class ScoreUnit(StrEnum):
    POINTS = "points"
    YEARS = "years"


class Band(StrEnum):
    LOW = "low"
    MODERATE = "moderate"
    GOOD = "good"


class FoodGroup(StrEnum):
    EAT = "eat"
    MODERATE = "moderate"
    AVOID = "avoid"


INVERTED_KEYS = {
    ScoreKey.SUGAR_INDEX,
    ScoreKey.PROCESSED_FOOD_INDEX,
    ScoreKey.ANTIBIOTIC_DAMAGE,
    ScoreKey.AUTOIMMUNITY_INDEX,
}


def get_unit(key: ScoreKey) -> ScoreUnit:
    return ScoreUnit.YEARS if key == ScoreKey.MICROBIOME_AGE else ScoreUnit.POINTS


def derive_points_band(key: ScoreKey, value: float) -> Band:
    is_inverted = key in INVERTED_KEYS
    if value < 40:
        return Band.GOOD if is_inverted else Band.LOW
    if value < 70:
        return Band.MODERATE
    return Band.LOW if is_inverted else Band.GOOD


def derive_age_band(microbiome_age: float, actual_age: int) -> Band:
    difference_years = abs(microbiome_age - actual_age)
    if difference_years <= 3:
        return Band.GOOD
    return Band.MODERATE if difference_years <= 8 else Band.LOW


def derive_food_group(score: float) -> FoodGroup:
    if score < 4:
        return FoodGroup.AVOID
    return FoodGroup.MODERATE if score < 7 else FoodGroup.EAT
