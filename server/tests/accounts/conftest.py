import pytest

from tests.support.accounts import create_email


@pytest.fixture
def email() -> str:
    """An address without an account."""
    return create_email()
