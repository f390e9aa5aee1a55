from enum import StrEnum

from pydantic import Field

from innerleaf.diet import Allergen, DietType
from innerleaf.schemas import ApiModel


class IngredientCategory(StrEnum):
    VEGETABLES = "Vegetables"
    FRUIT = "Fruit"
    LEGUMES = "Legumes"
    GRAINS = "Grains"
    NUTS_AND_SEEDS = "Nuts and seeds"
    HERBS_AND_SPICES = "Herbs and spices"
    DAIRY_AND_EGGS = "Dairy and eggs"
    MEAT = "Meat"
    FISH_AND_SEAFOOD = "Fish and seafood"
    FERMENTED_FOODS = "Fermented foods"
    OILS_AND_FATS = "Oils and fats"
    SAUCES_AND_CONDIMENTS = "Sauces and condiments"
    BAKING_AND_SWEETS = "Baking and sweets"
    DRINKS = "Drinks"
    OTHER = "Other"


class Ingredient(ApiModel):
    name: str
    aliases: list[str]
    category: IngredientCategory
    allergens: list[Allergen]
    diets: list[DietType] = Field(description="Every diet that the ingredient suits.")
    base_foods: list[str] = Field(
        description="Names of the entries that it is a variety of or is made from. "
        "These can have base foods of their own; the links form no cycle."
    )
    plant_species: str | None = Field(description="Set if it counts towards plant variety.")
    illustration: str = Field(description='An illustration file stem, such as "1f966".')
    substitutes: list[str] = Field(description="Names of entries, the closest first.")
