import json

import pytest
from PIL import Image

from tests.catalog.builders import build_node, run_catalog_command


def test_detail_carries_the_credit(import_nodes, get_ids_by_title, get_detail):
    import_nodes(
        build_node(author={"name": "Ada"}, url="https://example.org/soup", license="CC BY 4.0")
    )

    assert get_detail(get_ids_by_title()["Barley soup"])["credit"] == {
        "author": "Ada",
        "url": "https://example.org/soup",
        "licence": "CC BY 4.0",
    }


def test_index_carries_all_text_after_the_unit(import_nodes, get_index):
    import_nodes(build_node(recipeIngredient=["2 tbsp butter, or peanut oil"]))

    assert get_index()["ingredientNames"] == ["butter, or peanut oil"]


def test_second_import_changes_nothing(import_nodes):
    import_nodes(build_node())

    result = import_nodes(build_node())

    assert "0 added, 0 updated, 1 unchanged" in result.stdout


def test_retitled_recipe_with_the_same_url_keeps_its_id(import_nodes, get_ids_by_title):
    import_nodes(build_node("Soup", url="https://example.org/soup"))
    expected_id = get_ids_by_title()["Soup"]

    import_nodes(build_node("Broth", url="https://example.org/soup"))

    assert get_ids_by_title() == {"Broth": expected_id}


def test_recipes_with_the_same_relative_id_stay_distinct(import_nodes, get_ids_by_title):
    import_nodes(build_node("Soup") | {"@id": "#recipe"}, build_node("Stew") | {"@id": "#recipe"})

    assert get_ids_by_title().keys() == {"Soup", "Stew"}


def test_reports_each_rejected_record_and_imports_the_rest(client, settings, tmp_path):
    lines = [
        json.dumps(build_node("Soup")),
        "{not json",
        json.dumps(build_node("Stew", recipeIngredient=[])),
        json.dumps({"@type": "Person"}),
        json.dumps(build_node("Soup")),
    ]
    (tmp_path / "recipes.jsonl").write_text("\n".join(lines))

    result = run_catalog_command(settings, "import", tmp_path / "recipes.jsonl")

    assert "Imported 1 of 5 records" in result.stdout
    assert "Rejected line 2: invalid JSON" in result.stderr
    assert "Rejected line 3 'Stew': recipeIngredient" in result.stderr
    assert 'Rejected line 4: no node has "@type": "Recipe"' in result.stderr
    assert "Rejected line 5 'Soup': duplicate of line 1" in result.stderr


def test_fails_when_every_record_is_rejected(import_nodes):
    assert import_nodes(build_node(recipeIngredient=[])).exit_code == 1


def test_serves_a_local_photo(client, import_nodes, get_index, tmp_path):
    Image.new("RGB", (40, 30)).save(tmp_path / "soup photo.png")

    import_nodes(build_node(image={"@type": "ImageObject", "url": "soup%20photo.png"}))

    image_url = get_index()["recipes"][0]["imageUrl"]
    assert image_url.startswith("/v1/media/photos/")
    assert client.get(image_url).status_code == 200


@pytest.mark.parametrize(
    ("image_url", "expected_cause"),
    [
        ("https://example.org/soup.jpg", "Only a relative path"),
        ("../soup.jpg", "leaves the directory"),
        ("missing.jpg", "cannot be read"),
        ("recipes.jsonl", "not a complete JPEG, PNG or WebP"),
    ],
)
def test_imports_the_recipe_without_an_unusable_photo(import_nodes, image_url, expected_cause):
    result = import_nodes(build_node(image=image_url))

    assert "1 added" in result.stdout
    assert expected_cause in result.stderr
