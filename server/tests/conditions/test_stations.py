import pytest

from glassoff.conditions.built_in_spots import load_built_in_spots
from glassoff.conditions.tides.stations import (
    find_nearest_station,
    get_station,
    load_station_bundle,
)


def test_finds_the_nearest_station() -> None:
    assert find_nearest_station(32.866, -117.255) == get_station("noaa/9410230")


def test_finds_no_station_inland() -> None:
    assert find_nearest_station(39.74, -104.99) is None


@pytest.mark.parametrize(("lat_offset", "is_in_range"), [(0.44, True), (0.46, False)])
def test_station_range_is_50_km(lat_offset: float, is_in_range: bool) -> None:
    wake_island = get_station("noaa/1890000")
    assert wake_island
    station = find_nearest_station(wake_island.lat + lat_offset, wake_island.lon)
    assert (station is not None) == is_in_range


def test_omits_an_excluded_station() -> None:
    assert get_station("noaa/8510448") is None


def test_every_station_has_the_harmonics_of_its_reference() -> None:
    bundle = load_station_bundle()
    assert {station.reference_id for station in bundle.stations} == bundle.harmonics.keys()


@pytest.mark.parametrize(
    ("lat", "lon", "expected_name"),
    [(50.594, -4.834, "Port Isaac"), (54.282, -0.390, "Scarborough")],
)
def test_corrects_swapped_names(lat: float, lon: float, expected_name: str) -> None:
    station = find_nearest_station(lat, lon)
    assert station
    assert station.name == expected_name


def test_448_of_572_built_in_spots_have_a_station() -> None:
    spots = load_built_in_spots().values()
    assert (sum(spot.tide_station_id is not None for spot in spots), len(spots)) == (448, 572)
