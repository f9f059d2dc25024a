"""A session's conditions as they are shown. models/conditionsSnapshot.ts is the app's twin."""

from datetime import UTC, datetime, timedelta

from glassoff.sessions.fields import CapturedConditions
from glassoff.sessions.schemas import (
    ConditionsSnapshot,
    ConditionValues,
    SessionPublic,
    SessionRecord,
    SnapshotStatus,
)

CAPTURE_RETRY_PERIOD = timedelta(days=7)


def get_matching_capture(record: SessionRecord) -> CapturedConditions | None:
    """A capture for another spot or start time reads as absent."""
    capture = record.captured_conditions
    if capture and capture.spot_id == record.spot_id and capture.start_at == record.start_at:
        return capture
    return None


def get_capture_status(record: SessionRecord, now: datetime) -> SnapshotStatus:
    if capture := get_matching_capture(record):
        return capture.status
    if record.capture_requested_at is None:
        return "manual"
    return "failed" if now - record.capture_requested_at > CAPTURE_RETRY_PERIOD else "pending"


def get_conditions_snapshot(record: SessionRecord, now: datetime) -> ConditionsSnapshot:
    capture = get_matching_capture(record)
    captured_values = vars(capture) if capture else {}
    manual_values = {
        field: value
        for field in ConditionValues.model_fields
        if (value := getattr(record, f"manual_{field}")) is not None
    }
    status = "manual" if manual_values else get_capture_status(record, now)
    empty_values = dict.fromkeys(ConditionsSnapshot.model_fields)
    return ConditionsSnapshot.model_validate(
        empty_values | captured_values | manual_values | {"status": status}
    )


def embed_conditions(record: SessionRecord) -> SessionPublic:
    conditions = get_conditions_snapshot(record, datetime.now(UTC))
    return SessionPublic(**vars(record), conditions=conditions)
