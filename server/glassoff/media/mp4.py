"""Reads the box structure that MP4 and QuickTime files share (ISO/IEC 14496-12)."""

import struct
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path
from typing import BinaryIO

from glassoff.media.content import UnsupportedMediaError

HEADER = struct.Struct(">I4s")
LARGE_SIZE = struct.Struct(">Q")
SIZE_TO_END_OF_FILE = 0
SIZE_IN_NEXT_FIELD = 1
MAX_SIBLING_BOX_COUNT = 10_000
ZEROS = bytes(64 * 1024)

# Android writes the location to udta, iOS to meta, and editors write XMP to uuid.
METADATA_BOX_TYPES = {b"udta", b"meta", b"uuid"}
FIRST_BOX_TYPES = {b"ftyp", b"moov", b"mdat", b"wide"}


@dataclass(frozen=True)
class Box:
    type: bytes
    start: int
    payload_start: int
    end: int


def is_mp4(path: Path) -> bool:
    with path.open("rb") as file:
        return file.read(HEADER.size)[4:] in FIRST_BOX_TYPES


def iterate_boxes(file: BinaryIO, start: int, end: int) -> Iterator[Box]:
    for _ in range(MAX_SIBLING_BOX_COUNT):
        if end - start < HEADER.size:
            return
        file.seek(start)
        size, box_type = HEADER.unpack(file.read(HEADER.size))
        if size == SIZE_IN_NEXT_FIELD and end - file.tell() >= LARGE_SIZE.size:
            (size,) = LARGE_SIZE.unpack(file.read(LARGE_SIZE.size))
        elif size == SIZE_TO_END_OF_FILE:
            size = end - start
        # Samsung appends data that is no box, so an impossible size ends the list.
        if not file.tell() <= start + size <= end:
            return
        yield Box(box_type, start, file.tell(), start + size)
        start += size
    raise UnsupportedMediaError


def erase_box(file: BinaryIO, box: Box) -> None:
    """Turn the box into padding of the same size, so that every sample offset stays valid."""
    file.seek(box.start + 4)
    file.write(b"free")
    file.seek(box.payload_start)
    while file.tell() < box.end:
        file.write(ZEROS[: box.end - file.tell()])


def erase_metadata_boxes(file: BinaryIO, start: int, end: int, parent_types: list[bytes]) -> None:
    for box in iterate_boxes(file, start, end):
        if box.type in METADATA_BOX_TYPES:
            erase_box(file, box)
        elif box.type in parent_types[:1]:
            erase_metadata_boxes(file, box.payload_start, box.end, parent_types[1:])


def erase_tags(path: Path) -> None:
    """Erase the location and the other tags of the file, the movie and each track, in place."""
    with path.open("r+b") as file:
        erase_metadata_boxes(file, 0, path.stat().st_size, [b"moov", b"trak"])
