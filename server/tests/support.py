"""Functions and classes that tests import. Fixtures are in conftest.py."""

import time
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlmodel import SQLModel, func, select

START_TIME = datetime(2026, 3, 2, 12, tzinfo=UTC)
WAIT_TIMEOUT_SEC = 30


class ManualClock:
    def __init__(self):
        self.time = START_TIME

    def now(self):
        return self.time

    def advance(self, **duration):
        self.time += timedelta(**duration)


@dataclass(frozen=True)
class Player:
    """One signed-in device."""

    account_id: str
    token: str

    @classmethod
    def from_response(cls, response):
        assert response.status_code == 200, response.text
        return cls(account_id=response.json()["account"]["id"], token=response.json()["token"])

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}


def get_error(response):
    """Return the status and the error code of `response`."""
    return response.status_code, response.json()["code"]


def wait_until(get_value):
    """Poll `get_value` and return its first truthy result."""
    deadline = time.monotonic() + WAIT_TIMEOUT_SEC
    while not (value := get_value()):
        assert time.monotonic() < deadline, "the condition never became true"
        time.sleep(0.02)
    return value


def count_rows(context):
    """Return the row count of each table that is not empty."""
    with context.database() as session:
        counts = {
            name: session.exec(select(func.count()).select_from(table)).one()
            for name, table in SQLModel.metadata.tables.items()
        }
    return {name: row_count for name, row_count in counts.items() if row_count}
