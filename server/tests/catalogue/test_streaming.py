from datetime import datetime, timedelta

import pytest
from httpx import URL

from tests.catalogue.factories import compute_content_key, create_image, create_lesson, write_video
from tests.support import get_error

FREE_URL = "/lessons/trumpet-1/stream"
LOCKED_URL = "/lessons/trumpet-4/stream"


@pytest.fixture(autouse=True)
def _publish_four_lessons(publish_lessons):
    publish_lessons([create_lesson(order) for order in range(1, 5)]).raise_for_status()


@pytest.fixture
def stream(client):
    return client.get(FREE_URL).json()


def test_free_lesson_plays_without_a_token(client, stream, video_content):
    response = client.get(stream["url"])

    assert (response.content, response.headers["Content-Type"]) == (video_content, "video/mp4")


def test_stream_response_is_not_cacheable(client):
    assert client.get(FREE_URL).headers["Cache-Control"] == "no-store"


def test_free_lesson_ignores_an_invalid_token(client):
    assert client.get(FREE_URL, headers={"Authorization": "Bearer expired"}).status_code == 200


def test_locked_lesson_is_refused_without_a_token(client):
    assert get_error(client.get(LOCKED_URL)) == (403, "premium_required")


def test_locked_lesson_is_refused_without_premium(client, guest):
    assert get_error(client.get(LOCKED_URL, headers=guest.headers)) == (403, "premium_required")


def test_locked_lesson_reports_an_invalid_token(client):
    response = client.get(LOCKED_URL, headers={"Authorization": "Bearer expired"})

    assert get_error(response) == (401, "invalid_token")


def test_locked_lesson_plays_with_premium(client, premium_guest, video_content):
    url = client.get(LOCKED_URL, headers=premium_guest.headers).json()["url"]

    assert client.get(url).content == video_content


def test_withdrawn_lesson_is_not_found(client, publish_lessons):
    publish_lessons([create_lesson(2)], allowWithdrawals=True)

    assert get_error(client.get(FREE_URL)) == (404, "not_found")


def test_issued_url_outlives_a_withdrawal(client, stream, publish_lessons):
    publish_lessons([create_lesson(2)], allowWithdrawals=True)

    assert client.get(stream["url"]).status_code == 200


@pytest.mark.parametrize(
    ("byte_range", "expected_slice"),
    [("0-1", slice(0, 2)), ("100-", slice(100, None)), ("-50", slice(-50, None))],
)
def test_range_request_gets_those_bytes(client, stream, video_content, byte_range, expected_slice):
    response = client.get(stream["url"], headers={"Range": f"bytes={byte_range}"})

    assert (response.status_code, response.content) == (206, video_content[expected_slice])


def test_range_past_the_end_is_416(client, stream):
    assert client.get(stream["url"], headers={"Range": "bytes=99999999-"}).status_code == 416


def test_head_gives_the_length_and_range_support(client, stream, video_content):
    headers = client.head(stream["url"]).headers

    assert (int(headers["Content-Length"]), headers["Accept-Ranges"]) == (
        len(video_content),
        "bytes",
    )


@pytest.mark.parametrize("method", ["GET", "HEAD"])
@pytest.mark.parametrize(
    "changes",
    [
        {"signature": ""},
        {"signature": "0" * 64},
        {"signature": "é"},
        {"expires": "9999999999"},
        {"expires": "never"},
    ],
    ids=str,
)
def test_altered_url_is_refused(client, stream, method, changes):
    url = URL(stream["url"]).copy_merge_params(changes)

    assert client.request(method, str(url)).status_code == 403


def test_signature_is_valid_for_one_video(client, stream, upload_file, tmp_path):
    content = write_video(tmp_path / "other.mp4", duration_sec=3).read_bytes()
    key = compute_content_key(content, "mp4")
    upload_file("videos", key, content).raise_for_status()

    response = client.get(str(URL(stream["url"]).copy_with(path=f"/media/videos/{key}")))

    assert get_error(response) == (403, "invalid_signature")


@pytest.mark.parametrize(("offset_sec", "expected_status"), [(-1, 200), (0, 403)])
def test_url_ends_at_expires_at(client, clock, stream, offset_sec, expected_status):
    clock.time = datetime.fromisoformat(stream["expiresAt"]) + timedelta(seconds=offset_sec)

    assert client.get(stream["url"]).status_code == expected_status


def test_url_lasts_twice_the_video_and_two_hours(clock, stream):
    lifetime = datetime.fromisoformat(stream["expiresAt"]) - clock.now()

    assert lifetime == timedelta(hours=2, seconds=4)


@pytest.mark.parametrize(("extension", "expected_status"), [("mp4", 422), ("jpg", 404)])
def test_thumbnail_route_serves_no_video(client, video_content, extension, expected_status):
    url = f"/media/thumbnails/{compute_content_key(video_content, extension)}"

    assert client.get(url).status_code == expected_status


def test_thumbnail_is_public_and_immutable(client):
    response = client.get(client.get("/catalogue").json()["lessons"][3]["thumbPath"])

    assert response.content == create_image()
    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"
