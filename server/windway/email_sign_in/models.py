from datetime import datetime

from sqlmodel import Field, SQLModel

from windway.accounts.models import MAX_EMAIL_LENGTH, UUID_LENGTH
from windway.database import UtcTimestamp


class EmailCode(SQLModel, table=True):
    """The latest sign-in request of one address."""

    __tablename__ = "email_code"

    email: str = Field(primary_key=True, max_length=MAX_EMAIL_LENGTH)
    request_id: str = Field(max_length=UUID_LENGTH, index=True)
    # None until the worker generates the code, which therefore never passes through Redis.
    code_hash: str | None = Field(max_length=64)
    is_sent: bool
    guess_count: int
    expires_at: datetime = Field(sa_type=UtcTimestamp)
