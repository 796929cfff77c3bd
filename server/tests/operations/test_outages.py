"""MySQL, Redis and SMTP each fail behind a TCP proxy, and return without a server restart."""

from contextlib import closing

import pytest
from sqlalchemy import make_url

from dev.sample_records import build_session
from dev.settings import create_dev_settings
from tests.operations.tcp_proxy import TcpProxy
from tests.support import get_error, wait_until

EMAIL = "player@example.com"
CHANGES = {"sessions": [build_session()]}
UNAVAILABLE = (503, "service_unavailable")


@pytest.fixture
def proxies(database_url, smtp_socket):
    mysql = make_url(database_url)
    redis = make_url(create_dev_settings(database_url).redis_url)
    with (
        closing(TcpProxy(mysql.host, mysql.port or 3306)) as mysql_proxy,
        closing(TcpProxy(redis.host, redis.port or 6379)) as redis_proxy,
        closing(TcpProxy(*smtp_socket.getsockname())) as smtp_proxy,
    ):
        yield {"mysql": mysql_proxy, "redis": redis_proxy, "smtp": smtp_proxy}


@pytest.fixture
def settings(settings, proxies):
    return settings.model_copy(
        update={
            "database_url": route_url(settings.database_url, proxies["mysql"]),
            "redis_url": route_url(settings.redis_url, proxies["redis"]),
            "smtp_port": proxies["smtp"].port,
        }
    )


def route_url(url, proxy):
    return make_url(url).set(host="127.0.0.1", port=proxy.port).render_as_string(False)


def start_sign_in(client):
    return client.post("/auth/email/start", json={"email": EMAIL})


def sign_in_with_mailed_code(client, inbox):
    code = wait_until(lambda: inbox.latest_messages.get(EMAIL)).code
    return client.post("/auth/email/verify", json={"email": EMAIL, "code": code})


def open_socket(socket, player):
    socket.send_json({"token": player.token})
    return socket.receive()


@pytest.mark.parametrize("service", ["mysql", "redis"])
def test_health_reports_an_outage_and_the_recovery(client, proxies, service):
    client.get("/health")
    proxies[service].stop()
    assert get_error(client.get("/health")) == UNAVAILABLE

    proxies[service].resume()
    assert client.get("/health").json() == {"status": "ok"}


def test_push_without_mysql_fails_as_unavailable_and_succeeds_later(client, proxies, player):
    proxies["mysql"].stop()
    assert get_error(client.post("/sync", json=CHANGES, headers=player.headers)) == UNAVAILABLE

    proxies["mysql"].resume()
    assert client.post("/sync", json=CHANGES, headers=player.headers).json()["revision"] == 1


def test_first_request_after_a_mysql_restart_succeeds(client, proxies, player):
    proxies["mysql"].stop()
    proxies["mysql"].resume()

    assert client.get("/entitlement", headers=player.headers).status_code == 200


def test_sync_works_without_redis(client, proxies, player):
    proxies["redis"].stop()

    assert client.post("/sync", json=CHANGES, headers=player.headers).json()["revision"] == 1


def test_email_sign_in_recovers_after_a_redis_outage(client, proxies, inbox, caplog):
    proxies["redis"].stop()
    assert get_error(start_sign_in(client)) == UNAVAILABLE
    wait_until(lambda: "unavailable to the worker" in caplog.text)

    proxies["redis"].resume()
    assert start_sign_in(client).status_code == 202
    assert sign_in_with_mailed_code(client, inbox).status_code == 200


def test_code_is_delivered_when_smtp_returns(client, proxies, inbox, caplog):
    proxies["smtp"].stop()
    start_sign_in(client)
    wait_until(lambda: "Could not send the code" in caplog.text)

    proxies["smtp"].resume()

    assert sign_in_with_mailed_code(client, inbox).status_code == 200


def test_socket_is_closed_when_redis_fails(client, proxies, player):
    with client.websocket_connect("/live") as socket:
        open_socket(socket, player)
        proxies["redis"].stop()

        assert socket.receive()["code"] == 1013


def test_socket_receives_events_after_redis_returns(app, client, proxies, sign_in):
    wait_until(app.state.event_hub.is_listening.is_set)
    proxies["redis"].stop()
    wait_until(lambda: not app.state.event_hub.is_listening.is_set())
    proxies["redis"].resume()
    wait_until(app.state.event_hub.is_listening.is_set)

    with client.websocket_connect("/live") as socket:
        open_socket(socket, sign_in())
        client.post("/sync", json=CHANGES, headers=sign_in().headers)

        assert socket.receive_json() == {"type": "sync"}


def test_socket_without_mysql_is_told_to_retry_and_not_to_sign_out(client, proxies, player):
    proxies["mysql"].stop()

    with client.websocket_connect("/live") as socket:
        assert open_socket(socket, player)["code"] == 1013
