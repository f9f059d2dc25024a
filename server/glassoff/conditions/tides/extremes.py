"""High and low waters of a station, from its harmonic constituents."""

from datetime import UTC, datetime, timedelta
from functools import cache, lru_cache
from typing import Literal, NamedTuple

import numpy as np
from numpy.typing import NDArray

from glassoff.conditions.tides.constituents import (
    CONSTITUENT_NAMES,
    SPEEDS_PER_HOUR,
    compute_arguments,
    compute_nodal_corrections,
)
from glassoff.conditions.tides.stations import SubordinateOffsets, load_station_bundle
from glassoff.conditions.units import FEET_PER_METER

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)

# A day's curve extends far enough to bracket every instant of it, also at a diurnal station
# whose time offsets are 12 hours.
_MARGIN_MIN = 42 * 60
_STEP_MIN = 10
_CURVE_MINUTES = np.arange(-_MARGIN_MIN, 24 * 60 + _MARGIN_MIN + 1, _STEP_MIN)
# Each constituent's cosine and negated sine over the curve, interleaved like the real and
# imaginary parts of a complex array, so that a curve is one real matrix product.
_CURVE_BASIS = np.exp(-1j * np.outer(_CURVE_MINUTES / 60, SPEEDS_PER_HOUR)).view(np.float64)

# As in NOAA's tables, a high and a low that are this close in both time and height are omitted.
_MIN_INTERVAL_MIN = 120
_MIN_RANGE_M = 0.03


class Extreme(NamedTuple):
    type: Literal["H", "L"]
    at: datetime
    height_ft: float


class _TurningPoint(NamedTuple):
    is_high: bool
    minute: float
    height_m: float


def predict_extremes(
    reference_id: str, offsets: SubordinateOffsets | None, epoch_day: int
) -> list[Extreme]:
    """Return alternating extremes for a UTC day, and for more than a day on either side."""
    points = _find_turning_points(_compute_curve(reference_id, epoch_day))
    points = _drop_insignificant_pairs(points)
    if offsets:
        points = _drop_insignificant_pairs([_apply_offsets(point, offsets) for point in points])
    midnight = EPOCH + timedelta(days=epoch_day)
    return [
        Extreme(
            "H" if is_high else "L",
            midnight + timedelta(minutes=round(minute)),
            round(height_m * FEET_PER_METER * 100) / 100,
        )
        for is_high, minute, height_m in points
    ]


@cache
def _get_station_phasors(reference_id: str) -> NDArray[np.complex128]:
    constituents = load_station_bundle().harmonics[reference_id].constituents
    amplitudes, lags = zip(
        *(constituents.get(name, (0, 0)) for name in CONSTITUENT_NAMES), strict=True
    )
    return np.asarray(np.array(amplitudes) * np.exp(-1j * np.radians(lags)))


@lru_cache(maxsize=64)
def _get_year_corrections(year: int) -> NDArray[np.complex128]:
    """Official tables apply the nodal corrections of mid-year to the whole year."""
    return compute_nodal_corrections(datetime(year, 7, 2, 12, tzinfo=UTC).timestamp() / 3600)


def _compute_curve(reference_id: str, epoch_day: int) -> NDArray[np.float64]:
    """Return the height above chart datum, in meters, at each of _CURVE_MINUTES."""
    phasors = (
        _get_station_phasors(reference_id)
        * _get_year_corrections((EPOCH + timedelta(days=epoch_day)).year)
        * np.exp(1j * compute_arguments(epoch_day * 24))
    )
    mean_level_m = load_station_bundle().harmonics[reference_id].mean_level_m
    return np.asarray(_CURVE_BASIS @ phasors.view(np.float64) + mean_level_m)


def _find_turning_points(heights_m: NDArray[np.float64]) -> list[_TurningPoint]:
    """Locate each one at the vertex of the parabola through its three nearest samples."""
    slopes = heights_m[1:] - heights_m[:-1]
    is_rising = slopes > 0
    (indexes,) = (is_rising[:-1] != is_rising[1:]).nonzero()
    before, after = slopes[indexes], slopes[indexes + 1]
    shifts = (before + after) / (2 * (before - after))
    minutes = _CURVE_MINUTES[indexes + 1] + shifts * _STEP_MIN
    vertices_m = heights_m[indexes + 1] + (before + after) * shifts / 4
    return list(
        map(_TurningPoint, is_rising[indexes].tolist(), minutes.tolist(), vertices_m.tolist())
    )


def _apply_offsets(point: _TurningPoint, offsets: SubordinateOffsets) -> _TurningPoint:
    delay_min = offsets.high_min if point.is_high else offsets.low_min
    offset = offsets.high_height if point.is_high else offsets.low_height
    is_ratio = offsets.height_type == "ratio"
    height_m = point.height_m * offset if is_ratio else point.height_m + offset
    return _TurningPoint(point.is_high, point.minute + delay_min, height_m)


def _drop_insignificant_pairs(points: list[_TurningPoint]) -> list[_TurningPoint]:
    kept: list[_TurningPoint] = []
    for point in points:
        if kept and not _is_significant_pair(kept[-1], point):
            kept.pop()
        else:
            kept.append(point)
    return kept


def _is_significant_pair(first: _TurningPoint, second: _TurningPoint) -> bool:
    interval_min = second.minute - first.minute
    range_m = (first.height_m - second.height_m) * (1 if first.is_high else -1)
    # Subordinate offsets can reverse the order or the heights of two close extremes.
    is_ordered = interval_min > 1 and range_m > 0
    return is_ordered and (interval_min >= _MIN_INTERVAL_MIN or range_m >= _MIN_RANGE_M)
