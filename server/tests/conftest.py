from collections.abc import Callable, Iterator
from pathlib import Path

import pytest
from aiosmtpd.controller import Controller
from fastapi.testclient import TestClient

from glassoff.config import get_settings
from glassoff.database import get_engine
from glassoff.main import app
from tests.support.accounts import Account, create_account
from tests.support.environment import create_environment
from tests.support.mailbox import Mailbox
from tests.support.network import find_free_port


@pytest.fixture(scope="session")
def mailbox() -> Iterator[Mailbox]:
    mailbox = Mailbox(find_free_port())
    controller = Controller(mailbox, hostname="127.0.0.1", port=mailbox.port, ready_timeout=30)
    controller.start()
    yield mailbox
    controller.stop()


@pytest.fixture(scope="session", autouse=True)
def environment(
    tmp_path_factory: pytest.TempPathFactory, mailbox: Mailbox
) -> Iterator[dict[str, str]]:
    """One database for the run. Tests stay independent by using accounts of their own."""
    directory: Path = tmp_path_factory.mktemp("server")
    with (
        create_environment(directory, mailbox.port) as variables,
        pytest.MonkeyPatch.context() as monkeypatch,
    ):
        for name, value in variables.items():
            monkeypatch.setenv(name, value)
        yield variables
        get_engine().dispose()


@pytest.fixture
def override_settings(monkeypatch: pytest.MonkeyPatch) -> Callable[..., None]:
    def override(**values: object) -> None:
        for name, value in values.items():
            monkeypatch.setattr(get_settings(), name, value)

    return override


@pytest.fixture
def account() -> Account:
    return create_account()


@pytest.fixture
def other_account() -> Account:
    return create_account()


@pytest.fixture
def anonymous_client() -> TestClient:
    return TestClient(app)


@pytest.fixture
def client(account: Account) -> TestClient:
    return TestClient(app, headers=account.headers)


@pytest.fixture
def other_client(other_account: Account) -> TestClient:
    return TestClient(app, headers=other_account.headers)
