"""Composes the image of a recipe that has no photo: a dish between two of its ingredients."""

from dataclasses import dataclass
from io import BytesIO
from pathlib import Path
from typing import Self

from innerleaf.media.drawing import Placement, create_gradient, draw_illustration, draw_pill

# Clients cache an image for ever, so a change to the composition needs a new version.
COMPOSITION_VERSION = "v1"

IMAGE_SIZE = (800, 600)
HALO_BOX = (165, 65, 635, 535)
HALO_OPACITY = 0.5
DISH_PLACEMENT = Placement((400, 300), 320)

# The top-left and bottom-right colours of each gradient.
PALETTES = {
    "apricot": ("#FFEDD5", "#FED0A0"),
    "mint": ("#DCFCE7", "#AEEBC6"),
    "sky": ("#E0F2FE", "#B9DCF8"),
    "butter": ("#FEF9C3", "#FBE486"),
    "rose": ("#FFE9EA", "#FCC7CD"),
    "lilac": ("#F1ECFE", "#D8CEFA"),
}


# The top corners stay empty, because the app draws its score badge and buttons there.
INGREDIENT_PLACEMENTS = [Placement((160, 450), 170, 12), Placement((655, 290), 150, -12)]

# The pot and the pasta are drawn with meat, so a leaf covers it. The bowl is drawn empty.
LEAF_STEM = "1f96c"
LEAF_PLACEMENTS = {
    "1f372": Placement((382, 274), 98, -20),
    "1f35d": Placement((403, 321), 112, -60),
}
BOWL_STEM = "1f963"
BOWL_FILLING_BOX = (282, 236, 518, 341)
BOWL_FILLING_COLOURS = ("#FFF6E0", "#F0CE92")


@dataclass(frozen=True)
class GeneratedImage:
    """`dish` and `ingredients` are illustration file stems."""

    palette: str
    dish: str
    ingredients: tuple[str, ...]

    @classmethod
    def parse_media_path(cls, media_path: str) -> Self:
        _, palette, dish, *ingredients = Path(media_path).stem.split("_")
        return cls(palette, dish, tuple(ingredients))

    @property
    def media_path(self) -> str:
        stem = "_".join([COMPOSITION_VERSION, self.palette, self.dish, *self.ingredients])
        return f"generated/{stem}.webp"


def compose_image(image: GeneratedImage, illustration_directory: Path) -> bytes:
    """Raise FileNotFoundError if `illustration_directory` lacks one of the illustrations."""
    canvas = create_gradient(IMAGE_SIZE, PALETTES[image.palette])
    draw_pill(canvas, HALO_BOX, ("white", "white"), HALO_OPACITY)
    draw_illustration(canvas, illustration_directory / f"{image.dish}.webp", DISH_PLACEMENT)
    if image.dish == BOWL_STEM:
        draw_pill(canvas, BOWL_FILLING_BOX, BOWL_FILLING_COLOURS)
    if leaf_placement := LEAF_PLACEMENTS.get(image.dish):
        draw_illustration(canvas, illustration_directory / f"{LEAF_STEM}.webp", leaf_placement)
    for stem, placement in zip(image.ingredients, INGREDIENT_PLACEMENTS, strict=False):
        draw_illustration(canvas, illustration_directory / f"{stem}.webp", placement)
    output = BytesIO()
    canvas.save(output, "WEBP", quality=90, method=2)
    return output.getvalue()
