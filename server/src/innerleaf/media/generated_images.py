"""Composes the image of a recipe that has no photo: a dish between two of its ingredients."""

from dataclasses import dataclass
from io import BytesIO
from pathlib import Path
from typing import Self

from PIL import Image, ImageChops, ImageDraw, ImageFilter, ImageOps

# Clients cache an image for ever, so a change to the composition needs a new version.
COMPOSITION_VERSION = "v1"

WIDTH, HEIGHT = 800, 600
CENTRE = (WIDTH // 2, HEIGHT // 2)
HALO_DIAMETER = 460
HALO_OPACITY = 0.5
DISH_SIZE = 300
SHADOW_COLOUR = "#3A2A1A"
SHADOW_OPACITY = 0.2
SHADOW_BLUR = 14
SHADOW_OFFSET = 14

# The top-left and bottom-right colours of each gradient.
PALETTES = {
    "apricot": ("#FFEDD5", "#FED0A0"),
    "mint": ("#DCFCE7", "#AEEBC6"),
    "sky": ("#E0F2FE", "#B9DCF8"),
    "butter": ("#FEF9C3", "#FBE486"),
    "rose": ("#FFE9EA", "#FCC7CD"),
    "lilac": ("#F1ECFE", "#D8CEFA"),
}


@dataclass(frozen=True)
class Placement:
    centre: tuple[int, int]
    size: int
    rotation_degrees: int


# The top corners stay empty, because the app draws its score badge and buttons there.
INGREDIENT_PLACEMENTS = [Placement((160, 450), 170, 12), Placement((650, 285), 145, -12)]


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
    canvas = _draw_gradient(*PALETTES[image.palette])
    _draw_halo(canvas)
    placements = [Placement(CENTRE, DISH_SIZE, 0), *INGREDIENT_PLACEMENTS]
    for stem, placement in zip([image.dish, *image.ingredients], placements, strict=False):
        _draw_illustration(canvas, illustration_directory / f"{stem}.webp", placement)
    output = BytesIO()
    canvas.save(output, "WEBP", quality=90, method=2)
    return output.getvalue()


def _draw_gradient(start_colour: str, end_colour: str) -> Image.Image:
    vertical = Image.linear_gradient("L")
    diagonal = ImageChops.add(vertical, vertical.rotate(90), scale=2).resize((WIDTH, HEIGHT))
    canvas = Image.new("RGB", (WIDTH, HEIGHT), start_colour)
    canvas.paste(end_colour, mask=diagonal)
    return canvas


def _draw_halo(canvas: Image.Image) -> None:
    # ImageDraw does not antialias, so the disc is drawn larger and reduced.
    scale = 3
    mask = Image.new("L", (HALO_DIAMETER * scale,) * 2)
    ImageDraw.Draw(mask).ellipse((0, 0, mask.width - 1, mask.height - 1), int(255 * HALO_OPACITY))
    origin = (CENTRE[0] - HALO_DIAMETER // 2, CENTRE[1] - HALO_DIAMETER // 2)
    canvas.paste("white", origin, mask.reduce(scale))


def _draw_illustration(canvas: Image.Image, path: Path, placement: Placement) -> None:
    with Image.open(path) as original:
        illustration = (
            original.convert("RGBA")
            .rotate(placement.rotation_degrees, Image.Resampling.BICUBIC)
            .resize((placement.size, placement.size), Image.Resampling.LANCZOS)
        )
    left, top = (coordinate - placement.size // 2 for coordinate in placement.centre)

    margin = SHADOW_BLUR * 3
    shadow = ImageOps.expand(illustration.getchannel("A"), margin)
    shadow = shadow.filter(ImageFilter.GaussianBlur(SHADOW_BLUR))
    shadow = shadow.point(lambda alpha: alpha * SHADOW_OPACITY)
    canvas.paste(SHADOW_COLOUR, (left - margin, top - margin + SHADOW_OFFSET), shadow)
    canvas.paste(illustration, (left, top), illustration)
