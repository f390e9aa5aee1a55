import pytest

from tests.catalog.builders import build_node, build_recipe, build_recipe_with

RECIPES = [
    build_recipe_with("Gluten-Free Bread", "300 g rice flour", cuisines=["British"]),
    build_recipe_with("Jalapeño poppers", "8 jalapeños", cuisines=["Mexican"]),
    build_recipe_with("Sunday roast", "1 chicken", cuisines=["British"]),
    build_recipe_with("Chicken tinga", "4 chicken thighs", cuisines=["Mexican"]),
    build_recipe_with("Imam bayildi", "2 aubergines", cuisines=["Turkish"]),
    build_recipe_with("Plain omelette", "3 eggs", cuisines=["French"]),
    build_recipe_with("Piperade", "2 red peppers", course="breakfast"),
    build_recipe_with("Calçots", "12 spring onions", cuisines=["Spanish"]),
]


@pytest.fixture
def search_titles(client, user, load_recipes, get_ids_by_title):
    load_recipes(*RECIPES)

    def search(query, **parameters):
        response = client.get(
            "/v1/recipes/search", params={"query": query, **parameters}, headers=user.headers
        )
        titles_by_id = {recipe_id: title for title, recipe_id in get_ids_by_title().items()}
        recipe_ids = response.raise_for_status().json()["recipeIds"]
        return [titles_by_id[recipe_id] for recipe_id in recipe_ids]

    return search


@pytest.mark.parametrize(
    ("query", "expected_title"),
    [
        pytest.param("gluten free", "Gluten-Free Bread", id="hyphen"),
        pytest.param("jalapeno", "Jalapeño poppers", id="accent"),
        pytest.param("bay\u0131ld\u0131", "Imam bayildi", id="dotless-i"),
        pytest.param("popper", "Jalapeño poppers", id="plural"),
        pytest.param("eggplant", "Imam bayildi", id="american-name"),
        pytest.param("green onions", "Calçots", id="american-phrase"),
        pytest.param("omelet", "Plain omelette", id="american-dish"),
        pytest.param("egplant", "Imam bayildi", id="typo-in-american-name"),
        pytest.param("chiken roast", "Sunday roast", id="typo-in-first-word"),
        pytest.param("braed", "Gluten-Free Bread", id="swapped-letters"),
        pytest.param("halapeno", "Jalapeño poppers", id="wrong-first-letter"),
        pytest.param("eggpl", "Imam bayildi", id="unfinished-word"),
        pytest.param("tinga chick", "Chicken tinga", id="unfinished-word-that-is-a-word"),
        pytest.param("egg", "Plain omelette", id="finished-word"),
        pytest.param("bell pepper", "Piperade", id="variety"),
        pytest.param("breakfast", "Piperade", id="course"),
        pytest.param("brunch", "Piperade", id="course-synonym"),
        pytest.param("french", "Plain omelette", id="cuisine"),
        pytest.param("bread with rice", "Gluten-Free Bread", id="stop-word"),
        pytest.param("tinga and", "Chicken tinga", id="trailing-stop-word"),
        pytest.param("auberjin", "Imam bayildi", id="two-typos"),
        pytest.param("'tinga' & !(%:*\\", "Chicken tinga", id="operators"),
    ],
)
def test_finds_only_the_expected_recipe(search_titles, query, expected_title):
    assert search_titles(query) == [expected_title]


@pytest.mark.parametrize("query", ["chicken", "chiken", "chikcen"])
def test_lists_title_matches_first(search_titles, query):
    assert search_titles(query) == ["Chicken tinga", "Sunday roast"]


def test_orders_by_the_terms_in_the_title(search_titles, load_recipes):
    titles = ["Broth", "Leek broth", "Welsh leek broth"]
    load_recipes(*(build_recipe_with(title, "2 leeks", cuisines=["Welsh"]) for title in titles))

    assert search_titles("welsh leek") == ["Welsh leek broth", "Leek broth", "Broth"]


def test_counts_the_title_matches(client, user, load_recipes):
    load_recipes(*RECIPES)

    result = client.get("/v1/recipes/search?query=chicken", headers=user.headers).json()

    assert (len(result["recipeIds"]), result["titleMatchCount"]) == (2, 1)


def test_a_phrase_does_not_span_two_ingredients(search_titles, import_nodes):
    import_nodes(build_node("Salsa", recipeIngredient=["1 chilli, red", "1 onion"]))

    assert search_titles("red onion") == []


def test_finds_the_dish_type(search_titles, load_recipes):
    load_recipes(build_recipe("Pad pak", dish_type="stir_fry"))

    assert search_titles("stirfry") == ["Pad pak"]


@pytest.mark.parametrize("query", ["%", "_", "''", "xylophone", "chicken bread", "寿司"])
def test_finds_nothing(search_titles, query):
    assert search_titles(query) == []


def test_filters_by_cuisine(search_titles):
    assert search_titles("chicken", cuisine="British") == ["Sunday roast"]


def test_empty_query_lists_the_cuisine(search_titles):
    assert search_titles("", cuisine="Mexican") == ["Jalapeño poppers", "Chicken tinga"]


def test_british_name_finds_imported_american_text(search_titles, import_nodes):
    import_nodes(build_node("Fritters", recipeIngredient=["2 large zucchini, grated"]))

    assert search_titles("courgettes") == ["Fritters"]


def test_omits_an_archived_recipe(search_titles, load_recipes):
    load_recipes(build_recipe_with("Chicken tinga", "4 chicken thighs"))

    assert search_titles("chicken") == ["Chicken tinga"]


@pytest.mark.parametrize("query", ["a" * 201, "soup\x00"], ids=["too-long", "nul"])
def test_rejects_an_invalid_query(client, user, query):
    response = client.get("/v1/recipes/search", params={"query": query}, headers=user.headers)

    assert response.status_code == 422
