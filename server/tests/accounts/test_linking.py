from datetime import timedelta

import pytest

from tests.support import START_TIME, get_error
from windway.accounts.linking import complete_sign_in
from windway.entitlements.service import get_entitlement, grant_entitlement

NEXT_MONTH = START_TIME + timedelta(days=30)
NEXT_YEAR = START_TIME + timedelta(days=365)


def link_guest(context, guest, player):
    with context.database() as session:
        complete_sign_in(context, session, player.account_id, guest.account_id)


@pytest.mark.parametrize(
    ("guest_expiry", "account_expiry", "expected_product"),
    [
        (NEXT_YEAR, NEXT_MONTH, "of_guest"),
        (NEXT_MONTH, NEXT_YEAR, "of_account"),
        (None, NEXT_YEAR, "of_guest"),
        (NEXT_YEAR, None, "of_account"),
    ],
)
def test_linking_keeps_the_later_expiry(
    context, guest, player, guest_expiry, account_expiry, expected_product
):
    grant_entitlement(context, guest.account_id, "of_guest", guest_expiry)
    grant_entitlement(context, player.account_id, "of_account", account_expiry)

    link_guest(context, guest, player)

    assert get_entitlement(context, player.account_id).product_id == expected_product


def test_token_of_a_linked_guest_is_refused_but_not_as_deleted(client, context, guest, player):
    link_guest(context, guest, player)

    assert get_error(client.get("/entitlement", headers=guest.headers)) == (401, "invalid_token")


def test_entitlement_moves_to_one_account_only(context, premium_guest, player, sign_in):
    other = sign_in("other@example.com")

    link_guest(context, premium_guest, player)
    link_guest(context, premium_guest, other)

    assert get_entitlement(context, other.account_id).active is False
