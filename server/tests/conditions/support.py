import os
import time
from collections.abc import Mapping
from datetime import UTC, datetime
from pathlib import Path
from tempfile import NamedTemporaryFile

from numpy.typing import ArrayLike

from glassoff.conditions.forecasts.grid import Grid
from glassoff.conditions.forecasts.store import import_file
from glassoff.conditions.schemas import ConditionsReport
from glassoff.conditions.service import build_report
from glassoff.database import open_transaction
from tests.conditions.grib_writer import encode_messages

NOON = datetime(2026, 2, 21, 12, tzinfo=UTC)
# The center of GRID, which is near Mavericks and has a tide station.
LAT, LON = 37.5, -122.5
GRID = Grid(38, -123, -0.25, 0.25, row_count=5, column_count=5)
# 9.7 kn from 270 degrees, and 6.6 ft at 12 s from 285 degrees.
WIND = {"ws": 5.0, "wdir": 270.0}
SWELL = {"shts": 2.0, "mpts": 12.0, "swdir": 285.0}


def import_content(content: bytes) -> int:
    with NamedTemporaryFile() as file, open_transaction() as db_session:
        path = Path(file.name)
        path.write_bytes(content)
        return import_file(db_session, path)


def import_fields(
    fields: Mapping[str, ArrayLike],
    valid_at: datetime = NOON,
    grid: Grid = GRID,
    *,
    lead_hours: int = 0,
    is_sample: bool = False,
) -> int:
    return import_content(
        encode_messages(fields, grid, valid_at, lead_hours=lead_hours, is_sample=is_sample)
    )


def get_report(at: datetime = NOON, lat: float = LAT, lon: float = LON) -> ConditionsReport:
    with open_transaction() as db_session:
        return build_report(db_session, lat, lon, at)


def write_aged_file(path: Path, content: bytes, age_s: float = 3600) -> None:
    path.write_bytes(content)
    modified_s = time.time() - age_s
    os.utime(path, (modified_s, modified_s))
