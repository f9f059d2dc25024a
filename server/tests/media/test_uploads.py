import json
import os
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from glassoff.media import uploads
from tests.support.accounts import Account
from tests.support.media import create_media, download_file, list_stored_files, post_media
from tests.support.media_files import create_photo, create_video
from tests.support.records import create_session, pull_page

OVERLAY = {"x": 0.5, "y": 0.8, "scale": 1.5, "rotation": -4, "color": "#FFFFFF"}
PHOTO_EDIT = {
    "crop": {"x": 0.125, "y": 0, "w": 0.75, "h": 1},
    "rotation": 90,
    "overlays": [{"type": "text", "value": "Dawn patrol", **OVERLAY}],
}


def test_upload_is_readable_listed_and_pulled(client: TestClient) -> None:
    record = create_media(client, createdAt="2026-03-07T16:00:00Z")
    assert record["createdAt"] == "2026-03-07T16:00:00Z"
    assert client.get(f"/media/{record['id']}").json() == record
    assert client.get("/media").json()["items"] == [record]
    assert pull_page(client)["changes"][-1]["record"] == record


def test_repeated_upload_keeps_the_first_row_and_files(
    client: TestClient, account: Account
) -> None:
    record = create_media(client)
    stored_files = list_stored_files(account.id)
    fields = {"id": record["id"], "sessionId": record["sessionId"]}
    assert create_media(client, create_photo((32, 32)), **fields) == record
    assert list_stored_files(account.id) == stored_files
    assert download_file(client, record) == create_photo()


def test_upload_flushes_its_files_and_their_names_to_disk(
    client: TestClient, account: Account, monkeypatch: pytest.MonkeyPatch
) -> None:
    flushed_inodes: set[int] = set()
    monkeypatch.setattr(os, "fsync", lambda file: flushed_inodes.add(os.fstat(file).st_ino))
    create_media(client)
    files = list_stored_files(account.id)
    paths = [*files, files[0].parent, files[0].parent.parent]
    assert flushed_inodes == {path.stat().st_ino for path in paths}


def test_concurrent_uploads_of_one_id_store_one_item(client: TestClient, account: Account) -> None:
    fields = {"id": str(uuid4()), "sessionId": create_session(client)["id"]}
    with client, ThreadPoolExecutor(4) as pool:
        records = list(pool.map(lambda _: create_media(client, **fields), range(4)))
    assert records == [records[0]] * 4
    assert len(list_stored_files(account.id)) == 2


def test_repeated_upload_replaces_a_lost_file(client: TestClient, account: Account) -> None:
    record = create_media(client)
    for path in list_stored_files(account.id):
        path.unlink()
    assert client.get(f"/media/{record['id']}/file").status_code == 404
    create_media(client, id=record["id"], sessionId=record["sessionId"])
    assert download_file(client, record) == create_photo()


def test_upload_to_an_unknown_session_is_404_and_leaves_no_file(
    client: TestClient, account: Account
) -> None:
    assert post_media(client, sessionId=str(uuid4())).status_code == 404
    assert list_stored_files(account.id) == []


def test_edit_is_stored_beside_its_original(client: TestClient) -> None:
    original = create_media(client)
    edit = create_media(
        client,
        create_photo((48, 48)),
        sessionId=original["sessionId"],
        editedFromId=original["id"],
        photoEdit=json.dumps(PHOTO_EDIT),
    )
    assert client.get(f"/media/{edit['id']}").json()["photoEdit"] == PHOTO_EDIT
    assert edit["editedFromId"] == original["id"]
    assert download_file(client, original) == create_photo()


def test_edit_can_arrive_before_its_original(client: TestClient) -> None:
    assert post_media(client, editedFromId=str(uuid4())).status_code == 200


def test_video_cannot_be_an_edit(client: TestClient) -> None:
    assert post_media(client, create_video(), editedFromId=str(uuid4())).status_code == 422


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"id": "../../photo"}, "id"),
        ({"createdAt": "2026-03-07T16:00:00"}, "createdAt"),
        ({"photoEdit": "{"}, "photoEdit"),
        ({"photoEdit": json.dumps({**PHOTO_EDIT, "rotation": 45})}, "photoEdit.rotation"),
        ({"photoEdit": json.dumps(PHOTO_EDIT).replace("1.5", "NaN")}, "photoEdit.overlays.0.scale"),
        ({"photoEdit": json.dumps(PHOTO_EDIT)}, "editedFromId"),
    ],
)
def test_invalid_field_is_a_422_that_names_it(
    client: TestClient, fields: dict[str, str], expected_field: str
) -> None:
    response = post_media(client, **fields)
    assert response.status_code == 422
    assert [error["field"] for error in response.json()["fields"]] == [expected_field]


def test_body_that_is_not_multipart_is_422(client: TestClient) -> None:
    assert client.post("/media", json={"id": str(uuid4())}).status_code == 422


def test_full_session_refuses_another_item(
    client: TestClient, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(uploads, "MAX_MEDIA_PER_SESSION", 2)
    session_id = create_session(client)["id"]
    responses = [post_media(client, sessionId=session_id) for _ in range(3)]
    assert [response.status_code for response in responses] == [200, 200, 422]
    assert responses[-1].json()["code"] == "too_many_media"
