"""The SQL statements of sync. They are built once, since building costs more than running."""

from sqlalchemy import bindparam
from sqlalchemy.dialects.mysql import insert
from sqlmodel import col, func, select, update

from windway.accounts.models import Account
from windway.sync.models import SyncRecord

_IS_ACCOUNT = col(Account.id) == bindparam("account_id")
_IS_OWN_RECORD = col(SyncRecord.account_id) == bindparam("account_id")
_IS_CHANGED = col(SyncRecord.revision) > bindparam("since")
# Left alone, the optimizer may read the whole account by primary key and sort it.
_REVISION_INDEX_HINT = "FORCE INDEX (ix_sync_record_revision)"

SELECT_REVISION = select(Account.revision).where(_IS_ACCOUNT)
UPDATE_REVISION = update(Account).where(_IS_ACCOUNT).values(revision=bindparam("new_revision"))

SELECT_PAGE = (
    select(SyncRecord.revision, SyncRecord.collection, SyncRecord.payload)
    .with_hint(SyncRecord, _REVISION_INDEX_HINT)
    .where(_IS_OWN_RECORD, _IS_CHANGED)
    .order_by(col(SyncRecord.revision))
    .limit(bindparam("limit"))
)
COUNT_CHANGES = (
    select(func.count())
    .select_from(SyncRecord)
    .with_hint(SyncRecord, _REVISION_INDEX_HINT)
    .where(_IS_OWN_RECORD, _IS_CHANGED)
)

SELECT_RECORDS = select(
    SyncRecord.collection, SyncRecord.id, SyncRecord.payload, SyncRecord.capped_edits
).where(
    _IS_OWN_RECORD,
    col(SyncRecord.collection).in_(bindparam("collections", expanding=True)),
    col(SyncRecord.id).in_(bindparam("ids", expanding=True)),
)

_INSERT_RECORDS = insert(SyncRecord)
UPSERT_RECORDS = _INSERT_RECORDS.on_duplicate_key_update(
    revision=_INSERT_RECORDS.inserted.revision,
    payload=_INSERT_RECORDS.inserted.payload,
    capped_edits=_INSERT_RECORDS.inserted.capped_edits,
)
