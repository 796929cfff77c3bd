import pytest

from tests.coach.support import compose, compose_text, create_scale_attempt
from windway.coach.links import LessonTitle, create_links

TREBLE_EUPHONIUM = {"instrument": "euphonium", "transposition": "trebleClefEuphonium"}


def test_sharp_after_a_note_is_read_as_its_tuning():
    assert compose_text("Why is my low D sharp?").startswith("D4 tends to be sharp on the trumpet")


def test_sharp_inside_a_note_name_is_read_as_an_accidental():
    assert compose_text("Why is my C sharp so flat?", "saxophone").startswith(
        "C♯5 tends to be flat"
    )


def test_measurement_overrules_the_direction_in_the_question():
    text = compose_text("Why is my E4 sharp?", attempts=[create_scale_attempt({64: -22})])
    assert text.startswith("Your E4 was 22 cents flat")


@pytest.mark.parametrize(
    ("instrument", "note", "expected_line"),
    [
        ("trumpet", "C#4", "C♯4: all three valves."),
        ("trumpet", "D5", "D5: valve 1."),
        ("horn", "D5", "D5: valve 1 on the F side, or valves 1 and 2 on the B♭ side."),
        ("trombone", "C3", "C3: sixth position."),
        ("trombone", "G4", "G4: a short second position."),
        ("tuba", "Eb2", "E♭2: valve 1."),
        ("clarinet", "G5", "G5: thumb and left 1 2 3, plus the register key."),
        ("saxophone", "A5", "A5: left 1 2, plus the octave key."),
    ],
)
def test_fingering_of_a_named_note(instrument, note, expected_line):
    assert compose_text(f"fingering for {note}", instrument).startswith(expected_line)


def test_note_outside_the_range_gets_no_fingering():
    assert "outside the flute range" in compose_text("fingering for C2", "flute")


@pytest.mark.parametrize(
    ("transposition", "written"), [("altoSaxophone", "G"), ("tenorSaxophone", "C")]
)
def test_concert_note_is_transposed_for_the_saxophone_type(transposition, written):
    text = compose_text("what is concert Bb", "saxophone", transposition=transposition)
    assert text.startswith(f"Concert B♭ is your {written}.")


def test_scale_is_spelled_with_one_letter_per_degree():
    assert "F♯, G♯, A♯, B, C♯, D♯, E♯, F♯" in compose_text("What notes are in F# major?")


def test_guide_notes_follow_the_treble_clef_euphonium():
    assert "tune C5" in compose_text("How do I tune?", **TREBLE_EUPHONIUM)


def test_exercise_link_has_the_default_pitch_and_the_players_label():
    draft = compose("How do I tune?", **TREBLE_EUPHONIUM)
    [link] = create_links(draft.answer, draft.player, [])
    assert (link.exercise.note, link.label) == ("Bb3", "Long tone · C5, 8 s")


def test_lesson_link_is_nearest_the_players_level():
    draft = compose("How do I do lip slurs?", level="advanced")
    levels = ("beginner", "intermediate")
    lessons = [LessonTitle(level, "Lip slurs", level) for level in levels]
    assert create_links(draft.answer, draft.player, lessons)[-1].lesson_id == "intermediate"
