from datetime import UTC, datetime

import pytest

from dev.sample_reports import build_sample_report
from innerleaf.catalog.reference import get_reference
from innerleaf.catalog.starter_recipes import STARTER_RECIPE_DIRECTORY, read_starter_recipes
from innerleaf.reports.scoring import ScoreKey, derive_food_group

REPORT = build_sample_report("7KQ2M9XA4P", datetime(2026, 9, 12, tzinfo=UTC))
GROUPS_BY_NAME = {
    get_reference().find_entry(food.name).name: derive_food_group(food.score)
    for food in REPORT.food_scores
}


def list_groups(name):
    """Return the group of the entry, or those of its nearest scored base foods."""
    entry = get_reference().find_entry(name)
    if entry.name in GROUPS_BY_NAME:
        return [GROUPS_BY_NAME[entry.name]]
    return [group for base_food in entry.base_foods for group in list_groups(base_food)]


def is_made_from(name, base_name):
    base_foods = get_reference().find_entry(name).base_foods
    return name == base_name or any(is_made_from(base, base_name) for base in base_foods)


def test_scores_at_least_450_distinct_foods():
    assert len(GROUPS_BY_NAME) == len(REPORT.food_scores) >= 450


def test_sugar_index_is_80():
    assert {score.key: score.value for score in REPORT.scores}[ScoreKey.SUGAR_INDEX] == 80


@pytest.mark.parametrize(
    ("group", "expected_share"), [("eat", 0.45), ("moderate", 0.40), ("avoid", 0.15)]
)
def test_share_of_each_group(group, expected_share):
    share = list(GROUPS_BY_NAME.values()).count(group) / len(GROUPS_BY_NAME)

    assert share == pytest.approx(expected_share, abs=0.03)


def test_everything_made_from_garlic_is_an_avoid_food():
    names = [entry.name for entry in get_reference().entries if is_made_from(entry.name, "garlic")]

    assert [name for name in names if "avoid" not in list_groups(name)] == []


@pytest.mark.parametrize("name", ["milk", "cream", "ice cream", "ricotta", "milk powder"])
def test_food_high_in_lactose_is_an_avoid_food(name):
    assert list_groups(name) == ["avoid"]


def test_at_least_1500_starter_recipes_hold_no_avoid_food():
    recipes = read_starter_recipes(STARTER_RECIPE_DIRECTORY, get_reference())

    suitable_recipes = [
        recipe
        for recipe in recipes
        if all("avoid" not in list_groups(ingredient.name) for ingredient in recipe.ingredients)
    ]

    assert len(suitable_recipes) >= 1500
