"""Conversion between ASCII note names (`Bb3`, `F#4`) and MIDI numbers (C4 = 60)."""

import re

SEMITONES_PER_OCTAVE = 12
A4_MIDI = 69
NOTE_NAME_PATTERN = r"^([A-G](?:#{1,2}|b{1,2})?)([0-8])$"

_LETTER_SEMITONES = {"C": 0, "D": 2, "E": 4, "F": 5, "G": 7, "A": 9, "B": 11}
_COMMON_SPELLINGS = ("C", "C#", "D", "Eb", "E", "F", "F#", "G", "Ab", "A", "Bb", "B")


def get_semitones_above_c(pitch_name: str) -> int:
    """Return the offset of an octave-less name from C. `Cb` gives -1 and `B#` gives 12."""
    letter, accidentals = pitch_name[0], pitch_name[1:]
    return _LETTER_SEMITONES[letter] + accidentals.count("#") - accidentals.count("b")


def parse_note(note_name: str) -> int:
    """Return the MIDI number of `note_name`, or raise ValueError."""
    match = re.fullmatch(NOTE_NAME_PATTERN, note_name)
    if match is None:
        raise ValueError(f"{note_name!r} is not a note name with an octave, such as Bb3 or F#4")
    pitch_name, octave = match.groups()
    return (int(octave) + 1) * SEMITONES_PER_OCTAVE + get_semitones_above_c(pitch_name)


def format_note(midi: int) -> str:
    """Return the most common ASCII spelling of `midi`, with its octave."""
    octave, pitch_class = divmod(midi, SEMITONES_PER_OCTAVE)
    return f"{_COMMON_SPELLINGS[pitch_class]}{octave - 1}"


def format_accidentals(name: str) -> str:
    """Replace the ASCII accidentals of a note or key name with music symbols, for display."""
    return name[0] + name[1:].replace("#", "♯").replace("b", "♭")


def get_frequency_hz(midi: int, a4_hz: float) -> float:
    return a4_hz * 2 ** ((midi - A4_MIDI) / SEMITONES_PER_OCTAVE)
