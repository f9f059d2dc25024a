"""The production application: `uvicorn glassoff.main:app`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.routing import APIRoute
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from glassoff.config import get_settings
from glassoff.error_handlers import PayloadTooLargeMiddleware, add_error_handlers
from glassoff.errors import ERROR_RESPONSES
from glassoff.logs import configure_logging

# A route that takes more, such as an upload, sets its own max_body_size.
MAX_BODY_SIZE_BYTES = 1024 * 1024


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    configure_logging()
    get_settings()  # An invalid setting stops startup.
    yield


def get_operation_id(route: APIRoute) -> str:
    return route.name


app = FastAPI(
    title="Glassoff",
    version="1.0.0",
    lifespan=run_lifespan,
    responses=ERROR_RESPONSES,
    generate_unique_id_function=get_operation_id,
    # The documentation pages would load scripts from a third party.
    docs_url=None,
    redoc_url=None,
)
app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_SIZE_BYTES)
app.add_middleware(PayloadTooLargeMiddleware)
add_error_handlers(app)

