"""The links under a reply: preset exercises, and a lesson from the published catalogue."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import get_args

from sqlmodel import Session, select

from windway.catalogue.models import LessonRow
from windway.coach.answers.answer import Answer
from windway.coach.answers.wording import format_scale_name
from windway.coach.player import Player, shift_exercise
from windway.coach.schemas import CoachExerciseLink, CoachLessonLink, CoachLink
from windway.music.exercises import ExercisePreset
from windway.music.notes import format_accidentals
from windway.music.ranges import validate_preset_range
from windway.music.types import Instrument, Level


@dataclass(frozen=True)
class LessonTitle:
    id: str
    title: str
    level: str


def list_lessons(session: Session, instrument: Instrument) -> list[LessonTitle]:
    """Return the lessons that teach a skill. A piece's title says little about what it teaches."""
    rows = session.exec(
        select(LessonRow.id, LessonRow.title, LessonRow.level)
        .where(LessonRow.instrument == instrument, LessonRow.category != "repertoire")
        .order_by("order")
    )
    return [LessonTitle(*row) for row in rows]


def create_links(answer: Answer, player: Player, lessons: Sequence[LessonTitle]) -> list[CoachLink]:
    links: list[CoachLink] = []
    for exercise in answer.exercises:
        try:
            validate_preset_range(exercise, player.transposition)
        except ValueError:
            continue
        preset = shift_exercise(exercise, -player.clef_shift)
        label = _format_label(exercise)
        links.append(CoachExerciseLink(kind="exercise", exercise=preset, label=label))
    if lesson := _find_lesson(answer.lesson_words, player, lessons):
        links.append(CoachLessonLink(kind="lesson", lesson_id=lesson.id, label=lesson.title))
    return links


def _format_label(exercise: ExercisePreset) -> str:
    if exercise.kind == "longTone":
        return f"Long tone · {format_accidentals(exercise.note)}, {exercise.duration_sec} s"
    return f"Scale · {format_scale_name(exercise)}, {exercise.tempo} BPM"


def _find_lesson(
    lesson_words: Sequence[str], player: Player, lessons: Sequence[LessonTitle]
) -> LessonTitle | None:
    """Return a lesson with one of `lesson_words` at the start of a word of its title.

    Earlier words and nearer levels rank higher. A lesson two levels above the player is left out.
    """
    levels = get_args(Level)
    candidates = []
    for lesson in lessons:
        levels_above = levels.index(lesson.level) - levels.index(player.context.level)
        candidates += [
            ((abs(levels_above) + index, index), lesson)
            for index, words in enumerate(lesson_words)
            if f" {words}" in f" {lesson.title.lower()}" and levels_above <= 1
        ]
    return min(candidates, key=lambda candidate: candidate[0])[1] if candidates else None
