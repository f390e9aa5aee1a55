"""Checks the bundled recipe files. Reading them fails if an ingredient name does not resolve."""

from collections import Counter

import pytest

from innerleaf.catalog.illustrations import get_illustration_stem
from innerleaf.catalog.reference import get_reference
from innerleaf.catalog.starter_recipes import STARTER_RECIPE_DIRECTORY, read_starter_recipes
from innerleaf.catalog.text import split_words
from innerleaf.media.generated_images import GeneratedImage
from tests.catalog.builders import run_catalog_command

MEAT_AND_FISH_STEMS = set(map(get_illustration_stem, "🍗🍖🥩🥓🌭🐟🦐🦀🦞🦑🐙🦪🍣🍕🥪🌯🍢"))


@pytest.fixture(scope="module")
def recipes():
    return read_starter_recipes(STARTER_RECIPE_DIRECTORY, get_reference())


def find_entries(recipe):
    return [get_reference().find_entry(ingredient.name) for ingredient in recipe.ingredients]


def suits_diet(recipe, diet):
    return all(diet in entry.suitable_diets for entry in find_entries(recipe))


def list_foods(entry):
    """Return the entry's name and those of all its direct and indirect base foods."""
    base_entries = map(get_reference().find_entry, entry.base_foods)
    return [entry.name, *(name for base in base_entries for name in list_foods(base))]


def test_has_at_least_4200_recipes(recipes):
    assert len(recipes) >= 4200


def test_titles_are_unique(recipes):
    assert len({recipe.title.casefold() for recipe in recipes}) == len(recipes)


def test_methods_are_unique(recipes):
    assert len({tuple(recipe.steps) for recipe in recipes}) == len(recipes)


def test_every_ingredient_name_is_in_the_reference(recipes):
    assert [recipe.title for recipe in recipes if None in find_entries(recipe)] == []


def test_every_ingredient_has_an_amount(recipes):
    assert [item for recipe in recipes for item in recipe.ingredients if not item.amount] == []


def test_covers_at_least_50_cuisines(recipes):
    assert len({cuisine for recipe in recipes for cuisine in recipe.cuisine}) >= 50


def test_no_cuisine_exceeds_6_percent(recipes):
    counts = Counter(cuisine for recipe in recipes for cuisine in recipe.cuisine)

    assert max(counts.values()) / len(recipes) <= 0.06


@pytest.mark.parametrize(("diet", "minimum_share"), [("vegetarian", 0.45), ("vegan", 0.25)])
def test_share_of_each_diet(recipes, diet, minimum_share):
    assert sum(suits_diet(recipe, diet) for recipe in recipes) / len(recipes) >= minimum_share


def test_30_percent_are_free_of_onion_and_garlic(recipes):
    def is_free_of_both(recipe):
        foods = {food for entry in find_entries(recipe) for food in list_foods(entry)}
        return foods.isdisjoint({"onion", "spring onion", "shallot", "garlic"})

    assert sum(map(is_free_of_both, recipes)) / len(recipes) >= 0.3


def test_has_at_least_400_breakfasts(recipes):
    assert sum(recipe.course == "breakfast" for recipe in recipes) >= 400


def test_no_preparation_names_an_allergen_that_the_recipe_lacks(recipes):
    """The index carries names only, so the app would miss such an allergen."""

    def find_unlisted_allergens(recipe):
        words = split_words(" ".join(item.preparation or "" for item in recipe.ingredients))
        named_entries = filter(None, map(get_reference().find_entry, words))
        named_allergens = {allergen for entry in named_entries for allergen in entry.allergens}
        return named_allergens.difference(*(entry.allergens for entry in find_entries(recipe)))

    assert [recipe.title for recipe in recipes if find_unlisted_allergens(recipe)] == []


def test_no_vegetarian_image_shows_meat_or_fish(recipes):
    def shows_meat_or_fish(recipe):
        image = GeneratedImage.parse_media_path(recipe.generated_image_path)
        return not MEAT_AND_FISH_STEMS.isdisjoint([image.dish, *image.ingredients])

    vegetarian_recipes = [recipe for recipe in recipes if suits_diet(recipe, "vegetarian")]

    assert [recipe.title for recipe in vegetarian_recipes if shows_meat_or_fish(recipe)] == []


def test_every_image_has_its_illustration_files(recipes, settings):
    images = [GeneratedImage.parse_media_path(recipe.generated_image_path) for recipe in recipes]
    expected_stems = {stem for image in images for stem in [image.dish, *image.ingredients]}

    assert expected_stems - {path.stem for path in settings.illustration_dir.iterdir()} == set()


def test_load_command_serves_every_recipe(recipes, settings, get_index):
    run_catalog_command(settings, "load")

    assert len(get_index()["recipes"]) == len(recipes)
