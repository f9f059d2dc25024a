"""What a signed-in surfer does to the account."""

from functools import partial
from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlmodel import Session, col, delete

from glassoff.accounts.codes import consume_code
from glassoff.accounts.models import DeletedAccount, DeviceLogin, SignInCode, User
from glassoff.accounts.passwords import hash_password
from glassoff.accounts.sign_in import EmailTakenError, InvalidCodeError
from glassoff.accounts.tokens import Identity, revoke_other_logins
from glassoff.database import open_transaction, run_after_commit
from glassoff.errors import AccountDeletedError, ApiError, UnauthorizedError
from glassoff.media.tasks import schedule_account_media_removal
from glassoff.sync.publisher import announce_after_commit


def get_user(db_session: Session, user_id: UUID, *, should_lock: bool = False) -> User:
    user = db_session.get(User, user_id, with_for_update=should_lock, populate_existing=True)
    if user is None:
        raise AccountDeletedError
    return user


def lock_user(db_session: Session, identity: Identity) -> User:
    """Check the login again under the lock: a revoked token must not change credentials."""
    user = get_user(db_session, identity.user_id, should_lock=True)
    if db_session.get(DeviceLogin, identity.login_id) is None:
        raise UnauthorizedError("invalid_token", "the token is revoked")
    return user


def change_password(identity: Identity, password: str) -> User:
    password_hash = hash_password(password)
    with open_transaction() as db_session:
        user = lock_user(db_session, identity)
        user.password_hash = password_hash
        revoke_other_logins(db_session, user.id, kept_login_id=identity.login_id)
    return user


def correct_email(db_session: Session, identity: Identity, email: str) -> User:
    user = lock_user(db_session, identity)
    if user.is_email_confirmed:
        # With an unconfirmed address, a typing error would hand the journal to a stranger.
        raise ApiError(409, "email_already_confirmed", "a confirmed email cannot be changed")
    user.email = email
    try:
        db_session.flush()
    except IntegrityError:
        raise EmailTakenError from None
    return user


def confirm_email(identity: Identity, email: str, code: str) -> User:
    """Unlike a code sign-in, this keeps the password and the other devices' tokens."""
    with open_transaction() as db_session:
        if consume_code(db_session, email, code):
            user = lock_user(db_session, identity)
            if user.email == email:
                user.is_email_confirmed = True
                return user
    # Raised after the commit, which stores the failed attempt.
    raise InvalidCodeError


def delete_account(db_session: Session, identity: Identity) -> None:
    """The foreign keys cascade to every row of the account."""
    user = lock_user(db_session, identity)
    db_session.exec(delete(SignInCode).where(col(SignInCode.email) == user.email))
    db_session.delete(user)
    db_session.add(DeletedAccount(id=user.id))
    announce_after_commit(db_session, user.id)
    run_after_commit(db_session, partial(schedule_account_media_removal, user.id))
