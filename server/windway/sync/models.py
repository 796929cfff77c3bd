from sqlalchemy import BigInteger, Index, Text
from sqlmodel import Field, SQLModel

from windway.accounts.models import UUID_LENGTH
from windway.sync.records import MAX_RECORD_ID_LENGTH


class SyncRecord(SQLModel, table=True):
    """The current version of one record.

    The server never searches inside records, so all collections share this table and one index
    gives a pull its page in revision order.
    """

    __tablename__ = "sync_record"
    __table_args__ = (Index("ix_sync_record_revision", "account_id", "revision"),)

    account_id: str = Field(
        primary_key=True, foreign_key="account.id", ondelete="CASCADE", max_length=UUID_LENGTH
    )
    collection: str = Field(primary_key=True, max_length=16)
    id: str = Field(primary_key=True, max_length=MAX_RECORD_ID_LENGTH)
    revision: int = Field(sa_type=BigInteger)
    # The validated record as the JSON that a pull sends.
    payload: str = Field(sa_type=Text)
    # EditResolver.capped_edits, separated by spaces.
    capped_edits: str = Field(max_length=600)
