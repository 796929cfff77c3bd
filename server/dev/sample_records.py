"""Valid sync records in their JSON form, for tests and benchmarks."""

from typing import Any

SAMPLE_TIME = "2026-03-01T18:00:00.000Z"
SCALE_MIDI_NOTES = (58, 60, 62, 63, 65, 67, 69, 70, 69, 67, 65, 63, 62, 60, 58)


def build_profile(**overrides: Any) -> dict[str, Any]:
    return {
        "instrument": "trumpet",
        "transposition": "trumpet",
        "level": "beginner",
        "dailyTargetMin": 30,
        "a4Hz": 442,
        "createdAt": SAMPLE_TIME,
        "updatedAt": SAMPLE_TIME,
    } | overrides


def build_session(**overrides: Any) -> dict[str, Any]:
    return {
        "id": "session-1",
        "date": "2026-03-01",
        "startedAt": SAMPLE_TIME,
        "minutes": 25,
        "type": "repertoire",
        "note": "Second movement, slowly",
        "source": "manual",
        "updatedAt": SAMPLE_TIME,
        "deletedAt": None,
    } | overrides


def build_attempt(**overrides: Any) -> dict[str, Any]:
    return {
        "id": "attempt-1",
        "sessionId": "session-1",
        "exerciseId": "scale:trumpet:trumpet:C4:major:1:80:quarter",
        "exercise": {
            "kind": "scale",
            "instrument": "trumpet",
            "transposition": "trumpet",
            "key": "C",
            "startNote": "C4",
            "mode": "major",
            "octaves": 1,
            "tempo": 80,
            "noteValue": "quarter",
        },
        "recordedAt": SAMPLE_TIME,
        "durationSec": 12.345678901234,
        "a4Hz": 442,
        "pitch": 88,
        "rhythm": 92,
        "tone": 81,
        "overall": 88,
        "noteResults": [
            {
                "expectedMidi": midi,
                "status": "detected",
                "centsAvg": (midi % 7 - 3) * 2.5,
                "onsetErrMs": (midi % 5 - 2) * 14,
                "stability": 90.5,
            }
            for midi in SCALE_MIDI_NOTES
        ],
        "pitchTrace": None,
        "intervalSemitones": 0,
        "isClipped": False,
        "goal": "Aim for 86 in tone. D4 was 8 cents sharp: extend the third slide.",
        "updatedAt": SAMPLE_TIME,
        "deletedAt": None,
    } | overrides


def build_progress(**overrides: Any) -> dict[str, Any]:
    return {
        "lessonId": "trumpet-first-notes",
        "watchedSec": 60,
        "positionSec": 60,
        "completed": False,
        "completedUpdatedAt": None,
        "updatedAt": SAMPLE_TIME,
    } | overrides
