from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta
from pathlib import Path

import pytest
from sqlmodel import func, select, update

from glassoff.conditions import tasks
from glassoff.conditions.forecasts.models import ForecastStep, ForecastTile
from glassoff.conditions.forecasts.store import get_newest_valid_time
from glassoff.config import get_settings
from glassoff.database import open_transaction
from tests.conditions.grib_writer import encode_messages
from tests.conditions.support import (
    GRID,
    NOON,
    SWELL,
    WIND,
    get_report,
    import_content,
    import_fields,
    write_aged_file,
)

pytestmark = pytest.mark.usefixtures("forecast_directory")


def dump_steps() -> list[dict[str, object]]:
    with open_transaction() as db_session:
        return [step.model_dump() for step in db_session.exec(select(ForecastStep))]


def set_import_age(days: int) -> None:
    with open_transaction() as db_session:
        imported_at = datetime.now(UTC) - timedelta(days=days)
        db_session.exec(update(ForecastStep).values(imported_at=imported_at))


def test_importing_twice_changes_nothing() -> None:
    import_fields(WIND)
    expected_steps = dump_steps()
    assert import_fields(WIND) == 0
    assert dump_steps() == expected_steps


@pytest.mark.parametrize("lead_hours_in_arrival_order", [(6, 12), (12, 6)])
def test_newer_run_wins_in_either_order(lead_hours_in_arrival_order: tuple[int, int]) -> None:
    for lead_hours in lead_hours_in_arrival_order:
        import_fields({"shts": 2.0, "mpts": lead_hours}, lead_hours=lead_hours)
    assert get_report().swell_period_s == 6


def test_newest_run_wins_among_concurrent_imports() -> None:
    contents = [
        encode_messages({"shts": 2.0, "mpts": lead_hours}, GRID, NOON, lead_hours=lead_hours)
        for lead_hours in (24, 6, 18, 12)
    ]
    with ThreadPoolExecutor() as executor:
        list(executor.map(import_content, contents))
    assert get_report().swell_period_s == 6


def test_complete_file_replaces_an_incomplete_one_of_the_same_run() -> None:
    import_fields({"shts": 2.0})
    import_fields(SWELL)
    assert get_report().swell_period_s == 12


def test_real_data_replaces_a_newer_sample() -> None:
    import_fields({"shts": 1.0}, is_sample=True)
    import_fields(SWELL, lead_hours=12)
    report = get_report()
    assert (report.swell_ft, report.is_sample_forecast) == (6.6, False)


def test_imports_every_valid_time_of_one_file() -> None:
    later = NOON + timedelta(days=1)
    import_content(encode_messages(WIND, GRID, NOON) + encode_messages({"ws": 1.0}, GRID, later))
    assert (get_report(NOON).wind_kn, get_report(later).wind_kn) == (9.7, 1.9)


def test_newest_valid_time_does_not_count_gusts() -> None:
    import_fields(WIND, NOON - timedelta(hours=3))
    import_fields(WIND, NOON, lead_hours=24)
    import_fields({"gust": 8.0}, NOON + timedelta(hours=3))
    with open_transaction() as db_session:
        assert get_newest_valid_time(db_session) == NOON


@pytest.mark.parametrize(("age_days", "expected_tile_count"), [(364, 1), (366, 0)])
def test_history_lasts_365_days_after_import(age_days: int, expected_tile_count: int) -> None:
    import_fields(WIND, datetime(2020, 1, 1, tzinfo=UTC))
    set_import_age(age_days)

    tasks.delete_expired_forecasts()

    with open_transaction() as db_session:
        tile_count = db_session.exec(select(func.count()).select_from(ForecastTile)).one()
    assert tile_count == expected_tile_count


def test_retention_is_a_setting(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setattr(get_settings(), "forecast_retention_days", 30)
    import_fields(WIND)
    set_import_age(31)

    tasks.delete_expired_forecasts()

    assert dump_steps() == []


def test_imported_files_are_deleted_after_two_days(forecast_directory: Path) -> None:
    imported_directory = forecast_directory / "imported"
    imported_directory.mkdir()
    write_aged_file(imported_directory / "old.grib2", b"", age_s=49 * 3600)
    write_aged_file(imported_directory / "recent.grib2", b"", age_s=47 * 3600)

    tasks.delete_expired_forecasts()

    assert [path.name for path in imported_directory.iterdir()] == ["recent.grib2"]
