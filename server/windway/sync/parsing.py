"""Validation of each pushed record on its own."""

from pydantic import ValidationError

from windway.errors import ErrorDetail, list_error_details
from windway.music.instruments import InstrumentTable
from windway.sync.records import (
    Collection,
    Record,
    SyncAttempt,
    SyncLessonProgress,
    SyncProfile,
    SyncSession,
    Tombstone,
)
from windway.sync.schemas import PushRequest, RejectedRecord

RECORD_TYPES: dict[Collection, type[Record]] = {
    "profile": SyncProfile,
    "sessions": SyncSession,
    "attempts": SyncAttempt,
    "lessonProgress": SyncLessonProgress,
}
DELETABLE_COLLECTIONS = ("sessions", "attempts")


def parse_record(collection: Collection, value: object) -> Record:
    has_deleted_at = isinstance(value, dict) and value.get("deletedAt") is not None
    if has_deleted_at and collection in DELETABLE_COLLECTIONS:
        return Tombstone.model_validate(value)
    return RECORD_TYPES[collection].model_validate(value, from_attributes=False)


def validate_record_transposition(record: Record, instruments: InstrumentTable) -> None:
    """Raise ValueError if `record` pairs an instrument with another's transposition."""
    if isinstance(record, SyncProfile):
        instruments.validate_transposition(record.instrument, record.transposition)
    elif isinstance(record, SyncAttempt):
        exercise = record.exercise
        instruments.validate_transposition(exercise.instrument, exercise.transposition)


def parse_push(
    push: PushRequest, instruments: InstrumentTable
) -> tuple[list[tuple[Collection, Record]], list[RejectedRecord]]:
    """Return the valid records with their collections, and a report of the invalid ones."""
    values_by_collection: dict[Collection, list[object]] = {
        "profile": [] if push.profile is None else [push.profile],
        "sessions": [*push.sessions],
        "attempts": [*push.attempts],
        "lessonProgress": [*push.lesson_progress],
    }
    records, rejected = [], []
    for collection, values in values_by_collection.items():
        for index, value in enumerate(values):
            try:
                record = parse_record(collection, value)
                validate_record_transposition(record, instruments)
            except ValueError as error:
                details = describe_rejection(error)
                rejected.append(RejectedRecord(collection=collection, index=index, details=details))
            else:
                records.append((collection, record))
    return records, rejected


def describe_rejection(error: ValueError) -> list[ErrorDetail]:
    if isinstance(error, ValidationError):
        return list_error_details(error.errors())
    return [ErrorDetail(field="transposition", message=str(error))]
