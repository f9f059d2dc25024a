"""Settings, read from the environment. docs/server.md describes each one."""

from email.utils import parseaddr
from functools import cache
from pathlib import Path
from typing import Annotated

from limits import parse_many
from pydantic import AfterValidator, AnyUrl, Field, PostgresDsn, RedisDsn, SecretStr, UrlConstraints
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 8
PLACEHOLDER_WORDS = ("changeme", "changethis", "placeholder", "replaceme", "yoursecret")


def validate_secret_key(secret_key: SecretStr) -> SecretStr:
    value = secret_key.get_secret_value()
    letters = "".join(filter(str.isalpha, value.lower()))
    if (
        len(value) < MIN_SECRET_KEY_LENGTH
        or len(set(value)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS
        or any(word in letters for word in PLACEHOLDER_WORDS)
    ):
        raise ValueError(
            f"SECRET_KEY must be at least {MIN_SECRET_KEY_LENGTH} random characters and not a "
            "placeholder; generate one with `openssl rand -hex 32`"
        )
    return secret_key


def validate_rate_limit(rate_limit: str) -> str:
    parse_many(rate_limit)
    return rate_limit


def validate_sender(sender: str) -> str:
    if "@" not in parseaddr(sender)[1]:
        raise ValueError("MAIL_FROM must hold an address, as in `Glassoff <hello@example.com>`")
    return sender


RateLimit = Annotated[str, AfterValidator(validate_rate_limit)]
SmtpUrl = Annotated[
    AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtp+starttls", "smtps"], host_required=True)
]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: PostgresDsn
    redis_url: RedisDsn
    redis_prefix: str = "glassoff"
    secret_key: Annotated[SecretStr, AfterValidator(validate_secret_key)]
    smtp_url: SmtpUrl
    mail_from: Annotated[str, AfterValidator(validate_sender)]
    media_directory: Path
    forecast_directory: Path
    forecast_retention_days: Annotated[int, Field(ge=1, le=36_500)] = 365

    code_request_limit_per_address: RateLimit = "5/15 minutes;20/day"
    code_request_limit_per_client: RateLimit = "60/hour"
    failed_sign_in_limit_per_address: RateLimit = "10/15 minutes"
    failed_sign_in_limit_per_client: RateLimit = "100/hour"


@cache
def get_settings() -> Settings:
    return Settings()
