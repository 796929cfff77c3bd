"""Media storage that renders a lesson's sample files on first request."""

import hashlib
from collections.abc import Callable
from dataclasses import dataclass
from functools import cache, partial
from pathlib import Path
from threading import Lock

from dev.sample_media.script import create_script
from dev.sample_media.thumbnail import render_thumbnail
from dev.sample_media.video import render_video
from windway.catalogue.lessons import ManifestLesson, PublishedLesson
from windway.catalogue.media.storage import DirectoryMediaStorage
from windway.music.instruments import InstrumentTable


@dataclass(frozen=True)
class Sample:
    render: Callable[[Path], None]
    duration_sec: int | None
    lock: Lock


class SampleMediaStorage:
    """Serves samples from a cache directory, and passes every other key to `uploads`."""

    def __init__(self, media_directory: Path) -> None:
        self.uploads = DirectoryMediaStorage(media_directory)
        self.samples: dict[str, Sample] = {}
        self._cache = DirectoryMediaStorage(media_directory / "samples")

    def add_samples(self, lesson: ManifestLesson, instruments: InstrumentTable) -> PublishedLesson:
        """Reserve keys for the sample video and thumbnail of `lesson`, without rendering them."""
        digest = hashlib.sha256(_hash_renderer() + lesson.model_dump_json().encode()).hexdigest()
        video_key, thumbnail_key = f"{digest}.mp4", f"{digest}.jpg"
        duration_sec = create_script(lesson, instruments).duration_sec
        self.samples[video_key] = Sample(
            partial(render_video, lesson, instruments), duration_sec, Lock()
        )
        self.samples[thumbnail_key] = Sample(partial(render_thumbnail, lesson), None, Lock())
        return lesson.attach_media(video_key, thumbnail_key)

    def has_file(self, key: str) -> bool:
        return key in self.samples or self.uploads.has_file(key)

    def find_file(self, key: str) -> Path | None:
        sample = self.samples.get(key)
        if sample is None:
            return self.uploads.find_file(key)
        # A player sends several requests at once. One renders and the others wait for it.
        with sample.lock:
            if not self._cache.has_file(key):
                staging_path = self._cache.create_staging_path()
                sample.render(staging_path)
                self._cache.store_file(staging_path, key)
        return self._cache.find_file(key)

    def create_staging_path(self) -> Path:
        return self.uploads.create_staging_path()

    def store_file(self, staging_path: Path, key: str) -> None:
        self.uploads.store_file(staging_path, key)


@cache
def _hash_renderer() -> bytes:
    """Digest this package's source. Clients cache a key forever, so new code needs new keys."""
    paths = sorted(Path(__file__).parent.glob("*.py"))
    return hashlib.sha256(b"".join(path.read_bytes() for path in paths)).digest()
