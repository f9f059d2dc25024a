"""Rate limits, shared through Redis. While Redis is down, each process counts by itself."""

import hashlib
import logging
import math
import time
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from functools import cache
from typing import Literal

from limits import parse_many
from limits.storage import MemoryStorage, RedisStorage
from limits.strategies import MovingWindowRateLimiter
from redis import RedisError

from glassoff.config import get_settings
from glassoff.errors import ApiError, UnauthorizedError
from glassoff.sync.publisher import get_redis

logger = logging.getLogger(__name__)

process_limiter = MovingWindowRateLimiter(MemoryStorage())


@cache
def get_shared_limiter() -> MovingWindowRateLimiter:
    settings = get_settings()
    storage = RedisStorage(
        str(settings.redis_url),
        connection_pool=get_redis().connection_pool,
        key_prefix=f"{settings.redis_prefix}:limits",
    )
    return MovingWindowRateLimiter(storage)


@dataclass(frozen=True)
class Quota:
    """`limits` is a setting such as "5/15 minutes;20/day"; `subject` is what it is counted by."""

    name: str
    limits: str
    subject: str

    def check_limit(self) -> None:
        """Raise a 429 if the quota is used up."""
        self._enforce(should_count=False)

    def count_use(self) -> None:
        """Count one use, or raise a 429."""
        self._enforce(should_count=True)

    def _enforce(self, *, should_count: bool) -> None:
        try:
            self._enforce_with(get_shared_limiter(), should_count)
        except RedisError as error:
            logger.warning("Redis is unavailable, so rate limits are per process: %s", error)
            self._enforce_with(process_limiter, should_count)

    def _enforce_with(self, limiter: MovingWindowRateLimiter, should_count: bool) -> None:
        key = (self.name, hashlib.sha256(self.subject.encode()).hexdigest())
        is_allowed = limiter.hit if should_count else limiter.test
        for limit in parse_many(self.limits):
            if not is_allowed(limit, *key):
                reset_time = limiter.get_window_stats(limit, *key).reset_time
                retry_after_s = max(1, math.ceil(reset_time - time.time()))
                raise ApiError(
                    429,
                    "rate_limited",
                    f"too many requests; retry after {retry_after_s} s",
                    headers={"Retry-After": str(retry_after_s)},
                )


def count_code_request_by_client(client_host: str) -> None:
    Quota("code-client", get_settings().code_request_limit_per_client, client_host).count_use()


def count_code_request_by_address(email: str) -> None:
    Quota("code-address", get_settings().code_request_limit_per_address, email).count_use()


@contextmanager
def limit_failed_sign_ins(
    method: Literal["password", "code"], email: str, client_host: str
) -> Iterator[None]:
    """Count a 401 from the block. Wrong passwords do not lock an address out of code sign-in."""
    settings = get_settings()
    quotas = [
        Quota(f"failed-{method}-address", settings.failed_sign_in_limit_per_address, email),
        Quota("failed-client", settings.failed_sign_in_limit_per_client, client_host),
    ]
    for quota in quotas:
        quota.check_limit()
    try:
        yield
    except UnauthorizedError:
        for quota in quotas:
            quota.count_use()
        raise
