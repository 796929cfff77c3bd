"""Checks of an exercise against the written range of an instrument."""

from windway.music.exercises import Exercise, ExercisePreset, ScaleExercise, ScalePreset
from windway.music.instruments import InstrumentTable, TranspositionRow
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


def validate_exercise(exercise: Exercise, instruments: InstrumentTable) -> None:
    """Raise ValueError unless the transposition, notes and instrument of `exercise` agree."""
    transposition = instruments.get_transposition(exercise.transposition)
    if transposition.instrument != exercise.instrument:
        raise ValueError(
            f"transposition {exercise.transposition} does not belong to {exercise.instrument}"
        )
    validate_preset_range(exercise, transposition)
    if isinstance(exercise, ScaleExercise):
        start_notes = list_start_notes(exercise, transposition.full_range)
        if parse_note(exercise.start_note) not in start_notes:
            raise ValueError(
                f"startNote {exercise.start_note} is not a tonic of {exercise.key} that keeps "
                f"the scale inside {_describe_range(transposition)}"
            )


def _describe_range(transposition: TranspositionRow) -> str:
    lowest, highest = transposition.full_range
    return (
        f"the written range of the {transposition.instrument}, "
        f"{format_note(lowest)} to {format_note(highest)}"
    )
