from unittest.mock import AsyncMock

import pytest
from aiosmtplib import SMTPConnectError, SMTPRecipientsRefused

from glassoff.accounts import mail
from glassoff.accounts.codes import issue_code
from glassoff.database import open_transaction
from tests.accounts.support import request_code
from tests.support.accounts import create_email

ATTEMPT_DELAYS_S = (0, 0.001, 0.001)


@pytest.fixture
def send_message(monkeypatch: pytest.MonkeyPatch) -> AsyncMock:
    mock = AsyncMock()
    monkeypatch.setattr(mail, "send_message", mock)
    monkeypatch.setattr(mail, "ATTEMPT_DELAYS_S", ATTEMPT_DELAYS_S)
    return mock


@pytest.mark.parametrize(
    ("error", "expected_count"),
    [(SMTPConnectError("unreachable"), len(ATTEMPT_DELAYS_S)), (SMTPRecipientsRefused([]), 1)],
)
def test_only_a_connection_error_is_retried(
    send_message: AsyncMock, error: Exception, expected_count: int
) -> None:
    send_message.side_effect = error

    request_code(create_email())

    assert send_message.await_count == expected_count


def test_replaced_code_is_not_retried(send_message: AsyncMock) -> None:
    def replace_code_and_fail(message: object, recipient: str) -> None:
        with open_transaction() as db_session:
            issue_code(db_session, recipient)
        raise SMTPConnectError("unreachable")

    send_message.side_effect = replace_code_and_fail

    request_code(create_email())

    assert send_message.await_count == 1
