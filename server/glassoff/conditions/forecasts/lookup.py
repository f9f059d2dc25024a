"""Reads one quantity at a location and time from the forecast store."""

from collections.abc import Sequence
from datetime import datetime
from typing import Literal, NamedTuple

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


class Forecast(NamedTuple):
    """The values are in the order of COMPONENT_SCALES, and the first is never None."""

    values: tuple[float | None, ...]
    cell: Cell
    is_sample: bool


class _Reading(NamedTuple):
    step: ForecastStep
    cell: Cell
    components: list[int | None]


def look_up_forecast(
    db_session: Session, quantity: Quantity, lat: float, lon: float, at: datetime
) -> Forecast | Literal["no_forecast", "no_sea_cell"]:
    steps = db_session.exec(
        select(ForecastStep).where(
            col(ForecastStep.valid_at).between(at - MAX_STEP_INTERVAL, at + MAX_STEP_INTERVAL),
            ForecastStep.quantity == quantity,
        )
    ).all()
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
    rows = db_session.exec(
        select(ForecastTile.step_id, ForecastTile.tile_index, ForecastTile.content).where(
            col(ForecastTile.step_id).in_([step.id for step in steps]),
            col(ForecastTile.tile_index).in_(tile_indexes),
        )
    )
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
