from uuid import UUID

from fastapi import APIRouter

from glassoff.accounts.dependencies import OwnerId
from glassoff.database import DbSession
from glassoff.errors import NotFoundError
from glassoff.ownership import get_owned, select_owned
from glassoff.pagination import PageQuery, get_page
from glassoff.schemas import Page
from glassoff.spots import service
from glassoff.spots.models import Spot
from glassoff.spots.schemas import SpotCreate, SpotRecord, SpotUpdate

router = APIRouter(prefix="/spots", tags=["spots"])


@router.get("")
def list_spots(owner_id: OwnerId, db_session: DbSession, page: PageQuery) -> Page[SpotRecord]:
    statement = select_owned(Spot, owner_id).filter_by(deleted=False)
    return get_page(db_session, Spot, statement, page, SpotRecord.model_validate)


@router.post("")
def save_spot(owner_id: OwnerId, db_session: DbSession, request: SpotCreate) -> SpotRecord:
    """Create the spot, or merge into the one with this id."""
    return service.save_spot(db_session, owner_id, request)


@router.get("/{spot_id}")
def get_spot(owner_id: OwnerId, db_session: DbSession, spot_id: UUID) -> SpotRecord:
    spot = get_owned(db_session, Spot, owner_id, spot_id)
    if spot.deleted:
        raise NotFoundError("spot", spot_id)
    return SpotRecord.model_validate(spot)


@router.patch("/{spot_id}")
def update_spot(
    owner_id: OwnerId, db_session: DbSession, spot_id: UUID, request: SpotUpdate
) -> SpotRecord:
    return service.update_spot(db_session, owner_id, spot_id, request)


@router.delete("/{spot_id}", status_code=204)
def delete_spot(owner_id: OwnerId, db_session: DbSession, spot_id: UUID) -> None:
    """Refused with `in_use` while a session references the spot."""
    service.delete_spot(db_session, owner_id, spot_id)
