"""Reads one quantity at a location and time from the forecast store."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import cached_property
from typing import Literal, NamedTuple

from sqlalchemy import bindparam
from sqlmodel import Session, col, select

from glassoff.conditions.forecasts.grid import Cell, Grid
from glassoff.conditions.forecasts.interpolation import (
    MAX_STEP_INTERVAL,
    compute_weights,
    interpolate_series,
)
from glassoff.conditions.forecasts.models import ForecastStep, ForecastTile
from glassoff.conditions.forecasts.quantities import COMPONENT_SCALES, Quantity
from glassoff.conditions.forecasts.tiles import get_tile_index, unpack_cell

MAX_CELL_DISTANCE_KM = 50.0

# Built once, because building a statement costs about as much as running it.
SELECT_STEPS = select(ForecastStep).where(
    col(ForecastStep.valid_at).between(bindparam("earliest"), bindparam("latest"))
)
SELECT_TILES = select(ForecastTile.step_id, ForecastTile.tile_index, ForecastTile.content).where(
    col(ForecastTile.step_id).in_(bindparam("step_ids")),
    col(ForecastTile.tile_index).in_(bindparam("tile_indexes")),
)


class Forecast(NamedTuple):
    """The values are in the order of COMPONENT_SCALES, and the first is never None."""

    values: tuple[float | None, ...]
    cell: Cell
    is_sample: bool


LookupResult = Forecast | Literal["no_forecast", "no_sea_cell"]


class _Reading(NamedTuple):
    step: ForecastStep
    cell: Cell
    components: list[int | None]


@dataclass
class ForecastReader:
    """Reads quantities at one time. They share one query for the steps around it."""

    db_session: Session
    at: datetime

    @cached_property
    def _steps(self) -> Sequence[ForecastStep]:
        window = {"earliest": self.at - MAX_STEP_INTERVAL, "latest": self.at + MAX_STEP_INTERVAL}
        return self.db_session.exec(SELECT_STEPS, params=window).all()

    def look_up(self, quantity: Quantity, lat: float, lon: float) -> LookupResult:
        steps = [step for step in self._steps if step.quantity == quantity]
        return _interpolate_steps(self.db_session, steps, quantity, lat, lon, self.at)


def _interpolate_steps(
    db_session: Session,
    steps: list[ForecastStep],
    quantity: Quantity,
    lat: float,
    lon: float,
    at: datetime,
) -> LookupResult:
    cells_by_grid = {
        grid: grid.find_cells(lat, lon, MAX_CELL_DISTANCE_KM)
        for grid in {step.grid for step in steps}
    }
    covering_steps = [step for step in steps if cells_by_grid[step.grid]]
    if not compute_weights([step.valid_at for step in covering_steps], at):
        return "no_forecast"

    # In ascending rank, so that each valid time keeps its best reading.
    readings = sorted(_read_sea_cells(db_session, covering_steps, cells_by_grid), key=_get_rank)
    reading_by_time = {reading.step.valid_at: reading for reading in readings}
    weights = compute_weights(list(reading_by_time), at)
    if not weights:
        return "no_forecast" if readings else "no_sea_cell"

    used = [reading_by_time[time] for time in weights]
    values = tuple(
        interpolate_series(_get_component_series(used, index), scale, at)
        for index, scale in enumerate(COMPONENT_SCALES[quantity])
    )
    return Forecast(values, used[0].cell, any(reading.step.is_sample for reading in used))


def _get_rank(reading: _Reading) -> tuple[bool, datetime, float, Grid]:
    step = reading.step
    return not step.is_sample, step.run_at, -reading.cell.distance_km, step.grid


def _get_component_series(readings: list[_Reading], index: int) -> dict[datetime, int]:
    return {
        reading.step.valid_at: value
        for reading in readings
        if (value := reading.components[index]) is not None
    }


def _read_sea_cells(
    db_session: Session, steps: Sequence[ForecastStep], cells_by_grid: dict[Grid, list[Cell]]
) -> list[_Reading]:
    """Return each step's nearest cell that has a value, where it has one."""
    tile_indexes = {
        get_tile_index(grid, cell) for grid, cells in cells_by_grid.items() for cell in cells
    }
    keys = {"step_ids": [step.id for step in steps], "tile_indexes": list(tile_indexes)}
    rows = db_session.connection().execute(SELECT_TILES, keys)
    tiles: dict[tuple[int | None, int], bytes] = {
        (step_id, index): content for step_id, index, content in rows
    }

    readings = []
    for step in steps:
        grid = step.grid
        for cell in cells_by_grid[grid]:
            tile = tiles.get((step.id, get_tile_index(grid, cell)))
            if tile and (components := unpack_cell(tile, cell))[0] is not None:
                readings.append(_Reading(step, cell, components))
                break
    return readings
