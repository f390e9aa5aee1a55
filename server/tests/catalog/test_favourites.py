import pytest

from tests.catalog.builders import build_recipe


@pytest.fixture
def favourite_id(client, user, recipe_id):
    client.put(f"/v1/favourites/{recipe_id}", headers=user.headers).raise_for_status()
    return recipe_id


def list_favourites(client, user):
    return client.get("/v1/favourites", headers=user.headers).raise_for_status().json()


def test_favourite_holds_the_whole_recipe(client, user, favourite_id, get_detail):
    [favourite] = list_favourites(client, user)

    assert favourite["recipe"] == get_detail(favourite_id)


def test_adding_again_changes_nothing(client, user, favourite_id):
    expected_favourites = list_favourites(client, user)

    response = client.put(f"/v1/favourites/{favourite_id}", headers=user.headers)

    assert response.status_code == 204
    assert list_favourites(client, user) == expected_favourites


def test_removing_twice_succeeds(client, user, favourite_id):
    client.delete(f"/v1/favourites/{favourite_id}", headers=user.headers)

    response = client.delete(f"/v1/favourites/{favourite_id}", headers=user.headers)

    assert response.status_code == 204
    assert list_favourites(client, user) == []


def test_unknown_recipe_gives_404(client, user):
    assert client.put("/v1/favourites/999999", headers=user.headers).status_code == 404


def test_another_user_does_not_see_it(client, other_user, favourite_id):
    assert list_favourites(client, other_user) == []


def test_another_user_cannot_remove_it(client, user, other_user, favourite_id):
    client.delete(f"/v1/favourites/{favourite_id}", headers=other_user.headers)

    assert len(list_favourites(client, user)) == 1


def test_survives_removal_from_the_recipe_files(client, user, favourite_id, load_recipes):
    load_recipes(build_recipe("Sambar"))

    [favourite] = list_favourites(client, user)
    assert favourite["recipe"]["title"] == "Red lentil dal"
