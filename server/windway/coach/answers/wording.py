"""Small pieces of English that several answers share."""

from collections.abc import Sequence

from windway.music.exercises import ExercisePreset, ScalePreset
from windway.music.notes import format_accidentals
from windway.music.types import ScaleMode

MODE_NAMES: dict[ScaleMode, str] = {
    "major": "major",
    "naturalMinor": "natural minor",
    "harmonicMinor": "harmonic minor",
    "chromatic": "chromatic",
}


def format_count(count: int, noun: str) -> str:
    return f"{count} {noun}" if count == 1 else f"{count} {noun}s"


def format_cents(cents: int) -> str:
    return f"{format_count(abs(cents), 'cent')} {'sharp' if cents > 0 else 'flat'}"


def format_scale_name(scale: ScalePreset) -> str:
    return f"{format_accidentals(scale.key)} {MODE_NAMES[scale.mode]}"


def format_exercise(exercise: ExercisePreset) -> str:
    if exercise.kind == "longTone":
        return f"long tone on {format_accidentals(exercise.note)}"
    return f"{format_scale_name(exercise)} scale"


def join_items(items: Sequence[str]) -> str:
    return items[0] if len(items) == 1 else f"{', '.join(items[:-1])} and {items[-1]}"


def join_sentences(*sentences: str) -> str:
    return " ".join(sentence for sentence in sentences if sentence)
