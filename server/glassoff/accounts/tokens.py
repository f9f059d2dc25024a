"""Access tokens: a signed JWT that names a DeviceLogin row, so that it can be revoked."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from jose import JWTError, jwt
from sqlalchemy import bindparam
from sqlmodel import Session, col, delete, select, update

from glassoff.accounts.models import DeletedAccount, DeviceLogin
from glassoff.config import get_settings
from glassoff.database import get_engine
from glassoff.errors import AccountDeletedError, UnauthorizedError
from glassoff.sync.publisher import announce_after_commit

ALGORITHM = "HS256"
TOKEN_LIFETIME = timedelta(days=90)

SELECT_LOGIN = select(DeviceLogin.id).where(DeviceLogin.id == bindparam("login_id"))


@dataclass(frozen=True)
class Identity:
    user_id: UUID
    login_id: UUID


def encode_token(identity: Identity, expires_at: datetime) -> str:
    claims = {"sub": str(identity.user_id), "sid": str(identity.login_id), "exp": expires_at}
    return jwt.encode(claims, get_settings().secret_key.get_secret_value(), ALGORITHM)


def issue_token(db_session: Session, user_id: UUID) -> str:
    login = DeviceLogin(user_id=user_id, expires_at=datetime.now(UTC) + TOKEN_LIFETIME)
    db_session.add(login)
    return encode_token(Identity(user_id, login.id), login.expires_at)


def renew_token(db_session: Session, identity: Identity) -> str:
    """The earlier token stays valid until it expires, in case this response is lost."""
    expires_at = datetime.now(UTC) + TOKEN_LIFETIME
    db_session.exec(
        update(DeviceLogin)
        .where(col(DeviceLogin.id) == identity.login_id)
        .values(expires_at=expires_at)
    )
    return encode_token(identity, expires_at)


def revoke_login(db_session: Session, identity: Identity) -> None:
    db_session.exec(delete(DeviceLogin).where(col(DeviceLogin.id) == identity.login_id))
    announce_after_commit(db_session, identity.user_id)


def revoke_other_logins(db_session: Session, user_id: UUID, kept_login_id: UUID | None) -> None:
    db_session.exec(
        delete(DeviceLogin).where(
            col(DeviceLogin.user_id) == user_id, col(DeviceLogin.id) != kept_login_id
        )
    )
    announce_after_commit(db_session, user_id)


def authenticate_token(token: str) -> Identity:
    """Raise a 410 for a deleted account's token, even an expired one, and otherwise a 401."""
    secret_key = get_settings().secret_key.get_secret_value()
    try:
        claims = jwt.decode(token, secret_key, [ALGORITHM], options={"verify_exp": False})
        identity = Identity(UUID(claims["sub"]), UUID(claims["sid"]))
        is_expired = claims["exp"] <= datetime.now(UTC).timestamp()
    except (JWTError, KeyError, ValueError):
        raise UnauthorizedError("invalid_token", "the token is malformed") from None

    with get_engine().connect() as connection:
        if not is_expired and connection.scalar(SELECT_LOGIN, {"login_id": identity.login_id}):
            return identity
        if connection.scalar(select(DeletedAccount.id).filter_by(id=identity.user_id)):
            raise AccountDeletedError
    raise UnauthorizedError("invalid_token", "the token is expired or revoked")
