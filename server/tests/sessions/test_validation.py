import json
from datetime import UTC, datetime, timedelta

import pytest
from fastapi.testclient import TestClient
from httpx2 import Response

from tests.support.records import (
    Json,
    create_session,
    create_session_body,
    create_timestamp,
)

INVALID_VALUES = [
    ("stars", 0),
    ("stars", 6),
    ("stars", True),
    ("stars", None),
    ("waveHeightFt", 75),
    ("waveHeightFt", -0.5),
    ("waveHeightFt", float("nan")),
    ("manualTideFt", float("inf")),
    ("durationMin", 0),
    ("durationMin", 601),
    ("startAt", "2026-03-07T07:00:00"),
    ("startAt", "0001-01-01T00:00:00+14:00"),
    ("startAt", "2199-01-01T00:00:00Z"),
    ("startAt", 1772895600),
    ("spotId", "no-such-spot"),
    ("boardId", "1"),
    ("notes", "a\x00b"),
    ("notes", "half an emoji \ud83c"),
    pytest.param("notes", "x" * 5001, id="notes-too-long"),
    ("fieldTimestamps", {"stars": "yesterday"}),
    ("noteVersions", [{"text": "a\x00b", "timestamp": create_timestamp(1)}]),
]


def send_json(client: TestClient, method: str, path: str, body: Json) -> Response:
    """The client's own encoder refuses NaN and unpaired surrogates."""
    headers = {"Content-Type": "application/json"}
    return client.request(method, path, content=json.dumps(body), headers=headers)


def get_refused_field(response: Response) -> str:
    assert (response.status_code, response.json()["code"]) == (422, "validation_error")
    return response.json()["fields"][0]["field"].split(".")[0]


@pytest.mark.parametrize(("field", "value"), INVALID_VALUES, ids=ascii)
def test_post_names_the_invalid_field(client: TestClient, field: str, value: object) -> None:
    response = send_json(client, "POST", "/sessions", create_session_body(**{field: value}))

    assert get_refused_field(response) == field


@pytest.mark.parametrize(("field", "value"), INVALID_VALUES, ids=ascii)
def test_patch_names_the_invalid_field(client: TestClient, field: str, value: object) -> None:
    path = f"/sessions/{create_session(client)['id']}"

    assert get_refused_field(send_json(client, "PATCH", path, {field: value})) == field


def test_malformed_json_is_a_422(client: TestClient) -> None:
    response = client.post("/sessions", content="{", headers={"Content-Type": "application/json"})

    assert get_refused_field(response) == "body"


def test_invalid_cursor_is_a_422(client: TestClient) -> None:
    assert get_refused_field(client.get("/sessions?cursor=1")) == "cursor"


def test_device_whose_clock_is_ahead_can_store_its_current_session(client: TestClient) -> None:
    device_now = datetime.now(UTC) + timedelta(days=3)
    timestamps = {"startAt": create_timestamp(int(device_now.timestamp() * 1000))}
    body = create_session_body(startAt=device_now.isoformat(), fieldTimestamps=timestamps)

    assert client.post("/sessions", json=body).status_code == 200
