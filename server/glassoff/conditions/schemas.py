from typing import Annotated, Literal

from pydantic import Field

from glassoff.schemas import STORABLE_TEXT, ApiModel, Instant

CaptureStatus = Literal["complete", "partial", "failed"]
MissingReason = Literal["no_station", "no_sea_cell", "no_forecast", "source_error"]

# Devices send reports back as a session's captured conditions, so every field is bounded.
Label = Annotated[str, Field(max_length=200), STORABLE_TEXT]
Magnitude = Annotated[float, Field(ge=0, le=1000)]
Direction = Annotated[float, Field(ge=0, le=360)]
TideHeight = Annotated[float, Field(ge=-10_000, le=10_000)]


class TideExtreme(ApiModel):
    type: Literal["H", "L"]
    at: Instant
    height_ft: TideHeight


class ConditionsReport(ApiModel):
    """Tide, wind and swell at one location and time. Directions are where they come from."""

    status: CaptureStatus
    source: Label = "backend"

    tide_ft: TideHeight | None = None
    tide_trend: Literal["rising", "falling", "slack"] | None = None
    next_tide_type: Literal["H", "L"] | None = None
    next_tide_at: Instant | None = None
    tide_extremes: list[TideExtreme] = Field(default=[], max_length=64)
    station_id: Label | None = None
    station_name: Label | None = None
    station_distance_km: Magnitude | None = None
    tide_datum: Label | None = None
    tide_missing_reason: MissingReason | None = None

    wind_kn: Magnitude | None = None
    wind_dir_deg: Direction | None = None
    gust_kn: Magnitude | None = None
    wind_missing_reason: MissingReason | None = None

    swell_ft: Magnitude | None = None
    swell_period_s: Magnitude | None = None
    swell_dir_deg: Direction | None = None
    swell_missing_reason: MissingReason | None = None

    forecast_model: Label | None = None
    is_sample_forecast: bool = False
