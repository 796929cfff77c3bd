"""Alembic's entry point. The `alembic` command takes the address from DATABASE_URL."""

import os
from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlmodel import AutoString, SQLModel

import windway.app  # noqa: F401  (registers every table in SQLModel.metadata)
from windway.database import UtcTimestamp, create_database_engine


def render_column_type(
    item_kind: str, item: object, autogen_context: AutogenContext
) -> str | Literal[False]:
    """Write plain SQLAlchemy types into generated migrations. False keeps Alembic's rendering."""
    if isinstance(item, UtcTimestamp):
        autogen_context.imports.add("from sqlalchemy.dialects.mysql import DATETIME")
        return "DATETIME(fsp=6)"
    if isinstance(item, AutoString):
        return f"sa.String({item.length or item.mysql_default_length})"
    return False


database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
engine = create_database_engine(database_url, query_timeout_sec=None)
with engine.begin() as connection:
    context.configure(
        connection=connection, target_metadata=SQLModel.metadata, render_item=render_column_type
    )
    context.run_migrations()
engine.dispose()
