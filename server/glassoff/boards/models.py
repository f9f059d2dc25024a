from sqlalchemy import Index

from glassoff.sync.store import SyncedRow


class Board(SyncedRow, table=True):
    __tablename__ = "board"
    __table_args__ = (Index("ix_board_owner", "owner_id", "created_at", "id"),)
    entity = "board"

    name: str
    type: str
    length_in: float | None
    retired: bool
    deleted: bool
