"""Spelling of written notes and keys, in ASCII."""

from windway.music.exercises import MAJOR_KEYS, MINOR_KEYS, ScalePreset
from windway.music.notes import SEMITONES_PER_OCTAVE, format_note, get_semitones_above_c
from windway.music.scales import list_scale_notes
from windway.music.types import ScaleMode

LETTERS = "CDEFGAB"
_TRITONE_SEMITONES = 6


def get_pitch_class(pitch_name: str) -> int:
    return get_semitones_above_c(pitch_name) % SEMITONES_PER_OCTAVE


def spell_key(pitch_class: int, mode: ScaleMode = "major") -> str:
    keys = MINOR_KEYS if mode in ("naturalMinor", "harmonicMinor") else MAJOR_KEYS
    return keys[pitch_class % SEMITONES_PER_OCTAVE]


def spell_with_letter(letter: str, midi: int) -> str:
    """Return `letter` with the accidentals that give it the pitch class of `midi`."""
    distance = midi - get_semitones_above_c(letter) + _TRITONE_SEMITONES
    alteration = distance % SEMITONES_PER_OCTAVE - _TRITONE_SEMITONES
    return letter + ("#" * alteration if alteration > 0 else "b" * -alteration)


def add_octave(pitch_name: str, midi: int) -> str:
    return f"{pitch_name}{(midi - get_semitones_above_c(pitch_name)) // SEMITONES_PER_OCTAVE - 1}"


def spell_scale(scale: ScalePreset) -> list[str]:
    """Return one ascending octave of a major or minor scale, with one letter per degree."""
    first_index = LETTERS.index(scale.key[0])
    notes = list_scale_notes(scale, get_semitones_above_c(scale.key))[: len(LETTERS) + 1]
    return [
        spell_with_letter(LETTERS[(first_index + degree) % len(LETTERS)], midi)
        for degree, midi in enumerate(notes)
    ]


def spell_scale_note(scale: ScalePreset, midi: int) -> str:
    if scale.mode != "chromatic":
        for pitch_name in spell_scale(scale):
            if get_pitch_class(pitch_name) == midi % SEMITONES_PER_OCTAVE:
                return add_octave(pitch_name, midi)
    return format_note(midi)
