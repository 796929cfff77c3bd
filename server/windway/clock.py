"""The time source, which tests replace."""

from datetime import UTC, datetime
from typing import Protocol


class Clock(Protocol):
    def now(self) -> datetime:
        """Return the current time in UTC, at the millisecond precision of the API."""
        ...


class SystemClock:
    def now(self) -> datetime:
        return truncate_to_milliseconds(datetime.now(UTC))


def truncate_to_milliseconds(value: datetime) -> datetime:
    return value.replace(microsecond=value.microsecond // 1000 * 1000)
