from collections.abc import Iterator
from pathlib import Path

import psycopg
import pytest
from httpx2 import Client
from sqlmodel import Session, select

from glassoff.accounts.models import User
from glassoff.accounts.tokens import issue_token
from glassoff.database import create_database_engine
from tests.support.environment import SERVER_DIRECTORY, create_empty_database, run_alembic
from tests.support.processes import run_api
from tests.support.records import (
    pull_page,
)

FIXTURE_PATHS = sorted((SERVER_DIRECTORY / "tests" / "fixtures").glob("*.sql"))
LIST_PATHS = {"session": "/sessions", "board": "/boards", "spot": "/spots", "media": "/media"}


def issue_only_users_token(database_url: str) -> str:
    engine = create_database_engine(database_url)
    with Session(engine) as db_session, db_session.begin():
        token = issue_token(db_session, db_session.exec(select(User.id)).one())
    engine.dispose()
    return token


@pytest.fixture(scope="module", params=FIXTURE_PATHS, ids=lambda path: path.stem)
def client(request: pytest.FixtureRequest, environment: dict[str, str]) -> Iterator[Client]:
    """The client of a journal that was stored at a released revision, and then migrated."""
    path: Path = request.param
    with create_empty_database() as database_url:
        run_alembic(database_url, "upgrade", path.stem)
        with psycopg.connect(database_url) as connection:
            connection.execute(path.read_bytes())
        run_alembic(database_url, "upgrade", "head")
        headers = {"Authorization": f"Bearer {issue_only_users_token(database_url)}"}
        with (
            run_api(environment | {"DATABASE_URL": database_url}) as api,
            api.create_client(headers) as client,
        ):
            yield client


def test_migrated_session_keeps_its_values(client: Client) -> None:
    session = client.get("/sessions").json()["items"][0]

    assert [version["text"] for version in session["noteVersions"]] == [
        "Glassy 🌊, 100% <b>'fun'</b>",
        "From the tablet",
    ]
    assert (session["waveHeightFt"], session["durationMin"]) == (0, 90)
    assert (session["conditions"]["windKn"], session["conditions"]["tideFt"]) == (0, 3.2)


def test_migrated_pull_keeps_the_tombstone(client: Client) -> None:
    changes = pull_page(client)["changes"]

    assert [change["entity"] for change in changes if change["record"] is None] == ["session"]


@pytest.mark.parametrize(
    ("entity", "expected_count"), [("session", 2), ("board", 1), ("spot", 1), ("media", 1)]
)
def test_migrated_pull_equals_the_tables(client: Client, entity: str, expected_count: int) -> None:
    pulled = {change["id"]: change["record"] for change in pull_page(client)["changes"]}

    items = client.get(LIST_PATHS[entity]).json()["items"]

    assert len(items) == expected_count
    for item in items:
        item.pop("conditions", None)
        assert pulled[item["id"]] == item
