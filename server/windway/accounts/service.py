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


def count_sign_in_attempt(context: Context, client_address: str) -> None:
    """Codes and ID tokens share SIGN_IN_RATE_PER_CLIENT. Raise RateLimitedError past it."""
    rate = context.settings.sign_in_rate_per_client
    context.rate_limiter.count_request(rate, "sign-in", client_address)


def lock_account(session: Session, account_id: str) -> Account:
    """Serialize the writers of one account. Call it before writing rows that reference it."""
    account = session.exec(LOCK_ACCOUNT, params={"id": account_id}).first()
    if account is None:
        raise create_refusal(session, account_id)
    return account


def end_device_session(context: Context, caller: Caller) -> None:
    with context.database.begin() as session:
        session.exec(delete(DeviceSession).where(col(DeviceSession.id) == caller.device_session_id))
    publish_event(context, caller.account_id, "session")
