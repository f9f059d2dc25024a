from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from glassoff.boards.schemas import BoardRecord
from glassoff.media.schemas import MediaRecord
from glassoff.schemas import ApiModel, Text
from glassoff.sessions.schemas import SessionRecord
from glassoff.spots.schemas import SpotRecord
from glassoff.sync.publisher import EventType


class SessionChange(ApiModel):
    entity: Literal["session"]
    id: UUID
    record: SessionRecord | None


class BoardChange(ApiModel):
    entity: Literal["board"]
    id: UUID
    record: BoardRecord


class SpotChange(ApiModel):
    entity: Literal["spot"]
    id: UUID
    record: SpotRecord


class MediaChange(ApiModel):
    entity: Literal["media"]
    id: UUID
    record: MediaRecord | None


Change = Annotated[
    SessionChange | BoardChange | SpotChange | MediaChange, Field(discriminator="entity")
]


class SyncPage(ApiModel):
    """The changes after a cursor, oldest first. A null record is a tombstone."""

    changes: list[Change]
    next_cursor: int
    has_more: bool
    sync_epoch: UUID


class SocketCredentials(ApiModel):
    token: Text


class SyncEvent(ApiModel):
    type: EventType
    sync_version: int
