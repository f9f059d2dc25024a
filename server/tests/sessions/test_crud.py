from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from tests.support.records import (
    create_session,
    create_session_body,
    load_vectors,
    pull_page,
)


def test_minimal_session_gets_defaults(client: TestClient) -> None:
    session = create_session(client)

    assert (session["waveHeightFt"], session["boardId"], session["notes"]) == (None, None, "")
    assert client.get(f"/sessions/{session['id']}").json() == session


@pytest.mark.parametrize(
    ("spot_id", "start_at", "expected_offset_min"),
    [
        ("us-rincon", "2026-03-07T07:00:00-08:00", -480),
        ("us-rincon", "2026-03-08T07:00:00-07:00", -420),
        ("id-uluwatu", "2026-06-30T22:30:00Z", 480),
    ],
)
def test_offset_defaults_to_the_spots_at_the_start(
    client: TestClient, spot_id: str, start_at: str, expected_offset_min: int
) -> None:
    session = create_session(client, spotId=spot_id, startAt=start_at)

    assert session["utcOffsetMin"] == expected_offset_min


def test_start_is_returned_in_utc(client: TestClient) -> None:
    session = create_session(client, startAt="2026-03-07T07:00:00-08:00")

    assert session["startAt"] == "2026-03-07T15:00:00Z"


def test_zeros_are_values(client: TestClient) -> None:
    zeros = dict.fromkeys(["waveHeightFt", "manualWindKn", "manualWindDirDeg", "utcOffsetMin"], 0)

    session = client.get(f"/sessions/{create_session(client, **zeros)['id']}").json()

    assert {field: session[field] for field in zeros} == zeros


def test_patch_changes_only_the_sent_fields(client: TestClient) -> None:
    session = create_session(client, waveHeightFt=3.937, durationMin=90)

    patched = client.patch(f"/sessions/{session['id']}", json={"durationMin": None}).json()

    assert (patched["waveHeightFt"], patched["durationMin"]) == (3.937, None)


def test_patching_the_spot_updates_the_offset(client: TestClient) -> None:
    session = create_session(client)

    patched = client.patch(f"/sessions/{session['id']}", json={"spotId": "id-uluwatu"}).json()

    assert (patched["startAt"], patched["utcOffsetMin"]) == (session["startAt"], 480)


@pytest.mark.parametrize(("age_h", "expected_status"), [(47, "pending"), (49, "manual")])
def test_capture_is_requested_for_a_start_within_48_hours(
    client: TestClient, age_h: int, expected_status: str
) -> None:
    start_at = datetime.now(UTC) - timedelta(hours=age_h)

    session = create_session(client, startAt=start_at.isoformat())

    assert session["conditions"]["status"] == expected_status


def test_captured_conditions_are_stored_and_embedded(client: TestClient) -> None:
    capture = load_vectors("conditions-snapshot")["defaults"]["capture"] | {"spotId": "us-rincon"}
    session_id = create_session(client, capturedConditions=capture)["id"]

    conditions = client.get(f"/sessions/{session_id}").json()["conditions"]

    assert (conditions["status"], conditions["stationId"]) == ("complete", "st-114")


def test_list_pages_newest_first_through_equal_start_times(client: TestClient) -> None:
    starts = [f"{year}-03-07T15:00:00Z" for year in (1965, 1969, 2020, 2020, 2026)]
    session_ids = {create_session(client, startAt=start_at)["id"] for start_at in starts}

    pages = [client.get("/sessions", params={"limit": 2}).json()]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(client.get("/sessions", params={"limit": 2, "cursor": cursor}).json())

    items = [item for page in pages for item in page["items"]]
    assert [item["startAt"] for item in items] == starts[::-1]
    assert {item["id"] for item in items} == session_ids


def test_unknown_session_is_a_404(client: TestClient) -> None:
    response = client.patch(f"/sessions/{uuid4()}", json={"stars": 1})

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


@pytest.mark.parametrize("field", ["spotId", "boardId"])
def test_missing_parent_is_a_404_and_stores_nothing(client: TestClient, field: str) -> None:
    response = client.post("/sessions", json=create_session_body(**{field: str(uuid4())}))

    assert response.status_code == 404
    assert pull_page(client)["changes"] == []
