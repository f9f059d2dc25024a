from fastapi import APIRouter, BackgroundTasks

from glassoff.accounts import service
from glassoff.accounts.dependencies import ClientHost, CurrentIdentity, OwnerId
from glassoff.accounts.mail import send_code
from glassoff.accounts.passwords import HASHING_SLOT
from glassoff.accounts.rate_limits import count_code_request_by_client, limit_failed_sign_ins
from glassoff.accounts.schemas import (
    CodeRequest,
    EmailConfirmation,
    PasswordUpdate,
    PreferencesUpdate,
    UserPublic,
)
from glassoff.accounts.sign_in import request_code
from glassoff.database import DbSession, open_transaction
from glassoff.schemas import get_sent_values

router = APIRouter(prefix="/account", tags=["account"])


@router.get("")
def get_account(user_id: OwnerId, db_session: DbSession) -> UserPublic:
    return UserPublic.model_validate(service.get_user(db_session, user_id))


@router.patch("")
def update_preferences(
    identity: CurrentIdentity, db_session: DbSession, request: PreferencesUpdate
) -> UserPublic:
    user = service.lock_user(db_session, identity)
    user.sqlmodel_update(get_sent_values(request))
    return UserPublic.model_validate(user)


@router.delete("", status_code=204)
def delete_account(identity: CurrentIdentity, db_session: DbSession) -> None:
    """Delete the account and all of its data. Its tokens get a 410 from then on."""
    service.delete_account(db_session, identity)


@router.put("/password", dependencies=[HASHING_SLOT])
def change_password(identity: CurrentIdentity, request: PasswordUpdate) -> UserPublic:
    """Set the password, and revoke the other devices' tokens."""
    return UserPublic.model_validate(service.change_password(identity, request.password))


@router.put("/email")
def correct_email(
    identity: CurrentIdentity,
    db_session: DbSession,
    request: CodeRequest,
    client_host: ClientHost,
    background_tasks: BackgroundTasks,
) -> UserPublic:
    """Replace or repeat an unconfirmed address, and send a code to it."""
    count_code_request_by_client(client_host)
    code = request_code(db_session, request.email)
    user = service.correct_email(db_session, identity, request.email)
    background_tasks.add_task(send_code, request.email, code, request.language)
    return UserPublic.model_validate(user)


@router.post("/email/confirm")
def confirm_email(
    identity: CurrentIdentity, request: EmailConfirmation, client_host: ClientHost
) -> UserPublic:
    """Confirm the address with the code that was sent to it. The password and tokens stay."""
    with open_transaction() as db_session:
        email = service.get_user(db_session, identity.user_id).email
    with limit_failed_sign_ins("code", email, client_host):
        return UserPublic.model_validate(service.confirm_email(identity, email, request.code))
