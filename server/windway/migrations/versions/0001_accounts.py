"""Create accounts, device sessions and entitlements."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.mysql import DATETIME

from windway.database import TABLE_OPTIONS

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "account",
        sa.Column("id", sa.String(36), primary_key=True),
        sa.Column("email", sa.String(254), unique=True),
        sa.Column("is_guest", sa.Boolean, nullable=False, index=True),
        sa.Column("revision", sa.BigInteger, nullable=False),
        sa.Column("created_at", DATETIME(fsp=6), nullable=False),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "device_session",
        sa.Column("id", sa.String(36), primary_key=True),
        sa.Column("account_id", sa.String(36), nullable=False, index=True),
        sa.Column("expires_at", DATETIME(fsp=6), nullable=False, index=True),
        sa.ForeignKeyConstraint(["account_id"], ["account.id"], ondelete="CASCADE"),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "deleted_account",
        sa.Column("id", sa.String(36), primary_key=True),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "entitlement",
        sa.Column("account_id", sa.String(36), primary_key=True),
        sa.Column("product_id", sa.String(64), nullable=False),
        sa.Column("expires_at", DATETIME(fsp=6)),
        sa.ForeignKeyConstraint(["account_id"], ["account.id"], ondelete="CASCADE"),
        **TABLE_OPTIONS,
    )


def downgrade() -> None:
    for table_name in ("entitlement", "deleted_account", "device_session", "account"):
        op.drop_table(table_name)
