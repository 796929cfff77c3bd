from dataclasses import dataclass
from typing import Any

from pydantic_core import from_json
from sqlalchemy import Connection

from windway.accounts.models import Account
from windway.accounts.service import lock_account
from windway.accounts.tokens import Caller
from windway.context import Context
from windway.live.events import publish_event
from windway.music.instruments import load_instruments
from windway.sync.changes import group_changes
from windway.sync.merging import EditResolver, merge_record
from windway.sync.parsing import parse_push, parse_record
from windway.sync.queries import SELECT_RECORDS, UPDATE_REVISION, UPSERT_RECORDS
from windway.sync.records import Collection, Record, get_record_id
from windway.sync.schemas import PushRequest

RecordKey = tuple[Collection, str]


@dataclass(frozen=True)
class Version:
    record: Record
    capped_edits: list[str]


def push_changes(context: Context, caller: Caller, push: PushRequest) -> dict[str, Any]:
    """Merge the valid records of `push` in one transaction, and return a `PushResult` shape."""
    records, rejected = parse_push(push, load_instruments(context.settings.content_directory))
    pushed = [((collection, get_record_id(record)), record) for collection, record in records]

    with context.database.begin() as session:
        # With the account locked, revisions commit in order and no pull can skip one.
        account = lock_account(session, caller.account_id)
        now = context.services.clock.now()
        versions = load_versions(session.connection(), account.id, [key for key, _ in pushed])
        changed: dict[RecordKey, Version] = {}
        for key, record in pushed:
            stored = versions.get(key)
            resolver = EditResolver(now, stored.capped_edits if stored else [])
            merged = merge_record(stored.record if stored else None, record, resolver)
            if stored is None or merged != stored.record:
                versions[key] = changed[key] = Version(merged, resolver.capped_edits)
        if changed:
            save_versions(session.connection(), account, changed)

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
        "previousRevision": account.revision,
        "revision": account.revision + len(changed),
    }


def load_versions(
    connection: Connection, account_id: str, keys: list[RecordKey]
) -> dict[RecordKey, Version]:
    parameters = {
        "account_id": account_id,
        "collections": list({collection for collection, _ in keys}),
        "ids": [record_id for _, record_id in keys],
    }
    return {
        (row.collection, row.id): Version(
            parse_record(row.collection, from_json(row.payload)), row.capped_edits.split()
        )
        for row in connection.execute(SELECT_RECORDS, parameters)
    }


def save_versions(
    connection: Connection, account: Account, versions: dict[RecordKey, Version]
) -> None:
    """Write `versions`, giving each the account's next revision."""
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
    connection.execute(UPSERT_RECORDS, rows)
    connection.execute(
        UPDATE_REVISION, {"account_id": account.id, "new_revision": account.revision + len(rows)}
    )
