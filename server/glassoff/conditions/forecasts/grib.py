"""Reads wind, gust and swell from GRIB2 files."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path
from typing import NamedTuple

import eccodes
import numpy as np
from numpy.typing import NDArray

from glassoff.conditions.forecasts.grid import Grid
from glassoff.conditions.forecasts.quantities import (
    COMPONENT_SCALES,
    PARAMETER_CODES,
    PARAMETER_SETS,
    PARTITION_LEVEL_TYPE,
    ParameterCode,
    Quantity,
    Scale,
)
from glassoff.conditions.forecasts.tiles import MISSING

MAX_CELL_COUNT = 20_000_000
TEST_PRODUCT_STATUS = 1
GRIB_MISSING_VALUE = 9999

_ROW_MAJOR_EASTWARD_SCANNING_MODES = (0, 64)
_PARAMETER_NAMES = {code: name for name, code in PARAMETER_CODES.items()}


class InvalidForecastFileError(Exception):
    """The file is truncated, corrupt or not a supported forecast. The message names the cause."""


class StepHeader(NamedTuple):
    valid_at: datetime
    grid: Grid
    run_at: datetime
    is_sample: bool


@dataclass(frozen=True)
class EncodedStep:
    """One quantity at one valid time, with its undecoded messages by parameter name."""

    header: StepHeader
    quantity: Quantity
    messages: dict[str, bytes]


def read_steps(path: Path) -> list[EncodedStep]:
    """Check a file's structure and return its steps in time order, without decoding values."""
    messages_by_header: dict[StepHeader, dict[str, bytes]] = {}
    for message in _read_messages(path):
        with _open_message(message) as handle:
            if name := _get_parameter_name(handle):
                messages_by_header.setdefault(_read_header(handle), {})[name] = message

    steps = []
    for header, messages in sorted(messages_by_header.items()):
        for quantity, parameter_sets in PARAMETER_SETS.items():
            if any(names[0] in messages for names in parameter_sets):
                used_names = messages.keys() & set().union(*parameter_sets)
                steps.append(
                    EncodedStep(header, quantity, {name: messages[name] for name in used_names})
                )
    if not steps:
        raise InvalidForecastFileError("no GRIB2 message holds surface wind, gust or wave height")
    return steps


def decode_step(step: EncodedStep) -> NDArray[np.uint16]:
    """Return the step's stored integers, shaped (component, row, column)."""
    grid, scales = step.header.grid, COMPONENT_SCALES[step.quantity]
    values = np.full((len(scales), grid.row_count * grid.column_count), MISSING, np.uint16)
    for names in PARAMETER_SETS[step.quantity]:
        is_unfilled = values[0] == MISSING
        for component, name, scale in zip(values, names, scales, strict=True):
            message = step.messages.get(name)
            decoded = _decode_message(message, name, scale) if message else MISSING
            np.copyto(component, decoded, where=is_unfilled)
    return values.reshape(len(scales), grid.row_count, grid.column_count)


def _read_messages(path: Path) -> Iterator[bytes]:
    """Split the file by the lengths in the message headers; eccodes would skip damaged bytes."""
    file_size = path.stat().st_size
    with path.open("rb") as file:
        while (offset := file.tell()) < file_size:
            indicator = file.read(16)
            if indicator[:4] != b"GRIB" or indicator[7:8] != b"\x02":
                raise InvalidForecastFileError(f"no GRIB2 message starts at byte {offset}")
            length = int.from_bytes(indicator[8:])
            if not 16 < length <= file_size - offset:
                raise InvalidForecastFileError(f"the message at byte {offset} is truncated")
            message = indicator + file.read(length - 16)
            if not message.endswith(b"7777"):
                raise InvalidForecastFileError(f"the message at byte {offset} has no end marker")
            yield message


@contextmanager
def _open_message(message: bytes) -> Iterator[int]:
    try:
        handle = eccodes.codes_new_from_message(message)
        try:
            yield handle
        finally:
            eccodes.codes_release(handle)
    except eccodes.CodesInternalError as error:
        raise InvalidForecastFileError(f"eccodes cannot decode a message: {error}") from error


def _get_parameter_name(handle: int) -> str | None:
    keys = ("discipline", "parameterCategory", "parameterNumber", "typeOfFirstFixedSurface")
    code = ParameterCode(*(eccodes.codes_get_long(handle, key) for key in keys))
    if code.level_type == PARTITION_LEVEL_TYPE and eccodes.codes_get_long(handle, "level") != 1:
        return None
    return _PARAMETER_NAMES.get(code)


def _read_header(handle: int) -> StepHeader:
    status = eccodes.codes_get_long(handle, "productionStatusOfProcessedData")
    return StepHeader(
        valid_at=_read_time(handle, "validityDate", "validityTime"),
        grid=_read_grid(handle),
        run_at=_read_time(handle, "dataDate", "dataTime"),
        is_sample=status == TEST_PRODUCT_STATUS,
    )


def _read_time(handle: int, date_key: str, time_key: str) -> datetime:
    date, time = (eccodes.codes_get_long(handle, key) for key in (date_key, time_key))
    try:
        return datetime.fromisoformat(f"{date:08}T{time:04}Z")
    except ValueError as error:
        raise InvalidForecastFileError(f"{date_key} {date} {time:04} is not a time") from error


def _read_grid(handle: int) -> Grid:
    grid_type = eccodes.codes_get_string(handle, "gridType")
    if grid_type != "regular_ll":
        raise InvalidForecastFileError(f"gridType must be regular_ll, received {grid_type}")
    scanning_mode, row_count, column_count = (
        eccodes.codes_get_long(handle, key) for key in ("scanningMode", "Nj", "Ni")
    )
    if scanning_mode not in _ROW_MAJOR_EASTWARD_SCANNING_MODES:
        raise InvalidForecastFileError(f"scanningMode must be 0 or 64, received {scanning_mode}")
    cell_count = eccodes.codes_get_size(handle, "values")
    if not row_count * column_count == cell_count <= MAX_CELL_COUNT:
        raise InvalidForecastFileError(
            f"Ni * Nj must equal the value count and be at most {MAX_CELL_COUNT}, "
            f"received {column_count} * {row_count} and {cell_count} values"
        )

    first_lat, last_lat, first_lon, last_lon = (
        eccodes.codes_get_double(handle, f"{axis}Of{corner}GridPointInDegrees")
        for axis in ("latitude", "longitude")
        for corner in ("First", "Last")
    )
    # The corners give the steps more precisely than the header's rounded increments do.
    lat_step = (last_lat - first_lat) / max(row_count - 1, 1)
    lon_step = ((last_lon - first_lon) % 360 or 360) / max(column_count - 1, 1)
    return Grid(first_lat, first_lon, lat_step, lon_step, row_count, column_count)


def _decode_message(message: bytes, name: str, scale: Scale) -> NDArray[np.uint16]:
    with _open_message(message) as handle:
        values = eccodes.codes_get_values(handle)
    is_present = values != GRIB_MISSING_VALUE
    present_values = values[is_present]
    # The lower bound allows for packing error around zero. NaN fails both comparisons.
    if not ((present_values > -0.01) & (present_values <= scale.max_grib_value)).all():
        raise InvalidForecastFileError(f"{name} has values outside 0 to {scale.max_grib_value}")
    stored = np.full(values.shape, MISSING, np.uint16)
    stored[is_present] = np.rint(present_values * (scale.unit_factor * 10**scale.decimal_count))
    return stored
