from contextlib import contextmanager

import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient

from dev.sample_records import build_session
from tests.support import wait_until
from windway.app import create_app
from windway.entitlements.service import revoke_entitlement
from windway.live.events import get_event_channel


@contextmanager
def connect_device(client, player):
    wait_until(client.app.state.event_hub.is_listening.is_set)
    with client.websocket_connect("/live") as socket:
        socket.send_json({"token": player.token})
        assert socket.receive_json() == {"type": "ready"}
        yield socket


def receive_close(socket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        socket.receive_json()
    return disconnect.value.code, disconnect.value.reason


def push_session(client, player):
    client.post("/sync", json={"sessions": [build_session()]}, headers=player.headers)


def test_push_notifies_a_device_on_another_server(client, settings, services, sign_in):
    with (
        TestClient(create_app(settings, services)) as other_server,
        connect_device(other_server, sign_in()) as socket,
    ):
        push_session(client, sign_in())

        assert socket.receive_json() == {"type": "sync"}


@pytest.mark.parametrize("is_own_push", [True, False], ids=["own-device", "other-account"])
def test_unrelated_push_sends_no_event(client, context, player, sign_in, is_own_push):
    with connect_device(client, player) as socket:
        push_session(client, player if is_own_push else sign_in("other@example.com"))
        revoke_entitlement(context, player.account_id)

        assert socket.receive_json() == {"type": "entitlement"}


def test_invalid_token_closes_the_socket(client):
    with client.websocket_connect("/live") as socket:
        socket.send_json({"token": "expired"})

        assert receive_close(socket) == (4401, "invalid_token")


@pytest.mark.parametrize("message", [{"text": "hello"}, {"text": "{}"}, {"bytes": b"\xff"}])
def test_invalid_first_message_closes_the_socket(client, message):
    with client.websocket_connect("/live") as socket:
        socket.send({"type": "websocket.receive"} | message)

        assert receive_close(socket) == (1008, "invalid_request")


def test_deletion_closes_the_sockets_of_other_devices(client, sign_in):
    with connect_device(client, sign_in()) as socket:
        client.delete("/account", headers=sign_in().headers)

        assert receive_close(socket) == (4401, "account_deleted")


def test_sign_out_closes_only_the_socket_of_that_device(client, sign_in):
    phone, tablet = sign_in(), sign_in()
    with (
        connect_device(client, phone) as phone_socket,
        connect_device(client, tablet) as tablet_socket,
    ):
        client.post("/auth/sign-out", headers=phone.headers)
        assert receive_close(phone_socket) == (4401, "invalid_token")

        push_session(client, sign_in())
        assert tablet_socket.receive_json() == {"type": "sync"}


def test_event_of_an_unknown_type_is_ignored(client, context, player):
    with connect_device(client, player) as socket:
        context.redis.publish(get_event_channel(context), '{"type": "future"}')
        revoke_entitlement(context, player.account_id)

        assert socket.receive_json() == {"type": "entitlement"}
