from uuid import UUID

from sqlmodel import Session, col

from glassoff.conditions.built_in_spots import BuiltInSpot, load_built_in_spots
from glassoff.conditions.tides.stations import find_nearest_station
from glassoff.errors import InUseError
from glassoff.ownership import get_owned, has_owned, select_owned
from glassoff.schemas import get_sent_values
from glassoff.sessions.models import SurfSession
from glassoff.spots.models import Spot
from glassoff.spots.names import make_name_unique
from glassoff.spots.schemas import SpotCreate, SpotRecord, SpotUpdate
from glassoff.sync.changes import RecordState, get_record_state, lock_journal
from glassoff.sync.store import insert_record, update_record


def get_spot_location(db_session: Session, owner_id: UUID, spot_id: str) -> BuiltInSpot | Spot:
    """Resolve a session's `spot_id`: a built-in spot's id or a custom spot's UUID."""
    return load_built_in_spots().get(spot_id) or get_owned(
        db_session, Spot, owner_id, UUID(spot_id)
    )


def is_spot_in_use(db_session: Session, spot: Spot) -> bool:
    return has_owned(db_session, SurfSession, spot.owner_id, spot_id=str(spot.id))


def correct_duplicate_name(db_session: Session, owner_id: UUID, record: SpotRecord) -> SpotRecord:
    if record.deleted:
        return record
    other_spots = select_owned(Spot, owner_id).filter_by(deleted=False).where(Spot.id != record.id)
    other_names = db_session.scalars(other_spots.with_only_columns(col(Spot.name)))
    name = make_name_unique(record.name, other_names)
    return record if name == record.name else record.correct_fields(name=name)


def assign_tide_station(record: SpotRecord) -> SpotRecord:
    station = find_nearest_station(record.lat, record.lon)
    return record.model_copy(update={"tide_station_id": station.id if station else None})


def merge_spot(db_session: Session, spot: Spot, incoming: SpotRecord) -> SpotRecord:
    merged = SpotRecord.model_validate(spot).merge_record(incoming)
    if merged.deleted and is_spot_in_use(db_session, spot):
        merged = merged.correct_fields(deleted=False)
    merged = correct_duplicate_name(db_session, spot.owner_id, merged)
    return update_record(db_session, spot, assign_tide_station(merged))


def save_spot(db_session: Session, owner_id: UUID, request: SpotCreate) -> SpotRecord:
    incoming = assign_tide_station(SpotRecord.from_request(request))
    lock_journal(db_session, owner_id)
    if get_record_state(db_session, owner_id, "spot", request.id) is RecordState.UNKNOWN:
        record = correct_duplicate_name(db_session, owner_id, incoming)
        return insert_record(db_session, Spot, owner_id, record)
    return merge_spot(db_session, get_owned(db_session, Spot, owner_id, request.id), incoming)


def update_spot(
    db_session: Session, owner_id: UUID, spot_id: UUID, request: SpotUpdate
) -> SpotRecord:
    lock_journal(db_session, owner_id)
    spot = get_owned(db_session, Spot, owner_id, spot_id)
    stored = SpotRecord.model_validate(spot)
    incoming = stored.edit_fields(get_sent_values(request), request.field_timestamps)
    return merge_spot(db_session, spot, incoming)


def delete_spot(db_session: Session, owner_id: UUID, spot_id: UUID) -> None:
    lock_journal(db_session, owner_id)
    spot = get_owned(db_session, Spot, owner_id, spot_id)
    if is_spot_in_use(db_session, spot):
        raise InUseError("spot", spot_id)
    update_record(
        db_session, spot, SpotRecord.model_validate(spot).edit_fields({"deleted": True}, {})
    )


def restore_spot(db_session: Session, spot: Spot) -> None:
    """Undo the delete of a spot that a session has just referenced."""
    restored = SpotRecord.model_validate(spot).correct_fields(deleted=False)
    update_record(db_session, spot, correct_duplicate_name(db_session, spot.owner_id, restored))
