"""Keyset paging for the list routes, newest first."""

from collections.abc import Callable
from datetime import UTC, datetime, timedelta
from typing import Annotated
from uuid import UUID

from fastapi import Query
from pydantic import Field
from sqlalchemy import literal, tuple_
from sqlmodel import Session, col
from sqlmodel.sql.expression import SelectOfScalar

from glassoff.ownership import RecordT
from glassoff.schemas import ApiModel, ItemT, Page

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)


class PageParameters(ApiModel):
    cursor: Annotated[str, Field(pattern=r"^-?[0-9]{1,16}_[0-9a-f]{32}$")] | None = None
    limit: Annotated[int, Field(ge=1, le=500)] = 100


PageQuery = Annotated[PageParameters, Query()]


def get_page(
    db_session: Session,
    model: type[RecordT],
    statement: SelectOfScalar[RecordT],
    parameters: PageParameters,
    convert: Callable[[RecordT], ItemT],
    time_field: str = "created_at",
) -> Page[ItemT]:
    """Return the rows of `statement` that follow the cursor, ordered by `time_field` and id."""
    time_column, id_column = col(getattr(model, time_field)), col(model.id)
    if parameters.cursor:
        microseconds, record_id = parameters.cursor.split("_")
        position = tuple_(
            literal(EPOCH + int(microseconds) * MICROSECOND), literal(UUID(record_id))
        )
        statement = statement.where(tuple_(time_column, id_column) < position)
    statement = statement.order_by(time_column.desc(), id_column.desc())
    rows = db_session.exec(statement.limit(parameters.limit + 1)).all()

    next_cursor = None
    if len(rows) > parameters.limit:
        last_row = rows[parameters.limit - 1]
        next_cursor = f"{(getattr(last_row, time_field) - EPOCH) // MICROSECOND}_{last_row.id.hex}"
    return Page(items=[convert(row) for row in rows[: parameters.limit]], next_cursor=next_cursor)
