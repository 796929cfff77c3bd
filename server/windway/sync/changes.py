"""Responses built from stored JSON, which was validated when it was pushed."""

from collections.abc import Iterable
from typing import Any

from pydantic_core import from_json


def group_changes(payloads: Iterable[tuple[str, str]]) -> dict[str, Any]:
    """Arrange (collection, payload) pairs in the shape of `SyncChanges`."""
    changes: dict[str, Any] = {
        "profile": None,
        "sessions": [],
        "attempts": [],
        "lessonProgress": [],
    }
    for collection, payload in payloads:
        if collection == "profile":
            changes[collection] = from_json(payload)
        else:
            changes[collection].append(from_json(payload))
    return changes
