from fastapi import APIRouter, BackgroundTasks

from glassoff.accounts import sign_in
from glassoff.accounts.dependencies import ClientHost, CurrentIdentity
from glassoff.accounts.mail import send_code
from glassoff.accounts.passwords import HASHING_SLOT
from glassoff.accounts.rate_limits import count_code_request_by_client, limit_failed_sign_ins
from glassoff.accounts.schemas import (
    AuthResponse,
    CodeRequest,
    CodeSignInRequest,
    PasswordSignInRequest,
    SignUpRequest,
    UserPublic,
)
from glassoff.accounts.service import get_user
from glassoff.accounts.tokens import renew_token, revoke_login
from glassoff.database import DbSession

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/signup", dependencies=[HASHING_SLOT])
def sign_up(
    request: SignUpRequest, client_host: ClientHost, background_tasks: BackgroundTasks
) -> AuthResponse:
    """Create an account with an unconfirmed address, and send a code to that address."""
    count_code_request_by_client(client_host)
    response, code = sign_in.sign_up(request.email, request.password)
    background_tasks.add_task(send_code, request.email, code, request.language)
    return response


@router.post("/login", dependencies=[HASHING_SLOT])
def sign_in_with_password(request: PasswordSignInRequest, client_host: ClientHost) -> AuthResponse:
    with limit_failed_sign_ins("password", request.email, client_host):
        return sign_in.sign_in_with_password(request.email, request.password)


@router.post("/code/request", status_code=204)
def request_code(
    request: CodeRequest,
    client_host: ClientHost,
    db_session: DbSession,
    background_tasks: BackgroundTasks,
) -> None:
    """Send a code. The answer is the same whether or not the address has an account."""
    count_code_request_by_client(client_host)
    code = sign_in.request_code(db_session, request.email)
    background_tasks.add_task(send_code, request.email, code, request.language)


@router.post("/code/verify")
def sign_in_with_code(request: CodeSignInRequest, client_host: ClientHost) -> AuthResponse:
    """Creates the account if needed. An unconfirmed one loses its password and its tokens."""
    with limit_failed_sign_ins("code", request.email, client_host):
        return sign_in.sign_in_with_code(request.email, request.code)


@router.post("/refresh")
def refresh_token(identity: CurrentIdentity, db_session: DbSession) -> AuthResponse:
    user = UserPublic.model_validate(get_user(db_session, identity.user_id))
    return AuthResponse(access_token=renew_token(db_session, identity), user=user)


@router.post("/logout", status_code=204)
def sign_out(identity: CurrentIdentity, db_session: DbSession) -> None:
    """Revoke this device's tokens."""
    revoke_login(db_session, identity)
