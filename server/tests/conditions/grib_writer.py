"""Encodes GRIB2 messages in the layout of NOAA's files, for tests and the sample forecast."""

from collections.abc import Mapping
from datetime import datetime, timedelta

import eccodes
import numpy as np
from numpy.typing import ArrayLike

from glassoff.conditions.forecasts.grid import Grid

LAND = 9999.0
NCEP_CENTER = 7


def encode_messages(
    fields: Mapping[str, ArrayLike],
    grid: Grid,
    valid_at: datetime,
    *,
    lead_hours: int = 0,
    is_sample: bool = False,
    partition: int = 1,
) -> bytes:
    """Encode one message per eccodes shortName. Each field is broadcast to the grid's shape."""
    run_at = valid_at - timedelta(hours=lead_hours)
    keys = {
        "centre": NCEP_CENTER,
        "productionStatusOfProcessedData": int(is_sample),
        "dataDate": int(f"{run_at:%Y%m%d}"),
        "dataTime": int(f"{run_at:%H%M}"),
        "forecastTime": lead_hours,
        "bitmapPresent": 1,
        "bitsPerValue": 16,
        **_get_grid_keys(grid),
    }
    shape = (grid.row_count, grid.column_count)
    return b"".join(
        _encode_message(
            keys | _get_parameter_keys(name, partition),
            np.broadcast_to(np.asarray(values, float), shape).flatten(),
        )
        for name, values in fields.items()
    )


def _get_grid_keys(grid: Grid) -> dict[str, float]:
    last_lon = grid.first_lon + grid.lon_step * (grid.column_count - 1)
    return {
        "Ni": grid.column_count,
        "Nj": grid.row_count,
        "jScansPositively": int(grid.lat_step > 0),
        "latitudeOfFirstGridPointInDegrees": grid.first_lat,
        "latitudeOfLastGridPointInDegrees": grid.first_lat + grid.lat_step * (grid.row_count - 1),
        "longitudeOfFirstGridPointInDegrees": grid.first_lon % 360,
        "longitudeOfLastGridPointInDegrees": last_lon % 360,
        "iDirectionIncrementInDegrees": grid.lon_step,
        "jDirectionIncrementInDegrees": abs(grid.lat_step),
    }


def _get_parameter_keys(name: str, partition: int) -> dict[str, float]:
    # Written out apart from the reader's table, so that the tests check that table.
    discipline, category, number, level_type = {
        "t": (0, 0, 0, 1),
        "ws": (0, 2, 1, 1),
        "wdir": (0, 2, 0, 1),
        "gust": (0, 2, 22, 1),
        "swh": (10, 0, 3, 1),
        "perpw": (10, 0, 11, 1),
        "dirpw": (10, 0, 10, 1),
        "shts": (10, 0, 8, 241),
        "mpts": (10, 0, 9, 241),
        "swdir": (10, 0, 7, 241),
    }[name]
    return {
        "discipline": discipline,
        "parameterCategory": category,
        "parameterNumber": number,
        "typeOfFirstFixedSurface": level_type,
        "scaleFactorOfFirstFixedSurface": 0,
        "scaledValueOfFirstFixedSurface": partition,
    }


def _encode_message(keys: Mapping[str, float], values: ArrayLike) -> bytes:
    handle = eccodes.codes_grib_new_from_samples("regular_ll_sfc_grib2")
    try:
        for key, value in keys.items():
            eccodes.codes_set(handle, key, value)
        eccodes.codes_set_values(handle, values)
        return bytes(eccodes.codes_get_message(handle))
    finally:
        eccodes.codes_release(handle)
