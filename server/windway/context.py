"""The settings, services and connections of one process."""

from dataclasses import dataclass
from typing import Annotated

from arq import ArqRedis
from fastapi import Depends
from fastapi.requests import HTTPConnection
from redis import Redis
from redis.asyncio import ConnectionPool
from sqlalchemy import Engine

from windway.catalogue.cache import CatalogueCache
from windway.database import Database, create_database_engine, create_session_factory
from windway.rate_limits import RateLimiter
from windway.services import Services
from windway.settings import Settings

REDIS_TIMEOUT_SEC = 2
REDIS_OPTIONS = {"socket_connect_timeout": REDIS_TIMEOUT_SEC, "socket_timeout": REDIS_TIMEOUT_SEC}


@dataclass(frozen=True, kw_only=True)
class Context:
    settings: Settings
    services: Services
    engine: Engine
    database: Database
    redis: Redis
    async_redis: ArqRedis
    rate_limiter: RateLimiter
    catalogue_cache: CatalogueCache

    def close(self) -> None:
        self.engine.dispose()
        self.redis.close()


def create_context(settings: Settings, services: Services) -> Context:
    """Connections open on first use, so a process can start while MySQL or Redis is down."""
    engine = create_database_engine(settings.database_url, settings.database_pool_size)
    redis = create_redis(settings)
    database = create_session_factory(engine)
    return Context(
        settings=settings,
        services=services,
        engine=engine,
        database=database,
        redis=redis,
        async_redis=create_async_redis(settings),
        rate_limiter=RateLimiter(redis, settings.redis_prefix),
        catalogue_cache=CatalogueCache(database, services.clock),
    )


def create_redis(settings: Settings) -> Redis:
    return Redis.from_url(settings.redis_url, **REDIS_OPTIONS)


def create_async_redis(settings: Settings) -> ArqRedis:
    pool = ConnectionPool.from_url(settings.redis_url, **REDIS_OPTIONS)
    return ArqRedis(pool, default_queue_name=f"{settings.redis_prefix}:jobs")


# Asynchronous, because FastAPI would run a synchronous dependency in the thread pool.
async def get_context(connection: HTTPConnection) -> Context:
    context: Context = connection.app.state.context
    return context


ContextDep = Annotated[Context, Depends(get_context)]
