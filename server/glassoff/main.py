"""The production application: `uvicorn glassoff.main:app`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.routing import APIRoute
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from glassoff.accounts.auth_routes import router as auth_router
from glassoff.accounts.routes import router as account_router
from glassoff.boards.routes import router as boards_router
from glassoff.caching import NoStoreMiddleware
from glassoff.conditions.routes import router as conditions_router
from glassoff.config import get_settings
from glassoff.error_handlers import PayloadTooLargeMiddleware, add_error_handlers
from glassoff.errors import ERROR_RESPONSES
from glassoff.export.routes import router as export_router
from glassoff.health.routes import router as health_router
from glassoff.logs import configure_logging
from glassoff.media.routes import router as media_router
from glassoff.sessions.routes import router as sessions_router
from glassoff.spots.routes import router as spots_router
from glassoff.sync.hub import run_event_hub
from glassoff.sync.routes import router as sync_router

# A route that takes more, such as an upload, sets its own max_body_size.
MAX_BODY_SIZE_BYTES = 1024 * 1024


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    configure_logging()
    get_settings()  # An invalid setting stops startup.
    async with run_event_hub():
        yield


def get_operation_id(route: APIRoute) -> str:
    return route.name


app = FastAPI(
    title="Glassoff",
    version="0.1.0",
    lifespan=run_lifespan,
    responses=ERROR_RESPONSES,
    generate_unique_id_function=get_operation_id,
    # The documentation page would load scripts from a third party.
    docs=None,
)
app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_SIZE_BYTES)
app.add_middleware(PayloadTooLargeMiddleware)
app.add_middleware(NoStoreMiddleware)
add_error_handlers(app)

app.include_router(health_router)
app.include_router(auth_router)
app.include_router(account_router)
app.include_router(sessions_router)
app.include_router(boards_router)
app.include_router(spots_router)
app.include_router(media_router)
app.include_router(export_router)
app.include_router(sync_router)
app.include_router(conditions_router)
