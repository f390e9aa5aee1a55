import pytest

from tests.catalog.builders import build_node, build_recipe, build_recipe_with


@pytest.mark.parametrize(
    "path",
    [
        "/v1/ingredients",
        "/v1/recipes/index",
        "/v1/recipes/search",
        "/v1/recipes/1",
        "/v1/favourites",
    ],
)
def test_requires_a_token(client, path):
    assert client.get(path).status_code == 401


@pytest.mark.parametrize("path", ["/v1/ingredients", "/v1/recipes/index"])
def test_compresses_the_response(client, user, path):
    response = client.get(path, headers=user.headers | {"Accept-Encoding": "gzip"})

    assert response.headers["Content-Encoding"] == "gzip"


@pytest.mark.parametrize("path", ["/v1/ingredients", "/v1/recipes/index"])
def test_current_etag_gives_304(client, user, path):
    etag = client.get(path, headers=user.headers).headers["ETag"]

    assert client.get(path, headers=user.headers | {"If-None-Match": etag}).status_code == 304


def test_index_changes_its_etag_after_a_load(client, user, load_recipes, recipe_id):
    etag = client.get("/v1/recipes/index", headers=user.headers).headers["ETag"]

    load_recipes(build_recipe(total_minutes=40))

    response = client.get("/v1/recipes/index", headers=user.headers | {"If-None-Match": etag})
    assert response.json()["recipes"][0]["totalMinutes"] == 40


def test_index_stores_each_ingredient_name_once(load_recipes, get_index):
    load_recipes(build_recipe_with("Leeks", "2 leeks"), build_recipe_with("Brine", "5 g salt"))

    index = get_index()

    assert index["ingredientNames"] == ["salt", "olive oil", "water", "leeks"]
    assert [recipe["ingredientIndexes"] for recipe in index["recipes"]] == [[3, 2, 1, 0], [0, 2, 1]]


def test_index_merges_names_that_differ_in_case(import_nodes, get_index):
    import_nodes(build_node("Brine", recipeIngredient=["5 g Salt", "1 pinch salt"]))

    index = get_index()

    assert (index["ingredientNames"], index["recipes"][0]["ingredientIndexes"]) == (["salt"], [0])


def test_detail_has_parsed_ingredients(get_detail, recipe_id):
    assert get_detail(recipe_id)["ingredients"][0] == {
        "name": "red lentils",
        "amount": 250,
        "amountMax": None,
        "unit": "g",
        "preparation": "rinsed",
        "group": None,
    }


@pytest.mark.parametrize(("path_id", "expected_status"), [(999_999, 404), (2**31, 422)])
def test_rejects_an_unknown_id(client, user, path_id, expected_status):
    assert client.get(f"/v1/recipes/{path_id}", headers=user.headers).status_code == expected_status


@pytest.mark.parametrize(
    ("path", "expected_count"),
    [
        ("/v1/recipes/index", 2),
        ("/v1/recipes/{recipe_id}", 2),
        ("/v1/recipes/search?query=red+lentils", 2),
        ("/v1/recipes/search?query=lentls+tomatto", 2),
    ],
)
def test_statement_count(client, user, recipe_id, sql_statements, path, expected_count):
    sql_statements.clear()

    client.get(path.format(recipe_id=recipe_id), headers=user.headers).raise_for_status()

    assert len(sql_statements) == expected_count
