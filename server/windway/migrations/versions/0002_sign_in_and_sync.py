"""Create sign-in codes, provider identities and synced records."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.mysql import DATETIME

from windway.database import TABLE_OPTIONS

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "email_code",
        sa.Column("email", sa.String(254), primary_key=True),
        sa.Column("request_id", sa.String(36), nullable=False, index=True),
        sa.Column("code_hash", sa.String(64)),
        sa.Column("is_sent", sa.Boolean, nullable=False),
        sa.Column("guess_count", sa.Integer, nullable=False),
        sa.Column("expires_at", DATETIME(fsp=6), nullable=False),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "provider_identity",
        sa.Column("provider", sa.String(16), primary_key=True),
        sa.Column("subject", sa.String(255), primary_key=True),
        sa.Column("account_id", sa.String(36), nullable=False, index=True),
        sa.Column("refresh_token", sa.Text),
        sa.ForeignKeyConstraint(["account_id"], ["account.id"], ondelete="CASCADE"),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "apple_revocation",
        sa.Column("id", sa.String(36), primary_key=True),
        sa.Column("refresh_token", sa.Text, nullable=False),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "sync_record",
        sa.Column("account_id", sa.String(36), primary_key=True),
        sa.Column("collection", sa.String(16), primary_key=True),
        sa.Column("id", sa.String(128), primary_key=True),
        sa.Column("revision", sa.BigInteger, nullable=False),
        sa.Column("payload", sa.Text, nullable=False),
        sa.Column("capped_edits", sa.String(600), nullable=False),
        sa.Index("ix_sync_record_revision", "account_id", "revision"),
        sa.ForeignKeyConstraint(["account_id"], ["account.id"], ondelete="CASCADE"),
        **TABLE_OPTIONS,
    )


def downgrade() -> None:
    for table_name in ("sync_record", "apple_revocation", "provider_identity", "email_code"):
        op.drop_table(table_name)
