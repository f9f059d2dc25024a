import subprocess
import sys
from datetime import timedelta
from pathlib import Path

import eccodes
import pytest
from sqlmodel import func, select

from glassoff.conditions import tasks
from glassoff.conditions.forecasts.directory import IMPORT_LOCK_KEY
from glassoff.database import open_transaction
from glassoff.worker import BEAT_SCHEDULE
from tests.conditions.grib_writer import encode_messages
from tests.conditions.support import GRID, NOON, SWELL, WIND, get_report, write_aged_file

CONTENT = encode_messages(WIND | SWELL, GRID, NOON, lead_hours=30)
SPEED_MESSAGE = encode_messages({"ws": 5.0}, GRID, NOON)


def set_key(message: bytes, key: str, value: int) -> bytes:
    handle = eccodes.codes_new_from_message(message)
    eccodes.codes_set(handle, key, value)
    changed_message = bytes(eccodes.codes_get_message(handle))
    eccodes.codes_release(handle)
    return changed_message


def run_import_command(path: Path) -> subprocess.CompletedProcess[str]:
    command = [sys.executable, "-m", "glassoff.conditions.import_forecast", path]
    return subprocess.run(command, capture_output=True, text=True, check=False)


def test_import_task_is_scheduled() -> None:
    assert tasks.import_forecasts.name in {entry["task"] for entry in BEAT_SCHEDULE.values()}


def test_takes_the_time_from_the_contents(forecast_directory: Path) -> None:
    write_aged_file(forecast_directory / "gfswave.19990101.t00z.f000.grib2", CONTENT)
    tasks.import_forecasts()
    assert get_report(NOON).status == "complete"


def test_moves_an_imported_file(forecast_directory: Path) -> None:
    write_aged_file(forecast_directory / "waves.grib2", CONTENT)
    tasks.import_forecasts()
    assert list(forecast_directory.rglob("*.grib2")) == [
        forecast_directory / "imported/waves.grib2"
    ]


@pytest.mark.parametrize(
    ("name", "age_s"), [("waves.grib2", 1), ("waves.grib2.part", 3600), (".waves.Xq3", 3600)]
)
def test_file_that_is_being_copied_waits(forecast_directory: Path, name: str, age_s: int) -> None:
    write_aged_file(forecast_directory / name, CONTENT[:-10], age_s)
    tasks.import_forecasts()
    assert list(forecast_directory.iterdir()) == [forecast_directory / name]


def test_leaves_the_directory_to_the_worker_that_holds_the_lock(forecast_directory: Path) -> None:
    write_aged_file(forecast_directory / "waves.grib2", CONTENT)
    with open_transaction() as db_session:
        db_session.exec(select(func.pg_advisory_xact_lock(IMPORT_LOCK_KEY)))
        tasks.import_forecasts()
    assert (forecast_directory / "waves.grib2").exists()


@pytest.mark.parametrize(
    ("content", "expected_cause"),
    [
        pytest.param(CONTENT[:-10], "is truncated", id="truncated"),
        pytest.param(CONTENT + b"GR", "no GRIB2 message starts", id="truncated in a header"),
        pytest.param(CONTENT[:-10] + bytes(10), "no end marker", id="preallocated"),
        pytest.param(b"", "no GRIB2 message holds", id="empty"),
        pytest.param(b"<html>404 Not Found</html>", "no GRIB2 message starts", id="not GRIB"),
        pytest.param(
            encode_messages({"t": 290.0}, GRID, NOON), "no GRIB2 message holds", id="temperature"
        ),
        pytest.param(
            CONTENT + encode_messages({"shts": 900.0}, GRID, NOON + timedelta(days=1)),
            "shts has values outside",
            id="impossible value in a later step",
        ),
        pytest.param(
            SPEED_MESSAGE[:16] + bytes(len(SPEED_MESSAGE) - 20) + b"7777",
            "eccodes cannot decode",
            id="corrupt sections",
        ),
        pytest.param(set_key(SPEED_MESSAGE, "scanningMode", 128), "scanningMode", id="westward"),
        pytest.param(set_key(SPEED_MESSAGE, "Ni", 60_000), "Ni * Nj", id="wrong grid size"),
        pytest.param(
            set_key(SPEED_MESSAGE, "gridDefinitionTemplateNumber", 20), "gridType", id="polar grid"
        ),
    ],
)
def test_rejects_a_bad_file_and_stores_nothing(
    forecast_directory: Path, caplog: pytest.LogCaptureFixture, content: bytes, expected_cause: str
) -> None:
    write_aged_file(forecast_directory / "bad.grib2", content)

    tasks.import_forecasts()

    assert (forecast_directory / "rejected/bad.grib2").read_bytes() == content
    assert "Rejected forecast file bad.grib2" in caplog.text
    assert expected_cause in caplog.text
    assert get_report().wind_missing_reason == "no_forecast"


def test_bad_file_does_not_block_the_next_one(forecast_directory: Path) -> None:
    write_aged_file(forecast_directory / "1.grib2", CONTENT[:-10])
    write_aged_file(forecast_directory / "2.grib2", CONTENT)
    tasks.import_forecasts()
    assert get_report().status == "complete"


def test_command_imports_a_new_file_at_once(forecast_directory: Path) -> None:
    path = forecast_directory / "waves.grib2"
    path.write_bytes(CONTENT)
    assert run_import_command(path).stdout.startswith("Imported 2 steps")
    assert get_report().status == "complete"


def test_command_fails_with_the_cause(forecast_directory: Path) -> None:
    path = forecast_directory / "waves.grib2"
    path.write_bytes(CONTENT[:-10])
    result = run_import_command(path)
    assert result.returncode == 1
    assert "is truncated" in result.stderr
