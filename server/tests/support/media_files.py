"""Generated photos and videos. The app's end-to-end tests run this module to get theirs."""

import sys
from fractions import Fraction
from io import BytesIO
from pathlib import Path

import av
from PIL import ExifTags, Image

RED = (220, 30, 30)
BLUE = (30, 60, 220)
VIDEO_LOCATION = "+36.9514-122.0261/"


def create_image(size: tuple[int, int]) -> Image.Image:
    """The left half is red and the right half blue, so that a rotation shows."""
    image = Image.new("RGB", size, BLUE)
    image.paste(RED, (0, 0, size[0] // 2, size[1]))
    return image


def create_photo(size: tuple[int, int] = (64, 48), image_format: str = "JPEG") -> bytes:
    output = BytesIO()
    create_image(size).save(output, image_format)
    return output.getvalue()


def create_camera_photo(size: tuple[int, int] = (4000, 3000), orientation: int = 6) -> bytes:
    """Orientation 6 is shown turned clockwise, with the red half on top."""
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.IFD.GPSInfo] = {
        ExifTags.GPS.GPSLatitudeRef: "N",
        ExifTags.GPS.GPSLatitude: (36.0, 57.0, 5.0),
    }
    output = BytesIO()
    create_image(size).save(output, "JPEG", exif=exif)
    return output.getvalue()


def create_video(
    duration_s: float = 2,
    *,
    container_format: str = "mp4",
    container_options: dict[str, str] | None = None,
    location_tag: str | None = None,
    rotation: int = 0,
    size: tuple[int, int] = (64, 48),
) -> bytes:
    """`rotation` is in counterclockwise degrees."""
    frames_per_second = 2
    output = BytesIO()
    with av.open(output, "w", container_format, container_options=container_options) as container:
        if location_tag:
            container.metadata[location_tag] = VIDEO_LOCATION
        stream = container.add_stream("h264", rate=Fraction(frames_per_second))
        stream.cctx.width, stream.cctx.height = size
        stream.set_display_rotation(rotation)
        for _ in range(round(duration_s * frames_per_second)):
            container.mux(stream.encode(av.VideoFrame.from_image(create_image(size))))
        container.mux(stream.encode(None))
    return output.getvalue()


if __name__ == "__main__":
    for name, content in {
        "photo.jpg": create_photo((1600, 1200)),
        "camera.jpg": create_camera_photo(),
        "photo.webp": create_photo(image_format="WEBP"),
        "video.mp4": create_video(24, size=(640, 360)),
        "long.mp4": create_video(61),
    }.items():
        (Path(sys.argv[1]) / name).write_bytes(content)
