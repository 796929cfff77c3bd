"""Exercise presets (lessons and coach links) and exercises (stored with an attempt).

Every note and key is written pitch. The models check each field on its own;
`windway.music.ranges` checks an exercise against an instrument's range.
"""

from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from windway.music.base import MusicModel
from windway.music.notes import NOTE_NAME_PATTERN
from windway.music.types import (
    Dynamic,
    Instrument,
    NoteValue,
    ScaleKey,
    ScaleMode,
    Transposition,
)

MAJOR_KEYS = ("C", "Db", "D", "Eb", "E", "F", "F#", "G", "Ab", "A", "Bb", "B")
MINOR_KEYS = ("C", "C#", "D", "Eb", "E", "F", "F#", "G", "G#", "A", "Bb", "B")

NoteName = Annotated[str, Field(pattern=NOTE_NAME_PATTERN, examples=["Bb3"])]


class ScalePreset(MusicModel):
    kind: Literal["scale"]
    key: ScaleKey
    mode: ScaleMode
    octaves: Literal[1, 2]
    tempo: int = Field(ge=40, le=160, description="Beats per minute.")
    note_value: NoteValue

    @model_validator(mode="after")
    def validate_key_spelling(self) -> Self:
        keys = MINOR_KEYS if self.mode in ("naturalMinor", "harmonicMinor") else MAJOR_KEYS
        if self.key not in keys:
            raise ValueError(f"key {self.key} is not a {self.mode} key; use {', '.join(keys)}")
        return self


class LongTonePreset(MusicModel):
    kind: Literal["longTone"]
    note: NoteName
    duration_sec: int = Field(ge=4, le=30)
    dynamic: Dynamic


class ScaleExercise(ScalePreset):
    instrument: Instrument
    transposition: Transposition
    start_note: NoteName


class LongToneExercise(LongTonePreset):
    instrument: Instrument
    transposition: Transposition


ExercisePreset = Annotated[ScalePreset | LongTonePreset, Field(discriminator="kind")]
Exercise = Annotated[ScaleExercise | LongToneExercise, Field(discriminator="kind")]
