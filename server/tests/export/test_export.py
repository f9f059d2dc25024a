import json
import re
from io import BytesIO
from typing import Any
from zipfile import ZipFile

from fastapi.testclient import TestClient

from tests.support.accounts import Account
from tests.support.environment import SERVER_DIRECTORY
from tests.support.media import create_media, download_file, list_stored_files
from tests.support.media_files import create_video
from tests.support.records import create_board, create_session, create_spot

LIST_NAMES = ["sessions.json", "boards.json", "spots.json", "media.json"]


def download_archive(client: TestClient) -> ZipFile:
    return ZipFile(BytesIO(client.get("/account/export").raise_for_status().content))


def read_json(archive: ZipFile, name: str) -> Any:
    return json.loads(archive.read(name))


def test_export_needs_a_token(anonymous_client: TestClient) -> None:
    assert anonymous_client.get("/account/export").status_code == 401


def test_export_holds_nothing_of_another_account(
    client: TestClient, account: Account, other_client: TestClient
) -> None:
    create_board(other_client)
    create_spot(other_client)
    create_media(other_client)
    archive = download_archive(client)
    assert archive.namelist() == ["account.json", *LIST_NAMES]
    assert [read_json(archive, name) for name in LIST_NAMES] == [[], [], [], []]
    assert read_json(archive, "account.json")["email"] == account.email


def test_export_announces_its_exact_size(client: TestClient) -> None:
    create_media(client)
    response = client.get("/account/export")
    assert int(response.headers["Content-Length"]) == len(response.content)


def test_export_holds_a_session_with_its_conditions_and_local_time(client: TestClient) -> None:
    notes = 'Glassy 🌊 "all" <b>morning</b>'
    create_session(client, notes=notes, waveHeightFt=0, manualWindKn=0)
    [session] = read_json(download_archive(client), "sessions.json")
    assert (session["notes"], session["waveHeightFt"]) == (notes, 0)
    assert session["conditions"]["windKn"] == 0
    assert session["localStartAt"] == "2026-03-07T07:00:00-08:00"


def test_export_holds_every_board_and_spot_that_a_session_names(client: TestClient) -> None:
    board, spot = create_board(client, retired=True), create_spot(client)
    create_board(client, deleted=True)
    create_session(client, boardId=board["id"], spotId=spot["id"])
    create_session(client, spotId="us-rincon")
    archive = download_archive(client)
    assert [item["id"] for item in read_json(archive, "boards.json")] == [board["id"]]
    spots = [(item["id"], item["builtIn"]) for item in read_json(archive, "spots.json")]
    assert spots == [(spot["id"], False), ("us-rincon", True)]


def test_export_holds_each_file_under_the_name_in_its_record(client: TestClient) -> None:
    photo = create_media(client)
    video = create_media(client, create_video(container_format="mov"))
    archive = download_archive(client)
    records = read_json(archive, "media.json")
    assert [record["file"] for record in records] == [
        f"media/2026-03-07/{photo['id']}.jpg",
        f"media/2026-03-07/{video['id']}.mov",
    ]
    for record in records:
        assert archive.read(record["file"]) == download_file(client, record)


def test_export_marks_a_file_that_the_server_has_lost(client: TestClient, account: Account) -> None:
    create_media(client)
    for path in list_stored_files(account.id):
        path.unlink()
    assert [record["file"] for record in read_json(download_archive(client), "media.json")] == [
        None
    ]


def test_every_exported_field_is_documented(client: TestClient) -> None:
    create_board(client)
    create_spot(client)
    create_media(client)
    archive = download_archive(client)
    records = [record for name in LIST_NAMES for record in read_json(archive, name)]
    records += [read_json(archive, "account.json"), records[0]["conditions"]]
    documentation = (SERVER_DIRECTORY.parent / "docs" / "export.md").read_text(encoding="utf-8")
    documented_fields = set(re.findall(r"`(\w+)`", documentation))
    assert {field for record in records for field in record} - documented_fields == set()
