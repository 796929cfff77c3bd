"""`windway publish` against a server that listens on a real socket."""

import socket
from io import BytesIO
from threading import Thread

import httpx
import pytest
import uvicorn
from PIL import Image
from typer.testing import CliRunner

from tests.catalogue.factories import (
    EDITOR_KEY,
    create_image,
    create_lesson,
    write_manifest,
    write_video,
)
from tests.support import WAIT_TIMEOUT_SEC
from windway.app import create_app
from windway.cli import app as cli
from windway.services import create_services


@pytest.fixture
def server_url(settings):
    app = create_app(settings, create_services(settings))
    server = uvicorn.Server(uvicorn.Config(app, log_config=None))
    # The socket queues connections until the server's thread accepts them.
    with socket.create_server(("127.0.0.1", 0)) as listener:
        thread = Thread(target=server.run, args=[[listener]])
        thread.start()
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        fetch_url(f"{url}/catalogue").raise_for_status()
        yield url
        server.should_exit = True
        thread.join()


@pytest.fixture
def run_command(tmp_path, media_directory):
    def invoke_publish(lessons, *options, editor_key=EDITOR_KEY):
        manifest = write_manifest(tmp_path / "lessons.yaml", lessons)
        arguments = ["publish", str(manifest), "--media", str(media_directory), *options]
        return CliRunner().invoke(
            cli, arguments, env={"EDITOR_KEY": editor_key}, catch_exceptions=False
        )

    return invoke_publish


@pytest.fixture
def run_publish(run_command, server_url):
    def invoke_with_server(lessons, *options, **keywords):
        return run_command(lessons, "--server", server_url, *options, **keywords)

    return invoke_with_server


def fetch_url(url):
    return httpx.get(url, timeout=WAIT_TIMEOUT_SEC)


def fetch_lessons(server_url):
    return fetch_url(f"{server_url}/catalogue").json()["lessons"]


def test_published_video_plays(run_publish, server_url, video_content):
    result = run_publish([create_lesson()])

    stream = fetch_url(f"{server_url}/lessons/trumpet-1/stream").json()
    assert (result.exit_code, fetch_url(server_url + stream["url"]).content) == (0, video_content)


def test_duration_comes_from_the_video(run_publish, server_url, media_directory):
    write_video(media_directory / "long.mp4", duration_sec=9)

    run_publish([create_lesson(videoPath="long.mp4")])

    assert fetch_lessons(server_url)[0]["durationSec"] == 9


def test_supplied_thumbnail_is_served(run_publish, server_url, media_directory):
    (media_directory / "cover.png").write_bytes(create_image("PNG"))

    run_publish([create_lesson(thumbPath="cover.png")])

    response = fetch_url(server_url + fetch_lessons(server_url)[0]["thumbPath"])
    assert response.content == create_image("PNG")


def test_missing_thumbnail_is_made_from_the_video(run_publish, server_url):
    result = run_publish([create_lesson(thumbPath="cover.jpg")])

    response = fetch_url(server_url + fetch_lessons(server_url)[0]["thumbPath"])
    assert Image.open(BytesIO(response.content)).size == (64, 36)
    assert "cover.jpg does not exist; using a frame of the video" in result.output


def test_unchanged_files_are_skipped(run_publish):
    assert "Files: 2 to upload" in run_publish([create_lesson()]).output

    assert "Files: 0 to upload" in run_publish([create_lesson(title="New title")]).output


def test_replaced_video_is_uploaded_and_listed(run_publish, server_url, media_directory):
    run_publish([create_lesson()])
    write_video(media_directory / "lesson.mp4", duration_sec=5)

    result = run_publish([create_lesson()])

    assert "changed    trumpet-1 (video file" in result.output
    assert fetch_lessons(server_url)[0]["durationSec"] == 5


def test_dry_run_lists_changes_and_stores_nothing(run_publish, server_url, settings):
    result = run_publish([create_lesson()], "--dry-run")

    assert (result.exit_code, "added      trumpet-1" in result.output) == (0, True)
    assert (fetch_lessons(server_url), settings.media_directory.exists()) == ([], False)


def test_dry_run_needs_no_server_or_key(run_command):
    result = run_command([create_lesson()], "--dry-run", editor_key=None)

    assert result.exit_code == 0
    assert "trumpet-1: trumpet, beginner 1, fundamentals, 0:02, Study 1" in result.output


@pytest.mark.parametrize(
    ("options", "exit_code", "lesson_count"), [([], 1, 2), (["--withdraw"], 0, 1)]
)
def test_withdrawal_needs_its_option(run_publish, server_url, options, exit_code, lesson_count):
    run_publish([create_lesson(1), create_lesson(2)])

    result = run_publish([create_lesson(1)], *options)

    assert "withdrawn  trumpet-2" in result.output
    assert (result.exit_code, len(fetch_lessons(server_url))) == (exit_code, lesson_count)


def test_all_problems_are_listed_and_nothing_is_published(run_publish, server_url, media_directory):
    write_video(media_directory / "old.mp4", video_codec="mpeg4")
    lessons = [
        create_lesson(1),
        create_lesson(2, videoPath="missing.mp4"),
        create_lesson(3, videoPath="old.mp4"),
        create_lesson(4, thumbPath="../cover.jpg"),
        create_lesson(5, level="easy"),
    ]

    result = run_publish(lessons)

    assert [line.split(": ")[1:3] for line in result.stderr.splitlines()[:-1]] == [
        ["lesson trumpet-2", "videoPath"],
        ["lesson trumpet-3", "videoPath"],
        ["lesson trumpet-4", "thumbPath"],
        ["lesson trumpet-5", "level"],
    ]
    assert (result.exit_code, fetch_lessons(server_url)) == (1, [])


@pytest.mark.parametrize(
    ("overrides", "expected_fields"),
    [
        ({"level": "easy", "videoPath": "missing.mp4"}, ["level", "videoPath"]),
        ({"videoPath": None, "thumbPath": "../cover.jpg"}, ["videoPath", "thumbPath"]),
    ],
)
def test_files_of_an_invalid_lesson_are_checked(run_command, overrides, expected_fields):
    result = run_command([create_lesson(**overrides)], "--dry-run")

    assert [line.split(": ")[2] for line in result.stderr.splitlines()[:-1]] == expected_fields


def test_problem_found_by_the_server_has_its_manifest_position(run_publish):
    run_publish([create_lesson(instrument="horn", id="warm-up")])

    result = run_publish([create_lesson(id="warm-up")])

    assert "lessons.yaml:2: lesson warm-up: id: a published horn lesson" in result.stderr


@pytest.mark.parametrize("editor_key", [None, "wrong", "clé"])
def test_invalid_editor_key_is_explained(run_publish, editor_key):
    result = run_publish([create_lesson()], editor_key=editor_key)

    assert (result.exit_code, "EDITOR_KEY" in result.stderr) == (1, True)


def test_unreachable_server_is_explained(run_command):
    with socket.socket() as unused_socket:
        unused_socket.bind(("127.0.0.1", 0))
        url = f"http://127.0.0.1:{unused_socket.getsockname()[1]}"

        result = run_command([create_lesson()], "--server", url)

    assert (result.exit_code, f"No answer from {url}" in result.stderr) == (1, True)
