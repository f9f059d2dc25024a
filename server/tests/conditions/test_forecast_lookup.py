from datetime import timedelta

import numpy as np
import pytest
from numpy.typing import NDArray
from sqlmodel import col, select, update

from glassoff.conditions.forecasts.grid import Grid
from glassoff.conditions.forecasts.models import ForecastStep, ForecastTile
from glassoff.database import open_transaction
from tests.conditions.grib_writer import LAND, encode_messages
from tests.conditions.support import (
    GRID,
    NOON,
    SWELL,
    WIND,
    get_report,
    import_content,
    import_fields,
)

pytestmark = pytest.mark.usefixtures("empty_store")

COMBINED_SEA = {"swh": 1.0, "perpw": 7.0, "dirpw": 200.0}
LATER = NOON + timedelta(hours=3)


def create_field(
    values_by_cell: dict[tuple[int, int], float], grid: Grid = GRID
) -> NDArray[np.float64]:
    field = np.full((grid.row_count, grid.column_count), LAND)
    for cell, value in values_by_cell.items():
        field[cell] = value
    return field


def test_converts_to_knots_and_feet() -> None:
    import_fields(WIND | SWELL | {"gust": 8.0})
    report = get_report()
    assert (report.wind_kn, report.wind_dir_deg, report.gust_kn) == (9.7, 270, 15.6)
    assert (report.swell_ft, report.swell_period_s, report.swell_dir_deg) == (6.6, 12, 285)


def test_zero_is_a_value() -> None:
    import_fields(dict.fromkeys([*WIND, *SWELL, "gust"], 0.0))
    report = get_report()
    assert (report.wind_kn, report.wind_dir_deg, report.gust_kn, report.swell_ft) == (0, 0, 0, 0)
    assert report.status == "complete"


def test_interpolates_between_valid_times() -> None:
    import_fields({"ws": 5.0, "wdir": 350.0}, NOON)
    import_fields({"ws": 7.1, "wdir": 10.0}, LATER)
    report = get_report(NOON + timedelta(minutes=90))
    assert (report.wind_kn, report.wind_dir_deg) == (11.8, 0)


def test_gap_in_time_gives_nulls() -> None:
    import_fields(WIND | SWELL)
    report = get_report(NOON + timedelta(minutes=91))
    assert (report.wind_kn, report.swell_ft, report.forecast_model) == (None, None, None)
    assert report.wind_missing_reason == report.swell_missing_reason == "no_forecast"


def test_point_outside_the_grid_has_no_forecast() -> None:
    import_fields(WIND)
    assert get_report(lat=21.665, lon=-158.053).wind_missing_reason == "no_forecast"


def test_uses_the_nearest_sea_cell_when_the_nearest_cell_is_land() -> None:
    import_fields({"shts": create_field({(2, 1): 1.0, (1, 2): 2.0, (2, 0): 3.0})})
    assert get_report().swell_ft == 3.3


@pytest.mark.parametrize(
    ("cell", "expected_reason"),
    [pytest.param((2, 0), None, id="44 km"), pytest.param((1, 0), "no_sea_cell", id="52 km")],
)
def test_sea_cell_range_is_50_km(cell: tuple[int, int], expected_reason: str | None) -> None:
    import_fields({"shts": create_field({cell: 1.0})})
    assert get_report().swell_missing_reason == expected_reason


@pytest.mark.parametrize(
    ("grid", "column", "lon"),
    [
        pytest.param(Grid(1, 0, -0.25, 0.25, 5, 1440), 0, -0.2, id="global, west of Greenwich"),
        pytest.param(Grid(1, 0, -0.25, 0.25, 5, 1440), 1439, 0.1, id="global, east of Greenwich"),
        pytest.param(Grid(1, 0, -0.25, 0.25, 5, 1440), 721, 179.9, id="global, antimeridian"),
        pytest.param(Grid(1, -1, -0.25, 0.25, 5, 9), 5, -0.1, id="regional, Greenwich"),
        pytest.param(Grid(1, 179, -0.25, 0.25, 5, 9), 3, -179.9, id="regional, antimeridian"),
    ],
)
def test_finds_a_cell_across_a_meridian(grid: Grid, column: int, lon: float) -> None:
    import_fields({"shts": create_field({(2, column): 2.0}, grid)}, grid=grid)
    assert get_report(lat=0.5, lon=lon).swell_ft == 6.6


def test_reads_a_grid_whose_rows_run_north() -> None:
    grid = Grid(37, -123, 0.25, 0.25, row_count=9, column_count=5)
    import_fields({"shts": create_field({(2, 2): 2.0, (6, 2): 1.0}, grid)}, grid=grid)
    assert get_report().swell_ft == 6.6


def test_prefers_the_swell_partition_to_the_combined_sea() -> None:
    import_fields(SWELL | COMBINED_SEA)
    assert get_report().swell_ft == 6.6


def test_uses_the_combined_sea_where_the_cell_has_no_partition() -> None:
    partition = {name: create_field({(2, 1): value}) for name, value in SWELL.items()}
    import_fields(partition | COMBINED_SEA)
    report = get_report()
    assert (report.swell_ft, report.swell_period_s, report.swell_dir_deg) == (3.3, 7, 200)


def test_combined_height_alone_has_no_period_or_direction() -> None:
    import_fields({"swh": 1.0})
    report = get_report()
    assert (report.swell_ft, report.swell_period_s, report.swell_dir_deg) == (3.3, None, None)


def test_ignores_the_second_partition() -> None:
    second_partition = encode_messages({"shts": 0.5}, GRID, NOON, partition=2)
    import_content(encode_messages(SWELL, GRID, NOON) + second_partition)
    assert get_report().swell_ft == 6.6


def test_reads_the_gust_at_the_sea_cell() -> None:
    import_fields({"ws": create_field({(2, 1): 5.0})})
    import_fields({"gust": create_field({(2, 1): 8.0, (2, 2): 3.0})})
    assert get_report().gust_kn == 15.6


def test_real_wind_takes_no_sample_gust() -> None:
    import_fields(WIND)
    import_fields({"gust": 8.0}, is_sample=True)
    assert get_report().gust_kn is None


def test_labels_a_test_product_as_a_sample() -> None:
    import_fields(WIND, is_sample=True)
    assert get_report().is_sample_forecast


def test_uses_the_nearer_cell_of_two_grids_from_one_run() -> None:
    import_fields({"shts": 2.0})
    import_fields({"shts": 1.0}, grid=Grid(38.1, -123.1, -0.5, 0.5, 3, 3))
    assert get_report().swell_ft == 6.6


def test_uses_the_newer_run_of_two_grids() -> None:
    import_fields({"shts": 2.0}, lead_hours=6)
    import_fields({"shts": 1.0}, grid=Grid(38.1, -123.1, -0.5, 0.5, 3, 3))
    assert get_report().swell_ft == 3.3


def test_corrupt_wind_tile_hides_neither_swell_nor_tide() -> None:
    import_fields(WIND | SWELL)
    wind_step_ids = select(ForecastStep.id).where(ForecastStep.quantity == "wind")
    with open_transaction() as db_session:
        db_session.exec(
            update(ForecastTile)
            .where(col(ForecastTile.step_id).in_(wind_step_ids))
            .values(content=b"corrupt")
        )

    report = get_report()

    assert (report.status, report.wind_missing_reason) == ("partial", "source_error")
    assert (report.swell_ft, report.tide_missing_reason) == (6.6, None)
