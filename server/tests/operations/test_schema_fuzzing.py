"""Schemathesis sends valid and invalid requests to every route of the OpenAPI document."""

import os
from dataclasses import replace

import hypothesis
import pytest
import schemathesis
import uvicorn
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from dev.identity import LocalIdentityServer, generate_signing_key
from tests.support import wait_until
from windway.app import create_api
from windway.entitlements.service import grant_entitlement

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLES", "15"))
CHECKS = [not_a_server_error, content_type_conformance, response_schema_conformance]
SIGNING_KEY = generate_signing_key()

schema = schemathesis.openapi.from_dict(create_api().openapi())


@pytest.fixture
def settings_overrides(tmp_path):
    return {"media_directory": tmp_path}


@pytest.fixture
def services(services, clock):
    providers = LocalIdentityServer(clock, SIGNING_KEY).create_providers()
    return replace(services, identity_providers=providers)


@pytest.fixture
def headers(context, player):
    """Credentials that every route accepts, so that requests reach the code behind them."""
    grant_entitlement(context, player.account_id, "premium_yearly", expires_at=None)
    return player.headers | {"X-Editor-Key": context.settings.editor_key.get_secret_value()}


@pytest.fixture
def base_url(app, client):
    """Serve `app` on loopback, on the event loop where the test client has started it."""
    server = uvicorn.Server(uvicorn.Config(app, port=0, lifespan="off", log_config=None))
    serving = client.portal.start_task_soon(server.serve)
    wait_until(lambda: server.started)
    yield f"http://127.0.0.1:{server.servers[0].sockets[0].getsockname()[1]}"
    server.should_exit = True
    serving.result()


@schema.parametrize()
@hypothesis.settings(
    max_examples=EXAMPLE_COUNT,
    deadline=None,
    derandomize=True,
    suppress_health_check=list(hypothesis.HealthCheck),
)
def test_route_answers_as_declared_and_never_with_5xx(case, base_url, headers):
    case.call_and_validate(base_url=base_url, headers=headers, checks=CHECKS)
