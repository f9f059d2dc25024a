from typing import Annotated, Literal

from pydantic import Field, StrictBool, StringConstraints

from glassoff.schemas import STORABLE_TEXT, create_optional_field
from glassoff.sync.merge import CreateRequest, SyncedRecord, WriteRequest, create_field_registers

BoardName = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=40), STORABLE_TEXT
]
BoardType = Literal["shortboard", "longboard", "fish", "midlength", "gun", "foamie", "other"]
LengthIn = Annotated[float, Field(strict=True, ge=48, le=144)]


class BoardCreate(CreateRequest):
    name: BoardName
    type: BoardType
    length_in: LengthIn | None = None
    retired: StrictBool = False
    deleted: StrictBool = False


class BoardUpdate(WriteRequest):
    name: BoardName = create_optional_field()
    type: BoardType = create_optional_field()
    length_in: LengthIn | None = None
    retired: StrictBool = create_optional_field()
    deleted: StrictBool = create_optional_field()


class BoardRecord(SyncedRecord):
    registers = create_field_registers("name", "type", "length_in", "retired", "deleted")

    name: str
    type: BoardType
    length_in: float | None
    retired: bool
    deleted: bool
