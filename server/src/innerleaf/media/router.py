import asyncio

import aiofiles.os
import structlog
from fastapi import APIRouter
from fastapi.responses import FileResponse
from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from innerleaf.database import Session
from innerleaf.errors import NotFoundError, describe_errors
from innerleaf.media.generated_images import GeneratedImage, compose_image
from innerleaf.media.storage import is_media_path, write_media_file
from innerleaf.recipes.models import Recipe
from innerleaf.settings import AppSettings, Settings

logger = structlog.get_logger()

router = APIRouter(prefix="/media", tags=["media"])


class ImageNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("No image has this path.")


@router.get(
    "/{directory}/{file_name}",
    response_class=FileResponse,
    responses={200: {"content": {"image/webp": {}}}, **describe_errors(NotFoundError)},
)
async def get_media_file(
    directory: str, file_name: str, session: Session, settings: AppSettings
) -> FileResponse:
    """A recipe's image. It is public and never changes."""
    media_path = f"{directory}/{file_name}"
    if not is_media_path(media_path):
        raise ImageNotFoundError
    if not await aiofiles.os.path.isfile(settings.media_dir / media_path):
        await create_generated_image(session, settings, media_path)
    return FileResponse(
        settings.media_dir / media_path,
        media_type="image/webp",
        headers={"Cache-Control": "public, max-age=31536000, immutable"},
    )


async def create_generated_image(
    session: AsyncSession, settings: Settings, media_path: str
) -> None:
    # The route is public, so composing any requested combination would let a client fill the disk.
    is_used = await session.scalar(
        select(exists().where(Recipe.generated_image_path == media_path))
    )
    # Return the connection to the pool before the slow part.
    await session.close()
    if not is_used or settings.illustration_dir is None:
        raise ImageNotFoundError
    image = GeneratedImage.parse_media_path(media_path)
    try:
        content = await asyncio.to_thread(compose_image, image, settings.illustration_dir)
    except FileNotFoundError as error:
        logger.warning("illustration_missing", path=str(error.filename))
        raise ImageNotFoundError from error
    await write_media_file(settings.media_dir / media_path, content)
