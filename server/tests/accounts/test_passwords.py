from concurrent.futures import ThreadPoolExecutor

import pytest
from fastapi.testclient import TestClient

from glassoff.accounts.models import User
from glassoff.accounts.service import change_password
from glassoff.accounts.tokens import authenticate_token
from glassoff.database import open_transaction
from glassoff.errors import UnauthorizedError
from tests.accounts.support import (
    PASSWORD,
    create_client,
    sign_in,
    sign_up,
)
from tests.support.accounts import Account, create_email


def test_sign_up_returns_a_working_token_for_an_unconfirmed_user(email: str) -> None:
    user = create_client(sign_up(email)).get("/account").json()

    assert (user["email"], user["isEmailConfirmed"], user["hasPassword"]) == (email, False, True)


def test_sign_up_refuses_a_taken_address_in_any_case(account: Account) -> None:
    response = sign_up(account.email.upper())

    assert (response.status_code, response.json()["code"]) == (409, "email_taken")


def test_concurrent_sign_ups_create_one_account(email: str) -> None:
    with ThreadPoolExecutor() as executor:
        responses = executor.map(sign_up, [email] * 3)

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


def test_sign_in_ignores_case_and_surrounding_spaces(email: str) -> None:
    user = sign_up(email).json()["user"]

    assert sign_in(f"  {email.upper()} ").json()["user"] == user


def test_sign_in_answers_the_same_for_a_wrong_password_and_an_unknown_address(email: str) -> None:
    sign_up(email)

    response = sign_in(email, "wrong password")

    assert (response.status_code, response.json()["code"]) == (401, "invalid_credentials")
    assert sign_in(create_email()).json() == response.json()


def test_sign_in_is_refused_for_an_account_without_a_password(account: Account) -> None:
    assert sign_in(account.email, "").status_code == 401


def test_all_128_password_characters_are_significant(email: str) -> None:
    sign_up(email, "🌊" * 127 + "a")

    assert sign_in(email, "🌊" * 127 + "b").status_code == 401
    assert sign_in(email, "🌊" * 127 + "a").status_code == 200


@pytest.mark.parametrize("password", ["seven77", "long" * 32 + "!"])
def test_invalid_password_is_named_and_not_repeated(email: str, password: str) -> None:
    response = sign_up(email, password)

    assert response.status_code == 422
    assert response.json()["fields"][0]["field"] == "password"
    assert password not in response.text


@pytest.mark.parametrize("address", ["", "surfer", "a@example.com\r\nBcc: b@example.com"])
def test_invalid_address_is_named_without_repeating_the_password(address: str) -> None:
    response = sign_up(address)

    assert response.json()["fields"][0]["field"] == "email"
    assert PASSWORD not in response.text


def test_password_is_stored_as_a_hash(email: str) -> None:
    user_id = sign_up(email).json()["user"]["id"]

    with open_transaction() as db_session:
        assert db_session.get_one(User, user_id).password_hash.startswith("$bcrypt-sha256$")


def test_changed_password_replaces_the_old_one(email: str) -> None:
    create_client(sign_up(email)).put("/account/password", json={"password": "new password"})

    assert sign_in(email).status_code == 401
    assert sign_in(email, "new password").status_code == 200


def test_changing_the_password_revokes_only_the_other_devices(email: str) -> None:
    phone, tablet = create_client(sign_up(email)), create_client(sign_in(email))

    phone.put("/account/password", json={"password": "new password"})

    assert phone.get("/account").status_code == 200
    assert tablet.get("/account").status_code == 401


def test_token_that_is_revoked_during_the_request_cannot_change_the_password(
    account: Account, client: TestClient
) -> None:
    identity = authenticate_token(account.token)
    client.post("/auth/logout")

    with pytest.raises(UnauthorizedError):
        change_password(identity, "new password")
