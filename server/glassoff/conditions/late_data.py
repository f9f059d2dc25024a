"""Completes recent sessions that were captured before their forecast was imported."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlmodel import Session, col, or_, select

from glassoff.conditions.service import add_missing_forecasts
from glassoff.database import open_transaction
from glassoff.errors import AccountDeletedError
from glassoff.sessions.fields import CapturedConditions
from glassoff.sessions.models import SurfSession
from glassoff.sessions.schemas import SessionRecord
from glassoff.sessions.service import correct_captured_conditions
from glassoff.sessions.snapshot import get_matching_capture
from glassoff.spots.service import get_spot_location
from glassoff.sync.changes import lock_journal

LATE_DATA_WINDOW = timedelta(days=7)


def fill_recent_sessions() -> int:
    """Return the number of sessions changed. Typed values are separate fields, and untouched."""
    with open_transaction() as db_session:
        session_ids = _list_incomplete_session_ids(db_session)
    filled_count = 0
    for session_id in session_ids:
        with open_transaction() as db_session:
            filled_count += _fill_session(db_session, session_id)
    return filled_count


def _list_incomplete_session_ids(db_session: Session) -> list[UUID]:
    capture = col(SurfSession.captured_conditions)
    statement = select(SurfSession.id).where(
        SurfSession.start_at >= datetime.now(UTC) - LATE_DATA_WINDOW,
        capture["status"].as_string().is_not(None),
        or_(capture["windKn"].as_float().is_(None), capture["swellFt"].as_float().is_(None)),
    )
    return list(db_session.exec(statement))


def _fill_session(db_session: Session, session_id: UUID) -> bool:
    surf_session = db_session.get(SurfSession, session_id)
    if surf_session is None or (capture := _get_capture(surf_session)) is None:
        return False
    spot = get_spot_location(db_session, surf_session.owner_id, surf_session.spot_id)
    filled = add_missing_forecasts(db_session, capture, spot.lat, spot.lon, surf_session.start_at)
    if (filled.wind_kn, filled.swell_ft) == (capture.wind_kn, capture.swell_ft):
        return False
    return _store_unless_changed(db_session, surf_session, capture, filled)


def _store_unless_changed(
    db_session: Session,
    surf_session: SurfSession,
    capture: CapturedConditions,
    filled: CapturedConditions,
) -> bool:
    """The lookup ran without the lock, so a device may have changed or deleted the session."""
    try:
        lock_journal(db_session, surf_session.owner_id)
    except AccountDeletedError:
        return False
    current = db_session.get(SurfSession, surf_session.id, populate_existing=True)
    if current is None or _get_capture(current) != capture:
        return False
    correct_captured_conditions(db_session, current, filled)
    return True


def _get_capture(surf_session: SurfSession) -> CapturedConditions | None:
    return get_matching_capture(SessionRecord.model_validate(surf_session))
