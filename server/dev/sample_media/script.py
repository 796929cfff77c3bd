"""What a lesson's sample video plays, and for how long."""

import math
import re
from dataclasses import dataclass

from windway.catalogue.lessons import AuthoredLesson
from windway.music.exercises import LongTonePreset, ScalePreset
from windway.music.instruments import InstrumentTable, TranspositionRow
from windway.music.notes import format_accidentals, format_note, parse_note
from windway.music.scales import choose_start_note, list_scale_notes

MIN_DURATION_SEC = 12
MAX_DURATION_SEC = 20
TITLE_DURATION_SEC = 3
SILENT_MARGIN_SEC = 1
READING_CHARACTERS_PER_SEC = 18

# A lesson without an exercise gets a slow arpeggio on concert B flat, the tuning note of a band.
_TUNING_MIDI = parse_note("Bb3")
_ARPEGGIO_DEGREE_INDEXES = (0, 2, 4, 7, 4, 2, 0)
_ARPEGGIO_NOTE_DURATION_SEC = 1.4
_NOTES_PER_BEAT = {"quarter": 1, "eighth": 2}


@dataclass(frozen=True)
class Tone:
    note_index: int
    sounding_midi: int
    start_sec: float
    duration_sec: float


@dataclass(frozen=True)
class Script:
    duration_sec: int
    caption: str
    written_notes: list[int]
    tones: list[Tone]


def create_script(lesson: AuthoredLesson, instruments: InstrumentTable) -> Script:
    """Plan the video. A long exercise is played faster, and a short one is repeated."""
    transposition = instruments.get_default_transposition(lesson.instrument)
    caption, written_notes, note_duration_sec = _plan_notes(lesson, transposition)
    margins_sec = 2 * SILENT_MARGIN_SEC
    max_playing_sec = MAX_DURATION_SEC - margins_sec
    playing_sec = min(len(written_notes) * note_duration_sec, max_playing_sec)
    note_duration_sec = playing_sec / len(written_notes)
    reading_sec = sum(map(len, lesson.practice_steps)) / READING_CHARACTERS_PER_SEC
    required_sec = math.ceil(max(playing_sec + margins_sec, TITLE_DURATION_SEC + reading_sec))
    duration_sec = min(max(required_sec, MIN_DURATION_SEC), MAX_DURATION_SEC)
    repetition_sec = SILENT_MARGIN_SEC + playing_sec
    repetition_count = int((duration_sec - SILENT_MARGIN_SEC) / repetition_sec)
    tones = [
        Tone(
            note_index=index,
            sounding_midi=written_midi + transposition.sounding_offset,
            start_sec=SILENT_MARGIN_SEC + repetition * repetition_sec + index * note_duration_sec,
            duration_sec=note_duration_sec,
        )
        for repetition in range(repetition_count)
        for index, written_midi in enumerate(written_notes)
    ]
    return Script(duration_sec, caption, written_notes, tones)


def _plan_notes(
    lesson: AuthoredLesson, transposition: TranspositionRow
) -> tuple[str, list[int], float]:
    """Return the caption, the written MIDI numbers and the duration of one note in seconds."""
    match lesson.exercise:
        case LongTonePreset(note=note, duration_sec=duration_sec):
            return f"Long tone on {format_accidentals(note)}", [parse_note(note)], duration_sec
        case ScalePreset() as scale:
            mode_name = re.sub("([A-Z])", r" \1", scale.mode).lower()
            return (
                f"{format_accidentals(scale.key)} {mode_name} scale",
                list_scale_notes(scale, choose_start_note(scale, transposition)),
                60 / scale.tempo / _NOTES_PER_BEAT[scale.note_value],
            )
        case _:
            return "Tuning arpeggio", _list_arpeggio(transposition), _ARPEGGIO_NOTE_DURATION_SEC


def _list_arpeggio(transposition: TranspositionRow) -> list[int]:
    key = format_note(_TUNING_MIDI - transposition.sounding_offset)[:-1]
    scale = ScalePreset.model_validate(
        {
            "kind": "scale",
            "key": key,
            "mode": "major",
            "octaves": 1,
            "tempo": 60,
            "noteValue": "quarter",
        }
    )
    notes = list_scale_notes(scale, choose_start_note(scale, transposition))
    return [notes[index] for index in _ARPEGGIO_DEGREE_INDEXES]
