from io import BytesIO
from pathlib import Path
from uuid import UUID, uuid4

from httpx2 import Client, Response
from PIL import Image

from glassoff.media.storage import get_owner_directory
from tests.support.media_files import create_photo
from tests.support.records import Json, create_session

COLOR_TOLERANCE = 25


def post_media(client: Client, content: bytes | None = None, **fields: str) -> Response:
    """Upload a photo to a new session, unless overridden. The name and type say nothing true."""
    session_id = fields.get("sessionId") or create_session(client)["id"]
    file = ("upload.bin", create_photo() if content is None else content, "text/html")
    data = {"id": str(uuid4()), "sessionId": session_id, **fields}
    return client.post("/media", data=data, files={"file": file})


def create_media(client: Client, content: bytes | None = None, **fields: str) -> Json:
    record: Json = post_media(client, content, **fields).raise_for_status().json()
    return record


def download_file(client: Client, record: Json, variant: str = "file") -> bytes:
    return client.get(f"/media/{record['id']}/{variant}").raise_for_status().content


def download_image(client: Client, record: Json, variant: str = "file") -> Image.Image:
    return Image.open(BytesIO(download_file(client, record, variant)))


def list_stored_files(owner_id: UUID) -> list[Path]:
    return sorted(get_owner_directory(owner_id).glob("*"))


def has_color(image: Image.Image, x: float, y: float, expected: tuple[int, int, int]) -> bool:
    """`x` and `y` are fractions of the image's size."""
    pixel = image.getpixel((int(image.width * x), int(image.height * y)))
    assert isinstance(pixel, tuple)
    return all(abs(a - b) < COLOR_TOLERANCE for a, b in zip(pixel, expected, strict=True))
