"""Chooses the illustrations and colours of a recipe's generated image."""

import zlib

from innerleaf.catalog.drafts import DishType
from innerleaf.catalog.illustrations import get_illustration_stem
from innerleaf.catalog.reference import ReferenceEntry
from innerleaf.catalog.schemas import IngredientCategory
from innerleaf.catalog.text import normalize_text
from innerleaf.diet import Allergen
from innerleaf.media.generated_images import PALETTES, GeneratedImage

DEFAULT_DISH_EMOJI = "🥘"

# Once composed, none of these shows meat or fish. An omitted dish type takes the default.
DISH_EMOJI = {
    DishType.SOUP: "🍲",
    DishType.STEW: "🍲",
    DishType.CURRY: "🍛",
    DishType.SALAD: "🥗",
    DishType.NOODLES: "🍜",
    DishType.PASTA: "🍝",
    DishType.RICE: "🍚",
    DishType.PORRIDGE: "🥣",
    DishType.PANCAKES: "🥞",
    DishType.BREAD: "🍞",
    DishType.FLATBREAD: "🫓",
    DishType.SANDWICH: "🥖",
    DishType.WRAP: "🫓",
    DishType.TACO: "🌮",
    DishType.PIZZA: "🫓",
    DishType.PIE: "🥧",
    DishType.DUMPLINGS: "🥟",
    DishType.FRITTERS: "🧆",
    DishType.SUSHI: "🍙",
    DishType.DIP: "🥣",
    DishType.PICKLE: "🫙",
    DishType.CAKE: "🍰",
    DishType.BISCUITS: "🍪",
    DishType.PUDDING: "🍮",
    DishType.FRUIT: "🍨",
    DishType.DRINK: "🍹",
}
MEAT_DISH_EMOJI = {
    DishType.SANDWICH: "🥪",
    DishType.WRAP: "🌯",
    DishType.PIZZA: "🍕",
    DishType.SKEWERS: "🍢",
}
FISH_DISH_EMOJI = {DishType.SUSHI: "🍣", DishType.SKEWERS: "🍢"}

# These dishes are pictured by their first ingredient, if it is of the given category.
MAIN_INGREDIENT_CATEGORIES = {
    DishType.VEGETABLES: IngredientCategory.VEGETABLES,
    DishType.SKEWERS: IngredientCategory.VEGETABLES,
    DishType.FRUIT: IngredientCategory.FRUIT,
    DishType.POULTRY: IngredientCategory.MEAT,
    DishType.MEAT: IngredientCategory.MEAT,
    DishType.FISH: IngredientCategory.FISH_AND_SEAFOOD,
    DishType.SEAFOOD: IngredientCategory.FISH_AND_SEAFOOD,
}
UNPICTURED_CATEGORIES = {
    IngredientCategory.OILS_AND_FATS,
    IngredientCategory.DRINKS,
    IngredientCategory.OTHER,
}
# Salt and a jar say nothing about a dish, and the plate of pasta has meatballs.
UNPICTURED_EMOJI = {"🧂", "🫙", "🍝"}


def select_image(
    title: str, dish_type: DishType | None, entries: list[ReferenceEntry]
) -> GeneratedImage:
    """`entries` are the recipe's recognised ingredients, in the recipe's order."""
    dish_emoji = _select_dish_emoji(dish_type, entries)
    ingredient_emoji = [
        emoji for emoji in _rank_ingredient_emoji(title, entries) if emoji != dish_emoji
    ]
    palette_names = list(PALETTES)
    return GeneratedImage(
        palette=palette_names[zlib.crc32(title.encode()) % len(palette_names)],
        dish=get_illustration_stem(dish_emoji),
        ingredients=tuple(map(get_illustration_stem, ingredient_emoji[:2])),
    )


def _select_dish_emoji(dish_type: DishType | None, entries: list[ReferenceEntry]) -> str:
    if dish_type is None:
        return DEFAULT_DISH_EMOJI
    if entries and entries[0].category == MAIN_INGREDIENT_CATEGORIES.get(dish_type):
        return entries[0].illustration or DEFAULT_DISH_EMOJI
    if dish_type == DishType.EGGS and any(Allergen.EGGS in entry.allergens for entry in entries):
        return "🍳"
    categories = {entry.category for entry in entries}
    if IngredientCategory.MEAT in categories and dish_type in MEAT_DISH_EMOJI:
        return MEAT_DISH_EMOJI[dish_type]
    if IngredientCategory.FISH_AND_SEAFOOD in categories and dish_type in FISH_DISH_EMOJI:
        return FISH_DISH_EMOJI[dish_type]
    return DISH_EMOJI.get(dish_type, DEFAULT_DISH_EMOJI)


def _rank_ingredient_emoji(title: str, entries: list[ReferenceEntry]) -> list[str]:
    """Return distinct emoji, starting with the ingredients that the title names."""
    normalized_title = f" {normalize_text(title)} "

    def is_in_title(entry: ReferenceEntry) -> bool:
        return any(f" {name} " in normalized_title for name in entry.normalized_names)

    ranked_emoji = [
        entry.illustration
        for entry in sorted(entries, key=is_in_title, reverse=True)
        if entry.illustration
        and entry.illustration not in UNPICTURED_EMOJI
        and entry.category not in UNPICTURED_CATEGORIES
    ]
    return list(dict.fromkeys(ranked_emoji))
