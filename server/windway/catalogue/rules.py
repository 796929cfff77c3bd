"""Rules over a list of lessons. The publish command and the server apply the same ones."""

from collections import Counter
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from typing import TypeVar, get_args

from windway.catalogue.lessons import AuthoredLesson, PartialLesson
from windway.music.instruments import InstrumentTable
from windway.music.ranges import validate_preset_range
from windway.music.types import Instrument, Level

FREE_LESSONS_PER_CATEGORY = 3

_INSTRUMENTS = get_args(Instrument)
_LEVELS = get_args(Level)

LessonT = TypeVar("LessonT", bound=AuthoredLesson)


@dataclass(frozen=True)
class Violation:
    index: int
    field: str
    message: str
    conflict_index: int | None = None
    """For a duplicate, the index of the lesson that has the value first."""


def find_violations(
    lessons: Sequence[AuthoredLesson | PartialLesson], instruments: InstrumentTable
) -> Iterator[Violation]:
    """Yield each duplicate id, duplicate order and exercise out of range.

    A rule is skipped for a lesson that lacks one of the fields it reads.
    """
    indexes_by_id: dict[str | None, int] = {}
    indexes_by_position: dict[tuple[Instrument | None, Level | None, int | None], int] = {}
    for index, lesson in enumerate(lessons):
        first_index = indexes_by_id.setdefault(lesson.id, index)
        if first_index != index and lesson.id is not None:
            yield Violation(index, "id", f"duplicate id {lesson.id}", first_index)

        position = (lesson.instrument, lesson.level, lesson.order)
        first_index = indexes_by_position.setdefault(position, index)
        if first_index != index and None not in position:
            message = (
                f"duplicate order {lesson.order} in {lesson.level} {lesson.instrument}, "
                f"also used by {lessons[first_index].id or 'another lesson'}"
            )
            yield Violation(index, "order", message, first_index)

        if lesson.exercise is not None and lesson.instrument is not None:
            transposition = instruments.get_default_transposition(lesson.instrument)
            try:
                validate_preset_range(lesson.exercise, transposition)
            except ValueError as error:
                yield Violation(index, "exercise", str(error))


def sort_lessons(lessons: Iterable[LessonT]) -> list[LessonT]:
    """Sort by instrument, level and order."""
    return sorted(
        lessons,
        key=lambda lesson: (
            _INSTRUMENTS.index(lesson.instrument),
            _LEVELS.index(lesson.level),
            lesson.order,
        ),
    )


def derive_free_ids(lessons: Iterable[AuthoredLesson]) -> set[str]:
    """Return the ids of the first lessons of each instrument and category, by level and order."""
    lesson_counts: Counter[tuple[str, str]] = Counter()
    free_ids = set()
    for lesson in sort_lessons(lessons):
        lesson_counts[lesson.instrument, lesson.category] += 1
        if lesson_counts[lesson.instrument, lesson.category] <= FREE_LESSONS_PER_CATEGORY:
            free_ids.add(lesson.id)
    return free_ids
