from typing import Any

from sqlmodel import Session, col, func, select

from windway.accounts.models import Account
from windway.context import Context
from windway.sync.changes import group_changes
from windway.sync.models import SyncRecord


def pull_changes(context: Context, account_id: str, since: int, limit: int) -> dict[str, Any]:
    """Return, in the shape of `PullResult`, up to `limit` records changed after `since`."""
    with context.database() as session:
        revision = session.exec(select(Account.revision).where(Account.id == account_id)).first()
        if since > (revision or 0):
            # The database was restored from a backup, so the device's cursor means nothing.
            since = 0
        rows = [] if since == revision else list_page(session, account_id, since, limit)
        cursor = rows[-1][0] if rows else since
        remaining_count = count_changes(session, account_id, cursor) if len(rows) == limit else 0
    return {
        "changes": group_changes((collection, payload) for _, collection, payload in rows),
        "cursor": cursor,
        "remainingCount": remaining_count,
    }


def list_page(
    session: Session, account_id: str, since: int, limit: int
) -> list[tuple[int, str, str]]:
    query = (
        select(SyncRecord.revision, SyncRecord.collection, SyncRecord.payload)
        # Left alone, the optimizer may read the whole account by primary key and sort it.
        .with_hint(SyncRecord, "FORCE INDEX (ix_sync_record_revision)")
        .where(SyncRecord.account_id == account_id, SyncRecord.revision > since)
        .order_by(col(SyncRecord.revision))
        .limit(limit)
    )
    return list(session.exec(query))


def count_changes(session: Session, account_id: str, since: int) -> int:
    query = (
        select(func.count())
        .select_from(SyncRecord)
        .with_hint(SyncRecord, "FORCE INDEX (ix_sync_record_revision)")
        .where(SyncRecord.account_id == account_id, SyncRecord.revision > since)
    )
    return session.exec(query).one()
