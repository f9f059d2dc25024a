"""Stores a merged session, board or spot."""

from datetime import UTC, datetime
from typing import TypeVar
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, Session

from glassoff.ownership import OwnedRecord
from glassoff.sync.changes import record_change
from glassoff.sync.merge import SyncedRecord
from glassoff.sync.publisher import EventType

SyncedRecordT = TypeVar("SyncedRecordT", bound=SyncedRecord)


class SyncedRow(OwnedRecord):
    updated_at: datetime
    field_timestamps: dict[str, str] = Field(sa_type=JSONB)


def insert_record(
    db_session: Session, model: type[SyncedRow], owner_id: UUID, record: SyncedRecordT
) -> SyncedRecordT:
    db_session.add(model(owner_id=owner_id, **record.get_column_values()))
    record_change(db_session, owner_id, model.entity, record.id, record)
    return record


def update_record(
    db_session: Session, row: SyncedRow, record: SyncedRecordT, event_type: EventType = "sync"
) -> SyncedRecordT:
    """A write that changes nothing gets no version, so a retry wakes no other device."""
    if record == record.model_validate(row):
        return record
    record = record.model_copy(update={"updated_at": datetime.now(UTC)})
    row.sqlmodel_update(record.get_column_values())
    record_change(db_session, row.owner_id, row.entity, row.id, record, event_type)
    return record
