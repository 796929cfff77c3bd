from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import event
from sqlalchemy.exc import OperationalError

from dev.sample_records import build_progress
from tests.catalogue.factories import (
    EDITOR_HEADERS,
    compute_content_key,
    create_image,
    create_lesson,
    write_video,
)
from tests.support import get_error
from tests.sync.support import SyncDevice
from windway.catalogue.media.limits import MAX_VIDEO_BYTES

UNKNOWN_VIDEO_KEY = f"{'0' * 64}.mp4"
EDITOR_ROUTES = [
    ("POST", "/publishing/plan"),
    ("PUT", "/publishing/catalogue"),
    ("PUT", f"/publishing/videos/{UNKNOWN_VIDEO_KEY}"),
    ("PUT", f"/publishing/thumbnails/{'0' * 64}.jpg"),
]
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=x"}


@pytest.fixture
def list_ids(client, context):
    def list_stored_ids():
        context.catalogue_cache.expire_snapshot()
        return [lesson["id"] for lesson in client.get("/catalogue").json()["lessons"]]

    return list_stored_ids


def generate_body(read_chunks):
    read_chunks.append(b"{}")
    yield b"{}"


@pytest.mark.parametrize(("method", "url"), EDITOR_ROUTES)
@pytest.mark.parametrize("headers", [{}, {"X-Editor-Key": "wrong"}], ids=["missing", "wrong"])
def test_invalid_key_is_refused_before_the_body_is_read(client, method, url, headers):
    read_chunks = []

    response = client.request(
        method, url, headers=headers | MULTIPART_HEADERS, content=generate_body(read_chunks)
    )

    assert (get_error(response), read_chunks) == ((401, "invalid_editor_key"), [])


@pytest.mark.parametrize("settings_overrides", [{"editor_key": None}])
@pytest.mark.parametrize(("method", "url"), EDITOR_ROUTES)
def test_unset_key_disables_publishing(client, method, url):
    response = client.request(method, url, headers={"X-Editor-Key": ""})

    assert get_error(response) == (403, "publishing_disabled")


def test_oversized_upload_is_refused_before_the_body_is_read(client):
    read_chunks = []
    headers = EDITOR_HEADERS | MULTIPART_HEADERS | {"Content-Length": str(MAX_VIDEO_BYTES * 2)}

    response = client.put(
        f"/publishing/videos/{UNKNOWN_VIDEO_KEY}",
        headers=headers,
        content=generate_body(read_chunks),
    )

    assert (response.status_code, read_chunks) == (413, [])


def test_upload_must_match_its_key(upload_file, video_content):
    response = upload_file("videos", UNKNOWN_VIDEO_KEY, video_content)

    assert get_error(response) == (422, "invalid_request")


def test_unplayable_upload_is_refused_and_leaves_no_file(upload_file, settings, tmp_path):
    content = write_video(tmp_path / "video.mp4", video_codec="mpeg4").read_bytes()

    response = upload_file("videos", compute_content_key(content, "mp4"), content)

    assert "phones need H.264" in response.json()["message"]
    assert [path for path in settings.media_directory.rglob("*") if path.is_file()] == []


def test_video_cannot_be_stored_as_a_thumbnail(upload_file, video_content):
    response = upload_file("thumbnails", compute_content_key(video_content, "jpg"), video_content)

    assert get_error(response) == (422, "invalid_request")


def test_repeated_upload_succeeds(upload_file, media_keys):
    assert upload_file("thumbnails", media_keys["thumbnailKey"], create_image()).status_code == 204


def test_plan_asks_again_for_a_file_lost_from_storage(client, settings, media_keys):
    (settings.media_directory / media_keys["videoKey"]).unlink()

    body = {"lessons": [create_lesson() | media_keys]}
    plan = client.post("/publishing/plan", json=body, headers=EDITOR_HEADERS).json()

    assert plan["missingMediaKeys"] == [media_keys["videoKey"]]


def test_publication_reports_its_changes(publish_lessons):
    publish_lessons([create_lesson(1), create_lesson(2), create_lesson(3)])

    response = publish_lessons(
        [create_lesson(1), create_lesson(2, title="New"), create_lesson(4)], allowWithdrawals=True
    )

    assert response.json() == {
        "addedIds": ["trumpet-4"],
        "changedLessons": [{"id": "trumpet-2", "fields": ["title"]}],
        "withdrawnIds": ["trumpet-3"],
        "unchangedCount": 1,
    }


def test_other_instruments_stay_published(publish_lessons, list_ids):
    publish_lessons([create_lesson(1), create_lesson(1, instrument="horn")])

    publish_lessons([create_lesson(2)], allowWithdrawals=True)

    assert list_ids() == ["trumpet-2", "horn-1"]


def test_reordered_lessons_keep_their_ids(publish_lessons, list_ids):
    publish_lessons([create_lesson(1, id="first"), create_lesson(2, id="second")])

    publish_lessons([create_lesson(2, id="first"), create_lesson(1, id="second")])

    assert list_ids() == ["second", "first"]


def test_progress_outlives_a_withdrawn_lesson(client, player, publish_lessons):
    publish_lessons([create_lesson(1)])
    device = SyncDevice(client, player)
    device.push(lessonProgress=[build_progress(lessonId="trumpet-1", watchedSec=90)])

    publish_lessons([create_lesson(2)], allowWithdrawals=True).raise_for_status()

    assert device.pull_single("lessonProgress")["watchedSec"] == 90


def test_withdrawal_needs_permission(publish_lessons, list_ids):
    publish_lessons([create_lesson(1)])

    response = publish_lessons([create_lesson(2)])

    assert (get_error(response), list_ids()) == ((409, "withdrawal_refused"), ["trumpet-1"])


@pytest.mark.parametrize(
    "overrides",
    [
        {"id": "trumpet-1"},
        {"id": "horn-1"},
        {"id": "../trumpet"},
        {"order": 1},
        {"videoKey": UNKNOWN_VIDEO_KEY},
        {"exercise": {"kind": "longTone", "note": "C2", "durationSec": 8, "dynamic": "mf"}},
    ],
    ids=lambda overrides: str(overrides)[:30],
)
def test_one_invalid_lesson_refuses_the_publication(publish_lessons, list_ids, overrides):
    publish_lessons([create_lesson(instrument="horn")])

    response = publish_lessons([create_lesson(1), create_lesson(2) | overrides])

    assert (get_error(response), list_ids()) == ((422, "invalid_request"), ["horn-1"])


def test_failure_during_the_switch_leaves_the_old_catalogue(context, publish_lessons, list_ids):
    publish_lessons([create_lesson(1)])

    @event.listens_for(context.engine, "before_cursor_execute")
    def fail_insert(_connection, _cursor, statement, *_):
        if statement.startswith("INSERT INTO lesson "):
            raise OperationalError(None, None, ConnectionError())

    response = publish_lessons([create_lesson(2)], allowWithdrawals=True)

    assert (response.status_code, list_ids()) == (503, ["trumpet-1"])


def test_concurrent_publications_do_not_mix(publish_lessons, list_ids):
    publications = [
        [create_lesson(order, id=f"edition-{edition}-{order}") for order in range(1, 21)]
        for edition in range(6)
    ]

    with ThreadPoolExecutor(len(publications)) as executor:
        responses = list(
            executor.map(lambda items: publish_lessons(items, allowWithdrawals=True), publications)
        )

    assert {response.status_code for response in responses} == {200}
    assert list_ids() in [[lesson["id"] for lesson in lessons] for lessons in publications]
