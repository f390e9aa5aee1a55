"""Recipe files for tests, and the commands that read them."""

import json

from typer.testing import CliRunner

from innerleaf.cli import app


def build_recipe(title="Red lentil dal", **overrides):
    return {
        "title": title,
        "cuisines": ["Indian"],
        "course": "main",
        "dish_type": "curry",
        "total_minutes": 35,
        "servings": 4,
        "ingredients": [
            "250 g red lentils, rinsed",
            "900 ml water",
            "2 tomatoes",
            "1/2 tsp salt",
        ],
        "steps": [f"Start the {title}.", f"Simmer the {title}.", f"Serve the {title}."],
    } | overrides


def build_recipe_with(title, ingredient_line, **overrides):
    ingredients = [ingredient_line, "100 ml water", "1 tbsp olive oil", "1 tsp salt"]
    return build_recipe(title, ingredients=ingredients, dish_type="bake", **overrides)


def build_node(name="Barley soup", **overrides):
    return {
        "@context": "https://schema.org",
        "@type": "Recipe",
        "name": name,
        "recipeIngredient": ["1 cup pearl barley", "2 carrots, diced"],
        "recipeInstructions": ["Simmer until tender."],
    } | overrides


def format_recipe_file(recipes):
    return "\n".join(
        "[[recipe]]\n" + "".join(f"{key} = {json.dumps(value)}\n" for key, value in recipe.items())
        for recipe in recipes
    )


def run_catalog_command(settings, *arguments):
    environment = {"DATABASE_URL": settings.database_url, "MEDIA_DIR": str(settings.media_dir)}
    return CliRunner().invoke(
        app, ["catalog", *map(str, arguments)], env=environment, catch_exceptions=False
    )
