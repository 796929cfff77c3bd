"""Assembly of the HTTP API."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

import anyio
from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from pydantic.alias_generators import to_camel

from windway.accounts.router import router as accounts_router
from windway.body_limit import BodyLimitMiddleware
from windway.cache_control import NoStoreMiddleware
from windway.catalogue.media.router import router as media_router
from windway.catalogue.publishing.router import router as publishing_router
from windway.catalogue.router import router as catalogue_router
from windway.coach.router import router as coach_router
from windway.context import Context, create_context
from windway.email_sign_in.router import router as email_sign_in_router
from windway.entitlements.router import router as entitlements_router
from windway.error_handlers import add_error_handlers
from windway.errors import ErrorBody
from windway.health.router import router as health_router
from windway.live.hub import EventHub
from windway.live.router import router as live_router
from windway.oauth.router import router as oauth_router
from windway.services import Services, create_services
from windway.settings import Settings
from windway.sync.router import router as sync_router

GZIP_LEVEL = 4

ROUTERS = (
    health_router,
    catalogue_router,
    media_router,
    publishing_router,
    accounts_router,
    email_sign_in_router,
    oauth_router,
    entitlements_router,
    sync_router,
    coach_router,
    live_router,
)


def create_app(settings: Settings, services: Services) -> FastAPI:
    app = create_api()
    app.state.context = create_context(settings, services)
    return app


def create_production_app() -> FastAPI:
    """The factory that uvicorn calls in each worker process."""
    settings = Settings()
    return create_app(settings, create_services(settings))


def create_api() -> FastAPI:
    """Build the routes without a context, which is enough to generate the OpenAPI document."""
    app = FastAPI(
        title="Windway API",
        version=version("windway"),
        lifespan=manage_connections,
        generate_unique_id_function=lambda route: to_camel(route.name),
        separate_input_output_schemas=False,
        responses={
            "4XX": {"model": ErrorBody, "description": "The request is refused."},
            "5XX": {"model": ErrorBody, "description": "The server cannot answer."},
        },
        docs=None,
    )
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    # The middleware skips video and images, which leaves JSON.
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    for router in ROUTERS:
        app.include_router(router)
    return app


@asynccontextmanager
async def manage_connections(app: FastAPI) -> AsyncIterator[None]:
    context: Context = app.state.context
    # One thread per connection: requests then queue in arrival order, where further threads would
    # compete for the GIL and for the pool, which does not serve its waiters in order.
    thread_limiter = anyio.to_thread.current_default_thread_limiter()
    thread_limiter.total_tokens = context.settings.database_pool_size
    app.state.event_hub = EventHub(context)
    async with anyio.create_task_group() as task_group:
        task_group.start_soon(app.state.event_hub.run)
        yield
        task_group.cancel_scope.cancel()
    await context.async_redis.connection_pool.disconnect()
    context.close()
