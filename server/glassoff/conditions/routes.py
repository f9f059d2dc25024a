from typing import Annotated

from fastapi import APIRouter, Query

from glassoff.accounts.dependencies import OwnerId
from glassoff.conditions.schemas import ConditionsReport, Label
from glassoff.conditions.service import build_report
from glassoff.conditions.tides.stations import get_station
from glassoff.database import DbSession
from glassoff.errors import InvalidFieldError
from glassoff.schemas import ApiModel, Instant, Latitude, Longitude

router = APIRouter(tags=["conditions"])


class ConditionsParameters(ApiModel):
    lat: Latitude
    lon: Longitude
    at: Instant
    station_id: Label | None = None


@router.get("/conditions")
def get_conditions(
    owner_id: OwnerId, db_session: DbSession, parameters: Annotated[ConditionsParameters, Query()]
) -> ConditionsReport:
    """Without a stationId that is within 50 km, the tide is that of the nearest station."""
    station = None
    if parameters.station_id:
        station = get_station(parameters.station_id)
        if station is None:
            raise InvalidFieldError("stationId", "no tide station has this id")
    return build_report(db_session, parameters.lat, parameters.lon, parameters.at, station)
