"""The errors that the API reports. Each has a stable code that the app translates."""

from typing import Any

from glassoff.schemas import ApiModel


class FieldError(ApiModel):
    field: str
    message: str


class ErrorResponse(ApiModel):
    code: str
    message: str
    fields: list[FieldError]


class ApiError(Exception):
    def __init__(
        self,
        status_code: int,
        code: str,
        message: str,
        *,
        fields: list[FieldError] | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.body = ErrorResponse(code=code, message=message, fields=fields or [])
        self.headers = headers


class NotFoundError(ApiError):
    """Also raised for another owner's record."""

    def __init__(self, entity: str, record_id: object) -> None:
        super().__init__(404, "not_found", f"{entity} {record_id} was not found")


class InvalidFieldError(ApiError):
    def __init__(self, field: str, message: str) -> None:
        fields = [FieldError(field=field, message=message)]
        super().__init__(422, "validation_error", f"{field}: {message}", fields=fields)


class InUseError(ApiError):
    def __init__(self, entity: str, record_id: object) -> None:
        super().__init__(409, "in_use", f"{entity} {record_id} is used by a session")


class UnauthorizedError(ApiError):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(401, code, message, headers={"WWW-Authenticate": "Bearer"})


class AccountDeletedError(ApiError):
    def __init__(self) -> None:
        super().__init__(410, "account_deleted", "the account was deleted")


ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorResponse, "description": "The request was refused"},
    "5XX": {"model": ErrorResponse, "description": "The request failed and can be retried"},
}
