"""A timed plan for one session."""

from dataclasses import dataclass
from itertools import pairwise

from windway.coach.answers import figures
from windway.coach.answers.answer import Answer
from windway.coach.answers.practice import choose_focus
from windway.coach.answers.wording import format_count, format_exercise, join_sentences
from windway.coach.language.question import Question
from windway.coach.player import Player
from windway.music.exercises import ExercisePreset
from windway.music.notes import format_accidentals
from windway.music.types import Level

MAX_PLAN_MINUTES: dict[Level, int] = {"beginner": 60, "intermediate": 90, "advanced": 90}
MIN_TARGET_REMAINDER_MINUTES = 5
QUICK_PLAN_MINUTES = 10
EXERCISE_WEIGHT = 2.0
FOCUS_WEIGHT_BONUS = 1.0

MUSIC_TASKS: dict[Level, str] = {
    "beginner": "Your current tune, two bars at a time, then straight through.",
    "intermediate": "The hardest bars of your piece, slowly, then back in their phrase.",
    "advanced": "The hardest passage in your repertoire, from half speed up, then in context.",
}


@dataclass(frozen=True)
class Block:
    task: str
    weight: float
    min_plan_minutes: int
    """Shorter plans leave this block out."""


def create_plan(question: Question, player: Player) -> Answer:
    minutes, opening = _choose_length(question, player)
    focus = choose_focus(player, player.attempts).exercise if player.attempts else None
    long_tone = focus if focus and focus.kind == "longTone" else player.create_long_tone()
    scale = focus if focus and focus.kind == "scale" else player.create_scale()
    blocks = [
        Block(
            f"Long tones on {format_accidentals(long_tone.note)}, {long_tone.duration_sec} "
            "seconds each, with a full breath.",
            _get_weight(long_tone, focus),
            min_plan_minutes=0,
        ),
        Block(
            f"The {format_exercise(scale)} at {scale.tempo} BPM, slurred and then tongued.",
            _get_weight(scale, focus),
            min_plan_minutes=4,
        ),
        Block("A study, or the technique that you find hardest.", 3, min_plan_minutes=40),
        Block("Rest, with the instrument down.", 1, min_plan_minutes=30),
        Block(MUSIC_TASKS[player.context.level], 4, min_plan_minutes=8),
        Block("Rest again, and stretch.", 1, min_plan_minutes=60),
        Block("Sight-read something easy, without stopping.", 1.2, min_plan_minutes=25),
        Block("Play something that you enjoy.", 1.3, min_plan_minutes=15),
    ]
    blocks = [block for block in blocks if minutes >= block.min_plan_minutes]
    lengths = _divide_minutes(minutes, [block.weight for block in blocks])
    lines = [f"{length} min: {block.task}" for length, block in zip(lengths, blocks, strict=True)]
    reason = figures.describe_weakest_skill(player) or (
        figures.describe_attempt(player.attempts[0]) if player.attempts else ""
    )
    if focus:
        reason = f"{reason} So give the {format_exercise(focus)} your best attention."
    return Answer(
        paragraphs=(join_sentences(figures.describe_gap(player), opening), *lines, reason),
        why="Long tones settle your air, a scale joins it to your fingers, and music puts both "
        "to use. Short blocks keep your attention and your lips fresh.",
        more=player.entries["practice-method"].answer,
        exercises=(long_tone, scale) if len(blocks) > 1 else (long_tone,),
    )


def _choose_length(question: Question, player: Player) -> tuple[int, str]:
    """Return the plan's minutes and its opening sentence."""
    target = player.context.daily_target_min
    remainder = target - player.log.daily_minutes[0]
    if question.minutes:
        minutes, suffix = question.minutes, ""
    elif question.has_word("quick", "short", "little"):
        minutes, suffix = min(target, QUICK_PLAN_MINUTES), ""
    elif MIN_TARGET_REMAINDER_MINUTES <= remainder < target:
        minutes, suffix = remainder, ", which is what is left of today's target"
    else:
        minutes, suffix = target, ", your daily target"
    limit = MAX_PLAN_MINUTES[player.context.level]
    if minutes > limit:
        return limit, f"That is a lot for one go, so here are {limit} minutes. Do the rest later."
    return minutes, f"Here is a plan for {format_count(minutes, 'minute')}{suffix}."


def _get_weight(exercise: ExercisePreset, focus: ExercisePreset | None) -> float:
    return EXERCISE_WEIGHT + (FOCUS_WEIGHT_BONUS if exercise == focus else 0)


def _divide_minutes(total: int, weights: list[float]) -> list[int]:
    """Split `total` by `weights` into whole minutes that add up to it."""
    boundaries = [
        round(total * sum(weights[:index]) / sum(weights)) for index in range(len(weights) + 1)
    ]
    return [end - start for start, end in pairwise(boundaries)]
