"""Alembic's entry point. The `alembic` command takes the address from DATABASE_URL."""

import os

from alembic import context
from sqlmodel import SQLModel

import windway.app  # noqa: F401  (registers every table in SQLModel.metadata)
from windway.database import create_database_engine

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
engine = create_database_engine(database_url, query_timeout_sec=None)
with engine.begin() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    context.run_migrations()
engine.dispose()
