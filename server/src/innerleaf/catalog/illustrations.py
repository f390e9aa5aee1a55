"""Names the illustration files, which are called after the code points of their emoji."""

from innerleaf.catalog.schemas import IngredientCategory

CATEGORY_EMOJI = {
    IngredientCategory.VEGETABLES: "🥦",
    IngredientCategory.FRUIT: "🍎",
    IngredientCategory.LEGUMES: "🫘",
    IngredientCategory.GRAINS: "🌾",
    IngredientCategory.NUTS_AND_SEEDS: "🌰",
    IngredientCategory.HERBS_AND_SPICES: "🌿",
    IngredientCategory.DAIRY_AND_EGGS: "🥛",
    IngredientCategory.MEAT: "🥩",
    IngredientCategory.FISH_AND_SEAFOOD: "🐟",
    IngredientCategory.FERMENTED_FOODS: "🫙",
    IngredientCategory.OILS_AND_FATS: "🫒",
    IngredientCategory.SAUCES_AND_CONDIMENTS: "🥫",
    IngredientCategory.BAKING_AND_SWEETS: "🧁",
    IngredientCategory.DRINKS: "🍵",
    IngredientCategory.OTHER: "🛒",
}


def get_illustration_stem(emoji: str) -> str:
    """Return the file name of `emoji` without its extension, such as "1f336-fe0f"."""
    return "-".join(f"{ord(character):x}" for character in emoji)
