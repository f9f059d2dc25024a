"""Writes to the forecast store. The caller commits."""

from contextlib import closing
from dataclasses import asdict
from datetime import UTC, datetime, timedelta
from pathlib import Path

from sqlalchemy import tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete, func, select

from glassoff.conditions.forecasts.grib import EncodedStep, decode_step, read_steps
from glassoff.conditions.forecasts.models import STEP_KEY_COLUMNS, ForecastStep, ForecastTile
from glassoff.conditions.forecasts.quantities import Quantity
from glassoff.conditions.forecasts.tiles import pack_tiles

COPY_TILES = "COPY forecast_tile (step_id, tile_index, content) FROM STDIN (FORMAT BINARY)"


def import_file(db_session: Session, path: Path) -> int:
    """Return the number of steps stored. On InvalidForecastFileError, none are."""
    steps = read_steps(path)
    with db_session.begin_nested():
        return sum(_store_step(db_session, step) for step in steps)


def delete_expired_steps(db_session: Session, retention: timedelta) -> int:
    is_expired = col(ForecastStep.imported_at) < datetime.now(UTC) - retention
    return db_session.exec(delete(ForecastStep).where(is_expired)).rowcount


def get_newest_valid_time(db_session: Session) -> datetime | None:
    """Gust files are not counted: without waves they fill nothing."""
    statement = select(func.max(ForecastStep.valid_at)).where(
        ForecastStep.quantity != Quantity.GUST
    )
    return db_session.exec(statement).one()


def _store_step(db_session: Session, step: EncodedStep) -> bool:
    step_id = _upsert_step(db_session, step)
    if step_id is None:
        return False
    tiles = pack_tiles(decode_step(step))
    db_session.exec(delete(ForecastTile).where(col(ForecastTile.step_id) == step_id))
    with (
        closing(db_session.connection().connection.cursor()) as cursor,
        cursor.copy(COPY_TILES) as copy,
    ):
        copy.set_types(["int8", "int4", "bytea"])
        for index, content in tiles.items():
            copy.write_row((step_id, index, content))
    return True


def _upsert_step(db_session: Session, step: EncodedStep) -> int | None:
    """Return the step's id, or None when the stored one ranks at least as high.

    Real data outranks a sample, then the newer run wins, then the more complete file. The id is
    kept, so a concurrent lookup finds either the old tiles or the new ones.
    """
    header = step.header
    attributes = {
        "run_at": header.run_at,
        "message_count": len(step.messages),
        "is_sample": header.is_sample,
        "imported_at": datetime.now(UTC),
    }
    stored_rank = tuple_(
        ~col(ForecastStep.is_sample), col(ForecastStep.run_at), col(ForecastStep.message_count)
    )
    statement = (
        insert(ForecastStep)
        .values(
            valid_at=header.valid_at,
            quantity=step.quantity.value,
            **asdict(header.grid),
            **attributes,
        )
        .on_conflict_do_update(
            index_elements=STEP_KEY_COLUMNS,
            set_=attributes,
            where=stored_rank < (not header.is_sample, header.run_at, len(step.messages)),
        )
        .returning(col(ForecastStep.id))
    )
    return db_session.scalar(statement)
