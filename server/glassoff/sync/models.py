from uuid import UUID

from sqlalchemy import BigInteger, Index
from sqlmodel import Field, SQLModel


class SyncChange(SQLModel, table=True):
    """The newest version of one record, as the JSON that a pull sends. None is a tombstone."""

    __tablename__ = "sync_change"
    __table_args__ = (Index("ix_sync_change_owner_version", "owner_id", "version", unique=True),)

    id: UUID = Field(primary_key=True)
    entity: str = Field(primary_key=True)
    owner_id: UUID = Field(foreign_key="account.id", ondelete="CASCADE")
    version: int = Field(sa_type=BigInteger)
    record_json: str | None


class SyncEpoch(SQLModel, table=True):
    """One row, which the restore command replaces."""

    __tablename__ = "sync_epoch"

    id: UUID = Field(primary_key=True)
