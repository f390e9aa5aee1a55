import pytest
from hypothesis import given
from hypothesis import strategies as st

from innerleaf.reports.scoring import (
    Band,
    FoodGroup,
    ScoreKey,
    derive_age_band,
    derive_food_group,
    derive_points_band,
)

INVERTED_KEYS = ["sugar_index", "processed_food_index", "antibiotic_damage", "autoimmunity_index"]
REGULAR_KEYS = [key for key in ScoreKey if key not in [*INVERTED_KEYS, "microbiome_age"]]
BANDS_ASCENDING = [Band.LOW, Band.MODERATE, Band.GOOD]
GROUPS_ASCENDING = [FoodGroup.AVOID, FoodGroup.MODERATE, FoodGroup.EAT]

points = st.floats(0, 100)
ages = st.integers(1, 120)
# Eighths are exact in binary, so an age plus or minus one of these has no rounding error.
distances = st.integers(0, 400).map(lambda eighths: eighths / 8)


def get_points_rank(key, value):
    return BANDS_ASCENDING.index(derive_points_band(ScoreKey(key), value))


@pytest.mark.parametrize(
    ("value", "expected_band"),
    [
        (0, "low"),
        (39.99, "low"),
        (40, "moderate"),
        (69.99, "moderate"),
        (70, "good"),
        (100, "good"),
    ],
)
def test_a_regular_score_is_banded_at_40_and_70(value, expected_band):
    assert {derive_points_band(key, value) for key in REGULAR_KEYS} == {expected_band}


@pytest.mark.parametrize(
    ("value", "expected_band"),
    [(0, "good"), (39, "good"), (40, "moderate"), (69, "moderate"), (70, "low"), (100, "low")],
)
def test_an_inverted_score_is_banded_the_other_way(value, expected_band):
    assert {derive_points_band(ScoreKey(key), value) for key in INVERTED_KEYS} == {expected_band}


@given(st.sampled_from(REGULAR_KEYS), points, points)
def test_a_higher_regular_score_never_has_a_worse_band(key, first, second):
    assert get_points_rank(key, min(first, second)) <= get_points_rank(key, max(first, second))


@given(st.sampled_from(REGULAR_KEYS), st.sampled_from(INVERTED_KEYS), points)
def test_an_inverted_band_mirrors_the_regular_band(regular_key, inverted_key, value):
    assert get_points_rank(inverted_key, value) == 2 - get_points_rank(regular_key, value)


@pytest.mark.parametrize(
    ("microbiome_age", "expected_band"),
    [(34, "good"), (37, "good"), (37.1, "moderate"), (42, "moderate"), (42.1, "low")],
)
def test_microbiome_age_is_banded_at_3_and_8_years(microbiome_age, expected_band):
    assert derive_age_band(microbiome_age, 34) == expected_band


@given(ages, distances)
def test_microbiome_age_is_rated_the_same_in_either_direction(age, distance):
    assert derive_age_band(age + distance, age) == derive_age_band(age - distance, age)


@given(ages, distances, distances)
def test_a_closer_microbiome_age_never_has_a_worse_band(age, first, second):
    closer_band = derive_age_band(age + min(first, second), age)
    further_band = derive_age_band(age + max(first, second), age)

    assert BANDS_ASCENDING.index(closer_band) >= BANDS_ASCENDING.index(further_band)


@pytest.mark.parametrize(
    ("score", "expected_group"),
    [(0, "avoid"), (3.99, "avoid"), (4, "moderate"), (6.96, "moderate"), (7, "eat"), (10, "eat")],
)
def test_a_food_is_grouped_at_4_and_7(score, expected_group):
    assert derive_food_group(score) == expected_group


@given(st.floats(0, 10), st.floats(0, 10))
def test_a_higher_food_score_never_has_a_worse_group(first, second):
    lower_group = derive_food_group(min(first, second))
    higher_group = derive_food_group(max(first, second))

    assert GROUPS_ASCENDING.index(lower_group) <= GROUPS_ASCENDING.index(higher_group)
