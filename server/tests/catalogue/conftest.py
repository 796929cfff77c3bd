import pytest

from dev.settings import CONTENT_DIRECTORY
from tests.catalogue.factories import (
    EDITOR_HEADERS,
    EDITOR_KEY,
    compute_content_key,
    create_image,
    write_video,
)
from windway.music.instruments import load_instruments


@pytest.fixture
def settings_overrides(tmp_path):
    return {"media_directory": tmp_path / "storage", "editor_key": EDITOR_KEY}


@pytest.fixture(scope="session")
def instruments():
    return load_instruments(CONTENT_DIRECTORY)


@pytest.fixture(scope="session")
def video_content(tmp_path_factory):
    """A playable video of two seconds."""
    return write_video(tmp_path_factory.mktemp("video") / "lesson.mp4").read_bytes()


@pytest.fixture
def media_directory(tmp_path, video_content):
    """The editor's directory, holding lesson.mp4."""
    directory = tmp_path / "media"
    directory.mkdir()
    (directory / "lesson.mp4").write_bytes(video_content)
    return directory


@pytest.fixture
def upload_file(client):
    def send_upload(collection, key, content):
        url = f"/publishing/{collection}/{key}"
        return client.put(url, files={"file": content}, headers=EDITOR_HEADERS)

    return send_upload


@pytest.fixture
def media_keys(upload_file, video_content):
    """Upload one video and one thumbnail, and return the lesson fields that name them."""
    image = create_image()
    keys = {
        "videoKey": compute_content_key(video_content, "mp4"),
        "thumbnailKey": compute_content_key(image, "jpg"),
    }
    upload_file("videos", keys["videoKey"], video_content).raise_for_status()
    upload_file("thumbnails", keys["thumbnailKey"], image).raise_for_status()
    return keys


@pytest.fixture
def publish_lessons(client, media_keys):
    def send_publication(lessons, **options):
        body = {"lessons": [media_keys | lesson for lesson in lessons], **options}
        return client.put("/publishing/catalogue", json=body, headers=EDITOR_HEADERS)

    return send_publication
