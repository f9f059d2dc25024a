import pytest
from fastapi.testclient import TestClient
from pydantic import ValidationError

from glassoff.config import Settings
from tests.support.processes import run_api


@pytest.mark.parametrize(
    "secret_key", ["", "changethis", "0" * 64, "change-me-to-a-long-random-string-before-deploying"]
)
def test_weak_secret_key_is_refused(secret_key: str) -> None:
    with pytest.raises(ValidationError, match="SECRET_KEY must be"):
        Settings(secret_key=secret_key)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("smtp_url", "mail.example.com"),
        ("mail_from", "Glassoff"),
        ("code_request_limit_per_client", "often"),
    ],
)
def test_invalid_setting_is_named(name: str, value: str) -> None:
    with pytest.raises(ValidationError, match=name):
        Settings(**{name: value})


def test_placeholder_secret_stops_startup(environment: dict[str, str]) -> None:
    with (
        pytest.raises(RuntimeError, match="SECRET_KEY must be"),
        run_api(environment | {"SECRET_KEY": "changethis"}),
    ):
        pass


def test_health_is_ok_with_postgresql_and_redis(anonymous_client: TestClient) -> None:
    health = anonymous_client.get("/health").json()

    assert (health["status"], health["isRedisAvailable"]) == ("ok", True)
