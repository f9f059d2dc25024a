"""Repeated, reordered and concurrent writes."""

from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from tests.support.records import (
    Json,
    create_session,
    create_session_body,
    create_timestamp,
    get_current_milliseconds,
    post_record,
    pull_page,
)


def test_retry_after_a_lost_response_stores_one_row_and_no_new_version(client: TestClient) -> None:
    body = create_session_body(notes="Glassy", fieldTimestamps={"stars": create_timestamp(5)})

    first, second = post_record(client, "/sessions", body), post_record(client, "/sessions", body)

    assert client.get("/sessions").json()["items"] == [first] == [second]
    assert pull_page(client)["nextCursor"] == 1


def test_post_without_timestamps_overwrites_nothing(client: TestClient) -> None:
    session_id = create_session(client, stars=2)["id"]

    assert create_session(client, id=session_id, stars=5)["stars"] == 2


def test_patch_without_a_timestamp_beats_a_clock_that_is_ahead(client: TestClient) -> None:
    timestamps = {"stars": create_timestamp(get_current_milliseconds() * 2)}
    session_id = create_session(client, stars=2, fieldTimestamps=timestamps)["id"]

    assert client.patch(f"/sessions/{session_id}", json={"stars": 5}).json()["stars"] == 5


def test_patch_with_an_older_timestamp_loses(client: TestClient) -> None:
    session = create_session(client, stars=2, fieldTimestamps={"stars": create_timestamp(9)})

    body = {"stars": 5, "fieldTimestamps": {"stars": create_timestamp(8)}}

    assert client.patch(f"/sessions/{session['id']}", json=body).json() == session


def test_concurrent_creates_of_one_id_merge(client: TestClient) -> None:
    session_id = str(uuid4())

    def post_stars(stars: int) -> Json:
        timestamps = {"stars": create_timestamp(stars)}
        return create_session(client, id=session_id, stars=stars, fieldTimestamps=timestamps)

    with ThreadPoolExecutor() as executor:
        list(executor.map(post_stars, [3, 5, 1, 4, 2]))

    assert [item["stars"] for item in client.get("/sessions").json()["items"]] == [5]


def test_delete_leaves_a_tombstone_without_content(client: TestClient) -> None:
    session_id = create_session(client, notes="Private")["id"]

    client.delete(f"/sessions/{session_id}")

    assert client.get(f"/sessions/{session_id}").status_code == 404
    assert pull_page(client)["changes"] == [{"entity": "session", "id": session_id, "record": None}]


@pytest.mark.parametrize("method", ["POST", "PATCH", "DELETE"])
def test_write_100_days_after_a_delete_succeeds_and_changes_nothing(
    client: TestClient, method: str
) -> None:
    session_id = create_session(client)["id"]
    client.delete(f"/sessions/{session_id}")
    page = pull_page(client)
    timestamp = create_timestamp(get_current_milliseconds() + 100 * 86_400_000, "tablet")
    body = create_session_body(id=session_id, stars=1, fieldTimestamps={"stars": timestamp})

    path = "/sessions" if method == "POST" else f"/sessions/{session_id}"
    response = client.request(method, path, json=body)

    assert response.status_code == 204
    assert pull_page(client) == page


def test_delete_that_overtakes_its_create_wins(client: TestClient) -> None:
    body = create_session_body()

    client.delete(f"/sessions/{body['id']}").raise_for_status()
    client.post("/sessions", json=body).raise_for_status()

    assert client.get("/sessions").json()["items"] == []


def test_patch_above_the_highest_possible_timestamp_is_a_422(client: TestClient) -> None:
    timestamps = {"stars": create_timestamp(10**15 - 1, "z" * 32)}
    session_id = create_session(client, fieldTimestamps=timestamps)["id"]

    assert client.patch(f"/sessions/{session_id}", json={"stars": 5}).status_code == 422
