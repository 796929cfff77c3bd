"""Create the lesson catalogue and its media index."""

import sqlalchemy as sa
from alembic import op

from windway.database import TABLE_OPTIONS

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "catalogue_version",
        sa.Column("id", sa.Integer, primary_key=True, autoincrement=False),
        sa.Column("version", sa.String(32), nullable=False),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "media_file",
        sa.Column("media_key", sa.String(80), primary_key=True),
        sa.Column("duration_sec", sa.Integer),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "lesson",
        sa.Column("id", sa.String(128), primary_key=True),
        sa.Column("instrument", sa.String(16), nullable=False, index=True),
        sa.Column("title", sa.String(255), nullable=False),
        sa.Column("level", sa.String(16), nullable=False),
        sa.Column("category", sa.String(16), nullable=False),
        sa.Column("order", sa.Integer, nullable=False),
        sa.Column("video_path", sa.String(255), nullable=False),
        sa.Column("description", sa.Text, nullable=False),
        sa.Column("practice_steps", sa.JSON, nullable=False),
        sa.Column("exercise", sa.JSON),
        sa.Column("video_key", sa.String(80), nullable=False),
        sa.Column("thumbnail_key", sa.String(80), nullable=False),
        sa.Column("duration_sec", sa.Integer, nullable=False),
        **TABLE_OPTIONS,
    )


def downgrade() -> None:
    for table_name in ("lesson", "media_file", "catalogue_version"):
        op.drop_table(table_name)
