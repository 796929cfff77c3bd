"""Server processes on loopback, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path

import httpx
from pydantic import SecretStr

from dev.settings import SERVER_DIRECTORY
from windway.settings import Settings

WINDWAY_COMMAND = str(Path(sys.executable).with_name("windway"))
START_TIMEOUT_SEC = 120


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def format_environment(settings: Settings) -> dict[str, str]:
    """Return the environment variables from which another process reads the same settings."""
    return {
        name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for name, value in settings
        if value is not None
    }


@contextmanager
def run_server(command: list[str], environment: dict[str, str], log_path: Path) -> Iterator[str]:
    """Run `command --port N` until the block ends, and yield its URL once it answers."""
    port = find_free_port()
    base_url = f"http://127.0.0.1:{port}"
    with log_path.open("wb") as log_file:
        process = subprocess.Popen(
            [*command, "--port", str(port)],
            cwd=SERVER_DIRECTORY,
            env=os.environ | environment,
            stdout=log_file,
            stderr=log_file,
        )
    try:
        if not wait_for_response(process, base_url):
            raise RuntimeError(f"{command} did not start:\n{log_path.read_text()}")
        yield base_url
    finally:
        process.terminate()
        process.wait()


def wait_for_response(process: subprocess.Popen[bytes], url: str) -> bool:
    deadline = time.monotonic() + START_TIMEOUT_SEC
    while process.poll() is None and time.monotonic() < deadline:
        with suppress(httpx.TransportError):
            httpx.get(url, trust_env=False)
            return True
        time.sleep(0.1)
    return False
