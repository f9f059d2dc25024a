"""The base class and field types of every request and response."""

from datetime import UTC, datetime
from typing import Annotated, Any, Generic, TypeVar

from pydantic import AfterValidator, AwareDatetime, BaseModel, BeforeValidator, ConfigDict, Field
from pydantic.alias_generators import to_camel

EARLIEST_INSTANT = datetime(1900, 1, 1, tzinfo=UTC)
LATEST_INSTANT = datetime(2200, 1, 1, tzinfo=UTC)

ItemT = TypeVar("ItemT")


class ApiModel(BaseModel):
    """snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        hide_input_in_errors=True,
        json_schema_serialization_defaults_required=True,
    )


def validate_text(text: str) -> str:
    """Refuse what PostgreSQL cannot store."""
    if "\x00" in text:
        raise ValueError("text must not contain a NUL character")
    try:
        text.encode()
    except UnicodeEncodeError:
        raise ValueError("text must not contain an unpaired surrogate") from None
    return text


def refuse_epoch_number(value: object) -> object:
    if isinstance(value, int | float):
        raise ValueError("time must be an ISO 8601 string with an offset")
    return value


def normalize_instant(instant: datetime) -> datetime:
    if not EARLIEST_INSTANT <= instant < LATEST_INSTANT:
        raise ValueError(f"year must be from {EARLIEST_INSTANT.year} to {LATEST_INSTANT.year - 1}")
    return instant.astimezone(UTC)


STORABLE_TEXT = AfterValidator(validate_text)
Text = Annotated[str, STORABLE_TEXT]
Instant = Annotated[
    AwareDatetime, BeforeValidator(refuse_epoch_number), AfterValidator(normalize_instant)
]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def get_sent_values(request: BaseModel) -> dict[str, Any]:
    """Return the fields that the body names, those set to null included."""
    return {field: getattr(request, field) for field in request.model_fields_set}


def create_optional_field() -> Any:
    """Declare a PATCH field that may be left out, but is null only if its type allows that."""
    return Field(default_factory=lambda: None)
