from contextlib import suppress
from io import BytesIO
from pathlib import Path

import pytest
from fastapi.testclient import TestClient
from PIL import Image

from glassoff.errors import ApiError
from glassoff.media.photos import MAX_PHOTO_BYTES, process_photo
from glassoff.media.storage import MediaFiles
from tests.support.accounts import Account
from tests.support.media import (
    create_media,
    download_file,
    download_image,
    has_color,
    list_stored_files,
    post_media,
)
from tests.support.media_files import BLUE, RED, create_camera_photo, create_image, create_photo


def test_upright_jpeg_keeps_its_bytes(client: TestClient) -> None:
    photo = create_photo((640, 480))
    record = create_media(client, photo)
    assert (record["kind"], record["width"], record["height"]) == ("photo", 640, 480)
    assert download_file(client, record) == photo


@pytest.mark.parametrize("variant", ["file", "thumbnail"])
def test_rotated_photo_is_stored_upright_without_metadata(client: TestClient, variant: str) -> None:
    record = create_media(client, create_camera_photo())
    image = download_image(client, record, variant)
    assert (record["width"], record["height"]) == (3000, 4000)
    assert image.size == {"file": (3000, 4000), "thumbnail": (768, 1024)}[variant]
    assert has_color(image, 0.5, 0.25, RED)
    assert has_color(image, 0.5, 0.75, BLUE)
    assert not image.getexif()


def test_upright_photo_loses_its_gps_tags(client: TestClient) -> None:
    record = create_media(client, create_camera_photo((64, 48), orientation=1))
    assert not download_image(client, record).getexif()


def test_photo_loses_a_location_in_xmp(client: TestClient) -> None:
    output = BytesIO()
    create_image((64, 48)).save(output, "JPEG", xmp=b"<exif:GPSLatitude>36,57N</exif:GPSLatitude>")
    assert b"GPSLatitude" not in download_file(client, create_media(client, output.getvalue()))


@pytest.mark.parametrize("image_format", ["PNG", "WEBP"])
def test_other_photo_format_becomes_jpeg(client: TestClient, image_format: str) -> None:
    record = create_media(client, create_photo(image_format=image_format))
    assert download_image(client, record).format == "JPEG"


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg onload='x'/>", create_photo(image_format="GIF"), create_photo((640, 480))[:900]],
    ids=["empty", "markup", "gif", "truncated"],
)
def test_unsupported_content_is_415_and_leaves_no_file(
    client: TestClient, account: Account, content: bytes
) -> None:
    response = post_media(client, content)
    assert (response.status_code, response.json()["code"]) == (415, "unsupported_media")
    assert list_stored_files(account.id) == []


@pytest.mark.parametrize("size", [(7_000, 7_000), (14_000, 14_000), (70_000, 2)])
def test_photo_with_too_many_pixels_is_422(client: TestClient, size: tuple[int, int]) -> None:
    output = BytesIO()
    Image.new("1", size).save(output, "PNG")
    response = post_media(client, output.getvalue())
    assert (response.status_code, response.json()["code"]) == (422, "too_many_pixels")


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 200), (1, 413)])
def test_photo_size_limit(client: TestClient, excess_bytes: int, expected_status: int) -> None:
    photo = create_photo().ljust(MAX_PHOTO_BYTES + excess_bytes, b"\0")
    assert post_media(client, photo).status_code == expected_status


@pytest.mark.parametrize("mode", ["1", "P", "LA", "RGBA", "I;16"])
def test_png_of_any_color_mode_gets_a_thumbnail(client: TestClient, mode: str) -> None:
    output = BytesIO()
    Image.new(mode, (5000, 100)).save(output, "PNG")
    record = create_media(client, output.getvalue())
    assert download_image(client, record, "thumbnail").width == 1024


@pytest.mark.filterwarnings("ignore::UserWarning")
@pytest.mark.parametrize("value", [0, 2, 255])
def test_damaged_header_byte_is_tolerated_or_refused(tmp_path: Path, value: int) -> None:
    photo = create_camera_photo((64, 48))
    files = MediaFiles(tmp_path / "file", tmp_path / "thumbnail")
    for index in range(200):
        files.file.write_bytes(photo[:index] + bytes([value]) + photo[index + 1 :])
        with suppress(ApiError):
            assert process_photo(files).kind == "photo"
