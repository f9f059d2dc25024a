import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

from fastapi.testclient import TestClient

from glassoff.database import open_transaction
from glassoff.sessions.schemas import SessionCreate
from glassoff.sessions.service import save_session
from glassoff.sync.schemas import SyncPage
from tests.support.accounts import Account
from tests.support.locks import count_blocked_transactions
from tests.support.network import wait_until
from tests.support.records import (
    Json,
    create_board,
    create_session,
    create_session_body,
    create_spot,
    pull_page,
)


def get_ids(page: Json) -> list[str]:
    return [change["id"] for change in page["changes"]]


def test_empty_journal_has_no_changes(client: TestClient) -> None:
    page = pull_page(client)

    assert (page["changes"], page["nextCursor"], page["hasMore"]) == ([], 0, False)


def test_pulled_records_equal_the_stored_ones(client: TestClient) -> None:
    board, spot = create_board(client), create_spot(client)
    path = f"/sessions/{create_session(client, boardId=board['id'], spotId=spot['id'])['id']}"
    client.patch(path, json={"notes": "Glassy", "manualTideFt": -0.4})
    session = client.get(path).json()
    del session["conditions"]

    assert [change["record"] for change in pull_page(client)["changes"]] == [board, spot, session]


def test_page_is_what_its_schema_would_serialize(client: TestClient) -> None:
    create_session(client, boardId=create_board(client)["id"], spotId=create_spot(client)["id"])
    client.delete(f"/sessions/{uuid4()}")

    page_json = client.get("/sync").text

    assert SyncPage.model_validate_json(page_json).model_dump_json() == page_json


def test_pages_continue_from_the_cursor(client: TestClient) -> None:
    session_ids = [create_session(client)["id"] for _ in range(4)]

    first = pull_page(client, limit=2)
    second = pull_page(client, first["nextCursor"], limit=2)

    assert (get_ids(first), first["hasMore"]) == (session_ids[:2], True)
    assert (get_ids(second), second["hasMore"]) == (session_ids[2:], False)


def test_only_an_edited_record_is_pulled_again(client: TestClient) -> None:
    edited_id, _ = (create_session(client)["id"] for _ in range(2))
    cursor = pull_page(client)["nextCursor"]

    client.patch(f"/sessions/{edited_id}", json={"stars": 1})

    assert get_ids(pull_page(client, cursor)) == [edited_id]


def test_pull_never_skips_a_write_that_commits_late(account: Account, client: TestClient) -> None:
    late_body = create_session_body()
    with ThreadPoolExecutor() as executor:
        with open_transaction() as db_session:
            save_session(db_session, account.id, SessionCreate.model_validate(late_body))
            later_write = executor.submit(create_session, client)
            wait_until(lambda: later_write.done() or count_blocked_transactions())
            page_before_commit = pull_page(client)
        later_id = later_write.result()["id"]

    page_after_commit = pull_page(client, page_before_commit["nextCursor"])

    assert get_ids(page_before_commit) + get_ids(page_after_commit) == [late_body["id"], later_id]


def test_open_write_does_not_block_another_account(
    account: Account, other_client: TestClient
) -> None:
    with open_transaction() as db_session:
        save_session(db_session, account.id, SessionCreate.model_validate(create_session_body()))

        assert other_client.post("/sessions", json=create_session_body()).status_code == 200


def test_restore_command_replaces_the_epoch(client: TestClient) -> None:
    epoch = pull_page(client)["syncEpoch"]
    assert pull_page(client)["syncEpoch"] == epoch

    subprocess.run([sys.executable, "-m", "glassoff.sync.restore"], check=True)

    assert pull_page(client)["syncEpoch"] != epoch
