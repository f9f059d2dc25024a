"""Owner scoping: every query for an account's records starts from `select_owned`."""

from datetime import datetime
from typing import ClassVar, Literal, TypeVar
from uuid import UUID

from sqlmodel import Field, Session, SQLModel, select
from sqlmodel.sql.expression import SelectOfScalar

from glassoff.errors import NotFoundError

Entity = Literal["session", "board", "spot", "media"]


class OwnedRecord(SQLModel):
    entity: ClassVar[Entity]

    id: UUID = Field(primary_key=True)
    owner_id: UUID = Field(foreign_key="account.id", ondelete="CASCADE")
    created_at: datetime


RecordT = TypeVar("RecordT", bound=OwnedRecord)


def select_owned(model: type[RecordT], owner_id: UUID) -> SelectOfScalar[RecordT]:
    return select(model).where(model.owner_id == owner_id)


def get_owned(
    db_session: Session, model: type[RecordT], owner_id: UUID, record_id: UUID
) -> RecordT:
    record = db_session.exec(select_owned(model, owner_id).where(model.id == record_id)).first()
    if record is None:
        raise NotFoundError(model.entity, record_id)
    return record


def has_owned(
    db_session: Session, model: type[OwnedRecord], owner_id: UUID, **column_values: object
) -> bool:
    statement = select_owned(model, owner_id).filter_by(**column_values)
    return db_session.exec(select(statement.exists())).one()
