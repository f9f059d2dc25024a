"""A private database, Redis prefix and settings, so that several runs can share the services."""

import os
import secrets
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import psycopg
from psycopg import sql
from redis import Redis
from sqlalchemy import make_url

SERVER_DIRECTORY = Path(__file__).parents[2]
POSTGRES_URL = os.environ.get("POSTGRES_URL", "postgresql://postgres@127.0.0.1:5432/postgres")
REDIS_URL = os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/0")
UNREACHED_RATE_LIMIT = "1000000/hour"


def run_admin_statement(statement: sql.Composed) -> None:
    with psycopg.connect(POSTGRES_URL, autocommit=True) as connection:
        connection.execute(statement)


@contextmanager
def create_empty_database() -> Iterator[str]:
    """Yield the URL of a new database, and drop it afterwards."""
    name = f"glassoff_test_{secrets.token_hex(6)}"
    run_admin_statement(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    try:
        yield make_url(POSTGRES_URL).set(database=name).render_as_string(hide_password=False)
    finally:
        run_admin_statement(sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(name)))


def run_alembic(database_url: str, *arguments: str) -> None:
    subprocess.run(
        [sys.executable, "-m", "alembic", *arguments],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, "DATABASE_URL": database_url},
        check=True,
    )


@contextmanager
def create_environment(directory: Path, smtp_port: int) -> Iterator[dict[str, str]]:
    """Yield the server's settings, with a migrated database of their own."""
    redis_prefix = f"glassoff-test-{secrets.token_hex(6)}"
    for name in ("media", "forecasts"):
        (directory / name).mkdir()
    with create_empty_database() as database_url:
        run_alembic(database_url, "upgrade", "head")
        yield {
            "DATABASE_URL": database_url,
            "REDIS_URL": REDIS_URL,
            "REDIS_PREFIX": redis_prefix,
            "SECRET_KEY": secrets.token_hex(32),
            "SMTP_URL": f"smtp://127.0.0.1:{smtp_port}",
            "MAIL_FROM": "Glassoff <hello@glassoff.test>",
            "MEDIA_DIRECTORY": str(directory / "media"),
            "FORECAST_DIRECTORY": str(directory / "forecasts"),
            "CODE_REQUEST_LIMIT_PER_CLIENT": UNREACHED_RATE_LIMIT,
            "FAILED_SIGN_IN_LIMIT_PER_CLIENT": UNREACHED_RATE_LIMIT,
        }
    with Redis.from_url(REDIS_URL) as redis:
        for key in redis.scan_iter(f"{redis_prefix}*"):
            redis.delete(key)
