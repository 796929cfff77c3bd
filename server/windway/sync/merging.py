"""The conflict rules: which version of a record the server keeps. No I/O."""

import hashlib
from dataclasses import dataclass
from datetime import datetime, timedelta

from windway.sync.records import Record, SyncLessonProgress, SyncProfile, Tombstone

TIMESTAMP_STEP = timedelta(milliseconds=1)
MAX_CAPPED_EDITS = 32
FINGERPRINT_BYTES = 8


@dataclass
class EditResolver:
    """Orders the edits of one record, with timestamps capped at server time.

    A capped edit would get a newer time whenever it is pushed again, and so beat edits that were
    made after it. `capped_edits` therefore holds the fingerprints of those already applied.
    """

    now: datetime
    capped_edits: list[str]

    def accept_edit(
        self, content: str, edited_at: datetime, stored_at: datetime | None
    ) -> datetime | None:
        """Return the time to store if the edit wins, or None. The stored version wins a tie."""
        if stored_at is not None and edited_at <= stored_at:
            return None
        fingerprint = hashlib.blake2b(
            f"{edited_at} {content}".encode(), digest_size=FINGERPRINT_BYTES
        ).hexdigest()
        if fingerprint in self.capped_edits:
            return None
        # The cap stays above the stored time, or two edits in one millisecond would tie.
        cap = self.now if stored_at is None else max(self.now, stored_at + TIMESTAMP_STEP)
        if edited_at <= cap:
            return edited_at
        self.capped_edits = [*self.capped_edits, fingerprint][-MAX_CAPPED_EDITS:]
        return cap


def merge_record(stored: Record | None, pushed: Record, resolver: EditResolver) -> Record:
    """Return the version to keep, given two versions of one record."""
    if isinstance(stored, Tombstone):
        return stored
    if isinstance(pushed, Tombstone):
        return Tombstone(id=pushed.id, deleted_at=min(pushed.deleted_at, resolver.now))
    if isinstance(pushed, SyncLessonProgress):
        stored_progress = stored if isinstance(stored, SyncLessonProgress) else None
        return merge_lesson_progress(stored_progress, pushed, resolver)
    if stored is not None and is_other_profile(stored, pushed):
        return stored
    updated_at = resolver.accept_edit(
        pushed.model_dump_json(), pushed.updated_at, stored.updated_at if stored else None
    )
    if stored is not None and updated_at is None:
        return stored
    return pushed.model_copy(update={"updated_at": updated_at})


def is_other_profile(stored: Record, pushed: Record) -> bool:
    """Whether `pushed` was set up separately, as a guest's is, and is not an edit of `stored`."""
    return (
        isinstance(stored, SyncProfile)
        and isinstance(pushed, SyncProfile)
        and stored.created_at != pushed.created_at
    )


def merge_lesson_progress(
    stored: SyncLessonProgress | None, pushed: SyncLessonProgress, resolver: EditResolver
) -> SyncLessonProgress:
    """Merge watch time by maximum, and position and completion each by its own timestamp."""
    merged = (stored or pushed).model_copy()
    merged.watched_sec = max(merged.watched_sec, pushed.watched_sec)

    updated_at = resolver.accept_edit(
        f"position {pushed.position_sec}", pushed.updated_at, stored.updated_at if stored else None
    )
    if updated_at is not None:
        merged.position_sec = pushed.position_sec
        merged.updated_at = updated_at

    if pushed.completed_updated_at is not None:
        completed_updated_at = resolver.accept_edit(
            f"completed {pushed.completed}",
            pushed.completed_updated_at,
            stored.completed_updated_at if stored else None,
        )
        if completed_updated_at is not None:
            merged.completed = pushed.completed
            merged.completed_updated_at = completed_updated_at
    return merged
