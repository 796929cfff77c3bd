from typing import Any

from sqlalchemy import Connection

from windway.context import Context
from windway.sync.changes import group_changes
from windway.sync.queries import COUNT_CHANGES, SELECT_PAGE, SELECT_REVISION


def pull_changes(context: Context, account_id: str, since: int, limit: int) -> dict[str, Any]:
    """Return, in the shape of `PullResult`, up to `limit` records changed after `since`."""
    with context.engine.connect() as connection:
        revision = connection.scalar(SELECT_REVISION, {"account_id": account_id}) or 0
        if since > revision:
            # The database was restored from a backup, so the device's cursor means nothing.
            since = 0
        parameters = {"account_id": account_id, "since": since, "limit": limit}
        rows = connection.execute(SELECT_PAGE, parameters).all() if since < revision else []
        cursor = rows[-1].revision if rows else since
        remaining_count = count_changes(connection, account_id, cursor) if len(rows) == limit else 0
    return {
        "changes": group_changes((collection, payload) for _, collection, payload in rows),
        "cursor": cursor,
        "remainingCount": remaining_count,
    }


def count_changes(connection: Connection, account_id: str, since: int) -> int:
    return connection.scalar(COUNT_CHANGES, {"account_id": account_id, "since": since}) or 0
