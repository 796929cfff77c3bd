from datetime import datetime

from sqlmodel import Field, SQLModel

from windway.accounts.models import UUID_LENGTH
from windway.database import UtcTimestamp

MAX_PRODUCT_ID_LENGTH = 64


class Entitlement(SQLModel, table=True):
    __tablename__ = "entitlement"

    account_id: str = Field(
        primary_key=True, foreign_key="account.id", ondelete="CASCADE", max_length=UUID_LENGTH
    )
    product_id: str = Field(max_length=MAX_PRODUCT_ID_LENGTH)
    # None means that the entitlement lasts until it is revoked.
    expires_at: datetime | None = Field(sa_type=UtcTimestamp)

    def is_active_at(self, time: datetime) -> bool:
        return self.expires_at is None or time < self.expires_at

    def outlasts(self, other: "Entitlement") -> bool:
        return other.expires_at is not None and self.is_active_at(other.expires_at)
