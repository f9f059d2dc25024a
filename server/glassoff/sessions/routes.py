from typing import Any
from uuid import UUID

from fastapi import APIRouter, Response

from glassoff.accounts.dependencies import OwnerId
from glassoff.database import DbSession
from glassoff.ownership import get_owned, select_owned
from glassoff.pagination import PageQuery, get_page
from glassoff.schemas import Page
from glassoff.sessions import service
from glassoff.sessions.models import SurfSession
from glassoff.sessions.schemas import SessionCreate, SessionPublic, SessionRecord, SessionUpdate
from glassoff.sessions.snapshot import embed_conditions

DELETED_RESPONSE: dict[int | str, dict[str, Any]] = {
    204: {"description": "The session is deleted, so nothing changed"}
}

router = APIRouter(prefix="/sessions", tags=["sessions"])


def convert_row(row: SurfSession) -> SessionPublic:
    return embed_conditions(SessionRecord.model_validate(row))


def create_write_response(record: SessionRecord | None) -> SessionPublic | Response:
    return Response(status_code=204) if record is None else embed_conditions(record)


@router.get("")
def list_sessions(owner_id: OwnerId, db_session: DbSession, page: PageQuery) -> Page[SessionPublic]:
    statement = select_owned(SurfSession, owner_id)
    return get_page(db_session, SurfSession, statement, page, convert_row, time_field="start_at")


@router.post("", response_model=SessionPublic, responses=DELETED_RESPONSE)
def save_session(
    owner_id: OwnerId, db_session: DbSession, request: SessionCreate
) -> SessionPublic | Response:
    """Create the session, or merge into the one with this id."""
    return create_write_response(service.save_session(db_session, owner_id, request))


@router.get("/{session_id}")
def get_session(owner_id: OwnerId, db_session: DbSession, session_id: UUID) -> SessionPublic:
    return convert_row(get_owned(db_session, SurfSession, owner_id, session_id))


@router.patch("/{session_id}", response_model=SessionPublic, responses=DELETED_RESPONSE)
def update_session(
    owner_id: OwnerId, db_session: DbSession, session_id: UUID, request: SessionUpdate
) -> SessionPublic | Response:
    return create_write_response(service.update_session(db_session, owner_id, session_id, request))


@router.delete("/{session_id}", status_code=204)
def delete_session(owner_id: OwnerId, db_session: DbSession, session_id: UUID) -> None:
    """Delete the session and its media."""
    service.delete_session(db_session, owner_id, session_id)
