"""Builds the ZIP as a stream: the JSON waits in temporary files, the media where it is."""

from collections.abc import Iterable, Iterator
from datetime import datetime
from pathlib import Path
from uuid import UUID

from pydantic_core import to_json
from sqlmodel import Session
from zipstream import ZipStream

from glassoff.accounts.models import User
from glassoff.accounts.schemas import UserPublic
from glassoff.database import open_transaction
from glassoff.errors import AccountDeletedError
from glassoff.export import records
from glassoff.export.records import JsonObject
from glassoff.media.storage import get_stored_files

FORMAT_VERSION = 1


def format_json(value: JsonObject) -> str:
    return to_json(value, indent=2).decode()


def write_json_array(path: Path, objects: Iterable[JsonObject]) -> None:
    """Write one object at a time, so that a long journal is never in memory."""
    with path.open("w", encoding="utf-8") as file:
        file.write("[")
        for index, value in enumerate(objects):
            file.write(f"{',' if index else ''}\n{format_json(value)}")
        file.write("\n]\n")


def add_media_files(
    archive: ZipStream, db_session: Session, owner_id: UUID
) -> Iterator[JsonObject]:
    """Add each file to `archive` and yield its record, with a null `file` if it is missing."""
    for media, archive_name in records.iterate_media(db_session, owner_id):
        try:
            archive.add_path(get_stored_files(media).file, archive_name)
        except FileNotFoundError:
            yield records.describe_media(media, None)
        else:
            yield records.describe_media(media, archive_name)


def create_archive(owner_id: UUID, exported_at: datetime, json_directory: Path) -> ZipStream:
    """Read one snapshot of the account. `json_directory` must outlive the stream."""
    # Photos and videos do not compress, and stored entries make the total size known.
    archive = ZipStream(sized=True)
    with open_transaction() as db_session:
        db_session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        user = db_session.get(User, owner_id)
        if user is None:
            raise AccountDeletedError
        account = UserPublic.model_validate(user).model_dump(mode="json")
        header = {"formatVersion": FORMAT_VERSION, "exportedAt": exported_at.isoformat()}
        archive.add(format_json(header | account), "account.json")

        for name, objects in {
            "sessions.json": records.iterate_sessions(db_session, owner_id),
            "boards.json": records.iterate_boards(db_session, owner_id),
            "spots.json": records.iterate_spots(db_session, owner_id),
            "media.json": add_media_files(archive, db_session, owner_id),
        }.items():
            write_json_array(json_directory / name, objects)
            archive.add_path(json_directory / name, name)
    return archive
