"""What the photo and video checks have in common."""

from dataclasses import dataclass
from pathlib import Path

from PIL import Image

from glassoff.errors import ApiError
from glassoff.media.schemas import MediaKind

MAX_PIXEL_COUNT = 40_000_000
# The longest edge that a JPEG can have.
MAX_EDGE_PX = 65_500
THUMBNAIL_EDGE_PX = 1024
THUMBNAIL_QUALITY = 80


@dataclass(frozen=True)
class MediaContent:
    kind: MediaKind
    content_type: str
    width: int
    height: int
    duration_s: float | None = None


class UnsupportedMediaError(ApiError):
    def __init__(self) -> None:
        message = "file must be an intact JPEG, PNG or WebP photo, or an MP4 or QuickTime video"
        super().__init__(415, "unsupported_media", message)


class TooManyPixelsError(ApiError):
    def __init__(self) -> None:
        message = f"file must have at most {MAX_PIXEL_COUNT} pixels, and {MAX_EDGE_PX} on an edge"
        super().__init__(422, "too_many_pixels", message)


def check_size(path: Path, max_size_bytes: int) -> None:
    if path.stat().st_size > max_size_bytes:
        raise ApiError(413, "payload_too_large", f"file must be at most {max_size_bytes} bytes")


def check_pixel_count(width: int, height: int) -> None:
    if width * height > MAX_PIXEL_COUNT or max(width, height) > MAX_EDGE_PX:
        raise TooManyPixelsError


def write_jpeg(image: Image.Image, path: Path, quality: int) -> None:
    """Write the pixels and their color profile, and no other metadata."""
    icc_profile = image.info.get("icc_profile") if image.mode in ("RGB", "RGBA") else None
    pixels = image.convert("RGB")
    pixels.info = {}
    pixels.save(path, "JPEG", quality=quality, icc_profile=icc_profile)


def write_thumbnail(image: Image.Image, path: Path) -> None:
    """Shrink `image` in place and write it."""
    image.thumbnail((THUMBNAIL_EDGE_PX, THUMBNAIL_EDGE_PX))
    write_jpeg(image, path, THUMBNAIL_QUALITY)
