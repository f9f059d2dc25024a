"""Walks the OpenAPI document, so that a new route is checked without being listed."""

import re
from collections.abc import Callable, Iterator
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from glassoff.main import app
from tests.support.accounts import Account
from tests.support.media import create_media, post_media
from tests.support.records import (
    Json,
    create_board,
    create_board_body,
    create_session,
    create_session_body,
    create_spot,
    create_spot_body,
)

PUBLIC_PATHS = {"/health", "/auth/signup", "/auth/login", "/auth/code/request", "/auth/code/verify"}
PRIVATE_OPERATIONS = [
    (method.upper(), path)
    for path, operations in app.openapi()["paths"].items()
    for method in operations
    if path not in PUBLIC_PATHS
]
RECORD_OPERATIONS = [(method, path) for method, path in PRIVATE_OPERATIONS if "{" in path]
ACCOUNT_OPERATIONS = [(method, path) for method, path in PRIVATE_OPERATIONS if "{" not in path]

PRIVATE_TEXT = "Secret reef"
# Valid for every PATCH and PUT route, each of which ignores the fields that it does not have.
WRITE_BODY = {"name": "Taken", "stars": 1, "themeId": "oled", "password": "another password"}

Journal = dict[str, str]


def read_account(client: TestClient) -> list[Json]:
    paths = ["/account", "/sync", "/sessions", "/boards", "/spots", "/media"]
    return [client.get(path).raise_for_status().json() for path in paths]


@pytest.fixture
def journal(client: TestClient) -> Iterator[Journal]:
    """One record of each entity by path parameter. The test fails if any of it changes."""
    board, spot = create_board(client, name=PRIVATE_TEXT), create_spot(client, name=PRIVATE_TEXT)
    session = create_session(client, boardId=board["id"], spotId=spot["id"], notes=PRIVATE_TEXT)
    media = create_media(client, sessionId=session["id"])
    before = read_account(client)
    yield {
        "board_id": board["id"],
        "spot_id": spot["id"],
        "session_id": session["id"],
        "media_id": media["id"],
    }
    assert read_account(client) == before


@pytest.mark.parametrize(("method", "path"), PRIVATE_OPERATIONS)
def test_route_is_refused_without_a_token(
    anonymous_client: TestClient, method: str, path: str
) -> None:
    response = anonymous_client.request(method, re.sub(r"{\w+}", str(uuid4()), path))

    assert (response.status_code, response.json()["code"]) == (401, "invalid_token")


@pytest.mark.parametrize(("method", "path"), RECORD_OPERATIONS)
def test_another_owners_record_is_a_404(
    other_client: TestClient, journal: Journal, method: str, path: str
) -> None:
    response = other_client.request(method, path.format(**journal), json=WRITE_BODY)

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


@pytest.mark.parametrize(("method", "path"), ACCOUNT_OPERATIONS)
def test_route_reveals_nothing_of_another_account(
    other_client: TestClient, account: Account, journal: Journal, method: str, path: str
) -> None:
    response = other_client.request(method, path, json=WRITE_BODY)

    for value in (PRIVATE_TEXT, account.email, str(account.id), *journal.values()):
        assert value not in response.text


@pytest.mark.parametrize(
    ("path", "create_body", "field", "target"),
    [
        ("/sessions", create_session_body, "id", "session_id"),
        ("/sessions", create_session_body, "boardId", "board_id"),
        ("/sessions", create_session_body, "spotId", "spot_id"),
        ("/boards", create_board_body, "id", "board_id"),
        ("/spots", create_spot_body, "id", "spot_id"),
    ],
)
def test_post_that_names_another_owners_record_is_a_404(
    other_client: TestClient,
    journal: Journal,
    path: str,
    create_body: Callable[..., Json],
    field: str,
    target: str,
) -> None:
    assert other_client.post(path, json=create_body(**{field: journal[target]})).status_code == 404


@pytest.mark.parametrize(("field", "target"), [("boardId", "board_id"), ("spotId", "spot_id")])
def test_patch_that_names_another_owners_record_is_a_404(
    other_client: TestClient, journal: Journal, field: str, target: str
) -> None:
    path = f"/sessions/{create_session(other_client)['id']}"

    assert other_client.patch(path, json={field: journal[target]}).status_code == 404


@pytest.mark.parametrize(
    ("field", "target"),
    [("id", "media_id"), ("sessionId", "session_id"), ("editedFromId", "media_id")],
)
def test_upload_that_names_another_owners_record_is_a_404(
    other_client: TestClient, journal: Journal, field: str, target: str
) -> None:
    assert post_media(other_client, **{field: journal[target]}).status_code == 404
