"""The validated types of a session's fields. The ranges match models/validation.ts."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from glassoff.conditions.built_in_spots import load_built_in_spots
from glassoff.conditions.schemas import ConditionsReport
from glassoff.schemas import STORABLE_TEXT, Instant


def validate_spot_id(spot_id: str) -> str:
    if spot_id in load_built_in_spots():
        return spot_id
    try:
        return str(UUID(spot_id))
    except ValueError:
        raise ValueError("must be a built-in spot's id or a custom spot's UUID") from None


SpotId = Annotated[str, AfterValidator(validate_spot_id)]
UtcOffsetMin = Annotated[int, Field(strict=True, ge=-18 * 60, le=18 * 60)]
DurationMin = Annotated[int, Field(strict=True, ge=1, le=600)]
Stars = Annotated[int, Field(strict=True, ge=1, le=5)]
WaveHeightFt = Annotated[float, Field(strict=True, ge=0, le=60)]
TideFt = Annotated[float, Field(strict=True, ge=-60, le=60)]
WindKn = Annotated[float, Field(strict=True, ge=0, le=200)]
SwellFt = Annotated[float, Field(strict=True, ge=0, le=100)]
SwellPeriodS = Annotated[float, Field(strict=True, ge=0, le=40)]
DirectionDeg = Annotated[float, Field(strict=True, ge=0, le=360)]
TideTrend = Literal["rising", "falling", "slack"]
TideType = Literal["H", "L"]


class CapturedConditions(ConditionsReport):
    """A GET /conditions response, with the spot and the start time that it is for."""

    spot_id: Annotated[str, Field(max_length=200), STORABLE_TEXT]
    start_at: Instant
    fetched_at: Instant
