"""The text that the publish command prints."""

import re
from collections.abc import Iterator

from windway.catalogue.manifest.problems import Problem
from windway.catalogue.media.limits import format_size
from windway.catalogue.publisher.client import PublishingError
from windway.catalogue.publisher.preparation import LocalFile, PreparedLesson
from windway.catalogue.schemas import CatalogueChanges

_FIELD_LABELS = {"videoKey": "video file", "thumbnailKey": "thumbnail file"}


def format_count(count: int, noun: str) -> str:
    return f"{count} {noun}" if count == 1 else f"{count} {noun}s"


def describe_lessons(lessons: list[PreparedLesson]) -> Iterator[str]:
    """List each lesson as it was read."""
    for prepared in lessons:
        lesson = prepared.entry.lesson
        minutes, seconds = divmod(prepared.video.info.duration_sec or 0, 60)
        yield (
            f"  {lesson.id}: {lesson.instrument}, {lesson.level} {lesson.order}, "
            f"{lesson.category}, {minutes}:{seconds:02}, {lesson.title}"
        )


def describe_validation(lessons: list[PreparedLesson]) -> Iterator[str]:
    for prepared in lessons:
        thumb_path = prepared.entry.lesson.thumb_path
        if prepared.is_thumbnail_generated and thumb_path:
            location = prepared.entry.locate_field("thumbPath")
            yield f"{location}: {thumb_path} does not exist; using a frame of the video"
    instruments = sorted({prepared.entry.lesson.instrument for prepared in lessons})
    yield f"Validated {format_count(len(lessons), 'lesson')} for {', '.join(instruments)}."


def describe_changes(changes: CatalogueChanges) -> Iterator[str]:
    yield from (f"  added      {lesson_id}" for lesson_id in changes.added_ids)
    for lesson in changes.changed_lessons:
        fields = ", ".join(_FIELD_LABELS.get(field, field) for field in lesson.fields)
        yield f"  changed    {lesson.id} ({fields})"
    yield from (f"  withdrawn  {lesson_id}" for lesson_id in changes.withdrawn_ids)
    yield f"Lessons: {summarize_changes(changes)}. Other instruments stay as they are."


def summarize_changes(changes: CatalogueChanges) -> str:
    return (
        f"{len(changes.added_ids)} added, {len(changes.changed_lessons)} changed, "
        f"{len(changes.withdrawn_ids)} withdrawn, {changes.unchanged_count} unchanged"
    )


def describe_uploads(uploads: list[LocalFile], file_count: int) -> str:
    size = format_size(sum(file.info.size_bytes for file in uploads))
    return f"Files: {len(uploads)} to upload ({size}), {file_count - len(uploads)} on the server."


def describe_refusal(error: PublishingError, lessons: list[PreparedLesson]) -> Iterator[str]:
    """Give the server's findings the manifest positions of the lessons that they concern."""
    yield str(error)
    for detail in error.details:
        if match := re.fullmatch(r"body\.lessons\.(\d+)\.(.+)", detail.field):
            yield str(Problem(lessons[int(match[1])].entry.locate_field(match[2]), detail.message))
        else:
            yield f"{detail.field}: {detail.message}"
