"""The read side of sync."""

import json
from uuid import UUID

from sqlalchemy import String, cast
from sqlmodel import Session, col, select

from glassoff.sync.models import SyncChange, SyncEpoch


def serialize_sync_page(db_session: Session, owner_id: UUID, cursor: int, limit: int) -> str:
    """Return a SyncPage as JSON.

    Each record was validated and serialized when it was written, so the stored text is
    joined without parsing it. One statement reads all entities, and so one snapshot.
    """
    sync_epoch = db_session.exec(select(SyncEpoch.id)).one()
    statement = (
        select(
            SyncChange.version,
            SyncChange.entity,
            cast(SyncChange.id, String),
            SyncChange.record_json,
        )
        .where(SyncChange.owner_id == owner_id, SyncChange.version > cursor)
        .order_by(col(SyncChange.version))
        .limit(limit + 1)
    )
    rows = db_session.connection().execute(statement).all()
    page_rows = rows[:limit]
    changes = ",".join(
        f'{{"entity":"{entity}","id":"{record_id}","record":{record_json or "null"}}}'
        for _, entity, record_id, record_json in page_rows
    )
    next_cursor = page_rows[-1].version if page_rows else cursor
    return (
        f'{{"changes":[{changes}],"nextCursor":{next_cursor},'
        f'"hasMore":{json.dumps(len(rows) > limit)},"syncEpoch":"{sync_epoch}"}}'
    )
