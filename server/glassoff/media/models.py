from typing import Any
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from glassoff.ownership import OwnedRecord


class Media(OwnedRecord, table=True):
    __tablename__ = "media"
    __table_args__ = (Index("ix_media_owner_created", "owner_id", "created_at", "id"),)
    entity = "media"

    session_id: UUID = Field(foreign_key="surf_session.id", ondelete="CASCADE", index=True)
    kind: str
    width: int
    height: int
    duration_s: float | None
    # No foreign key: an edit can arrive before its original, and can outlive it.
    edited_from_id: UUID | None
    photo_edit: dict[str, Any] | None = Field(sa_type=JSONB(none_as_null=True))
    content_type: str
    # Names the files. It is new for each upload, so a repeated one overwrites nothing.
    storage_key: UUID
