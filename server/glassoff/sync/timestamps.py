"""Field timestamps: 15 digits of epoch milliseconds, a colon and a device id. They sort as text."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import Field

from glassoff.errors import InvalidFieldError

OLDEST_TIMESTAMP = "000000000000000:server"
MAX_TIMESTAMP_LENGTH = 15 + 1 + 32

Timestamp = Annotated[str, Field(pattern=r"^[0-9]{15}:[a-z0-9]{1,32}$")]


def get_milliseconds(timestamp: str) -> int:
    return int(timestamp.partition(":")[0])


def format_timestamp(milliseconds: int) -> str:
    if milliseconds >= 10**15:
        raise InvalidFieldError("fieldTimestamps", "no timestamp is above the stored one")
    return f"{milliseconds:015d}:server"


def create_correction_timestamp(previous: str) -> str:
    """Return the timestamp just above `previous`.

    It keeps the millisecond and extends the device id, because the next millisecond could
    outrank the next edit of a device whose clock is behind.
    """
    if len(previous) < MAX_TIMESTAMP_LENGTH:
        return f"{previous}0"
    return format_timestamp(get_milliseconds(previous) + 1)


def create_current_timestamp(previous: str) -> str:
    now = format_timestamp(int(datetime.now(UTC).timestamp() * 1000))
    return max(now, create_correction_timestamp(previous))
