"""Infers the course and dish type of an imported recipe from its category and title."""

from typing import TypeVar

from innerleaf.catalog.drafts import DishType
from innerleaf.catalog.text import split_words
from innerleaf.recipes.schemas import Course

Label = TypeVar("Label")


def _index_by_keyword(keywords_by_label: dict[Label, str]) -> dict[str, Label]:
    return {
        keyword.removesuffix("s"): label
        for label, keywords in keywords_by_label.items()
        for keyword in keywords.split()
    }


_COURSE_KEYWORDS = {
    Course.BREAKFAST: "breakfast brunch",
    Course.MAIN: "main dinner lunch supper entree",
    Course.SIDE: "side sauce dressing condiment",
    Course.SNACK: "snack starter appetizer appetiser",
    Course.DESSERT: "dessert cake cookie confection",
    Course.DRINK: "drink beverage cocktail smoothie",
}

_DISH_TYPE_KEYWORDS = {
    DishType.SOUP: "soup broth chowder bisque",
    DishType.STEW: "stew goulash tagine casserole",
    DishType.CURRY: "curry dal dhal korma",
    DishType.SALAD: "salad slaw coleslaw",
    DishType.NOODLES: "noodle ramen",
    DishType.PASTA: "pasta spaghetti macaroni lasagne lasagna",
    DishType.RICE: "rice risotto pilaf biryani",
    DishType.PORRIDGE: "porridge oatmeal",
    DishType.EGGS: "egg omelette omelet frittata",
    DishType.PANCAKES: "pancake crepe waffle",
    DishType.BREAD: "bread bun",
    DishType.FLATBREAD: "flatbread naan roti",
    DishType.SANDWICH: "sandwich burger",
    DishType.WRAP: "wrap burrito",
    DishType.TACO: "taco",
    DishType.PIZZA: "pizza",
    DishType.PIE: "pie tart quiche",
    DishType.DUMPLINGS: "dumpling",
    DishType.FRITTERS: "fritter falafel",
    DishType.SUSHI: "sushi",
    DishType.DIP: "dip sauce dressing hummus",
    DishType.PICKLE: "pickle chutney jam",
    DishType.CAKE: "cake cheesecake muffin brownie",
    DishType.BISCUITS: "biscuit cookie",
    DishType.PUDDING: "pudding custard mousse dessert",
    DishType.DRINK: "drink beverage cocktail smoothie juice punch",
}

COURSES_BY_KEYWORD = _index_by_keyword(_COURSE_KEYWORDS)
DISH_TYPES_BY_KEYWORD = _index_by_keyword(_DISH_TYPE_KEYWORDS)


def find_label(labels_by_keyword: dict[str, Label], text: str) -> Label | None:
    """Return the label of the last keyword in `text`, which is an English phrase's head noun."""
    labels = (labels_by_keyword.get(word.removesuffix("s")) for word in reversed(split_words(text)))
    return next(filter(None, labels), None)
