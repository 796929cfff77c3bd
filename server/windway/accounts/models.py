from datetime import datetime
from uuid import uuid4

from sqlalchemy import BigInteger
from sqlmodel import Field, SQLModel

from windway.database import UtcTimestamp

UUID_LENGTH = 36
MAX_EMAIL_LENGTH = 254


def generate_id() -> str:
    return str(uuid4())


class Account(SQLModel, table=True):
    """Every row that belongs to an account references it with ON DELETE CASCADE."""

    __tablename__ = "account"

    id: str = Field(default_factory=generate_id, primary_key=True, max_length=UUID_LENGTH)
    email: str | None = Field(default=None, max_length=MAX_EMAIL_LENGTH, unique=True)
    is_guest: bool = Field(index=True)
    # The sync cursor: the revision given to the account's most recently changed record.
    revision: int = Field(default=0, sa_type=BigInteger)
    created_at: datetime = Field(sa_type=UtcTimestamp)


class DeviceSession(SQLModel, table=True):
    """One sign-in on one device. A token is valid only while its row exists."""

    __tablename__ = "device_session"

    id: str = Field(default_factory=generate_id, primary_key=True, max_length=UUID_LENGTH)
    account_id: str = Field(
        foreign_key="account.id", ondelete="CASCADE", max_length=UUID_LENGTH, index=True
    )
    expires_at: datetime = Field(sa_type=UtcTimestamp, index=True)


class DeletedAccount(SQLModel, table=True):
    """The random id of an account that its owner deleted.

    Devices erase their data on `account_deleted`, so that answer needs this record: an account
    that is merely missing, as after restoring an old backup, must not cause it.
    """

    __tablename__ = "deleted_account"

    id: str = Field(primary_key=True, max_length=UUID_LENGTH)
