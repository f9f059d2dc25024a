from datetime import UTC, datetime, timedelta
from itertools import pairwise

import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from glassoff.conditions.built_in_spots import load_built_in_spots
from glassoff.conditions.tides.prediction import Tide, predict_tide
from glassoff.conditions.tides.stations import get_station

SPOT_STATION_IDS = [
    station_id for spot in load_built_in_spots().values() if (station_id := spot.tide_station_id)
]


def get_tide(station_id: str, at: datetime) -> Tide:
    station = get_station(station_id)
    assert station
    tide = predict_tide(station, at)
    assert tide, station_id
    return tide


# From the tide tables of NOAA CO-OPS (public domain) and Kartverket (CC BY 4.0).
@pytest.mark.parametrize(
    ("station_id", "published_time", "expected_type", "expected_height_ft"),
    [
        pytest.param("noaa/9410230", "2026-08-17T01:41Z", "L", 1.366, id="La Jolla"),
        pytest.param("noaa/1612340", "2026-08-15T03:22Z", "H", 2.083, id="Honolulu"),
        pytest.param("noaa/8443970", "2024-12-01T03:53Z", "H", 8.711, id="Boston"),
        pytest.param("noaa/8771450", "2026-08-15T05:19Z", "L", 0.325, id="Galveston"),
        pytest.param("noaa/8444351", "2026-10-23T01:14Z", "H", 9.137, id="subordinate Hull"),
        pytest.param("noaa/1613077", "2026-07-15T02:01Z", "H", 2.759, id="subordinate Kamalo"),
        pytest.param("kartverket/BGO", "2026-09-01T06:01Z", "L", 0.971, id="Bergen"),
    ],
)
def test_matches_a_published_extreme(
    station_id: str, published_time: str, expected_type: str, expected_height_ft: float
) -> None:
    expected_at = datetime.fromisoformat(published_time)
    extreme = get_tide(station_id, expected_at - timedelta(hours=1)).next_extreme
    assert extreme.type == expected_type
    assert abs(extreme.at - expected_at) <= timedelta(minutes=3)
    assert extreme.height_ft == pytest.approx(expected_height_ft, abs=0.05)


def test_fixed_offsets_shift_the_extremes_of_the_reference_station() -> None:
    station = get_station("noaa/9411065")
    assert station
    assert station.offsets
    reference_extremes = get_tide(station.reference_id, datetime(2026, 6, 1, tzinfo=UTC))
    high = next(extreme for extreme in reference_extremes.chart_extremes if extreme.type == "H")
    expected_at = high.at + timedelta(minutes=station.offsets.high_min)

    extreme = get_tide(station.id, expected_at - timedelta(hours=1)).next_extreme

    assert extreme.at == expected_at
    expected_height_ft = high.height_ft + station.offsets.high_height / 0.3048
    assert extreme.height_ft == pytest.approx(expected_height_ft, abs=0.011)


def test_every_built_in_spot_with_a_station_has_a_tide() -> None:
    at = datetime(2026, 7, 1, 6, 30, tzinfo=UTC)
    heights_ft = [get_tide(station_id, at).height_ft for station_id in SPOT_STATION_IDS]
    assert len(heights_ft) == 448
    assert all(-10 < height_ft < 50 for height_ft in heights_ft)


@pytest.mark.parametrize("midnight", ["2026-06-02T00:00Z", "2027-01-01T00:00Z"])
def test_tide_is_continuous_across_utc_midnight(midnight: str) -> None:
    at = datetime.fromisoformat(midnight)
    before = get_tide("noaa/9410230", at - timedelta(seconds=1))
    assert get_tide("noaa/9410230", at).height_ft == pytest.approx(before.height_ft, abs=0.05)


@seed(1)
@settings(deadline=None, max_examples=300)
@given(st.sampled_from(SPOT_STATION_IDS), st.integers(-(2**31), 2**32))
def test_extremes_alternate_and_bracket_any_instant(station_id: str, epoch_s: int) -> None:
    at = datetime.fromtimestamp(epoch_s, UTC)
    extremes = get_tide(station_id, at).chart_extremes
    assert extremes[0].at <= at < extremes[-1].at
    for first, second in pairwise(extremes):
        high, low = (first, second) if first.type == "H" else (second, first)
        assert (high.type, low.type) == ("H", "L")
        assert first.at < second.at
        assert high.height_ft >= low.height_ft
