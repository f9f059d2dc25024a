"""Announces an account's changes, through Redis, to the API process that holds its sockets."""

import logging
from functools import cache, partial
from typing import Literal
from uuid import UUID

from redis import Redis, RedisError
from redis.backoff import NoBackoff
from redis.retry import Retry
from sqlmodel import Session

from glassoff.config import get_settings
from glassoff.database import run_after_commit
from glassoff.schemas import ApiModel

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_S = 0.5

EventType = Literal["sync", "conditions"]


class Announcement(ApiModel):
    """Makes the account's sockets check their token and the sync version."""

    owner_id: UUID
    event_type: EventType


def get_channel_name() -> str:
    return f"{get_settings().redis_prefix}:events"


@cache
def get_redis() -> Redis:
    return Redis.from_url(
        str(get_settings().redis_url),
        socket_timeout=REDIS_TIMEOUT_S,
        socket_connect_timeout=REDIS_TIMEOUT_S,
        retry=Retry(NoBackoff(), retries=1),
    )


def publish_announcement(announcement: Announcement) -> None:
    """The write is already committed, and sockets also poll, so a failure loses nothing."""
    try:
        get_redis().publish(get_channel_name(), announcement.model_dump_json())
    except RedisError as error:
        logger.warning("Redis is unavailable, so an event was not published: %s", error)


def announce_after_commit(
    db_session: Session, owner_id: UUID, event_type: EventType = "sync"
) -> None:
    announcement = Announcement(owner_id=owner_id, event_type=event_type)
    publish = partial(publish_announcement, announcement)
    run_after_commit(db_session, publish, key=f"announce:{owner_id}")
