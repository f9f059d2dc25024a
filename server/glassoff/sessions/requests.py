"""Turns a request into the record to merge, and fills in what the app would have sent."""

from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

from glassoff.errors import InvalidFieldError
from glassoff.schemas import get_sent_values
from glassoff.sessions.notes import NoteHistory, NoteVersion, merge_notes
from glassoff.sessions.schemas import SessionCreate, SessionRecord, SessionUpdate
from glassoff.sync.timestamps import OLDEST_TIMESTAMP, create_current_timestamp, get_milliseconds

CAPTURE_WINDOW = timedelta(hours=48)
MAX_START_LEAD = timedelta(hours=1)


def validate_start(start_at: datetime, timestamp: str) -> None:
    """A device whose clock is ahead is judged by that clock, so that its outbox drains."""
    written_at_s = max(datetime.now(UTC).timestamp(), get_milliseconds(timestamp) / 1000)
    if (start_at - MAX_START_LEAD).timestamp() > written_at_s:
        raise InvalidFieldError("startAt", "must be at most 1 hour in the future")


def get_utc_offset_min(start_at: datetime, time_zone: str) -> int:
    offset = start_at.astimezone(ZoneInfo(time_zone)).utcoffset() or timedelta()
    return round(offset / timedelta(minutes=1))


def get_default_capture_request(start_at: datetime) -> datetime | None:
    now = datetime.now(UTC)
    return now if now - start_at <= CAPTURE_WINDOW else None


def read_create_request(request: SessionCreate, time_zone: str) -> SessionRecord:
    history: NoteHistory = request
    if request.notes and not request.note_versions:
        timestamp = request.field_timestamps.get("notes", OLDEST_TIMESTAMP)
        history = NoteHistory(note_versions=[NoteVersion(text=request.notes, timestamp=timestamp)])
    values = merge_notes(request, history)
    if request.utc_offset_min is None:
        values["utc_offset_min"] = get_utc_offset_min(request.start_at, time_zone)
    if "capture_requested_at" not in request.model_fields_set:
        values["capture_requested_at"] = get_default_capture_request(request.start_at)
    record = SessionRecord.from_request(request, **values)
    validate_start(record.start_at, record.get_timestamp("startAt"))
    return record


def replace_newest_note(stored: SessionRecord, text: str, timestamp: str | None) -> NoteHistory:
    """Conflicting versions stay, because the writer has not chosen between them."""
    timestamps = [version.timestamp for version in stored.note_versions]
    highest = max([OLDEST_TIMESTAMP, *timestamps, *stored.replaced_note_timestamps])
    version = NoteVersion(text=text, timestamp=timestamp or create_current_timestamp(highest))
    replaced = [newest for newest in timestamps[-1:] if newest < version.timestamp]
    return NoteHistory(note_versions=[version], replaced_note_timestamps=replaced)


def read_update_request(
    request: SessionUpdate, stored: SessionRecord, time_zone: str
) -> SessionRecord:
    values = get_sent_values(request)
    start_at = values.get("start_at", stored.start_at)
    if (values.get("spot_id", stored.spot_id), start_at) != (stored.spot_id, stored.start_at):
        values.setdefault("utc_offset_min", get_utc_offset_min(start_at, time_zone))
        values.setdefault("capture_requested_at", get_default_capture_request(start_at))
    if start_at != stored.start_at:
        validate_start(start_at, request.field_timestamps.get("startAt", OLDEST_TIMESTAMP))
    if not request.note_versions and values.get("notes", stored.notes) != stored.notes:
        history = replace_newest_note(stored, request.notes, request.field_timestamps.get("notes"))
        values |= merge_notes(request, history)
    return stored.edit_fields(values, request.field_timestamps)
