import os
import time
from pathlib import Path
from uuid import UUID, uuid4

import pytest
from fastapi.testclient import TestClient
from kombu.exceptions import OperationalError

from glassoff.media import tasks
from glassoff.media.storage import get_owner_directory
from tests.support.accounts import Account
from tests.support.media import create_media, list_stored_files, post_media
from tests.support.records import create_session, pull_page


def list_media_tombstones(client: TestClient) -> set[str]:
    changes = pull_page(client)["changes"]
    return {item["id"] for item in changes if item["entity"] == "media" and not item["record"]}


def make_old(path: Path) -> None:
    timestamp = time.time() - tasks.MIN_ORPHAN_AGE_S - 60
    os.utime(path, (timestamp, timestamp))


def create_orphan(owner_id: UUID) -> Path:
    path = get_owner_directory(owner_id) / f"{uuid4()}.partial"
    path.parent.mkdir(exist_ok=True)
    path.touch()
    return path


def test_deleting_an_item_removes_its_files(client: TestClient, account: Account) -> None:
    media_id = create_media(client)["id"]
    assert client.delete(f"/media/{media_id}").status_code == 204
    assert list_stored_files(account.id) == []
    assert list_media_tombstones(client) == {media_id}


def test_deleting_a_session_removes_only_its_media(client: TestClient, account: Account) -> None:
    create_media(client)
    other_files = list_stored_files(account.id)
    session_id = create_session(client)["id"]
    media_ids = {create_media(client, sessionId=session_id)["id"] for _ in range(2)}
    client.delete(f"/sessions/{session_id}").raise_for_status()
    assert list_stored_files(account.id) == other_files
    assert list_media_tombstones(client) == media_ids


def test_upload_after_its_delete_stores_nothing(client: TestClient, account: Account) -> None:
    media_id = str(uuid4())
    client.delete(f"/media/{media_id}").raise_for_status()
    assert post_media(client, id=media_id).status_code == 204
    assert list_stored_files(account.id) == []


def test_upload_to_a_deleted_session_becomes_a_tombstone(
    client: TestClient, account: Account
) -> None:
    media_id, session_id = str(uuid4()), create_session(client)["id"]
    client.delete(f"/sessions/{session_id}").raise_for_status()
    assert post_media(client, id=media_id, sessionId=session_id).status_code == 204
    assert list_media_tombstones(client) == {media_id}
    assert list_stored_files(account.id) == []


def test_deleting_an_account_removes_its_directory(
    client: TestClient, account: Account, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(tasks.remove_account_media, "delay", tasks.remove_account_media)
    create_media(client)
    client.delete("/account").raise_for_status()
    assert not get_owner_directory(account.id).exists()


def test_orphan_task_removes_an_account_that_was_deleted_while_redis_was_down(
    client: TestClient, account: Account, monkeypatch: pytest.MonkeyPatch
) -> None:
    def raise_connection_error(owner_id: str) -> None:
        raise OperationalError("connection refused")

    monkeypatch.setattr(tasks.remove_account_media, "delay", raise_connection_error)
    create_media(client)
    assert client.delete("/account").status_code == 204
    assert list_stored_files(account.id)
    tasks.remove_orphaned_files()
    assert not get_owner_directory(account.id).exists()


def test_orphan_task_removes_only_old_files_without_a_row(
    client: TestClient, account: Account
) -> None:
    create_media(client)
    referenced_files = list_stored_files(account.id)
    for path in (*referenced_files, create_orphan(account.id)):
        make_old(path)
    upload_in_progress = create_orphan(account.id)
    tasks.remove_orphaned_files()
    assert set(list_stored_files(account.id)) == {*referenced_files, upload_in_progress}


def test_orphan_task_keeps_the_files_of_an_account_that_the_database_lacks() -> None:
    path = create_orphan(uuid4())
    make_old(path)
    tasks.remove_orphaned_files()
    assert path.exists()
