from sqlalchemy import Index

from glassoff.sync.store import SyncedRow


class Spot(SyncedRow, table=True):
    """A custom spot. The built-in ones are bundled data."""

    __tablename__ = "spot"
    __table_args__ = (Index("ix_spot_owner", "owner_id", "created_at", "id"),)
    entity = "spot"

    name: str
    lat: float
    lon: float
    time_zone: str
    tide_station_id: str | None
    deleted: bool
