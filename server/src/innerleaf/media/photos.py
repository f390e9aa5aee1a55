"""Validates, resizes and re-encodes recipe photos."""

import asyncio
import hashlib
from io import BytesIO
from pathlib import Path

import aiofiles.os
from PIL import Image, ImageOps

from innerleaf.media.storage import write_media_file

MAX_PHOTO_BYTES = 10 * 1024 * 1024
MAX_PHOTO_PIXELS = 40_000_000
MAX_STORED_SIZE = (1200, 1200)
ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]
PIXEL_LIMIT_MESSAGE = "The image exceeds 40 megapixels."


class InvalidPhotoError(Exception):
    pass


def encode_photo(content: bytes) -> bytes:
    """Return an upright WebP image without the original's metadata, which can hold a location."""
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as original:
            if original.width * original.height > MAX_PHOTO_PIXELS:
                raise InvalidPhotoError(PIXEL_LIMIT_MESSAGE)
            photo = ImageOps.exif_transpose(original).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise InvalidPhotoError(PIXEL_LIMIT_MESSAGE) from error
    # Pillow reports a corrupt PNG chunk as SyntaxError.
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidPhotoError("The file is not a complete JPEG, PNG or WebP image.") from error
    photo.thumbnail(MAX_STORED_SIZE)
    output = BytesIO()
    photo.save(output, "WEBP", quality=82, method=2)
    return output.getvalue()


async def store_photo(media_directory: Path, content: bytes) -> str:
    """Return the stored photo's path, relative to `media_directory`."""
    if len(content) > MAX_PHOTO_BYTES:
        raise InvalidPhotoError("The image exceeds 10 MB.")
    photo_path = f"photos/{hashlib.sha256(content).hexdigest()[:32]}.webp"
    if not await aiofiles.os.path.exists(media_directory / photo_path):
        encoded_photo = await asyncio.to_thread(encode_photo, content)
        await write_media_file(media_directory / photo_path, encoded_photo)
    return photo_path
