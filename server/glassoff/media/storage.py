"""The files under MEDIA_DIRECTORY: one directory per account, two files per item."""

import logging
import os
import shutil
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID

import aiofiles
import aiofiles.os
from fastapi import UploadFile

from glassoff.config import get_settings
from glassoff.media.models import Media

logger = logging.getLogger(__name__)

COPY_CHUNK_BYTES = 1024 * 1024


def flush_to_disk(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


@dataclass(frozen=True)
class MediaFiles:
    file: Path
    thumbnail: Path

    def get_temporary_files(self) -> "MediaFiles":
        return MediaFiles(self.file.with_suffix(".partial"), self.thumbnail.with_suffix(".partial"))

    def rename_to(self, target: "MediaFiles") -> None:
        """Flush to disk first: the device stops sending a file once its row is committed."""
        for source, destination in ((self.thumbnail, target.thumbnail), (self.file, target.file)):
            flush_to_disk(source)
            source.replace(destination)
        # A new name is durable only once its directory is, and that directory can be new too.
        flush_to_disk(target.file.parent)
        flush_to_disk(target.file.parent.parent)

    def remove_files(self) -> None:
        """Log a failure instead of raising it: the orphan task tries again."""
        for path in (self.file, self.thumbnail):
            try:
                path.unlink(missing_ok=True)
            except OSError as error:
                logger.error("could not remove %s: %s", path, error)


def get_owner_directory(owner_id: UUID) -> Path:
    return get_settings().media_directory / str(owner_id)


def get_files(owner_id: UUID, storage_key: UUID) -> MediaFiles:
    directory = get_owner_directory(owner_id)
    return MediaFiles(directory / f"{storage_key}.file", directory / f"{storage_key}.thumbnail.jpg")


def get_stored_files(media: Media) -> MediaFiles:
    return get_files(media.owner_id, media.storage_key)


async def write_upload(upload: UploadFile, path: Path) -> None:
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    async with aiofiles.open(path, "wb") as output:
        while chunk := await upload.read(COPY_CHUNK_BYTES):
            await output.write(chunk)


def remove_owner_directory(owner_id: UUID) -> None:
    directory = get_owner_directory(owner_id)
    if directory.exists():
        shutil.rmtree(directory)
