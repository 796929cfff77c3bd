import re

import pytest

from tests.coach.support import (
    compose,
    compose_text,
    create_long_tone_attempt,
    create_scale_attempt,
    create_session,
)

WHAT_TO_PRACTISE = "What should I practise?"


def test_recommendation_states_the_recorded_long_tone():
    text = compose_text(WHAT_TO_PRACTISE, attempts=[create_long_tone_attempt()])
    assert "long tone on G4 scored 79, with pitch 86, sustain 70 and tone 75" in text


def test_recommendation_states_the_long_tone_even_after_a_newer_scale():
    newer_scale = create_scale_attempt(recordedAt="2026-03-02T11:00:00.000Z")
    text = compose_text(WHAT_TO_PRACTISE, attempts=[create_long_tone_attempt(), newer_scale])
    assert "long tone on G4 scored 79" in text


def test_manual_long_tones_get_their_minutes_and_a_request_to_record():
    text = compose_text(WHAT_TO_PRACTISE, sessions=[create_session(12), create_session(5)])
    assert "17 minutes of long tones in the last two weeks. Record one" in text


def test_sagging_long_tone_is_described_from_its_trace():
    attempt = create_long_tone_attempt(pitchTrace=[0] * 60 + [-18] * 40)
    text = compose_text(WHAT_TO_PRACTISE, attempts=[attempt])
    assert "steady for about 6 seconds, then sagged by 18 cents" in text


def test_vibrato_is_not_reported_as_drift():
    attempt = create_long_tone_attempt(pitchTrace=[18, -18] * 50)
    assert "cents" not in compose_text(WHAT_TO_PRACTISE, attempts=[attempt])


def test_weak_rhythm_gets_a_slower_scale():
    draft = compose(WHAT_TO_PRACTISE, attempts=[create_scale_attempt(rhythm=55)])
    assert draft.answer.exercises[0].tempo == 68


def test_mastered_scale_gets_a_faster_tempo():
    attempt = create_scale_attempt(pitch=97, rhythm=96, tone=95)
    assert compose(WHAT_TO_PRACTISE, attempts=[attempt]).answer.exercises[0].tempo == 84


def test_weak_long_tone_is_recommended_before_a_newer_mastered_scale():
    scale = create_scale_attempt(
        pitch=97, rhythm=96, tone=95, recordedAt="2026-03-02T11:00:00.000Z"
    )
    draft = compose(WHAT_TO_PRACTISE, attempts=[scale, create_long_tone_attempt()])
    assert draft.answer.exercises[0].kind == "longTone"


def test_note_played_twice_in_an_attempt_counts_once_in_its_mean():
    attempt = create_scale_attempt({62: 10})
    attempt["noteResults"].append({"expectedMidi": 60, "status": "detected", "centsAvg": 30})
    text = compose_text(WHAT_TO_PRACTISE, attempts=[attempt, create_scale_attempt({62: 40})])
    assert "D4 averaged 30 cents sharp across 2 takes" in text


def test_recurring_note_is_named_in_written_pitch_with_its_fix():
    attempts = [create_scale_attempt({62: 20}), create_scale_attempt({62: 28, 69: -30})]
    text = compose_text(WHAT_TO_PRACTISE, attempts=attempts)
    assert "D4 averaged 24 cents sharp across 2 takes. Push out the third valve slide" in text


def test_notes_that_all_lean_one_way_get_advice_to_retune():
    attempt = create_scale_attempt(dict.fromkeys(range(60, 73), -15))
    assert "are flat, so retune" in compose_text(WHAT_TO_PRACTISE, attempts=[attempt])


def test_attempts_on_another_instrument_are_ignored():
    text = compose_text(WHAT_TO_PRACTISE, "flute", attempts=[create_long_tone_attempt()])
    assert "no flute takes" in text


def test_gap_in_practice_is_mentioned():
    text = compose_text(WHAT_TO_PRACTISE, sessions=[create_session(20, "scale", "2026-02-25")])
    assert "5 days ago" in text


def test_trend_runs_from_the_oldest_attempt_whatever_their_order():
    older = create_scale_attempt(overall=71, recordedAt="2026-02-25T10:00:00.000Z")
    text = compose_text("Am I improving?", attempts=[older, create_scale_attempt()])
    assert "gone up from 71 to 87" in text


def test_different_exercises_make_no_trend():
    attempts = [create_scale_attempt(), create_long_tone_attempt()]
    assert "Record the same exercise again" in compose_text("Am I improving?", attempts=attempts)


def test_week_counts_only_its_own_seven_days():
    dates = ("2026-03-03", "2026-03-02", "2026-02-24", "2026-02-23", "2026-01-01")
    sessions = [create_session(10, date=date) for date in dates]
    text = compose_text("How much have I practised?", sessions=sessions)
    assert "you practised 20 minutes, on 2 days" in text


def test_streak_survives_a_today_without_practice():
    sessions = [create_session(10, date=date) for date in ("2026-03-01", "2026-02-28")]
    assert "Your streak is 2 days" in compose_text("What is my streak?", sessions=sessions)


def test_guide_answer_adds_the_related_score():
    text = compose_text("I keep rushing", attempts=[create_scale_attempt(rhythm=61)])
    assert "scored 61 for rhythm" in text


@pytest.mark.parametrize("minutes", range(1, 91))
def test_plan_blocks_are_not_empty_and_add_up(minutes):
    text = compose_text(f"I have {minutes} minutes", attempts=[create_long_tone_attempt()])
    lengths = [int(length) for length in re.findall(r"^(\d+) min:", text, re.MULTILINE)]
    assert (sum(lengths), min(lengths) > 0) == (minutes, True)


@pytest.mark.parametrize(
    ("text", "minutes"),
    [("I have half an hour", 30), ("only got fifteen mins", 15), ("Plan 1.5 hours for me", 90)],
)
def test_plan_reads_a_duration_in_words(text, minutes):
    assert f"plan for {minutes} minutes" in compose_text(text)


def test_plan_without_a_duration_fills_the_rest_of_the_target():
    assert "plan for 18 minutes" in compose_text("Make me a plan", sessions=[create_session(12)])
