"""Imports a provider's recipes and local photos from a JSON-LD file."""

import asyncio
from collections.abc import Iterable
from pathlib import Path
from urllib.parse import unquote

from sqlalchemy.ext.asyncio import AsyncSession

from innerleaf.catalog.drafts import RecipeDraft
from innerleaf.catalog.errors import CatalogError
from innerleaf.catalog.jsonld.documents import RecipeRecord, RecordProblem
from innerleaf.catalog.jsonld.recipes import build_draft
from innerleaf.catalog.jsonld.values import read_text, read_url
from innerleaf.catalog.reference import get_reference
from innerleaf.catalog.store import RecipeWriter
from innerleaf.media.photos import MAX_PHOTO_BYTES, InvalidPhotoError, store_photo
from innerleaf.recipes.models import RecipeSource
from innerleaf.recipes.service import start_catalog_revision

BATCH_SIZE = 250


class RecipeImporter:
    def __init__(self, session: AsyncSession, photo_directory: Path, media_directory: Path) -> None:
        self._session = session
        self._photo_directory = photo_directory.resolve()
        self._media_directory = media_directory
        self._writer = RecipeWriter(session, RecipeSource.IMPORT)
        self._locations_by_key: dict[str, str] = {}
        self.counts = self._writer.counts
        self.rejections: list[RecordProblem] = []
        self.photo_problems: list[RecordProblem] = []

    async def import_records(self, records: Iterable[RecipeRecord | RecordProblem]) -> None:
        await start_catalog_revision(self._session)
        drafts = []
        for record in records:
            if isinstance(record, RecordProblem):
                self.rejections.append(record)
            elif draft := await self._read_draft(record):
                drafts.append(draft)
            if len(drafts) == BATCH_SIZE:
                await self._writer.write_drafts(drafts)
                drafts = []
        await self._writer.write_drafts(drafts)

    async def _read_draft(self, record: RecipeRecord) -> RecipeDraft | None:
        """Return None for a rejected record. A photo that cannot be used does not reject it."""
        location = f"{record.location} {read_text(record.node.get('name')) or ''!r:.100}"
        try:
            draft = build_draft(record.node, get_reference())
        except CatalogError as error:
            self.rejections.append(RecordProblem(location, str(error)))
            return None
        if first_location := self._locations_by_key.get(draft.source_key):
            cause = f"duplicate of {first_location}; give each recipe its own identifier"
            self.rejections.append(RecordProblem(location, cause))
            return None
        self._locations_by_key[draft.source_key] = record.location

        if image_url := read_url(record.node.get("image")):
            try:
                content = await asyncio.to_thread(read_photo, self._photo_directory, image_url)
                draft.imported_photo_path = await store_photo(self._media_directory, content)
            except InvalidPhotoError as error:
                self.photo_problems.append(RecordProblem(location, f"{image_url!r:.200}: {error}"))
        return draft


def read_photo(photo_directory: Path, image_url: str) -> bytes:
    if "://" in image_url or image_url.startswith(("//", "data:")):
        raise InvalidPhotoError("Only a relative path to a local file is read.")
    try:
        path = (photo_directory / unquote(image_url).replace("\\", "/")).resolve()
        if not path.is_relative_to(photo_directory):
            raise InvalidPhotoError("The path leaves the directory of the imported file.")
        with path.open("rb") as file:
            return file.read(MAX_PHOTO_BYTES + 1)
    except (OSError, ValueError) as error:
        raise InvalidPhotoError(f"The file cannot be read: {error}") from error
