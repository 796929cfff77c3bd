"""The synced records, as they travel in both directions."""

from datetime import date
from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from windway.music.exercises import Exercise
from windway.music.types import Instrument, Level, Transposition
from windway.schemas import ApiModel, Timestamp

MAX_RECORD_ID_LENGTH = 128
MAX_NOTE_RESULTS = 49
MAX_PITCH_TRACE_VALUES = 330
MAX_RECORDING_SEC = 600
MAX_PLAYBACK_SEC = 10**9

# MySQL ignores trailing spaces when it compares keys, so an id must not end with one.
RecordId = Annotated[str, Field(min_length=1, max_length=MAX_RECORD_ID_LENGTH, pattern=r"[^ ]$")]
ReferencePitch = Annotated[int, Field(ge=430, le=446)]
Score = Annotated[int, Field(ge=0, le=100)]
Cents = Annotated[float, Field(ge=-12_800, le=12_800)]
PlaybackSeconds = Annotated[int, Field(ge=0, le=MAX_PLAYBACK_SEC)]
SessionType = Literal["lesson", "scale", "longTone", "etudes", "repertoire", "ensemble", "other"]
NoteStatus = Literal["detected", "wrongPitch", "undetected"]


class SyncProfile(ApiModel):
    instrument: Instrument
    transposition: Transposition
    level: Level
    daily_target_min: int = Field(ge=5, le=240)
    a4_hz: ReferencePitch
    created_at: Timestamp
    updated_at: Timestamp


class SyncSession(ApiModel):
    id: RecordId
    date: date
    started_at: Timestamp
    minutes: int = Field(ge=1, le=600)
    type: SessionType
    note: str = Field(max_length=500)
    source: Literal["auto", "manual"]
    updated_at: Timestamp
    deleted_at: None


class SyncNoteResult(ApiModel):
    expected_midi: int = Field(ge=0, le=127)
    status: NoteStatus
    cents_avg: Cents | None
    onset_err_ms: int | None = Field(ge=-MAX_RECORDING_SEC * 1000, le=MAX_RECORDING_SEC * 1000)
    stability: float | None = Field(ge=0, le=100)


class SyncAttempt(ApiModel):
    id: RecordId
    session_id: RecordId
    exercise_id: RecordId
    exercise: Exercise
    recorded_at: Timestamp
    duration_sec: float = Field(ge=0, le=MAX_RECORDING_SEC)
    a4_hz: ReferencePitch
    pitch: Score
    rhythm: Score = Field(description="The sustain score for a long tone.")
    tone: Score
    overall: Score
    note_results: list[SyncNoteResult] = Field(max_length=MAX_NOTE_RESULTS)
    pitch_trace: list[Cents | None] | None = Field(max_length=MAX_PITCH_TRACE_VALUES)
    interval_semitones: int = Field(ge=-127, le=127)
    is_clipped: bool
    goal: str = Field(max_length=1000)
    updated_at: Timestamp
    deleted_at: None


class Tombstone(ApiModel):
    """A deleted session or attempt. The server keeps nothing else of it."""

    id: RecordId
    deleted_at: Timestamp


class SyncLessonProgress(ApiModel):
    lesson_id: RecordId
    watched_sec: PlaybackSeconds
    position_sec: PlaybackSeconds
    completed: bool
    completed_updated_at: Timestamp | None
    updated_at: Timestamp

    @model_validator(mode="after")
    def validate_completion_time(self) -> Self:
        if self.completed and self.completed_updated_at is None:
            raise ValueError("completedUpdatedAt is required when completed is true")
        return self


Record = SyncProfile | SyncSession | SyncAttempt | SyncLessonProgress | Tombstone
# The name of the field that holds this kind of record in a push or a pull.
Collection = Literal["profile", "sessions", "attempts", "lessonProgress"]

PROFILE_ID = "profile"


def get_record_id(record: Record) -> str:
    if isinstance(record, SyncProfile):
        return PROFILE_ID
    return record.lesson_id if isinstance(record, SyncLessonProgress) else record.id
