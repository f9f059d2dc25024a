"""Checks an uploaded video, erases its tags and writes its poster."""

from pathlib import Path

import av
from PIL import Image

from glassoff.errors import ApiError
from glassoff.media.content import (
    MAX_PIXEL_COUNT,
    MediaContent,
    UnsupportedMediaError,
    check_pixel_count,
    check_size,
    write_thumbnail,
)
from glassoff.media.mp4 import erase_tags
from glassoff.media.storage import MediaFiles

MAX_VIDEO_BYTES = 500 * 1024 * 1024
# Counted in whole seconds, as phones do: a recording capped at 60 s runs a few frames over.
MAX_VIDEO_DURATION_S = 60
QUICKTIME_BRAND = "qt  "


def decode_video(path: Path) -> tuple[MediaContent, Image.Image]:
    """Return the video's properties and its first frame, upright."""
    # Naming the demuxer rules out the formats that refer to other files or to addresses.
    options = {"max_pixels": str(MAX_PIXEL_COUNT)}
    with av.open(path, "r", format="mp4", options=options) as container:
        stream = next(iter(container.streams.video), None)
        if stream is None or stream.cctx is None or container.duration is None:
            raise UnsupportedMediaError
        duration_s = container.duration / av.time_base
        if int(duration_s) > MAX_VIDEO_DURATION_S:
            message = f"video must last at most {MAX_VIDEO_DURATION_S} s, found {duration_s:.1f} s"
            raise ApiError(422, "video_too_long", message)
        check_pixel_count(stream.cctx.width, stream.cctx.height)
        stream.cctx.options.update(options)
        frame = next(container.decode(stream), None)
        if frame is None:
            raise UnsupportedMediaError
        poster = frame.to_image().rotate(frame.rotation, expand=True)
        is_quicktime = container.metadata.get("major_brand") == QUICKTIME_BRAND
    content_type = "video/quicktime" if is_quicktime else "video/mp4"
    return MediaContent("video", content_type, *poster.size, round(duration_s, 3)), poster


def process_video(files: MediaFiles) -> MediaContent:
    check_size(files.file, MAX_VIDEO_BYTES)
    # Erasing comes first, so that the file that is checked is the one that is stored.
    erase_tags(files.file)
    try:
        content, poster = decode_video(files.file)
    except av.FFmpegError as error:
        raise UnsupportedMediaError from error
    write_thumbnail(poster, files.thumbnail)
    return content
