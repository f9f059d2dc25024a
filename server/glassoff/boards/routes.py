from uuid import UUID

from fastapi import APIRouter

from glassoff.accounts.dependencies import OwnerId
from glassoff.boards import service
from glassoff.boards.models import Board
from glassoff.boards.schemas import BoardCreate, BoardRecord, BoardUpdate
from glassoff.database import DbSession
from glassoff.errors import NotFoundError
from glassoff.ownership import get_owned, select_owned
from glassoff.pagination import PageQuery, get_page
from glassoff.schemas import Page

router = APIRouter(prefix="/boards", tags=["boards"])


@router.get("")
def list_boards(owner_id: OwnerId, db_session: DbSession, page: PageQuery) -> Page[BoardRecord]:
    statement = select_owned(Board, owner_id).filter_by(deleted=False)
    return get_page(db_session, Board, statement, page, BoardRecord.model_validate)


@router.post("")
def save_board(owner_id: OwnerId, db_session: DbSession, request: BoardCreate) -> BoardRecord:
    """Create the board, or merge into the one with this id."""
    return service.save_board(db_session, owner_id, request)


@router.get("/{board_id}")
def get_board(owner_id: OwnerId, db_session: DbSession, board_id: UUID) -> BoardRecord:
    board = get_owned(db_session, Board, owner_id, board_id)
    if board.deleted:
        raise NotFoundError("board", board_id)
    return BoardRecord.model_validate(board)


@router.patch("/{board_id}")
def update_board(
    owner_id: OwnerId, db_session: DbSession, board_id: UUID, request: BoardUpdate
) -> BoardRecord:
    return service.update_board(db_session, owner_id, board_id, request)


@router.delete("/{board_id}", status_code=204)
def delete_board(owner_id: OwnerId, db_session: DbSession, board_id: UUID) -> None:
    """Refused with `in_use` while a session references the board."""
    service.delete_board(db_session, owner_id, board_id)
