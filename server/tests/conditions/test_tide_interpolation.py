import time
from collections.abc import Iterator
from datetime import UTC, datetime, timedelta

import pytest
from hypothesis import given, seed
from hypothesis import strategies as st

from glassoff.conditions.tides.extremes import Extreme
from glassoff.conditions.tides.prediction import Tide, interpolate_tide

LOW = Extreme("L", datetime(2026, 3, 8, 8, tzinfo=UTC), 0.0)
HIGH = Extreme("H", datetime(2026, 3, 8, 14, tzinfo=UTC), 6.0)
NEXT_LOW = Extreme("L", datetime(2026, 3, 8, 20, tzinfo=UTC), -1.0)

heights_ft = st.integers(-1000, 5000).map(lambda hundredths: hundredths / 100)
rise_offsets = st.timedeltas(timedelta(0), HIGH.at - LOW.at)


def get_tide(at: datetime, low: Extreme = LOW, high: Extreme = HIGH) -> Tide:
    tide = interpolate_tide([low, high, NEXT_LOW], at)
    assert tide
    return tide


@pytest.fixture(params=["UTC", "America/Los_Angeles", "Pacific/Chatham"])
def server_time_zone(request: pytest.FixtureRequest) -> Iterator[None]:
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setenv("TZ", request.param)
        time.tzset()
        yield
    time.tzset()


@pytest.mark.usefixtures("server_time_zone")
@pytest.mark.parametrize(
    ("clock_time", "expected_height_ft", "expected_trend"),
    [
        ("08:00Z", 0.0, "slack"),
        ("11:00Z", 3.0, "rising"),
        ("04:00-07:00", 3.0, "rising"),
        ("13:44Z", 5.73, "rising"),
        ("13:45Z", 5.75, "slack"),
        ("14:15Z", 5.71, "slack"),
        ("14:16Z", 5.69, "falling"),
        ("19:30Z", -0.42, "falling"),
    ],
)
def test_height_and_trend(clock_time: str, expected_height_ft: float, expected_trend: str) -> None:
    tide = get_tide(datetime.fromisoformat(f"2026-03-08T{clock_time}"))
    assert (tide.height_ft, tide.trend) == (expected_height_ft, expected_trend)


def test_next_extreme_at_an_extreme_is_the_following_one() -> None:
    assert get_tide(HIGH.at).next_extreme == NEXT_LOW


@pytest.mark.parametrize("at", [LOW.at - timedelta(seconds=1), HIGH.at])
def test_returns_none_without_bracketing_extremes(at: datetime) -> None:
    assert interpolate_tide([LOW, HIGH], at) is None


def test_chart_runs_from_12_hours_before_to_18_hours_after() -> None:
    extremes = [LOW._replace(at=LOW.at + timedelta(hours=hours)) for hours in range(-24, 25, 6)]
    tide = interpolate_tide(extremes, LOW.at)
    assert tide
    assert tide.chart_extremes == extremes[2:8]


def test_chart_includes_a_bracketing_extreme_outside_its_range() -> None:
    early_low = LOW._replace(at=HIGH.at - timedelta(hours=16))
    assert get_tide(HIGH.at - timedelta(hours=1), early_low).chart_extremes[0] == early_low


@seed(1)
@given(heights_ft, heights_ft, rise_offsets)
def test_height_stays_between_the_extremes(
    low_ft: float, high_ft: float, offset: timedelta
) -> None:
    low, high = LOW._replace(height_ft=low_ft), HIGH._replace(height_ft=high_ft)
    height_ft = get_tide(LOW.at + offset, low, high).height_ft
    assert min(low_ft, high_ft) <= height_ft <= max(low_ft, high_ft)


@seed(1)
@given(rise_offsets, rise_offsets)
def test_height_never_drops_while_rising(first: timedelta, second: timedelta) -> None:
    earlier, later = sorted((first, second))
    assert get_tide(LOW.at + earlier).height_ft <= get_tide(LOW.at + later).height_ft
