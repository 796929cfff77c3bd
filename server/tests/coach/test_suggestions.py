"""Every prompt of src/domain/coach/suggestions.ts gets a fitting answer on every instrument."""

import re
from itertools import product
from typing import get_args

import pytest

from dev.settings import CONTENT_DIRECTORY
from tests.coach.support import KNOWLEDGE, compose, compose_thread
from windway.music.notes import format_accidentals, parse_note
from windway.music.types import Instrument

SOURCE_PATH = CONTENT_DIRECTORY.parent / "src" / "domain" / "coach" / "suggestions.ts"
# "{}" stands for a value that the app fills in.
TOPIC_BY_PROMPT = {
    "What should I practise?": "what-to-practise",
    "How do I play better in tune?": "tuning",
    "How can I improve my rhythm?": "rhythm",
    "How can I hold a note for longer?": "breath-length",
    "How do I get a steadier tone?": "wobble",
    "How do I look after my {}?": "cleaning",
}
NOTE_PROMPT = "Why is my {} {}?"
PLAN_PROMPT = "Plan {} minutes for me"
FOLLOW_UPS = ("Tell me more", "Why?")

each_instrument = pytest.mark.parametrize("instrument", get_args(Instrument))


def list_note_names(lowest_midi, highest_midi):
    names = ["".join(parts) for parts in product("ABCDEFG", ("", "#", "b"), "01234567")]
    return [
        format_accidentals(name)
        for name in names
        if lowest_midi <= parse_note(name) <= highest_midi
    ]


def test_prompts_equal_those_of_the_app():
    literals = re.findall(r'["`]([A-Z][a-z]+[ ?][^"`\n]*)["`]', SOURCE_PATH.read_text())
    app_prompts = {re.sub(r"\$\{.*?\}", "{}", literal) for literal in literals}
    assert app_prompts == {*TOPIC_BY_PROMPT, NOTE_PROMPT, PLAN_PROMPT, *FOLLOW_UPS}


@each_instrument
@pytest.mark.parametrize(("prompt", "topic_id"), TOPIC_BY_PROMPT.items())
def test_prompt_gets_its_topic_and_no_offer_of_another(prompt, topic_id, instrument):
    draft = compose(prompt.format(instrument), instrument)
    assert draft.topic_id == topic_id
    assert not re.search("If you meant|not part of playing", draft.answer.text)


@each_instrument
@pytest.mark.parametrize("follow_up", FOLLOW_UPS)
@pytest.mark.parametrize(
    "prompt", [*TOPIC_BY_PROMPT, NOTE_PROMPT.format("F4", "flat"), PLAN_PROMPT.format(15)]
)
def test_follow_up_adds_to_the_answer(prompt, follow_up, instrument):
    first, second = compose_thread(prompt.format(instrument), follow_up, instrument=instrument)
    assert second not in first
    assert not second.startswith("That is all I have")


@each_instrument
@pytest.mark.parametrize("minutes", [5, 10, 25, 60, 90])
def test_plan_prompt_gets_a_plan_of_that_length(minutes, instrument):
    draft = compose(PLAN_PROMPT.format(minutes), instrument)
    assert draft.topic_id == "plan"
    assert str(minutes) in draft.answer.paragraphs[0]


def test_note_prompt_with_a_double_sharp_is_about_that_pitch():
    draft = compose(NOTE_PROMPT.format("F𝄪4", "flat"))
    assert parse_note(draft.answer.exercises[0].note) == parse_note("G4")


@pytest.mark.parametrize("direction", ["sharp", "flat"])
@pytest.mark.parametrize("transposition", KNOWLEDGE.instruments.transpositions, ids=lambda r: r.id)
def test_note_prompt_gets_an_answer_about_that_note(transposition, direction):
    for name in list_note_names(*transposition.full_range):
        prompt = NOTE_PROMPT.format(name, direction)
        draft = compose(prompt, transposition.instrument, transposition=transposition.id)
        assert draft.topic_id == "note-tuning", prompt
        assert name in draft.answer.text, prompt
        assert "If you meant" not in draft.answer.text, prompt
