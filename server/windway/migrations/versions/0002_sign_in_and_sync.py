"""Create sign-in codes, provider identities and synced records."""

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    pass
