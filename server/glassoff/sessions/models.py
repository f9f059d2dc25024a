from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Column, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from glassoff.sync.store import SyncedRow


class SurfSession(SyncedRow, table=True):
    """A live session. The JSON columns hold the API's camelCase shapes."""

    __tablename__ = "surf_session"
    __table_args__ = (Index("ix_surf_session_owner", "owner_id", "start_at", "id"),)
    entity = "session"

    spot_id: str
    start_at: datetime = Field(index=True)
    utc_offset_min: int
    duration_min: int | None
    stars: int
    wave_height_ft: float | None
    board_id: UUID | None = Field(foreign_key="board.id", ondelete="SET NULL", index=True)
    notes: str
    note_versions: list[dict[str, str]] = Field(sa_type=JSONB)
    replaced_note_timestamps: list[str] = Field(sa_type=JSONB)
    capture_requested_at: datetime | None
    captured_conditions: dict[str, Any] | None = Field(sa_column=Column(JSONB(none_as_null=True)))
    manual_tide_ft: float | None
    manual_tide_trend: str | None
    manual_next_tide_type: str | None
    manual_next_tide_at: datetime | None
    manual_wind_kn: float | None
    manual_wind_dir_deg: float | None
    manual_gust_kn: float | None
    manual_swell_ft: float | None
    manual_swell_period_s: float | None
    manual_swell_dir_deg: float | None
