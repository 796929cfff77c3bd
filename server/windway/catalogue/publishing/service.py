"""Planning and applying a publication."""

from http import HTTPStatus
from uuid import uuid4

from sqlalchemy.dialects.mysql import insert
from sqlmodel import Session, col, delete, select

from windway.catalogue.lessons import PublishedLesson
from windway.catalogue.models import CatalogueVersion, LessonRow, MediaFile
from windway.catalogue.rules import Violation, find_violations, sort_lessons
from windway.catalogue.schemas import CatalogueChanges, ChangedLesson, Publication, PublicationPlan
from windway.context import Context
from windway.errors import ApiError, ErrorDetail, InvalidRequestError
from windway.music.instruments import load_instruments

MAX_LISTED_KEY_COUNT = 10


class WithdrawalRefusedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "withdrawal_refused"


def plan_publication(context: Context, publication: Publication) -> PublicationPlan:
    with context.database() as session:
        return _create_plan(context, session, publication.lessons)


def publish_lessons(context: Context, publication: Publication) -> CatalogueChanges:
    with context.database.begin() as session:
        # The write locks the version row, which serializes concurrent publications.
        version = uuid4().hex
        session.exec(
            insert(CatalogueVersion)
            .values(id=1, version=version)
            .on_duplicate_key_update(version=version)
        )
        plan = _create_plan(context, session, publication.lessons)
        if plan.missing_media_keys:
            raise InvalidRequestError(f"Media not uploaded: {_join_keys(plan.missing_media_keys)}.")
        if plan.changes.withdrawn_ids and not publication.allow_withdrawals:
            raise WithdrawalRefusedError(
                f"allowWithdrawals is false, but {_join_keys(plan.changes.withdrawn_ids)} "
                "would be withdrawn."
            )
        _write_changes(session, publication.lessons, plan.changes)
    context.catalogue_cache.expire_snapshot()
    return plan.changes


def _create_plan(
    context: Context, session: Session, lessons: list[PublishedLesson]
) -> PublicationPlan:
    instruments = {lesson.instrument for lesson in lessons}
    old_lessons = [PublishedLesson.model_validate(row) for row in session.exec(select(LessonRow))]
    replaced_lessons = [lesson for lesson in old_lessons if lesson.instrument in instruments]
    retained_lessons = [lesson for lesson in old_lessons if lesson.instrument not in instruments]
    _validate_lessons(context, lessons, retained_lessons)

    recorded_keys = set(session.exec(select(MediaFile.media_key)))
    keys = {key for lesson in lessons for key in (lesson.video_key, lesson.thumbnail_key)}
    storage = context.services.media_storage
    missing_keys = [key for key in keys if key not in recorded_keys or not storage.has_file(key)]
    return PublicationPlan(
        changes=_compare_lessons(replaced_lessons, lessons), missing_media_keys=sorted(missing_keys)
    )


def _validate_lessons(
    context: Context, lessons: list[PublishedLesson], retained_lessons: list[PublishedLesson]
) -> None:
    instruments_by_id = {lesson.id: lesson.instrument for lesson in retained_lessons}
    violations = [
        *find_violations(lessons, load_instruments(context.settings.content_directory)),
        *(
            Violation(index, "id", f"a published {instruments_by_id[lesson.id]} lesson has this id")
            for index, lesson in enumerate(lessons)
            if lesson.id in instruments_by_id
        ),
    ]
    if violations:
        raise InvalidRequestError(
            details=[
                ErrorDetail(field=f"body.lessons.{item.index}.{item.field}", message=item.message)
                for item in violations
            ]
        )


def _compare_lessons(
    old_lessons: list[PublishedLesson], new_lessons: list[PublishedLesson]
) -> CatalogueChanges:
    old_by_id = {lesson.id: lesson.model_dump() for lesson in sort_lessons(old_lessons)}
    new_by_id = {lesson.id: lesson.model_dump() for lesson in sort_lessons(new_lessons)}
    added_ids = [lesson_id for lesson_id in new_by_id if lesson_id not in old_by_id]
    changed_lessons = [
        ChangedLesson(id=lesson_id, fields=[name for name in new if new[name] != old[name]])
        for lesson_id, new in new_by_id.items()
        if (old := old_by_id.get(lesson_id, new)) != new
    ]
    return CatalogueChanges(
        added_ids=added_ids,
        changed_lessons=changed_lessons,
        withdrawn_ids=[lesson_id for lesson_id in old_by_id if lesson_id not in new_by_id],
        unchanged_count=len(new_by_id) - len(added_ids) - len(changed_lessons),
    )


def _write_changes(
    session: Session, lessons: list[PublishedLesson], changes: CatalogueChanges
) -> None:
    changed_ids = [lesson.id for lesson in changes.changed_lessons]
    deleted_ids = changed_ids + changes.withdrawn_ids
    inserted_ids = {*changed_ids, *changes.added_ids}
    durations_sec = dict(session.exec(select(MediaFile.media_key, MediaFile.duration_sec)).all())
    rows = [
        lesson.model_dump(by_alias=False) | {"duration_sec": durations_sec[lesson.video_key]}
        for lesson in lessons
        if lesson.id in inserted_ids
    ]
    session.exec(delete(LessonRow).where(col(LessonRow.id).in_(deleted_ids)))
    if rows:
        session.connection().execute(insert(LessonRow), rows)


def _join_keys(keys: list[str]) -> str:
    omitted_count = len(keys) - MAX_LISTED_KEY_COUNT
    listed_keys = ", ".join(keys[:MAX_LISTED_KEY_COUNT])
    return f"{listed_keys} and {omitted_count} more" if omitted_count > 0 else listed_keys
