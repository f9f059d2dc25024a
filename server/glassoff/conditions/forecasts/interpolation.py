"""Interpolates forecast values in time."""

from collections.abc import Mapping
from datetime import datetime, timedelta

from glassoff.conditions.forecasts.quantities import DIRECTION, Scale

# Steps further apart than one model cycle are a gap, which is not interpolated across.
MAX_STEP_INTERVAL = timedelta(hours=6)
MAX_SINGLE_STEP_DISTANCE = timedelta(minutes=90)


def compute_weights(valid_times: list[datetime], at: datetime) -> dict[datetime, float]:
    """Return the weights of the one or two valid times that stand for `at`; none in a gap."""
    before = max((time for time in valid_times if time <= at), default=None)
    after = min((time for time in valid_times if time >= at), default=None)
    if before and after and timedelta(0) < after - before <= MAX_STEP_INTERVAL:
        fraction = (at - before) / (after - before)
        return {before: 1 - fraction, after: fraction}
    for time in (before, after):
        if time and abs(time - at) <= MAX_SINGLE_STEP_DISTANCE:
            return {time: 1}
    return {}


def interpolate_series(series: Mapping[datetime, int], scale: Scale, at: datetime) -> float | None:
    """Interpolate stored integers, and return the result in the API's unit."""
    weights = compute_weights(list(series), at)
    if not weights:
        return None
    first = series[min(weights)]
    difference = series[max(weights)] - first
    if scale == DIRECTION:
        difference = (difference + 180) % 360 - 180
    stored = round(first + difference * weights[max(weights)])
    return stored % 360 if scale == DIRECTION else stored / 10.0**scale.decimal_count
