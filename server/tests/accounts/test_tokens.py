import jwt
import pytest
from sqlmodel import delete

from tests.support import get_error
from windway.accounts.models import Account

REFUSED = (401, "invalid_token")


def use_token(client, player):
    return client.get("/entitlement", headers=player.headers)


@pytest.mark.parametrize("header", ["Bearer", "Bearer not.a.token", "Basic dXNlcjpwYXNz"])
def test_malformed_authorization_is_refused(client, header):
    assert get_error(client.get("/entitlement", headers={"Authorization": header})) == REFUSED


def test_token_signed_with_another_key_is_refused(client, player):
    claims = jwt.decode(player.token, options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.load(b"k" * 32, "HS256"), "HS256")

    response = client.get("/entitlement", headers={"Authorization": f"Bearer {token}"})

    assert get_error(response) == REFUSED


def test_token_expires_after_ninety_idle_days(client, clock, player):
    clock.advance(days=90)

    assert get_error(use_token(client, player)) == REFUSED


def test_use_renews_the_token(client, clock, player):
    clock.advance(days=89)
    use_token(client, player)
    clock.advance(days=89)

    assert use_token(client, player).status_code == 200


def test_token_of_an_entitled_guest_does_not_expire(client, clock, premium_guest):
    clock.advance(days=1000)

    assert use_token(client, premium_guest).status_code == 200


def test_sign_out_revokes_only_that_device(client, sign_in):
    phone, tablet = sign_in(), sign_in()

    client.post("/auth/sign-out", headers=phone.headers)

    assert get_error(use_token(client, phone)) == REFUSED
    assert use_token(client, tablet).status_code == 200


def test_account_lost_from_the_database_is_not_reported_as_deleted(client, context, player):
    with context.database.begin() as session:
        session.exec(delete(Account))

    assert get_error(use_token(client, player)) == REFUSED


@pytest.mark.parametrize("settings_overrides", [{"guest_rate_per_client": "1/hour"}])
def test_guest_creation_is_limited_per_client(client, guest):
    assert get_error(client.post("/auth/guest")) == (429, "rate_limited")
