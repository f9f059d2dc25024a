"""The bundled tide stations, written by scripts/bundle-tide-stations.mts."""

import gzip
from dataclasses import dataclass
from functools import cache
from importlib.resources import files
from typing import Literal

import numpy as np
from numpy.typing import NDArray
from pydantic import ConfigDict, TypeAdapter, with_config
from pydantic.alias_generators import to_camel

from glassoff.conditions.geometry import compute_distances_km

MAX_STATION_DISTANCE_KM = 50.0


@dataclass(frozen=True)
class SubordinateOffsets:
    """Corrections to a reference station's extremes. A fixed height is in meters."""

    high_min: float
    low_min: float
    height_type: Literal["ratio", "fixed"]
    high_height: float
    low_height: float


@dataclass(frozen=True)
class TideStation:
    """A reference station has its own id as reference_id, and no offsets."""

    id: str
    name: str
    lat: float
    lon: float
    datum: str
    reference_id: str
    offsets: SubordinateOffsets | None = None


@dataclass(frozen=True)
class Harmonics:
    """Mean sea level above chart datum, and (amplitude in m, phase lag in degrees) by name."""

    mean_level_m: float
    constituents: dict[str, tuple[float, float]]


@with_config(ConfigDict(alias_generator=to_camel))
@dataclass(frozen=True)
class StationBundle:
    stations: list[TideStation]
    harmonics: dict[str, Harmonics]


@cache
def load_station_bundle() -> StationBundle:
    resource = files("glassoff.conditions") / "data" / "tide-stations.json.gz"
    return TypeAdapter(StationBundle).validate_json(gzip.decompress(resource.read_bytes()))


@cache
def _index_stations_by_id() -> dict[str, TideStation]:
    return {station.id: station for station in load_station_bundle().stations}


@cache
def _get_station_coordinates() -> NDArray[np.float64]:
    return np.array([(station.lat, station.lon) for station in load_station_bundle().stations]).T


def get_station(station_id: str) -> TideStation | None:
    return _index_stations_by_id().get(station_id)


def find_nearest_station(
    lat: float, lon: float, max_distance_km: float = MAX_STATION_DISTANCE_KM
) -> TideStation | None:
    station_lats, station_lons = _get_station_coordinates()
    distances_km = compute_distances_km(lat, lon, station_lats, station_lons)
    index = int(distances_km.argmin())
    return load_station_bundle().stations[index] if distances_km[index] <= max_distance_km else None
