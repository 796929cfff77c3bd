from datetime import timedelta

from tests.support import get_error
from windway.entitlements.service import grant_entitlement, revoke_entitlement


def test_new_guest_has_no_entitlement(client, guest):
    assert client.get("/entitlement", headers=guest.headers).json() == {
        "active": False,
        "productId": None,
        "expiresAt": None,
        "checkedAt": "2026-03-02T12:00:00.000Z",
    }


def test_entitlement_response_is_not_cacheable(client, guest):
    assert client.get("/entitlement", headers=guest.headers).headers["Cache-Control"] == "no-store"


def test_entitlement_requires_a_token(client):
    assert get_error(client.get("/entitlement")) == (401, "invalid_token")


def test_entitlement_is_active_until_the_expiry_millisecond(client, context, clock, guest):
    expires_at = clock.now() + timedelta(days=30, milliseconds=250)
    grant_entitlement(context, guest.account_id, "premium_monthly", expires_at)

    clock.advance(days=30, milliseconds=249)
    assert client.get("/entitlement", headers=guest.headers).json()["active"] is True
    clock.advance(milliseconds=1)
    assert client.get("/entitlement", headers=guest.headers).json()["active"] is False


def test_revoked_entitlement_is_inactive(client, context, premium_guest):
    revoke_entitlement(context, premium_guest.account_id)

    assert client.get("/entitlement", headers=premium_guest.headers).json()["active"] is False


def test_entitlement_of_one_account_does_not_apply_to_another(client, guest, premium_guest):
    assert client.get("/entitlement", headers=guest.headers).json()["active"] is False
