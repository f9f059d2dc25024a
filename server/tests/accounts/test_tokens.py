import secrets
from datetime import UTC, datetime, timedelta

import pytest
from fastapi.testclient import TestClient
from httpx2 import Response
from jose import jwt
from sqlmodel import col, delete

from glassoff.accounts.models import DeviceLogin, User
from glassoff.accounts.tasks import delete_expired_credentials
from glassoff.accounts.tokens import authenticate_token, encode_token
from glassoff.database import open_transaction
from glassoff.main import app
from tests.accounts.support import (
    create_client,
    sign_in_with_code,
)
from tests.support.accounts import Account
from tests.support.mailbox import Mailbox


def get_account(token: str) -> Response:
    return TestClient(app).get("/account", headers={"Authorization": f"Bearer {token}"})


def test_token_lasts_90_days(account: Account) -> None:
    expires_at = datetime.fromtimestamp(jwt.get_unverified_claims(account.token)["exp"], UTC)

    assert (expires_at - datetime.now(UTC)) / timedelta(days=1) == pytest.approx(90, abs=0.01)


def test_expired_token_is_a_401(account: Account) -> None:
    token = encode_token(authenticate_token(account.token), datetime.now(UTC))

    response = get_account(token)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_token")


def test_token_with_another_signature_is_a_401(account: Account) -> None:
    token = jwt.encode(jwt.get_unverified_claims(account.token), secrets.token_hex(32))

    assert get_account(token).status_code == 401


def test_malformed_token_is_a_401() -> None:
    assert get_account("not-a-token").status_code == 401


def test_refresh_extends_the_login_past_the_cleanup(account: Account, client: TestClient) -> None:
    with open_transaction() as db_session:
        login_id = authenticate_token(account.token).login_id
        db_session.get_one(DeviceLogin, login_id).expires_at = datetime.now(UTC)

    renewed_client = create_client(client.post("/auth/refresh"))
    delete_expired_credentials()

    assert renewed_client.get("/account").status_code == 200


def test_earlier_token_still_works_after_a_refresh(client: TestClient) -> None:
    client.post("/auth/refresh").raise_for_status()

    assert client.get("/account").status_code == 200


def test_logout_revokes_every_token_of_the_device(client: TestClient) -> None:
    create_client(client.post("/auth/refresh")).post("/auth/logout")

    assert client.get("/account").status_code == 401


def test_logout_keeps_the_other_devices(
    account: Account, client: TestClient, mailbox: Mailbox
) -> None:
    create_client(sign_in_with_code(account.email, mailbox)).post("/auth/logout")

    assert client.get("/account").status_code == 200


def test_account_that_a_restored_backup_lacks_is_a_401(account: Account) -> None:
    with open_transaction() as db_session:
        db_session.exec(delete(User).where(col(User.id) == account.id))

    assert get_account(account.token).status_code == 401
