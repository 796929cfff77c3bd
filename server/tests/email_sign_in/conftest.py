import pytest

from tests.support import wait_until


@pytest.fixture
def rates():
    return {}


@pytest.fixture
def settings_overrides(smtp_socket, rates):
    return {"smtp_port": smtp_socket.getsockname()[1]} | rates


@pytest.fixture
def request_code(client, inbox):
    """Return a function that starts a sign-in and returns the mailed code."""

    def request_and_receive(email="player@example.com"):
        inbox.latest_messages.clear()
        response = client.post("/auth/email/start", json={"email": email})
        assert response.status_code == 202, response.text
        return wait_until(lambda: inbox.latest_messages.get(response.json()["email"])).code

    return request_and_receive
