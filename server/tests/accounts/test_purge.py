from datetime import timedelta

from tests.support import count_rows, get_error
from windway.accounts.purge import purge_expired_rows
from windway.entitlements.service import grant_entitlement


def test_purge_removes_only_expired_codes(client, context, clock):
    client.post("/auth/email/start", json={"email": "early@example.com"})
    clock.advance(minutes=10)
    client.post("/auth/email/start", json={"email": "late@example.com"})

    purge_expired_rows(context)

    assert count_rows(context) == {"email_code": 1}


def test_purge_removes_an_idle_guest_whose_entitlement_ended(client, context, clock, guest):
    grant_entitlement(context, guest.account_id, "premium_monthly", clock.now() + timedelta(30))
    clock.advance(days=90)

    purge_expired_rows(context)

    assert count_rows(context) == {}
    assert get_error(client.get("/entitlement", headers=guest.headers)) == (401, "invalid_token")


def test_purge_keeps_a_recent_guest(client, context, clock, guest):
    clock.advance(days=89)

    purge_expired_rows(context)

    assert client.get("/entitlement", headers=guest.headers).status_code == 200


def test_purge_keeps_an_idle_entitled_guest(client, context, clock, premium_guest):
    clock.advance(days=1000)

    purge_expired_rows(context)

    assert client.get("/entitlement", headers=premium_guest.headers).json()["active"] is True


def test_purge_keeps_an_idle_account_and_removes_its_sessions(context, clock, player):
    clock.advance(days=1000)

    purge_expired_rows(context)

    assert count_rows(context) == {"account": 1}
