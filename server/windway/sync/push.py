from dataclasses import dataclass
from typing import Any

from pydantic_core import from_json
from sqlalchemy.dialects.mysql import insert
from sqlmodel import Session, col, select

from windway.accounts.models import Account
from windway.accounts.service import lock_account
from windway.accounts.tokens import Caller
from windway.context import Context
from windway.live.events import publish_event
from windway.sync.changes import group_changes
from windway.sync.merging import EditResolver, merge_record
from windway.sync.models import SyncRecord
from windway.sync.parsing import parse_push, parse_record
from windway.sync.records import Collection, Record, get_record_id
from windway.sync.schemas import PushRequest

RecordKey = tuple[Collection, str]


@dataclass(frozen=True)
class Version:
    record: Record
    capped_edits: list[str]


def push_changes(context: Context, caller: Caller, push: PushRequest) -> dict[str, Any]:
    """Merge the valid records of `push` in one transaction, and return a `PushResult` shape."""
    records, rejected = parse_push(push)
    pushed = [((collection, get_record_id(record)), record) for collection, record in records]

    with context.database.begin() as session:
        # With the account locked, revisions commit in order and no pull can skip one.
        account = lock_account(session, caller.account_id)
        previous_revision = account.revision
        now = context.services.clock.now()
        versions = load_versions(session, account.id, [key for key, _ in pushed])
        changed: dict[RecordKey, Version] = {}
        for key, record in pushed:
            stored = versions.get(key)
            resolver = EditResolver(now, stored.capped_edits if stored else [])
            merged = merge_record(stored.record if stored else None, record, resolver)
            if stored is None or merged != stored.record:
                versions[key] = changed[key] = Version(merged, resolver.capped_edits)
        save_versions(session, account, changed)

    if changed:
        publish_event(context, account.id, "sync", caller.device_session_id)
    corrections = {
        key: versions[key].record for key, record in pushed if versions[key].record != record
    }
    return {
        "corrections": group_changes(
            (collection, record.model_dump_json())
            for (collection, _), record in corrections.items()
        ),
        "rejected": rejected,
        "previousRevision": previous_revision,
        "revision": account.revision,
    }


def load_versions(
    session: Session, account_id: str, keys: list[RecordKey]
) -> dict[RecordKey, Version]:
    versions = {}
    for collection in {collection for collection, _ in keys}:
        query = select(SyncRecord.id, SyncRecord.payload, SyncRecord.capped_edits).where(
            SyncRecord.account_id == account_id,
            SyncRecord.collection == collection,
            col(SyncRecord.id).in_([key[1] for key in keys if key[0] == collection]),
        )
        for record_id, payload, capped_edits in session.exec(query):
            record = parse_record(collection, from_json(payload))
            versions[collection, record_id] = Version(record, capped_edits.split())
    return versions


def save_versions(session: Session, account: Account, versions: dict[RecordKey, Version]) -> None:
    """Write `versions`, giving each the account's next revision."""
    if not versions:
        return
    rows = [
        {
            "account_id": account.id,
            "collection": collection,
            "id": record_id,
            "revision": account.revision + offset,
            "payload": version.record.model_dump_json(),
            "capped_edits": " ".join(version.capped_edits),
        }
        for offset, ((collection, record_id), version) in enumerate(versions.items(), start=1)
    ]
    statement = insert(SyncRecord)
    upsert = statement.on_duplicate_key_update(
        revision=statement.inserted.revision,
        payload=statement.inserted.payload,
        capped_edits=statement.inserted.capped_edits,
    )
    session.connection().execute(upsert, rows)
    account.revision += len(rows)
