"""The periodic purge of abandoned rows."""

from sqlmodel import col, delete, or_, select

from windway.accounts.models import Account, DeviceSession
from windway.context import Context
from windway.email_sign_in.models import EmailCode
from windway.entitlements.models import Entitlement

PURGE_BATCH_SIZE = 1000


def purge_expired_rows(context: Context) -> None:
    """Delete expired codes and sessions, and idle guests that have no active entitlement."""
    now = context.services.clock.now()
    is_active = or_(col(Entitlement.expires_at).is_(None), col(Entitlement.expires_at) > now)
    has_entitlement = select(1).where(Entitlement.account_id == Account.id, is_active).exists()
    has_session = (
        select(1)
        .where(DeviceSession.account_id == Account.id, DeviceSession.expires_at > now)
        .exists()
    )
    # An entitled guest's session is valid past its expiry, and goes only with the account.
    is_linked = (
        select(1).where(Account.id == DeviceSession.account_id, ~col(Account.is_guest)).exists()
    )
    statements = (
        delete(EmailCode).where(col(EmailCode.expires_at) <= now),
        delete(DeviceSession).where(col(DeviceSession.expires_at) <= now, is_linked),
        delete(Account).where(col(Account.is_guest), ~has_session, ~has_entitlement),
    )
    for statement in statements:
        batch = statement.with_dialect_options(mysql_limit=PURGE_BATCH_SIZE)
        row_count = PURGE_BATCH_SIZE
        while row_count == PURGE_BATCH_SIZE:
            with context.database.begin() as session:
                row_count = session.exec(batch).rowcount
