from datetime import date

from sqlmodel import Field, SQLModel

from windway.accounts.models import UUID_LENGTH
from windway.sync.records import MAX_RECORD_ID_LENGTH

DIGEST_LENGTH = 64


class CoachUsage(SQLModel, table=True):
    """One message that counts against a quota. Its text is kept only as a keyed digest."""

    __tablename__ = "coach_usage"

    account_id: str = Field(
        primary_key=True, foreign_key="account.id", ondelete="CASCADE", max_length=UUID_LENGTH
    )
    message_id: str = Field(primary_key=True, max_length=MAX_RECORD_ID_LENGTH)
    utc_date: date
    text_digest: str = Field(max_length=DIGEST_LENGTH)
    context_digest: str = Field(max_length=DIGEST_LENGTH)
    context_change_count: int = 0
    # Requests for this message that are running or have succeeded. The row is deleted at zero.
    request_count: int = 1
