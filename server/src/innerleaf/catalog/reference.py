"""The ingredient reference: what each food is called, contains and is made from."""

from functools import cache, cached_property
from pathlib import Path

from pydantic import BaseModel, ConfigDict, ValidationError

from innerleaf.catalog.errors import CatalogError, describe_validation_error
from innerleaf.catalog.schemas import IngredientCategory
from innerleaf.catalog.text import normalize_text
from innerleaf.catalog.toml_files import DATA_DIRECTORY, list_toml_files, read_tables
from innerleaf.diet import Allergen, DietType


class ReferenceEntry(BaseModel):
    model_config = ConfigDict(extra="forbid")

    name: str
    aliases: list[str] = []
    category: IngredientCategory
    diet: DietType
    allergens: list[Allergen] = []
    base_foods: list[str] = []
    plant: str | None = None
    illustration: str | None = None
    substitutes: list[str] = []

    @cached_property
    def normalized_names(self) -> list[str]:
        return [normalize_text(name) for name in [self.name, *self.aliases]]

    @property
    def suitable_diets(self) -> list[DietType]:
        """`diet` is the strictest one that the entry suits, so every looser one suits too."""
        diets = list(DietType)
        return diets[: diets.index(self.diet) + 1]


class IngredientReference:
    def __init__(self, entries: list[ReferenceEntry]) -> None:
        self.entries = entries
        self._entries_by_name: dict[str, ReferenceEntry] = {}
        self._entries_by_only_base_food: dict[str, list[ReferenceEntry]] = {}
        for entry in entries:
            if len(entry.base_foods) == 1:
                self._entries_by_only_base_food.setdefault(entry.base_foods[0], []).append(entry)
            for name in entry.normalized_names:
                owner = self._entries_by_name.setdefault(name, entry)
                if owner is not entry:
                    raise CatalogError(f"{name!r} names both {owner.name!r} and {entry.name!r}")
        self._check_links()

    def find_entry(self, name: str) -> ReferenceEntry | None:
        """Look up a whole name or alias, ignoring case, accents and punctuation."""
        return self._entries_by_name.get(normalize_text(name))

    def list_varieties(self, entry: ReferenceEntry) -> list[ReferenceEntry]:
        """Return the kinds of `entry`, such as blue cheese and Roquefort for cheese."""
        return [
            variety
            for other in self._entries_by_only_base_food.get(entry.name, [])
            if other.category == entry.category
            for variety in [other, *self.list_varieties(other)]
        ]

    def _check_links(self) -> None:
        entry_names = {entry.name for entry in self.entries}
        for entry in self.entries:
            if unknown_names := {*entry.base_foods, *entry.substitutes} - entry_names:
                raise CatalogError(f"{entry.name!r} links to unknown {sorted(unknown_names)}")


def read_reference(directory: Path) -> IngredientReference:
    entries = []
    for path in list_toml_files(directory):
        for table in read_tables(path, "ingredient"):
            try:
                entries.append(ReferenceEntry.model_validate(table))
            except ValidationError as error:
                cause = describe_validation_error(error)
                raise CatalogError(f"{path.name}: {table.get('name')!r}: {cause}") from error
    return IngredientReference(entries)


@cache
def get_reference() -> IngredientReference:
    return read_reference(DATA_DIRECTORY / "ingredients")
