from typing import Annotated, Literal
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field, Json, WithJsonSchema

from glassoff.schemas import STORABLE_TEXT, ApiModel, Instant, create_optional_field

MediaKind = Literal["photo", "video"]
Fraction = Annotated[float, Field(ge=0, le=1)]


class Crop(ApiModel):
    """In fractions of the upright original's width and height."""

    x: Fraction
    y: Fraction
    w: Fraction
    h: Fraction


class Overlay(ApiModel):
    type: Literal["sticker", "text"]
    value: Annotated[str, Field(max_length=200), STORABLE_TEXT]
    x: float
    y: float
    scale: float
    rotation: float
    color: Annotated[str, Field(max_length=32), STORABLE_TEXT]


class PhotoEdit(ApiModel):
    crop: Crop
    rotation: Literal[0, 90, 180, 270]
    overlays: Annotated[list[Overlay], Field(max_length=100)]


class MediaRecord(ApiModel):
    id: UUID
    session_id: UUID
    kind: MediaKind
    width: int
    height: int
    duration_s: float | None
    edited_from_id: UUID | None
    photo_edit: PhotoEdit | None
    created_at: Instant


class MediaUpload(ApiModel):
    """The multipart fields of POST /media."""

    id: UUID
    session_id: UUID
    file: UploadFile
    edited_from_id: UUID | None = None
    photo_edit: Annotated[
        Json[PhotoEdit] | None,
        WithJsonSchema({"type": "string", "description": "A PhotoEdit as JSON text"}),
    ] = None
    created_at: Instant | None = None


class MediaUpdate(ApiModel):
    """The other fields describe the file, which never changes."""

    created_at: Instant = create_optional_field()
