from datetime import timedelta

import pytest
from hypothesis import given, seed
from hypothesis import strategies as st

from glassoff.conditions.forecasts.interpolation import interpolate_series
from glassoff.conditions.forecasts.quantities import DIRECTION, SPEED, Scale
from tests.conditions.support import NOON

step_minutes = st.integers(0, 180)


def interpolate_at_minute(
    values_by_hour: dict[int, int], scale: Scale, minutes: int
) -> float | None:
    series = {NOON + timedelta(hours=hour): value for hour, value in values_by_hour.items()}
    return interpolate_series(series, scale, NOON + timedelta(minutes=minutes))


def get_angle(first: float, second: float) -> float:
    return min(abs(first - second), 360 - abs(first - second))


def test_interpolates_between_the_bracketing_steps() -> None:
    assert interpolate_at_minute({-3: 900, 0: 100, 3: 160, 6: 900}, SPEED, 60) == 12.0


@pytest.mark.parametrize(("first", "second"), [(350, 10), (10, 350), (360, 360)])
def test_directions_meet_at_north(first: int, second: int) -> None:
    assert interpolate_at_minute({0: first, 3: second}, DIRECTION, 90) == 0


@pytest.mark.parametrize(
    ("minutes", "expected"), [(-91, None), (-90, 10.0), (0, 10.0), (90, 10.0), (91, None)]
)
def test_single_step_applies_within_90_minutes(minutes: int, expected: float | None) -> None:
    assert interpolate_at_minute({0: 100}, SPEED, minutes) == expected


def test_interpolates_across_6_hours() -> None:
    assert interpolate_at_minute({0: 100, 6: 200}, SPEED, 180) == 15.0


@pytest.mark.parametrize(("minutes", "expected"), [(60, 10.0), (210, None), (360, 20.0)])
def test_does_not_interpolate_across_a_gap(minutes: int, expected: float | None) -> None:
    assert interpolate_at_minute({0: 100, 7: 200}, SPEED, minutes) == expected


@seed(1)
@given(st.integers(0, 2000), st.integers(0, 2000), step_minutes)
def test_speed_stays_between_the_steps(first: int, second: int, minutes: int) -> None:
    speed = interpolate_at_minute({0: first, 3: second}, SPEED, minutes)
    assert speed is not None
    assert min(first, second) / 10 <= speed <= max(first, second) / 10


@seed(1)
@given(st.integers(0, 360), st.integers(0, 360), step_minutes)
def test_direction_stays_on_the_shorter_arc(first: int, second: int, minutes: int) -> None:
    direction = interpolate_at_minute({0: first, 3: second}, DIRECTION, minutes)
    assert direction is not None
    assert 0 <= direction < 360
    assert get_angle(first, direction) + get_angle(direction, second) == get_angle(first, second)
