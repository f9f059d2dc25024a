from typing import Any

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import NullPool, create_engine
from sqlmodel import Session, text

from glassoff.conditions import service
from glassoff.database import get_engine, open_transaction
from tests.conditions.support import LAT, LON, NOON, SWELL, WIND, import_fields

pytestmark = pytest.mark.usefixtures("empty_store")

PARAMETERS: dict[str, str | float] = {"lat": LAT, "lon": LON, "at": NOON.isoformat()}
LA_JOLLA: dict[str, str | float] = {"lat": 32.866, "lon": -117.255, "at": "2026-08-17T00:00:00Z"}


def get_conditions(client: TestClient, **parameters: str | float) -> dict[str, Any]:
    response = client.get("/conditions", params=PARAMETERS | parameters)
    assert response.status_code == 200, response.text
    return dict(response.json())


def test_requires_a_token(anonymous_client: TestClient) -> None:
    assert anonymous_client.get("/conditions", params=PARAMETERS).status_code == 401


def test_returns_the_tide_of_the_nearest_station(client: TestClient) -> None:
    expected = {
        "status": "partial",
        "source": "backend",
        "stationId": "noaa/9410230",
        "stationDistanceKm": 0.2,
        "tideDatum": "MLLW",
        "tideTrend": "falling",
        "nextTideType": "L",
        "tideMissingReason": None,
        "windKn": None,
        "windMissingReason": "no_forecast",
    }
    conditions = get_conditions(client, **LA_JOLLA)
    assert {name: conditions[name] for name in expected} == expected


def test_chart_extremes_include_the_next_tide(client: TestClient) -> None:
    conditions = get_conditions(client, **LA_JOLLA)
    extremes = conditions["tideExtremes"]
    assert [extreme["type"] for extreme in extremes] == ["L", "H", "L", "H", "L"]
    assert extremes[2]["at"] == conditions["nextTideAt"]
    assert extremes[2]["heightFt"] == pytest.approx(1.366, abs=0.05)


def test_is_complete_without_a_gust(client: TestClient) -> None:
    import_fields(WIND | SWELL)
    conditions = get_conditions(client)
    assert (conditions["status"], conditions["gustKn"]) == ("complete", None)
    assert (conditions["forecastModel"], conditions["isSampleForecast"]) == ("GFS-Wave", False)


def test_fails_when_no_source_answers(client: TestClient) -> None:
    conditions = get_conditions(client, lat=39.74, lon=-104.99)
    assert (conditions["status"], conditions["tideMissingReason"]) == ("failed", "no_station")


def test_uses_the_requested_station(client: TestClient) -> None:
    assert get_conditions(client, stationId="noaa/9414290")["stationId"] == "noaa/9414290"


@pytest.mark.parametrize("station_id", ["", "noaa/1612340"], ids=["blank", "out of range"])
def test_falls_back_to_the_nearest_station(client: TestClient, station_id: str) -> None:
    assert get_conditions(client, **LA_JOLLA, stationId=station_id)["stationId"] == "noaa/9410230"


@pytest.mark.parametrize(("lat", "lon"), [(90, 180), (-90, -180)])
def test_accepts_the_poles(client: TestClient, lat: float, lon: float) -> None:
    import_fields(WIND)
    assert get_conditions(client, lat=lat, lon=lon)["windMissingReason"] == "no_forecast"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("lat", "91"),
        ("lat", "NaN"),
        ("lon", "-181"),
        ("at", "2026-02-21T12:00:00"),
        ("at", "9999-12-31T23:59:59Z"),
        ("stationId", "st-unknown"),
    ],
)
def test_bad_parameter_is_a_422_that_names_it(client: TestClient, field: str, value: str) -> None:
    response = client.get("/conditions", params=PARAMETERS | {field: value})
    assert response.status_code == 422
    assert [error["field"] for error in response.json()["fields"]] == [field]


def test_failing_tide_does_not_hide_the_forecast(
    client: TestClient, monkeypatch: pytest.MonkeyPatch
) -> None:
    def raise_error(*arguments: object) -> None:
        raise ArithmeticError

    monkeypatch.setattr(service, "predict_tide", raise_error)
    import_fields(WIND | SWELL)

    conditions = get_conditions(client)

    assert (conditions["tideMissingReason"], conditions["windKn"]) == ("source_error", 9.7)


def test_failing_forecast_query_does_not_hide_the_tide() -> None:
    import_fields(WIND | SWELL)
    options = {"options": "-c lock_timeout=10ms"}
    engine = create_engine(get_engine().url, poolclass=NullPool, connect_args=options)
    with open_transaction() as locking_session, Session(engine) as db_session:
        locking_session.connection().execute(text("LOCK TABLE forecast_tile"))
        report = service.build_report(db_session, LAT, LON, NOON)
    assert (report.status, report.swell_missing_reason) == ("partial", "source_error")
