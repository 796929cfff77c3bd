from pydantic import Field, SkipValidation

from windway.errors import ErrorDetail
from windway.schemas import ApiModel
from windway.sync.records import (
    Collection,
    SyncAttempt,
    SyncLessonProgress,
    SyncProfile,
    SyncSession,
    Tombstone,
)

MAX_PUSH_LIST_LENGTH = 100


# The records are declared here for OpenAPI and validated one by one in `parsing`, so that an
# invalid record does not fail the request.
class PushRequest(ApiModel):
    profile: SkipValidation[SyncProfile | None] = None
    sessions: list[SkipValidation[SyncSession | Tombstone]] = Field(
        default_factory=list, max_length=MAX_PUSH_LIST_LENGTH
    )
    attempts: list[SkipValidation[SyncAttempt | Tombstone]] = Field(
        default_factory=list, max_length=MAX_PUSH_LIST_LENGTH
    )
    lesson_progress: list[SkipValidation[SyncLessonProgress]] = Field(
        default_factory=list, max_length=MAX_PUSH_LIST_LENGTH
    )


class SyncChanges(ApiModel):
    profile: SyncProfile | None
    sessions: list[SyncSession | Tombstone]
    attempts: list[SyncAttempt | Tombstone]
    lesson_progress: list[SyncLessonProgress]


class RejectedRecord(ApiModel):
    collection: Collection
    index: int = Field(description="Index in the pushed list; 0 for the profile.")
    details: list[ErrorDetail]


class PushResult(ApiModel):
    corrections: SyncChanges = Field(
        description="The server's version of each pushed record that differs from what was sent."
    )
    rejected: list[RejectedRecord]
    previous_revision: int = Field(
        description="A device whose cursor equals this may move it to `revision` without a pull."
    )
    revision: int


class PullResult(ApiModel):
    changes: SyncChanges
    cursor: int = Field(description="The `since` of the next pull.")
    remaining_count: int = Field(description="Number of changed records after this page.")
