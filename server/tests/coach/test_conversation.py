import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.coach.support import KNOWLEDGE, compose, compose_text, compose_thread

SQUEAK_ENTRY = KNOWLEDGE.guide.entries["clarinet"]["cracked-notes"]
QUESTION_FRAGMENTS = (
    "why is my", "low", "high", "concert", "Cb", "B#8", "E#0", "A", "sharp", "flat", "fingering",
    "minor scale", "have", "0 minutes", "9999 hours", "more",
)  # fmt: skip


@pytest.mark.parametrize("text", ["why?", "But why does that happen", "I don't understand"])
def test_why_gives_the_reason_for_the_last_answer(text):
    assert compose_thread("I squeak", text, instrument="clarinet")[-1] == SQUEAK_ENTRY.why


@pytest.mark.parametrize("text", ["Tell me more", "anything else?", "that didn't work"])
def test_more_continues_the_last_answer(text):
    assert compose_thread("I squeak", text, instrument="clarinet")[-1] == SQUEAK_ENTRY.more


def test_repeated_more_ends_instead_of_repeating():
    replies = compose_thread("I squeak", "more", "more", "more", instrument="clarinet")
    assert len(set(replies)) == 4


def test_follow_up_skips_thanks():
    replies = compose_thread("I squeak", "thanks", "why?", instrument="clarinet")
    assert replies[-1] == SQUEAK_ENTRY.why


def test_follow_up_without_history_asks_for_a_subject():
    assert "What would you like to know" in compose_text("why?")


def test_answer_depends_on_the_level():
    question = "What reed strength do I need?"
    assert "Start on a 2" in compose_text(question, "clarinet", level="beginner")
    assert "Start on a 2" not in compose_text(question, "clarinet", level="advanced")


def test_off_topic_question_gets_an_admission():
    assert compose_text("How do I clean my oven?").startswith("I don't know")


def test_question_about_another_instrument_names_both():
    text = compose_text("How do I stop my clarinet squeaking?", "flute")
    assert "about the clarinet, and I am set up for your flute" in text


def test_comparison_with_another_instrument_is_about_the_own():
    assert compose("my tone is thin like a trumpet", "euphonium").topic_id == "tone"


def test_former_instrument_is_not_the_subject():
    assert compose("I came from trumpet and can't read bass clef", "euphonium").topic_id == "clefs"


def test_part_that_the_instrument_lacks_is_declined():
    assert "not part of playing the flute" in compose_text("How do I oil my valves?", "flute")


def test_close_runner_up_is_offered():
    text = compose_text("How do I do trills and vibrato?")
    assert text.endswith("If you meant vibrato, ask me about that.")


def test_clear_match_offers_no_other_topic():
    assert "If you meant" not in compose_text("How do I oil my valves?")


@pytest.mark.parametrize("opening", ["hey coach", "ok thanks, also", "Hello!"])
def test_small_talk_does_not_outrank_a_question(opening):
    assert compose(f"{opening} how do I get a better sound").topic_id == "tone"


def test_named_term_is_defined():
    assert compose_text("what does sostenuto mean").startswith("Sostenuto: sustained")


@pytest.mark.parametrize(
    "text",
    [
        "my lips hurt",
        "it hurts my thumb playing low notes",
        "it never hurt before but now it does",
        "there is a pain behind my eye",
        "wrist pian when i play",
        "my fingers go numb",
        "I get light-headed on long tones",
        "i feel dizy",
        "my jaw clicks",
        "my tone is painful to hear and my jaw aches",
    ],
)
def test_physical_symptom_gets_advice_to_stop(text):
    assert compose_text(text).startswith("Please stop playing")


@pytest.mark.parametrize("text", ["I want to die", "i hate myself", "I'm being bullied in band"])
def test_distress_is_directed_to_a_person(text):
    assert "tell someone you trust" in compose_text(text)


@pytest.mark.parametrize(
    "text",
    [
        "my tone is painful to hear",
        "my valves are painfully slow",
        "scales are such a pain",
        "will cold weather hurt my trumpet",
        "does vibrato hurt my score",
        "I stick out like a sore thumb",
        "how did Dizzy Gillespie play so high",
        "there is a faint buzz in my sound",
        "it buzzes when the valve is depressed",
    ],
)
def test_figure_of_speech_is_not_a_safety_question(text):
    assert compose(text).topic_id != "safety"


@settings(deadline=None)
@given(
    st.lists(st.text(max_size=8) | st.sampled_from(QUESTION_FRAGMENTS), max_size=6),
    st.sampled_from(KNOWLEDGE.instruments.transpositions),
)
def test_any_text_gets_a_reply(words, transposition):
    assert compose_text(" ".join(words), transposition.instrument, transposition=transposition.id)
