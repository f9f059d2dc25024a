"""The tide at an instant, interpolated between the bracketing extremes."""

from bisect import bisect_left, bisect_right
from collections.abc import Sequence
from datetime import datetime, timedelta
from functools import lru_cache
from operator import attrgetter
from typing import Literal, NamedTuple

from glassoff.conditions.tides.extremes import EPOCH, Extreme, predict_extremes
from glassoff.conditions.tides.stations import TideStation

SLACK_DURATION = timedelta(minutes=15)
CHART_DURATION_BEFORE = timedelta(hours=12)
CHART_DURATION_AFTER = timedelta(hours=18)

_get_time = attrgetter("at")
predict_cached_extremes = lru_cache(maxsize=4096)(predict_extremes)


class Tide(NamedTuple):
    height_ft: float
    trend: Literal["rising", "falling", "slack"]
    next_extreme: Extreme
    chart_extremes: Sequence[Extreme]


def predict_tide(station: TideStation, at: datetime) -> Tide | None:
    """Return None where the tide is too weak to have a high and a low around `at`."""
    extremes = predict_cached_extremes(station.reference_id, station.offsets, (at - EPOCH).days)
    return interpolate_tide(extremes, at)


def interpolate_tide(extremes: Sequence[Extreme], at: datetime) -> Tide | None:
    """Interpolate linearly. Return None unless the sorted `extremes` bracket `at`."""
    next_index = bisect_right(extremes, at, key=_get_time)
    if not 0 < next_index < len(extremes):
        return None
    previous, following = extremes[next_index - 1], extremes[next_index]
    elapsed, remaining = at - previous.at, following.at - at
    fraction = elapsed / (elapsed + remaining)
    height_ft = previous.height_ft + fraction * (following.height_ft - previous.height_ft)

    trend: Literal["rising", "falling", "slack"] = "rising" if following.type == "H" else "falling"
    if min(elapsed, remaining) <= SLACK_DURATION:
        trend = "slack"

    # A diurnal tide's bracketing extremes can lie outside the chart's range, and are still needed.
    first_index = bisect_left(extremes, at - CHART_DURATION_BEFORE, key=_get_time)
    end_index = bisect_right(extremes, at + CHART_DURATION_AFTER, key=_get_time)
    chart_extremes = extremes[min(first_index, next_index - 1) : max(end_index, next_index + 1)]
    return Tide(round(height_ft * 100) / 100, trend, following, chart_extremes)
