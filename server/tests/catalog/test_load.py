import pytest

from tests.catalog.builders import build_node, build_recipe, run_catalog_command


def test_second_load_changes_nothing(load_recipes, get_index):
    load_recipes(build_recipe())
    expected_index = get_index()

    result = load_recipes(build_recipe())

    assert "0 added, 0 updated, 1 unchanged, 0 archived" in result.stdout
    assert get_index() == expected_index


def test_id_survives_a_recipe_added_before_it(load_recipes, get_ids_by_title, recipe_id):
    load_recipes(build_recipe("Sambar"), build_recipe("Red lentil dal"))

    assert get_ids_by_title()["Red lentil dal"] == recipe_id


def test_id_survives_a_rewritten_method(load_recipes, get_detail, recipe_id):
    steps = ["Rinse.", "Boil.", "Season."]

    load_recipes(build_recipe(steps=steps))

    assert get_detail(recipe_id)["steps"] == steps


def test_id_survives_a_new_title_with_an_edited_step(load_recipes, get_ids_by_title, recipe_id):
    recipe = build_recipe() | {"title": "Masoor tadka"}
    recipe["steps"][0] = "Rinse the lentils."

    load_recipes(recipe)

    assert get_ids_by_title() == {"Masoor tadka": recipe_id}


def test_other_dish_with_the_same_ingredients_gets_its_own_id(
    load_recipes, get_ids_by_title, recipe_id
):
    load_recipes(build_recipe("Lentil soup"))

    assert get_ids_by_title()["Lentil soup"] != recipe_id


def test_removed_recipe_moves_to_the_archived_list(load_recipes, get_index, recipe_id):
    load_recipes(build_recipe("Sambar"))

    index = get_index()
    assert [recipe["title"] for recipe in index["recipes"]] == ["Sambar"]
    assert [recipe["id"] for recipe in index["archivedRecipes"]] == [recipe_id]


def test_restored_recipe_gets_its_id_back(load_recipes, get_ids_by_title, recipe_id):
    load_recipes(build_recipe("Sambar"))

    load_recipes(build_recipe("Red lentil dal"))

    assert get_ids_by_title() == {"Red lentil dal": recipe_id}


def test_load_keeps_imported_recipes(load_recipes, import_nodes, get_ids_by_title):
    import_nodes(build_node("Barley soup"))

    load_recipes(build_recipe("Sambar"))

    assert get_ids_by_title().keys() == {"Barley soup", "Sambar"}


@pytest.mark.parametrize(
    ("overrides", "expected_cause"),
    [
        ({"course": "elevenses"}, "course: Input should be"),
        ({"steps": ["Cook."]}, "steps: List should have at least 3 items"),
        ({"serves": 4}, "serves: Extra inputs are not permitted"),
        ({"ingredients": ["1 g moon dust"] * 4}, "'moon dust' in '1 g moon dust' is not in"),
    ],
)
def test_error_names_the_file_recipe_and_cause(load_recipes, overrides, expected_cause):
    result = load_recipes(build_recipe("Sambar"), build_recipe("Rasam", **overrides))

    assert result.exit_code == 1
    assert f"sample.toml: recipe 2 'Rasam': {expected_cause}" in result.stderr


def test_rejects_titles_that_differ_only_in_case(load_recipes):
    result = load_recipes(build_recipe("Sambar"), build_recipe("SAMBAR"))

    assert "the title is already used in sample.toml" in result.stderr


def test_invalid_file_changes_nothing(load_recipes, get_ids_by_title, recipe_id):
    load_recipes(build_recipe("Sambar"), build_recipe("Rasam", servings=0))

    assert get_ids_by_title() == {"Red lentil dal": recipe_id}


def test_syntax_error_names_the_file_and_line(settings, tmp_path):
    (tmp_path / "broken.toml").write_text("[[recipe]]\ntitle = Sambar\n")

    result = run_catalog_command(settings, "load", "--directory", tmp_path)

    assert result.stderr.startswith("broken.toml: Invalid value (at line 2")


def test_empty_directory_archives_nothing(settings, tmp_path_factory, get_ids_by_title, recipe_id):
    result = run_catalog_command(settings, "load", "--directory", tmp_path_factory.mktemp("empty"))

    assert result.exit_code == 1
    assert get_ids_by_title() == {"Red lentil dal": recipe_id}
