"""The development stand-in for lesson footage."""

from concurrent.futures import ThreadPoolExecutor

import av
import numpy as np
import pytest

from dev.sample_media import storage
from dev.sample_media.script import create_script
from dev.seeding import seed_catalogue
from tests.catalogue.factories import create_lesson
from windway.catalogue.lessons import ManifestLesson
from windway.catalogue.media.probe import probe_video


@pytest.fixture
def lessons(client, context):
    seed_catalogue(context)
    return client.get("/catalogue").json()["lessons"]


def test_seeding_publishes_the_curriculum_without_rendering(lessons, settings):
    assert (len(lessons), settings.media_directory.exists()) == (630, False)


def test_samples_last_12_to_20_seconds(lessons):
    assert {lesson["durationSec"] for lesson in lessons} <= set(range(12, 21))


def test_every_sample_has_tones_that_end_within_it(lessons, instruments):
    for lesson in lessons:
        script = create_script(ManifestLesson(**lesson), instruments)
        assert script.tones[-1].start_sec + script.tones[-1].duration_sec < script.duration_sec


def test_sample_video_is_playable_and_has_the_listed_duration(client, lessons, tmp_path):
    url = client.get(f"/lessons/{lessons[0]['id']}/stream").json()["url"]

    (tmp_path / "sample.mp4").write_bytes(client.get(url).content)

    assert probe_video(tmp_path / "sample.mp4").duration_sec == lessons[0]["durationSec"]


def test_each_lesson_has_its_own_thumbnail(client, lessons):
    responses = [client.get(lesson["thumbPath"]).raise_for_status() for lesson in lessons[:21]]

    assert len({response.content for response in responses}) == 21


def test_seeding_keeps_an_instrument_with_uploaded_videos(client, context, publish_lessons):
    publish_lessons([create_lesson()])

    seed_catalogue(context)

    assert len(client.get("/catalogue?instrument=trumpet").json()["lessons"]) == 1


def test_concurrent_requests_render_once(tmp_path, instruments, monkeypatch):
    rendered_ids = []
    render_thumbnail = storage.render_thumbnail

    def record_rendering(lesson, path):
        rendered_ids.append(lesson.id)
        render_thumbnail(lesson, path)

    monkeypatch.setattr(storage, "render_thumbnail", record_rendering)
    media = storage.SampleMediaStorage(tmp_path)
    key = media.add_samples(ManifestLesson(**create_lesson()), instruments).thumbnail_key

    with ThreadPoolExecutor(8) as executor:
        contents = set(executor.map(lambda _: media.find_file(key).read_bytes(), range(8)))

    assert (rendered_ids, len(contents)) == (["trumpet-1"], 1)


def test_soundtrack_plays_the_exercise_at_sounding_pitch(tmp_path, instruments):
    exercise = {"kind": "longTone", "note": "B4", "durationSec": 8, "dynamic": "mf"}
    media = storage.SampleMediaStorage(tmp_path)
    lesson = media.add_samples(ManifestLesson(**create_lesson(exercise=exercise)), instruments)

    with av.open(media.find_file(lesson.video_key)) as container:
        samples = np.concatenate([frame.to_ndarray()[0] for frame in container.decode(audio=0)])

    frequencies_hz = np.fft.rfftfreq(len(samples), 1 / 44_100)
    # A trumpet's written B4 sounds A4.
    assert frequencies_hz[np.abs(np.fft.rfft(samples)).argmax()] == pytest.approx(442, abs=1)
