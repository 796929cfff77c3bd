import re
from typing import get_args

import pytest

from tests.coach.support import KNOWLEDGE, compose, create_context, load_questions
from windway.coach.answers.entries import format_entry
from windway.coach.composer import COMPUTED_ANSWERS
from windway.coach.player import create_player
from windway.coach.schemas import CoachContext
from windway.music.ranges import validate_preset_range
from windway.music.types import Instrument, Level

GUIDE = KNOWLEDGE.guide
INSTRUMENTS = get_args(Instrument)
BRASS = ("trumpet", "horn", "trombone", "euphonium", "tuba")
REEDS = ("oboe", "clarinet", "saxophone", "bassoon")
INSTRUMENTS_BY_PART = {
    r"reeds?": REEDS,
    r"valves?": BRASS,
    r"(?:tuning|main|valve|hand) slides?|lip slurs?|leadpipe": BRASS,
    r"headjoint|lip plate": ("flute",),
    r"ligature": ("clarinet", "saxophone"),
    r"pads?(?! on your lap)(?<!with a pad)": ("flute", *REEDS),
    r"(?<!no )mouthpiece": ("clarinet", "saxophone", *BRASS),
    r"whisper key|bocal": ("bassoon",),
}


def find_foreign_parts(text, instrument):
    return [
        pattern
        for pattern, instruments in INSTRUMENTS_BY_PART.items()
        if instrument not in instruments and re.search(rf"\b(?:{pattern})\b", text.lower())
    ]


def list_answers(transposition, level):
    context = create_context(transposition.instrument, transposition=transposition.id, level=level)
    player = create_player(KNOWLEDGE, CoachContext.model_validate(context))
    return [format_entry(entry, player) for entry in player.entries.values()]


@pytest.mark.parametrize("instrument", INSTRUMENTS)
def test_each_instrument_has_15_entries_of_its_own(instrument):
    assert len(GUIDE.files[instrument].entries) >= 15


def test_guide_has_40_general_entries():
    assert len(GUIDE.files["general"].entries) >= 40


def test_topics_are_exactly_those_with_an_entry_or_a_computed_answer():
    entry_topics = {entry.topic for file in GUIDE.files.values() for entry in file.entries}
    assert set(GUIDE.topics) == entry_topics | set(COMPUTED_ANSWERS)


@pytest.mark.parametrize("instrument", INSTRUMENTS)
def test_no_entry_names_a_part_that_the_instrument_lacks(instrument):
    foreign_parts = {
        topic_id: find_foreign_parts(
            entry.model_dump_json(exclude={"topic", "lesson_words"}), instrument
        )
        for topic_id, entry in GUIDE.entries[instrument].items()
    }
    assert {topic_id: parts for topic_id, parts in foreign_parts.items() if parts} == {}


@pytest.mark.parametrize("level", get_args(Level))
@pytest.mark.parametrize("transposition", KNOWLEDGE.instruments.transpositions, ids=lambda r: r.id)
def test_every_exercise_is_playable(transposition, level):
    exercises = [item for answer in list_answers(transposition, level) for item in answer.exercises]
    assert exercises
    for exercise in exercises:
        validate_preset_range(exercise, transposition)


@pytest.mark.parametrize("transposition", KNOWLEDGE.instruments.transpositions, ids=lambda r: r.id)
def test_no_entry_shows_a_placeholder_or_an_ascii_accidental(transposition):
    answers = list_answers(transposition, "advanced")
    text = " ".join(f"{answer.text} {answer.why} {answer.more}" for answer in answers)
    assert re.findall(r"\[|\b[A-G](?:#|b\d?\b)", text) == []


@pytest.mark.parametrize(("instrument", "text", "topic_id"), load_questions("acceptance"))
def test_acceptance_question_gets_its_topic(instrument, text, topic_id):
    assert compose(text, instrument).topic_id == topic_id


def test_every_topic_is_found_by_its_title():
    instruments = {key: (GUIDE.list_instruments(key) or INSTRUMENTS)[0] for key in GUIDE.topics}
    found_ids = [
        compose(item.title, instruments[key]).topic_id for key, item in GUIDE.topics.items()
    ]
    assert found_ids == list(GUIDE.topics)


def test_nine_in_ten_tuning_questions_get_their_topic():
    rows = load_questions("tuning")
    misses = [row for row in rows if compose(row[1], row[0]).topic_id != row[2]]
    assert len(misses) <= len(rows) / 10, misses


@pytest.mark.parametrize("instrument", INSTRUMENTS)
def test_no_question_gets_advice_for_another_instrument(instrument):
    replies = [compose(text, instrument).answer.text for _, text, _ in load_questions("acceptance")]
    assert [reply for reply in replies if find_foreign_parts(reply, instrument)] == []


def test_no_reply_states_a_measurement_for_an_empty_context():
    measurement = re.compile(r"\d+ cents?|scored \d|averag\w+ \d|(practised|logged|done) \d")
    rows = load_questions("acceptance")
    replies = [compose(text, instrument).answer.text for instrument, text, _ in rows]
    assert [reply for reply in replies if measurement.search(reply)] == []
