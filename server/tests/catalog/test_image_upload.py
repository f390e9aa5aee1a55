from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.catalog.builders import build_recipe


def encode_image(size=(40, 30), image_format="PNG", mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


@pytest.fixture
def upload_image(client, admin_headers, recipe_id):
    def upload(content, headers=admin_headers, target_id=recipe_id):
        files = {"file": ("../photo.png", content, "image/png")}
        return client.put(f"/v1/admin/recipes/{target_id}/image", files=files, headers=headers)

    return upload


def download_image(client, upload_response):
    return Image.open(BytesIO(client.get(upload_response.json()["imageUrl"]).content))


def test_index_names_the_uploaded_photo(upload_image, get_index):
    image_url = upload_image(encode_image()).json()["imageUrl"]

    assert get_index()["recipes"][0]["imageUrl"] == image_url


def test_photo_is_resized_and_reencoded(client, upload_image):
    photo = download_image(client, upload_image(encode_image((2400, 1200), "JPEG")))

    assert (photo.format, photo.size) == ("WEBP", (1200, 600))


def test_photo_is_upright_and_has_no_metadata(client, upload_image):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Artist: "Ada"})

    photo = download_image(client, upload_image(encode_image((40, 30), "JPEG", exif=exif)))

    assert (photo.size, dict(photo.getexif())) == ((30, 40), {})


def test_photo_survives_an_edit_of_the_recipe(upload_image, load_recipes, get_detail, recipe_id):
    image_url = upload_image(encode_image()).json()["imageUrl"]

    load_recipes(build_recipe(servings=6))

    assert get_detail(recipe_id)["imageUrl"] == image_url


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", encode_image(image_format="GIF"), encode_image((400, 300))[:100]],
    ids=["empty", "svg", "gif", "truncated"],
)
def test_rejects_a_file_that_is_not_a_photo(upload_image, content):
    response = upload_image(content)

    assert (response.status_code, response.json()["fieldErrors"][0]["field"]) == (422, "file")


def test_rejects_more_than_40_megapixels(upload_image):
    response = upload_image(encode_image((8000, 5001), mode="1"))

    assert "40 megapixels" in response.json()["fieldErrors"][0]["message"]


def test_rejects_more_than_10_megabytes(upload_image):
    assert upload_image(bytes(11 * 1024 * 1024)).status_code == 413


def test_rejects_a_user_token(upload_image, user):
    assert upload_image(encode_image(), headers=user.headers).status_code == 401


def test_unknown_recipe_gives_404(upload_image):
    assert upload_image(encode_image(), target_id=999_999).status_code == 404
