from uuid import UUID

from sqlmodel import Session

from glassoff.boards.models import Board
from glassoff.boards.schemas import BoardCreate, BoardRecord, BoardUpdate
from glassoff.errors import InUseError
from glassoff.ownership import get_owned, has_owned
from glassoff.schemas import get_sent_values
from glassoff.sessions.models import SurfSession
from glassoff.sync.changes import RecordState, get_record_state, lock_journal
from glassoff.sync.store import insert_record, update_record


def is_board_in_use(db_session: Session, board: Board) -> bool:
    return has_owned(db_session, SurfSession, board.owner_id, board_id=board.id)


def restore_as_retired(record: BoardRecord) -> BoardRecord:
    return record.correct_fields(deleted=False, retired=True)


def merge_board(db_session: Session, board: Board, incoming: BoardRecord) -> BoardRecord:
    merged = BoardRecord.model_validate(board).merge_record(incoming)
    if merged.deleted and is_board_in_use(db_session, board):
        merged = restore_as_retired(merged)
    return update_record(db_session, board, merged)


def save_board(db_session: Session, owner_id: UUID, request: BoardCreate) -> BoardRecord:
    incoming = BoardRecord.from_request(request)
    lock_journal(db_session, owner_id)
    if get_record_state(db_session, owner_id, "board", request.id) is RecordState.UNKNOWN:
        return insert_record(db_session, Board, owner_id, incoming)
    return merge_board(db_session, get_owned(db_session, Board, owner_id, request.id), incoming)


def update_board(
    db_session: Session, owner_id: UUID, board_id: UUID, request: BoardUpdate
) -> BoardRecord:
    lock_journal(db_session, owner_id)
    board = get_owned(db_session, Board, owner_id, board_id)
    stored = BoardRecord.model_validate(board)
    incoming = stored.edit_fields(get_sent_values(request), request.field_timestamps)
    return merge_board(db_session, board, incoming)


def delete_board(db_session: Session, owner_id: UUID, board_id: UUID) -> None:
    lock_journal(db_session, owner_id)
    board = get_owned(db_session, Board, owner_id, board_id)
    if is_board_in_use(db_session, board):
        raise InUseError("board", board_id)
    update_record(
        db_session, board, BoardRecord.model_validate(board).edit_fields({"deleted": True}, {})
    )


def restore_board(db_session: Session, board: Board) -> None:
    """Undo the delete of a board that a session has just referenced."""
    update_record(db_session, board, restore_as_retired(BoardRecord.model_validate(board)))
