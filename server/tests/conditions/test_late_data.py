from datetime import UTC, datetime, timedelta
from pathlib import Path
from typing import Any
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from redis.client import PubSub

from glassoff.conditions import late_data, tasks
from glassoff.conditions.late_data import fill_recent_sessions
from glassoff.conditions.service import add_missing_forecasts
from glassoff.sync.publisher import Announcement, get_channel_name, get_redis
from tests.conditions.grib_writer import encode_messages
from tests.conditions.support import GRID, LAT, LON, SWELL, WIND, import_fields, write_aged_file
from tests.support.accounts import Account

pytestmark = pytest.mark.usefixtures("empty_store")

SPOT_ID = "us-mavericks"
START_AT = datetime.now(UTC).replace(minute=0, second=0, microsecond=0) - timedelta(days=6)


def log_session(client: TestClient, start_at: datetime = START_AT, **fields: object) -> str:
    """Capture the conditions as the app does, and return the session's URL."""
    at, session_id = start_at.isoformat(), str(uuid4())
    report = client.get("/conditions", params={"lat": LAT, "lon": LON, "at": at}).json()
    subject = {"spotId": fields.get("spotId", SPOT_ID), "startAt": at}
    capture = report | subject | {"fetchedAt": at}
    body = subject | {"id": session_id, "stars": 4, "capturedConditions": capture} | fields
    client.post("/sessions", json=body).raise_for_status()
    return f"/sessions/{session_id}"


def get_conditions(client: TestClient, url: str) -> dict[str, Any]:
    return dict(client.get(url).json()["conditions"])


def receive_announcement(subscription: PubSub) -> Announcement:
    message = subscription.get_message(timeout=10)
    assert message
    return Announcement.model_validate_json(message["data"])


def test_import_completes_a_partial_session(client: TestClient, forecast_directory: Path) -> None:
    url = log_session(client)
    content = encode_messages(WIND | SWELL | {"gust": 8.0}, GRID, START_AT)
    write_aged_file(forecast_directory / "waves.grib2", content)

    tasks.import_forecasts()

    conditions = get_conditions(client, url)
    assert conditions["status"] == "complete"
    assert (conditions["windKn"], conditions["gustKn"], conditions["swellFt"]) == (9.7, 15.6, 6.6)


def test_fills_a_session_at_a_custom_spot(client: TestClient) -> None:
    spot = {"id": str(uuid4()), "name": "Reef", "lat": LAT, "lon": LON, "timeZone": "UTC"}
    client.post("/spots", json=spot).raise_for_status()
    url = log_session(client, spotId=spot["id"])
    import_fields(SWELL, START_AT)

    fill_recent_sessions()

    assert get_conditions(client, url)["swellFt"] == 6.6


def test_keeps_a_manual_value_and_fills_the_others(client: TestClient) -> None:
    url = log_session(client, manualWindKn=0)
    import_fields(WIND | SWELL, START_AT)

    fill_recent_sessions()

    conditions = get_conditions(client, url)
    assert (conditions["status"], conditions["windKn"], conditions["swellFt"]) == ("manual", 0, 6.6)


def test_keeps_a_value_that_was_already_captured(client: TestClient) -> None:
    import_fields({"ws": 0.0}, START_AT, lead_hours=6)
    url = log_session(client)
    import_fields(WIND | SWELL, START_AT)

    fill_recent_sessions()

    conditions = get_conditions(client, url)
    assert (conditions["windKn"], conditions["swellFt"]) == (0, 6.6)


def test_ignores_a_session_older_than_7_days(client: TestClient) -> None:
    start_at = START_AT - timedelta(days=1, hours=1)
    url = log_session(client, start_at)
    import_fields(WIND | SWELL, start_at)

    fill_recent_sessions()

    assert get_conditions(client, url)["status"] == "partial"


def test_ignores_a_session_without_a_capture(client: TestClient) -> None:
    url = log_session(client, capturedConditions=None)
    import_fields(WIND | SWELL, START_AT)

    fill_recent_sessions()

    assert get_conditions(client, url)["windKn"] is None


def test_writes_nothing_when_no_forecast_covers_the_session(client: TestClient) -> None:
    log_session(client)
    cursor = client.get("/sync", params={"cursor": 0}).json()["nextCursor"]

    fill_recent_sessions()

    assert client.get("/sync", params={"cursor": cursor}).json()["changes"] == []


def test_pull_delivers_the_filled_values(client: TestClient) -> None:
    log_session(client)
    cursor = client.get("/sync", params={"cursor": 0}).json()["nextCursor"]
    import_fields(WIND, START_AT)

    fill_recent_sessions()

    (change,) = client.get("/sync", params={"cursor": cursor}).json()["changes"]
    capture = change["record"]["capturedConditions"]
    assert (capture["windKn"], capture["windMissingReason"]) == (9.7, None)


def test_announces_a_conditions_event(client: TestClient, account: Account) -> None:
    import_fields(WIND, START_AT)
    fill_recent_sessions()
    log_session(client)
    import_fields(SWELL, START_AT)

    with get_redis().pubsub() as subscription:
        subscription.subscribe(get_channel_name())
        assert subscription.get_message(timeout=10)
        filled_count = fill_recent_sessions()
        announcements = [receive_announcement(subscription) for _ in range(filled_count)]

    assert Announcement(owner_id=account.id, event_type="conditions") in announcements


def test_discards_the_result_when_the_session_changes_during_the_lookup(
    client: TestClient, monkeypatch: pytest.MonkeyPatch
) -> None:
    # No other test's session starts at this time.
    start_at = START_AT + timedelta(minutes=7)
    url = log_session(client, start_at)
    import_fields(WIND | SWELL, START_AT)
    original_capture = client.get(url).json()["capturedConditions"]
    refreshed_capture = original_capture | {"windKn": 3, "swellFt": 2}

    def refresh_during_lookup(*arguments: Any) -> object:
        if start_at in arguments:
            client.patch(url, json={"capturedConditions": refreshed_capture}).raise_for_status()
        return add_missing_forecasts(*arguments)

    monkeypatch.setattr(late_data, "add_missing_forecasts", refresh_during_lookup)

    fill_recent_sessions()

    assert get_conditions(client, url)["windKn"] == 3
