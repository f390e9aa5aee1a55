from datetime import timedelta

import pytest

from tests.catalog.builders import build_recipe, format_recipe_file, run_catalog_command
from tests.record_sync import RecordClient, build_change, get_date


@pytest.fixture
def meal_plan(client, user):
    return RecordClient(client, user, "/v1/meal-plan")


@pytest.fixture
def meal(client, settings, tmp_path, execute_sql):
    (tmp_path / "sample.toml").write_text(format_recipe_file([build_recipe()]))
    run_catalog_command(settings, "load", "--directory", tmp_path)
    [(recipe_id,)] = execute_sql("SELECT id FROM recipes")
    return {
        "date": get_date(),
        "mealType": "dinner",
        "recipeId": recipe_id,
        "servings": 2,
        "cooked": False,
    }


def test_each_meal_type_of_a_day_is_its_own_record(meal_plan, meal):
    lunch = meal | {"mealType": "lunch"}

    meal_plan.save_records(meal, lunch)

    assert meal_plan.list_records() == [meal, lunch]


def test_later_edit_of_meal_wins(meal_plan, meal):
    meal_plan.save_records(meal | {"cooked": True})

    response = meal_plan.post_changes(build_change(meal, edit_age=timedelta(hours=1)))

    assert response.json() == [meal | {"cooked": True}]


def test_deleted_meal_is_not_listed(meal_plan, meal):
    meal_plan.save_records(meal).raise_for_status()

    assert meal_plan.post_changes(build_change(meal, deleted=True)).json() == []


def test_deletion_erases_content(meal_plan, meal, execute_sql):
    meal_plan.save_records(meal)

    meal_plan.post_changes(build_change(meal, deleted=True))

    assert execute_sql("SELECT num_nonnulls(recipe_id, servings, cooked) FROM planned_meals") == [
        (0,)
    ]


def test_archived_recipe_can_be_planned(meal_plan, meal, execute_sql):
    execute_sql("UPDATE recipes SET archived = true")

    assert meal_plan.save_records(meal).json() == [meal]


def test_unknown_recipe_is_not_found(meal_plan, meal):
    assert meal_plan.save_records(meal | {"recipeId": meal["recipeId"] + 1}).status_code == 404


@pytest.mark.parametrize("servings", [0, 13])
def test_servings_out_of_range_are_rejected(meal_plan, meal, servings):
    assert meal_plan.save_records(meal | {"servings": servings}).status_code == 422


def test_other_user_cannot_delete_meal(client, meal_plan, meal, other_user):
    other_meal_plan = RecordClient(client, other_user, "/v1/meal-plan")
    meal_plan.save_records(meal)

    other_meal_plan.post_changes(build_change(meal, deleted=True)).raise_for_status()

    assert meal_plan.list_records() == [meal]


def test_meals_are_deleted_with_account(meal_plan, meal, execute_sql):
    meal_plan.save_records(meal).raise_for_status()

    execute_sql("DELETE FROM users")

    assert execute_sql("SELECT * FROM planned_meals") == []
