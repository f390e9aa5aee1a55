"""Prints the ingredient reference as the API serves it, for the app's tests and benchmarks."""

import json

from innerleaf.catalog.reference import get_reference
from innerleaf.catalog.router import build_ingredient

if __name__ == "__main__":
    ingredients = map(build_ingredient, get_reference().entries)
    print(json.dumps([ingredient.model_dump(by_alias=True) for ingredient in ingredients]))
