"""Helpers that tests import. Fixtures are in conftest.py."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

START_TIME = datetime(2026, 3, 2, 12, tzinfo=UTC)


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
