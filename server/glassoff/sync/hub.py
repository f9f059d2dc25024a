"""Passes Redis announcements to this process's sockets, over one subscription."""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from uuid import UUID

from redis import RedisError
from redis.asyncio import Redis

from glassoff.config import get_settings
from glassoff.sync.publisher import Announcement, EventType, get_channel_name

logger = logging.getLogger(__name__)

RECONNECT_INTERVAL_S = 5
HEALTH_CHECK_INTERVAL_S = 15

Subscription = asyncio.Queue[EventType]

_subscriptions: dict[UUID, set[Subscription]] = {}


@contextmanager
def subscribe_to_account(owner_id: UUID) -> Iterator[Subscription]:
    # One pending item is enough, because a socket reads the newest version when it wakes.
    subscription = Subscription(maxsize=1)
    _subscriptions.setdefault(owner_id, set()).add(subscription)
    try:
        yield subscription
    finally:
        _subscriptions[owner_id].remove(subscription)
        if not _subscriptions[owner_id]:
            del _subscriptions[owner_id]


def notify_account(owner_id: UUID, event_type: EventType) -> None:
    for subscription in _subscriptions.get(owner_id, ()):
        if subscription.empty():
            subscription.put_nowait(event_type)


def notify_all_accounts() -> None:
    for owner_id in _subscriptions:
        notify_account(owner_id, "sync")


async def forward_announcements() -> None:
    redis = Redis.from_url(
        str(get_settings().redis_url),
        socket_connect_timeout=RECONNECT_INTERVAL_S,
        health_check_interval=HEALTH_CHECK_INTERVAL_S,
    )
    async with redis, redis.pubsub() as pubsub:
        await pubsub.subscribe(get_channel_name())
        while True:
            message = await pubsub.get_message(timeout=HEALTH_CHECK_INTERVAL_S)
            if message and message["type"] == "subscribe":
                notify_all_accounts()  # Announcements before this point were missed.
            elif message and message["type"] == "message":
                announcement = Announcement.model_validate_json(message["data"])
                notify_account(announcement.owner_id, announcement.event_type)


async def keep_forwarding_announcements() -> None:
    while True:
        try:
            await forward_announcements()
        except RedisError as error:
            logger.warning("Redis is unavailable, so sockets poll PostgreSQL: %s", error)
            notify_all_accounts()
            await asyncio.sleep(RECONNECT_INTERVAL_S)


@asynccontextmanager
async def run_event_hub() -> AsyncIterator[None]:
    task = asyncio.create_task(keep_forwarding_announcements())
    try:
        yield
    finally:
        task.cancel()
        with suppress(asyncio.CancelledError):
            await task
