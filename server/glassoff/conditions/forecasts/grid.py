"""Regular latitude-longitude grids."""

from dataclasses import dataclass
from math import cos, degrees, radians
from typing import NamedTuple

import numpy as np

from glassoff.conditions.geometry import EARTH_RADIUS_KM, compute_distances_km


class Cell(NamedTuple):
    distance_km: float
    row: int
    column: int
    lat: float
    lon: float


@dataclass(frozen=True, order=True)
class Grid:
    """Columns run east. Rows run south when lat_step is negative."""

    first_lat: float
    first_lon: float
    lat_step: float
    lon_step: float
    row_count: int
    column_count: int

    def find_cells(self, lat: float, lon: float, max_distance_km: float) -> list[Cell]:
        """Return the cells within max_distance_km of a point, nearest first."""
        lats = self.first_lat + self.lat_step * np.arange(self.row_count)
        lons = self.first_lon + self.lon_step * np.arange(self.column_count)
        max_lat_difference = degrees(max_distance_km / EARTH_RADIUS_KM)
        poleward_lat = min(abs(lat) + max_lat_difference, 90)
        max_lon_difference = max_lat_difference / cos(radians(poleward_lat))
        rows = np.flatnonzero(np.abs(lats - lat) <= max_lat_difference)
        columns = np.flatnonzero(np.abs((lons - lon + 180) % 360 - 180) <= max_lon_difference)

        distances_km = compute_distances_km(lat, lon, lats[rows, np.newaxis], lons[columns])
        return sorted(
            Cell(distance_km, int(row), int(column), float(lats[row]), float(lons[column]))
            for row, row_distances_km in zip(rows, distances_km.tolist(), strict=True)
            for column, distance_km in zip(columns, row_distances_km, strict=True)
            if distance_km <= max_distance_km
        )
