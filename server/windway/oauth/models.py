from sqlalchemy import Text
from sqlmodel import Field, SQLModel

from windway.accounts.models import UUID_LENGTH, generate_id

MAX_SUBJECT_LENGTH = 255


class ProviderIdentity(SQLModel, table=True):
    """Keyed on the provider's subject, because the email address behind it can change."""

    __tablename__ = "provider_identity"

    provider: str = Field(primary_key=True, max_length=16)
    subject: str = Field(primary_key=True, max_length=MAX_SUBJECT_LENGTH)
    account_id: str = Field(
        foreign_key="account.id", ondelete="CASCADE", max_length=UUID_LENGTH, index=True
    )
    # Apple only. It is kept to revoke the grant when the account is deleted.
    refresh_token: str | None = Field(default=None, sa_type=Text)


class AppleRevocation(SQLModel, table=True):
    """A deleted account's grant, until Apple confirms that it is revoked."""

    __tablename__ = "apple_revocation"

    id: str = Field(default_factory=generate_id, primary_key=True, max_length=UUID_LENGTH)
    refresh_token: str = Field(sa_type=Text)
