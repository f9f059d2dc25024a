import pytest
from fastapi.testclient import TestClient

from tests.support.records import (
    Json,
    create_session,
    create_session_body,
    create_timestamp,
    post_record,
    pull_page,
)


def create_version(text: str, milliseconds: int, device_id: str = "phone") -> Json:
    return {"text": text, "timestamp": create_timestamp(milliseconds, device_id)}


def get_texts(session: Json) -> list[str]:
    return [version["text"] for version in session["noteVersions"]]


@pytest.mark.parametrize(
    "notes",
    ["🌊 'overhead' \"sets\" 100% <b>fun</b> \\ %s :id\n", "🌊" * 5000],
    ids=["mixed", "longest"],
)
def test_notes_are_stored_and_pulled_as_text(client: TestClient, notes: str) -> None:
    session_id = create_session(client, notes=notes)["id"]

    assert client.get(f"/sessions/{session_id}").json()["notes"] == notes
    assert pull_page(client)["changes"][0]["record"]["notes"] == notes


@pytest.mark.parametrize("notes", ["Windy", ""])
def test_patching_notes_replaces_them(client: TestClient, notes: str) -> None:
    session_id = create_session(client, notes="Glassy")["id"]

    patched = client.patch(f"/sessions/{session_id}", json={"notes": notes}).json()

    assert (patched["notes"], get_texts(patched)) == (notes, [notes])


def test_concurrent_notes_are_both_kept(client: TestClient) -> None:
    session_id = create_session(client, noteVersions=[create_version("Tablet", 3, "tablet")])["id"]

    merged = create_session(client, id=session_id, noteVersions=[create_version("Phone", 2)])

    assert (merged["notes"], get_texts(merged)) == ("Tablet", ["Phone", "Tablet"])


def test_patching_notes_keeps_a_conflicting_version(client: TestClient) -> None:
    versions = [create_version("Phone", 2), create_version("Tablet", 3, "tablet")]
    session_id = create_session(client, noteVersions=versions)["id"]

    patched = client.patch(f"/sessions/{session_id}", json={"notes": "Edited"}).json()

    assert get_texts(patched) == ["Phone", "Edited"]


def test_repeated_post_does_not_bring_replaced_notes_back(client: TestClient) -> None:
    body = create_session_body(notes="Glassy")
    post_record(client, "/sessions", body)
    client.patch(f"/sessions/{body['id']}", json={"notes": "Windy"})

    assert get_texts(post_record(client, "/sessions", body)) == ["Windy"]
