from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, Strict, StrictBool, StringConstraints

from glassoff.schemas import STORABLE_TEXT, Latitude, Longitude, create_optional_field
from glassoff.sync.merge import CreateRequest, SyncedRecord, WriteRequest, create_field_registers

MAX_SPOT_NAME_LENGTH = 60

get_time_zone_names = cache(available_timezones)


def validate_time_zone(name: str) -> str:
    if name not in get_time_zone_names():
        raise ValueError("time zone must be an IANA name, such as America/Los_Angeles")
    return name


SpotName = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_SPOT_NAME_LENGTH),
    STORABLE_TEXT,
]
TimeZoneName = Annotated[str, AfterValidator(validate_time_zone)]


class SpotCreate(CreateRequest):
    name: SpotName
    lat: Annotated[Latitude, Strict()]
    lon: Annotated[Longitude, Strict()]
    time_zone: TimeZoneName
    deleted: StrictBool = False


class SpotUpdate(WriteRequest):
    name: SpotName = create_optional_field()
    lat: Annotated[Latitude, Strict()] = create_optional_field()
    lon: Annotated[Longitude, Strict()] = create_optional_field()
    time_zone: TimeZoneName = create_optional_field()
    deleted: StrictBool = create_optional_field()


class SpotRecord(SyncedRecord):
    registers = {"location": ("lat", "lon", "time_zone")} | create_field_registers(
        "name", "deleted"
    )

    name: str
    lat: float
    lon: float
    time_zone: str
    tide_station_id: str | None = None
    built_in: bool = False
    deleted: bool
