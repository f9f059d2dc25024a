from uuid import UUID

from sqlmodel import Session

from glassoff.boards.models import Board
from glassoff.boards.service import restore_board
from glassoff.conditions.built_in_spots import BuiltInSpot
from glassoff.media.service import delete_session_media
from glassoff.ownership import get_owned
from glassoff.sessions.fields import CapturedConditions
from glassoff.sessions.models import SurfSession
from glassoff.sessions.requests import read_create_request, read_update_request
from glassoff.sessions.schemas import SessionCreate, SessionRecord, SessionUpdate
from glassoff.spots.models import Spot
from glassoff.spots.service import get_spot_location, restore_spot
from glassoff.sync.changes import RecordState, get_record_state, lock_journal, record_change
from glassoff.sync.store import insert_record, update_record


def get_board(db_session: Session, owner_id: UUID, board_id: UUID | None) -> Board | None:
    return None if board_id is None else get_owned(db_session, Board, owner_id, board_id)


def restore_references(
    db_session: Session, record: SessionRecord, spot: BuiltInSpot | Spot, board: Board | None
) -> None:
    """Another device can have deleted the request's spot or board while this one was offline."""
    if isinstance(spot, Spot) and spot.deleted and record.spot_id == str(spot.id):
        restore_spot(db_session, spot)
    if board and board.deleted and record.board_id == board.id:
        restore_board(db_session, board)


def save_session(
    db_session: Session, owner_id: UUID, request: SessionCreate
) -> SessionRecord | None:
    """Return None for a deleted session, which no write changes."""
    lock_journal(db_session, owner_id)
    state = get_record_state(db_session, owner_id, "session", request.id)
    if state is RecordState.TOMBSTONE:
        return None
    spot = get_spot_location(db_session, owner_id, request.spot_id)
    board = get_board(db_session, owner_id, request.board_id)
    incoming = read_create_request(request, spot.time_zone)
    if state is RecordState.UNKNOWN:
        record = insert_record(db_session, SurfSession, owner_id, incoming)
    else:
        row = get_owned(db_session, SurfSession, owner_id, request.id)
        record = update_record(
            db_session, row, SessionRecord.model_validate(row).merge_record(incoming)
        )
    restore_references(db_session, record, spot, board)
    return record


def update_session(
    db_session: Session, owner_id: UUID, session_id: UUID, request: SessionUpdate
) -> SessionRecord | None:
    """Return None for a deleted session, which no write changes."""
    lock_journal(db_session, owner_id)
    if get_record_state(db_session, owner_id, "session", session_id) is RecordState.TOMBSTONE:
        return None
    row = get_owned(db_session, SurfSession, owner_id, session_id)
    spot = get_spot_location(db_session, owner_id, request.spot_id or row.spot_id)
    board = get_board(db_session, owner_id, request.board_id)
    stored = SessionRecord.model_validate(row)
    incoming = read_update_request(request, stored, spot.time_zone)
    record = update_record(db_session, row, stored.merge_record(incoming))
    restore_references(db_session, record, spot, board)
    return record


def delete_session(db_session: Session, owner_id: UUID, session_id: UUID) -> None:
    """An unknown id gets a tombstone too, in case its create is still on the way."""
    lock_journal(db_session, owner_id)
    state = get_record_state(db_session, owner_id, "session", session_id)
    if state is RecordState.TOMBSTONE:
        return
    if state is RecordState.STORED:
        delete_session_media(db_session, owner_id, session_id)
        db_session.delete(get_owned(db_session, SurfSession, owner_id, session_id))
    record_change(db_session, owner_id, "session", session_id, None)


def correct_captured_conditions(
    db_session: Session, surf_session: SurfSession, capture: CapturedConditions
) -> None:
    """`surf_session` must have been read under `lock_journal`."""
    record = SessionRecord.model_validate(surf_session).correct_fields(captured_conditions=capture)
    update_record(db_session, surf_session, record, "conditions")
