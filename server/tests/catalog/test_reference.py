from graphlib import TopologicalSorter

import pytest

from innerleaf.catalog.errors import CatalogError
from innerleaf.catalog.illustrations import CATEGORY_EMOJI, get_illustration_stem
from innerleaf.catalog.reference import IngredientReference, ReferenceEntry, get_reference
from innerleaf.diet import DietType

ENTRIES = get_reference().entries


def build_entry(name, **overrides):
    return ReferenceEntry(name=name, category="Vegetables", diet="vegan", **overrides)


def list_names(predicate):
    return [entry.name for entry in ENTRIES if predicate(entry)]


@pytest.mark.parametrize(
    ("name", "expected_allergens"),
    [
        ("semolina", {"wheat", "gluten"}),
        ("tahini", {"sesame"}),
        ("buttermilk", {"milk"}),
        ("soy sauce", {"soy", "wheat", "gluten"}),
        ("Worcestershire sauce", {"fish", "gluten"}),
        ("vegetable stock", {"celery"}),
        ("baba ganoush", {"sesame"}),
        ("garlic bread", {"milk", "wheat", "gluten"}),
        ("seeded buns", {"sesame", "wheat", "gluten"}),
        ("non-dairy creamer", {"milk", "soy"}),
        ("cashew cream", {"tree_nuts"}),
        ("oats", {"gluten"}),
        ("nutmeg", set()),
        ("coconut", set()),
        ("buckwheat", set()),
    ],
)
def test_ingredient_has_its_allergens(name, expected_allergens):
    assert set(get_reference().find_entry(name).allergens) == expected_allergens


@pytest.mark.parametrize(
    ("alias", "expected_name"),
    [("Eggplant", "aubergine"), ("scallions", "spring onion"), ("JALAPENOS", "jalapeño")],
)
def test_finds_an_entry_by_alias(alias, expected_name):
    assert get_reference().find_entry(alias).name == expected_name


def test_wheat_always_comes_with_gluten():
    assert list_names(lambda entry: {"wheat", "gluten"} & {*entry.allergens} == {"wheat"}) == []


@pytest.mark.parametrize(
    ("diet", "excluded_allergens"),
    [
        (DietType.VEGAN, {"milk", "eggs"}),
        (DietType.VEGETARIAN, {"fish", "crustaceans", "molluscs"}),
    ],
)
def test_diet_agrees_with_allergens(diet, excluded_allergens):
    def is_contradictory(entry):
        return diet in entry.suitable_diets and excluded_allergens & {*entry.allergens}

    assert list_names(is_contradictory) == []


def test_no_entry_suits_a_diet_that_its_base_food_does_not():
    def is_contradictory(entry):
        base_entries = map(get_reference().find_entry, entry.base_foods)
        return any(entry.diet not in base.suitable_diets for base in base_entries)

    assert list_names(is_contradictory) == []


def test_base_foods_form_no_cycle():
    sorter = TopologicalSorter({entry.name: entry.base_foods for entry in ENTRIES})

    assert len(list(sorter.static_order())) == len(ENTRIES)


def test_every_illustration_has_a_file(settings):
    emoji = {entry.illustration for entry in ENTRIES if entry.illustration}
    expected_stems = set(map(get_illustration_stem, emoji | {*CATEGORY_EMOJI.values()}))

    assert expected_stems - {path.stem for path in settings.illustration_dir.iterdir()} == set()


def test_rejects_a_name_that_two_entries_share():
    entries = [build_entry("swede"), build_entry("turnip", aliases=["Swede"])]

    with pytest.raises(CatalogError, match="'swede' names both 'swede' and 'turnip'"):
        IngredientReference(entries)


def test_rejects_a_link_to_an_unknown_entry():
    with pytest.raises(CatalogError, match="'swede' links to unknown"):
        IngredientReference([build_entry("swede", substitutes=["turnip"])])


def test_route_serves_an_entry_with_every_diet_that_it_suits(client, user):
    ingredients = client.get("/v1/ingredients", headers=user.headers).json()

    ghee = next(ingredient for ingredient in ingredients if ingredient["name"] == "ghee")
    assert ghee == {
        "name": "ghee",
        "aliases": ["clarified butter"],
        "category": "Oils and fats",
        "allergens": ["milk"],
        "diets": ["omnivore", "pescatarian", "vegetarian"],
        "baseFoods": ["butter"],
        "plantSpecies": None,
        "illustration": "1f9c8",
        "substitutes": ["rapeseed oil", "coconut oil"],
    }


def test_route_gives_the_category_illustration_to_an_entry_without_one(client, user):
    ingredients = client.get("/v1/ingredients", headers=user.headers).json()

    mushroom = next(ingredient for ingredient in ingredients if ingredient["name"] == "mushroom")
    assert mushroom["illustration"] == get_illustration_stem("🥦")
