"""The sockets are held by a real API process, and the writes come from this one."""

from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor

import pytest
from fastapi.testclient import TestClient
from websockets.sync.client import ClientConnection, connect

from glassoff.database import open_transaction
from glassoff.sessions.fields import CapturedConditions
from glassoff.sessions.models import SurfSession
from glassoff.sessions.service import correct_captured_conditions
from glassoff.sync.changes import lock_journal
from tests.support.accounts import Account
from tests.support.processes import ApiProcess
from tests.support.records import (
    create_session,
    load_vectors,
    pull_page,
)
from tests.support.sockets import open_socket, receive_close_code, receive_event


@pytest.fixture
def connection(api: ApiProcess, account: Account) -> Iterator[ClientConnection]:
    with open_socket(api, account.token) as connection:
        receive_event(connection)
        yield connection


def test_current_version_is_sent_at_once(
    api: ApiProcess, account: Account, client: TestClient
) -> None:
    create_session(client)

    with open_socket(api, account.token) as connection:
        assert receive_event(connection) == {"type": "sync", "syncVersion": 1}


def test_write_is_announced_after_its_commit(
    connection: ClientConnection, client: TestClient
) -> None:
    with ThreadPoolExecutor() as executor:
        executor.submit(create_session, client)

        assert receive_event(connection) == {"type": "sync", "syncVersion": 1}
        assert pull_page(client)["nextCursor"] == 1


def test_late_conditions_are_announced_as_such(
    connection: ClientConnection, account: Account, client: TestClient
) -> None:
    session_id = create_session(client)["id"]
    receive_event(connection)
    capture = CapturedConditions(**load_vectors("conditions-snapshot")["defaults"]["capture"])

    with open_transaction() as db_session:
        lock_journal(db_session, account.id)
        correct_captured_conditions(db_session, db_session.get(SurfSession, session_id), capture)

    assert receive_event(connection) == {"type": "conditions", "syncVersion": 2}


def test_another_accounts_writes_are_not_announced(
    connection: ClientConnection, client: TestClient, other_client: TestClient
) -> None:
    create_session(other_client)
    client.post("/auth/logout")

    assert receive_close_code(connection) == 4401


def test_invalid_token_closes_with_4401(api: ApiProcess) -> None:
    with open_socket(api, "not-a-token") as connection:
        assert receive_close_code(connection) == 4401


@pytest.mark.parametrize("message", ["hello", "{}", b"\x00"])
def test_first_message_without_a_token_closes_with_4401(
    api: ApiProcess, message: str | bytes
) -> None:
    with connect(f"ws://127.0.0.1:{api.port}/events", proxy=None) as connection:
        connection.send(message)

        assert receive_close_code(connection) == 4401


def test_account_deletion_closes_with_4410(
    connection: ClientConnection, client: TestClient
) -> None:
    client.delete("/account")

    assert receive_close_code(connection) == 4410
