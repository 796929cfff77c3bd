"""Fixtures on a real MySQL and Redis. Each test starts with empty tables."""

import os
import socket
from dataclasses import replace

import pytest
from fastapi.testclient import TestClient
from sqlmodel import SQLModel

from dev.app import create_dev_services
from dev.inbox import Inbox
from dev.settings import create_dev_settings
from dev.storage import prepare_database, prepare_redis
from tests.support import ManualClock, Player
from windway.accounts.linking import complete_sign_in, ensure_account
from windway.app import create_app
from windway.database import create_database_engine
from windway.entitlements.service import grant_entitlement
from windway.worker import run_worker

DEFAULT_TEST_DATABASE_URL = "mysql+pymysql://root@127.0.0.1:3306/windway_test"


@pytest.fixture(scope="session")
def database_url():
    url = os.environ.get("TEST_DATABASE_URL") or DEFAULT_TEST_DATABASE_URL
    prepare_database(url, should_reset=True)
    return url


@pytest.fixture
def settings_overrides():
    """Override or parametrize this fixture to change settings."""
    return {}


@pytest.fixture
def settings(database_url, settings_overrides):
    engine = create_database_engine(database_url)
    with engine.begin() as connection:
        for table in reversed(SQLModel.metadata.sorted_tables):
            connection.execute(table.delete())
    engine.dispose()
    settings = create_dev_settings(database_url, **settings_overrides)
    prepare_redis(settings, should_reset=True)
    return settings


@pytest.fixture
def clock():
    return ManualClock()


@pytest.fixture
def services(settings, clock):
    return replace(create_dev_services(settings), clock=clock)


@pytest.fixture
def app(settings, services):
    return create_app(settings, services)


@pytest.fixture
def client(app):
    with TestClient(app) as test_client:
        yield test_client


@pytest.fixture
def context(app, client):
    return app.state.context


@pytest.fixture
def guest(client):
    return Player.from_response(client.post("/auth/guest"))


@pytest.fixture
def premium_guest(client, context):
    player = Player.from_response(client.post("/auth/guest"))
    grant_entitlement(context, player.account_id, "premium_monthly", expires_at=None)
    return player


@pytest.fixture
def sign_in(context):
    """Return a function that signs a new device in to the account of an email address."""

    def sign_in_device(email="player@example.com"):
        with context.database() as session:
            account_id = ensure_account(context, session, email)
            result = complete_sign_in(context, session, account_id, guest_id=None)
        return Player(account_id=account_id, token=result.token)

    return sign_in_device


@pytest.fixture
def player(sign_in):
    return sign_in()


@pytest.fixture
def smtp_socket():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        yield listener


@pytest.fixture
def inbox(client, context, smtp_socket):
    """Run a real SMTP server and a real arq worker on the event loop of the test client."""
    inbox = Inbox()
    server = client.portal.call(inbox.start_server, smtp_socket)
    worker = client.portal.start_task_soon(run_worker, context)
    yield inbox
    worker.cancel()
    client.portal.call(server.close)
