from collections.abc import Callable
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from glassoff.main import app
from tests.accounts.support import (
    request_code,
    sign_in,
    sign_in_with_code,
    sign_up,
)
from tests.support.accounts import create_email
from tests.support.mailbox import Mailbox


@pytest.fixture
def remote_client() -> TestClient:
    """A client whose host no other test has counted against."""
    return TestClient(app, client=(uuid4().hex, 50000))


def test_sixth_code_request_for_an_address_is_a_429(email: str, mailbox: Mailbox) -> None:
    for _ in range(5):
        request_code(email).raise_for_status()

    response = request_code(email.upper())

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 15 * 60
    assert len(mailbox.messages[email]) == 5


def test_code_requests_are_limited_by_client(
    remote_client: TestClient, override_settings: Callable[..., None]
) -> None:
    override_settings(code_request_limit_per_client="2/hour")

    responses = [
        remote_client.post("/auth/code/request", json={"email": create_email()}) for _ in range(3)
    ]

    assert [response.status_code for response in responses] == [204, 204, 429]


def test_failed_sign_ins_are_limited_by_client(
    remote_client: TestClient, override_settings: Callable[..., None]
) -> None:
    override_settings(failed_sign_in_limit_per_client="2/hour")

    responses = [
        remote_client.post("/auth/code/verify", json={"email": create_email(), "code": "000000"})
        for _ in range(3)
    ]

    assert [response.status_code for response in responses] == [401, 401, 429]


class TestLimitOfOneFailurePerAddress:
    @pytest.fixture(autouse=True)
    def create_limited_account(self, email: str, override_settings: Callable[..., None]) -> None:
        override_settings(failed_sign_in_limit_per_address="1/hour")
        sign_up(email)

    def test_right_password_is_refused_after_the_failure(self, email: str) -> None:
        sign_in(email, "wrong password")

        assert sign_in(email).status_code == 429

    def test_successful_sign_ins_are_not_counted(self, email: str) -> None:
        assert [sign_in(email).status_code for _ in range(2)] == [200, 200]

    def test_wrong_password_does_not_block_a_code(self, email: str, mailbox: Mailbox) -> None:
        sign_in(email, "wrong password")

        assert sign_in_with_code(email, mailbox).status_code == 200
