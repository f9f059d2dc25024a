"""Field timestamps: 15 digits of epoch milliseconds, a colon and a device id. They sort as text."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import Field

OLDEST_TIMESTAMP = "000000000000000:server"

# The first digit stops at 8, so that the timestamp above any accepted one still has 15 digits.
Timestamp = Annotated[str, Field(pattern=r"^[0-8][0-9]{14}:[a-z0-9]{1,32}$")]


def get_milliseconds(timestamp: str) -> int:
    return int(timestamp.partition(":")[0])


def format_timestamp(milliseconds: int) -> str:
    return f"{milliseconds:015d}:server"


def create_correction_timestamp(previous: str) -> str:
    """Just above `previous`, so that any later edit on a device still wins."""
    return format_timestamp(get_milliseconds(previous) + 1)


def create_current_timestamp(previous: str) -> str:
    now = format_timestamp(int(datetime.now(UTC).timestamp() * 1000))
    return max(now, create_correction_timestamp(previous))
