"""The written notes of a scale."""

from windway.music.exercises import ScalePreset
from windway.music.instruments import MidiRange, TranspositionRow
from windway.music.notes import SEMITONES_PER_OCTAVE, get_semitones_above_c
from windway.music.types import ScaleMode

_DEGREE_SEMITONES: dict[ScaleMode, tuple[int, ...]] = {
    "major": (0, 2, 4, 5, 7, 9, 11),
    "naturalMinor": (0, 2, 3, 5, 7, 8, 10),
    "harmonicMinor": (0, 2, 3, 5, 7, 8, 11),
    "chromatic": tuple(range(SEMITONES_PER_OCTAVE)),
}


def get_span_semitones(scale: ScalePreset) -> int:
    return scale.octaves * SEMITONES_PER_OCTAVE


def list_start_notes(scale: ScalePreset, written_range: MidiRange) -> list[int]:
    """Return every tonic, as written MIDI, from which `scale` stays inside `written_range`."""
    lowest, highest = written_range
    first_tonic = lowest + (get_semitones_above_c(scale.key) - lowest) % SEMITONES_PER_OCTAVE
    last_start = highest - get_span_semitones(scale)
    return list(range(first_tonic, last_start + 1, SEMITONES_PER_OCTAVE))


def choose_start_note(scale: ScalePreset, transposition: TranspositionRow) -> int:
    """Return the tonic that centres `scale` on the first-year range.

    A tonic inside the standard range is preferred. `scale` must fit the full range.
    """
    candidates = list_start_notes(scale, transposition.standard_range) or list_start_notes(
        scale, transposition.full_range
    )
    ideal_start = (sum(transposition.first_year_range) - get_span_semitones(scale)) / 2
    return min(candidates, key=lambda start_midi: abs(start_midi - ideal_start))


def list_scale_notes(scale: ScalePreset, start_midi: int) -> list[int]:
    """Return the MIDI numbers of `scale` ascending and descending, with the top note once."""
    ascending = [
        start_midi + octave * SEMITONES_PER_OCTAVE + semitones
        for octave in range(scale.octaves)
        for semitones in _DEGREE_SEMITONES[scale.mode]
    ]
    return [*ascending, start_midi + get_span_semitones(scale), *reversed(ascending)]
