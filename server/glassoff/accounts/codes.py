"""Six-digit codes that prove control of an address."""

import hmac
import secrets
from datetime import UTC, datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session

from glassoff.accounts.models import SignInCode
from glassoff.config import get_settings

CODE_LIFETIME = timedelta(minutes=10)
MAX_CODE_ATTEMPTS = 5


def hash_code(email: str, code: str) -> str:
    """Keyed, because an unkeyed hash of six digits is reversed by trying them all."""
    secret_key = get_settings().secret_key.get_secret_value()
    return hmac.new(secret_key.encode(), f"code:{email}:{code}".encode(), "sha256").hexdigest()


def issue_code(db_session: Session, email: str) -> str:
    """Replace the address's code with a new one."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_hash": hash_code(email, code),
        "attempt_count": 0,
        "expires_at": datetime.now(UTC) + CODE_LIFETIME,
    }
    statement = insert(SignInCode).values(email=email, **values)
    db_session.exec(statement.on_conflict_do_update(index_elements=["email"], set_=values))
    return code


def is_current_code(db_session: Session, email: str, code: str) -> bool:
    stored = db_session.get(SignInCode, email)
    return stored is not None and stored.code_hash == hash_code(email, code)


def consume_code(db_session: Session, email: str, code: str) -> bool:
    """Use the code up, or count a failed attempt. The caller must commit in both cases."""
    stored = db_session.get(SignInCode, email, with_for_update=True)
    if (
        stored is None
        or stored.expires_at <= datetime.now(UTC)
        or stored.attempt_count >= MAX_CODE_ATTEMPTS
    ):
        return False
    if not hmac.compare_digest(stored.code_hash, hash_code(email, code)):
        stored.attempt_count += 1
        return False
    db_session.delete(stored)
    return True
