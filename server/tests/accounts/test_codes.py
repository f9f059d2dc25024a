import re
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from typing import get_args

import pytest
from fastapi.testclient import TestClient

from glassoff.accounts.models import SignInCode
from glassoff.accounts.schemas import Language
from glassoff.accounts.tasks import delete_expired_credentials
from glassoff.database import open_transaction
from tests.accounts.support import (
    get_wrong_code,
    request_code,
    sign_in_with_code,
    sign_up,
    verify_code,
)
from tests.support.accounts import Account, create_email
from tests.support.mailbox import Mailbox


def age_code(email: str, age: timedelta) -> None:
    with open_transaction() as db_session:
        db_session.get_one(SignInCode, email).expires_at -= age


@pytest.fixture
def code(email: str, mailbox: Mailbox) -> str:
    request_code(email)
    return mailbox.get_latest_code(email)


def test_code_for_a_new_address_creates_a_confirmed_account(email: str, code: str) -> None:
    user = verify_code(email, code).json()["user"]

    assert (user["email"], user["isEmailConfirmed"], user["hasPassword"]) == (email, True, False)


def test_code_sign_in_keeps_a_confirmed_accounts_other_devices(
    account: Account, client: TestClient, mailbox: Mailbox
) -> None:
    user = sign_in_with_code(account.email, mailbox).json()["user"]

    assert client.get("/account").json() == user


def test_code_request_answers_the_same_for_every_address(account: Account, email: str) -> None:
    known, unknown = request_code(account.email), request_code(email)

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


def test_wrong_code_is_a_401(email: str, code: str) -> None:
    response = verify_code(email, get_wrong_code(code))

    assert (response.status_code, response.json()["code"]) == (401, "invalid_code")


def test_code_does_not_work_for_another_address(code: str) -> None:
    assert verify_code(create_email(), code).status_code == 401


def test_code_works_once_even_for_concurrent_requests(email: str, code: str) -> None:
    with ThreadPoolExecutor() as executor:
        responses = executor.map(verify_code, [email] * 4, [code] * 4)

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401]


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_allows_five_attempts(
    email: str, code: str, wrong_attempt_count: int, expected_status: int
) -> None:
    for _ in range(wrong_attempt_count):
        verify_code(email, get_wrong_code(code))

    assert verify_code(email, code).status_code == expected_status


@pytest.mark.parametrize(("age_min", "expected_status"), [(9, 200), (10, 401)])
def test_code_lasts_ten_minutes(email: str, code: str, age_min: int, expected_status: int) -> None:
    age_code(email, timedelta(minutes=age_min))

    assert verify_code(email, code).status_code == expected_status


def test_new_code_works_after_the_attempts_are_used_up(
    email: str, code: str, mailbox: Mailbox
) -> None:
    for _ in range(5):
        verify_code(email, get_wrong_code(code))

    assert sign_in_with_code(email, mailbox).status_code == 200


def test_code_is_stored_as_a_hash(email: str, code: str) -> None:
    with open_transaction() as db_session:
        assert re.fullmatch("[0-9a-f]{64}", db_session.get_one(SignInCode, email).code_hash)


@pytest.mark.parametrize(("age_min", "is_kept"), [(0, True), (11, False)])
def test_cleanup_deletes_only_expired_codes(
    email: str, code: str, age_min: int, is_kept: bool
) -> None:
    age_code(email, timedelta(minutes=age_min))

    delete_expired_credentials()

    with open_transaction() as db_session:
        assert (db_session.get(SignInCode, email) is not None) is is_kept


@pytest.mark.parametrize("language", get_args(Language))
def test_mail_has_the_code_as_text_and_as_html(email: str, mailbox: Mailbox, language: str) -> None:
    request_code(email, language=language)

    html = mailbox.messages[email][-1].get_body(("html",)).get_content()
    assert mailbox.get_latest_code(email) in html
    assert f'lang="{language}"' in html


def test_sign_up_mail_is_in_the_requested_language(email: str, mailbox: Mailbox) -> None:
    sign_up(email, language="es")

    assert mailbox.messages[email][-1]["Subject"] == "Tu código de Glassoff"
