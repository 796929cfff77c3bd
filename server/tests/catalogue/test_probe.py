import os

import pytest
from PIL import Image

from tests.catalogue.factories import create_image, write_video
from windway.catalogue.media.limits import MAX_VIDEO_BYTES
from windway.catalogue.media.probe import InvalidMediaError, probe_thumbnail, probe_video
from windway.catalogue.publisher.thumbnails import extract_thumbnail


@pytest.fixture
def path(tmp_path):
    return tmp_path / "file"


def test_duration_comes_from_the_video(path):
    assert probe_video(write_video(path, duration_sec=7)).duration_sec == 7


def test_portrait_full_hd_is_accepted(path):
    write_video(path, size=(1080, 1920), frame_rate=1)

    assert probe_video(path).key.endswith(".mp4")


@pytest.mark.parametrize(
    ("options", "expected_text"),
    [
        ({"video_codec": "mpeg4"}, "video codec mpeg4"),
        ({"pixel_format": "yuv444p"}, "pixel format yuv444p"),
        ({"pixel_format": "yuv420p10le"}, "pixel format yuv420p10le"),
        ({"size": (1922, 36)}, "limit is 1920x1080"),
        ({"frame_rate": 120}, "120 frames a second"),
        ({"audio_codec": "ac3"}, "audio codec ac3"),
        ({"audio_codec": None}, "no audio track"),
        ({"audio_layout": "5.1"}, "6 audio channels"),
    ],
)
def test_video_that_phones_cannot_play_is_refused(path, options, expected_text):
    with pytest.raises(InvalidMediaError, match=expected_text):
        probe_video(write_video(path, **options))


def test_truncated_video_is_refused(path, video_content):
    path.write_bytes(video_content[:-10])

    with pytest.raises(InvalidMediaError, match="truncated"):
        probe_video(path)


def test_playlist_of_another_file_is_not_a_video(path, media_directory):
    path.write_text("ffconcat version 1.0\nfile media/lesson.mp4\n")

    with pytest.raises(InvalidMediaError, match="not a readable MP4"):
        probe_video(path)


def test_oversized_video_is_refused(path):
    path.touch()
    os.truncate(path, MAX_VIDEO_BYTES + 1)

    with pytest.raises(InvalidMediaError, match="limit is 2,048"):
        probe_video(path)


@pytest.mark.parametrize(
    ("image_format", "extension"), [("JPEG", ".jpg"), ("PNG", ".png"), ("WEBP", ".webp")]
)
def test_thumbnail_extension_comes_from_its_content(path, image_format, extension):
    path.write_bytes(create_image(image_format))

    assert probe_thumbnail(path).key.endswith(extension)


@pytest.mark.parametrize(
    "content",
    [b"", create_image("GIF"), create_image()[:-40], create_image(size=(4097, 8))],
    ids=["empty", "gif", "truncated", "too wide"],
)
def test_invalid_thumbnail_is_refused(path, content):
    path.write_bytes(content)

    with pytest.raises(InvalidMediaError):
        probe_thumbnail(path)


def test_thumbnail_of_a_rotated_video_is_upright(path, tmp_path):
    write_video(path, size=(64, 36), rotation_degrees=90)

    extract_thumbnail(path, tmp_path / "thumbnail.jpg")

    with Image.open(tmp_path / "thumbnail.jpg") as image:
        assert image.size == (36, 64)
