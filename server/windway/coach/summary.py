"""The figures that a reply may state, derived from the request's context alone."""

from collections import Counter, defaultdict
from dataclasses import dataclass
from statistics import fmean
from typing import Literal

from windway.coach.schemas import CoachAttempt, CoachContext
from windway.coach.spelling import add_octave, spell_scale_note
from windway.music.instruments import TranspositionRow
from windway.music.types import Direction
from windway.sync.records import SessionType

CONTEXT_DAYS = 14
WEEK_DAYS = 7
NOTICEABLE_CENTS = 10
TRACE_VALUES_PER_SEC = 10
MIN_TRACE_VALUES = 20
# Two cycles of a typical vibrato.
DRIFT_WINDOW_VALUES = 4
# The note counts as steady until it has made this share of its whole drift.
STEADY_DRIFT_SHARE = 1 / 3

Skill = Literal["pitch", "rhythm", "sustain", "tone"]


@dataclass(frozen=True)
class PracticeLog:
    daily_minutes: list[int]
    """Indexed by the number of days before today."""
    minutes_by_type: Counter[SessionType]

    @property
    def week_minutes(self) -> int:
        return sum(self.daily_minutes[:WEEK_DAYS])

    @property
    def previous_week_minutes(self) -> int:
        return sum(self.daily_minutes[WEEK_DAYS:])

    @property
    def days_since_practice(self) -> int | None:
        return next((age for age, minutes in enumerate(self.daily_minutes) if minutes), None)

    @property
    def streak_days(self) -> int:
        """Today does not end a streak while it has no practice yet."""
        days = self.daily_minutes if self.daily_minutes[0] else self.daily_minutes[1:]
        return [*days, 0].index(0)

    def count_week_days(self, min_minutes: int = 1) -> int:
        return sum(minutes >= min_minutes for minutes in self.daily_minutes[:WEEK_DAYS])


@dataclass(frozen=True)
class NoteTuning:
    written_midi: int
    name: str
    """ASCII written pitch with its octave."""
    cents: int
    attempt_count: int

    @property
    def direction(self) -> Direction:
        return "sharp" if self.cents > 0 else "flat"

    @property
    def is_noticeable(self) -> bool:
        return abs(self.cents) >= NOTICEABLE_CENTS


@dataclass(frozen=True)
class Drift:
    steady_sec: int
    cents: int
    """The pitch at the end of the note minus the pitch at its start."""


def summarize_log(context: CoachContext) -> PracticeLog:
    log = PracticeLog([0] * CONTEXT_DAYS, Counter())
    for session in context.sessions:
        age_days = (context.today - session.date).days
        if 0 <= age_days < CONTEXT_DAYS:
            log.daily_minutes[age_days] += session.minutes
            log.minutes_by_type[session.type] += session.minutes
    return log


def list_own_attempts(context: CoachContext) -> list[CoachAttempt]:
    """Return the attempts on the current instrument and transposition, newest first."""
    attempts = [
        attempt
        for attempt in context.attempts
        if attempt.exercise.transposition == context.transposition
    ]
    return sorted(attempts, key=lambda attempt: attempt.recorded_at, reverse=True)


def get_skill_scores(attempt: CoachAttempt) -> dict[Skill, int]:
    timing_skill: Skill = "sustain" if attempt.exercise.kind == "longTone" else "rhythm"
    return {"pitch": attempt.pitch, timing_skill: attempt.rhythm, "tone": attempt.tone}


def find_weakest_skill(attempts: list[CoachAttempt]) -> tuple[Skill, int]:
    """Return the skill with the lowest mean score, and that mean. `attempts` is not empty."""
    scores: dict[Skill, list[int]] = defaultdict(list)
    for attempt in attempts:
        for skill, score in get_skill_scores(attempt).items():
            scores[skill].append(score)
    weakest = min(scores, key=lambda skill: fmean(scores[skill]))
    return weakest, round(fmean(scores[weakest]))


def find_trend(attempts: list[CoachAttempt]) -> tuple[CoachAttempt, CoachAttempt] | None:
    """Return the oldest and newest attempts of the latest exercise that was repeated."""
    for newest in attempts:
        repeats = [attempt for attempt in attempts if attempt.exercise == newest.exercise]
        if len(repeats) > 1:
            return repeats[-1], newest
    return None


def list_note_tunings(
    attempts: list[CoachAttempt], transposition: TranspositionRow
) -> list[NoteTuning]:
    """Return the mean tuning of each detected note. Recurring faults come first.

    Each attempt has equal weight, as in the app's intonation map.
    """
    cents: dict[int, dict[int, list[float]]] = defaultdict(lambda: defaultdict(list))
    names: dict[int, str] = {}
    lowest, highest = transposition.full_range
    for index, attempt in enumerate(attempts):
        for result in attempt.note_results:
            midi = result.expected_midi - transposition.sounding_offset
            if result.status != "detected" or result.cents_avg is None:
                continue
            if lowest <= midi <= highest:
                cents[midi][index].append(result.cents_avg)
                names.setdefault(midi, spell_attempt_note(attempt, midi))
    tunings = [
        NoteTuning(
            midi, names[midi], round(fmean(map(fmean, by_attempt.values()))), len(by_attempt)
        )
        for midi, by_attempt in cents.items()
    ]
    return sorted(
        tunings,
        key=lambda note: (note.is_noticeable and note.attempt_count > 1, abs(note.cents)),
        reverse=True,
    )


def spell_attempt_note(attempt: CoachAttempt, written_midi: int) -> str:
    exercise = attempt.exercise
    if exercise.kind == "scale":
        return spell_scale_note(exercise, written_midi)
    return add_octave(exercise.note[:-1], written_midi)


def find_drift(attempt: CoachAttempt) -> Drift | None:
    """Compare the first and last quarters of a long tone's pitch trace."""
    trace = [cents for cents in attempt.pitch_trace or [] if cents is not None]
    if len(trace) < MIN_TRACE_VALUES:
        return None
    quarter_length = len(trace) // 4
    start_cents = fmean(trace[:quarter_length])
    change = fmean(trace[-quarter_length:]) - start_cents
    if abs(change) < NOTICEABLE_CENTS:
        return None
    drift_shares = [
        (fmean(trace[index : index + DRIFT_WINDOW_VALUES]) - start_cents) / change
        for index in range(len(trace))
    ]
    steady_indexes = [
        index for index, share in enumerate(drift_shares) if share < STEADY_DRIFT_SHARE
    ]
    return Drift(round(max(steady_indexes, default=0) / TRACE_VALUES_PER_SEC), round(change))
