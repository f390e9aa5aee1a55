"""Files under MEDIA_DIR. A file's name determines its content, so it never changes."""

import re
from pathlib import Path
from uuid import uuid4

import aiofiles
import aiofiles.os

MEDIA_URL_PREFIX = "/v1/media/"

_MEDIA_PATH = re.compile(r"(?:photos|generated)/[a-z0-9_-]{1,200}\.webp")


def is_media_path(media_path: str) -> bool:
    """Whether `media_path` has the form that this server writes, which cannot leave MEDIA_DIR."""
    return _MEDIA_PATH.fullmatch(media_path) is not None


async def write_media_file(file_path: Path, content: bytes) -> None:
    """Write atomically, so that a concurrent request never serves a partial file."""
    await aiofiles.os.makedirs(file_path.parent, exist_ok=True)
    temporary_path = file_path.with_name(f"{uuid4().hex}.tmp")
    async with aiofiles.open(temporary_path, "wb") as file:
        await file.write(content)
    await aiofiles.os.replace(temporary_path, file_path)
