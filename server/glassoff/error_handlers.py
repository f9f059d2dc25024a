"""Turns every failure into an ErrorResponse that repeats nothing from the request."""

import logging
from http import HTTPStatus

import psycopg
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from glassoff.errors import ApiError, FieldError

logger = logging.getLogger(__name__)

MAX_REPORTED_FIELDS = 20
CODE_BY_STATUS = {401: "invalid_token", 404: "not_found", 405: "method_not_allowed"}
PAYLOAD_TOO_LARGE = ApiError(413, "payload_too_large", "the request body exceeds the route's limit")
INTERNAL_ERROR = ApiError(500, "internal_error", "the request failed")
DATABASE_UNAVAILABLE = ApiError(
    503, "service_unavailable", "the database is unavailable", headers={"Retry-After": "5"}
)


def create_error_response(error: ApiError) -> JSONResponse:
    return JSONResponse(error.body.model_dump(), error.status_code, error.headers)


def get_field_name(location: tuple[int | str, ...]) -> str:
    """("body", "noteVersions", 0) is "noteVersions.0"; a malformed body is "body"."""
    source, *path = location
    return ".".join(map(str, path)) if path and isinstance(path[0], str) else str(source)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        fields = [
            FieldError(
                field=get_field_name(issue["loc"]),
                message=issue["msg"].removeprefix("Value error, "),
            )
            for issue in error.errors()[:MAX_REPORTED_FIELDS]
        ]
        message = "; ".join(f"{field.field}: {field.message}" for field in fields)
        return create_error_response(ApiError(422, "validation_error", message, fields=fields))

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        code = CODE_BY_STATUS.get(error.status_code, "bad_request")
        headers = dict(error.headers or {})
        return create_error_response(
            ApiError(error.status_code, code, error.detail, headers=headers)
        )

    @app.exception_handler(exc.OperationalError)
    @app.exception_handler(exc.TimeoutError)
    async def handle_database_outage(request: Request, error: Exception) -> JSONResponse:
        logger.error("PostgreSQL is unavailable: %s", error)
        return create_error_response(DATABASE_UNAVAILABLE)

    @app.exception_handler(exc.DBAPIError)
    async def handle_database_error(request: Request, error: exc.DBAPIError) -> JSONResponse:
        # PostgreSQL's full message quotes the failing row, which can hold notes or coordinates.
        cause = error.orig
        sqlstate = cause.sqlstate if isinstance(cause, psycopg.Error) else None
        logger.error(
            "%s (SQLSTATE %s) in %s %s: %s",
            type(cause).__name__,
            sqlstate,
            request.method,
            request.url.path,
            error.statement or "COMMIT",
        )
        return create_error_response(INTERNAL_ERROR)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
        # Starlette raises the error again after this response, and uvicorn logs it.
        return create_error_response(INTERNAL_ERROR)


class PayloadTooLargeMiddleware:
    """Replaces the plain-text 413 of Starlette's body limit, which no handler sees."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if message.get("status") == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
                is_replaced = True
                await create_error_response(PAYLOAD_TOO_LARGE)(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)
