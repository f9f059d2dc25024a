from collections.abc import AsyncIterator
from pathlib import Path
from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Depends, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import FileResponse
from pydantic import ValidationError
from starlette.requests import ClientDisconnect

from glassoff.accounts.dependencies import OwnerId
from glassoff.database import DbSession
from glassoff.errors import ApiError, NotFoundError
from glassoff.media import service
from glassoff.media.models import Media
from glassoff.media.schemas import MediaRecord, MediaUpdate, MediaUpload
from glassoff.media.storage import get_stored_files
from glassoff.media.uploads import store_upload
from glassoff.media.videos import MAX_VIDEO_BYTES
from glassoff.ownership import get_owned, select_owned
from glassoff.pagination import PageQuery, get_page
from glassoff.schemas import Page

MAX_FIELD_BYTES = 128 * 1024
MAX_FIELD_COUNT = 8
MAX_UPLOAD_BODY_BYTES = MAX_VIDEO_BYTES + MAX_FIELD_COUNT * MAX_FIELD_BYTES

UPLOAD_REQUEST_BODY = {
    "required": True,
    "content": {"multipart/form-data": {"schema": MediaUpload.model_json_schema()}},
}
FILE_RESPONSES: dict[int | str, dict[str, Any]] = {
    status_code: {"description": description, "content": {"image/jpeg": {}, "video/*": {}}}
    for status_code, description in {200: "The file", 206: "The requested range"}.items()
}
FILE_HEADERS = {"X-Content-Type-Options": "nosniff"}

router = APIRouter(prefix="/media", tags=["media"])


async def parse_upload(owner_id: OwnerId, request: Request) -> AsyncIterator[MediaUpload]:
    """Parse after the token check. FastAPI would read `Form` parameters before it."""
    try:
        form = await request.form(
            max_files=1, max_fields=MAX_FIELD_COUNT, max_part_size=MAX_FIELD_BYTES
        )
    except ClientDisconnect as error:
        raise ApiError(400, "bad_request", "the request body is incomplete") from error
    try:
        yield validate_upload(dict(form))
    finally:
        await form.close()


def validate_upload(fields: dict[str, Any]) -> MediaUpload:
    try:
        return MediaUpload.model_validate(fields)
    except ValidationError as error:
        issues = [{**issue, "loc": ("body", *issue["loc"])} for issue in error.errors()]
        raise RequestValidationError(issues) from error


def create_file_response(media: Media, path: Path, content_type: str) -> FileResponse:
    if not path.is_file():
        raise NotFoundError("file of media", media.id)
    return FileResponse(path, media_type=content_type, headers=FILE_HEADERS)


@router.post(
    "",
    response_model=MediaRecord,
    responses={204: {"description": "The item or its session is deleted; nothing was stored"}},
    openapi_extra={"requestBody": UPLOAD_REQUEST_BODY},
    max_body_size=MAX_UPLOAD_BODY_BYTES,
)
async def upload_media(
    owner_id: OwnerId, upload: Annotated[MediaUpload, Depends(parse_upload)]
) -> Media | Response:
    """Store a photo or a video. Repeating the request returns the first one's record."""
    return await store_upload(owner_id, upload) or Response(status_code=204)


@router.get("")
def list_media(owner_id: OwnerId, db_session: DbSession, page: PageQuery) -> Page[MediaRecord]:
    statement = select_owned(Media, owner_id)
    return get_page(db_session, Media, statement, page, MediaRecord.model_validate)


@router.get("/{media_id}")
def get_media(owner_id: OwnerId, db_session: DbSession, media_id: UUID) -> MediaRecord:
    return MediaRecord.model_validate(get_owned(db_session, Media, owner_id, media_id))


@router.patch(
    "/{media_id}",
    response_model=MediaRecord,
    responses={204: {"description": "The item is deleted, so nothing changed"}},
)
def update_media(
    owner_id: OwnerId, db_session: DbSession, media_id: UUID, request: MediaUpdate
) -> Media | Response:
    """Change `createdAt`, which orders the items of a session."""
    media = service.update_media(db_session, owner_id, media_id, request)
    return media or Response(status_code=204)


@router.delete("/{media_id}", status_code=204)
def delete_media(owner_id: OwnerId, db_session: DbSession, media_id: UUID) -> None:
    service.delete_media(db_session, owner_id, media_id)


@router.get("/{media_id}/file", response_class=FileResponse, responses=FILE_RESPONSES)
def get_media_file(owner_id: OwnerId, media_id: UUID) -> FileResponse:
    media = service.load_media(owner_id, media_id)
    return create_file_response(media, get_stored_files(media).file, media.content_type)


@router.get("/{media_id}/thumbnail", response_class=FileResponse, responses=FILE_RESPONSES)
def get_media_thumbnail(owner_id: OwnerId, media_id: UUID) -> FileResponse:
    """A JPEG of the photo, or of the video's first frame."""
    media = service.load_media(owner_id, media_id)
    return create_file_response(media, get_stored_files(media).thumbnail, "image/jpeg")
