"""Assembles a conditions report from sources that fail independently."""

import logging
from datetime import datetime
from typing import TypeVar

from sqlmodel import Session

from glassoff.conditions.forecasts.lookup import Forecast, ForecastReader
from glassoff.conditions.forecasts.quantities import Quantity
from glassoff.conditions.geometry import compute_distances_km
from glassoff.conditions.schemas import CaptureStatus, ConditionsReport, MissingReason, TideExtreme
from glassoff.conditions.tides.prediction import predict_tide
from glassoff.conditions.tides.stations import (
    MAX_STATION_DISTANCE_KM,
    TideStation,
    find_nearest_station,
)

logger = logging.getLogger(__name__)

FORECAST_MODEL = "GFS-Wave"

ReportT = TypeVar("ReportT", bound=ConditionsReport)


def build_report(
    db_session: Session, lat: float, lon: float, at: datetime, station: TideStation | None = None
) -> ConditionsReport:
    """Use `station` when it is within range, and otherwise the nearest one."""
    report = ConditionsReport(status="failed")
    try:
        _set_tide(report, lat, lon, at, station)
    except Exception:
        logger.exception("The tide prediction failed")
        report.tide_missing_reason = "source_error"
    return add_missing_forecasts(db_session, report, lat, lon, at)


def add_missing_forecasts(
    db_session: Session, report: ReportT, lat: float, lon: float, at: datetime
) -> ReportT:
    """Return a copy of `report` with the wind and swell that it lacks, and its new status.

    `db_session` must hold no writes or locks, because a failed lookup rolls it back.
    """
    report = report.model_copy()
    reader = ForecastReader(db_session, at)
    if report.wind_kn is None:
        _set_wind(reader, report, lat, lon)
    if report.swell_ft is None:
        _set_swell(reader, report, lat, lon)
    report.status = _get_status(report)
    return report


def _get_status(report: ConditionsReport) -> CaptureStatus:
    answers = [value is not None for value in (report.tide_ft, report.wind_kn, report.swell_ft)]
    if all(answers):
        return "complete"
    return "partial" if any(answers) else "failed"


def _set_tide(
    report: ConditionsReport, lat: float, lon: float, at: datetime, station: TideStation | None
) -> None:
    if station is None or _compute_distance_km(station, lat, lon) > MAX_STATION_DISTANCE_KM:
        station = find_nearest_station(lat, lon)
    tide = predict_tide(station, at) if station else None
    if station is None or tide is None:
        report.tide_missing_reason = "no_station"
        return
    report.tide_extremes = [TideExtreme.model_validate(extreme) for extreme in tide.chart_extremes]
    report.tide_ft, report.tide_trend = tide.height_ft, tide.trend
    report.next_tide_type, report.next_tide_at = tide.next_extreme.type, tide.next_extreme.at
    report.station_id, report.station_name = station.id, station.name
    report.station_distance_km = round(_compute_distance_km(station, lat, lon), 1)
    report.tide_datum = station.datum


def _compute_distance_km(station: TideStation, lat: float, lon: float) -> float:
    return float(compute_distances_km(lat, lon, station.lat, station.lon))


def _set_wind(reader: ForecastReader, report: ConditionsReport, lat: float, lon: float) -> None:
    wind = _look_up_isolated(reader, Quantity.WIND, lat, lon)
    if not isinstance(wind, Forecast):
        report.wind_missing_reason = wind
        return
    report.wind_kn, report.wind_dir_deg = wind.values
    report.wind_missing_reason = None
    _set_forecast_source(report, wind)

    # Gust files have no land mask, so the gust is read at the wind's sea cell.
    gust = _look_up_isolated(reader, Quantity.GUST, wind.cell.lat, wind.cell.lon)
    if isinstance(gust, Forecast) and gust.is_sample == wind.is_sample:
        (report.gust_kn,) = gust.values


def _set_swell(reader: ForecastReader, report: ConditionsReport, lat: float, lon: float) -> None:
    swell = _look_up_isolated(reader, Quantity.SWELL, lat, lon)
    if not isinstance(swell, Forecast):
        report.swell_missing_reason = swell
        return
    report.swell_ft, report.swell_period_s, report.swell_dir_deg = swell.values
    report.swell_missing_reason = None
    _set_forecast_source(report, swell)


def _set_forecast_source(report: ConditionsReport, forecast: Forecast) -> None:
    report.forecast_model = FORECAST_MODEL
    report.is_sample_forecast |= forecast.is_sample


def _look_up_isolated(
    reader: ForecastReader, quantity: Quantity, lat: float, lon: float
) -> Forecast | MissingReason:
    try:
        return reader.look_up(quantity, lat, lon)
    except Exception:
        logger.exception("The %s lookup failed", quantity)
        reader.db_session.rollback()  # A failed query would abort the other sources' queries.
        return "source_error"
