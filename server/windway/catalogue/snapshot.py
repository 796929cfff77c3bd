"""One version of the catalogue, with every response body encoded in advance."""

import gzip
import hashlib
from dataclasses import dataclass
from typing import get_args

from sqlmodel import Session, select

from windway.catalogue.lessons import Lesson, PublishedLesson
from windway.catalogue.models import CatalogueVersion, LessonRow
from windway.catalogue.rules import derive_free_ids, sort_lessons
from windway.catalogue.schemas import Catalogue
from windway.music.types import Instrument

THUMBNAIL_PATH = "/media/thumbnails/{key}"
ETAG_LENGTH = 32


@dataclass(frozen=True)
class EncodedCatalogue:
    json_body: bytes
    gzip_body: bytes
    opaque_tag: str
    """The entity tag with its quotes and without `W/`. It depends only on `json_body`."""


@dataclass(frozen=True)
class LessonVideo:
    key: str
    duration_sec: int
    is_free: bool


@dataclass(frozen=True)
class CatalogueSnapshot:
    version: str | None
    catalogues: dict[Instrument | None, EncodedCatalogue]
    """By instrument. The key None holds every instrument."""
    videos_by_lesson_id: dict[str, LessonVideo]


def read_version(session: Session) -> str | None:
    return session.exec(select(CatalogueVersion.version)).first()


def load_snapshot(session: Session) -> CatalogueSnapshot:
    # The version is read first: a publication between the two reads then causes one more reload,
    # where the other order would label the old lessons with the new version.
    version = read_version(session)
    rows = {row.id: row for row in session.exec(select(LessonRow))}
    published_lessons = sort_lessons(PublishedLesson.model_validate(row) for row in rows.values())
    free_ids = derive_free_ids(published_lessons)
    lessons = [
        Lesson(
            **lesson.model_dump(exclude={"video_key", "thumbnail_key"}),
            duration_sec=rows[lesson.id].duration_sec,
            free=lesson.id in free_ids,
            thumb_path=THUMBNAIL_PATH.format(key=lesson.thumbnail_key),
        )
        for lesson in published_lessons
    ]
    catalogues = {
        instrument: _encode_catalogue([item for item in lessons if item.instrument == instrument])
        for instrument in get_args(Instrument)
    }
    catalogues[None] = _encode_catalogue(lessons)
    videos = {
        row.id: LessonVideo(row.video_key, row.duration_sec, is_free=row.id in free_ids)
        for row in rows.values()
    }
    return CatalogueSnapshot(version, catalogues, videos)


def _encode_catalogue(lessons: list[Lesson]) -> EncodedCatalogue:
    json_body = Catalogue(lessons=lessons).model_dump_json().encode()
    digest = hashlib.sha256(json_body).hexdigest()[:ETAG_LENGTH]
    return EncodedCatalogue(json_body, gzip.compress(json_body, mtime=0), f'"{digest}"')
