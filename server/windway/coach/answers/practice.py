"""The answer to "what should I practise?"."""

from dataclasses import dataclass

from windway.coach.answers import figures
from windway.coach.answers.answer import Answer
from windway.coach.answers.wording import format_exercise, join_sentences
from windway.coach.language.question import Question
from windway.coach.player import Player, shift_exercise
from windway.coach.schemas import CoachAttempt
from windway.coach.summary import Skill, find_drift, find_weakest_skill, get_skill_scores
from windway.music.exercises import ExercisePreset, ScalePreset
from windway.music.notes import format_accidentals

MASTERED_SCORE = 95
TEMPO_STEP_BPM = 4
SLOW_DOWN_BPM = 12
DURATION_STEP_SEC = 2
MIN_TEMPO_BPM, MAX_TEMPO_BPM = 40, 160
MAX_LONG_TONE_SEC = 30


@dataclass(frozen=True)
class Focus:
    """The one thing to work on, and the guide topic that explains it."""

    advice: str
    exercise: ExercisePreset
    topic_id: str


def recommend_practice(question: Question, player: Player) -> Answer:
    if not player.attempts:
        return _recommend_first_recording(player)
    focus = choose_focus(player, player.attempts)
    scale = player.find_latest_attempt("scale")
    entry = player.entries[focus.topic_id]
    tuning = figures.describe_tuning(player)
    return Answer(
        paragraphs=(
            figures.describe_attempt(scale) if scale else "",
            figures.describe_long_tones(player),
            join_sentences(figures.describe_gap(player), focus.advice),
        ),
        why=join_sentences(figures.describe_weakest_skill(player), entry.why),
        more=join_sentences(entry.more, "" if tuning in focus.advice else tuning),
        exercises=(focus.exercise,),
        lesson_words=entry.lesson_words,
    )


def _recommend_first_recording(player: Player) -> Answer:
    long_tone, scale = player.create_long_tone(), player.create_scale()
    findings = figures.describe_long_tones(player) or join_sentences(
        figures.describe_week(player),
        f"I have no {player.context.instrument} takes of yours to go on yet.",
    )
    advice = (
        f"Today, record a {format_exercise(long_tone)} for {long_tone.duration_sec} seconds, then "
        f"the {format_exercise(scale)} at {scale.tempo} BPM. Finish with a piece that you enjoy."
    )
    return Answer(
        paragraphs=(findings, join_sentences(figures.describe_gap(player), advice)),
        why="A long tone shows how steady your air is, and a scale shows your tuning and rhythm. "
        "With both, I can tell you which needs the most work.",
        more=player.entries["long-tones"].more,
        exercises=(long_tone, scale),
        lesson_words=player.entries["long-tones"].lesson_words,
    )


def choose_focus(player: Player, attempts: list[CoachAttempt], skill: Skill | None = None) -> Focus:
    """Work on `skill`, or else on the weakest one in `attempts`, which is not empty."""
    if skill is None:
        if _has_mastered_latest(attempts):
            return _raise_difficulty(attempts[0])
        skill, _ = find_weakest_skill(attempts)
    attempt = next(item for item in attempts if skill in get_skill_scores(item))
    exercise = shift_exercise(attempt.exercise, 0)
    if exercise.kind == "longTone" and find_drift(attempt):
        advice = (
            f"Drifting pitch is usually the air changing speed. Today, hold "
            f"{format_accidentals(exercise.note)} for {exercise.duration_sec} seconds, three "
            "times, and think of blowing through the end of the note."
        )
        return Focus(advice, exercise, "pitch-drift")
    if skill in ("pitch", "sustain") and (tuning := figures.describe_tuning(player)):
        long_tone = player.create_long_tone(player.note_tunings[0].name)
        advice = f"Work on tuning. {tuning} Check it with a {format_exercise(long_tone)}."
        return Focus(advice, long_tone, "tuning")
    if exercise.kind == "scale" and skill != "tone":
        return _slow_scale(attempt, exercise, skill)
    long_tone_exercise = exercise if exercise.kind == "longTone" else player.create_long_tone()
    advice = (
        f"Work on {skill} with a {format_exercise(long_tone_exercise)}. Take a full breath, and "
        "keep the pitch and the volume level to the very end. Do it three times, with rests."
    )
    return Focus(advice, long_tone_exercise, "wobble" if skill == "tone" else "long-tones")


def _has_mastered_latest(attempts: list[CoachAttempt]) -> bool:
    """Whether the latest scale and the latest long tone reach MASTERED_SCORE in every skill."""
    latest_by_kind = {attempt.exercise.kind: attempt for attempt in reversed(attempts)}
    return all(
        min(get_skill_scores(attempt).values()) >= MASTERED_SCORE
        for attempt in latest_by_kind.values()
    )


def _slow_scale(attempt: CoachAttempt, scale: ScalePreset, skill: Skill) -> Focus:
    tempo = max(MIN_TEMPO_BPM, scale.tempo - SLOW_DOWN_BPM)
    slower_scale = scale.model_copy(update={"tempo": tempo})
    task = f"Play the {format_exercise(scale)} at {tempo} BPM"
    if skill == "rhythm":
        advice = (
            f'Work on rhythm. {task}, counting "one and two and" so that each note lands on time.'
        )
        return Focus(advice, slower_scale, "rushing")
    if any(result.status != "detected" for result in attempt.note_results):
        advice = f"Some notes were wrong or unclear. {task}, naming each note to yourself first."
        return Focus(advice, slower_scale, "scales")
    return Focus(f"Work on pitch. {task}, hearing each note first.", slower_scale, "tuning")


def _raise_difficulty(attempt: CoachAttempt) -> Focus:
    exercise = shift_exercise(attempt.exercise, 0)
    praise = f"Your {format_exercise(exercise)} is secure."
    if exercise.kind == "scale":
        tempo = min(MAX_TEMPO_BPM, exercise.tempo + TEMPO_STEP_BPM)
        advice = f"{praise} Try it at {tempo} BPM, then move on to a new key."
        return Focus(advice, exercise.model_copy(update={"tempo": tempo}), "scales")
    duration_sec = min(MAX_LONG_TONE_SEC, exercise.duration_sec + DURATION_STEP_SEC)
    advice = f"{praise} Hold it for {duration_sec} seconds, then try a higher note."
    return Focus(advice, exercise.model_copy(update={"duration_sec": duration_sec}), "long-tones")
