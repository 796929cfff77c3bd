"""Publication of content/lessons with sample media, at development start-up."""

from sqlmodel import select

from dev.sample_media.storage import SampleMediaStorage
from windway.catalogue.manifest.loader import load_manifests
from windway.catalogue.manifest.problems import ManifestError
from windway.catalogue.models import LessonRow
from windway.catalogue.publishing.service import publish_lessons
from windway.catalogue.publishing.uploads import record_media
from windway.catalogue.schemas import Publication
from windway.context import Context
from windway.music.instruments import load_instruments


def seed_catalogue(context: Context) -> None:
    """Publish the curriculum, or raise ManifestError.

    An instrument whose lessons were published with real videos is left as it is.
    """
    storage = context.services.media_storage
    if not isinstance(storage, SampleMediaStorage):
        raise TypeError("seed_catalogue needs a context with SampleMediaStorage")
    instruments = load_instruments(context.settings.content_directory)
    manifests = load_manifests([context.settings.content_directory / "lessons"], instruments)
    if manifests.problems:
        raise ManifestError(manifests.problems)

    with context.database() as session:
        videos = session.exec(select(LessonRow.instrument, LessonRow.video_key)).all()
    uploaded_instruments = {name for name, key in videos if storage.uploads.has_file(key)}
    lessons = [
        storage.add_samples(lesson, instruments)
        for lesson in manifests.list_valid_lessons()
        if lesson.instrument not in uploaded_instruments
    ]
    if lessons:
        record_media(context, {key: item.duration_sec for key, item in storage.samples.items()})
        publish_lessons(context, Publication(lessons=lessons, allow_withdrawals=True))
