"""The write side of sync: `lock_journal`, then read and write rows, then `record_change`."""

from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import bindparam, text
from sqlmodel import Session, col, select

from glassoff.accounts.models import User
from glassoff.errors import AccountDeletedError, NotFoundError
from glassoff.ownership import Entity
from glassoff.schemas import ApiModel
from glassoff.sync.models import SyncChange
from glassoff.sync.publisher import EventType, announce_after_commit

# These run on every write, so they are built once.
LOCK_COUNTER = (
    select(User.sync_version)
    .where(User.id == bindparam("owner_id"))
    .with_for_update(key_share=True)
)
SELECT_STATE = select(SyncChange.owner_id, col(SyncChange.record_json).is_(None)).where(
    SyncChange.id == bindparam("id"), SyncChange.entity == bindparam("entity")
)
UPSERT_CHANGE = text("""
    WITH counter AS (
        UPDATE account SET sync_version = sync_version + 1 WHERE id = :owner_id
        RETURNING sync_version
    )
    INSERT INTO sync_change (id, entity, owner_id, version, record_json)
    SELECT :id, :entity, :owner_id, sync_version, :record_json FROM counter
    ON CONFLICT (id, entity) DO UPDATE
    SET version = excluded.version, record_json = excluded.record_json
    WHERE sync_change.owner_id = excluded.owner_id
    RETURNING version
""")


class RecordState(StrEnum):
    UNKNOWN = auto()
    STORED = auto()
    TOMBSTONE = auto()


def lock_journal(db_session: Session, owner_id: UUID) -> None:
    """Serialize the owner's writes until the commit, so that versions commit in order.

    Do no file or network I/O between this call and the commit.
    """
    if db_session.connection().scalar(LOCK_COUNTER, {"owner_id": owner_id}) is None:
        raise AccountDeletedError


def get_record_state(
    db_session: Session, owner_id: UUID, entity: Entity, record_id: UUID
) -> RecordState:
    """Raise NotFoundError when the id belongs to another owner."""
    row = db_session.connection().execute(SELECT_STATE, {"id": record_id, "entity": entity}).first()
    if row is None:
        return RecordState.UNKNOWN
    stored_owner_id, is_tombstone = row
    if stored_owner_id != owner_id:
        raise NotFoundError(entity, record_id)
    return RecordState.TOMBSTONE if is_tombstone else RecordState.STORED


def record_change(
    db_session: Session,
    owner_id: UUID,
    entity: Entity,
    record_id: UUID,
    record: ApiModel | None,
    event_type: EventType = "sync",
) -> None:
    """Give `record`, or a tombstone for None, the next version. Announce it after the commit."""
    parameters = {
        "id": record_id,
        "entity": entity,
        "owner_id": owner_id,
        "record_json": None if record is None else record.model_dump_json(),
    }
    if db_session.connection().scalar(UPSERT_CHANGE, parameters) is None:
        raise NotFoundError(entity, record_id)
    announce_after_commit(db_session, owner_id, event_type)
