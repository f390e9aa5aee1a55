from datetime import datetime

from innerleaf.recipes.schemas import RecipeDetail
from innerleaf.schemas import ApiModel


class FavouriteRecipe(ApiModel):
    recipe_id: int
    added_at: datetime
    recipe: RecipeDetail
