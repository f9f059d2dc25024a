"""The token check. It holds no database connection while the route runs."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import OAuth2PasswordBearer

from glassoff.accounts.tokens import Identity, authenticate_token

bearer_scheme = OAuth2PasswordBearer(tokenUrl="auth/login")


def get_current_identity(token: Annotated[str, Depends(bearer_scheme)]) -> Identity:
    return authenticate_token(token)


CurrentIdentity = Annotated[Identity, Depends(get_current_identity)]


async def get_owner_id(identity: CurrentIdentity) -> UUID:
    return identity.user_id


OwnerId = Annotated[UUID, Depends(get_owner_id)]


async def get_client_host(request: Request) -> str:
    """Behind a trusted proxy, uvicorn takes this from X-Forwarded-For."""
    return request.client.host if request.client else "unknown"


ClientHost = Annotated[str, Depends(get_client_host)]
