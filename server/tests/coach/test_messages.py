import asyncio
from concurrent.futures import ThreadPoolExecutor

import pytest
from fastapi.testclient import TestClient
from sqlmodel import select

from dev.app import create_dev_app
from dev.coach import CANNED_REPLY, SwitchableResponder
from tests.coach.support import compose, create_long_tone_attempt, get_remaining_count, send_message
from tests.support import get_error
from windway.accounts.linking import merge_guest
from windway.app import create_app
from windway.catalogue.models import LessonRow
from windway.coach.knowledge import load_knowledge
from windway.coach.models import CoachUsage
from windway.coach.quota import DAILY_MESSAGE_LIMIT, MAX_CONTEXT_CHANGES
from windway.coach.responders import ComposerResponder


@pytest.fixture
def app(settings, services):
    return create_dev_app(settings, services)


def set_mode(client, player, mode):
    assert client.post("/dev/coach", json={"mode": mode}, headers=player.headers).is_success


def use_quota(client, player):
    for index in range(DAILY_MESSAGE_LIMIT):
        assert send_message(client, player, f"m{index}").status_code == 200


def test_reply_has_text_an_exercise_and_the_quota(client, premium_guest):
    reply = send_message(
        client, premium_guest, text="What should I practise?", attempts=[create_long_tone_attempt()]
    ).json()
    assert "long tone on G4" in reply["text"]
    assert reply["links"][0] == {
        "kind": "exercise",
        "exercise": {"kind": "longTone", "note": "G4", "durationSec": 10, "dynamic": "mf"},
        "label": "Long tone · G4, 10 s",
    }
    assert reply["quota"] == {"remainingCount": 49, "resetsAt": "2026-03-03T00:00:00.000Z"}


def test_reply_links_a_published_lesson_of_the_players_instrument(client, context, premium_guest):
    shared_fields = {"title": "A warm-up", "level": "beginner", "category": "fundamentals"}
    media_fields = {"video_path": "", "video_key": "", "thumbnail_key": "", "duration_sec": 1}
    with context.database.begin() as session:
        for order, instrument in enumerate(["flute", "trumpet"]):
            own_fields = {"id": instrument, "instrument": instrument, "order": order}
            fields = shared_fields | media_fields | own_fields
            session.add(LessonRow(**fields, description="", practice_steps=[], exercise=None))
    links = send_message(client, premium_guest).json()["links"]
    assert links[-1] == {"kind": "lesson", "lessonId": "trumpet", "label": "A warm-up"}


def test_free_account_is_refused(client, guest):
    assert get_error(send_message(client, guest)) == (403, "premium_required")


@pytest.mark.parametrize(
    "fields",
    [
        {"text": "  "},
        {"text": "a" * 1001},
        {"transposition": "tuba"},
        {"attempts": [create_long_tone_attempt()] * 6},
        {"messages": [{"role": "user", "text": "Hi"}] * 21},
    ],
)
def test_invalid_message_is_refused(client, premium_guest, fields):
    assert get_error(send_message(client, premium_guest, **fields)) == (422, "invalid_request")


def test_message_past_the_limit_is_refused_until_utc_midnight(client, premium_guest):
    use_quota(client, premium_guest)
    response = send_message(client, premium_guest, "extra")
    assert get_error(response) == (429, "quota_exceeded")
    assert response.headers["Retry-After"] == str(12 * 60 * 60)


def test_quota_resets_at_utc_midnight(client, clock, premium_guest):
    send_message(client, premium_guest)
    clock.advance(hours=12)
    assert get_remaining_count(client, premium_guest) == DAILY_MESSAGE_LIMIT


def test_concurrent_messages_cannot_exceed_the_limit(client, premium_guest):
    with ThreadPoolExecutor(16) as executor:
        responses = executor.map(lambda n: send_message(client, premium_guest, f"m{n}"), range(70))
        statuses = sorted(response.status_code for response in responses)
    assert statuses == [200] * 50 + [429] * 20


def test_concurrent_retries_count_once(client, premium_guest):
    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(lambda _: send_message(client, premium_guest), range(8)))
    assert {response.json()["quota"]["remainingCount"] for response in responses} == {49}


def test_retry_is_answered_when_the_quota_is_used(client, premium_guest):
    use_quota(client, premium_guest)
    assert send_message(client, premium_guest, "m0").status_code == 200


def test_retry_after_midnight_is_free(client, clock, premium_guest):
    send_message(client, premium_guest)
    clock.advance(hours=12)
    assert send_message(client, premium_guest).json()["quota"]["remainingCount"] == 50


def test_answered_id_cannot_carry_another_text(client, premium_guest):
    send_message(client, premium_guest)
    response = send_message(client, premium_guest, text="How do I tune?")
    assert get_error(response) == (409, "message_conflict")


def test_answered_id_allows_few_changes_of_context(client, premium_guest):
    statuses = [
        send_message(client, premium_guest, dailyTargetMin=5 + index).status_code
        for index in range(MAX_CONTEXT_CHANGES + 2)
    ]
    assert statuses == [200] * (MAX_CONTEXT_CHANGES + 1) + [409]


@pytest.mark.parametrize("settings_overrides", [{"coach_rate_per_account": "2/day"}])
def test_retries_are_rate_limited(client, premium_guest):
    responses = [send_message(client, premium_guest) for _ in range(3)]
    assert get_error(responses[-1]) == (429, "rate_limited")


@pytest.mark.parametrize(
    ("mode", "error"), [("fail", (503, "service_unavailable")), ("refuse", (422, "reply_refused"))]
)
def test_failed_reply_does_not_count(client, premium_guest, mode, error):
    set_mode(client, premium_guest, mode)
    assert get_error(send_message(client, premium_guest)) == error
    assert get_remaining_count(client, premium_guest) == DAILY_MESSAGE_LIMIT


def test_failed_retry_does_not_refund_an_answered_message(client, premium_guest):
    send_message(client, premium_guest)
    set_mode(client, premium_guest, "fail")
    send_message(client, premium_guest)
    assert get_remaining_count(client, premium_guest) == 49


def test_stand_in_mode_applies_to_the_caller_alone(client, guest, premium_guest):
    set_mode(client, guest, "fail")
    set_mode(client, premium_guest, "canned")
    assert send_message(client, premium_guest).json()["text"] == CANNED_REPLY


def test_message_text_is_not_stored(client, context, premium_guest):
    send_message(client, premium_guest, text="embouchure")
    with context.database() as session:
        assert "embouchure" not in session.exec(select(CoachUsage)).one().model_dump_json()


def test_old_usage_is_deleted(client, clock, context, premium_guest):
    send_message(client, premium_guest, "old")
    clock.advance(days=2)
    send_message(client, premium_guest, "new")
    with context.database() as session:
        assert session.exec(select(CoachUsage.message_id)).all() == ["new"]


def test_linking_moves_the_used_quota(client, context, premium_guest, player):
    send_message(client, premium_guest)
    with context.database.begin() as session:
        merge_guest(session, premium_guest.account_id, player.account_id)
    assert get_remaining_count(client, player) == 49


def test_slow_mode_gives_the_composed_reply():
    responder = SwitchableResponder(ComposerResponder(), slow_delay_sec=0)
    responder.modes_by_account_id["account"] = "slow"
    draft = compose("How do I warm up?")
    assert asyncio.run(responder.write_reply("account", draft)) == draft.answer.text


def test_guide_is_loaded_at_start_up(settings, services):
    load_knowledge.cache_clear()
    with TestClient(create_app(settings, services)):
        assert load_knowledge.cache_info().currsize == 1
