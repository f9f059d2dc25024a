import json
from collections.abc import Iterator
from contextlib import contextmanager

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text

from glassoff.database import get_engine
from tests.support.records import (
    create_session_body,
    post_record,
    pull_page,
)

OVERSIZED_BODY = json.dumps({"notes": "x" * 1024 * 1024}).encode()


@pytest.mark.parametrize("is_chunked", [False, True])
def test_oversized_body_is_a_413(client: TestClient, is_chunked: bool) -> None:
    content = iter([OVERSIZED_BODY]) if is_chunked else OVERSIZED_BODY

    response = client.post(
        "/sessions", content=content, headers={"Content-Type": "application/json"}
    )

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


def test_unknown_path_has_an_error_code(client: TestClient) -> None:
    assert client.get("/waves").json()["code"] == "not_found"


@contextmanager
def fail_commits_of_sessions() -> Iterator[None]:
    """A deferred trigger raises at COMMIT, after the route has returned, and quotes the notes."""
    with get_engine().begin() as connection:
        connection.execute(
            text("""
            CREATE FUNCTION fail_commit() RETURNS trigger LANGUAGE plpgsql
                AS $$ BEGIN RAISE EXCEPTION USING MESSAGE = NEW.notes; END $$;
            CREATE CONSTRAINT TRIGGER fail_commit AFTER INSERT ON surf_session
                INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION fail_commit()
            """)
        )
    try:
        yield
    finally:
        with get_engine().begin() as connection:
            connection.execute(text("DROP FUNCTION fail_commit CASCADE"))


def test_failed_commit_is_a_500_and_the_retry_stores_the_session(client: TestClient) -> None:
    body = create_session_body()
    with fail_commits_of_sessions():
        response = client.post("/sessions", json=body)
    assert (response.status_code, response.json()["code"]) == (500, "internal_error")
    assert pull_page(client)["changes"] == []

    post_record(client, "/sessions", body)

    assert [change["id"] for change in pull_page(client)["changes"]] == [body["id"]]


def test_database_error_is_logged_without_the_row(
    client: TestClient, caplog: pytest.LogCaptureFixture
) -> None:
    with fail_commits_of_sessions():
        client.post("/sessions", json=create_session_body(notes="Secret reef"))

    assert "SQLSTATE P0001" in caplog.text
    assert "Secret reef" not in caplog.text
