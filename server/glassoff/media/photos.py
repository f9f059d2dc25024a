"""Checks an uploaded photo, and leaves it as an upright JPEG without a location."""

import struct
from pathlib import Path

from PIL import ExifTags, Image, ImageOps

from glassoff.media.content import (
    MediaContent,
    TooManyPixelsError,
    UnsupportedMediaError,
    check_pixel_count,
    check_size,
    write_jpeg,
    write_thumbnail,
)
from glassoff.media.storage import MediaFiles

MAX_PHOTO_BYTES = 30 * 1024 * 1024
PHOTO_FORMATS = ("JPEG", "PNG", "WEBP")
PHOTO_QUALITY = 92
UPRIGHT_ORIENTATION = 1


def needs_conversion(image: Image.Image) -> bool:
    """The app's own photos need none, so they keep their bytes."""
    exif = image.getexif()
    return (
        image.format != "JPEG"
        or exif.get(ExifTags.Base.Orientation, UPRIGHT_ORIENTATION) != UPRIGHT_ORIENTATION
        or ExifTags.IFD.GPSInfo in exif
        or "xmp" in image.info
    )


def decode_photo(path: Path) -> tuple[Image.Image, bool]:
    """Return the upright pixels, and whether the file needs conversion."""
    try:
        with Image.open(path, formats=PHOTO_FORMATS) as image:
            check_size(path, MAX_PHOTO_BYTES)
            check_pixel_count(*image.size)
            is_conversion_needed = needs_conversion(image)
            ImageOps.exif_transpose(image, in_place=True)
            return image, is_conversion_needed
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError from error
    # Pillow reports damaged pixels and damaged EXIF data with each of these.
    except (OSError, SyntaxError, ValueError, TypeError, IndexError, struct.error) as error:
        raise UnsupportedMediaError from error


def process_photo(files: MediaFiles) -> MediaContent:
    image, is_conversion_needed = decode_photo(files.file)
    content = MediaContent("photo", "image/jpeg", *image.size)
    if is_conversion_needed:
        write_jpeg(image, files.file, PHOTO_QUALITY)
    write_thumbnail(image, files.thumbnail)
    return content
