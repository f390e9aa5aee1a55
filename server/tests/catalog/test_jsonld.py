import json

import pytest

from innerleaf.catalog.errors import CatalogError
from innerleaf.catalog.jsonld.documents import read_records
from innerleaf.catalog.jsonld.recipes import build_draft
from innerleaf.catalog.reference import get_reference
from tests.catalog.builders import build_node

SOUP, STEW = build_node("Soup"), build_node("Stew")


def read_draft(**properties):
    return build_draft(build_node(**properties), get_reference())


@pytest.mark.parametrize(
    ("file_name", "text", "expected_names"),
    [
        ("object.json", json.dumps(SOUP, indent=2), ["Soup"]),
        ("array.json", json.dumps([SOUP, STEW]), ["Soup", "Stew"]),
        ("graph.jsonld", json.dumps({"@graph": [{"@type": "WebSite"}, SOUP]}), ["Soup"]),
        ("page.json", json.dumps({"@type": "WebPage", "mainEntity": SOUP}), ["Soup"]),
        ("types.json", json.dumps(SOUP | {"@type": ["Article", "schema:Recipe"]}), ["Soup"]),
        ("case.json", json.dumps(SOUP | {"@type": "recipe "}), ["Soup"]),
        ("array.jsonl", json.dumps([SOUP, STEW], indent=2), ["Soup", "Stew"]),
        ("bom.json", "\ufeff" + json.dumps(SOUP), ["Soup"]),
        ("lines.jsonl", f"{json.dumps(SOUP)}\r\n\r\n{json.dumps(STEW)}\r\n", ["Soup", "Stew"]),
        ("lines.json", f"{json.dumps(SOUP)}\n{json.dumps(STEW)}\n", ["Soup", "Stew"]),
    ],
)
def test_finds_the_recipes_of_each_document_form(tmp_path, file_name, text, expected_names):
    (tmp_path / file_name).write_bytes(text.encode())

    records = read_records(tmp_path / file_name)

    assert [record.node["name"] for record in records] == expected_names


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [(b"[]", "holds no schema.org Recipe"), (b"[{", "invalid JSON"), (b"\xff", "not UTF-8")],
)
def test_rejects_an_unreadable_file(tmp_path, content, expected_message):
    (tmp_path / "recipes.json").write_bytes(content)

    with pytest.raises(CatalogError, match=expected_message):
        read_records(tmp_path / "recipes.json")


def test_resolves_an_author_linked_within_the_graph(tmp_path):
    graph = [{"@id": "#ada", "name": "Ada"}, build_node(author={"@id": "#ada"})]
    (tmp_path / "graph.json").write_text(json.dumps({"@graph": graph}))

    [record] = read_records(tmp_path / "graph.json")

    assert build_draft(record.node, get_reference()).credit.author == "Ada"


@pytest.mark.parametrize(
    ("instructions", "expected_steps"),
    [
        ("1. Chop.\n2. Boil.", ["Chop.", "Boil."]),
        ("<p>Chop &amp; <b>rinse</b>.</p><p>Boil.</p>", ["Chop & rinse.", "Boil."]),
        ([{"@type": "HowToStep", "name": "Chopping", "text": "Chop."}], ["Chop."]),
        (
            [
                {"@type": "HowToSection", "name": "Garnish", "itemListElement": []},
                {"@type": "HowToSection", "name": "Stock"},
                {
                    "@type": "HowToSection",
                    "name": "Soup",
                    "itemListElement": [{"@type": "HowToStep", "text": "Chop."}, "Boil."],
                },
            ],
            ["Soup: Chop.", "Boil."],
        ),
        (None, []),
    ],
)
def test_flattens_instructions(instructions, expected_steps):
    assert read_draft(recipeInstructions=instructions).steps == expected_steps


def test_heading_groups_the_ingredients_below_it():
    draft = read_draft(recipeIngredient=["For the base", "2 eggs", "Sauce:", "1 cup milk"])

    assert [(item.group, item.name) for item in draft.ingredients] == [
        ("For the base", "eggs"),
        ("Sauce", "milk"),
    ]


@pytest.mark.parametrize(
    "text", ["For the garnish: peanuts", "For serving, peanuts", "2 tbsp oil, or ground peanuts"]
)
def test_name_keeps_every_food_of_the_line(text):
    draft = read_draft(recipeIngredient=[text, "1 egg"])

    assert "peanuts" in draft.ingredients[0].name


def test_reads_an_ingredient_given_as_a_property_value():
    value = {"@type": "PropertyValue", "value": 2, "unitText": "cups", "name": "milk"}

    [ingredient] = read_draft(recipeIngredient=[value]).ingredients

    assert (ingredient.amount, ingredient.unit, ingredient.name) == (2, "cup", "milk")


@pytest.mark.parametrize(
    ("properties", "expected_minutes"),
    [
        ({"totalTime": "PT1H30M"}, 90),
        ({"totalTime": "P1DT2H"}, 1560),
        ({"prepTime": "PT10M", "cookTime": "PT25M"}, 35),
        ({"totalTime": "PT0M"}, None),
        ({"totalTime": "a while"}, None),
    ],
)
def test_reads_the_total_time(properties, expected_minutes):
    assert read_draft(**properties).total_minutes == expected_minutes


@pytest.mark.parametrize(
    ("recipe_yield", "expected_servings"),
    [(4, 4), ("Serves 6-8", 6), (["2", "2 bowls"], 2), ("Varies", None)],
)
def test_reads_the_servings(recipe_yield, expected_servings):
    assert read_draft(recipeYield=recipe_yield).servings == expected_servings


def test_composes_decomposed_accents():
    assert read_draft(name="Cre\u0300me").title == "Crème"


def test_splits_and_capitalises_cuisines():
    assert read_draft(recipeCuisine="thai, Tex-Mex").cuisine == ["Thai", "Tex-Mex"]


def test_infers_the_course_from_the_category():
    assert read_draft(recipeCategory="Desserts").course == "dessert"


def test_ignores_a_url_that_is_not_http():
    assert read_draft(author="Ada", url="javascript:alert(1)").credit.url is None


@pytest.mark.parametrize(
    ("properties", "expected_message"),
    [
        ({"name": " "}, "name: String should have at least 1 character"),
        ({"name": "Soup\x00"}, "name: String should match pattern"),
        ({"name": "Soup\ud800"}, "name: Input should be a valid string"),
        ({"recipeIngredient": []}, "recipeIngredient: List should have at least 1 item"),
        ({"recipeIngredient": ["1 egg"] * 201}, "recipeIngredient: List should have at most 200"),
        ({"recipeIngredient": ["1 egg", {"food": "peanuts"}]}, "neither text nor a named node"),
    ],
)
def test_rejects_an_invalid_recipe(properties, expected_message):
    with pytest.raises(CatalogError, match=expected_message):
        read_draft(**properties)
