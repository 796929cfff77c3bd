"""Creation and clearing of a development or test database and its Redis keys."""

from contextlib import closing

from sqlalchemy import make_url

from windway.context import create_redis
from windway.database import create_database_engine
from windway.migrations import upgrade_database
from windway.settings import Settings


def prepare_database(database_url: str, *, should_reset: bool) -> None:
    create_database(database_url, should_reset=should_reset)
    upgrade_database(database_url)


def create_database(database_url: str, *, should_reset: bool) -> None:
    """Create the database if it is missing, after dropping it if `should_reset`."""
    url = make_url(database_url)
    engine = create_database_engine(url.set(database=""), query_timeout_sec=None)
    quoted_name = engine.dialect.identifier_preparer.quote_identifier(url.database or "")
    with engine.begin() as connection:
        if should_reset:
            connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {quoted_name}")
        connection.exec_driver_sql(f"CREATE DATABASE IF NOT EXISTS {quoted_name}")
    engine.dispose()


def prepare_redis(settings: Settings, *, should_reset: bool) -> None:
    """Check the connection and, if `should_reset`, delete the keys under REDIS_PREFIX."""
    with closing(create_redis(settings)) as client:
        client.ping()
        if should_reset:
            for key in client.scan_iter(f"{settings.redis_prefix}:*", count=1000):
                client.delete(key)
