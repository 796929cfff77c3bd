"""Create the coach's quota table."""

import sqlalchemy as sa
from alembic import op

from windway.database import TABLE_OPTIONS

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "coach_usage",
        sa.Column("account_id", sa.String(36), primary_key=True),
        sa.Column("message_id", sa.String(128), primary_key=True),
        sa.Column("utc_date", sa.Date, nullable=False),
        sa.Column("text_digest", sa.String(64), nullable=False),
        sa.Column("context_digest", sa.String(64), nullable=False),
        sa.Column("context_change_count", sa.Integer, nullable=False),
        sa.Column("request_count", sa.Integer, nullable=False),
        sa.ForeignKeyConstraint(["account_id"], ["account.id"], ondelete="CASCADE"),
        **TABLE_OPTIONS,
    )


def downgrade() -> None:
    op.drop_table("coach_usage")
