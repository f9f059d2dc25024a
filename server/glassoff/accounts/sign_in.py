"""Sign-up and sign-in. Each function commits by itself, so that hashing holds no connection."""

from datetime import UTC, datetime

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select

from glassoff.accounts.codes import consume_code, issue_code
from glassoff.accounts.models import User
from glassoff.accounts.passwords import hash_password, verify_password
from glassoff.accounts.rate_limits import count_code_request_by_address
from glassoff.accounts.schemas import AuthResponse, UserPublic
from glassoff.accounts.tokens import issue_token, revoke_other_logins
from glassoff.database import open_transaction
from glassoff.errors import ApiError, UnauthorizedError


class EmailTakenError(ApiError):
    def __init__(self) -> None:
        super().__init__(409, "email_taken", "an account with this email exists")


class InvalidCredentialsError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("invalid_credentials", "the email or the password is wrong")


class InvalidCodeError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("invalid_code", "the code is wrong, expired or used up")


def insert_user(db_session: Session, email: str, password_hash: str | None) -> bool:
    """Return False, also in a race, if the address has an account."""
    user = User(email=email, password_hash=password_hash, created_at=datetime.now(UTC))
    statement = insert(User).values(user.model_dump()).on_conflict_do_nothing()
    return db_session.exec(statement.returning(col(User.id))).first() is not None


def lock_user_by_email(db_session: Session, email: str) -> User:
    user = db_session.exec(select(User).filter_by(email=email).with_for_update()).first()
    if user is None:
        raise InvalidCredentialsError
    return user


def start_login(db_session: Session, user: User) -> AuthResponse:
    token = issue_token(db_session, user.id)
    return AuthResponse(access_token=token, user=UserPublic.model_validate(user))


def request_code(db_session: Session, email: str) -> str:
    count_code_request_by_address(email)
    return issue_code(db_session, email)


def sign_up(email: str, password: str) -> tuple[AuthResponse, str]:
    """Return the response, and the code that confirms the address."""
    password_hash = hash_password(password)
    with open_transaction() as db_session:
        if not insert_user(db_session, email, password_hash):
            raise EmailTakenError
        response = start_login(db_session, lock_user_by_email(db_session, email))
        return response, request_code(db_session, email)


def sign_in_with_password(email: str, password: str) -> AuthResponse:
    with open_transaction() as db_session:
        password_hash = db_session.exec(select(User.password_hash).filter_by(email=email)).first()
    if verify_password(password, password_hash):
        with open_transaction() as db_session:
            user = lock_user_by_email(db_session, email)
            # The password can have been changed or revoked while it was verified.
            if user.password_hash == password_hash:
                return start_login(db_session, user)
    raise InvalidCredentialsError


def sign_in_with_code(email: str, code: str) -> AuthResponse:
    with open_transaction() as db_session:
        if consume_code(db_session, email, code):
            insert_user(db_session, email, password_hash=None)
            user = lock_user_by_email(db_session, email)
            if not user.is_email_confirmed:
                # Whoever signed up never proved that the address is theirs.
                revoke_other_logins(db_session, user.id, kept_login_id=None)
                user.password_hash = None
                user.is_email_confirmed = True
            return start_login(db_session, user)
    # Raised after the commit, which stores the failed attempt.
    raise InvalidCodeError
