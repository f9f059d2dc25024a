import os
from collections.abc import Callable, Iterator
from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory

import pytest
from fastapi.testclient import TestClient

from glassoff.config import get_settings
from glassoff.database import get_engine
from glassoff.main import app
from tests.support.accounts import Account, create_account
from tests.support.environment import create_environment
from tests.support.mailbox import Mailbox, run_mailbox
from tests.support.network import find_free_port
from tests.support.processes import ApiProcess, run_api

MAILBOX_KEY = pytest.StashKey[Mailbox]()
ENVIRONMENT_KEY = pytest.StashKey[dict[str, str]]()


def pytest_configure(config: pytest.Config) -> None:
    """Set the run's settings before collection, which already reads them for Celery tasks.

    The run has one database. Tests stay independent by using accounts of their own.
    """
    stack = ExitStack()
    config.add_cleanup(stack.close)
    mailbox = config.stash[MAILBOX_KEY] = stack.enter_context(run_mailbox(find_free_port()))
    directory = Path(stack.enter_context(TemporaryDirectory()))
    variables = stack.enter_context(create_environment(directory, mailbox.port))
    config.stash[ENVIRONMENT_KEY] = variables
    os.environ.update(variables)
    stack.callback(get_engine().dispose)


@pytest.fixture(scope="session")
def mailbox(pytestconfig: pytest.Config) -> Mailbox:
    return pytestconfig.stash[MAILBOX_KEY]


@pytest.fixture(scope="session")
def environment(pytestconfig: pytest.Config) -> dict[str, str]:
    return pytestconfig.stash[ENVIRONMENT_KEY]


@pytest.fixture(scope="session")
def api(environment: dict[str, str]) -> Iterator[ApiProcess]:
    """A real API process on the run's database."""
    with run_api(environment) as api:
        yield api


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
