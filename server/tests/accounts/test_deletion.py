from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import event

from dev.sample_records import build_profile, build_session
from tests.support import count_rows, get_error, wait_until
from windway.accounts.deletion import delete_account
from windway.accounts.service import lock_account
from windway.email_sign_in.models import EmailCode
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


def test_deletion_does_not_deadlock_with_a_sign_in(client, context, player):
    client.post("/auth/email/start", json={"email": "player@example.com"})
    statements = []
    event.listen(context.engine, "before_cursor_execute", lambda *args: statements.append(args[2]))

    with ThreadPoolExecutor(1) as executor, context.database.begin() as sign_in_session:
        sign_in_session.get(EmailCode, "player@example.com", with_for_update=True)
        deletion = executor.submit(delete_account, context, player.account_id)
        wait_until(lambda: any("DELETE FROM email_code" in text for text in statements))
        lock_account(sign_in_session, player.account_id)
    deletion.result()

    assert count_rows(context) == {"deleted_account": 1}
