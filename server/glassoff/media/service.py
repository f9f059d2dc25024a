"""Reads, updates and deletes media rows. uploads.py creates them."""

from uuid import UUID

from sqlmodel import Session

from glassoff.database import open_transaction, run_after_commit
from glassoff.media.models import Media
from glassoff.media.schemas import MediaRecord, MediaUpdate
from glassoff.media.storage import get_stored_files
from glassoff.ownership import get_owned, select_owned
from glassoff.sync.changes import RecordState, get_record_state, lock_journal, record_change


def load_media(owner_id: UUID, media_id: UUID) -> Media:
    """Use a transaction of its own, so that a download holds no connection."""
    with open_transaction() as db_session:
        return get_owned(db_session, Media, owner_id, media_id)


def update_media(
    db_session: Session, owner_id: UUID, media_id: UUID, request: MediaUpdate
) -> Media | None:
    """Return None for a deleted item, which no write changes."""
    lock_journal(db_session, owner_id)
    if get_record_state(db_session, owner_id, "media", media_id) is RecordState.TOMBSTONE:
        return None
    media = get_owned(db_session, Media, owner_id, media_id)
    if request.created_at not in (None, media.created_at):
        media.created_at = request.created_at
        record_change(db_session, owner_id, "media", media.id, MediaRecord.model_validate(media))
    return media


def remove_media(db_session: Session, media: Media) -> None:
    run_after_commit(db_session, get_stored_files(media).remove_files)
    record_change(db_session, media.owner_id, "media", media.id, None)
    db_session.delete(media)


def delete_media(db_session: Session, owner_id: UUID, media_id: UUID) -> None:
    lock_journal(db_session, owner_id)
    state = get_record_state(db_session, owner_id, "media", media_id)
    if state is RecordState.STORED:
        remove_media(db_session, get_owned(db_session, Media, owner_id, media_id))
    elif state is RecordState.UNKNOWN:
        record_change(db_session, owner_id, "media", media_id, None)


def delete_session_media(db_session: Session, owner_id: UUID, session_id: UUID) -> None:
    """Call under `lock_journal`, before the session's row is deleted."""
    statement = select_owned(Media, owner_id).where(Media.session_id == session_id)
    for media in db_session.exec(statement).all():
        remove_media(db_session, media)
    db_session.flush()
