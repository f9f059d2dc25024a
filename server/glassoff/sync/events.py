"""One device's WebSocket, from its token to its close code."""

import asyncio
import logging

from fastapi import WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy import exc
from sqlmodel import select

from glassoff.accounts.models import User
from glassoff.accounts.tokens import authenticate_token
from glassoff.database import open_transaction
from glassoff.errors import AccountDeletedError, ApiError, UnauthorizedError
from glassoff.sync.hub import Subscription, subscribe_to_account
from glassoff.sync.publisher import EventType
from glassoff.sync.schemas import SocketCredentials, SyncEvent

logger = logging.getLogger(__name__)

TOKEN_TIMEOUT_S = 10
# Catches an announcement that was never published, and a token that has expired.
POLL_INTERVAL_S = 60
APPLICATION_CLOSE_CODE_BASE = 4000


def get_sync_version(token: str) -> int:
    owner_id = authenticate_token(token).user_id
    with open_transaction() as db_session:
        version = db_session.exec(select(User.sync_version).where(User.id == owner_id)).first()
    if version is None:
        raise AccountDeletedError
    return version


async def receive_message(websocket: WebSocket) -> str:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def receive_token(websocket: WebSocket) -> str:
    try:
        text = await asyncio.wait_for(receive_message(websocket), TOKEN_TIMEOUT_S)
        return SocketCredentials.model_validate_json(text).token
    except (TimeoutError, ValidationError):
        raise UnauthorizedError("invalid_token", "the first message must hold a token") from None


async def wait_for_announcement(subscription: Subscription) -> EventType:
    try:
        return await asyncio.wait_for(subscription.get(), POLL_INTERVAL_S)
    except TimeoutError:
        return "sync"


async def send_events(websocket: WebSocket, token: str) -> None:
    identity = await run_in_threadpool(authenticate_token, token)
    with subscribe_to_account(identity.user_id) as subscription:
        event_type: EventType = "sync"
        sent_version = None
        while True:
            version = await run_in_threadpool(get_sync_version, token)
            if version != sent_version:
                event = SyncEvent(type=event_type, sync_version=version)
                await websocket.send_text(event.model_dump_json())
                sent_version = version
            event_type = await wait_for_announcement(subscription)


async def discard_messages(websocket: WebSocket) -> None:
    """Reading is how a disconnect is noticed."""
    while True:
        await receive_message(websocket)


async def run_until_closed(websocket: WebSocket) -> None:
    token = await receive_token(websocket)
    tasks = [
        asyncio.create_task(send_events(websocket, token)),
        asyncio.create_task(discard_messages(websocket)),
    ]
    try:
        await asyncio.gather(*tasks)
    finally:
        for task in tasks:
            task.cancel()


async def serve_events(websocket: WebSocket) -> None:
    await websocket.accept()
    try:
        await run_until_closed(websocket)
    except WebSocketDisconnect:
        return
    except ApiError as error:
        await websocket.close(APPLICATION_CLOSE_CODE_BASE + error.status_code, error.body.code)
    except (exc.OperationalError, exc.TimeoutError) as error:
        logger.error("PostgreSQL is unavailable, so a socket was closed: %s", error)
        await websocket.close(status.WS_1013_TRY_AGAIN_LATER, "service_unavailable")
