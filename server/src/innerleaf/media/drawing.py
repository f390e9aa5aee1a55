"""Drawing primitives for generated images."""

from dataclasses import dataclass
from pathlib import Path

from PIL import Image, ImageChops, ImageDraw, ImageFilter, ImageOps

SHADOW_COLOUR = "#3A2A1A"
SHADOW_OPACITY = 0.2
SHADOW_BLUR_RATIO = 0.05
# ImageDraw does not antialias, so a shape is drawn this many times larger and then reduced.
SUPERSAMPLING_FACTOR = 3


@dataclass(frozen=True)
class Placement:
    centre: tuple[int, int]
    size: int
    rotation_degrees: int = 0


def create_gradient(size: tuple[int, int], colours: tuple[str, str]) -> Image.Image:
    """`colours` run from the top-left corner to the bottom-right one."""
    vertical = Image.linear_gradient("L")
    diagonal = ImageChops.add(vertical, vertical.rotate(90), scale=2).resize(size)
    return ImageOps.colorize(diagonal, *colours)


def draw_pill(
    canvas: Image.Image,
    box: tuple[int, int, int, int],
    colours: tuple[str, str],
    opacity: float = 1,
) -> None:
    """Fill `box` with a rectangle whose ends are fully rounded; a square box gives a disc."""
    left, top, right, bottom = box
    width, height = right - left, bottom - top
    mask = Image.new("L", (width * SUPERSAMPLING_FACTOR, height * SUPERSAMPLING_FACTOR))
    ImageDraw.Draw(mask).rounded_rectangle(
        (0, 0, mask.width - 1, mask.height - 1), mask.height / 2, int(255 * opacity)
    )
    canvas.paste(create_gradient((width, height), colours), box, mask.reduce(SUPERSAMPLING_FACTOR))


def draw_illustration(canvas: Image.Image, path: Path, placement: Placement) -> None:
    blur_radius = round(placement.size * SHADOW_BLUR_RATIO)
    with Image.open(path) as original:
        resized = original.convert("RGBA").resize((placement.size,) * 2, Image.Resampling.LANCZOS)
    # The margin leaves room for the rotated corners and the shadow.
    illustration = ImageOps.expand(resized, blur_radius * 4).rotate(
        placement.rotation_degrees, Image.Resampling.BICUBIC
    )
    left, top = (coordinate - illustration.width // 2 for coordinate in placement.centre)

    shadow = illustration.getchannel("A").filter(ImageFilter.GaussianBlur(blur_radius))
    shadow = shadow.point(lambda alpha: alpha * SHADOW_OPACITY)
    canvas.paste(SHADOW_COLOUR, (left, top + blur_radius), shadow)
    canvas.paste(illustration, (left, top), illustration)
