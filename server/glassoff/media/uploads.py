"""Stores an upload: temporary files, then their checks, then the rename, then the row."""

import logging
from dataclasses import asdict
from datetime import UTC, datetime
from uuid import UUID, uuid4

from anyio import CapacityLimiter, to_thread
from sqlmodel import Session, func

from glassoff.database import open_transaction
from glassoff.errors import ApiError, InvalidFieldError, NotFoundError
from glassoff.media.content import MediaContent
from glassoff.media.models import Media
from glassoff.media.mp4 import is_mp4
from glassoff.media.photos import process_photo
from glassoff.media.schemas import MediaRecord, MediaUpload
from glassoff.media.storage import MediaFiles, get_files, get_stored_files, write_upload
from glassoff.media.videos import process_video
from glassoff.ownership import get_owned, select_owned
from glassoff.sync.changes import RecordState, get_record_state, lock_journal, record_change

logger = logging.getLogger(__name__)

# The app stops at 20. The margin lets two offline devices fill the same session.
MAX_MEDIA_PER_SESSION = 100
# A decoded photo takes up to 160 MB.
DECODING_LIMITER = CapacityLimiter(2)


def process_file(files: MediaFiles) -> MediaContent:
    return process_video(files) if is_mp4(files.file) else process_photo(files)


def check_edit(
    db_session: Session, owner_id: UUID, upload: MediaUpload, content: MediaContent
) -> None:
    if upload.edited_from_id is None:
        if upload.photo_edit is not None:
            raise InvalidFieldError("editedFromId", "must be present when photoEdit is")
        return
    if content.kind != "photo":
        raise InvalidFieldError("editedFromId", "must be absent for a video")
    # Refuses another owner's id. An unknown one is accepted, since its upload can follow.
    get_record_state(db_session, owner_id, "media", upload.edited_from_id)


def check_media_count(db_session: Session, owner_id: UUID, session_id: UUID) -> None:
    statement = select_owned(Media, owner_id).where(Media.session_id == session_id)
    media_count = db_session.scalar(statement.with_only_columns(func.count()))
    if (media_count or 0) >= MAX_MEDIA_PER_SESSION:
        message = f"session {session_id} already has {MAX_MEDIA_PER_SESSION} media"
        raise ApiError(422, "too_many_media", message)


def get_or_create_media(
    owner_id: UUID, upload: MediaUpload, content: MediaContent, storage_key: UUID
) -> Media | None:
    """Return None when the item or its session is deleted."""
    with open_transaction() as db_session:
        lock_journal(db_session, owner_id)
        state = get_record_state(db_session, owner_id, "media", upload.id)
        if state is RecordState.TOMBSTONE:
            return None
        if state is RecordState.STORED:
            return get_owned(db_session, Media, owner_id, upload.id)

        session_state = get_record_state(db_session, owner_id, "session", upload.session_id)
        if session_state is RecordState.UNKNOWN:
            raise NotFoundError("session", upload.session_id)
        if session_state is RecordState.TOMBSTONE:
            record_change(db_session, owner_id, "media", upload.id, None)
            return None
        check_edit(db_session, owner_id, upload, content)
        check_media_count(db_session, owner_id, upload.session_id)

        media = Media(
            id=upload.id,
            owner_id=owner_id,
            session_id=upload.session_id,
            edited_from_id=upload.edited_from_id,
            photo_edit=upload.photo_edit.model_dump(mode="json") if upload.photo_edit else None,
            created_at=upload.created_at or datetime.now(UTC),
            storage_key=storage_key,
            **asdict(content),
        )
        record_change(db_session, owner_id, "media", media.id, MediaRecord.model_validate(media))
        db_session.add(media)
        return media


def commit_upload(
    owner_id: UUID, upload: MediaUpload, content: MediaContent, storage_key: UUID
) -> Media | None:
    """A database error leaves the files to the orphan task, as the commit may have succeeded."""
    files = get_files(owner_id, storage_key)
    files.get_temporary_files().rename_to(files)
    try:
        media = get_or_create_media(owner_id, upload, content, storage_key)
    except ApiError:
        files.remove_files()
        raise
    if media is None or media.storage_key != storage_key:
        # After a restore from backup, a row can be without its file.
        if media and not get_stored_files(media).file.exists():
            files.rename_to(get_stored_files(media))
        files.remove_files()
    return media


async def store_upload(owner_id: UUID, upload: MediaUpload) -> Media | None:
    """Return the row that has the upload's id, or None when it is deleted."""
    storage_key = uuid4()
    temporary_files = get_files(owner_id, storage_key).get_temporary_files()
    try:
        await write_upload(upload.file, temporary_files.file)
        content = await to_thread.run_sync(process_file, temporary_files, limiter=DECODING_LIMITER)
        return await to_thread.run_sync(commit_upload, owner_id, upload, content, storage_key)
    except OSError as error:
        logger.error("MEDIA_DIRECTORY is not writable: %s", error)
        raise ApiError(503, "service_unavailable", "the media storage is unavailable") from error
    finally:
        await to_thread.run_sync(temporary_files.remove_files)
