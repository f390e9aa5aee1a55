from fastapi import APIRouter, Depends, UploadFile

from innerleaf.auth.dependencies import require_admin_key
from innerleaf.database import Session
from innerleaf.errors import InvalidFieldError, NotFoundError, describe_errors
from innerleaf.media.photos import MAX_PHOTO_BYTES, InvalidPhotoError, store_photo
from innerleaf.media.storage import MEDIA_URL_PREFIX
from innerleaf.recipes import service
from innerleaf.recipes.schemas import RecipeId, RecipeImage
from innerleaf.settings import AppSettings

MULTIPART_OVERHEAD_BYTES = 4096

router = APIRouter(
    prefix="/admin/recipes", tags=["admin"], dependencies=[Depends(require_admin_key)]
)


@router.put(
    "/{recipe_id}/image",
    max_body_size=MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES,
    responses=describe_errors(NotFoundError),
)
async def upload_recipe_image(
    recipe_id: RecipeId, file: UploadFile, session: Session, settings: AppSettings
) -> RecipeImage:
    """Set the image to a JPEG, PNG or WebP photo of up to 10 MB and 40 megapixels."""
    await service.check_recipe_exists(session, recipe_id)
    try:
        photo_path = await store_photo(settings.media_dir, await file.read())
    except InvalidPhotoError as error:
        raise InvalidFieldError("file", str(error)) from error
    await service.set_uploaded_photo(session, recipe_id, photo_path)
    return RecipeImage(image_url=MEDIA_URL_PREFIX + photo_path)
