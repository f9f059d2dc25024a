"""The built-in surf spots. Run as a module, it writes the app's copy to the given path."""

import argparse
import csv
import json
from dataclasses import dataclass
from functools import cache
from importlib.resources import files
from pathlib import Path

from glassoff.conditions.tides.stations import find_nearest_station


@dataclass(frozen=True)
class BuiltInSpot:
    id: str
    name: str
    aliases: tuple[str, ...]
    region: str
    country_code: str
    lat: float
    lon: float
    time_zone: str

    @property
    def tide_station_id(self) -> str | None:
        station = find_nearest_station(self.lat, self.lon)
        return station.id if station else None


@cache
def load_built_in_spots() -> dict[str, BuiltInSpot]:
    """Return the spots by id."""
    text = (files("glassoff.conditions") / "data" / "spots.csv").read_text(encoding="utf-8")
    return {
        row["id"]: BuiltInSpot(
            id=row["id"],
            name=row["name"],
            aliases=tuple(row["aliases"].split("|")) if row["aliases"] else (),
            region=row["region"],
            country_code=row["country_code"],
            lat=float(row["lat"]),
            lon=float(row["lon"]),
            time_zone=row["time_zone"],
        )
        for row in csv.DictReader(text.splitlines())
    }


def serialize_app_spots() -> str:
    """Return the app's spot list as JSON, one spot a line so that diffs stay readable."""
    lines = [
        json.dumps(
            {
                "id": spot.id,
                "name": spot.name,
                "aliases": spot.aliases,
                "region": spot.region,
                "countryCode": spot.country_code,
                "lat": spot.lat,
                "lon": spot.lon,
                "timeZone": spot.time_zone,
                "tideStationId": spot.tide_station_id,
            },
            ensure_ascii=False,
        )
        for spot in load_built_in_spots().values()
    ]
    return "[\n  " + ",\n  ".join(lines) + "\n]\n"


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description="Write the app's list of built-in spots.")
    parser.add_argument("output_path", type=Path)
    parser.parse_args().output_path.write_text(serialize_app_spots(), encoding="utf-8")
