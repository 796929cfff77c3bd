"""Local validation of manifests and their media, before anything is sent."""

from collections.abc import Callable, Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from tempfile import mkdtemp

from windway.catalogue.lessons import PublishedLesson
from windway.catalogue.manifest.entries import ManifestEntry, ValidEntry
from windway.catalogue.manifest.loader import Manifests
from windway.catalogue.manifest.problems import ManifestError, Problem
from windway.catalogue.media.probe import (
    InvalidMediaError,
    MediaInfo,
    probe_thumbnail,
    probe_video,
)
from windway.catalogue.publisher.media_directory import (
    MediaDirectory,
    MediaNotFoundError,
    MediaPathError,
)
from windway.catalogue.publisher.thumbnails import extract_thumbnail

PROBE_THREAD_COUNT = 4


@dataclass(frozen=True)
class LocalFile:
    path: Path
    info: MediaInfo


@dataclass(frozen=True)
class PreparedLesson:
    entry: ValidEntry
    video: LocalFile
    thumbnail: LocalFile
    is_thumbnail_generated: bool

    def to_published_lesson(self) -> PublishedLesson:
        return self.entry.lesson.attach_media(self.video.info.key, self.thumbnail.info.key)


def prepare_lessons(
    manifests: Manifests,
    media_directory: MediaDirectory,
    thumbnail_directory: Path,
    on_lesson_checked: Callable[[], None],
) -> list[PreparedLesson]:
    """Probe each lesson's media, and write missing thumbnails to `thumbnail_directory`.

    Raise ManifestError with the problems of both the manifests and the media.
    """
    problems = list(manifests.problems)

    def prepare_lesson(entry: ManifestEntry) -> PreparedLesson | None:
        video = thumbnail = None
        is_thumbnail_generated = False
        video_path, thumb_path = entry.lesson.video_path, entry.lesson.thumb_path
        with _collect_problem(problems, entry, "videoPath", video_path):
            video = _find_video(media_directory, video_path)
        with _collect_problem(problems, entry, "thumbPath", thumb_path or video_path):
            thumbnail = _find_thumbnail(media_directory, thumb_path)
            if video and not thumbnail:
                thumbnail = _generate_thumbnail(video.path, thumbnail_directory)
                is_thumbnail_generated = True
        on_lesson_checked()
        if not isinstance(entry, ValidEntry) or not video or not thumbnail:
            return None
        return PreparedLesson(entry, video, thumbnail, is_thumbnail_generated)

    with ThreadPoolExecutor(PROBE_THREAD_COUNT) as executor:
        lessons = [lesson for lesson in executor.map(prepare_lesson, manifests.entries) if lesson]
    if problems:
        raise ManifestError(problems)
    return lessons


@contextmanager
def _collect_problem(
    problems: list[Problem], entry: ManifestEntry, field: str, media_path: str | None
) -> Iterator[None]:
    location = entry.locate_field(field)
    try:
        yield
    except (MediaPathError, InvalidMediaError) as error:
        problems.append(Problem(location, f"{media_path} {error}"))
    except OSError as error:
        problems.append(Problem(location, f"{media_path} cannot be read: {error.strerror}"))


def _find_video(media_directory: MediaDirectory, video_path: str | None) -> LocalFile | None:
    if video_path is None:
        return None
    path = media_directory.resolve_file(video_path)
    return LocalFile(path, probe_video(path))


def _find_thumbnail(media_directory: MediaDirectory, thumb_path: str | None) -> LocalFile | None:
    if thumb_path is not None:
        with suppress(MediaNotFoundError):
            path = media_directory.resolve_file(thumb_path)
            return LocalFile(path, probe_thumbnail(path))
    return None


def _generate_thumbnail(video_path: Path, thumbnail_directory: Path) -> LocalFile:
    # Videos in different directories can share a name.
    path = Path(mkdtemp(dir=thumbnail_directory)) / f"{video_path.stem}.jpg"
    extract_thumbnail(video_path, path)
    return LocalFile(path, probe_thumbnail(path))
