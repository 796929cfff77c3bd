from sqlalchemy import bindparam
from sqlmodel import Session, col, delete, select

from windway.accounts.models import Account, DeviceSession
from windway.accounts.schemas import SignInResult
from windway.accounts.tokens import Caller, create_refusal, start_device_session
from windway.context import Context
from windway.live.events import publish_event

LOCK_ACCOUNT = select(Account).where(Account.id == bindparam("id")).with_for_update()


def create_guest(context: Context) -> SignInResult:
    with context.database.begin() as session:
        account = Account(is_guest=True, created_at=context.services.clock.now())
        session.add(account)
        session.flush()
        return start_device_session(context, session, account)


def lock_account(session: Session, account_id: str) -> Account:
    """Serialize the writers of one account. Call it first in a transaction, to avoid deadlocks."""
    account = session.exec(LOCK_ACCOUNT, params={"id": account_id}).first()
    if account is None:
        raise create_refusal(session, account_id)
    return account


def end_device_session(context: Context, caller: Caller) -> None:
    with context.database.begin() as session:
        session.exec(delete(DeviceSession).where(col(DeviceSession.id) == caller.device_session_id))
    publish_event(context, caller.account_id, "session")
