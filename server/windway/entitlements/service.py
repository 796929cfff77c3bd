from datetime import datetime

from sqlmodel import col, delete

from windway.accounts.service import lock_account
from windway.context import Context
from windway.entitlements import schemas
from windway.entitlements.models import Entitlement
from windway.live.events import publish_event


def get_entitlement(context: Context, account_id: str) -> schemas.Entitlement:
    now = context.services.clock.now()
    with context.database() as session:
        entitlement = session.get(Entitlement, account_id)
    if entitlement is None:
        return schemas.Entitlement(active=False, product_id=None, expires_at=None, checked_at=now)
    return schemas.Entitlement(
        active=entitlement.is_active_at(now),
        product_id=entitlement.product_id,
        expires_at=entitlement.expires_at,
        checked_at=now,
    )


def grant_entitlement(
    context: Context, account_id: str, product_id: str, expires_at: datetime | None
) -> None:
    """Replace the account's entitlement. A store integration calls this for a valid receipt."""
    with context.database.begin() as session:
        lock_account(session, account_id)
        session.merge(
            Entitlement(account_id=account_id, product_id=product_id, expires_at=expires_at)
        )
    publish_event(context, account_id, "entitlement")


def revoke_entitlement(context: Context, account_id: str) -> None:
    with context.database.begin() as session:
        session.exec(delete(Entitlement).where(col(Entitlement.account_id) == account_id))
    publish_event(context, account_id, "entitlement")
