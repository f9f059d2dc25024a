import pytest
from fastapi.testclient import TestClient

from tests.accounts.support import (
    create_client,
    get_wrong_code,
    sign_in,
    sign_in_with_code,
    sign_up,
)
from tests.support.accounts import Account, create_email
from tests.support.mailbox import Mailbox


@pytest.fixture
def client(email: str) -> TestClient:
    return create_client(sign_up(email))


def test_confirming_keeps_the_token_and_the_password(
    client: TestClient, email: str, mailbox: Mailbox
) -> None:
    client.post("/account/email/confirm", json={"code": mailbox.get_latest_code(email)})

    assert client.get("/account").json()["isEmailConfirmed"] is True
    assert sign_in(email).status_code == 200


def test_wrong_code_does_not_confirm(client: TestClient, email: str, mailbox: Mailbox) -> None:
    code = get_wrong_code(mailbox.get_latest_code(email))

    assert (
        client.post("/account/email/confirm", json={"code": code}).json()["code"] == "invalid_code"
    )
    assert client.get("/account").json()["isEmailConfirmed"] is False


def test_code_sign_in_revokes_the_earlier_tokens_and_password(
    client: TestClient, email: str, mailbox: Mailbox
) -> None:
    user = sign_in_with_code(email, mailbox).json()["user"]

    assert (user["isEmailConfirmed"], user["hasPassword"]) == (True, False)
    assert client.get("/account").status_code == 401
    assert sign_in(email).status_code == 401


def test_corrected_address_gets_a_code_that_confirms_it(
    client: TestClient, mailbox: Mailbox
) -> None:
    new_email = create_email()
    client.put("/account/email", json={"email": new_email})

    response = client.post(
        "/account/email/confirm", json={"code": mailbox.get_latest_code(new_email)}
    )

    assert (response.json()["email"], response.json()["isEmailConfirmed"]) == (new_email, True)


def test_code_for_the_earlier_address_does_not_confirm_the_corrected_one(
    client: TestClient, email: str, mailbox: Mailbox
) -> None:
    client.put("/account/email", json={"email": create_email()})

    response = client.post("/account/email/confirm", json={"code": mailbox.get_latest_code(email)})

    assert response.status_code == 401


def test_address_cannot_be_corrected_to_a_taken_one(client: TestClient, account: Account) -> None:
    response = client.put("/account/email", json={"email": account.email})

    assert (response.status_code, response.json()["code"]) == (409, "email_taken")


def test_confirmed_address_cannot_be_changed(other_client: TestClient, email: str) -> None:
    response = other_client.put("/account/email", json={"email": email})

    assert (response.status_code, response.json()["code"]) == (409, "email_already_confirmed")
