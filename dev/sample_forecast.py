"""Writes an invented forecast as a GRIB2 test product, and prints the file's path.

By default it covers the waters around every built-in spot, from two days ago to two days ahead.
The values depend only on location and time, so running it again agrees with earlier runs.
"""

import argparse
from datetime import UTC, datetime, timedelta
from math import ceil, floor
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

from glassoff.conditions.built_in_spots import load_built_in_spots
from glassoff.conditions.forecasts.grid import Grid
from tests.conditions.grib_writer import LAND, encode_messages

STEP_S = 6 * 3600
DEFAULT_MARGIN = timedelta(days=2)
CELL_DEGREES = 0.5
COVERAGE_RADIUS_KM = 120
GRID_PADDING_DEGREES = 2

Location = tuple[float, float]


def create_grid(locations: list[Location]) -> Grid:
    lats, lons = zip(*locations, strict=True)
    north = min(ceil(max(lats)) + GRID_PADDING_DEGREES, 90)
    south = max(floor(min(lats)) - GRID_PADDING_DEGREES, -90)
    west, east = floor(min(lons)) - GRID_PADDING_DEGREES, ceil(max(lons)) + GRID_PADDING_DEGREES
    row_count = round((north - south) / CELL_DEGREES) + 1
    column_count = round(min(east - west, 360 - CELL_DEGREES) / CELL_DEGREES) + 1
    return Grid(north, west, -CELL_DEGREES, CELL_DEGREES, row_count, column_count)


def invent_fields(
    lats: NDArray[np.float64], lons: NDArray[np.float64], epoch_s: int
) -> dict[str, NDArray[np.float64]]:
    """Swells that build and fade over days, and a wind that is light at dawn and peaks at 15:00."""
    days = epoch_s / 86400
    regional_phase = lats / 9 + np.radians(lons) * 5
    swell_cycle = np.sin(2 * np.pi * days / 5.3 + regional_phase)
    sea_breeze = (1 + np.cos(2 * np.pi * (days + lons / 360 - 15 / 24))) / 2
    wind_speeds = 2.2 + 4.5 * sea_breeze**2 + 1.1 * np.sin(2 * np.pi * days / 3.7 + regional_phase)
    return {
        "ws": wind_speeds,
        "wdir": (70 + 170 * sea_breeze + 30 * swell_cycle) % 360,
        "gust": wind_speeds * 1.35 + 0.6,
        "shts": 1.45 + 0.65 * swell_cycle,
        "mpts": 12.5 + 2.8 * np.sin(2 * np.pi * days / 5.3 + regional_phase + 0.7),
        "swdir": np.where(lats >= 0, 290, 205) + 18 * swell_cycle,
    }


def write_forecast(path: Path, locations: list[Location], start: datetime, end: datetime) -> None:
    grid = create_grid(locations)
    cells = {
        (cell.row, cell.column, cell.lat, cell.lon)
        for lat, lon in locations
        for cell in grid.find_cells(lat, lon, COVERAGE_RADIUS_KM)
    }
    rows, columns, lats, lons = (np.array(axis) for axis in zip(*cells, strict=True))
    first_s = floor(start.timestamp() / STEP_S) * STEP_S
    with path.open("wb") as file:
        for epoch_s in range(first_s, ceil(end.timestamp()) + STEP_S, STEP_S):
            valid_at = datetime.fromtimestamp(epoch_s, UTC)
            for name, values in invent_fields(lats, lons, epoch_s).items():
                field = np.full((grid.row_count, grid.column_count), LAND)
                field[rows, columns] = values
                file.write(encode_messages({name: field}, grid, valid_at, is_sample=True))


def main() -> None:
    now = datetime.now(UTC)
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("output_directory", type=Path)
    parser.add_argument("--location", nargs=2, type=float, metavar=("LAT", "LON"))
    parser.add_argument("--start", type=datetime.fromisoformat, default=now - DEFAULT_MARGIN)
    parser.add_argument("--end", type=datetime.fromisoformat, default=now + DEFAULT_MARGIN)
    arguments = parser.parse_args()
    if arguments.start.timestamp() > arguments.end.timestamp():
        parser.error(f"--start {arguments.start} is after --end {arguments.end}")

    spot_locations = [(spot.lat, spot.lon) for spot in load_built_in_spots().values()]
    locations = [tuple(arguments.location)] if arguments.location else spot_locations
    arguments.output_directory.mkdir(parents=True, exist_ok=True)
    path = arguments.output_directory / f"sample-{now:%Y%m%dT%H%M%S%f}.grib2"
    write_forecast(path, locations, arguments.start, arguments.end)
    print(path)


if __name__ == "__main__":
    main()
