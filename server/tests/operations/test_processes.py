"""The production command and the development entry, each as a real process."""

import os
import socket
import subprocess
import sys

import httpx
import pytest
from websockets.sync.client import connect

from dev.processes import (
    START_TIMEOUT_SEC,
    WINDWAY_COMMAND,
    find_free_port,
    format_environment,
    run_server,
)
from dev.sample_records import build_session
from dev.settings import SERVER_DIRECTORY
from tests.support import WAIT_TIMEOUT_SEC, Player, wait_until
from windway.clock import SystemClock

DEV_COMMAND = [sys.executable, "-m", "dev", "--host", "127.0.0.1"]
EMAIL = "player@example.com"


@pytest.fixture
def clock():
    return SystemClock()


def test_production_log_holds_no_token_code_signature_or_text(settings, player, tmp_path):
    log_path = tmp_path / "server.log"
    with (
        run_server([WINDWAY_COMMAND, "serve"], format_environment(settings), log_path) as url,
        httpx.Client(base_url=url, headers=player.headers, timeout=WAIT_TIMEOUT_SEC) as client,
    ):
        client.post("/auth/email/verify", json={"email": EMAIL, "code": "secret-code"})
        client.post("/sync", json={"sessions": [build_session(note="secret-note")]})
        client.post("/coach/messages", json={"text": "secret-question"})
        client.get("/media/videos/lesson.mp4", params={"signature": "secret-signature"})
        with connect(f"{url.replace('http', 'ws')}/live?secret-query") as websocket:
            websocket.send(f'{{"token": "{player.token}"}}')
            websocket.recv()

    log = log_path.read_text()
    assert "GET /media/videos/lesson.mp4" in log
    assert [text for text in ("secret-", player.token, EMAIL, "Traceback") if text in log] == []


def test_dev_entry_signs_in_with_a_printed_code_and_sells_premium(database_url, tmp_path):
    log_path = tmp_path / "dev.log"
    command = [*DEV_COMMAND, "--smtp-port", str(find_free_port())]
    with (
        run_server(command, {"DATABASE_URL": database_url}, log_path) as url,
        httpx.Client(base_url=url, timeout=WAIT_TIMEOUT_SEC) as client,
    ):
        client.post("/auth/email/start", json={"email": EMAIL})
        wait_until(lambda: client.get("/dev/inbox", params={"email": EMAIL}).is_success)
        code = client.get("/dev/inbox", params={"email": EMAIL}).json()["code"]
        response = client.post("/auth/email/verify", json={"email": EMAIL, "code": code})
        client.headers = Player.from_response(response).headers
        entitlement = client.post("/dev/purchase", json={"productId": "premium_yearly"}).json()

    assert f"{EMAIL}: {code}" in log_path.read_text()
    assert entitlement["active"] is True


def run_failing_dev_entry(**variables):
    ports = {"API_PORT": str(find_free_port()), "SMTP_PORT": str(find_free_port())}
    result = subprocess.run(
        DEV_COMMAND,
        cwd=SERVER_DIRECTORY,
        env=os.environ | ports | variables,
        capture_output=True,
        text=True,
        timeout=START_TIMEOUT_SEC,
    )
    assert result.returncode == 1
    (line,) = result.stderr.splitlines()
    return line


@pytest.mark.parametrize(("name", "scheme"), [("DATABASE_URL", "mysql"), ("REDIS_URL", "redis")])
def test_dev_entry_names_the_setting_of_an_unreachable_service(name, scheme):
    url = f"{scheme}://127.0.0.1:{find_free_port()}/0"

    assert name in run_failing_dev_entry(**{name: url})


@pytest.mark.parametrize("name", ["API_PORT", "SMTP_PORT"])
def test_dev_entry_names_the_setting_of_a_busy_port(name):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        assert name in run_failing_dev_entry(**{name: str(listener.getsockname()[1])})
