"""Checks of an exercise preset against the written range of an instrument."""

from windway.music.exercises import ExercisePreset, ScalePreset
from windway.music.instruments import TranspositionRow
from windway.music.notes import format_note, parse_note
from windway.music.scales import list_start_notes


def validate_preset_range(preset: ExercisePreset, transposition: TranspositionRow) -> None:
    """Raise ValueError unless `preset` is playable inside the full range of `transposition`."""
    lowest, highest = transposition.full_range
    if isinstance(preset, ScalePreset):
        if not list_start_notes(preset, transposition.full_range):
            raise ValueError(
                f"a {preset.octaves}-octave scale on {preset.key} does not fit "
                f"{_describe_range(transposition)}"
            )
    elif not lowest <= parse_note(preset.note) <= highest:
        raise ValueError(f"note {preset.note} is outside {_describe_range(transposition)}")


def _describe_range(transposition: TranspositionRow) -> str:
    lowest, highest = transposition.full_range
    return (
        f"the written range of the {transposition.instrument}, "
        f"{format_note(lowest)} to {format_note(highest)}"
    )
