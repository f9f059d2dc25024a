from datetime import datetime

from sqlalchemy import BigInteger, UniqueConstraint
from sqlmodel import Field, SQLModel

from glassoff.conditions.forecasts.grid import Grid

STEP_KEY_COLUMNS = (
    "valid_at",
    "quantity",
    "first_lat",
    "first_lon",
    "lat_step",
    "lon_step",
    "row_count",
    "column_count",
)


class ForecastStep(SQLModel, table=True):
    """The best imported forecast of one quantity, on one grid, for one valid time."""

    __tablename__ = "forecast_step"
    __table_args__ = (UniqueConstraint(*STEP_KEY_COLUMNS, name="uq_forecast_step_key"),)

    id: int | None = Field(default=None, primary_key=True, sa_type=BigInteger)
    valid_at: datetime
    quantity: str
    first_lat: float
    first_lon: float
    lat_step: float
    lon_step: float
    row_count: int
    column_count: int
    run_at: datetime
    message_count: int
    is_sample: bool
    imported_at: datetime

    @property
    def grid(self) -> Grid:
        return Grid(
            self.first_lat,
            self.first_lon,
            self.lat_step,
            self.lon_step,
            self.row_count,
            self.column_count,
        )


class ForecastTile(SQLModel, table=True):
    """A square of a step's cells, in the format of tiles.py."""

    __tablename__ = "forecast_tile"

    step_id: int = Field(
        primary_key=True, foreign_key="forecast_step.id", ondelete="CASCADE", sa_type=BigInteger
    )
    tile_index: int = Field(primary_key=True)
    content: bytes
