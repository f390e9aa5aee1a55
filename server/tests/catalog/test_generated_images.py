from io import BytesIO

import pytest
from PIL import Image

from innerleaf.catalog.drafts import DishType
from innerleaf.catalog.illustrations import get_illustration_stem
from innerleaf.catalog.image_selection import select_image
from innerleaf.catalog.reference import get_reference

ANIMAL_STEMS = set(map(get_illustration_stem, "🍗🍖🥩🥓🌭🐟🦐🍣🍕🥪🌯🍢🍳"))


def find_entries(*names):
    return [get_reference().find_entry(name) for name in names]


@pytest.fixture
def image_url(get_detail, recipe_id, settings, tmp_path, monkeypatch):
    monkeypatch.setattr(settings, "media_dir", tmp_path / "media")
    return get_detail(recipe_id)["imageUrl"]


@pytest.mark.parametrize("dish_type", DishType)
def test_vegan_dish_shows_no_animal_food(dish_type):
    image = select_image("Dish", dish_type, find_entries("tofu", "spaghetti", "tomato", "lemon"))

    assert ANIMAL_STEMS.isdisjoint([image.dish, *image.ingredients])


def test_shows_the_ingredients_that_the_title_names_first():
    entries = find_entries("olive oil", "salt", "onion", "tomatoes", "carrots")

    image = select_image("Carrot soup", DishType.SOUP, entries)

    assert image.ingredients == (get_illustration_stem("🥕"), get_illustration_stem("🧅"))


def test_serves_the_image_without_a_token(client, image_url):
    response = client.get(image_url)

    assert Image.open(BytesIO(response.content)).size == (800, 600)
    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


def test_second_request_needs_no_illustrations(client, image_url, settings, monkeypatch):
    expected_content = client.get(image_url).content
    monkeypatch.setattr(settings, "illustration_dir", None)

    assert client.get(image_url).content == expected_content


def test_unset_illustration_directory_gives_404(client, image_url, settings, monkeypatch):
    monkeypatch.setattr(settings, "illustration_dir", None)

    assert client.get(image_url).status_code == 404


def test_empty_illustration_directory_gives_404(client, image_url, settings, monkeypatch, tmp_path):
    monkeypatch.setattr(settings, "illustration_dir", tmp_path)

    assert client.get(image_url).status_code == 404


def test_does_not_compose_an_image_that_no_recipe_uses(client, image_url):
    assert client.get("/v1/media/generated/v1_mint_1f355_1f345.webp").status_code == 404


@pytest.mark.parametrize("path", ["%2e%2e/private.webp", "photos/..%2f..%2fprivate.webp"])
def test_path_cannot_leave_the_media_directory(client, image_url, tmp_path, path):
    (tmp_path / "media" / "photos").mkdir(parents=True)
    (tmp_path / "private.webp").write_text("private")

    assert client.get(f"/v1/media/{path}").status_code == 404
