"""A real SMTP server and a real arq worker, on the event loop of the test client."""

import socket

import pytest

from dev.inbox import Inbox
from tests.support import wait_until
from windway.worker import run_worker


@pytest.fixture
def smtp_socket():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        yield listener


@pytest.fixture
def rates():
    return {}


@pytest.fixture
def settings_overrides(smtp_socket, rates):
    return {"smtp_port": smtp_socket.getsockname()[1]} | rates


@pytest.fixture
def inbox(client, context, smtp_socket):
    inbox = Inbox()
    server = client.portal.call(inbox.start_server, smtp_socket)
    worker = client.portal.start_task_soon(run_worker, context)
    yield inbox
    worker.cancel()
    client.portal.call(server.close)


@pytest.fixture
def request_code(client, inbox):
    """Return a function that starts a sign-in and returns the mailed code."""

    def request_and_receive(email="player@example.com"):
        inbox.latest_messages.clear()
        response = client.post("/auth/email/start", json={"email": email})
        assert response.status_code == 202, response.text
        return wait_until(lambda: inbox.latest_messages.get(response.json()["email"])).code

    return request_and_receive
