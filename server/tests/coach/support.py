"""Builders of coach requests, and the composer without a database."""

from dev.settings import CONTENT_DIRECTORY
from windway.coach.composer import compose_draft
from windway.coach.guide import read_yaml
from windway.coach.knowledge import load_knowledge
from windway.coach.schemas import CoachContext

KNOWLEDGE = load_knowledge(CONTENT_DIRECTORY)
TODAY = "2026-03-02"
TRUMPET = {"instrument": "trumpet", "transposition": "trumpet"}
C_MAJOR_WRITTEN_MIDI = (60, 62, 64, 65, 67, 69, 71, 72)


def create_context(instrument="trumpet", **overrides):
    return {
        "instrument": instrument,
        "transposition": KNOWLEDGE.instruments.get_instrument(instrument).default_transposition,
        "level": "intermediate",
        "today": TODAY,
        "dailyTargetMin": 30,
        "sessions": [],
        "attempts": [],
        "messages": [],
    } | overrides


def create_session(minutes, session_type="longTone", date=TODAY):
    return {"date": date, "minutes": minutes, "type": session_type}


def create_long_tone_attempt(**overrides):
    return {
        "exercise": {"kind": "longTone", "note": "G4", "durationSec": 10, "dynamic": "mf"}
        | TRUMPET,
        "recordedAt": "2026-03-02T10:00:00.000Z",
        "pitch": 86,
        "rhythm": 70,
        "tone": 75,
        "overall": 79,
        "noteResults": [{"expectedMidi": 65, "status": "detected", "centsAvg": -7}],
        "pitchTrace": [0] * 100,
    } | overrides


def create_scale_attempt(cents_by_written_midi=None, **overrides):
    scale = {"kind": "scale", "key": "C", "startNote": "C4", "mode": "major", "octaves": 1}
    cents = cents_by_written_midi or {}
    return {
        "exercise": scale | {"tempo": 80, "noteValue": "quarter"} | TRUMPET,
        "recordedAt": "2026-03-01T10:00:00.000Z",
        "pitch": 84,
        "rhythm": 90,
        "tone": 88,
        "overall": 87,
        "noteResults": [
            {"expectedMidi": midi - 2, "status": "detected", "centsAvg": cents.get(midi, 2)}
            for midi in C_MAJOR_WRITTEN_MIDI
        ],
    } | overrides


def compose(text, instrument="trumpet", **overrides):
    context = CoachContext.model_validate(create_context(instrument, **overrides))
    return compose_draft(KNOWLEDGE, text, context)


def compose_text(text, instrument="trumpet", **overrides):
    return compose(text, instrument, **overrides).answer.text


def compose_thread(*texts, instrument="trumpet"):
    """Return the reply to each of `texts`, sent as one conversation."""
    messages = []
    for text in texts:
        reply = compose_text(text, instrument, messages=messages)
        messages = [*messages, {"role": "user", "text": text}, {"role": "coach", "text": reply}]
    return [message["text"] for message in messages if message["role"] == "coach"]


def load_questions(set_name):
    return read_yaml(CONTENT_DIRECTORY / "coach" / "questions" / f"{set_name}.yaml")["questions"]


def send_message(client, player, message_id="m1", text="How do I warm up?", **overrides):
    body = {"id": message_id, "text": text, "context": create_context(**overrides)}
    return client.post("/coach/messages", json=body, headers=player.headers)


def get_remaining_count(client, player):
    return client.get("/coach/quota", headers=player.headers).json()["remainingCount"]
