"""The last step of every sign-in: take over the guest's purchases and issue a token."""

from sqlalchemy.dialects.mysql import insert
from sqlmodel import Session, select

from windway.accounts.models import Account, generate_id
from windway.accounts.schemas import SignInResult
from windway.accounts.service import lock_account
from windway.accounts.tokens import start_device_session
from windway.coach.quota import transfer_usage
from windway.context import Context
from windway.entitlements.models import Entitlement
from windway.live.events import publish_event


def ensure_account(context: Context, session: Session, email: str | None) -> str:
    """Return the id of the account with `email`, creating it if needed. None always creates."""
    new_id = generate_id()
    statement = insert(Account).values(
        id=new_id, email=email, is_guest=False, revision=0, created_at=context.services.clock.now()
    )
    session.exec(statement.on_duplicate_key_update(email=email))
    if email is None:
        return new_id
    return session.exec(select(Account.id).where(Account.email == email)).one()


def complete_sign_in(
    context: Context, session: Session, account_id: str, guest_id: str | None
) -> SignInResult:
    """Link the guest, if any, start a device session and commit `session`."""
    account = lock_account(session, account_id)
    if guest_id is not None:
        merge_guest(session, guest_id, account.id)
    result = start_device_session(context, session, account)
    session.commit()
    if guest_id is not None:
        publish_event(context, account.id, "entitlement")
        publish_event(context, guest_id, "session")
    return result


def merge_guest(session: Session, guest_id: str, account_id: str) -> None:
    """Move what the guest account holds to `account_id`, and delete it."""
    guest = session.get(Account, guest_id, with_for_update=True)
    if guest is None:
        return
    transfer_entitlement(session, guest_id, account_id)
    transfer_usage(session, guest_id, account_id)
    session.delete(guest)


def transfer_entitlement(session: Session, source_id: str, target_id: str) -> None:
    """Give the target the source's entitlement, unless its own lasts at least as long."""
    source = session.get(Entitlement, source_id)
    target = session.get(Entitlement, target_id)
    if source is not None and (target is None or source.outlasts(target)):
        session.merge(
            Entitlement(
                account_id=target_id, product_id=source.product_id, expires_at=source.expires_at
            )
        )
