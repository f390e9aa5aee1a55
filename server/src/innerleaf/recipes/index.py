"""The compact index of the whole catalog, which the app ranks and filters."""

from collections import Counter
from collections.abc import Sequence

from sqlalchemy import RowMapping

from innerleaf.recipes.schemas import RecipeIndex, RecipeIndexEntry


def build_recipe_index(rows: Sequence[RowMapping]) -> RecipeIndex:
    # The app's matcher ignores case, so "Salt" and "salt" are one name.
    names_by_row = [[name.lower() for name in row["ingredient_names"]] for row in rows]
    use_counts = Counter(name for names in names_by_row for name in names)
    # Most used first, then alphabetical, compresses better than the order of appearance.
    ingredient_names = sorted(use_counts, key=lambda name: (-use_counts[name], name))
    indexes_by_name = {name: index for index, name in enumerate(ingredient_names)}

    recipes: list[RecipeIndexEntry] = []
    archived_recipes: list[RecipeIndexEntry] = []
    for row, names in zip(rows, names_by_row, strict=True):
        ingredient_indexes = [indexes_by_name[name] for name in dict.fromkeys(names)]
        entry = RecipeIndexEntry.model_validate({**row, "ingredient_indexes": ingredient_indexes})
        (archived_recipes if row["archived"] else recipes).append(entry)
    return RecipeIndex(
        ingredient_names=ingredient_names, recipes=recipes, archived_recipes=archived_recipes
    )
