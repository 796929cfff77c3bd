"""The MySQL engine and the column conventions that every table shares."""

from datetime import datetime
from typing import Any, TypeAlias

from sqlalchemy import URL, Dialect, Engine, create_engine, make_url
from sqlalchemy.dialects.mysql import DATETIME
from sqlalchemy.orm import sessionmaker
from sqlalchemy.types import TypeEngine
from sqlmodel import Session
from sqlmodel.sql.sqltypes import UTCDateTime

CONNECT_TIMEOUT_SEC = 3
QUERY_TIMEOUT_SEC = 10
POOL_TIMEOUT_SEC = 10

# The server defaults either reject emoji or treat "jose" and "josé" as equal.
TABLE_OPTIONS: dict[str, Any] = {"mysql_charset": "utf8mb4", "mysql_collate": "utf8mb4_bin"}

# `with database.begin() as session:` commits before the response is sent, and returns the
# connection to the pool on the thread that took it.
Database: TypeAlias = sessionmaker[Session]


class UtcTimestamp(UTCDateTime):
    """DATETIME(6) holding UTC. MySQL's plain DATETIME rounds to whole seconds."""

    cache_ok = True

    def load_dialect_impl(self, dialect: Dialect) -> TypeEngine[datetime]:
        return DATETIME(fsp=6)


def create_database_engine(
    database_url: str | URL, pool_size: int = 1, query_timeout_sec: int | None = QUERY_TIMEOUT_SEC
) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="mysql+pymysql"),
        isolation_level="READ COMMITTED",
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SEC,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={
            "charset": "utf8mb4",
            "connect_timeout": CONNECT_TIMEOUT_SEC,
            "read_timeout": query_timeout_sec,
            "write_timeout": query_timeout_sec,
        },
    )


def create_session_factory(engine: Engine) -> Database:
    return sessionmaker(engine, class_=Session, expire_on_commit=False)
