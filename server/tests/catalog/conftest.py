import json

import pytest

from tests.catalog.builders import build_recipe, format_recipe_file, run_catalog_command


@pytest.fixture
def load_recipes(client, settings, tmp_path):
    """Write the recipes to sample.toml and run `innerleaf catalog load`."""

    def load(*recipes):
        (tmp_path / "sample.toml").write_text(format_recipe_file(recipes))
        return run_catalog_command(settings, "load", "--directory", tmp_path)

    return load


@pytest.fixture
def import_nodes(client, settings, tmp_path):
    """Write the nodes to recipes.jsonl and run `innerleaf catalog import`."""

    def run_import(*nodes):
        path = tmp_path / "recipes.jsonl"
        path.write_text("\n".join(map(json.dumps, nodes)))
        return run_catalog_command(settings, "import", path)

    return run_import


@pytest.fixture
def get_index(client, user):
    return lambda: client.get("/v1/recipes/index", headers=user.headers).raise_for_status().json()


@pytest.fixture
def get_ids_by_title(get_index):
    return lambda: {recipe["title"]: recipe["id"] for recipe in get_index()["recipes"]}


@pytest.fixture
def get_detail(client, user):
    return lambda recipe_id: (
        client.get(f"/v1/recipes/{recipe_id}", headers=user.headers).raise_for_status().json()
    )


@pytest.fixture
def recipe_id(load_recipes, get_ids_by_title):
    load_recipes(build_recipe("Red lentil dal"))
    return get_ids_by_title()["Red lentil dal"]
