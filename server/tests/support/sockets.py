import json
from collections.abc import Iterator
from contextlib import contextmanager

import pytest
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import ClientConnection, connect

from tests.support.processes import ApiProcess
from tests.support.records import Json

# Below the server's poll interval, so that an event cannot come from that poll.
EVENT_TIMEOUT_S = 40


@contextmanager
def open_socket(api: ApiProcess, token: str) -> Iterator[ClientConnection]:
    with connect(f"ws://127.0.0.1:{api.port}/events", proxy=None) as connection:
        connection.send(json.dumps({"token": token}))
        yield connection


def receive_event(connection: ClientConnection) -> Json:
    event: Json = json.loads(connection.recv(EVENT_TIMEOUT_S))
    return event


def receive_close_code(connection: ClientConnection) -> int | None:
    with pytest.raises(ConnectionClosed):
        connection.recv(EVENT_TIMEOUT_S)
    return connection.close_code
