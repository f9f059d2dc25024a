"""Imports a GRIB2 file now: `python -m glassoff.conditions.import_forecast PATH`."""

import argparse
import sys
from pathlib import Path

from glassoff.conditions.forecasts.grib import InvalidForecastFileError
from glassoff.conditions.forecasts.store import import_file
from glassoff.conditions.late_data import fill_recent_sessions
from glassoff.database import open_transaction


def main() -> None:
    parser = argparse.ArgumentParser(description="Import a GRIB2 file, and leave it where it is.")
    parser.add_argument("path", type=Path)
    path = parser.parse_args().path
    try:
        with open_transaction() as db_session:
            step_count = import_file(db_session, path)
    except (InvalidForecastFileError, OSError) as error:
        sys.exit(f"Cannot import {path}: {error}")
    print(f"Imported {step_count} steps and filled {fill_recent_sessions()} sessions")


if __name__ == "__main__":
    main()
