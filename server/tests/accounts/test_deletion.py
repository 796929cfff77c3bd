from datetime import timedelta

from dev.sample_records import build_profile, build_session
from tests.support import count_rows, get_error
from windway.accounts.deletion import purge_expired_rows
from windway.entitlements.service import grant_entitlement

CHANGES = {"profile": build_profile(), "sessions": [build_session()]}


def test_deletion_leaves_only_the_random_account_id(client, context, player):
    client.post("/sync", json=CHANGES, headers=player.headers)
    client.post("/auth/email/start", json={"email": "player@example.com"})
    grant_entitlement(context, player.account_id, "premium_monthly", None)

    assert client.delete("/account", headers=player.headers).status_code == 204
    assert count_rows(context) == {"deleted_account": 1}


def test_other_device_cannot_bring_a_deleted_account_back(client, sign_in):
    phone, tablet = sign_in(), sign_in()
    client.delete("/account", headers=phone.headers)
    sign_in()

    response = client.post("/sync", json=CHANGES, headers=tablet.headers)

    assert get_error(response) == (401, "account_deleted")


def test_deletion_keeps_the_rows_of_other_accounts(client, player, sign_in):
    other = sign_in("other@example.com")
    client.post("/sync", json=CHANGES, headers=other.headers)

    client.delete("/account", headers=player.headers)

    assert client.get("/sync", headers=other.headers).json()["cursor"] == 2


def test_guest_can_delete_its_account(client, context, premium_guest):
    client.delete("/account", headers=premium_guest.headers)

    assert count_rows(context) == {"deleted_account": 1}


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
