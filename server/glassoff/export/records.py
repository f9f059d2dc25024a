"""The JSON files of an export. docs/export.md describes every field."""

from collections.abc import Iterator
from dataclasses import asdict
from datetime import datetime, timedelta, timezone
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlmodel import Session, col, select

from glassoff.boards.models import Board
from glassoff.boards.schemas import BoardRecord
from glassoff.conditions.built_in_spots import load_built_in_spots
from glassoff.media.models import Media
from glassoff.media.schemas import MediaRecord
from glassoff.ownership import select_owned
from glassoff.sessions.models import SurfSession
from glassoff.sessions.schemas import SessionRecord
from glassoff.sessions.snapshot import embed_conditions
from glassoff.spots.models import Spot
from glassoff.spots.schemas import SpotRecord

JsonObject = dict[str, Any]

ROWS_PER_FETCH = 200
SYNC_FIELDS = {"field_timestamps", "replaced_note_timestamps", "deleted"}
EXTENSIONS_BY_CONTENT_TYPE = {"image/jpeg": "jpg", "video/mp4": "mp4", "video/quicktime": "mov"}


def get_local_start(start_at: datetime, utc_offset_min: int) -> datetime:
    return start_at.astimezone(timezone(timedelta(minutes=utc_offset_min)))


def iterate_sessions(db_session: Session, owner_id: UUID) -> Iterator[JsonObject]:
    statement = select_owned(SurfSession, owner_id).order_by(col(SurfSession.start_at))
    for row in db_session.exec(statement.execution_options(yield_per=ROWS_PER_FETCH)):
        session = embed_conditions(SessionRecord.model_validate(row))
        local_start = get_local_start(session.start_at, session.utc_offset_min)
        yield session.model_dump(mode="json", exclude=SYNC_FIELDS) | {
            "localStartAt": local_start.isoformat()
        }


def iterate_boards(db_session: Session, owner_id: UUID) -> Iterator[JsonObject]:
    statement = select_owned(Board, owner_id).where(col(Board.deleted).is_(False))
    for row in db_session.exec(statement.order_by(col(Board.created_at))):
        yield BoardRecord.model_validate(row).model_dump(mode="json", exclude=SYNC_FIELDS)


def iterate_spots(db_session: Session, owner_id: UUID) -> Iterator[JsonObject]:
    """Yield the custom spots, then the built-in ones that a session refers to."""
    statement = select_owned(Spot, owner_id).where(col(Spot.deleted).is_(False))
    for row in db_session.exec(statement.order_by(col(Spot.created_at))):
        yield SpotRecord.model_validate(row).model_dump(mode="json", exclude=SYNC_FIELDS)

    used_ids = select(SurfSession.spot_id).where(SurfSession.owner_id == owner_id).distinct()
    built_in_spots = load_built_in_spots()
    for spot_id in sorted(built_in_spots.keys() & set(db_session.exec(used_ids))):
        spot = built_in_spots[spot_id]
        fields = {to_camel(name): value for name, value in asdict(spot).items()}
        yield fields | {"tideStationId": spot.tide_station_id, "builtIn": True}


def iterate_media(db_session: Session, owner_id: UUID) -> Iterator[tuple[Media, str]]:
    """Yield each item with its name in the archive, which holds no text of the user's."""
    statement = (
        select(Media, SurfSession.start_at, SurfSession.utc_offset_min)
        .join(SurfSession)
        .where(Media.owner_id == owner_id)
        .order_by(col(SurfSession.start_at), col(Media.created_at))
        .execution_options(yield_per=ROWS_PER_FETCH)
    )
    for media, start_at, utc_offset_min in db_session.exec(statement):
        date = get_local_start(start_at, utc_offset_min).date()
        yield media, f"media/{date}/{media.id}.{EXTENSIONS_BY_CONTENT_TYPE[media.content_type]}"


def describe_media(media: Media, archive_name: str | None) -> JsonObject:
    return MediaRecord.model_validate(media).model_dump(mode="json") | {"file": archive_name}
