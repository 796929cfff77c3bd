from typing import get_args

import pytest
from pydantic import TypeAdapter, ValidationError

from dev.settings import CONTENT_DIRECTORY
from windway.music.exercises import ExercisePreset
from windway.music.instruments import load_instruments
from windway.music.intonation import load_intonation
from windway.music.notes import format_accidentals, format_note, parse_note
from windway.music.ranges import validate_preset_range
from windway.music.scales import choose_start_note, list_scale_notes
from windway.music.types import Instrument, Transposition

INSTRUMENTS = load_instruments(CONTENT_DIRECTORY)
TRUMPET = INSTRUMENTS.get_transposition("trumpet")
SCALE = {
    "kind": "scale",
    "key": "C",
    "mode": "major",
    "octaves": 1,
    "tempo": 80,
    "noteValue": "quarter",
}
LONG_TONE = {"kind": "longTone", "note": "G4", "durationSec": 8, "dynamic": "mf"}

parse_preset = TypeAdapter(ExercisePreset).validate_python


def test_literals_match_the_instrument_table():
    assert {row.id for row in INSTRUMENTS.instruments} == set(get_args(Instrument))
    assert {row.id for row in INSTRUMENTS.transpositions} == set(get_args(Transposition))


@pytest.mark.parametrize(
    ("name", "midi"), [("C4", 60), ("Bb3", 58), ("F#4", 66), ("Cb4", 59), ("F##4", 67)]
)
def test_note_name_gives_its_midi_number(name, midi):
    assert parse_note(name) == midi


@pytest.mark.parametrize("name", ["", "C", "H4", "c4", "C4\n"])
def test_invalid_note_name_is_refused(name):
    with pytest.raises(ValueError, match="not a note name"):
        parse_note(name)


def test_formatted_note_parses_to_the_same_number():
    assert [parse_note(format_note(midi)) for midi in range(12, 120)] == list(range(12, 120))


def test_accidentals_become_music_symbols():
    assert [format_accidentals(name) for name in ("Bb3", "F#")] == ["B♭3", "F♯"]


def test_scale_ascends_and_descends_with_one_top_note():
    notes = list_scale_notes(parse_preset(SCALE | {"key": "A", "mode": "harmonicMinor"}), 57)

    assert notes == [57, 59, 60, 62, 64, 65, 68, 69, 68, 65, 64, 62, 60, 59, 57]


def test_start_note_centres_the_scale_on_the_first_year_range():
    assert choose_start_note(parse_preset(SCALE), TRUMPET) == 60


@pytest.mark.parametrize(
    "changes", [{"key": "Db", "mode": "naturalMinor"}, {"key": "G#"}, {"tempo": 39}, {"octaves": 3}]
)
def test_invalid_scale_is_refused(changes):
    with pytest.raises(ValidationError):
        parse_preset(SCALE | changes)


@pytest.mark.parametrize(
    ("valid_preset", "changes"),
    [
        (LONG_TONE | {"note": "F#3"}, {"note": "F3"}),
        (LONG_TONE | {"note": "Eb6"}, {"note": "E6"}),
        (SCALE | {"key": "Eb", "octaves": 2}, {"key": "E"}),
    ],
)
def test_range_ends_at_the_limits_of_the_instrument(valid_preset, changes):
    validate_preset_range(parse_preset(valid_preset), TRUMPET)

    with pytest.raises(ValueError, match="F#3 to Eb6"):
        validate_preset_range(parse_preset(valid_preset | changes), TRUMPET)


def test_transposition_must_belong_to_its_instrument():
    INSTRUMENTS.validate_transposition("saxophone", "tenorSaxophone")

    with pytest.raises(ValueError, match="horn does not belong to trumpet"):
        INSTRUMENTS.validate_transposition("trumpet", "horn")


def test_treble_clef_euphonium_has_the_bass_clef_tendencies():
    intonation = load_intonation(CONTENT_DIRECTORY)
    bass_clef = INSTRUMENTS.get_transposition("bassClefEuphonium")
    treble_clef = INSTRUMENTS.get_transposition("trebleClefEuphonium")

    tendency = intonation.find_tendency(bass_clef, parse_note("C3"), "sharp")

    assert tendency is not None
    assert intonation.find_tendency(treble_clef, parse_note("D4"), "sharp") == tendency
