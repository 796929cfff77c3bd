from datetime import date
from typing import Annotated, Literal, Self

from pydantic import Field, StringConstraints, model_validator

from windway.music.exercises import Exercise, ExercisePreset
from windway.music.types import Instrument, Level, Transposition
from windway.schemas import ApiModel, Timestamp
from windway.sync.records import (
    MAX_NOTE_RESULTS,
    MAX_PITCH_TRACE_VALUES,
    Cents,
    NoteStatus,
    RecordId,
    Score,
    SessionType,
)

MAX_QUESTION_LENGTH = 1000
MAX_REPLY_LENGTH = 4000
MAX_SESSIONS = 1000
MAX_ATTEMPTS = 5
MAX_MESSAGES = 20


class CoachSession(ApiModel):
    date: date
    minutes: int = Field(ge=1, le=600)
    type: SessionType


class CoachNoteResult(ApiModel):
    expected_midi: int = Field(ge=0, le=127, description="Sounding pitch.")
    status: NoteStatus
    cents_avg: Cents | None


class CoachAttempt(ApiModel):
    exercise: Exercise
    recorded_at: Timestamp
    pitch: Score
    rhythm: Score = Field(description="The sustain score for a long tone.")
    tone: Score
    overall: Score
    note_results: list[CoachNoteResult] = Field(max_length=MAX_NOTE_RESULTS)
    pitch_trace: list[Cents | None] | None = Field(default=None, max_length=MAX_PITCH_TRACE_VALUES)


class CoachHistoryMessage(ApiModel):
    role: Literal["user", "coach"]
    text: str = Field(max_length=MAX_REPLY_LENGTH)


class CoachContext(ApiModel):
    instrument: Instrument
    transposition: Transposition
    level: Level
    today: date = Field(description="The player's local date.")
    daily_target_min: int = Field(ge=5, le=240)
    sessions: list[CoachSession] = Field(
        max_length=MAX_SESSIONS, description="The 14 days that end with `today`, in any order."
    )
    attempts: list[CoachAttempt] = Field(
        max_length=MAX_ATTEMPTS, description="The latest attempts, in any order."
    )
    messages: list[CoachHistoryMessage] = Field(
        max_length=MAX_MESSAGES, description="The messages before this one, oldest first."
    )

    @model_validator(mode="after")
    def validate_transposition(self) -> Self:
        # Every transposition id ends with the id of its instrument, as in altoSaxophone.
        if not self.transposition.lower().endswith(self.instrument):
            raise ValueError(
                f"transposition {self.transposition} does not belong to {self.instrument}"
            )
        return self


class CoachRequest(ApiModel):
    id: RecordId = Field(description="Made on the device. A retry repeats the id and the text.")
    text: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_QUESTION_LENGTH)
    ]
    context: CoachContext


class CoachLessonLink(ApiModel):
    kind: Literal["lesson"]
    lesson_id: str
    label: str


class CoachExerciseLink(ApiModel):
    kind: Literal["exercise"]
    exercise: ExercisePreset = Field(
        description="Written pitch for the instrument's default transposition."
    )
    label: str = Field(description="Names the pitch that the player reads.")


CoachLink = Annotated[CoachLessonLink | CoachExerciseLink, Field(discriminator="kind")]


class CoachQuota(ApiModel):
    remaining_count: int
    resets_at: Timestamp


class CoachReply(ApiModel):
    text: str = Field(description="Plain text. A blank line separates paragraphs.")
    topic: str = Field(description="The id of the topic that the question was matched to.")
    links: list[CoachLink]
    quota: CoachQuota
