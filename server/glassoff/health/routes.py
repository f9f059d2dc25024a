from datetime import datetime
from typing import Literal

from fastapi import APIRouter
from redis import RedisError

from glassoff.conditions.forecasts.store import get_newest_valid_time
from glassoff.database import open_transaction
from glassoff.schemas import ApiModel
from glassoff.sync.publisher import get_redis

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok", "degraded"]
    is_redis_available: bool
    newest_forecast_valid_at: datetime | None


def is_redis_available() -> bool:
    try:
        return bool(get_redis().ping())
    except RedisError:
        return False


@router.get("/health")
def get_health() -> Health:
    """A 503 without PostgreSQL. Without Redis the status is `degraded`, and sync still works."""
    with open_transaction() as db_session:
        newest_valid_at = get_newest_valid_time(db_session)
    has_redis = is_redis_available()
    return Health(
        status="ok" if has_redis else "degraded",
        is_redis_available=has_redis,
        newest_forecast_valid_at=newest_valid_at,
    )
