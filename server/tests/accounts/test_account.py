from datetime import UTC, datetime

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text

from glassoff.accounts.tokens import authenticate_token, encode_token
from glassoff.database import get_engine
from glassoff.tables import load_metadata
from tests.accounts.support import (
    create_client,
    request_code,
    sign_in_with_code,
)
from tests.support.accounts import Account
from tests.support.mailbox import Mailbox
from tests.support.records import (
    create_board,
    create_session,
    create_spot,
    pull_page,
)


def find_tables_that_contain(value: str) -> list[str]:
    with get_engine().connect() as connection:
        return [
            name
            for name in load_metadata().tables
            if connection.scalar(
                text(f"SELECT count(*) FROM {name} AS t WHERE strpos(t::text, :value) > 0"),
                {"value": value},
            )
        ]


def test_patch_changes_only_the_sent_preferences(client: TestClient) -> None:
    client.patch("/account", json={"themeId": "oled"})
    client.patch("/account", json={"heightUnit": "m"})

    user = client.get("/account").json()
    assert (user["themeId"], user["heightUnit"], user["windUnit"]) == ("oled", "m", "kn")


@pytest.mark.parametrize("theme_id", ["neon", None])
def test_patch_refuses_an_invalid_theme(client: TestClient, theme_id: str | None) -> None:
    response = client.patch("/account", json={"themeId": theme_id})

    assert response.json()["fields"][0]["field"] == "themeId"


def test_deletion_leaves_only_the_account_id(account: Account, client: TestClient) -> None:
    create_session(client, spotId=create_spot(client)["id"], boardId=create_board(client)["id"])
    request_code(account.email)

    assert client.delete("/account").status_code == 204

    assert find_tables_that_contain(str(account.id)) == ["deleted_account"]
    assert find_tables_that_contain(account.email) == []


def test_deleted_accounts_token_is_a_410(client: TestClient) -> None:
    client.delete("/account")

    response = client.get("/sync")

    assert (response.status_code, response.json()["code"]) == (410, "account_deleted")


def test_deleted_accounts_expired_token_is_a_410(account: Account, client: TestClient) -> None:
    token = encode_token(authenticate_token(account.token), datetime.now(UTC))
    client.delete("/account")

    assert client.get("/sync", headers={"Authorization": f"Bearer {token}"}).status_code == 410


def test_deleted_accounts_address_starts_an_empty_journal(
    account: Account, client: TestClient, mailbox: Mailbox
) -> None:
    create_session(client)
    client.delete("/account")

    assert pull_page(create_client(sign_in_with_code(account.email, mailbox)))["changes"] == []
