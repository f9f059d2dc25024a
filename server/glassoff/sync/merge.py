"""Last-writer-wins registers. models/merge.ts is the app's twin; both run test/vectors."""

from collections.abc import Mapping
from datetime import UTC, datetime
from typing import Annotated, Any, ClassVar, Self
from uuid import UUID

from pydantic import Field
from pydantic.alias_generators import to_camel

from glassoff.schemas import ApiModel, Instant, Text
from glassoff.sync.timestamps import (
    OLDEST_TIMESTAMP,
    Timestamp,
    create_correction_timestamp,
    create_current_timestamp,
)

# Maps a register name to the fields that share its timestamp.
Registers = dict[str, tuple[str, ...]]


def create_field_registers(*fields: str) -> Registers:
    return {to_camel(field): (field,) for field in fields}


class WriteRequest(ApiModel):
    field_timestamps: Annotated[dict[Text, Timestamp], Field(max_length=100, default_factory=dict)]


class CreateRequest(WriteRequest):
    id: UUID
    created_at: Instant | None = None


class SyncedRecord(ApiModel):
    registers: ClassVar[Registers]

    id: UUID
    created_at: datetime
    updated_at: datetime
    field_timestamps: dict[str, str]

    @classmethod
    def from_request(cls, request: CreateRequest, **derived_values: object) -> Self:
        """Build the record of a POST. A register without a timestamp gets the oldest."""
        now = datetime.now(UTC)
        timestamps = {
            name: request.field_timestamps.get(name, OLDEST_TIMESTAMP) for name in cls.registers
        }
        bookkeeping = {
            "created_at": request.created_at or now,
            "updated_at": now,
            "field_timestamps": timestamps,
        }
        return cls.model_validate(vars(request) | bookkeeping | derived_values)

    def get_timestamp(self, register_name: str) -> str:
        return self.field_timestamps.get(register_name, OLDEST_TIMESTAMP)

    def merge_record(self, incoming: Self) -> Self:
        """For each register, the higher timestamp wins; on a tie the stored value stays."""
        values: dict[str, Any] = {}
        timestamps = dict(self.field_timestamps)
        for name, fields in self.registers.items():
            if incoming.get_timestamp(name) > self.get_timestamp(name):
                timestamps[name] = incoming.get_timestamp(name)
                values |= {field: getattr(incoming, field) for field in fields}
        return self.model_copy(update=values | {"field_timestamps": timestamps})

    def edit_fields(self, values: Mapping[str, object], timestamps: Mapping[str, str]) -> Self:
        """Build the record of a PATCH. A register without a timestamp gets the current time."""
        new_timestamps = {
            name: timestamps.get(name) or create_current_timestamp(self.get_timestamp(name))
            for name in self._get_register_names(values)
        }
        return self._replace_values(values, new_timestamps)

    def correct_fields(self, **values: object) -> Self:
        """Apply a server correction, timestamped just above the values that it replaces."""
        new_timestamps = {
            name: create_correction_timestamp(self.get_timestamp(name))
            for name in self._get_register_names(values)
        }
        return self._replace_values(values, new_timestamps)

    def get_column_values(self) -> dict[str, Any]:
        return self.model_dump(by_alias=False)

    def _get_register_names(self, values: Mapping[str, object]) -> list[str]:
        return [name for name, fields in self.registers.items() if values.keys() & set(fields)]

    def _replace_values(self, values: Mapping[str, object], timestamps: dict[str, str]) -> Self:
        field_timestamps = self.field_timestamps | timestamps
        return self.model_copy(update={**values, "field_timestamps": field_timestamps})
