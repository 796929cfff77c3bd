"""Sentences that state the player's own figures. Each is empty when the context lacks them."""

from windway.coach.answers.wording import (
    format_cents,
    format_count,
    format_exercise,
    join_items,
    join_sentences,
)
from windway.coach.player import Player
from windway.coach.schemas import CoachAttempt
from windway.coach.summary import (
    NOTICEABLE_CENTS,
    NoteTuning,
    Skill,
    find_drift,
    find_trend,
    find_weakest_skill,
    get_skill_scores,
)
from windway.music.notes import format_accidentals
from windway.music.types import Direction

MIN_GAP_DAYS = 3
MIN_LEANING_NOTES = 5
MIN_LEANING_SHARE = 0.8


def describe_week(player: Player) -> str:
    log = player.log
    if log.week_minutes == 0:
        return ""
    return (
        f"In the last seven days you practised {format_count(log.week_minutes, 'minute')}, "
        f"on {format_count(log.count_week_days(), 'day')}."
    )


def describe_gap(player: Player) -> str:
    days = player.log.days_since_practice
    if days is None or days < MIN_GAP_DAYS:
        return ""
    return f"Your last logged practice was {days} days ago, so start gently."


def describe_attempt(attempt: CoachAttempt) -> str:
    scores = [f"{skill} {score}" for skill, score in get_skill_scores(attempt).items()]
    return (
        f"Your last {format_exercise(attempt.exercise)} scored {attempt.overall}, "
        f"with {join_items(scores)}."
    )


def describe_skill(player: Player, skill: Skill) -> str:
    for attempt in player.attempts:
        if (score := get_skill_scores(attempt).get(skill)) is not None:
            return f"Your last {format_exercise(attempt.exercise)} scored {score} for {skill}."
    return ""


def describe_weakest_skill(player: Player) -> str:
    if len(player.attempts) < 2:
        return ""
    skill, score = find_weakest_skill(player.attempts)
    return f"Across your recent takes, {skill} is your lowest score, averaging {score}."


def describe_trend(player: Player) -> str:
    trend = find_trend(player.attempts)
    if trend is None:
        return ""
    oldest, newest = trend
    subject = f"Your {format_exercise(newest.exercise)}"
    if newest.overall == oldest.overall:
        return f"{subject} is holding at {newest.overall}."
    verb = "has gone up" if newest.overall > oldest.overall else "has dipped"
    return f"{subject} {verb} from {oldest.overall} to {newest.overall}."


def describe_drift(attempt: CoachAttempt) -> str:
    drift = find_drift(attempt)
    if drift is None:
        return ""
    movement = f"{'rose' if drift.cents > 0 else 'sagged'} by {abs(drift.cents)} cents"
    if drift.steady_sec < 2:
        return f"The pitch {movement} as you held it."
    return f"It was steady for about {drift.steady_sec} seconds, then {movement}."


def describe_long_tones(player: Player) -> str:
    if attempt := player.find_latest_attempt("longTone"):
        return join_sentences(describe_attempt(attempt), describe_drift(attempt))
    minutes = player.log.minutes_by_type["longTone"]
    if minutes == 0:
        return ""
    return (
        f"You have logged {format_count(minutes, 'minute')} of long tones in the last two weeks. "
        "Record one, and I can tell you how steady and in tune it is."
    )


def describe_note(note: NoteTuning) -> str:
    name = format_accidentals(note.name)
    tuning = format_cents(note.cents) if note.cents else "exactly in tune"
    if note.attempt_count == 1:
        return f"Your {name} was {tuning} when you last recorded it."
    return f"Your {name} averaged {tuning} across {note.attempt_count} takes."


def find_lean(notes: list[NoteTuning]) -> Direction | None:
    """Return the direction in which nearly all `notes` are out of tune."""
    directions = [note.direction for note in notes if abs(note.cents) >= NOTICEABLE_CENTS]
    for direction in set(directions):
        if directions.count(direction) >= max(MIN_LEANING_NOTES, MIN_LEANING_SHARE * len(notes)):
            return direction
    return None


def describe_tuning(player: Player) -> str:
    """Describe the main tuning fault, with its fix."""
    if direction := find_lean(player.note_tunings):
        return (
            f"Nearly all your recorded notes are {direction}, so retune first, and check that the "
            "reference pitch in Settings matches your tuner."
        )
    if not player.note_tunings or not player.note_tunings[0].is_noticeable:
        return ""
    note = player.note_tunings[0]
    return f"{describe_note(note)} {player.get_tuning_fix(note.written_midi, note.direction)}"


def describe_player(player: Player) -> list[str]:
    """Return the whole summary, for a language model."""
    context, transposition = player.context, player.transposition
    lines = [
        f"Instrument: {context.instrument} ({transposition.label}, in {transposition.key}, "
        f"{transposition.clef} clef). Level: {context.level}.",
        f"Daily target: {context.daily_target_min} minutes. "
        f"Today: {player.log.daily_minutes[0]} minutes.",
        describe_week(player) or "No practice is logged in the last seven days.",
        describe_gap(player),
        describe_long_tones(player),
        describe_attempt(scale) if (scale := player.find_latest_attempt("scale")) else "",
        describe_weakest_skill(player),
        describe_trend(player),
        describe_tuning(player),
    ]
    return [line for line in lines if line]
